package changes

import (
	"context"
	"errors"
	"reflect"

	"github.com/jackc/pgx/v5"

	"tagstead/server/api"
	"tagstead/server/internal/contract"
	"tagstead/server/internal/database"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/synctable"
)

// InsertPayload is the PayloadFunc of an insert without rules of its own.
func InsertPayload[P any](ctx context.Context, tx *database.WriteTx, change Change, _ P) error {
	return change.InsertRow(ctx, tx, change.Values)
}

// UpdatePayload is the PayloadFunc of an update without rules of its own.
func UpdatePayload[P any](ctx context.Context, tx *database.WriteTx, change Change, _ P) error {
	row, err := change.LoadRow(ctx, tx)
	if err != nil {
		return err
	}
	if err := change.CheckConflict(row); err != nil {
		return err
	}
	return change.UpdateRow(ctx, tx, row, row.FilterChanged(change.Values))
}

// InsertRow inserts the change's record with values. An existing id is duplicate_record.
func (c Change) InsertRow(ctx context.Context, tx *database.WriteTx, values synctable.Values) error {
	if synctable.MustGet(c.Table).IsEditable() {
		values = c.stampEdit(values, 1)
	}
	return synctable.InsertRow(ctx, tx, c.Table, c.RecordID, values)
}

// LoadRow returns the change's record, or a 422 not_found.
func (c Change) LoadRow(ctx context.Context, tx *database.WriteTx) (synctable.Row, error) {
	row, err := synctable.ReadRow(ctx, tx, c.Table, tx.OrgID, c.RecordID)
	if errors.Is(err, pgx.ErrNoRows) {
		return row, problem.Invalid(api.ErrorCodeNotFound, "%s has no record %s", c.Table, c.RecordID)
	}
	return row, err
}

// CheckConflict returns a 409 edit_conflict when row was edited after the state on which the change is based.
// A change without base_version and base_values is unconditional.
func (c Change) CheckConflict(row synctable.Row) error {
	isUnconditional := c.BaseVersion == nil && c.BaseValues == nil
	isVersionCurrent := c.BaseVersion != nil && row.Version <= *c.BaseVersion
	if isUnconditional || isVersionCurrent || c.hasBaseValuesOf(row) {
		return nil
	}
	return NewConflict(api.ErrorCodeEditConflict, row)
}

// UpdateRow stores changed in the change's record as the version after row. Without values it writes nothing.
func (c Change) UpdateRow(ctx context.Context, tx *database.WriteTx, row synctable.Row, changed synctable.Values) error {
	if len(changed) == 0 {
		return nil
	}
	return synctable.UpdateRow(ctx, tx, c.Table, c.RecordID, c.stampEdit(changed, row.Version+1))
}

// NewConflict returns a 409 that carries row and its last edit.
func NewConflict(code api.ErrorCode, row synctable.Row) error {
	return problem.Conflict(code, "record %v changed on the server", row.Values["id"]).
		With("current_row", row.Values).
		With("changed_by_user_id", row.EditedByUserID).
		With("changed_at", contract.FormatTime(row.EditedAt))
}

func (c Change) hasBaseValuesOf(row synctable.Row) bool {
	table := synctable.MustGet(c.Table)
	properties := contract.GetSchema(table.SchemaName()).Properties
	for _, field := range table.EditableFields() {
		// A base value from the device's own earlier edit has the spelling of that payload, not the stored one.
		baseValue, ok := c.BaseValues[field]
		if !ok || !reflect.DeepEqual(contract.NormaliseValue(properties[field], baseValue), row.Values[field]) {
			return false
		}
	}
	return true
}

func (c Change) stampEdit(values synctable.Values, version int) synctable.Values {
	return synctable.Merge(values, synctable.Values{
		"version":           version,
		"edited_by_user_id": c.Actor.UserID,
		"edited_at":         c.OccurredAt,
	})
}
