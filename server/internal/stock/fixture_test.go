package stock_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tagstead/server/internal/testsupport"
)

type object = testsupport.Object

// fixture is an organisation with one item and two stores. Its methods act on the first store.
type fixture struct {
	*testsupport.Organisation
	itemID, storeID, otherStoreID string
}

// newFixture receives onHand of the item into the first store.
func newFixture(t testing.TB, onHand float64) fixture {
	t.Helper()
	f := fixture{Organisation: testsupport.NewOrganisation(t)}
	f.itemID = f.createItem("S-1")
	f.storeID = f.Controller.MustInsert("locations", object{"name": "Depot store", "kind": "store"})
	f.otherStoreID = f.Controller.MustInsert("locations", object{"name": "Annex store", "kind": "store"})
	if onHand > 0 {
		f.mustReceive(onHand)
	}
	return f
}

func (f fixture) createItem(code string) string {
	return f.Controller.MustInsert("stock_items", object{"code": code, "name": "Shaft seal", "unit": "each"})
}

// withNewItem returns the fixture for a second item in the same stores.
func (f fixture) withNewItem(code string) fixture {
	f.itemID = f.createItem(code)
	return f
}

func (f fixture) buildDisbursement(qty any) object {
	return object{
		"id": uuid.NewString(), "item_id": f.itemID, "location_id": f.storeID, "qty": qty,
		"recipient": "Priya Nair", "reason": "Repair",
	}
}

func (f fixture) buildReceipt(qty any) object {
	return object{"id": uuid.NewString(), "item_id": f.itemID, "location_id": f.storeID, "qty": qty, "reason": "DN-1"}
}

func (f fixture) buildTransfer(qty any) object {
	return object{
		"id": uuid.NewString(), "item_id": f.itemID, "from_location_id": f.storeID, "to_location_id": f.otherStoreID, "qty": qty,
	}
}

func buildReversal(transactionID string) object {
	return object{"id": uuid.NewString(), "transaction_id": transactionID}
}

// mustPost sends body as the controller and returns its id.
func (f fixture) mustPost(path string, body object) string {
	f.Controller.Post(path, body).RequireStatus(http.StatusOK)
	return body["id"].(string)
}

func (f fixture) mustDisburse(qty float64) string {
	return f.mustPost("/stock/disburse", f.buildDisbursement(qty))
}

func (f fixture) mustReceive(qty float64) string {
	return f.mustPost("/stock/receive", f.buildReceipt(qty))
}

func (f fixture) reverseTransaction(transactionID string) testsupport.Response {
	return f.Controller.Post("/stock/reverse", buildReversal(transactionID))
}

func (f fixture) openTake() string {
	return f.Controller.MustInsert("stock_takes", object{"location_id": f.storeID})
}

func (f fixture) getCountID(takeID string) string {
	return uuid.NewSHA1(uuid.MustParse(takeID), []byte(f.itemID)).String()
}

func (f fixture) buildCount(takeID string, seen, counted any) testsupport.Change {
	change := testsupport.NewInsert("stock_counts", object{
		"take_id": takeID, "item_id": f.itemID, "system_qty": seen, "counted_qty": counted,
	})
	change.RecordID = f.getCountID(takeID)
	return change
}

// countInNewTake opens a take, counts the item and returns the take's id.
func (f fixture) countInNewTake(seen, counted float64) string {
	takeID := f.openTake()
	f.Controller.MustPush(f.buildCount(takeID, seen, counted))
	return takeID
}

func buildStatusChange(takeID, status string) testsupport.Change {
	change := testsupport.NewUpdate("stock_takes", takeID, 1, object{"status": status})
	change.BaseValues = object{"status": "open"}
	return change
}

func (f fixture) submitTake(takeID string) {
	f.Controller.MustPush(buildStatusChange(takeID, "submitted"))
}

func (f fixture) approveTake(takeID string) testsupport.Response {
	return f.Supervisor.Post("/stock-takes/"+takeID+"/approve", nil)
}

func (f fixture) rejectTake(takeID, reason string) testsupport.Response {
	return f.Supervisor.Post("/stock-takes/"+takeID+"/reject", object{"reason": reason})
}

func (f fixture) mustSubmitAndApprove(takeID string) {
	f.submitTake(takeID)
	f.approveTake(takeID).RequireStatus(http.StatusOK)
}

// backdateLedger moves every transaction into the past, so that a test can date counts after them.
func (f fixture) backdateLedger(age time.Duration) {
	f.Server.Execute("UPDATE stock_transactions SET at = at - $1::interval, effective_at = effective_at - $1::interval", age)
}

func formatPastTime(age time.Duration) string {
	return time.Now().Add(-age).Format(time.RFC3339)
}

func (f fixture) getCount(takeID string) object {
	return f.Supervisor.GetRow("stock_counts", f.getCountID(takeID))
}

func (f fixture) assertBalance(t *testing.T, locationID string, expected float64) {
	t.Helper()
	quantities := object{}
	for _, balance := range f.Officer.ListRows("stock_balances") {
		if balance["item_id"] == f.itemID {
			quantities[balance["location_id"].(string)] = balance["quantity"]
		}
	}
	assert.Subset(t, quantities, object{locationID: expected})
}

// listChanges returns the qty_change of each transaction of kind.
func (f fixture) listChanges(kind string) []float64 {
	var quantities []float64
	for _, transaction := range f.Officer.ListRows("stock_transactions") {
		if transaction["kind"] == kind {
			quantities = append(quantities, transaction["qty_change"].(float64))
		}
	}
	return quantities
}
