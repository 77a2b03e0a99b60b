package stock_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tagstead/server/api"
)

func TestApprovalAddsVarianceToBalanceAfterLaterDisbursement(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 20)
	takeID := f.countInNewTake(20, 17)
	f.mustDisburse(5)

	f.mustSubmitAndApprove(takeID)

	assert.Equal(t, []float64{-3}, f.listChanges("adjustment"))
	f.assertBalance(t, f.storeID, 12)
}

func TestApprovalIgnoresStaleSystemQuantityOfDevice(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 20)
	f.mustDisburse(5)
	takeID := f.countInNewTake(20, 15)

	f.mustSubmitAndApprove(takeID)

	assert.Subset(t, f.getCount(takeID), object{"system_qty": 15.0, "seen_qty": 20.0})
	assert.Empty(t, f.listChanges("adjustment"))
	f.assertBalance(t, f.storeID, 15)
}

func TestApprovalRequestsRecountInsteadOfNegativeBalance(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 20)
	takeID := f.countInNewTake(20, 17)
	f.Controller.MustPush(f.withNewItem("S-2").buildCount(takeID, 0, 4))
	f.mustDisburse(19)
	f.submitTake(takeID)

	response := f.approveTake(takeID)

	response.RequireProblem(http.StatusConflict, api.ErrorCodeRecountRequired)
	assert.Equal(t, []any{f.itemID}, response.Body["item_ids"])
	assert.Empty(t, f.listChanges("adjustment"))
}

func TestApprovalAfterReversalOfEarlierMistakeFindsNoVariance(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 20)
	disbursementID := f.mustDisburse(5)
	takeID := f.countInNewTake(15, 20)
	f.reverseTransaction(disbursementID).RequireStatus(http.StatusOK)

	f.mustSubmitAndApprove(takeID)

	assert.Empty(t, f.listChanges("adjustment"))
	f.assertBalance(t, f.storeID, 20)
}

func TestConcurrentApprovalsWriteOneSetOfAdjustments(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 20)
	takeID := f.countInNewTake(20, 17)
	f.submitTake(takeID)

	statuses := countStatuses(4, func() int { return f.approveTake(takeID).Status })

	assert.Equal(t, map[int]int{http.StatusOK: 4}, statuses)
	assert.Equal(t, []float64{-3}, f.listChanges("adjustment"))
}

func TestApprovalLeavesUncountedItemAlone(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 20)

	f.mustSubmitAndApprove(f.withNewItem("S-2").countInNewTake(0, 4))

	assert.Equal(t, []float64{4}, f.listChanges("adjustment"))
	f.assertBalance(t, f.storeID, 20)
}

func TestApprovalSkipsCountOlderThanApprovedCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 20)
	f.backdateLedger(3 * time.Hour)
	f.mustSubmitAndApprove(f.countInNewTake(20, 17))
	takeID := f.openTake()
	f.Controller.MustPush(f.buildCount(takeID, 20, 18).At(formatPastTime(time.Hour)))

	f.mustSubmitAndApprove(takeID)

	f.assertBalance(t, f.storeID, 17)
}

func TestLossIsAdjustedOnceWhenCountedAgainBeforeItsApproval(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 20)
	f.backdateLedger(3 * time.Hour)
	firstTakeID := f.openTake()
	f.Controller.MustPush(f.buildCount(firstTakeID, 20, 17).At(formatPastTime(2 * time.Hour)))
	f.mustSubmitAndApprove(firstTakeID)
	secondTakeID := f.openTake()
	f.Controller.MustPush(f.buildCount(secondTakeID, 20, 17).At(formatPastTime(time.Hour)))

	f.mustSubmitAndApprove(secondTakeID)

	f.assertBalance(t, f.storeID, 17)
}

func TestApprovalRefusesOpenTake(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 20)

	f.approveTake(f.openTake()).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeTakeNotSubmitted)
}

func TestControllerCannotDecideOnTake(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 20)
	takeID := f.openTake()
	f.submitTake(takeID)

	for _, decision := range []string{"approve", "reject"} {
		response := f.Controller.Post("/stock-takes/"+takeID+"/"+decision, object{"reason": "Recount"})

		response.RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestApprovalDoesNotFindTakeOfAnotherOrganisation(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 20)

	response := f.Server.CreateOrganisation().Supervisor.Post("/stock-takes/"+f.openTake()+"/approve", nil)

	response.RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRepeatedRejectionReopensTakeOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 20)
	takeID := f.openTake()
	f.submitTake(takeID)

	f.rejectTake(takeID, "Recount shelf B").RequireStatus(http.StatusOK)
	f.rejectTake(takeID, "Recount shelf B").RequireStatus(http.StatusOK)

	assert.Subset(t, f.Controller.GetRow("stock_takes", takeID), object{
		"status": "open", "rejection_reason": "Recount shelf B", "version": 3.0,
	})
}

func TestRejectionRequiresReason(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 20)
	takeID := f.openTake()
	f.submitTake(takeID)

	f.rejectTake(takeID, " ").RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidValue)
}
