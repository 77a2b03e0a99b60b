package stock_test

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"tagstead/server/api"
)

// countStatuses sends callCount concurrent requests and returns how many got each status.
func countStatuses(callCount int, send func() int) map[int]int {
	statuses := make([]int, callCount)
	var calls sync.WaitGroup
	for index := range statuses {
		calls.Go(func() { statuses[index] = send() })
	}
	calls.Wait()
	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}

func TestDisburseRecordsTransactionAndReturnsBalance(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 5)
	request := f.buildDisbursement(1.5)

	response := f.Officer.Post("/stock/disburse", request).RequireStatus(http.StatusOK)

	assert.Equal(t, object{"quantity": 3.5}, response.Body)
	assert.Subset(t, f.Supervisor.GetRow("stock_transactions", request["id"].(string)), object{
		"kind": "disburse", "qty_change": -1.5, "recipient": "Priya Nair", "reason": "Repair", "by_user_id": f.Officer.UserID,
	})
}

func TestDisburseAcceptsRequestWithoutID(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 5)
	request := f.buildDisbursement(2)
	delete(request, "id")

	assert.Equal(t, object{"quantity": 3.0}, f.Officer.Post("/stock/disburse", request).Body)
}

func TestDisburseRefusesShortageWithAvailableQuantity(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 5)

	response := f.Officer.Post("/stock/disburse", f.buildDisbursement(6))

	response.RequireProblem(http.StatusConflict, api.ErrorCodeInsufficientStock)
	assert.Subset(t, response.Body, object{"available": 5.0})
	assert.Empty(t, f.listChanges("disburse"))
}

func TestRepeatedDisbursementWritesOneTransaction(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 5)
	request := f.buildDisbursement(2)

	statuses := countStatuses(4, func() int { return f.Officer.Post("/stock/disburse", request).Status })

	assert.Equal(t, map[int]int{http.StatusOK: 4}, statuses)
	assert.Equal(t, []float64{-2}, f.listChanges("disburse"))
	f.assertBalance(t, f.storeID, 3)
}

func TestDisburseRefusesIDOfDifferentTransaction(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 5)
	request := f.buildDisbursement(1)
	request["id"] = f.mustDisburse(2)

	f.Officer.Post("/stock/disburse", request).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeDuplicateRecord)
}

func TestConcurrentDisbursementsStopAtZero(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 10)

	statuses := countStatuses(50, func() int { return f.Officer.Post("/stock/disburse", f.buildDisbursement(1)).Status })

	assert.Equal(t, map[int]int{http.StatusOK: 10, http.StatusConflict: 40}, statuses)
	f.assertBalance(t, f.storeID, 0)
}

func TestDisbursingTenthsLeavesExactlyZero(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0.3)
	f.mustDisburse(0.1)
	f.mustDisburse(0.1)

	response := f.Officer.Post("/stock/disburse", f.buildDisbursement(0.1))

	assert.JSONEq(t, `{"quantity": 0}`, string(response.Bytes))
}

func TestDisburseRefusesInvalidQuantityWithReason(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 5)
	for literal, detail := range map[json.Number]string{
		"0":             "qty must be greater than 0",
		"-1":            "qty must not be negative",
		"1e9999":        "qty must have at most 12 digits before the decimal point",
		"1000000000000": "qty must have at most 12 digits before the decimal point",
		"0.0001":        "qty must have at most 3 decimal places",
		"1e-9999":       "qty must have at most 3 decimal places",
	} {
		response := f.Officer.Post("/stock/disburse", f.buildDisbursement(literal))

		response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidQuantity)
		assert.Equal(t, detail, response.Body["detail"], "qty %s", literal)
	}
}

func TestDisburseRefusesItemOfAnotherOrganisation(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 5)

	response := f.Server.CreateOrganisation().Supervisor.Post("/stock/disburse", f.buildDisbursement(1))

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeUnknownReference)
}

func TestDisburseAcceptsOnlyTaskThatActorSees(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 5)
	request := f.buildDisbursement(1)
	request["task_id"] = f.Supervisor.MustInsert("tasks", object{
		"title": "Service the pump", "type": "service", "assignee_id": f.Officer.UserID, "asset_id": f.CreateAsset(nil),
	})

	f.Controller.Post("/stock/disburse", request).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeUnknownReference)
	f.Officer.Post("/stock/disburse", request).RequireStatus(http.StatusOK)
}

func TestReceiveRefusesBalanceOverLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 999_999_999_999)

	f.Controller.Post("/stock/receive", f.buildReceipt(1)).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidQuantity)
}

func TestRepeatedTransferMovesStockOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 5)
	request := f.buildTransfer(2)

	f.mustPost("/stock/transfer", request)
	f.mustPost("/stock/transfer", request)

	f.assertBalance(t, f.storeID, 3)
	f.assertBalance(t, f.otherStoreID, 2)
}

func TestTransferRefusesShortage(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 5)

	f.Controller.Post("/stock/transfer", f.buildTransfer(6)).RequireProblem(http.StatusConflict, api.ErrorCodeInsufficientStock)

	assert.Empty(t, f.listChanges("transfer"))
}

func TestTransferRefusesSameStore(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 5)
	request := f.buildTransfer(1)
	request["to_location_id"] = f.storeID

	f.Controller.Post("/stock/transfer", request).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidValue)
}

func TestOfficerCannotReceiveTransferOrReverse(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 5)
	for path, request := range map[string]object{
		"/stock/receive":  f.buildReceipt(1),
		"/stock/transfer": f.buildTransfer(1),
		"/stock/reverse":  buildReversal(f.mustDisburse(1)),
	} {
		f.Officer.Post(path, request).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
	}
}
