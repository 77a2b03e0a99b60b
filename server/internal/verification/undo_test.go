package verification_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tagstead/server/internal/testsupport"
)

// undoFixture is a run that expects one asset in the organisation's location, and another room.
type undoFixture struct {
	*testsupport.Organisation
	runID, assetID, otherRoomID string
}

func newUndoFixture(t *testing.T) undoFixture {
	t.Helper()
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	registration := org.NewAssetInsert(nil).At("2026-03-01T09:00:00Z")
	org.Officer.MustPush(registration)
	otherRoomID := org.Officer.MustInsert("locations", object{"name": "Room 2", "kind": "room"})
	return undoFixture{org, createRun(org, false), registration.RecordID, otherRoomID}
}

func (f undoFixture) newScanIn(roomID string) testsupport.Change {
	scan := newScan(f.runID, f.assetID)
	scan.Payload["found_location_id"] = roomID
	return scan
}

func (f undoFixture) newMoveToOtherRoom() testsupport.Change {
	return newMovement(f.assetID, object{"kind": "move", "to_location_id": f.otherRoomID})
}

func (f undoFixture) newUndo() testsupport.Change {
	return testsupport.NewDelete("verification_items", getItemID(f.runID, f.assetID), 0)
}

func TestUndoReversesTheMoveToTheRoomOfTheScan(t *testing.T) {
	f := newUndoFixture(t)
	f.Officer.MustPush(f.newScanIn(f.otherRoomID).At("2026-03-02T10:00:00Z"), f.newMoveToOtherRoom().At("2026-03-02T11:00:00Z"))

	f.Officer.MustPush(f.newUndo())

	assert.Equal(t, f.LocationID, f.Officer.GetRow("assets", f.assetID)["location_id"])
}

func TestUndoKeepsAMoveThatPrecededTheScanInItsRoom(t *testing.T) {
	f := newUndoFixture(t)
	f.Officer.MustPush(
		f.newScanIn(f.LocationID).At("2026-03-02T10:00:00Z"),
		f.newMoveToOtherRoom().At("2026-03-02T11:00:00Z"),
		f.newScanIn(f.otherRoomID).At("2026-03-02T12:00:00Z"),
	)

	f.Officer.MustPush(f.newUndo())

	assert.Equal(t, f.otherRoomID, f.Officer.GetRow("assets", f.assetID)["location_id"])
}

func TestUndoKeepsAMoveWhenTheAssetWasVerifiedSince(t *testing.T) {
	f := newUndoFixture(t)
	f.Officer.MustPush(f.newScanIn(f.otherRoomID).At("2026-03-02T10:00:00Z"), f.newMoveToOtherRoom().At("2026-03-02T11:00:00Z"))
	f.Supervisor.MustPush(newMovement(f.assetID, object{"kind": "verify"}).At("2026-03-02T12:00:00Z"))

	f.Officer.MustPush(f.newUndo())

	assert.Equal(t, f.otherRoomID, f.Officer.GetRow("assets", f.assetID)["location_id"])
}
