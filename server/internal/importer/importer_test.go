package importer_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"tagstead/server/api"
	"tagstead/server/internal/importer"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/testsupport"
)

func TestPreviewWritesNothing(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	cursor := org.Supervisor.Pull("").Cursor

	report := org.Supervisor.PreviewImport(register, asAssets)

	assert.Equal(t, api.ImportCounts{Created: 2, Locations: 3, Categories: 1, People: 1}, report.Counts)
	assert.Empty(t, org.Supervisor.Pull(cursor).Tables)
}

func TestPreviewMatchesHeaders(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	for name, header := range map[string]string{
		"English":    "Asset tag,Item name,Class,Room,Notes",
		"French":     "N° d’inventaire,Désignation,Catégorie,Emplacement,Notes",
		"Spanish":    "Código de barras,Descripción,Categoria,Ubicación,Notas",
		"upper case": " ASSET_TAG , NAME , CATEGORY , LOCATION ,NOTES",
		"title":      "Register, 2026\n\nPrinted today\nCode,Name,Category,Location,Notes",
	} {
		report := org.Supervisor.PreviewImport(header+"\n1,Desk,Furniture,Hall,Old\n", asAssets)

		assert.Equal(t, []string{"code", "description", "category", "location", "ignored"}, listFields(report), name)
	}
}

func TestPreviewNamesMissingField(t *testing.T) {
	t.Parallel()
	report := testsupport.NewOrganisation(t).Supervisor.PreviewImport("Name,Room\nDesk,Hall\n", asAssets)

	assert.Equal(t, new(api.ImportFieldCode), report.MissingField)
}

func TestPreviewShowsCellInTheChosenCodePage(t *testing.T) {
	t.Parallel()
	report := testsupport.NewOrganisation(t).Supervisor.
		PreviewImport("Code,Name\n1,Caf\xE9\n", object{"type": "assets", "encoding": "windows-1252"})

	assert.Equal(t, &api.ImportCell{Row: 2, Column: "Name", Value: "Café"}, report.EncodingSample)
}

const ambiguousDates = "Code,Name,Holder,Due\n1,Desk,Ann,03/02/2027\n"

func TestImportRequiresOrderOfAmbiguousDates(t *testing.T) {
	t.Parallel()
	testsupport.NewOrganisation(t).Supervisor.SendImport("/imports", ambiguousDates, asAssets).
		RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeImportOptionsRequired)
}

func TestImportUsesChosenDateOrder(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	org.Supervisor.MustImport(ambiguousDates, object{"type": "assets", "date_order": "month_first"})

	assert.Equal(t, "2027-03-02T23:59:59.999Z", findAsset(org, "1")["due_at"])
}

func TestPreviewAsksAboutAmbiguousNumber(t *testing.T) {
	t.Parallel()
	report := testsupport.NewOrganisation(t).Supervisor.PreviewImport("Code;Name;Qty\n1;Cable;1,250\n", asStockItems)

	assert.Equal(t, &api.ImportCell{Row: 2, Column: "Qty", Value: "1,250"}, report.AmbiguousNumber)
}

func TestImportReadsCodesFormattedAndTheRestAsStored(t *testing.T) {
	t.Parallel()
	org, workbook := testsupport.NewOrganisation(t), excelize.NewFile()
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A2", &[]any{"Code", "Name", "Weight", "Bought"}))
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A3", &[]any{417, "Desk", 2.125, time.Date(2024, 2, 3, 0, 0, 0, 0, time.UTC)}))
	for cell, format := range map[string]string{"A3": "00000", "C3": "0", "D3": "mm-dd-yy"} {
		style, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &format})
		require.NoError(t, err)
		require.NoError(t, workbook.SetCellStyle("Sheet1", cell, cell, style))
	}
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)

	org.Supervisor.MustImport(content.String(), object{"type": "assets", "fields": []string{"code", "description", "custom", "custom"}})

	assert.Equal(t, object{"Weight": 2.125, "Bought": "2024-02-03"}, getCustomValues(org, "00417"))
}

func TestImportReportsRisingProgress(t *testing.T) {
	t.Parallel()
	events := testsupport.NewOrganisation(t).Supervisor.ListImportEvents(register, asAssets)

	var ratios []float64
	for _, event := range events[:len(events)-1] {
		ratios = append(ratios, *event.ProgressRatio)
	}
	assert.IsIncreasing(t, ratios)
	assert.Equal(t, 1.0, ratios[len(ratios)-1])
}

func TestFailedImportWritesNoRows(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	org.Server.Execute("ALTER TABLE movements ADD CHECK (kind <> 'check_out')")
	cursor := org.Supervisor.Pull("").Cursor

	events := org.Supervisor.ListImportEvents(register, asAssets)

	assert.NotNil(t, events[len(events)-1].Problem)
	assert.Empty(t, org.Supervisor.Pull(cursor).Tables)
}

func TestApplyIncludesWritesAfterPrepare(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	prepared, err := importer.Prepare(t.Context(), org.Server.Pool, importer.Request{
		OrgID: org.ID, Content: []byte("Code,Name,Room\nA-1,Desk,Annex\n"), Options: api.ImportOptions{Type: api.ImportTypeAssets},
	})
	require.NoError(t, err)
	org.CreateAsset(object{"code": "A-1"})

	require.NoError(t, prepared.Apply(t.Context(), func(float64) {}))

	assert.Equal(t, api.ImportCounts{Updated: 1, Kept: 1}, prepared.GetReport().Counts)
}

func TestImportRequiresSupervisor(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	for _, path := range []string{"/imports", "/imports/preview"} {
		org.Controller.SendImport(path, register, asAssets).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestImportRefusesOneRowPastTheLimit(t *testing.T) {
	t.Parallel()
	testsupport.NewOrganisation(t).Supervisor.SendImport("/imports", "Code\n"+strings.Repeat("1\n", 250_001), asAssets).
		RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeTooManyRows)
}

func TestImportAcceptsFileLargerThanOtherRequests(t *testing.T) {
	t.Parallel()
	content := "Code,Name,Notes\n" + "1,Desk," + strings.Repeat("a", 12<<20)

	assert.Equal(t, 1, testsupport.NewOrganisation(t).Supervisor.PreviewImport(content, asAssets).Counts.Created)
}

const deleteImportedRows = `DELETE FROM asset_edits; DELETE FROM movements; DELETE FROM assets;
	DELETE FROM stock_transactions; DELETE FROM stock_balances; DELETE FROM stock_items; DELETE FROM locations;
	DELETE FROM categories; DELETE FROM form_templates; DELETE FROM imported_emails;
	DELETE FROM user_profiles WHERE email IS NULL`

// FuzzImport checks that any file is either refused with a 422, or imported so that a second import changes nothing.
// Pass -fuzzminimizetime 1x: the coverage of database calls varies, so each minimisation would take its whole minute.
func FuzzImport(f *testing.F) {
	types := []api.ImportType{api.ImportTypeAssets, api.ImportTypePeople, api.ImportTypeLocations, api.ImportTypeStockItems}
	for index, seed := range []string{register, staffList, locationList, stockList} {
		f.Add([]byte(seed), uint8(index))
	}
	f.Add([]byte("Code;Name;Cost;Bought\r1;\"24\"\" x\";1.234,5;1/23/23\r"), uint8(0))
	f.Add([]byte("Code,Name,Site,Room,Status,First name,Last name,Staff no,Email,Other codes\n"+
		"1,Saw,Depot,Bay,Missing,Ann,Lee,7,a@example.org,x;y\n2,Saw,Depot,Bay,,Ann,Lee,,,\n"), uint8(0))
	server := testsupport.NewServer(f)
	org := server.CreateOrganisation()
	server.Execute(deleteImportedRows)

	f.Fuzz(func(t *testing.T, content []byte, typeIndex uint8) {
		request := importer.Request{OrgID: org.ID, Content: content, Options: api.ImportOptions{
			Type: types[int(typeIndex)%len(types)], DateOrder: new(api.DateOrderDayFirst), DecimalSeparator: new(api.DecimalSeparatorPoint),
		}}
		request.AddsCustomFields = request.Options.Type == api.ImportTypeAssets

		first, err := importer.Prepare(t.Context(), server.Pool, request)
		if err == nil {
			err = first.Validate()
		}
		if err != nil {
			require.Equal(t, http.StatusUnprocessableEntity, problem.From(err).Status, err)
			return
		}
		if first.GetReport().Counts.Created == 0 {
			return
		}
		defer func() {
			_, err := server.Pool.Exec(t.Context(), deleteImportedRows)
			require.NoError(t, err)
		}()
		require.NoError(t, first.Apply(t.Context(), func(float64) {}))
		second, err := importer.Prepare(t.Context(), server.Pool, request)
		require.NoError(t, err)
		assert.Zero(t, second.GetReport().Counts.Created+second.GetReport().Counts.Updated)
	})
}
