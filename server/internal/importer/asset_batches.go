package importer

import (
	"slices"

	"tagstead/server/internal/codes"
)

const (
	detailColumns  = " description serial_number alternate_codes alternate_keys category_id condition condition_at custom "
	custodyColumns = " status location_id holder_user_id return_location_id checked_out_at due_at custody_movement_id "
)

func (a *asset) getDetailValues() []any {
	return []any{
		a.Description, nilIfZero(a.SerialNumber), a.AlternateCodes, codes.ToAlternateKeys(&a.SerialNumber, a.AlternateCodes),
		a.CategoryID, a.Condition, a.ConditionAt, a.Custom,
	}
}

func (a *asset) getCustodyValues() []any {
	return []any{a.Status, a.LocationID, a.HolderID, a.ReturnLocationID, a.CheckedOutAt, a.DueAt, a.CustodyMovementID}
}

func (p *assetPlanner) listBatches() []batch {
	userID, now := p.request.UserID, p.startTime
	return []batch{
		newBatch(modeInsert, "assets", "id code code_key created_at updated_at edited_by_user_id"+detailColumns+custodyColumns,
			p.created, func(a *asset) []any {
				return slices.Concat([]any{a.ID, a.Code, a.CodeKey, now, now, userID}, a.getDetailValues(), a.getCustodyValues())
			}),
		newBatch(modeEdit, "assets", "id updated_at"+detailColumns, p.edited, func(a *asset) []any {
			return append([]any{a.ID, now}, a.getDetailValues()...)
		}),
		newBatch(modeUpdate, "assets", "id updated_at"+custodyColumns, p.reassigned, func(a *asset) []any {
			return append([]any{a.ID, now}, a.getCustodyValues()...)
		}),
		newBatch(modeInsert, "asset_edits", "id asset_id previous_values new_values by_user_id at", p.edits, func(e assetEdit) []any {
			return []any{newID(), e.assetID, e.previousValues, e.newValues, userID, now}
		}),
		newBatch(modeInsert, "movements",
			"id batch_id asset_id kind from_location_id to_location_id from_user_id to_user_id due_at condition note is_transfer at",
			p.movements, func(m movement) []any {
				return []any{
					m.id, m.id, m.assetID, m.kind, m.fromLocationID, m.toLocationID, m.fromUserID, m.toUserID,
					m.dueAt, m.condition, m.note, m.isTransfer, m.at,
				}
			}),
	}
}
