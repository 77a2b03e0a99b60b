package importer_test

import (
	"fmt"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"tagstead/server/api"
	"tagstead/server/internal/testsupport"
)

func TestImportRefusesPlaceholderAsCode(t *testing.T) {
	t.Parallel()
	report := testsupport.NewOrganisation(t).Supervisor.PreviewImport("Code,Name\nN/A,Desk\n-,Chair\n#REF!,Lamp\n", asAssets)

	assert.Equal(t, []string{"2 Code missing_value", "3 Code missing_value", "4 Code missing_value"}, listRefusals(report))
}

func TestImportKeepsValuesOfFailedFormulas(t *testing.T) {
	org := importRegister(t)

	report := org.Supervisor.MustImport("Code,Name,Category,Location,Holder\n00418,#N/A,#REF!,#VALUE!,#NAME?\n", asAssets)

	assert.Equal(t, api.ImportCounts{Unchanged: 1}, report.Counts)
}

func TestImportAddsNoHolderForUnassignedAsset(t *testing.T) {
	t.Parallel()
	report := testsupport.NewOrganisation(t).Supervisor.
		PreviewImport("Code,Name,Holder\n1,Desk,Unassigned\n2,Desk,NON AFFECTÉ\n3,Desk,Ninguno\n", asAssets)

	assert.Equal(t, api.ImportCounts{Created: 3, Locations: 1, Categories: 1}, report.Counts)
}

func TestImportSeparatesHoldersWhoShareAMailbox(t *testing.T) {
	t.Parallel()
	report := testsupport.NewOrganisation(t).Supervisor.PreviewImport(
		"Code,Name,Holder,Staff no,Email\n1,Drill,Ann Lee,7,depot@example.org\n2,Saw,Bob Ray,8,depot@example.org\n", asAssets)

	assert.Equal(t, 2, report.Counts.People)
}

func TestImportSeparatesNamesakesOfAPersonWithoutStaffNumber(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	org.Supervisor.MustImport("Code,Name,Holder,Staff no\n1,Drill,Test officer,7\n2,Saw,Test officer,8\n", asAssets)

	assert.Equal(t, org.Officer.UserID, findAsset(org, "1")["holder_user_id"])
	assert.Equal(t, org.Supervisor.FindRow("user_profiles", "staff_number", "8")["id"], findAsset(org, "2")["holder_user_id"])
}

func TestImportReadsCodeWithoutItsAmountFormat(t *testing.T) {
	t.Parallel()
	workbook := excelize.NewFile()
	style, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: new("#,##0.00")})
	require.NoError(t, err)
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A1", &[]any{"Code", "Name"}))
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A2", &[]any{12345, "Desk"}))
	require.NoError(t, workbook.SetCellStyle("Sheet1", "A2", "A2", style))
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)

	report := testsupport.NewOrganisation(t).Supervisor.PreviewImport(content.String(), asAssets)

	assert.Equal(t, "12345", report.CreatedExamples[0].Code)
}

func buildWorkbook(t *testing.T, rows ...[]any) string {
	t.Helper()
	workbook := excelize.NewFile()
	for index, row := range rows {
		require.NoError(t, workbook.SetSheetRow("Sheet1", fmt.Sprintf("A%d", index+1), &row))
	}
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.String()
}

func TestPreviewAsksAboutPointInWorksheetText(t *testing.T) {
	t.Parallel()
	content := buildWorkbook(t, []any{"Code", "Name", "Quantity"}, []any{"A", "Cable", 2.345}, []any{"B", "Fuse", "1.250"})

	report := testsupport.NewOrganisation(t).Supervisor.PreviewImport(content, asStockItems)

	assert.Equal(t, &api.ImportCell{Row: 3, Column: "Quantity", Value: "1.250"}, report.AmbiguousNumber)
}

func TestDecimalCommaAppliesToWorksheetTextOnly(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	content := buildWorkbook(t, []any{"Code", "Name", "Reorder level"},
		[]any{"number", "Cable", 2.345}, []any{"text", "Fuse", "2.345"}, []any{"evidence", "Paint", "12,5"})

	org.Supervisor.MustImport(content, asStockItems)

	assert.InDelta(t, 2.345, org.Supervisor.FindRow("stock_items", "code", "number")["reorder_level"], 0)
	assert.InDelta(t, 2345, org.Supervisor.FindRow("stock_items", "code", "text")["reorder_level"], 0)
}

// XlsxWriter wrote the file. Its location is merged in C4:C6, its category in D4:D5 and its date in E4:E5.
func TestImportReadsMergedCellsOfAnotherWriter(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	content, err := os.ReadFile("testdata/merged_cells.xlsx")
	require.NoError(t, err)

	org.Supervisor.MustImport(string(content), asAssets)

	assert.Equal(t, "Hall", getPath(org, findAsset(org, "A-19")["location_id"]))
	assert.Equal(t, findAsset(org, "00417")["category_id"], findAsset(org, "418")["category_id"])
}

func TestImportMatchesNameWithEitherApostrophe(t *testing.T) {
	t.Parallel()
	report := testsupport.NewOrganisation(t).Supervisor.
		PreviewImport("Code,Name,Holder,Room\n1,Desk,Ann O'Lee,Salle d'eau\n2,Desk,Ann O’Lee,Salle d’eau\n", asAssets)

	assert.Equal(t, api.ImportCounts{Created: 2, People: 1, Locations: 1, Categories: 1}, report.Counts)
}
