package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tagstead/server/api"
	"tagstead/server/internal/testsupport"
)

const (
	staffList    = "Name,Staff number,E-mail\nJohn Smith,007,john@example.org\nJohn Smith,,jack@example.org\nAnn Lee,,\n"
	locationList = "Name,Parent,Kind,Lat,Lng\nRoom 3,East wing,,,\nEast wing,Campus,,,\nCampus,,Site,51.501,\"-0,142\"\n"
	stockList    = "SKU;Name;Unit;Min qty;Qty;Store\nC-1;Cable;m;10;12,5;Depot\nC-1;Cable;m;10;3;Van\nF-1;Fuse;;;;\n"
)

func TestImportingOtherTypesAgainChangesNothing(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	for content, options := range map[string]object{staffList: asPeople, locationList: asLocations, stockList: asStockItems} {
		org.Supervisor.MustImport(content, options)

		assert.Equal(t, api.ImportCounts{Unchanged: 3}, org.Supervisor.MustImport(content, options).Counts, options)
	}
}

func TestImportedPersonHasNoAccount(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	org.Supervisor.MustImport(staffList, asPeople)

	assert.Nil(t, org.Supervisor.FindRow("user_profiles", "staff_number", "007")["email"])
}

func TestImportMatchesPersonByStaffNumberOrEmail(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	org.Supervisor.MustImport(staffList, asPeople)

	report := org.Supervisor.MustImport("Name,Staff no,Email\nJon Smith,007,\nJack Smith,,JACK@example.org\n", asPeople)

	assert.Equal(t, api.ImportCounts{Updated: 2}, report.Counts)
}

func TestImportRefusesHolderWithNamesake(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	org.Supervisor.MustImport(staffList, asPeople)

	report := org.Supervisor.PreviewImport("Code,Name,Holder\n1,Desk,John Smith\n2,Desk,john@example.org\n", asAssets)

	assert.Equal(t, []string{"2 Holder ambiguous_person"}, listRefusals(report))
}

func TestImportJoinsPartsOfName(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	for _, header := range []string{"First name,Last name", "Prénom,Nom", "Nombre,Apellidos"} {
		report := org.Supervisor.PreviewImport(header+"\nAna,García\n", asPeople)

		assert.Equal(t, "Ana García", report.CreatedExamples[0].Name, header)
	}
}

func TestImportFindsParentInALaterRow(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	org.Supervisor.MustImport(locationList, asLocations)

	assert.Equal(t, "Campus > East wing > Room 3", getPath(org, org.Supervisor.FindRow("locations", "name", "Room 3")["id"]))
}

func TestImportUpdatesLocation(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	org.Supervisor.MustImport("Name;Kind;Lat;Lng\nRoom 1;Store;51,501;-0,142\n", asLocations)

	assert.Subset(t, org.Supervisor.GetRow("locations", org.LocationID), object{"kind": "store", "lat": 51.501, "lng": -0.142})
}

func TestImportRefusesLocationCycle(t *testing.T) {
	t.Parallel()
	report := testsupport.NewOrganisation(t).Supervisor.PreviewImport("Name,Parent\nA,B\nB,A\n", asLocations)

	assert.Equal(t, []string{"2 Name location_too_deep", "3 Name location_too_deep"}, listRefusals(report))
}

func TestImportWritesOpeningBalanceWithItsTransaction(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	org.Supervisor.MustImport(stockList, asStockItems)

	depotID := org.Supervisor.FindRow("locations", "name", "Depot")["id"]
	assert.Equal(t, 12.5, org.Supervisor.FindRow("stock_balances", "location_id", depotID)["quantity"])
	assert.Equal(t, 12.5, org.Supervisor.FindRow("stock_transactions", "location_id", depotID)["qty_change"])
}

func TestImportKeepsRecordedBalance(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	org.Supervisor.MustImport(stockList, asStockItems)

	report := org.Supervisor.MustImport("Code,Qty,Store\nC-1,99,Depot\n", asStockItems)

	assert.Equal(t, api.ImportCounts{Unchanged: 1, Kept: 1}, report.Counts)
}

func TestImportRefusesStockRows(t *testing.T) {
	t.Parallel()
	report := testsupport.NewOrganisation(t).Supervisor.
		PreviewImport("Code,Name,Qty,Store\n1,A,-1,\n2,B,0.0001,\n3,C,many,\n4,D,1,Room 1\n", asStockItems)

	assert.Equal(t, []string{"2 Qty invalid_quantity", "3 Qty invalid_quantity", "4 Qty invalid_number", "5 Store not_a_store"}, listRefusals(report))
}
