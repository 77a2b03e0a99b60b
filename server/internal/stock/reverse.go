package stock

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/database"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/stock/stockdb"
)

// Reverse cancels a transaction as of its own time, and returns the new balance. It reverses both rows of a transfer.
func Reverse(ctx context.Context, db database.Beginner, actor access.Actor, request api.ReverseRequest) (api.StockResult, error) {
	if err := actor.RequireRole(access.Controllers); err != nil {
		return api.StockResult{}, err
	}
	buildReversal := func(id uuid.UUID, original stockdb.StockTransaction) entry {
		return entry{
			ID: id, Kind: api.StockTransactionKindReversal, ReversedTransactionID: &original.ID,
			ItemID: original.ItemID, LocationID: original.LocationID, OtherLocationID: original.OtherLocationID,
			QtyChange: original.QtyChange.Neg(), EffectiveAt: original.EffectiveAt, TaskID: original.TaskID,
			Recipient: original.Recipient, Reason: getOptionalText(request.Reason), ByUserID: &actor.UserID,
		}
	}
	return runWrite(ctx, db, actor.OrgID, func(l ledger) (api.StockResult, error) {
		original, err := l.queries.GetTransaction(ctx, stockdb.GetTransactionParams{OrgID: actor.OrgID, ID: request.TransactionID})
		if errors.Is(err, pgx.ErrNoRows) {
			return api.StockResult{}, problem.UnknownReference("transaction_id")
		}
		if err != nil {
			return api.StockResult{}, fmt.Errorf("read stock transaction %s: %w", request.TransactionID, err)
		}
		reversal := buildReversal(request.ID, original)
		return l.applyOnce(ctx, reversal, func() error {
			if err := l.appendReversal(ctx, original, reversal); err != nil || original.TransferID == nil {
				return err
			}
			counterpart, err := l.queries.GetTransferCounterpart(ctx, stockdb.GetTransferCounterpartParams{
				OrgID: actor.OrgID, TransferID: original.TransferID, ID: original.ID,
			})
			if err != nil {
				return fmt.Errorf("read the counterpart of transfer %s: %w", original.ID, err)
			}
			return l.appendReversal(ctx, counterpart, buildReversal(uuid.New(), counterpart))
		})
	})
}

func (l ledger) appendReversal(ctx context.Context, original stockdb.StockTransaction, reversal entry) error {
	if err := l.validateReversible(ctx, original); err != nil {
		return err
	}
	if err := l.appendEntry(ctx, reversal); err != nil {
		return err
	}
	// The reversal may precede a count of the store's current take, whose review must show the corrected figure.
	counts, err := l.queries.ListActiveCounts(ctx, stockdb.ListActiveCountsParams{
		OrgID: l.tx.OrgID, LocationID: original.LocationID, ItemID: original.ItemID,
	})
	if err != nil {
		return fmt.Errorf("list the counts of item %s: %w", original.ItemID, err)
	}
	for _, count := range counts {
		if _, err := l.refreshSystemQuantity(ctx, count, original.LocationID); err != nil {
			return err
		}
	}
	return nil
}

func (l ledger) validateReversible(ctx context.Context, original stockdb.StockTransaction) error {
	if original.Kind == api.StockTransactionKindReversal {
		return problem.Invalid(api.ErrorCodeNotReversible, "transaction %s is a reversal", original.ID)
	}
	isReversed, err := l.queries.IsReversed(ctx, stockdb.IsReversedParams{OrgID: l.tx.OrgID, TransactionID: original.ID})
	if err != nil {
		return fmt.Errorf("look for a reversal of transaction %s: %w", original.ID, err)
	}
	if isReversed {
		return problem.Invalid(api.ErrorCodeNotReversible, "transaction %s is already reversed", original.ID)
	}
	// An approved count has already corrected the balance for every earlier mistake.
	isCounted, err := l.hasApprovedCountSince(ctx, original.ItemID, original.LocationID, original.EffectiveAt)
	if err != nil {
		return err
	}
	if isCounted {
		return problem.Invalid(api.ErrorCodeNotReversible, "a count after transaction %s is approved", original.ID)
	}
	return nil
}
