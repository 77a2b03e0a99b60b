package stock_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tagstead/server/api"
	"tagstead/server/internal/testsupport"
)

func TestItemUpdateNormalisesCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)

	f.Controller.MustPush(testsupport.NewUpdate("stock_items", f.itemID, 1, object{"code": " Oil-46 ", "reorder_level": 2.5}))

	assert.Subset(t, f.Officer.GetRow("stock_items", f.itemID), object{
		"code": "Oil-46", "code_key": "oil-46", "reorder_level": 2.5, "version": 2.0,
	})
}

func TestItemInsertRefusesDuplicateCodeInAnotherCase(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)

	response := f.Controller.Push(testsupport.NewInsert("stock_items", object{"code": "s-1", "name": "Gasket", "unit": "each"}))

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeDuplicateCode)
}

func TestItemUpdateRefusesFourthDecimalPlace(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)

	response := f.Controller.Push(testsupport.NewUpdate("stock_items", f.itemID, 1, object{"reorder_level": 0.0001}))

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidQuantity)
}

func TestOfficerCannotCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)

	f.Officer.Push(f.buildCount(f.openTake(), 0, 1)).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestStoreHasOneActiveTake(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	f.submitTake(f.openTake())

	response := f.Controller.Push(testsupport.NewInsert("stock_takes", object{"location_id": f.storeID}))

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeTakeAlreadyOpen)
}

func TestCancelledTakeReleasesItsStore(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)

	f.Controller.MustPush(buildStatusChange(f.openTake(), "rejected"))

	assert.Equal(t, "open", f.Controller.GetRow("stock_takes", f.openTake())["status"])
}

func TestSubmittedTakeCannotBeCancelled(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	takeID := f.openTake()
	f.submitTake(takeID)

	f.Controller.Push(buildStatusChange(takeID, "rejected")).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeTakeNotOpen)
}

func TestChangeCannotApproveTake(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)

	response := f.Supervisor.Push(buildStatusChange(f.openTake(), "approved"))

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidStatusTransition)
}

func TestSecondSubmissionIsNotConflict(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 0)
	takeID := f.openTake()
	f.submitTake(takeID)

	f.Supervisor.Push(buildStatusChange(takeID, "submitted")).RequireStatus(http.StatusOK)
}

func TestLateCountUsesBalanceAtItsOwnTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 20)
	f.backdateLedger(2 * time.Hour)
	takeID := f.openTake()
	f.mustDisburse(5)

	f.Controller.MustPush(f.buildCount(takeID, 20, 17).At(formatPastTime(time.Hour)))

	assert.Subset(t, f.getCount(takeID), object{"system_qty": 20.0})
}

func TestLatestCountStandsWhateverArrivesLast(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 20)
	takeID := f.countInNewTake(20, 17)

	f.Supervisor.MustPush(f.buildCount(takeID, 20, 11).At(formatPastTime(time.Hour)))

	assert.Subset(t, f.getCount(takeID), object{"counted_qty": 17.0, "counted_by": f.Controller.UserID})
}

func TestCountRefusesNegativeQuantity(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 20)

	f.Controller.Push(f.buildCount(f.openTake(), 20, -1)).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidQuantity)
}

func TestCountRefusedBySubmittedTakeAppliesAfterItReopens(t *testing.T) {
	t.Parallel()
	f := newFixture(t, 20)
	takeID := f.openTake()
	f.submitTake(takeID)
	count := f.buildCount(takeID, 20, 17)

	f.Controller.Push(count).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeTakeNotOpen)
	f.rejectTake(takeID, "A count is missing").RequireStatus(http.StatusOK)
	f.Controller.MustPush(count)

	assert.Subset(t, f.getCount(takeID), object{"counted_qty": 17.0})
}
