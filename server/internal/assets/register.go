package assets

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tagstead/server/api"
	"tagstead/server/internal/assets/assetsdb"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/codes"
	"tagstead/server/internal/database"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/synctable"
)

func registerAsset(ctx context.Context, tx *database.WriteTx, change changes.Change, payload api.AssetInsert) error {
	queries := assetsdb.New(tx)
	_, err := queries.GetAsset(ctx, assetsdb.GetAssetParams{OrgID: tx.OrgID, ID: change.RecordID})
	if err == nil {
		return problem.Invalid(api.ErrorCodeDuplicateRecord, "asset %s already exists", change.RecordID)
	}
	if !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("read asset %s: %w", change.RecordID, err)
	}
	custom := valueOr(payload.Custom, nil)
	if err := validateCategoryValues(ctx, tx, payload.CategoryID, custom); err != nil {
		return err
	}
	if err := validateCode(ctx, tx, change.RecordID, payload.Code); err != nil {
		return err
	}

	movementID := valueOr(payload.MovementID, uuid.New())
	alternateCodes := normaliseAlternateCodes(valueOr(payload.AlternateCodes, nil))
	err = change.InsertRow(ctx, tx, synctable.Values{
		"code":                codes.Normalise(payload.Code),
		"code_key":            codes.ToKey(payload.Code),
		"serial_number":       normaliseSerialNumber(payload.SerialNumber),
		"alternate_codes":     alternateCodes,
		"alternate_keys":      codes.ToAlternateKeys(payload.SerialNumber, alternateCodes),
		"description":         payload.Description,
		"category_id":         payload.CategoryID,
		"location_id":         payload.LocationID,
		"condition":           payload.Condition,
		"condition_at":        change.OccurredAt,
		"custom":              MergeCustomValues(nil, custom),
		"cover_photo_id":      payload.CoverPhotoID,
		"custody_movement_id": movementID,
		"created_at":          change.OccurredAt,
		"updated_at":          change.OccurredAt,
	})
	if err != nil {
		return err
	}
	return queries.InsertMovement(ctx, assetsdb.InsertMovementParams{
		OrgID: tx.OrgID, Revision: tx.Revision, ID: movementID, BatchID: movementID,
		AssetID: change.RecordID, Kind: api.MovementKindRegister,
		ToLocationID: &payload.LocationID, Condition: &payload.Condition,
		Lat: payload.Lat, Lng: payload.Lng, AccuracyM: payload.AccuracyM,
		ByUserID: &change.Actor.UserID, At: change.OccurredAt,
	})
}
