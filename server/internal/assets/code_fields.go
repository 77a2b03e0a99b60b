package assets

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tagstead/server/api"
	"tagstead/server/internal/assets/assetsdb"
	"tagstead/server/internal/codes"
	"tagstead/server/internal/database"
	"tagstead/server/internal/problem"
)

// AlternateCodeSeparator joins an asset's alternate codes in a spreadsheet cell.
const AlternateCodeSeparator = "; "

// validateCode refuses a blank code, and one that an asset other than assetID uses. The write lock rules out a race.
func validateCode(ctx context.Context, tx *database.WriteTx, assetID uuid.UUID, code string) error {
	key := codes.ToKey(code)
	if key == "" {
		return problem.InvalidValue("code", "must not be blank")
	}
	existing, err := assetsdb.New(tx).FindAssetByCodeKey(ctx, assetsdb.FindAssetByCodeKeyParams{OrgID: tx.OrgID, CodeKey: key})
	if errors.Is(err, pgx.ErrNoRows) || existing.ID == assetID {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find the asset with code %q: %w", code, err)
	}
	return problem.Invalid(api.ErrorCodeDuplicateCode, "Code already in use by asset %s", existing.Description).
		With("field", "code").
		With("existing_asset", api.ExistingAsset{ID: existing.ID, Description: existing.Description})
}

// normaliseSerialNumber returns nil for a blank serial number.
func normaliseSerialNumber(serialNumber *string) *string {
	if normalised := codes.Normalise(valueOr(serialNumber, "")); normalised != "" {
		return &normalised
	}
	return nil
}

// normaliseAlternateCodes drops blank codes.
func normaliseAlternateCodes(alternateCodes []string) []string {
	normalisedCodes := []string{}
	for _, code := range alternateCodes {
		if normalised := codes.Normalise(code); normalised != "" {
			normalisedCodes = append(normalisedCodes, normalised)
		}
	}
	return normalisedCodes
}
