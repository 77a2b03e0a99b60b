package changes_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tagstead/server/api"
	"tagstead/server/internal/testsupport"
)

// createRenamedCostCentre returns a cost centre at version 2, renamed from Parks to Gardens.
func createRenamedCostCentre(org *testsupport.Organisation) string {
	id := org.Supervisor.MustInsert("cost_centres", object{"name": "Parks"})
	org.Supervisor.MustPush(testsupport.NewUpdate("cost_centres", id, 1, object{"name": "Gardens"}).At("2026-03-01T09:00:00Z"))
	return id
}

func TestStaleVersionConflictsAndDescribesLastEdit(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	id := createRenamedCostCentre(org)

	response := org.Supervisor.Push(testsupport.NewUpdate("cost_centres", id, 1, object{"name": "Highways"}))

	response.RequireProblem(http.StatusConflict, api.ErrorCodeEditConflict)
	assert.Subset(t, response.Body, object{
		"current_row":        org.Supervisor.GetRow("cost_centres", id),
		"changed_by_user_id": org.Supervisor.UserID,
		"changed_at":         "2026-03-01T09:00:00.000Z",
	})
}

func TestStaleVersionAppliesWhenBaseValuesEqualRow(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	change := testsupport.NewUpdate("cost_centres", createRenamedCostCentre(org), 1, object{"name": "Highways"})
	change.BaseValues = object{"name": "Gardens", "archived_at": nil}

	org.Supervisor.MustPush(change)

	assert.Subset(t, org.Supervisor.GetRow("cost_centres", change.RecordID), object{"name": "Highways", "version": 3.0})
}

func TestStaleVersionConflictsWhenBaseValuesDiffer(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	change := testsupport.NewUpdate("cost_centres", createRenamedCostCentre(org), 1, object{"name": "Highways"})
	change.BaseValues = object{"name": "Parks", "archived_at": nil}

	org.Supervisor.Push(change).RequireProblem(http.StatusConflict, api.ErrorCodeEditConflict)
}

func TestStaleVersionConflictsWhenBaseValuesLackField(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	change := testsupport.NewUpdate("cost_centres", createRenamedCostCentre(org), 1, object{"name": "Highways"})
	change.BaseValues = object{"name": "Gardens"}

	org.Supervisor.Push(change).RequireProblem(http.StatusConflict, api.ErrorCodeEditConflict)
}

func TestUpdateWithoutDifferenceKeepsVersion(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	org.Supervisor.MustPush(testsupport.NewUpdate("categories", org.CategoryID, 1, object{"archived_at": "2026-03-01T09:00:00Z"}))

	org.Supervisor.MustPush(testsupport.NewUpdate("categories", org.CategoryID, 2, object{"archived_at": "2026-03-01T10:00:00+01:00"}))

	assert.EqualValues(t, 2, org.Supervisor.GetRow("categories", org.CategoryID)["version"])
}

func TestNullClearsFieldAndAbsenceKeepsIt(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	id := org.Supervisor.MustInsert("locations", object{"name": "Depot", "kind": "site", "parent_id": org.LocationID, "lat": 51.5})

	org.Supervisor.MustPush(testsupport.NewUpdate("locations", id, 1, object{"parent_id": nil}))

	assert.Subset(t, org.Supervisor.GetRow("locations", id), object{"parent_id": nil, "lat": 51.5})
}

func TestBaseTimestampEqualsRowInAnySpelling(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	const archivedAt = "2026-03-01T10:00:00+01:00"
	id := org.Supervisor.MustInsert("cost_centres", testsupport.Object{"name": "Parks"})
	org.Supervisor.MustPush(testsupport.NewUpdate("cost_centres", id, 1, testsupport.Object{"archived_at": archivedAt}))
	rename := testsupport.NewUpdate("cost_centres", id, 1, testsupport.Object{"name": "Gardens"})
	rename.BaseValues = testsupport.Object{"name": "Parks", "archived_at": archivedAt}

	org.Supervisor.Push(rename).RequireStatus(http.StatusOK)
}

func TestRestoreFollowsOwnDeleteWhoseTimeWasClamped(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	const futureTime = "2999-01-01T00:00:00.000Z"
	id := org.CreateAsset(nil)
	restore := testsupport.NewUpdate("assets", id, 1, testsupport.Object{"deleted_at": nil})
	restore.BaseValues = org.Supervisor.GetRow("assets", id)
	restore.BaseValues["deleted_at"] = futureTime

	org.Supervisor.Push(testsupport.NewDelete("assets", id, 1).At(futureTime), restore).RequireStatus(http.StatusOK)
}

func TestTimestampBeyondYear9999IsRefused(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	response := org.Supervisor.Push(testsupport.NewUpdate("categories", org.CategoryID, 1,
		testsupport.Object{"archived_at": "9999-12-31T23:00:00-10:00"}))

	assert.Subset(t, response.Body, testsupport.Object{"error_code": "invalid_value", "field": "archived_at"})
}
