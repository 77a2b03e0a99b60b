package stock_test

import (
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/internal/testsupport"
)

const (
	seedCount      = 4
	operationCount = 200
)

// operationGenerator sends random stock operations, valid or not, on two items in two stores.
type operationGenerator struct {
	random *rand.Rand
	// fixtures holds one fixture per item and store.
	fixtures      []fixture
	takeIDByStore map[string]string
	sentCalls     []sentCall
}

type sentCall struct {
	path string
	body object
}

func newOperationGenerator(t *testing.T, seed uint64) *operationGenerator {
	first := newFixture(t, 20)
	generator := &operationGenerator{random: rand.New(rand.NewPCG(seed, 0)), takeIDByStore: map[string]string{}}
	for _, f := range []fixture{first, first.withNewItem("S-2")} {
		mirrored := f
		mirrored.storeID, mirrored.otherStoreID = f.otherStoreID, f.storeID
		generator.fixtures = append(generator.fixtures, f, mirrored)
	}
	for _, f := range generator.fixtures[:2] {
		generator.takeIDByStore[f.storeID] = f.openTake()
	}
	generator.postCall(first, "/stock/receive", first.buildReceipt(1))
	return generator
}

func (g *operationGenerator) postCall(f fixture, path string, body object) testsupport.Response {
	g.sentCalls = append(g.sentCalls, sentCall{path, body})
	return f.Controller.Post(path, body)
}

func (g *operationGenerator) sendOperation() testsupport.Response {
	f := g.fixtures[g.random.IntN(len(g.fixtures))]
	quantity := json.Number(decimal.New(g.random.Int64N(15_000), -3).String())
	earlierCall := g.sentCalls[g.random.IntN(len(g.sentCalls))]
	takeID := g.takeIDByStore[f.storeID]

	switch g.random.IntN(8) {
	case 0:
		return g.postCall(f, "/stock/receive", f.buildReceipt(quantity))
	case 1:
		return g.postCall(f, "/stock/disburse", f.buildDisbursement(quantity))
	case 2:
		return g.postCall(f, "/stock/transfer", f.buildTransfer(quantity))
	case 3:
		return g.postCall(f, "/stock/reverse", buildReversal(earlierCall.body["id"].(string)))
	case 4:
		return f.Controller.Post(earlierCall.path, earlierCall.body)
	case 5:
		return f.Controller.Push(f.buildCount(takeID, 0, quantity))
	case 6:
		return f.Controller.Push(f.buildCount(takeID, 0, quantity).At(formatPastTime(time.Minute)))
	default:
		return g.finishTake(f, takeID)
	}
}

// finishTake leaves the store with an open take: a new one after an approval, or the same one after a refusal.
func (g *operationGenerator) finishTake(f fixture, takeID string) testsupport.Response {
	f.submitTake(takeID)
	response := f.approveTake(takeID)
	if response.Status == http.StatusOK {
		g.takeIDByStore[f.storeID] = f.openTake()
	} else {
		f.rejectTake(takeID, "Recount").RequireStatus(http.StatusOK)
	}
	return response
}

const countInvalidBalancesSQL = `
	SELECT count(*) FROM stock_balances
	FULL JOIN (SELECT item_id, location_id, sum(qty_change) AS total FROM stock_transactions GROUP BY 1, 2) AS totals
		USING (item_id, location_id)
	WHERE quantity IS DISTINCT FROM total OR total < 0`

func TestEveryBalanceEqualsItsLedgerAndIsNotNegative(t *testing.T) {
	t.Parallel()
	for seed := range uint64(seedCount) {
		t.Run(fmt.Sprintf("seed=%d", seed), func(t *testing.T) {
			t.Parallel()
			generator := newOperationGenerator(t, seed)
			f := generator.fixtures[0]

			for index := range operationCount {
				response := generator.sendOperation()

				require.Contains(t, []int{http.StatusOK, http.StatusConflict, http.StatusUnprocessableEntity}, response.Status)
				var invalidCount int
				require.NoError(t, f.Server.Pool.QueryRow(t.Context(), countInvalidBalancesSQL).Scan(&invalidCount))
				require.Zero(t, invalidCount, "after operation %d", index)
			}
			for _, kind := range []string{"receipt", "disburse", "transfer", "reversal", "adjustment"} {
				assert.NotEmpty(t, f.listChanges(kind), "the sequence has no %s", kind)
			}
		})
	}
}
