package assets

import (
	"context"
	"fmt"
	"time"

	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/assets/assetsdb"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/codes"
	"tagstead/server/internal/contract"
	"tagstead/server/internal/database"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/synctable"
)

func updateAsset(ctx context.Context, tx *database.WriteTx, change changes.Change, payload api.AssetUpdate) error {
	isRestore := change.HasField("deleted_at")
	if isRestore {
		if err := change.Actor.RequireRole(access.Supervisors); err != nil {
			return err
		}
		if payload.DeletedAt != nil {
			return problem.InvalidValue("deleted_at", "must be null; use op delete to delete an asset")
		}
	}
	row, err := change.LoadRow(ctx, tx)
	if err != nil {
		return err
	}
	isDeleted := row.Values["deleted_at"] != nil
	if isDeleted && !isRestore {
		return errAssetDeleted
	}
	if !isDeleted && row.Values["status"] == string(api.AssetStatusDisposed) {
		return errAssetDisposed
	}
	// The server may have clamped the time of the device's own delete, so only the fact of the deletion is compared.
	if isDeleted && change.BaseValues["deleted_at"] != nil {
		change.BaseValues["deleted_at"] = row.Values["deleted_at"]
	}
	if err := change.CheckConflict(row); err != nil {
		return err
	}
	asset, err := assetsdb.New(tx).GetAsset(ctx, assetsdb.GetAssetParams{OrgID: tx.OrgID, ID: change.RecordID})
	if err != nil {
		return fmt.Errorf("read asset %s: %w", change.RecordID, err)
	}

	categoryID := valueOr(payload.CategoryID, asset.CategoryID)
	if err := validateCategoryValues(ctx, tx, categoryID, valueOr(payload.Custom, nil)); err != nil {
		return err
	}
	if payload.Code != nil || isRestore {
		if err := validateCode(ctx, tx, asset.ID, valueOr(payload.Code, asset.Code)); err != nil {
			return err
		}
	}
	changed := row.FilterChanged(normaliseUpdate(asset, change, payload))
	return saveEdit(ctx, tx, change, row, changed, deriveColumns(asset, change, payload, changed))
}

func deleteAsset(ctx context.Context, tx *database.WriteTx, change changes.Change) error {
	row, err := change.LoadRow(ctx, tx)
	if err != nil {
		return err
	}
	if row.Values["deleted_at"] != nil {
		return nil
	}
	if err := change.CheckConflict(row); err != nil {
		return err
	}
	return saveEdit(ctx, tx, change, row, synctable.Values{"deleted_at": contract.FormatTime(change.OccurredAt)}, nil)
}

// normaliseUpdate returns the payload's values as they would be stored, in the types of decoded JSON.
func normaliseUpdate(asset assetsdb.Asset, change changes.Change, payload api.AssetUpdate) synctable.Values {
	values := synctable.Merge(change.Values, nil)
	if payload.Code != nil {
		values["code"] = codes.Normalise(*payload.Code)
	}
	if serialNumber := normaliseSerialNumber(payload.SerialNumber); serialNumber != nil {
		values["serial_number"] = *serialNumber
	} else if change.HasField("serial_number") {
		values["serial_number"] = nil
	}
	if payload.AlternateCodes != nil {
		alternateCodes := []any{}
		for _, code := range normaliseAlternateCodes(*payload.AlternateCodes) {
			alternateCodes = append(alternateCodes, code)
		}
		values["alternate_codes"] = alternateCodes
	}
	if payload.Custom != nil {
		values["custom"] = map[string]any(MergeCustomValues(asset.Custom, *payload.Custom))
	}
	return values
}

// deriveColumns returns the server-owned columns that follow from an update.
func deriveColumns(asset assetsdb.Asset, change changes.Change, payload api.AssetUpdate, changed synctable.Values) synctable.Values {
	serialNumber := asset.SerialNumber
	if change.HasField("serial_number") {
		serialNumber = payload.SerialNumber
	}
	derived := synctable.Values{
		"code_key":       codes.ToKey(valueOr(payload.Code, asset.Code)),
		"alternate_keys": codes.ToAlternateKeys(serialNumber, valueOr(payload.AlternateCodes, asset.AlternateCodes)),
	}
	if _, ok := changed["condition"]; ok {
		derived["condition_at"] = maxTime(asset.ConditionAt, change.OccurredAt)
	}
	return derived
}

// saveEdit stores the changed fields and the derived columns, and adds the edit to the asset's history.
func saveEdit(ctx context.Context, tx *database.WriteTx, change changes.Change, row synctable.Row, changed, derived synctable.Values) error {
	if len(changed) == 0 {
		return nil
	}
	columns := synctable.Merge(changed, derived)
	columns["updated_at"] = change.OccurredAt
	if err := change.UpdateRow(ctx, tx, row, columns); err != nil {
		return err
	}
	previousValues, newValues := DescribeEdit(row.Values, changed)
	return synctable.InsertRow(ctx, tx, "asset_edits", change.ID, synctable.Values{
		"asset_id":        change.RecordID,
		"previous_values": previousValues,
		"new_values":      newValues,
		"by_user_id":      change.Actor.UserID,
		"at":              change.OccurredAt,
	})
}

// DescribeEdit returns previous_values and new_values of an asset edit, given the asset before it and the changed
// fields as decoded JSON. custom is reduced to its changed keys, with nil for an absent value.
func DescribeEdit(before, changed synctable.Values) (previousValues, newValues synctable.Values) {
	previousValues, newValues = synctable.Values{}, synctable.Values{}
	for field, value := range changed {
		previousValues[field], newValues[field] = before[field], value
	}
	if customAfter, ok := changed["custom"].(map[string]any); ok {
		customBefore, _ := before["custom"].(map[string]any)
		previousCustom, newCustom := synctable.Values{}, synctable.Values{}
		for key := range synctable.Merge(customBefore, customAfter) {
			if customBefore[key] != customAfter[key] {
				previousCustom[key], newCustom[key] = customBefore[key], customAfter[key]
			}
		}
		previousValues["custom"], newValues["custom"] = previousCustom, newCustom
	}
	return previousValues, newValues
}

func maxTime(first, second time.Time) time.Time {
	if second.After(first) {
		return second
	}
	return first
}
