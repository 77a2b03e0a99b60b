package verification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/database"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/synctable"
	"tagstead/server/internal/verification/verificationdb"
)

func createRun(ctx context.Context, tx *database.WriteTx, change changes.Change, payload api.VerificationRunInsert) error {
	if err := validateAssignees(ctx, tx, payload.AssigneeIds); err != nil {
		return err
	}
	values := synctable.Merge(change.Values, synctable.Values{"created_by": change.Actor.UserID, "created_at": change.OccurredAt})
	if err := change.InsertRow(ctx, tx, values); err != nil {
		return err
	}

	queries := verificationdb.New(tx)
	expectedAssets, err := queries.ListExpectedAssets(ctx, verificationdb.ListExpectedAssetsParams{
		OrgID: tx.OrgID, LocationID: payload.LocationID,
		IncludesCheckedOut: payload.IncludesCheckedOut != nil && *payload.IncludesCheckedOut,
	})
	if err != nil {
		return fmt.Errorf("list the assets of run %s: %w", change.RecordID, err)
	}
	// PostgreSQL has no UUIDv5 without an extension, so the ids are derived here.
	items := verificationdb.InsertExpectedItemsParams{OrgID: tx.OrgID, RunID: change.RecordID, Revision: tx.Revision}
	for _, asset := range expectedAssets {
		items.Ids = append(items.Ids, GetItemID(change.RecordID, asset.ID))
		items.AssetIds = append(items.AssetIds, asset.ID)
		items.LocationIds = append(items.LocationIds, asset.LocationID)
		items.CustodyMovementIds = append(items.CustodyMovementIds, asset.CustodyMovementID)
	}
	return queries.InsertExpectedItems(ctx, items)
}

func validateAssignees(ctx context.Context, tx *database.WriteTx, userIDs *[]uuid.UUID) error {
	if userIDs == nil {
		return nil
	}
	hasUnknownUser, err := verificationdb.New(tx).HasUnknownUser(ctx, verificationdb.HasUnknownUserParams{OrgID: tx.OrgID, UserIds: *userIDs})
	if err != nil {
		return fmt.Errorf("read assignee_ids: %w", err)
	}
	if hasUnknownUser {
		return problem.UnknownReference("assignee_ids")
	}
	return nil
}

func updateRun(ctx context.Context, tx *database.WriteTx, change changes.Change, payload api.VerificationRunUpdate) error {
	// Several officers may complete one run offline, so a submission never conflicts and only the first has an effect.
	isSubmission := len(change.Values) == 1 && payload.Status != nil && *payload.Status == api.RunStatusSubmitted
	if !isSubmission {
		if err := change.Actor.RequireRole(access.Supervisors); err != nil {
			return err
		}
	}
	row, err := change.LoadRow(ctx, tx)
	if err != nil {
		return err
	}
	run, err := getRun(ctx, tx, change.RecordID)
	if err != nil {
		return err
	}
	if isSubmission && run.Status != api.RunStatusOpen {
		return nil
	}
	if !isSubmission {
		if err := validateEdit(ctx, tx, change, row, payload); err != nil {
			return err
		}
	}

	changed := row.FilterChanged(change.Values)
	if payload.Status != nil && *payload.Status != run.Status {
		timestamps, err := applyStatus(ctx, tx, run, *payload.Status, change.OccurredAt)
		if err != nil {
			return err
		}
		changed = synctable.Merge(changed, timestamps)
	}
	return change.UpdateRow(ctx, tx, row, changed)
}

func validateEdit(ctx context.Context, tx *database.WriteTx, change changes.Change, row synctable.Row, payload api.VerificationRunUpdate) error {
	if row.Values["status"] == string(api.RunStatusClosed) {
		return errRunClosed
	}
	if err := validateAssignees(ctx, tx, payload.AssigneeIds); err != nil {
		return err
	}
	return change.CheckConflict(row)
}

// applyStatus updates the items of run for its new status, and returns the timestamps to store with it.
func applyStatus(ctx context.Context, tx *database.WriteTx, run verificationdb.VerificationRun, status api.RunStatus, at time.Time) (synctable.Values, error) {
	switch {
	case status == api.RunStatusSubmitted:
		return synctable.Values{"submitted_at": at}, resolveUnscannedItems(ctx, tx, run, at)
	case status == api.RunStatusOpen:
		// An asset that was marked missing stays missing until it is found.
		return synctable.Values{"submitted_at": nil}, verificationdb.New(tx).ResetUnscannedItems(ctx,
			verificationdb.ResetUnscannedItemsParams{OrgID: tx.OrgID, RunID: run.ID, Revision: tx.Revision})
	case run.Status == api.RunStatusSubmitted:
		// A missing asset may have been accounted for since the submission.
		return synctable.Values{"closed_at": at}, resolveUnscannedItems(ctx, tx, run, at)
	default:
		// Closing an open run abandons it and marks nothing missing.
		return synctable.Values{"closed_at": at}, nil
	}
}

func resolveUnscannedItems(ctx context.Context, tx *database.WriteTx, run verificationdb.VerificationRun, at time.Time) error {
	err := verificationdb.New(tx).ResolveUnscannedItems(ctx, verificationdb.ResolveUnscannedItemsParams{
		OrgID: tx.OrgID, Revision: tx.Revision, RunID: run.ID,
		CreatedAt: run.CreatedAt, IncludesCheckedOut: run.IncludesCheckedOut, ResolvedAt: at,
	})
	if err != nil {
		return fmt.Errorf("resolve the unscanned items of run %s: %w", run.ID, err)
	}
	return nil
}
