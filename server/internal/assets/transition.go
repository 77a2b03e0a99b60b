package assets

import (
	"cmp"

	"tagstead/server/api"
	"tagstead/server/internal/assets/assetsdb"
	"tagstead/server/internal/codes"
	"tagstead/server/internal/problem"
)

var (
	errNotCheckedOut = problem.Invalid(api.ErrorCodeNotCheckedOut, "the asset is not checked out")
	// errCustodyConflict is completed by ApplyMovement with the current row.
	errCustodyConflict = problem.Conflict(api.ErrorCodeCustodyConflict, "the asset has moved since base_movement_id")
)

// transitionAsset returns asset after movement. api/cases/movements.json holds its cases, which the app also runs.
func transitionAsset(asset assetsdb.Asset, movement Movement) (assetsdb.Asset, error) {
	switch {
	case asset.DeletedAt != nil:
		return asset, errAssetDeleted
	case asset.Status == api.AssetStatusDisposed:
		return asset, errAssetDisposed
	}
	if movement.Kind != api.MovementKindVerify {
		if valueOr(movement.BaseMovementID, asset.CustodyMovementID) != asset.CustodyMovementID {
			return asset, errCustodyConflict
		}
		asset.CustodyMovementID = movement.ID
	}
	if err := applyKind(&asset, movement); err != nil {
		return asset, err
	}
	applyCondition(&asset, movement)
	asset.UpdatedAt = movement.At
	return asset, nil
}

func applyKind(asset *assetsdb.Asset, movement Movement) error {
	switch movement.Kind {
	case api.MovementKindCheckOut:
		return applyCheckOut(asset, movement)
	case api.MovementKindCheckIn:
		return applyCheckIn(asset, movement)
	case api.MovementKindMove:
		return applyMove(asset, movement)
	case api.MovementKindExtend:
		return applyExtend(asset, movement)
	case api.MovementKindDispose:
		return applyDispose(asset, movement)
	case api.MovementKindVerify:
		asset.LastVerifiedAt = new(maxTime(valueOr(asset.LastVerifiedAt, movement.At), movement.At))
		asset.Status = getFoundStatus(*asset)
		return nil
	default:
		return problem.InvalidValue("kind", "must not be "+string(movement.Kind))
	}
}

func applyCheckOut(asset *assetsdb.Asset, movement Movement) error {
	if movement.ToUserID == nil && movement.ToLocationID == nil {
		return problem.Invalid(api.ErrorCodeRecipientRequired, "a check-out needs to_user_id or to_location_id")
	}
	if asset.CheckedOutAt == nil {
		asset.ReturnLocationID = new(asset.LocationID)
	} else if !valueOr(movement.IsTransfer, false) {
		return problem.Invalid(api.ErrorCodeAlreadyCheckedOut, "the asset is already checked out")
	}
	asset.Status = api.AssetStatusCheckedOut
	asset.HolderUserID = movement.ToUserID
	asset.LocationID = valueOr(movement.ToLocationID, asset.LocationID)
	asset.CheckedOutAt = &movement.At
	asset.DueAt = movement.DueAt
	return nil
}

func applyCheckIn(asset *assetsdb.Asset, movement Movement) error {
	if asset.CheckedOutAt == nil && asset.Status != api.AssetStatusMissing {
		return errNotCheckedOut
	}
	asset.LocationID = *cmp.Or(movement.ToLocationID, asset.ReturnLocationID, &asset.LocationID)
	asset.Status = api.AssetStatusAvailable
	clearCheckOut(asset)
	return nil
}

func applyMove(asset *assetsdb.Asset, movement Movement) error {
	if movement.ToLocationID == nil {
		return problem.InvalidValue("to_location_id", "is required for a move")
	}
	asset.LocationID = *movement.ToLocationID
	asset.Status = getFoundStatus(*asset)
	return nil
}

func applyExtend(asset *assetsdb.Asset, movement Movement) error {
	if asset.CheckedOutAt == nil {
		return errNotCheckedOut
	}
	asset.DueAt = movement.DueAt
	return nil
}

func applyDispose(asset *assetsdb.Asset, movement Movement) error {
	if codes.Trim(valueOr(movement.Note, "")) == "" {
		return problem.InvalidValue("note", "is required for a disposal")
	}
	asset.Status = api.AssetStatusDisposed
	clearCheckOut(asset)
	return nil
}

// applyCondition ignores an observation that is older than the recorded one.
func applyCondition(asset *assetsdb.Asset, movement Movement) {
	if movement.Condition == nil || movement.At.Before(asset.ConditionAt) {
		return
	}
	if *movement.Condition != asset.Condition {
		asset.Version++
		asset.EditedByUserID, asset.EditedAt = movement.ByUserID, movement.At
	}
	asset.Condition, asset.ConditionAt = *movement.Condition, movement.At
}

func getFoundStatus(asset assetsdb.Asset) api.AssetStatus {
	if asset.CheckedOutAt != nil {
		return api.AssetStatusCheckedOut
	}
	return api.AssetStatusAvailable
}

func clearCheckOut(asset *assetsdb.Asset) {
	asset.HolderUserID, asset.CheckedOutAt, asset.DueAt, asset.ReturnLocationID = nil, nil, nil, nil
}
