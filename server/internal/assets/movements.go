package assets

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/assets/assetsdb"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/database"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/synctable"
)

// Movement is a movement to apply.
type Movement struct {
	api.MovementInsert
	ID uuid.UUID `json:"id"`
	// RunID is set for a scan in a verification run.
	RunID *uuid.UUID `json:"run_id"`
	// ByUserID is nil for a command-line import.
	ByUserID *uuid.UUID `json:"by_user_id"`
	At       time.Time  `json:"at"`
}

func insertMovement(ctx context.Context, tx *database.WriteTx, change changes.Change, payload api.MovementInsert) error {
	if payload.Kind == api.MovementKindDispose {
		if err := change.Actor.RequireRole(access.Supervisors); err != nil {
			return err
		}
	}
	if payload.DueAt != nil {
		// PostgreSQL would round the last instant of a day up to the next day.
		payload.DueAt = new(payload.DueAt.Truncate(time.Millisecond))
	}
	return ApplyMovement(ctx, tx, Movement{
		MovementInsert: payload, ID: change.RecordID, ByUserID: &change.Actor.UserID, At: change.OccurredAt,
	})
}

// ApplyMovement validates movement, stores it and updates its asset. The caller checks permissions.
func ApplyMovement(ctx context.Context, tx *database.WriteTx, movement Movement) error {
	before, err := loadMovedAsset(ctx, tx, movement)
	if err != nil {
		return err
	}
	after, err := transitionAsset(before, movement)
	if errors.Is(err, errCustodyConflict) {
		return describeCustodyConflict(ctx, tx, before)
	}
	if err != nil {
		return err
	}

	queries := assetsdb.New(tx)
	if err := queries.InsertMovement(ctx, buildMovementRow(before, after, movement, tx.Revision)); err != nil {
		return fmt.Errorf("insert movement %s: %w", movement.ID, err)
	}
	return queries.UpdateAssetState(ctx, assetsdb.UpdateAssetStateParams{
		OrgID: tx.OrgID, ID: after.ID, Revision: tx.Revision,
		Status: after.Status, LocationID: after.LocationID, CustodyMovementID: after.CustodyMovementID,
		HolderUserID: after.HolderUserID, CheckedOutAt: after.CheckedOutAt, DueAt: after.DueAt,
		ReturnLocationID: after.ReturnLocationID, LastVerifiedAt: after.LastVerifiedAt,
		Condition: after.Condition, ConditionAt: after.ConditionAt, UpdatedAt: after.UpdatedAt,
		Version: after.Version, EditedByUserID: after.EditedByUserID, EditedAt: after.EditedAt,
	})
}

// loadMovedAsset returns the asset of movement after checking every reference in it.
func loadMovedAsset(ctx context.Context, tx *database.WriteTx, movement Movement) (assetsdb.Asset, error) {
	row, err := assetsdb.New(tx).GetMovementContext(ctx, assetsdb.GetMovementContextParams{
		OrgID: tx.OrgID, AssetID: movement.AssetID, ToUserID: movement.ToUserID, ToLocationID: movement.ToLocationID,
	})
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return row.Asset, problem.UnknownReference("asset_id")
	case err != nil:
		return row.Asset, fmt.Errorf("read asset %s: %w", movement.AssetID, err)
	case !row.IsUserValid:
		return row.Asset, problem.UnknownReference("to_user_id")
	case !row.IsLocationValid:
		return row.Asset, problem.UnknownReference("to_location_id")
	}
	return row.Asset, nil
}

func buildMovementRow(before, after assetsdb.Asset, movement Movement, revision int64) assetsdb.InsertMovementParams {
	toLocationID := after.LocationID
	if movement.Kind == api.MovementKindVerify {
		toLocationID = valueOr(movement.ToLocationID, after.LocationID)
	}
	return assetsdb.InsertMovementParams{
		OrgID: before.OrgID, Revision: revision, ID: movement.ID, AssetID: before.ID, Kind: movement.Kind,
		FromLocationID: &before.LocationID, ToLocationID: &toLocationID,
		FromUserID: before.HolderUserID, ToUserID: movement.ToUserID,
		DueAt: movement.DueAt, Note: valueOr(movement.Note, ""), Condition: movement.Condition,
		IsTransfer: valueOr(movement.IsTransfer, false), BatchID: valueOr(movement.BatchID, movement.ID), RunID: movement.RunID,
		Lat: movement.Lat, Lng: movement.Lng, AccuracyM: movement.AccuracyM,
		ByUserID: movement.ByUserID, At: movement.At,
	}
}

func describeCustodyConflict(ctx context.Context, tx *database.WriteTx, asset assetsdb.Asset) error {
	row, err := synctable.ReadRow(ctx, tx, "assets", tx.OrgID, asset.ID)
	if err != nil {
		return err
	}
	author, err := assetsdb.New(tx).GetMovementAuthor(ctx, assetsdb.GetMovementAuthorParams{OrgID: tx.OrgID, ID: asset.CustodyMovementID})
	if err != nil {
		return fmt.Errorf("read movement %s: %w", asset.CustodyMovementID, err)
	}
	row.EditedByUserID, row.EditedAt = author.ByUserID, author.At
	return changes.NewConflict(api.ErrorCodeCustodyConflict, row)
}
