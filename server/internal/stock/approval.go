package stock

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/database"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/stock/stockdb"
)

// ApproveTake adds each variance of a submitted take to its current balance. Repeating it has no second effect.
// When a balance would become negative, nothing is written and the 409 recount_required lists the items.
func ApproveTake(ctx context.Context, db database.Beginner, actor access.Actor, takeID uuid.UUID) (api.StockTake, error) {
	return decideTake(ctx, db, actor, takeID, func(l ledger, take *stockdb.StockTake) error {
		if take.Status == api.TakeStatusApproved {
			return nil
		}
		if take.Status != api.TakeStatusSubmitted {
			return newNotSubmittedError(take)
		}
		if err := l.appendAdjustments(ctx, actor, *take); err != nil {
			return err
		}
		take.Status, take.ApprovedAt = api.TakeStatusApproved, new(changes.ClampTime(time.Now()))
		return l.storeDecision(ctx, actor, take)
	})
}

// RejectTake reopens a submitted take with the reason. Repeating it has no second effect.
func RejectTake(ctx context.Context, db database.Beginner, actor access.Actor, takeID uuid.UUID, reason string) (api.StockTake, error) {
	return decideTake(ctx, db, actor, takeID, func(l ledger, take *stockdb.StockTake) error {
		if take.Status == api.TakeStatusOpen && getOptionalText(take.RejectionReason) == reason {
			return nil
		}
		if take.Status != api.TakeStatusSubmitted {
			return newNotSubmittedError(take)
		}
		take.Status, take.RejectionReason, take.SubmittedAt = api.TakeStatusOpen, &reason, nil
		return l.storeDecision(ctx, actor, take)
	})
}

// decideTake runs a supervisor's decide on the take, and returns the take as decide leaves it.
func decideTake(ctx context.Context, db database.Beginner, actor access.Actor, takeID uuid.UUID, decide func(ledger, *stockdb.StockTake) error) (api.StockTake, error) {
	if err := actor.RequireRole(access.Supervisors); err != nil {
		return api.StockTake{}, err
	}
	return runWrite(ctx, db, actor.OrgID, func(l ledger) (api.StockTake, error) {
		take, err := l.queries.GetTake(ctx, stockdb.GetTakeParams{OrgID: actor.OrgID, ID: takeID})
		if errors.Is(err, pgx.ErrNoRows) {
			return api.StockTake{}, problem.NotFound("stock take %s does not exist", takeID)
		}
		if err != nil {
			return api.StockTake{}, fmt.Errorf("read stock take %s: %w", takeID, err)
		}
		err = decide(l, &take)
		return api.StockTake{
			ID: take.ID, LocationID: take.LocationID, Status: take.Status, RejectionReason: take.RejectionReason,
			CreatedBy: take.CreatedBy, CreatedAt: take.CreatedAt, SubmittedAt: take.SubmittedAt,
			ApprovedAt: take.ApprovedAt, Version: int(take.Version),
		}, err
	})
}

func (l ledger) storeDecision(ctx context.Context, actor access.Actor, take *stockdb.StockTake) error {
	take.Version++
	return l.queries.UpdateTakeDecision(ctx, stockdb.UpdateTakeDecisionParams{
		OrgID: l.tx.OrgID, Revision: l.tx.Revision, ID: take.ID, Version: take.Version, EditedByUserID: &actor.UserID,
		Status: take.Status, RejectionReason: take.RejectionReason, SubmittedAt: take.SubmittedAt, ApprovedAt: take.ApprovedAt,
	})
}

func (l ledger) appendAdjustments(ctx context.Context, actor access.Actor, take stockdb.StockTake) error {
	counts, err := l.queries.ListTakeCounts(ctx, stockdb.ListTakeCountsParams{OrgID: l.tx.OrgID, TakeID: take.ID})
	if err != nil {
		return fmt.Errorf("list the counts of stock take %s: %w", take.ID, err)
	}
	var recountItemIDs []uuid.UUID
	for _, count := range counts {
		err := l.appendAdjustment(ctx, actor, take, count)
		if refusal, ok := errors.AsType[*problem.Error](err); ok && refusal.Code == api.ErrorCodeInsufficientStock {
			recountItemIDs = append(recountItemIDs, count.ItemID)
		} else if err != nil {
			return err
		}
	}
	if len(recountItemIDs) > 0 {
		return problem.Conflict(api.ErrorCodeRecountRequired, "%d adjustments would make a balance negative", len(recountItemIDs)).
			With("item_ids", recountItemIDs)
	}
	return nil
}

// appendAdjustment writes nothing for a count that matches, or that an approved count of the item has superseded.
func (l ledger) appendAdjustment(ctx context.Context, actor access.Actor, take stockdb.StockTake, count stockdb.StockCount) error {
	systemQuantity, err := l.refreshSystemQuantity(ctx, count, take.LocationID)
	if err != nil {
		return err
	}
	variance := count.CountedQty.Sub(systemQuantity)
	if variance.IsZero() {
		return nil
	}
	isSuperseded, err := l.hasApprovedCountSince(ctx, count.ItemID, take.LocationID, count.At)
	if err != nil || isSuperseded {
		return err
	}
	return l.appendEntry(ctx, entry{
		ID: uuid.New(), Kind: api.StockTransactionKindAdjustment, TakeID: &take.ID,
		ItemID: count.ItemID, LocationID: take.LocationID, QtyChange: variance,
		EffectiveAt: count.At, ByUserID: &actor.UserID,
	})
}

func newNotSubmittedError(take *stockdb.StockTake) error {
	return problem.Invalid(api.ErrorCodeTakeNotSubmitted, "stock take %s is %s", take.ID, take.Status)
}
