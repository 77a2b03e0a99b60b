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

// recordCount stores a count unless the take has a later one of the item. The device's system_qty may be stale, so it
// is kept as seen_qty, and system_qty is the ledger's balance at the time of the count.
func recordCount(ctx context.Context, tx *database.WriteTx, change changes.Change, payload api.StockCountInsert) error {
	countedQuantity, err := ParseQuantity("counted_qty", payload.CountedQty)
	if err != nil {
		return err
	}
	seenQuantity, err := ParseQuantity("system_qty", payload.SystemQty)
	if err != nil {
		return err
	}
	l := newLedger(tx)
	take, err := l.queries.GetTake(ctx, stockdb.GetTakeParams{OrgID: tx.OrgID, ID: payload.TakeID})
	if errors.Is(err, pgx.ErrNoRows) {
		return problem.UnknownReference("take_id")
	}
	if err != nil {
		return fmt.Errorf("read stock take %s: %w", payload.TakeID, err)
	}
	if take.Status != api.TakeStatusOpen {
		return problem.Invalid(api.ErrorCodeTakeNotOpen, "stock take %s is %s", take.ID, take.Status)
	}
	systemQuantity, err := l.getBalanceAt(ctx, payload.ItemID, take.LocationID, change.OccurredAt)
	if err != nil {
		return err
	}
	return l.queries.UpsertCount(ctx, stockdb.UpsertCountParams{
		OrgID: tx.OrgID, Revision: tx.Revision, ID: uuid.NewSHA1(take.ID, []byte(payload.ItemID.String())),
		TakeID: take.ID, ItemID: payload.ItemID,
		SystemQty: systemQuantity, SeenQty: seenQuantity, CountedQty: countedQuantity,
		CountedBy: change.Actor.UserID, At: change.OccurredAt,
	})
}

// refreshSystemQuantity derives the system_qty of count from the ledger again, stores it and returns it.
func (l ledger) refreshSystemQuantity(ctx context.Context, count stockdb.StockCount, locationID uuid.UUID) (decimal.Decimal, error) {
	systemQuantity, err := l.getBalanceAt(ctx, count.ItemID, locationID, count.At)
	if err != nil || systemQuantity.Equal(count.SystemQty) {
		return systemQuantity, err
	}
	return systemQuantity, l.queries.SetSystemQuantity(ctx, stockdb.SetSystemQuantityParams{
		OrgID: l.tx.OrgID, Revision: l.tx.Revision, ID: count.ID, SystemQty: systemQuantity,
	})
}

func (l ledger) hasApprovedCountSince(ctx context.Context, itemID, locationID uuid.UUID, since time.Time) (bool, error) {
	hasCount, err := l.queries.HasApprovedCountSince(ctx, stockdb.HasApprovedCountSinceParams{
		OrgID: l.tx.OrgID, ItemID: itemID, LocationID: locationID, Since: since,
	})
	if err != nil {
		return false, fmt.Errorf("look for an approved count of item %s: %w", itemID, err)
	}
	return hasCount, nil
}
