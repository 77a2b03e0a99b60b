package verification

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tagstead/server/internal/database"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/verification/verificationdb"
)

func getRun(ctx context.Context, tx *database.WriteTx, id uuid.UUID) (verificationdb.VerificationRun, error) {
	run, err := verificationdb.New(tx).GetRun(ctx, verificationdb.GetRunParams{OrgID: tx.OrgID, ID: id})
	return run, describeReadError(err, "run_id", id)
}

func getAsset(ctx context.Context, tx *database.WriteTx, id uuid.UUID) (verificationdb.Asset, error) {
	asset, err := verificationdb.New(tx).GetAsset(ctx, verificationdb.GetAssetParams{OrgID: tx.OrgID, ID: id})
	return asset, describeReadError(err, "asset_id", id)
}

// findItem returns nil when the item does not exist.
func findItem(ctx context.Context, tx *database.WriteTx, id uuid.UUID) (*verificationdb.VerificationItem, error) {
	item, err := verificationdb.New(tx).GetItem(ctx, verificationdb.GetItemParams{OrgID: tx.OrgID, ID: id})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil
	}
	return &item, describeReadError(err, "record_id", id)
}

func storeItem(ctx context.Context, tx *database.WriteTx, item verificationdb.VerificationItem) error {
	item.OrgID, item.Revision = tx.OrgID, tx.Revision
	if err := verificationdb.New(tx).UpsertItem(ctx, verificationdb.UpsertItemParams(item)); err != nil {
		return fmt.Errorf("store item %s: %w", item.ID, err)
	}
	return nil
}

func describeReadError(err error, field string, id uuid.UUID) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return problem.UnknownReference(field)
	}
	if err != nil {
		return fmt.Errorf("read %s %s: %w", field, id, err)
	}
	return nil
}
