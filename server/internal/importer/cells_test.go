package importer_test

import (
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
