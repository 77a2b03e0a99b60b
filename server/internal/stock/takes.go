package stock

import (
	"context"

	"tagstead/server/api"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/database"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/synctable"
)

func insertTake(ctx context.Context, tx *database.WriteTx, change changes.Change, payload api.StockTakeInsert) error {
	err := change.InsertRow(ctx, tx, synctable.Values{
		"location_id": payload.LocationID,
		"created_by":  change.Actor.UserID,
		"created_at":  change.OccurredAt,
	})
	if problem.IsConstraintViolation(err, "stock_takes_active") {
		return problem.Invalid(api.ErrorCodeTakeAlreadyOpen, "location %s has a take that is open or submitted", payload.LocationID)
	}
	return err
}

// updateTake submits an open take, or cancels it with the status rejected.
func updateTake(ctx context.Context, tx *database.WriteTx, change changes.Change, payload api.StockTakeUpdate) error {
	row, err := change.LoadRow(ctx, tx)
	if err != nil {
		return err
	}
	// Two counters who both submit agree, so the second is not a conflict.
	if len(row.FilterChanged(change.Values)) == 0 {
		return nil
	}
	status := *payload.Status
	if status != api.TakeStatusSubmitted && status != api.TakeStatusRejected {
		return problem.Invalid(api.ErrorCodeInvalidStatusTransition, "a change cannot set the status %s", status)
	}
	if row.Values["status"] != string(api.TakeStatusOpen) {
		return problem.Invalid(api.ErrorCodeTakeNotOpen, "stock take %s is %s", change.RecordID, row.Values["status"])
	}
	if err := change.CheckConflict(row); err != nil {
		return err
	}
	values := synctable.Values{"status": status, "rejection_reason": nil}
	if status == api.TakeStatusSubmitted {
		values["submitted_at"] = change.OccurredAt
	}
	return change.UpdateRow(ctx, tx, row, values)
}
