package merge_test

import (
	"net/http"
	"testing"

	"tagstead/server/internal/testsupport"
)

type object = testsupport.Object

type fixture struct {
	*testsupport.Organisation
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	return fixture{testsupport.NewOrganisation(t)}
}

func (f fixture) postMerge(table, sourceID, targetID string) testsupport.Response {
	return f.Supervisor.Post("/merge", object{"table": table, "source_id": sourceID, "target_id": targetID})
}

func (f fixture) mustMerge(table, sourceID, targetID string) {
	f.postMerge(table, sourceID, targetID).RequireStatus(http.StatusNoContent)
}

func (f fixture) createRoom(parentID any) string {
	return f.Supervisor.MustInsert("locations", object{"name": "Room", "kind": "room", "parent_id": parentID})
}

func (f fixture) createPerson() string {
	return f.Supervisor.MustInsert("user_profiles", object{"display_name": "Léa Moreau"})
}

func (f fixture) checkOut(assetID, userID string) string {
	return f.Officer.MustInsert("movements", object{"asset_id": assetID, "kind": "check_out", "to_user_id": userID})
}

func (f fixture) getAsset(id string) object {
	return f.Supervisor.GetRow("assets", id)
}
