package verification

import (
	"cmp"
	"context"

	"tagstead/server/api"
	"tagstead/server/internal/assets"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/database"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/verification/verificationdb"
)

func recordScan(ctx context.Context, tx *database.WriteTx, change changes.Change, scan api.VerificationItemInsert) error {
	if change.RecordID != GetItemID(scan.RunID, scan.AssetID) {
		return problem.InvalidValue("record_id", "must be the UUIDv5 of asset_id in the namespace run_id")
	}
	run, err := getRun(ctx, tx, scan.RunID)
	if err != nil {
		return err
	}
	asset, err := getAsset(ctx, tx, scan.AssetID)
	if err != nil {
		return err
	}
	err = assets.ApplyMovement(ctx, tx, assets.Movement{
		ID: change.ID, RunID: &run.ID, ByUserID: &change.Actor.UserID, At: change.OccurredAt,
		MovementInsert: api.MovementInsert{
			Kind: api.MovementKindVerify, AssetID: asset.ID, ToLocationID: scan.FoundLocationID,
			Condition: scan.Condition, Note: scan.Note, Lat: scan.Lat, Lng: scan.Lng, AccuracyM: scan.AccuracyM,
		},
	})
	if err != nil || run.Status == api.RunStatusClosed {
		return err
	}

	item, err := findItem(ctx, tx, change.RecordID)
	if err != nil {
		return err
	}
	if item == nil {
		item = &verificationdb.VerificationItem{
			ID: change.RecordID, RunID: run.ID, AssetID: asset.ID, CustodyMovementID: asset.CustodyMovementID,
		}
	}
	recordPreviousValues(item, asset)
	mergeScan(item, asset, change, scan)
	return storeItem(ctx, tx, *item)
}

// recordPreviousValues keeps what an undo restores. asset is the row before the scan.
func recordPreviousValues(item *verificationdb.VerificationItem, asset verificationdb.Asset) {
	if item.At == nil {
		item.RegisteredLocationID = asset.LocationID
		item.PreviousStatus, item.PreviousVerifiedAt = &asset.Status, asset.LastVerifiedAt
	}
	// The conditions differ on the first scan, and after a change outside this run.
	if item.Condition == nil || *item.Condition != asset.Condition {
		item.PreviousCondition, item.PreviousConditionAt = &asset.Condition, &asset.ConditionAt
	}
}

// mergeScan adds scan to item. A scan that arrives after a later one only fills what that one left empty.
// An amendment, which has is_scanned false and may be made anywhere, keeps the recorded position.
func mergeScan(item *verificationdb.VerificationItem, asset verificationdb.Asset, change changes.Change, scan api.VerificationItemInsert) {
	isLatest := item.At == nil || !change.OccurredAt.Before(*item.At)
	isScanned := scan.IsScanned == nil || *scan.IsScanned

	item.Result = api.VerificationResultUnexpected
	if item.IsExpected {
		item.Result = api.VerificationResultFound
	}
	item.IsScanned = item.IsScanned || isScanned
	item.Condition = &asset.Condition
	if !change.OccurredAt.Before(asset.ConditionAt) {
		item.Condition = cmp.Or(scan.Condition, item.Condition)
	}
	if scan.FoundLocationID != nil && (isLatest || item.FoundLocationID == nil) {
		item.FoundLocationID = scan.FoundLocationID
	}
	if scan.Note != nil && (isLatest || item.Note == "") {
		item.Note = *scan.Note
	}
	if scan.Lat != nil && ((isLatest && isScanned) || item.Lat == nil) {
		item.Lat, item.Lng, item.AccuracyM = scan.Lat, scan.Lng, scan.AccuracyM
	}
	if isLatest {
		item.ByUserID, item.At = &change.Actor.UserID, &change.OccurredAt
	}
}
