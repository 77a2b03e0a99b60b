package exporter_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/api"
	"tagstead/server/internal/spreadsheet"
	"tagstead/server/internal/testsupport"
)

type object = testsupport.Object

// exportRows returns each row of an export by header.
func exportRows(t *testing.T, org *testsupport.Organisation, path string) (rows []object) {
	t.Helper()
	table, err := spreadsheet.Parse(t.Context(), org.Supervisor.Get(path).RequireStatus(http.StatusOK).Bytes, spreadsheet.ReadOptions{})
	require.NoError(t, err)
	for _, row := range table.Rows[1:] {
		cells := object{}
		for index, header := range table.Rows[0].Cells {
			cells[header] = row.GetText(index)
		}
		rows = append(rows, cells)
	}
	return rows
}

// createAwkwardRegister creates three assets whose values a careless export or import would alter.
func createAwkwardRegister(t *testing.T) *testsupport.Organisation {
	org := testsupport.NewOrganisation(t)
	var fields []object
	for label, fieldType := range map[string]string{"Weight": "number", "Bought": "date", "Leased": "bool", "Name": "text", "Size": "choice"} {
		fields = append(fields, object{"key": fieldType, "label": label, "type": fieldType, "required": false, "options": []string{}})
	}
	templateID := org.Supervisor.MustInsert("form_templates", object{"name": "Tools", "fields": fields})
	categoryID := org.Supervisor.MustInsert("categories", object{"name": "N/A", "form_template_id": templateID})
	locationID := org.Supervisor.MustInsert("locations", object{"name": "Lab 1 / 2", "kind": "room", "parent_id": org.LocationID})
	lentID := org.CreateAsset(object{
		"code": "00417", "description": " =1+1\r\n24\" screen ", "category_id": categoryID, "location_id": locationID,
		"serial_number": "8.93901E+18", "alternate_codes": []string{"a;b", "-5"},
		"custom": object{"number": 1.234, "date": "2024-02-03", "bool": false, "text": "'@home", "choice": "Removed option"},
	})
	org.Supervisor.MustInsert("user_profiles", object{"display_name": "Test officer"})
	org.Officer.MustInsert("movements", object{
		"asset_id": lentID, "kind": "check_out", "to_user_id": org.Officer.UserID, "due_at": "2027-06-15T22:59:59.999Z",
	})
	org.Supervisor.MustInsert("movements", object{"asset_id": org.CreateAsset(object{"code": "+44"}), "kind": "dispose", "note": "Sold"})
	org.CreateAsset(object{"code": "1E+5", "category_id": categoryID, "custom": object{"number": 0.1 + 1.0/3, "date": "1901-05-06"}})
	return org
}

func TestExportedRegisterImportsWithNoChanges(t *testing.T) {
	t.Parallel()
	org := createAwkwardRegister(t)
	for _, query := range []string{"format=csv", "format=xlsx", "format=csv&language=fr", "format=xlsx&language=es"} {
		content := org.Supervisor.Get("/exports/assets?" + query).RequireStatus(http.StatusOK).Bytes

		report := org.Supervisor.MustImport(string(content), object{"type": "assets"})

		assert.Equal(t, api.ImportCounts{Unchanged: 3}, report.Counts, "%s: %+v %+v", query, report.Refusals, report.UpdatedExamples)
	}
}

func TestRegisterHasCustodyAndCustomValues(t *testing.T) {
	t.Parallel()
	assert.Subset(t, exportRows(t, createAwkwardRegister(t), "/exports/assets?format=xlsx&language=fr")[1], object{
		"Code": "00417", "Emplacement": "Room 1 > Lab 1 / 2", "Détenteur": "Test officer", "Date de retour": "2027-06-15",
		"État": "Bon", "Weight": "1.234", "Bought": "2024-02-03", "Leased": "Non",
	})
}

func TestMovementsAreInTheOrganisationsTimeZone(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	org.Officer.MustPush(org.NewAssetInsert(object{"lat": 51.5, "lng": -0.12, "accuracy_m": 6.4}).At("2024-07-01T08:00:00Z"))

	assert.Subset(t, exportRows(t, org, "/exports/movements?format=csv")[0], object{
		"Date and time": "2024-07-01 09:00:00", "Action": "Registered", "To location": "Room 1", "Recorded by": "Test officer", "Longitude": "-0.12",
	})
}

func TestRunListsExpectedAssets(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	org.CreateAsset(object{"code": "A-1"})
	runID := org.Supervisor.MustInsert("verification_runs", object{"name": "Audit", "location_id": org.LocationID})

	assert.Subset(t, exportRows(t, org, "/exports/run?format=xlsx&id="+runID)[0], object{
		"Code": "A-1", "Result": "Not scanned yet", "Registered location": "Room 1",
	})
}

func createStock(t *testing.T) *testsupport.Organisation {
	org := testsupport.NewOrganisation(t)
	org.Supervisor.MustImport("Code,Name,Qty,Store\nC-1,Cable,20,Depot\n", object{"type": "stock_items"})
	return org
}

func TestTakeHasVariances(t *testing.T) {
	t.Parallel()
	org := createStock(t)
	balance := org.Supervisor.ListRows("stock_balances")[0]
	takeID := org.Controller.MustInsert("stock_takes", object{"location_id": balance["location_id"]})
	count := testsupport.NewInsert("stock_counts", object{"take_id": takeID, "item_id": balance["item_id"], "system_qty": 20, "counted_qty": 17.5})
	count.RecordID = uuid.NewSHA1(uuid.MustParse(takeID), []byte(balance["item_id"].(string))).String()
	org.Controller.MustPush(count)

	assert.Subset(t, exportRows(t, org, "/exports/take?format=csv&id="+takeID)[0], object{
		"Code": "C-1", "System quantity": "20", "Counted quantity": "17.5", "Variance": "-2.5",
	})
}

func TestLedgerHasTransactions(t *testing.T) {
	t.Parallel()
	assert.Subset(t, exportRows(t, createStock(t), "/exports/stock_ledger?format=xlsx")[0], object{
		"Code": "C-1", "Store": "Depot", "Action": "Adjustment", "Change": "20", "Reason": "Opening balance",
	})
}

func TestExportHasNoRowsOfAnotherOrganisation(t *testing.T) {
	t.Parallel()
	org := createStock(t)
	org.CreateAsset(nil)
	other := org.Server.CreateOrganisation()

	for exportType := range strings.FieldsSeq("assets movements stock_ledger") {
		assert.Empty(t, exportRows(t, other, "/exports/"+exportType+"?format=csv"), exportType)
	}
}

func TestRunOfAnotherOrganisationIsNotFound(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	runID := org.Supervisor.MustInsert("verification_runs", object{"name": "Audit", "location_id": org.LocationID})

	org.Server.CreateOrganisation().Supervisor.Get("/exports/run?format=csv&id="+runID).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestExportRefusesInvalidParameters(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	for _, path := range []string{"people?format=csv", "assets?format=pdf", "assets?format=csv&language=de", "run?format=csv"} {
		org.Supervisor.Get("/exports/"+path).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidValue)
	}
}

func TestExportRequiresSupervisor(t *testing.T) {
	t.Parallel()
	testsupport.NewOrganisation(t).Controller.Get("/exports/assets?format=csv").RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}
