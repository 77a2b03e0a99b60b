package stock

import (
	"context"

	"tagstead/server/api"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/codes"
	"tagstead/server/internal/database"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/synctable"
)

func insertItem(ctx context.Context, tx *database.WriteTx, change changes.Change, payload api.StockItemInsert) error {
	values, err := prepareItemValues(change.Values, &payload.Code, payload.ReorderLevel)
	if err != nil {
		return err
	}
	return describeDuplicateCode(change.InsertRow(ctx, tx, values))
}

func updateItem(ctx context.Context, tx *database.WriteTx, change changes.Change, payload api.StockItemUpdate) error {
	values, err := prepareItemValues(change.Values, payload.Code, payload.ReorderLevel)
	if err != nil {
		return err
	}
	change.Values = values
	return describeDuplicateCode(changes.UpdatePayload(ctx, tx, change, payload))
}

// prepareItemValues validates the fields that are not nil, and returns values with the code normalised and keyed.
func prepareItemValues(values synctable.Values, code *string, reorderLevel *api.Quantity) (synctable.Values, error) {
	if reorderLevel != nil {
		if _, err := ParseQuantity("reorder_level", *reorderLevel); err != nil {
			return nil, err
		}
	}
	if code == nil {
		return values, nil
	}
	if codes.Normalise(*code) == "" {
		return nil, problem.InvalidValue("code", "must not be blank")
	}
	return synctable.Merge(values, synctable.Values{"code": codes.Normalise(*code), "code_key": codes.ToKey(*code)}), nil
}

func describeDuplicateCode(err error) error {
	if problem.IsConstraintViolation(err, "stock_items_org_id_code_key_key") {
		return problem.Invalid(api.ErrorCodeDuplicateCode, "another stock item has this code").With("field", "code")
	}
	return err
}
