package assets_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tagstead/server/api"
	"tagstead/server/internal/testsupport"
)

func newAssetUpdate(assetID string, baseVersion int, payload object) testsupport.Change {
	return testsupport.NewUpdate("assets", assetID, baseVersion, payload)
}

func TestEditRecordsOnlyChangedFields(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	assetID := org.CreateAsset(object{"custom": object{"ram": 8, "colour": "Black", "os": "Linux"}})
	change := newAssetUpdate(assetID, 1, object{
		"condition": "poor", "description": "Dell Latitude", "custom": object{"ram": 16, "colour": nil, "os": "Linux"},
	})

	org.Controller.MustPush(change)

	assert.Subset(t, org.Officer.GetRow("asset_edits", change.ID), object{
		"previous_values": object{"condition": "good", "custom": object{"ram": 8.0, "colour": "Black"}},
		"new_values":      object{"condition": "poor", "custom": object{"ram": 16.0, "colour": nil}},
		"by_user_id":      org.Controller.UserID,
	})
}

func TestEditMergesCustomValues(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	assetID := org.CreateAsset(object{"custom": object{"ram": 8, "colour": "Black"}})

	org.Officer.MustPush(newAssetUpdate(assetID, 1, object{"custom": object{"colour": nil, "os": "Linux"}}))

	assert.Equal(t, object{"ram": 8.0, "os": "Linux"}, org.Officer.GetRow("assets", assetID)["custom"])
}

func TestEditWithoutDifferenceLeavesNoHistory(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	assetID := org.CreateAsset(object{"code": "A-1"})

	org.Officer.MustPush(newAssetUpdate(assetID, 1, object{
		"code": " A-1", "serial_number": "", "alternate_codes": []string{}, "custom": object{"ram": nil},
	}))

	assert.Empty(t, org.Officer.ListRows("asset_edits"))
}

func TestEditUpdatesCodeKeys(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	assetID := org.CreateAsset(object{"serial_number": "SN-1"})

	org.Officer.MustPush(newAssetUpdate(assetID, 1, object{"code": "B-2", "alternate_codes": []string{"OLD"}}))

	assert.Subset(t, org.Officer.GetRow("assets", assetID), object{"code_key": "b-2", "alternate_keys": []any{"sn-1", "old"}})
}

func TestEditRefusesCodeOfAnotherAsset(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	org.CreateAsset(object{"code": "A-1"})

	response := org.Officer.Push(newAssetUpdate(org.CreateAsset(nil), 1, object{"code": "a-1"}))

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeDuplicateCode)
}

func TestLateConditionEditKeepsConditionTime(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	registration := org.NewAssetInsert(nil).At("2026-03-05T09:00:00Z")

	org.Officer.MustPush(registration, newAssetUpdate(registration.RecordID, 1, object{"condition": "poor"}).At("2026-03-01T09:00:00Z"))

	assert.Subset(t, org.Officer.GetRow("assets", registration.RecordID), object{
		"condition": "poor", "condition_at": "2026-03-05T09:00:00.000Z",
	})
}

func TestPulledRowIsAcceptedAsBaseValues(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	assetID := org.CreateAsset(object{"custom": object{"weight": 1.25}, "alternate_codes": []string{"OLD"}})
	org.Officer.MustPush(newAssetUpdate(assetID, 1, object{"condition": "poor"}))
	change := newAssetUpdate(assetID, 1, object{"description": "Projector"})
	change.BaseValues = org.Officer.GetRow("assets", assetID)

	org.Officer.Push(change).RequireStatus(http.StatusOK)
}

func TestOfficerCannotDelete(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	org.Officer.Push(testsupport.NewDelete("assets", org.CreateAsset(nil), 1)).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func createDeletedAsset(org *testsupport.Organisation) string {
	assetID := org.CreateAsset(object{"code": "A-1"})
	org.Supervisor.MustPush(testsupport.NewDelete("assets", assetID, 1))
	return assetID
}

func TestOfficerCannotRestore(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	response := org.Officer.Push(newAssetUpdate(createDeletedAsset(org), 2, object{"deleted_at": nil}))

	response.RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestSupervisorRestoresDeletedAsset(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	assetID := createDeletedAsset(org)

	org.Supervisor.MustPush(newAssetUpdate(assetID, 2, object{"deleted_at": nil}))

	assert.Subset(t, org.Officer.GetRow("assets", assetID), object{"deleted_at": nil, "version": 3.0})
}

func TestRestoreRefusesReusedCode(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	assetID := createDeletedAsset(org)
	org.CreateAsset(object{"code": "A-1"})

	response := org.Supervisor.Push(newAssetUpdate(assetID, 2, object{"deleted_at": nil}))

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeDuplicateCode)
}

func TestSecondDeleteHasNoEffect(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	org.Supervisor.MustPush(testsupport.NewDelete("assets", createDeletedAsset(org), 1))

	assert.Len(t, org.Officer.ListRows("asset_edits"), 1)
}

func TestEditOfDeletedAssetIsRefusedBeforeConflict(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	response := org.Officer.Push(newAssetUpdate(createDeletedAsset(org), 1, object{"condition": "poor"}))

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeAssetDeleted)
}

func TestEditOfDisposedAssetIsRefused(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	assetID := org.CreateAsset(nil)
	org.Supervisor.MustInsert("movements", object{"asset_id": assetID, "kind": "dispose", "note": "Sold"})

	response := org.Officer.Push(newAssetUpdate(assetID, 1, object{"condition": "poor"}))

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeAssetDisposed)
}
