package stock_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tagstead/server/api"
)

func TestRepeatedReversalRestoresBalanceOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 5)
	request := buildReversal(f.mustDisburse(2))

	f.mustPost("/stock/reverse", request)
	f.mustPost("/stock/reverse", request)

	assert.Equal(t, []float64{2}, f.listChanges("reversal"))
	f.assertBalance(t, f.storeID, 5)
}

func TestTransactionReversesOnlyOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 5)
	disbursementID := f.mustDisburse(2)
	f.mustPost("/stock/reverse", buildReversal(disbursementID))

	f.reverseTransaction(disbursementID).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeNotReversible)
}

func TestReversalIsNotReversible(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 5)
	reversalID := f.mustPost("/stock/reverse", buildReversal(f.mustDisburse(2)))

	f.reverseTransaction(reversalID).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeNotReversible)
}

func TestReverseRestoresBothStoresOfTransfer(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 5)

	f.reverseTransaction(f.mustPost("/stock/transfer", f.buildTransfer(2))).RequireStatus(http.StatusOK)

	f.assertBalance(t, f.storeID, 5)
	f.assertBalance(t, f.otherStoreID, 0)
}

func TestReverseRefusesReceiptThatWasIssued(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	receiptID := f.mustReceive(5)
	f.mustDisburse(1)

	f.reverseTransaction(receiptID).RequireProblem(http.StatusConflict, api.ErrorCodeInsufficientStock)
}

func TestReverseRefusesTransactionBeforeApprovedCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 20)
	disbursementID := f.mustDisburse(5)
	f.mustSubmitAndApprove(f.countInNewTake(15, 20))

	f.reverseTransaction(disbursementID).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeNotReversible)
}

func TestReverseAcceptsTransactionAfterApprovedCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 20)
	takeID := f.countInNewTake(20, 17)
	disbursementID := f.mustDisburse(5)
	f.mustSubmitAndApprove(takeID)

	f.reverseTransaction(disbursementID).RequireStatus(http.StatusOK)

	f.assertBalance(t, f.storeID, 17)
}

func TestReverseCorrectsSystemQuantityBeforeApproval(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 20)
	disbursementID := f.mustDisburse(5)
	takeID := f.countInNewTake(15, 20)

	f.reverseTransaction(disbursementID).RequireStatus(http.StatusOK)

	assert.Subset(t, f.getCount(takeID), object{"system_qty": 20.0, "seen_qty": 15.0})
}
