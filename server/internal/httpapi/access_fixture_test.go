package httpapi_test

import (
	"cmp"
	"encoding/json"
	"maps"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/api"
	"tagstead/server/internal/testsupport"
)

type object = testsupport.Object

// accessFixture is an organisation with one record of every kind.
type accessFixture struct {
	*testsupport.Organisation
	caller *testsupport.Client
	// ids and credentials map the placeholders of an accessCase to their values.
	ids, credentials map[string]string
	// marker is in the names of the organisation's records.
	marker string
}

// newAccessFixture assigns the task to the user with callerRole, who also makes the scan and the photo.
func newAccessFixture(t *testing.T, server *testsupport.Server, callerRole api.Role) accessFixture {
	t.Helper()
	org := server.CreateOrganisation()
	caller := map[api.Role]*testsupport.Client{
		api.RoleOfficer: org.Officer, api.RoleController: org.Controller, api.RoleSupervisor: org.Supervisor,
	}[callerRole]
	marker := uuid.NewString()
	ids := map[string]string{
		"organisation": org.ID.String(), "caller": caller.UserID, "officer": org.Officer.UserID,
		"category": org.CategoryID, "room": org.LocationID, "movement": uuid.NewString(), "receipt": uuid.NewString(),
	}

	var inserts []testsupport.Change
	addInsert := func(name, table string, payload object) {
		change := testsupport.NewInsert(table, payload)
		inserts, ids[name] = append(inserts, change), change.RecordID
	}
	addInsert("person", "user_profiles", object{"display_name": marker})
	addInsert("spare_room", "locations", object{"name": marker, "kind": "room"})
	addInsert("store", "locations", object{"name": "Depot", "kind": "store"})
	addInsert("spare_store", "locations", object{"name": "Annex", "kind": "store"})
	addInsert("counted_store", "locations", object{"name": "Yard", "kind": "store"})
	addInsert("spare_category", "categories", object{"name": marker})
	addInsert("template", "form_templates", object{"name": marker, "fields": []any{}})
	addInsert("cost_centre", "cost_centres", object{"name": marker})
	addInsert("asset", "assets", org.NewAssetInsert(object{"code": marker, "movement_id": ids["movement"]}).Payload)
	addInsert("task", "tasks", object{"title": marker, "type": "general", "assignee_id": caller.UserID})
	addInsert("note", "task_notes", object{"task_id": ids["task"], "text": marker})
	addInsert("run", "verification_runs", object{"name": marker, "location_id": ids["room"]})
	addInsert("item", "stock_items", object{"code": marker, "name": marker, "unit": "each"})
	addInsert("take", "stock_takes", object{"location_id": ids["store"]})
	addInsert("submitted_take", "stock_takes", object{"location_id": ids["counted_store"]})
	org.Supervisor.MustPush(append(inserts, testsupport.NewUpdate("stock_takes", ids["submitted_take"], 1, object{"status": "submitted"}))...)
	org.Supervisor.Post("/stock/receive", object{
		"id": ids["receipt"], "item_id": ids["item"], "location_id": ids["store"], "qty": 5, "reason": marker,
	}).RequireStatus(http.StatusOK)

	scan := buildChange("verification_items.insert", "", object{"run_id": ids["run"], "asset_id": ids["asset"]})
	caller.MustPush(scan)
	ids["scan"], ids["photo"] = scan.RecordID, caller.MustUploadPhoto("asset", ids["asset"])

	email := *caller.Session.Profile.Email
	code, err := server.Accounts.IssueResetCode(t.Context(), email)
	require.NoError(t, err)
	return accessFixture{Organisation: org, caller: caller, ids: ids, marker: marker, credentials: map[string]string{
		"email": email, "password": testsupport.Password, "refresh_token": caller.Session.RefreshToken, "one_time_code": code.Text,
	}}
}

// buildValues returns the value of each placeholder. The ids that the client chooses are those of other's records.
func (f accessFixture) buildValues(other accessFixture) map[string]string {
	values := maps.Clone(f.ids)
	maps.Copy(values, f.credentials)
	for name, id := range other.ids {
		values["new_"+name] = id
	}
	return values
}

// assertUnchanged checks that no synced row of the organisation was written after cursor.
func (f accessFixture) assertUnchanged(t *testing.T, cursor string) {
	t.Helper()
	page := f.Supervisor.Pull(cursor)
	assert.Empty(t, page.Tables)
	assert.Empty(t, page.RemovedIDs)
}

// listReferences returns the placeholders of c that refer to records of the fixture.
func (f accessFixture) listReferences(c accessCase) []string {
	var names []string
	os.Expand(c.target+c.body, func(name string) string {
		if f.ids[name] != "" {
			names = append(names, name)
		}
		return ""
	})
	return names
}

// buildChange derives the record_id of a scan or a count, for which recordID is empty.
func buildChange(changeType, recordID string, payload object) testsupport.Change {
	if recordID == "" {
		namespace := cmp.Or(payload["run_id"], payload["take_id"]).(string)
		name := cmp.Or(payload["asset_id"], payload["item_id"]).(string)
		recordID = uuid.NewSHA1(uuid.MustParse(namespace), []byte(name)).String()
	}
	table, op, _ := strings.Cut(changeType, ".")
	return testsupport.Change{ID: uuid.NewString(), Table: table, Op: op, RecordID: recordID, Payload: payload}
}

func sendCase(t *testing.T, client *testsupport.Client, c accessCase, values map[string]string) testsupport.Response {
	t.Helper()
	getValue := func(name string) string {
		require.Contains(t, values, name)
		return values[name]
	}
	target, body := os.Expand(c.target, getValue), []byte(os.Expand(c.body, getValue))
	method, pattern, isRoute := strings.Cut(c.operation, " ")
	switch {
	case !isRoute:
		return client.Push(buildChange(c.operation, target, decodeBody[object](t, body)))
	case pattern == "/live":
		return readLiveStatus(t, client)
	case pattern == "/photos":
		form := testsupport.NewPhotoForm(t, "", "")
		maps.Copy(form.Fields, decodeBody[map[string]string](t, body))
		return client.UploadPhoto(form)
	case strings.HasPrefix(pattern, "/imports"):
		return client.SendImport(pattern, "Name\nAda Okafor\n", decodeBody[object](t, body))
	default:
		return client.Send(method, cmp.Or(target, pattern), "application/json", body)
	}
}

func decodeBody[Body any](t *testing.T, body []byte) (decoded Body) {
	t.Helper()
	if len(body) > 0 {
		require.NoError(t, json.Unmarshal(body, &decoded))
	}
	return decoded
}

// readLiveStatus maps the first frame of a socket to the equivalent HTTP status.
func readLiveStatus(t *testing.T, client *testsupport.Client) testsupport.Response {
	t.Helper()
	_, message, err := client.OpenSocket().ReadMessage()
	if websocket.IsCloseError(err, 4401) {
		return testsupport.Response{Status: http.StatusUnauthorized}
	}
	require.NoError(t, err)
	return testsupport.Response{Status: http.StatusOK, Bytes: message}
}
