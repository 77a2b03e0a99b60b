package assets_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tagstead/server/api"
	"tagstead/server/internal/testsupport"
)

type object = testsupport.Object

func TestRegisterRecordsMovementWithPosition(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	movementID := uuid.NewString()
	change := org.NewAssetInsert(object{"movement_id": movementID, "lat": 51.5072178, "lng": -0.1275862, "accuracy_m": 8})

	org.Officer.MustPush(change.At("2026-03-01T09:00:00+01:00"))

	assert.Subset(t, org.Supervisor.GetRow("assets", change.RecordID), object{
		"status": "available", "custody_movement_id": movementID, "version": 1.0,
		"created_at": "2026-03-01T08:00:00.000Z", "condition_at": "2026-03-01T08:00:00.000Z",
	})
	assert.Subset(t, org.Supervisor.GetRow("movements", movementID), object{
		"kind": "register", "to_location_id": org.LocationID, "condition": "good", "batch_id": movementID,
		"lat": 51.5072178, "lng": -0.1275862, "accuracy_m": 8.0, "by_user_id": org.Officer.UserID,
	})
}

func TestRegisterNormalisesCodes(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	assetID := org.CreateAsset(object{"code": " E\u0301-001 ", "serial_number": "SN1 ", "alternate_codes": []string{"sn1", "OLD-7"}})

	assert.Subset(t, org.Officer.GetRow("assets", assetID), object{
		"code": "É-001", "code_key": "é-001", "serial_number": "SN1", "alternate_keys": []any{"sn1", "old-7"},
	})
}

func TestRegisterRefusesDuplicateCodeInAnotherCase(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	existingID := org.CreateAsset(object{"code": "A-0001", "description": "Projector"})

	response := org.Officer.Push(org.NewAssetInsert(object{"code": "a-0001"}))

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeDuplicateCode)
	assert.Equal(t, object{"id": existingID, "description": "Projector"}, response.Body["existing_asset"])
}

func TestRegisterAcceptsCodeOfAnotherOrganisation(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	org.Server.CreateOrganisation().CreateAsset(object{"code": "A-0001"})

	org.CreateAsset(object{"code": "A-0001"})

	assert.Len(t, org.Officer.ListRows("assets"), 1)
}

func TestRegisterRefusesExistingRecordID(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	change := org.NewAssetInsert(nil)
	org.Officer.MustPush(change)

	change.ID = uuid.NewString()

	org.Officer.Push(change).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeDuplicateRecord)
}

func TestRegisterChecksCustomValuesAgainstTemplate(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	templateID := org.Supervisor.MustInsert("form_templates", object{"name": "IT", "fields": []object{
		{"key": "ram", "label": "RAM", "type": "number", "required": true, "options": []string{}},
	}})
	categoryID := org.Supervisor.MustInsert("categories", object{"name": "Desktop", "form_template_id": templateID})

	response := org.Officer.Push(org.NewAssetInsert(object{"category_id": categoryID, "custom": object{"ram": "16"}}))

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidValue)
	assert.Equal(t, "custom.ram", response.Body["field"])
}

// BenchmarkRegisterPush grows the register of a new database, whose cached plans date from empty tables.
func BenchmarkRegisterPush(b *testing.B) {
	org := testsupport.NewOrganisation(b)
	batch := make([]testsupport.Change, 500)
	for b.Loop() {
		for index := range batch {
			batch[index] = org.NewAssetInsert(nil)
		}
		org.Officer.MustPush(batch...)
	}
}
