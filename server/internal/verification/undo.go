package verification

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/database"
	"tagstead/server/internal/synctable"
	"tagstead/server/internal/verification/verificationdb"
)

// scanHistory is an asset's movements as an undo divides them, each list oldest first.
type scanHistory struct {
	undone    []verificationdb.Movement
	remaining []verificationdb.Movement
	// remainingScans are those of remaining that belong to the run: a colleague's scans.
	remainingScans []verificationdb.Movement
}

func undoScan(ctx context.Context, tx *database.WriteTx, change changes.Change) error {
	item, err := findItem(ctx, tx, change.RecordID)
	if err != nil || item == nil {
		return err
	}
	run, err := getRun(ctx, tx, item.RunID)
	if err != nil {
		return err
	}
	if run.Status == api.RunStatusClosed {
		return errRunClosed
	}
	movements, err := verificationdb.New(tx).ListAssetMovements(ctx, verificationdb.ListAssetMovementsParams{OrgID: tx.OrgID, AssetID: item.AssetID})
	if err != nil {
		return fmt.Errorf("list the movements of asset %s: %w", item.AssetID, err)
	}
	history := splitHistory(movements, run.ID, change.Actor)
	if len(history.undone) == 0 {
		return nil
	}

	asset, err := getAsset(ctx, tx, item.AssetID)
	if err != nil {
		return err
	}
	history = includeMove(history, asset, *item, change.Actor)
	if err := deleteMovements(ctx, tx, history.undone); err != nil {
		return err
	}
	restored := restoreAsset(asset, *item, history)
	if err := storeRestoredAsset(ctx, tx, change, asset, restored); err != nil {
		return err
	}

	switch {
	case len(history.remainingScans) > 0:
		return storeItem(ctx, tx, rebuildItem(*item, restored, history.remainingScans))
	case !item.IsExpected:
		return deleteItem(ctx, tx, item.ID)
	}
	if err := storeItem(ctx, tx, resetItem(*item)); err != nil || run.Status == api.RunStatusOpen {
		return err
	}
	return resolveUnscannedItems(ctx, tx, run, change.OccurredAt)
}

// splitHistory undoes the actor's own scans. A supervisor who has none undoes everyone's.
func splitHistory(movements []verificationdb.Movement, runID uuid.UUID, actor access.Actor) scanHistory {
	isScan := func(movement verificationdb.Movement) bool { return movement.RunID != nil && *movement.RunID == runID }
	isOwnScan := func(movement verificationdb.Movement) bool {
		return isScan(movement) && movement.ByUserID != nil && *movement.ByUserID == actor.UserID
	}
	isUndone := isOwnScan
	if actor.IsSupervisor() && !slices.ContainsFunc(movements, isOwnScan) {
		isUndone = isScan
	}

	var history scanHistory
	for _, movement := range movements {
		if isUndone(movement) {
			history.undone = append(history.undone, movement)
			continue
		}
		history.remaining = append(history.remaining, movement)
		if isScan(movement) {
			history.remainingScans = append(history.remainingScans, movement)
		}
	}
	return history
}

// includeMove also undoes a "Move here": the asset's latest movement, by the scan's author or actor, from the item's
// registered room to the room of an earlier undone scan. A remaining scan keeps the move.
func includeMove(history scanHistory, asset verificationdb.Asset, item verificationdb.VerificationItem, actor access.Actor) scanHistory {
	if len(history.remainingScans) > 0 || len(history.remaining) == 0 {
		return history
	}
	lastIndex := len(history.remaining) - 1
	move := history.remaining[lastIndex]
	followsScan := slices.ContainsFunc(history.undone, func(scan verificationdb.Movement) bool {
		return !move.At.Before(scan.At) && isSameID(move.ToLocationID, scan.ToLocationID)
	})
	if followsScan && move.ID == asset.CustodyMovementID && move.Kind == api.MovementKindMove &&
		isSameID(move.FromLocationID, &item.RegisteredLocationID) &&
		(isSameID(move.ByUserID, item.ByUserID) || isSameID(move.ByUserID, &actor.UserID)) {
		history.undone, history.remaining = append(history.undone, move), history.remaining[:lastIndex]
	}
	return history
}

func isSameID(first, second *uuid.UUID) bool {
	return first != nil && second != nil && *first == *second
}

// restoreAsset reverts each value that the undone movements set and that nothing has changed since.
func restoreAsset(asset verificationdb.Asset, item verificationdb.VerificationItem, history scanHistory) verificationdb.Asset {
	if slices.ContainsFunc(history.undone, func(move verificationdb.Movement) bool { return move.ID == asset.CustodyMovementID }) {
		asset.LocationID, asset.CustodyMovementID = item.RegisteredLocationID, item.CustodyMovementID
		for _, movement := range history.remaining {
			if movement.Kind != api.MovementKindVerify {
				asset.CustodyMovementID = movement.ID
			}
		}
	}

	if slices.ContainsFunc(history.undone, func(scan verificationdb.Movement) bool {
		return asset.LastVerifiedAt != nil && scan.At.Equal(*asset.LastVerifiedAt)
	}) {
		asset.LastVerifiedAt = item.PreviousVerifiedAt
		for _, movement := range history.remaining {
			if movement.Kind == api.MovementKindVerify && (asset.LastVerifiedAt == nil || movement.At.After(*asset.LastVerifiedAt)) {
				asset.LastVerifiedAt = &movement.At
			}
		}
	}

	if slices.ContainsFunc(history.undone, func(scan verificationdb.Movement) bool {
		return scan.Condition != nil && scan.At.Equal(asset.ConditionAt)
	}) {
		asset.Condition, asset.ConditionAt = *item.PreviousCondition, *item.PreviousConditionAt
		for _, movement := range history.remaining {
			if movement.Condition != nil && movement.At.After(asset.ConditionAt) {
				asset.Condition, asset.ConditionAt = *movement.Condition, movement.At
			}
		}
	}

	isFoundSince := slices.ContainsFunc(history.remaining, func(movement verificationdb.Movement) bool {
		return movement.Kind != api.MovementKindExtend && !movement.At.Before(history.undone[0].At)
	})
	if *item.PreviousStatus == api.AssetStatusMissing && asset.Status != api.AssetStatusDisposed &&
		!isFoundSince && len(history.remainingScans) == 0 {
		asset.Status = api.AssetStatusMissing
	}
	return asset
}

func storeRestoredAsset(ctx context.Context, tx *database.WriteTx, change changes.Change, before, after verificationdb.Asset) error {
	values := synctable.Values{
		"status": after.Status, "last_verified_at": after.LastVerifiedAt,
		"location_id": after.LocationID, "custody_movement_id": after.CustodyMovementID,
		"condition": after.Condition, "condition_at": after.ConditionAt, "updated_at": change.OccurredAt,
	}
	if after.Condition != before.Condition {
		values["version"], values["edited_by_user_id"], values["edited_at"] = before.Version+1, change.Actor.UserID, change.OccurredAt
	}
	return synctable.UpdateRow(ctx, tx, "assets", after.ID, values)
}

// rebuildItem returns item as scans alone describe it.
func rebuildItem(item verificationdb.VerificationItem, asset verificationdb.Asset, scans []verificationdb.Movement) verificationdb.VerificationItem {
	latest := scans[len(scans)-1]
	item.Condition, item.FoundLocationID, item.ByUserID, item.At = &asset.Condition, latest.ToLocationID, latest.ByUserID, &latest.At
	item.Lat, item.Lng, item.AccuracyM = latest.Lat, latest.Lng, latest.AccuracyM
	item.Note = ""
	for _, scan := range scans {
		item.Note = cmp.Or(scan.Note, item.Note)
	}
	return item
}

func resetItem(item verificationdb.VerificationItem) verificationdb.VerificationItem {
	return verificationdb.VerificationItem{
		ID: item.ID, RunID: item.RunID, AssetID: item.AssetID, Result: api.VerificationResultPending, IsExpected: true,
		RegisteredLocationID: item.RegisteredLocationID, CustodyMovementID: item.CustodyMovementID,
	}
}

func deleteItem(ctx context.Context, tx *database.WriteTx, id uuid.UUID) error {
	if err := verificationdb.New(tx).DeleteItem(ctx, verificationdb.DeleteItemParams{OrgID: tx.OrgID, ID: id}); err != nil {
		return fmt.Errorf("delete item %s: %w", id, err)
	}
	return synctable.AddTombstones(ctx, tx, itemsTable, nil, id)
}

func deleteMovements(ctx context.Context, tx *database.WriteTx, movements []verificationdb.Movement) error {
	ids := make([]uuid.UUID, len(movements))
	for index, movement := range movements {
		ids[index] = movement.ID
	}
	if err := verificationdb.New(tx).DeleteMovements(ctx, verificationdb.DeleteMovementsParams{OrgID: tx.OrgID, Ids: ids}); err != nil {
		return fmt.Errorf("delete movements %v: %w", ids, err)
	}
	return synctable.AddTombstones(ctx, tx, "movements", nil, ids...)
}
