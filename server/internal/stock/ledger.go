package stock

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"tagstead/server/api"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/database"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/stock/stockdb"
)

// entry is a ledger row to append. appendEntry sets OrgID, Revision and At, and EffectiveAt when it is zero.
type entry = stockdb.InsertTransactionParams

// ledger reads and appends to the stock ledger within one write transaction.
type ledger struct {
	tx      *database.WriteTx
	queries *stockdb.Queries
}

func newLedger(tx *database.WriteTx) ledger {
	return ledger{tx: tx, queries: stockdb.New(tx)}
}

// appendEntry writes a transaction with its balance, so each balance equals the sum of its transactions. The only other
// writer is the importer, for the first transaction of an item in a store.
func (l ledger) appendEntry(ctx context.Context, row entry) error {
	available, err := l.getBalance(ctx, row.ItemID, row.LocationID)
	if err != nil {
		return err
	}
	if row.QtyChange.IsPositive() {
		if err := l.refuseMergedStore(ctx, row.LocationID); err != nil {
			return err
		}
	}
	row.OrgID, row.Revision = l.tx.OrgID, l.tx.Revision
	// A new row follows every stored count, even one of the same millisecond or from an instance with a faster clock.
	row.At, err = l.queries.GetTimeAfterCounts(ctx, stockdb.GetTimeAfterCountsParams{
		OrgID: l.tx.OrgID, ItemID: row.ItemID, Earliest: changes.ClampTime(time.Now()),
	})
	if err != nil {
		return fmt.Errorf("read the latest count of item %s: %w", row.ItemID, err)
	}
	if row.EffectiveAt.IsZero() {
		row.EffectiveAt = row.At
	}
	// The insert precedes the balance check, so that an unknown item or location is not reported as a shortage.
	if err := l.queries.InsertTransaction(ctx, row); err != nil {
		return fmt.Errorf("insert stock transaction %s: %w", row.ID, err)
	}

	balance := available.Add(row.QtyChange)
	if balance.IsNegative() {
		return problem.Conflict(api.ErrorCodeInsufficientStock, "Only %s available", available).
			With("available", formatQuantity(available))
	}
	if balance.GreaterThanOrEqual(quantityUpperBound) {
		return newTooLargeError("quantity")
	}
	return l.queries.SetBalance(ctx, stockdb.SetBalanceParams{
		OrgID: l.tx.OrgID, Revision: l.tx.Revision, ItemID: row.ItemID, LocationID: row.LocationID, Quantity: balance,
	})
}

// refuseMergedStore keeps stock out of a location that no screen offers any more.
func (l ledger) refuseMergedStore(ctx context.Context, locationID uuid.UUID) error {
	isMerged, err := l.queries.IsLocationMerged(ctx, stockdb.IsLocationMergedParams{OrgID: l.tx.OrgID, ID: locationID})
	if err != nil {
		return fmt.Errorf("read location %s: %w", locationID, err)
	}
	if isMerged {
		return problem.UnknownReference("location_id")
	}
	return nil
}

// isRepeated reports whether row is already in the ledger. An id that another operation used is duplicate_record.
func (l ledger) isRepeated(ctx context.Context, row entry) (bool, error) {
	stored, err := l.queries.GetTransaction(ctx, stockdb.GetTransactionParams{OrgID: l.tx.OrgID, ID: row.ID})
	if errors.Is(err, pgx.ErrNoRows) {
		return false, nil
	}
	if err != nil {
		return false, fmt.Errorf("read stock transaction %s: %w", row.ID, err)
	}
	if stored.Kind != row.Kind || stored.ItemID != row.ItemID || stored.LocationID != row.LocationID ||
		!stored.QtyChange.Equal(row.QtyChange) {
		return false, problem.Invalid(api.ErrorCodeDuplicateRecord, "id %s belongs to a different transaction", row.ID)
	}
	return true, nil
}

// applyOnce calls apply unless row is already in the ledger, and returns the balance of row's item and location.
func (l ledger) applyOnce(ctx context.Context, row entry, apply func() error) (api.StockResult, error) {
	isRepeated, err := l.isRepeated(ctx, row)
	if err != nil {
		return api.StockResult{}, err
	}
	if !isRepeated {
		if err := apply(); err != nil {
			return api.StockResult{}, err
		}
	}
	balance, err := l.getBalance(ctx, row.ItemID, row.LocationID)
	return api.StockResult{Quantity: formatQuantity(balance)}, err
}

func (l ledger) getBalance(ctx context.Context, itemID, locationID uuid.UUID) (decimal.Decimal, error) {
	balance, err := l.queries.GetBalance(ctx, stockdb.GetBalanceParams{OrgID: l.tx.OrgID, ItemID: itemID, LocationID: locationID})
	if err != nil {
		return balance, fmt.Errorf("read the balance of item %s: %w", itemID, err)
	}
	return balance, nil
}

// getBalanceAt works back from the current balance, so it reads only the rows after instant, however long the ledger is.
func (l ledger) getBalanceAt(ctx context.Context, itemID, locationID uuid.UUID, instant time.Time) (decimal.Decimal, error) {
	laterChange, err := l.queries.SumChangesAfter(ctx, stockdb.SumChangesAfterParams{
		OrgID: l.tx.OrgID, ItemID: itemID, LocationID: locationID, EffectiveAt: instant,
	})
	if err != nil {
		return laterChange, fmt.Errorf("sum the transactions of item %s: %w", itemID, err)
	}
	balance, err := l.getBalance(ctx, itemID, locationID)
	return balance.Sub(laterChange), err
}

// runWrite runs write on the ledger of an organisation in one transaction, and returns its result.
func runWrite[Result any](ctx context.Context, db database.Beginner, orgID uuid.UUID, write func(ledger) (Result, error)) (Result, error) {
	var result Result
	err := database.Write(ctx, db, orgID, func(tx *database.WriteTx) (err error) {
		result, err = write(newLedger(tx))
		return err
	})
	return result, err
}
