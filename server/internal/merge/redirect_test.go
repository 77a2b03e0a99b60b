package merge_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tagstead/server/internal/synctable"
	"tagstead/server/internal/testsupport"
)

func TestLateRegistrationFollowsChainOfMerges(t *testing.T) {
	f := newFixture(t)
	firstTargetID, secondTargetID := f.createRoom(nil), f.createRoom(nil)
	f.mustMerge("locations", f.LocationID, firstTargetID)
	f.mustMerge("locations", firstTargetID, secondTargetID)

	assetID := f.CreateAsset(object{"location_id": f.LocationID})

	assert.Equal(t, secondTargetID, f.getAsset(assetID)["location_id"])
}

func TestLateCheckOutGoesToTargetWithoutCustodyConflict(t *testing.T) {
	f := newFixture(t)
	assetID, sourceID, targetID := f.CreateAsset(nil), f.createPerson(), f.createPerson()
	baseMovementID := f.getAsset(assetID)["custody_movement_id"]
	f.mustMerge("user_profiles", sourceID, targetID)
	f.mustMerge("locations", f.LocationID, f.createRoom(nil))

	f.Officer.MustInsert("movements", object{"asset_id": assetID, "kind": "check_out", "to_user_id": sourceID, "base_movement_id": baseMovementID})

	assert.Equal(t, targetID, f.getAsset(assetID)["holder_user_id"])
}

func TestLateEditsOfMovedAssetDoNotConflict(t *testing.T) {
	f := newFixture(t)
	assetID := f.CreateAsset(nil)
	seen := f.getAsset(assetID)
	firstEdit := testsupport.NewUpdate("assets", assetID, 1, object{"condition": "poor"})
	secondEdit := testsupport.NewUpdate("assets", assetID, 1, object{"description": "Dented"})
	firstEdit.BaseValues, secondEdit.BaseValues = seen, synctable.Merge(seen, firstEdit.Payload)
	targetID := f.Supervisor.MustInsert("categories", object{"name": "Laptops"})
	f.mustMerge("categories", f.CategoryID, targetID)

	f.Officer.MustPush(firstEdit, secondEdit)

	assert.Subset(t, f.getAsset(assetID), object{"condition": "poor", "description": "Dented", "category_id": targetID})
}

func TestLateRunNamesTargetOnce(t *testing.T) {
	f := newFixture(t)
	f.mustMerge("user_profiles", f.Officer.UserID, f.Controller.UserID)

	runID := f.Supervisor.MustInsert("verification_runs", object{
		"name": "Audit", "location_id": f.LocationID, "assignee_ids": []string{f.Officer.UserID, f.Controller.UserID},
	})

	assert.Equal(t, []any{f.Controller.UserID}, f.Supervisor.GetRow("verification_runs", runID)["assignee_ids"])
}

func TestLateEditOfSourceAppliesToTargetWithoutRetiringIt(t *testing.T) {
	f := newFixture(t)
	sourceID := f.createPerson()
	f.mustMerge("user_profiles", sourceID, f.Officer.UserID)

	f.Supervisor.MustPush(testsupport.NewUpdate("user_profiles", sourceID, 1, object{"staff_number": "7", "active": false}))

	assert.Subset(t, f.Supervisor.GetRow("user_profiles", f.Officer.UserID), object{"staff_number": "7", "active": true})
}
