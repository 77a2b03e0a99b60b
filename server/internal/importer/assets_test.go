package importer_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"tagstead/server/api"
	"tagstead/server/internal/testsupport"
)

const register = `Asset tag,Name,Category,Location,Condition,Serial No.,Assigned to,Due date
00417,Latitude,laptop,Town hall > Floor 2 > Room 12,Fair,SN-1,Renée Dubois,2027-06-15
00418,Desk,Furniture,Room 1,,,,
`

func importRegister(t *testing.T) *testsupport.Organisation {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	org.Supervisor.MustImport(register, asAssets)
	return org
}

func TestImportCreatesAssetInAnExistingCategory(t *testing.T) {
	org := importRegister(t)

	assert.Subset(t, findAsset(org, "00417"), object{
		"description": "Latitude", "condition": "fair", "serial_number": "SN-1", "category_id": org.CategoryID,
	})
}

func TestImportCreatesLocationPath(t *testing.T) {
	org := importRegister(t)

	assert.Equal(t, "Town hall > Floor 2 > Room 12", getPath(org, findAsset(org, "00417")["location_id"]))
}

func TestImportChecksOutToHolderUntilTheEndOfTheDueDay(t *testing.T) {
	org := importRegister(t)

	assert.Subset(t, findAsset(org, "00417"), object{
		"status": "checked_out", "due_at": "2027-06-15T22:59:59.999Z",
		"holder_user_id":      org.Supervisor.FindRow("user_profiles", "display_name", "Renée Dubois")["id"],
		"custody_movement_id": org.Supervisor.FindRow("movements", "kind", "check_out")["id"],
	})
}

func TestImportingAgainWritesNothing(t *testing.T) {
	org := importRegister(t)
	cursor := org.Supervisor.Pull("").Cursor

	report := org.Supervisor.MustImport(register, asAssets)

	assert.Equal(t, api.ImportCounts{Unchanged: 2}, report.Counts)
	assert.Empty(t, org.Supervisor.Pull(cursor).Tables)
}

func TestImportKeepsValuesOfEmptyCells(t *testing.T) {
	org := importRegister(t)

	report := org.Supervisor.MustImport(strings.Split(register, "\n")[0]+"\n00417,,,,,,,\n", asAssets)

	assert.Equal(t, api.ImportCounts{Unchanged: 1}, report.Counts)
}

func TestImportRecordsAnEditInTheHistory(t *testing.T) {
	org := importRegister(t)

	org.Supervisor.MustImport("Code,Description\n00418,Oak desk\n", asAssets)

	assert.Subset(t, findAsset(org, "00418"), object{"description": "Oak desk", "version": 2.0})
	assert.Subset(t, org.Supervisor.ListRows("asset_edits")[0], object{
		"previous_values": object{"description": "Desk"}, "new_values": object{"description": "Oak desk"},
	})
}

func TestImportReplacesCustodyFromAnEarlierImport(t *testing.T) {
	org := importRegister(t)

	org.Supervisor.MustImport("Code,Location,Holder\n00417,Room 1,Test officer\n", asAssets)

	assert.Subset(t, findAsset(org, "00417"), object{"location_id": org.LocationID, "holder_user_id": org.Officer.UserID, "version": 1.0})
}

func TestImportKeepsCustodyRecordedInTheField(t *testing.T) {
	org := importRegister(t)
	org.Officer.MustInsert("movements", object{"asset_id": findAsset(org, "00417")["id"], "kind": "check_in"})

	report := org.Supervisor.MustImport(register, asAssets)

	assert.Equal(t, api.ImportCounts{Unchanged: 2, Kept: 1}, report.Counts)
	assert.Equal(t, "available", findAsset(org, "00417")["status"])
}

func TestImportKeepsConditionRecordedInTheField(t *testing.T) {
	org := importRegister(t)
	org.Officer.MustPush(testsupport.NewUpdate("assets", findAsset(org, "00417")["id"].(string), 1, object{"condition": "broken"}))

	report := org.Supervisor.MustImport(register, asAssets)

	assert.Equal(t, api.ImportCounts{Unchanged: 2, Kept: 1}, report.Counts)
	assert.Equal(t, "broken", findAsset(org, "00417")["condition"])
}

func TestImportReplacesConditionFromAnEarlierImport(t *testing.T) {
	org := importRegister(t)
	org.Supervisor.MustImport("Code,Condition\n00417,Poor\n", asAssets)

	org.Supervisor.MustImport("Code,Condition\n00417,Good\n", asAssets)

	assert.Equal(t, "good", findAsset(org, "00417")["condition"])
}

func TestImportReadsMergedCellInEachOfItsRows(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A1", &[]string{"Code", "Name", "Location"}))
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A2", &[]string{"C-1", "Chair", "Room 1"}))
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A3", &[]string{"C-2", "Desk"}))
	require.NoError(t, workbook.MergeCell("Sheet1", "C2", "C3"))
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)

	org.Supervisor.MustImport(content.String(), asAssets)

	assert.Equal(t, org.LocationID, findAsset(org, "C-2")["location_id"])
}

func TestImportMatchesRoomByItsUniqueName(t *testing.T) {
	org := importRegister(t)

	org.Supervisor.MustImport("Code,Name,Room\n1,Chair,ROOM 12\n", asAssets)

	assert.Equal(t, findAsset(org, "00417")["location_id"], findAsset(org, "1")["location_id"])
}

func TestImportRefusesAmbiguousRoom(t *testing.T) {
	org := importRegister(t)
	org.Supervisor.MustImport("Path\nLibrary > Room 12\n", asLocations)

	report := org.Supervisor.PreviewImport("Code,Name,Room\n1,Chair,Room 12\n", asAssets)

	assert.Equal(t, []string{"2 Room ambiguous_location"}, listRefusals(report))
}

func TestImportRefusesRowsByColumnAndReason(t *testing.T) {
	t.Parallel()
	report := testsupport.NewOrganisation(t).Supervisor.MustImport(`Code,Name,Condition,Due,Location,Staff no
A-1,Desk,,,,
a-1,Desk,,,,
8.93901E+18,SIM,,,,
,Desk,,,,
A-2,,,,,
A-3,Desk,shiny,,,
A-4,Desk,,31/02/2024,,
A-5,Desk,,,`+strings.Repeat("a > ", 11)+`,
A-6,Desk,,,,S-9
A-7,Desk, oak,,,,S-9
A-8,`+strings.Repeat("é", 501)+`,,,,
`, asAssets)

	assert.Equal(t, []string{
		"3 Code duplicate_row", "4 Code damaged_code", "5 Code missing_value", "6 Name missing_value",
		"7 Condition invalid_choice", "8 Due invalid_date", "9 Location location_too_deep", "10 Staff no unknown_person",
		"11  extra_cells", "12 Name too_long",
	}, listRefusals(report))
}

func TestRefusedRowAddsNoReferences(t *testing.T) {
	t.Parallel()
	report := testsupport.NewOrganisation(t).Supervisor.MustImport("Code,Name,Category,Location,Holder\n,Desk,New,Annex,Ann\n", asAssets)

	assert.Equal(t, api.ImportCounts{Refused: 1}, report.Counts)
}

func TestImportRefusesToEditDisposedAsset(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	org.Supervisor.MustImport("Code,Name,Status\n1,Desk,Sold\n", asAssets)

	report := org.Supervisor.PreviewImport("Code,Name\n1,Oak desk\n", asAssets)

	assert.Equal(t, []string{"2 Code asset_disposed"}, listRefusals(report))
}

func TestImportInfersTypesOfNewCustomFields(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	org.Supervisor.MustImport("Code;Name;Bought;Cost;Leased;Order\n1;Desk;1/23/23;1.149,50;oui;0071\n2;Desk;3/1/23;2.000;non;12\n", object{
		"type": "assets", "fields": []string{"code", "description", "custom", "custom", "custom", "custom"},
	})

	assert.Equal(t, object{"Bought": "2023-03-01", "Cost": 2000.0, "Leased": false, "Order": "12"}, getCustomValues(org, "2"))
}

func TestImportRefusesErrorValueAmongNumbers(t *testing.T) {
	t.Parallel()
	report := testsupport.NewOrganisation(t).Supervisor.PreviewImport("Code,Name,Cost\n1,Desk,12.5\n2,Desk,#DIV/0!\n", object{
		"type": "assets", "fields": []string{"code", "description", "custom"},
	})

	assert.Equal(t, []string{"3 Cost invalid_number"}, listRefusals(report))
}

func TestImportLeavesAnotherOrganisationAlone(t *testing.T) {
	org := importRegister(t)

	report := org.Server.CreateOrganisation().Supervisor.MustImport("Code,Name\n00418,Chair\n", asAssets)

	assert.Equal(t, 1, report.Counts.Created)
	assert.Equal(t, "Desk", findAsset(org, "00418")["description"])
}
