package assets_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tagstead/server/api"
	"tagstead/server/internal/testsupport"
)

func newCheckOut(assetID, toUserID string) testsupport.Change {
	return testsupport.NewInsert("movements", object{"asset_id": assetID, "kind": "check_out", "to_user_id": toUserID})
}

func TestCheckOutIsStoredOnAsset(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	assetID := org.CreateAsset(nil)
	checkOut := newCheckOut(assetID, org.Controller.UserID).At("2026-03-01T09:00:00Z")
	checkOut.Payload["due_at"] = "2026-03-20T23:59:59.999999Z"

	org.Officer.MustPush(checkOut)

	assert.Subset(t, org.Officer.GetRow("assets", assetID), object{
		"status": "checked_out", "holder_user_id": org.Controller.UserID, "return_location_id": org.LocationID,
		"checked_out_at": "2026-03-01T09:00:00.000Z", "due_at": "2026-03-20T23:59:59.999Z",
		"custody_movement_id": checkOut.RecordID, "version": 1.0,
	})
}

func TestOfflineSequenceChainsOnItsOwnMovements(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	registration := org.NewAssetInsert(object{"movement_id": uuid.NewString()})
	checkOut := newCheckOut(registration.RecordID, org.Controller.UserID)
	checkOut.Payload["base_movement_id"] = registration.Payload["movement_id"]
	checkIn := testsupport.NewInsert("movements", object{
		"asset_id": registration.RecordID, "kind": "check_in", "base_movement_id": checkOut.RecordID,
	})

	org.Officer.MustPush(registration, checkOut, checkIn)

	assert.Equal(t, "available", org.Officer.GetRow("assets", registration.RecordID)["status"])
	assert.Len(t, org.Officer.ListRows("movements"), 3)
}

func TestCustodyConflictDescribesLastMovement(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	assetID := org.CreateAsset(nil)
	stale := newCheckOut(assetID, org.Officer.UserID)
	stale.Payload["base_movement_id"] = org.Officer.GetRow("assets", assetID)["custody_movement_id"]
	org.Controller.MustPush(newCheckOut(assetID, org.Supervisor.UserID).At("2026-03-01T09:00:00Z"))

	response := org.Officer.Push(stale).RequireProblem(http.StatusConflict, api.ErrorCodeCustodyConflict)

	assert.Subset(t, response.Body, object{
		"current_row":        org.Officer.GetRow("assets", assetID),
		"changed_by_user_id": org.Controller.UserID,
		"changed_at":         "2026-03-01T09:00:00.000Z",
	})
}

func TestConditionInMovementConflictsWithStaleEdit(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	assetID := org.CreateAsset(nil)
	org.Controller.MustInsert("movements", object{"asset_id": assetID, "kind": "verify", "condition": "broken"})

	response := org.Officer.Push(newAssetUpdate(assetID, 1, object{"condition": "fair"}))

	response.RequireProblem(http.StatusConflict, api.ErrorCodeEditConflict)
	assert.Equal(t, org.Controller.UserID, response.Body["changed_by_user_id"])
}

func TestOfficerCannotDispose(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	disposal := testsupport.NewInsert("movements", object{"asset_id": org.CreateAsset(nil), "kind": "dispose", "note": "Sold"})

	org.Officer.Push(disposal).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestCheckOutToDeactivatedHolderIsAccepted(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	org.Supervisor.MustPush(testsupport.NewUpdate("user_profiles", org.Controller.UserID, 1, object{"active": false}))

	org.Officer.Push(newCheckOut(org.CreateAsset(nil), org.Controller.UserID)).RequireStatus(http.StatusOK)
}

func BenchmarkCheckOutPush(b *testing.B) {
	org := testsupport.NewOrganisation(b)
	assetID := org.CreateAsset(nil)
	for b.Loop() {
		transfer := newCheckOut(assetID, org.Controller.UserID)
		transfer.Payload["is_transfer"] = true
		org.Officer.MustPush(transfer)
	}
}
