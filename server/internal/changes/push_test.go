package changes_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/api"
	"tagstead/server/internal/testsupport"
)

type object = testsupport.Object

func newCategoryInsert(name string) testsupport.Change {
	return testsupport.NewInsert("categories", object{"name": name})
}

func TestChangesApplyInOrder(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	category := newCategoryInsert("Desk")
	asset := org.NewAssetInsert(object{"category_id": category.RecordID})

	response := org.Officer.Push(category, asset).RequireStatus(http.StatusOK)

	assert.Equal(t, []any{category.ID, asset.ID}, response.Body["applied_ids"])
}

func TestRepeatedChangeHasNoSecondEffect(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	rename := testsupport.NewUpdate("categories", org.CategoryID, 1, object{"name": "Notebook"})
	org.Supervisor.MustPush(rename, testsupport.NewUpdate("categories", org.CategoryID, 2, object{"name": "Portable"}))

	response := org.Supervisor.Push(rename).RequireStatus(http.StatusOK)

	assert.Equal(t, []any{rename.ID}, response.Body["applied_ids"])
	assert.Equal(t, "Portable", org.Supervisor.GetRow("categories", org.CategoryID)["name"])
}

func TestConcurrentRepeatsApplyOnce(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	change := org.NewAssetInsert(nil)

	var pushes sync.WaitGroup
	for range 5 {
		pushes.Go(func() { assert.Equal(t, http.StatusOK, org.Officer.Push(change).Status) })
	}
	pushes.Wait()

	assert.Len(t, org.Officer.ListRows("movements"), 1)
}

func TestIdempotencyComesBeforePermission(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	change := testsupport.NewInsert("cost_centres", object{"name": "Parks"})
	org.Supervisor.MustPush(change)

	org.Officer.Push(change).RequireStatus(http.StatusOK)
}

func TestPermissionComesBeforeConflict(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	org.Supervisor.MustPush(testsupport.NewUpdate("categories", org.CategoryID, 1, object{"name": "Notebook"}))

	response := org.Officer.Push(testsupport.NewUpdate("categories", org.CategoryID, 1, object{"name": "Portable"}))

	response.RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestRefusalKeepsEarlierChangesAndSkipsLaterOnes(t *testing.T) {
	t.Parallel()
	// The counts put the refusal first, in the middle of a transaction, first in the second one and inside it.
	for _, earlierCount := range []int{0, 1, 32, 40} {
		org := testsupport.NewOrganisation(t)
		var batch []testsupport.Change
		for range earlierCount {
			batch = append(batch, newCategoryInsert("Desk"))
		}
		refused := org.NewAssetInsert(object{"location_id": uuid.NewString()})

		response := org.Officer.Push(append(batch, refused, newCategoryInsert("Chair"))...)

		response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeUnknownReference)
		assert.Equal(t, refused.ID, response.Body["change_id"])
		assert.Len(t, response.Body["applied_ids"], earlierCount)
		assert.Len(t, org.Officer.ListRows("categories"), 1+earlierCount)
	}
}

func TestRefusedChangeCanBeCorrectedUnderItsID(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	change := newCategoryInsert(" ")
	org.Officer.Push(newCategoryInsert("Chair"), change).RequireStatus(http.StatusUnprocessableEntity)

	change.Payload = object{"name": "Desk"}
	org.Officer.MustPush(change)

	assert.Equal(t, "Desk", org.Officer.GetRow("categories", change.RecordID)["name"])
}

func TestMalformedChangeDoesNotRefuseEarlierOnes(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	for _, malformed := range []any{
		7,
		object{"id": "not a UUID"},
		object{"id": uuid.NewString(), "table": "categories", "op": "insert", "record_id": "7"},
		object{"id": uuid.NewString(), "table": "categories", "op": "insert", "record_id": uuid.NewString(), "payload": 7},
		testsupport.NewInsert("sessions", nil),
		testsupport.NewDelete("categories", org.CategoryID, 1),
		newCategoryInsert("Desk").At("yesterday"),
		newCategoryInsert("NUL \x00"),
	} {
		valid := newCategoryInsert("Desk")

		response := org.Supervisor.Post("/changes", object{"changes": []any{valid, malformed}})

		response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidValue)
		assert.Equal(t, []any{valid.ID}, response.Body["applied_ids"])
	}
}

func TestInvalidPayloadNamesField(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	for field, value := range (object{
		"org_id": org.ID, "version": 9, "status": "missing",
		"condition": "shiny", "lat": 91, "category_id": "7", "description": nil, "code": "\u00a0",
	}) {
		response := org.Officer.Push(org.NewAssetInsert(object{field: value}))

		response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidValue)
		assert.Equal(t, field, response.Body["field"])
	}
}

func TestMissingRequiredFieldIsNamed(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	response := org.Officer.Push(testsupport.NewInsert("locations", object{"name": "Depot"}))

	assert.Subset(t, response.Body, object{"error_code": "invalid_value", "field": "kind"})
}

func TestLongTextNamesLimit(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	response := org.Officer.Push(newCategoryInsert(strings.Repeat("é", 500)), newCategoryInsert(strings.Repeat("é", 501)))

	assert.Subset(t, response.Body, object{"error_code": "limit_exceeded", "field": "name", "limit": 500.0})
	assert.Len(t, response.Body["applied_ids"], 1)
}

func TestTooManyChangesAreRefused(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	response := org.Officer.Push(make([]testsupport.Change, 501)...)

	assert.Subset(t, response.Body, object{"error_code": "limit_exceeded", "limit": 500.0})
}

func TestFutureTimeIsClamped(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	change := org.NewAssetInsert(nil).At("2999-01-01T00:00:00Z")

	org.Officer.MustPush(change)

	createdAt, err := time.Parse(time.RFC3339, org.Officer.GetRow("assets", change.RecordID)["created_at"].(string))
	require.NoError(t, err)
	assert.False(t, createdAt.After(time.Now()))
}

func TestReferencesIntoAnotherOrganisationAreUnknown(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	other := org.Server.CreateOrganisation()
	assetID := org.CreateAsset(nil)
	otherTemplateID := other.Supervisor.MustInsert("form_templates", object{"name": "IT", "fields": []any{}})

	for field, change := range map[string]testsupport.Change{
		"category_id":      testsupport.NewUpdate("assets", assetID, 1, object{"category_id": other.CategoryID}),
		"location_id":      org.NewAssetInsert(object{"location_id": other.LocationID}),
		"parent_id":        testsupport.NewInsert("locations", object{"name": "Depot", "kind": "site", "parent_id": other.LocationID}),
		"form_template_id": testsupport.NewInsert("categories", object{"name": "Desk", "form_template_id": otherTemplateID}),
		"asset_id":         testsupport.NewInsert("movements", object{"kind": "verify", "asset_id": other.CreateAsset(nil)}),
		"to_user_id":       testsupport.NewInsert("movements", object{"kind": "check_out", "asset_id": assetID, "to_user_id": other.Officer.UserID}),
		"to_location_id":   testsupport.NewInsert("movements", object{"kind": "move", "asset_id": assetID, "to_location_id": other.LocationID}),
	} {
		response := org.Supervisor.Push(change).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeUnknownReference)

		assert.Equal(t, field, response.Body["field"])
	}
}

func TestRecordsOfAnotherOrganisationAreNotFound(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	other := org.Server.CreateOrganisation()

	for _, change := range []testsupport.Change{
		testsupport.NewDelete("assets", other.CreateAsset(nil), 1),
		testsupport.NewUpdate("organisations", other.ID.String(), 1, object{"name": "Renamed"}),
		testsupport.NewUpdate("user_profiles", other.Officer.UserID, 1, object{"active": false}),
	} {
		org.Supervisor.Push(change).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeNotFound)
	}
}
