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

// Disburse issues stock and returns the new balance. A shortage is a 409 that carries the available quantity.
func Disburse(ctx context.Context, db database.Beginner, actor access.Actor, request api.DisburseRequest) (api.StockResult, error) {
	quantity, err := parsePositiveQuantity("qty", request.Qty)
	if err != nil {
		return api.StockResult{}, err
	}
	row := entry{
		ID: uuid.New(), Kind: api.StockTransactionKindDisburse,
		ItemID: request.ItemID, LocationID: request.LocationID, QtyChange: quantity.Neg(),
		Recipient: request.Recipient, Reason: request.Reason, TaskID: request.TaskID, ByUserID: &actor.UserID,
	}
	if request.ID != nil {
		row.ID = *request.ID
	}
	return runWrite(ctx, db, actor.OrgID, func(l ledger) (api.StockResult, error) {
		return l.applyOnce(ctx, row, func() error {
			if err := l.validateTask(ctx, actor, request.TaskID); err != nil {
				return err
			}
			return l.appendEntry(ctx, row)
		})
	})
}

// Receive adds a delivery and returns the new balance.
func Receive(ctx context.Context, db database.Beginner, actor access.Actor, request api.ReceiveRequest) (api.StockResult, error) {
	if err := actor.RequireRole(access.Controllers); err != nil {
		return api.StockResult{}, err
	}
	quantity, err := parsePositiveQuantity("qty", request.Qty)
	if err != nil {
		return api.StockResult{}, err
	}
	row := entry{
		ID: request.ID, Kind: api.StockTransactionKindReceipt,
		ItemID: request.ItemID, LocationID: request.LocationID, QtyChange: quantity,
		Reason: request.Reason, ByUserID: &actor.UserID,
	}
	return runWrite(ctx, db, actor.OrgID, func(l ledger) (api.StockResult, error) {
		return l.applyOnce(ctx, row, func() error { return l.appendEntry(ctx, row) })
	})
}

// Transfer writes one row for each store, and returns the new balance of the source.
func Transfer(ctx context.Context, db database.Beginner, actor access.Actor, request api.TransferRequest) (api.StockResult, error) {
	if err := actor.RequireRole(access.Controllers); err != nil {
		return api.StockResult{}, err
	}
	quantity, err := parsePositiveQuantity("qty", request.Qty)
	if err != nil {
		return api.StockResult{}, err
	}
	if request.FromLocationID == request.ToLocationID {
		return api.StockResult{}, problem.InvalidValue("to_location_id", "must differ from from_location_id")
	}
	outgoing := entry{
		ID: request.ID, Kind: api.StockTransactionKindTransfer, TransferID: &request.ID,
		ItemID: request.ItemID, LocationID: request.FromLocationID, OtherLocationID: &request.ToLocationID,
		QtyChange: quantity.Neg(), Reason: getOptionalText(request.Reason), ByUserID: &actor.UserID,
	}
	incoming := outgoing
	incoming.ID, incoming.QtyChange = uuid.New(), quantity
	incoming.LocationID, incoming.OtherLocationID = request.ToLocationID, &request.FromLocationID

	return runWrite(ctx, db, actor.OrgID, func(l ledger) (api.StockResult, error) {
		return l.applyOnce(ctx, outgoing, func() error {
			if err := l.appendEntry(ctx, outgoing); err != nil {
				return err
			}
			return l.appendEntry(ctx, incoming)
		})
	})
}

// validateTask treats a task that actor cannot see as unknown. A nil taskID passes.
func (l ledger) validateTask(ctx context.Context, actor access.Actor, taskID *uuid.UUID) error {
	if taskID == nil {
		return nil
	}
	assigneeID, err := l.queries.GetTaskAssignee(ctx, stockdb.GetTaskAssigneeParams{OrgID: l.tx.OrgID, ID: *taskID})
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("read task %s: %w", taskID, err)
	}
	if err != nil || (assigneeID != actor.UserID && !actor.IsSupervisor()) {
		return problem.UnknownReference("task_id")
	}
	return nil
}

func getOptionalText(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}
