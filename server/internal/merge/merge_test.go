package merge_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/api"
	"tagstead/server/internal/testsupport"
)

func TestMergeRequiresSupervisor(t *testing.T) {
	f := newFixture(t)

	f.Controller.Post("/merge", object{"table": "locations", "source_id": f.createRoom(nil), "target_id": f.LocationID}).
		RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestMergeRefusesRecordOfAnotherOrganisation(t *testing.T) {
	f := newFixture(t)

	f.postMerge("locations", f.Server.CreateOrganisation().LocationID, f.LocationID).
		RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeUnknownReference)
}

func TestMergeRefusesMergedTarget(t *testing.T) {
	f := newFixture(t)
	roomID := f.createRoom(nil)
	f.mustMerge("locations", roomID, f.LocationID)

	f.postMerge("locations", f.LocationID, roomID).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeUnknownReference)
}

func TestCategoryMergeMovesAssetsAndRecordsOneEditEach(t *testing.T) {
	f := newFixture(t)
	assetID := f.CreateAsset(nil)
	targetID := f.Supervisor.MustInsert("categories", object{"name": "Laptops"})
	cursor := f.Officer.Pull("").Cursor

	for range 2 {
		f.mustMerge("categories", f.CategoryID, targetID)
	}

	tables := f.Officer.Pull(cursor).Tables
	assert.Subset(t, tables["assets"][0], object{"id": assetID, "category_id": targetID})
	assert.Subset(t, tables["categories"][0], object{"id": f.CategoryID, "merged_into_id": targetID})
	require.Len(t, tables["asset_edits"], 1)
	assert.Subset(t, tables["asset_edits"][0], object{
		"previous_values": object{"category_id": f.CategoryID}, "new_values": object{"category_id": targetID}, "by_user_id": f.Supervisor.UserID,
	})
}

func TestPersonMergeMovesCustodyAndKeepsMovements(t *testing.T) {
	f := newFixture(t)
	assetID, sourceID, targetID := f.CreateAsset(nil), f.createPerson(), f.createPerson()
	movementID := f.checkOut(assetID, sourceID)

	f.mustMerge("user_profiles", sourceID, targetID)

	assert.Equal(t, targetID, f.getAsset(assetID)["holder_user_id"])
	assert.Equal(t, sourceID, f.Supervisor.GetRow("movements", movementID)["to_user_id"])
}

func TestTargetInheritsMissingStaffNumber(t *testing.T) {
	f := newFixture(t)
	sourceID := f.Supervisor.MustInsert("user_profiles", object{"display_name": "Léa", "staff_number": "0042"})

	f.mustMerge("user_profiles", sourceID, f.Officer.UserID)

	assert.Equal(t, "0042", f.Supervisor.GetRow("user_profiles", f.Officer.UserID)["staff_number"])
}

func TestAccountMergeDeliversTasksWithTheirNotes(t *testing.T) {
	f := newFixture(t)
	taskID := f.Supervisor.MustInsert("tasks", object{"title": "Fix", "type": "general", "assignee_id": f.Officer.UserID})
	f.Officer.MustInsert("task_notes", object{"task_id": taskID, "text": "Started"})
	noteCount := len(f.Supervisor.ListRows("task_notes"))
	cursor := f.Controller.Pull("").Cursor

	f.mustMerge("user_profiles", f.Officer.UserID, f.Controller.UserID)

	tables := f.Controller.Pull(cursor).Tables
	assert.Equal(t, taskID, tables["tasks"][0]["id"])
	assert.Len(t, tables["task_notes"], noteCount+1)
}

func TestAccountMergeAssignsRunOnce(t *testing.T) {
	f := newFixture(t)
	runID := f.Supervisor.MustInsert("verification_runs", object{
		"name": "Audit", "location_id": f.LocationID, "assignee_ids": []string{f.Officer.UserID, f.Controller.UserID},
	})

	f.mustMerge("user_profiles", f.Officer.UserID, f.Controller.UserID)

	assert.Equal(t, []any{f.Controller.UserID}, f.Supervisor.GetRow("verification_runs", runID)["assignee_ids"])
}

func TestMergedAccountLosesAccess(t *testing.T) {
	f := newFixture(t)

	f.mustMerge("user_profiles", f.Officer.UserID, f.Controller.UserID)

	f.Officer.Get("/sync").RequireStatus(http.StatusUnauthorized)
}

func TestAccountCannotBeMergedIntoPerson(t *testing.T) {
	f := newFixture(t)

	f.postMerge("user_profiles", f.Officer.UserID, f.createPerson()).
		RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeAccountNotMergeable)
}

func TestSupervisorCannotMergeOwnAccountAway(t *testing.T) {
	f := newFixture(t)

	f.postMerge("user_profiles", f.Supervisor.UserID, f.Officer.UserID).
		RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeAccountNotMergeable)
}

func TestLocationMergeMovesChildrenAssetsAndReturnLocations(t *testing.T) {
	f := newFixture(t)
	assetID, childID, targetID := f.CreateAsset(nil), f.createRoom(f.LocationID), f.createRoom(nil)
	f.checkOut(assetID, f.Officer.UserID)

	f.mustMerge("locations", f.LocationID, targetID)

	assert.Subset(t, f.getAsset(assetID), object{"location_id": targetID, "return_location_id": targetID, "status": "checked_out"})
	assert.Equal(t, targetID, f.Supervisor.GetRow("locations", childID)["parent_id"])
}

func TestLocationMergeMovesOpenRunAndKeepsClosedRun(t *testing.T) {
	f := newFixture(t)
	f.CreateAsset(nil)
	targetID := f.createRoom(nil)
	openRunID := f.Supervisor.MustInsert("verification_runs", object{"name": "Open", "location_id": f.LocationID})
	closedRunID := f.Supervisor.MustInsert("verification_runs", object{"name": "Closed", "location_id": f.LocationID})
	f.Supervisor.MustPush(testsupport.NewUpdate("verification_runs", closedRunID, 1, object{"status": "closed"}))

	f.mustMerge("locations", f.LocationID, targetID)

	itemLocationIDs := map[any]any{}
	for _, item := range f.Supervisor.ListRows("verification_items") {
		itemLocationIDs[item["run_id"]] = item["registered_location_id"]
	}
	assert.Equal(t, map[any]any{openRunID: targetID, closedRunID: f.LocationID}, itemLocationIDs)
	assert.Equal(t, targetID, f.Supervisor.GetRow("verification_runs", openRunID)["location_id"])
	assert.Equal(t, f.LocationID, f.Supervisor.GetRow("verification_runs", closedRunID)["location_id"])
}

func TestLocationCannotBeMergedIntoDescendant(t *testing.T) {
	f := newFixture(t)

	f.postMerge("locations", f.LocationID, f.createRoom(f.createRoom(f.LocationID))).
		RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeLocationCycle)
}

func TestArchivalMovesAssetsWithoutRedirecting(t *testing.T) {
	f := newFixture(t)
	assetID, targetID := f.CreateAsset(nil), f.createRoom(nil)

	f.Supervisor.Post("/merge", object{"table": "locations", "source_id": f.LocationID, "target_id": targetID, "is_archival": true}).
		RequireStatus(http.StatusNoContent)

	source := f.Supervisor.GetRow("locations", f.LocationID)
	assert.Equal(t, targetID, f.getAsset(assetID)["location_id"])
	assert.NotNil(t, source["archived_at"])
	assert.Nil(t, source["merged_into_id"])
}

func (f fixture) receiveStock(locationID string) testsupport.Response {
	itemID := f.Controller.MustInsert("stock_items", object{"code": uuid.NewString(), "name": "Gloves", "unit": "pair"})
	return f.Controller.Post("/stock/receive", object{"id": uuid.NewString(), "item_id": itemID, "location_id": locationID, "qty": 5, "reason": ""})
}

func TestStoreWithStockIsRefused(t *testing.T) {
	f := newFixture(t)
	f.receiveStock(f.LocationID).RequireStatus(http.StatusOK)

	f.postMerge("locations", f.LocationID, f.createRoom(nil)).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeStoreNotEmpty)
}

func TestStoreWithOpenTakeIsRefused(t *testing.T) {
	f := newFixture(t)
	f.Controller.MustInsert("stock_takes", object{"location_id": f.LocationID})

	f.postMerge("locations", f.LocationID, f.createRoom(nil)).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeTakeAlreadyOpen)
}

func TestMergedStoreReceivesNoStock(t *testing.T) {
	f := newFixture(t)
	f.mustMerge("locations", f.LocationID, f.createRoom(nil))

	f.receiveStock(f.LocationID).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeUnknownReference)
}
