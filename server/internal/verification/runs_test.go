package verification_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tagstead/server/api"
	"tagstead/server/internal/testsupport"
	"tagstead/server/internal/verification"
)

type object = testsupport.Object

func getItemID(runID, assetID string) string {
	return verification.GetItemID(uuid.MustParse(runID), uuid.MustParse(assetID)).String()
}

func newRunInsert(locationID string) testsupport.Change {
	return testsupport.NewInsert("verification_runs", object{"name": "Audit", "location_id": locationID})
}

func createRun(org *testsupport.Organisation, includesCheckedOut bool) string {
	change := newRunInsert(org.LocationID)
	change.Payload["includes_checked_out"] = includesCheckedOut
	org.Supervisor.MustPush(change.At("2026-03-02T09:00:00Z"))
	return change.RecordID
}

func newScan(runID, assetID string) testsupport.Change {
	change := testsupport.NewInsert("verification_items", object{"run_id": runID, "asset_id": assetID})
	change.RecordID = getItemID(runID, assetID)
	return change
}

func newSubmission(runID string) testsupport.Change {
	return testsupport.NewUpdate("verification_runs", runID, 1, object{"status": "submitted"})
}

func newMovement(assetID string, payload object) testsupport.Change {
	payload["asset_id"] = assetID
	return testsupport.NewInsert("movements", payload)
}

func createCheckedOutAsset(org *testsupport.Organisation) string {
	assetID := org.CreateAsset(nil)
	org.Officer.MustPush(newMovement(assetID, object{"kind": "check_out", "to_user_id": org.Officer.UserID}).At("2026-03-01T09:00:00Z"))
	return assetID
}

func listItemAssetIDs(org *testsupport.Organisation) []any {
	var assetIDs []any
	for _, item := range org.Officer.ListRows("verification_items") {
		assetIDs = append(assetIDs, item["asset_id"])
	}
	return assetIDs
}

func TestRunExpectsTheAssetsOfItsSubtree(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	cupboardID := org.Officer.MustInsert("locations", object{"name": "Cupboard", "kind": "room", "parent_id": org.LocationID})
	otherRoomID := org.Officer.MustInsert("locations", object{"name": "Room 2", "kind": "room"})
	expectedIDs := []any{org.CreateAsset(nil), org.CreateAsset(object{"location_id": cupboardID})}
	org.CreateAsset(object{"location_id": otherRoomID})

	createRun(org, false)

	assert.ElementsMatch(t, expectedIDs, listItemAssetIDs(org))
}

func TestRunOmitsCheckedOutDisposedAndDeletedAssets(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	createCheckedOutAsset(org)
	org.Supervisor.MustPush(
		newMovement(org.CreateAsset(nil), object{"kind": "dispose", "note": "Sold"}),
		testsupport.NewDelete("assets", org.CreateAsset(nil), 1),
	)

	createRun(org, false)

	assert.Empty(t, listItemAssetIDs(org))
}

func TestExtendingAnIncludedCheckOutDoesNotAccountForIt(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	assetID := createCheckedOutAsset(org)
	runID := createRun(org, true)

	org.Officer.MustPush(newMovement(assetID, object{"kind": "extend", "due_at": "2030-01-01T00:00:00Z"}), newSubmission(runID))

	assert.Subset(t, org.Officer.GetRow("assets", assetID), object{"status": "missing", "holder_user_id": org.Officer.UserID})
}

func TestSubmissionAccountsForDisposedAndDeletedAssets(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	disposedID, deletedID := org.CreateAsset(nil), org.CreateAsset(nil)
	runID := createRun(org, false)

	org.Supervisor.MustPush(
		newMovement(disposedID, object{"kind": "dispose", "note": "Sold"}),
		testsupport.NewDelete("assets", deletedID, 1),
		newSubmission(runID),
	)

	for _, assetID := range []string{disposedID, deletedID} {
		assert.Equal(t, "accounted_elsewhere", org.Officer.GetRow("verification_items", getItemID(runID, assetID))["result"])
	}
}

func TestSubmissionAccountsForAnEarlierMoveThatSyncedLate(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	assetID := org.CreateAsset(nil)
	otherRoomID := org.Officer.MustInsert("locations", object{"name": "Room 2", "kind": "room"})
	runID := createRun(org, false)

	org.Officer.MustPush(
		newMovement(assetID, object{"kind": "move", "to_location_id": otherRoomID}).At("2026-03-01T09:00:00Z"),
		newSubmission(runID),
	)

	assert.Equal(t, "available", org.Officer.GetRow("assets", assetID)["status"])
}

func TestOfficerCannotCreateRun(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	org.Officer.Push(newRunInsert(org.LocationID)).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestReferencesToAnotherOrganisationAreRefused(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	other := org.Server.CreateOrganisation()
	runID, assetID := createRun(org, false), org.CreateAsset(nil)
	scanInOtherRoom := newScan(runID, assetID)
	scanInOtherRoom.Payload["found_location_id"] = other.LocationID

	for _, change := range []testsupport.Change{
		newRunInsert(other.LocationID),
		testsupport.NewUpdate("verification_runs", runID, 1, object{"assignee_ids": []string{other.Officer.UserID}}),
		newScan(createRun(other, false), assetID),
		newScan(runID, other.CreateAsset(nil)),
		scanInOtherRoom,
	} {
		org.Supervisor.Push(change).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeUnknownReference)
	}
}

func TestOfficerCannotUndoAColleaguesScan(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	assetID := org.CreateAsset(nil)
	scan := newScan(createRun(org, false), assetID)
	org.Controller.MustPush(scan)

	org.Officer.MustPush(testsupport.NewDelete("verification_items", scan.RecordID, 0))

	assert.Equal(t, "found", org.Officer.GetRow("verification_items", scan.RecordID)["result"])
}
