package synctable

import (
	"context"
	"fmt"
	"maps"
	"reflect"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tagstead/server/internal/database"
)

// Values maps column names to values that marshal to JSON.
type Values = map[string]any

// Row is a row in wire format. The edit fields are zero for a table that is not editable.
type Row struct {
	Values         Values
	Version        int
	EditedByUserID *uuid.UUID
	EditedAt       time.Time
}

// ReadRow returns one row as a pull sends it, or an error that wraps pgx.ErrNoRows. It does not check visibility.
func ReadRow(ctx context.Context, db database.Querier, tableName string, orgID, id uuid.UUID) (Row, error) {
	table := MustGet(tableName)
	var row Row
	columns, targets := table.JSONExpression(), []any{&row.Values}
	if table.IsEditable() {
		columns += ", version, edited_by_user_id, edited_at"
		targets = append(targets, &row.Version, &row.EditedByUserID, &row.EditedAt)
	}
	query := fmt.Sprintf("SELECT %s FROM %s WHERE org_id = $1 AND id = $2", columns, table.Name)
	if err := db.QueryRow(ctx, query, orgID, id).Scan(targets...); err != nil {
		return Row{}, fmt.Errorf("read %s %s: %w", tableName, id, err)
	}
	return row, nil
}

// FilterChanged returns the entries of values, which are decoded JSON, that differ from the row.
func (r Row) FilterChanged(values Values) Values {
	changed := Values{}
	for field, value := range values {
		if !reflect.DeepEqual(value, r.Values[field]) {
			changed[field] = value
		}
	}
	return changed
}

// InsertRow inserts values with the organisation and revision of tx. Absent columns take their defaults.
func InsertRow(ctx context.Context, tx *database.WriteTx, tableName string, id uuid.UUID, values Values) error {
	values = Merge(values, Values{"org_id": tx.OrgID, "id": id, "revision": tx.Revision})
	query := fmt.Sprintf("INSERT INTO %[1]s (%[2]s) SELECT %[2]s FROM jsonb_populate_record(NULL::%[1]s, $1)",
		MustGet(tableName).Name, joinColumns(values))
	if _, err := tx.Exec(ctx, query, values); err != nil {
		return fmt.Errorf("insert %s %s: %w", tableName, id, err)
	}
	return nil
}

// UpdateRow stores values and the revision of tx. It leaves the version alone.
func UpdateRow(ctx context.Context, tx *database.WriteTx, tableName string, id uuid.UUID, values Values) error {
	values = Merge(values, Values{"revision": tx.Revision})
	query := fmt.Sprintf(`UPDATE %[1]s SET (%[2]s) = (SELECT %[2]s FROM jsonb_populate_record(NULL::%[1]s, $3))
		WHERE org_id = $1 AND id = $2`, MustGet(tableName).Name, joinColumns(values))
	if _, err := tx.Exec(ctx, query, tx.OrgID, id, values); err != nil {
		return fmt.Errorf("update %s %s: %w", tableName, id, err)
	}
	return nil
}

// AddTombstones makes devices remove records. A userID limits that to one user, unless they are a supervisor.
func AddTombstones(ctx context.Context, tx *database.WriteTx, tableName string, userID *uuid.UUID, ids ...uuid.UUID) error {
	_, err := tx.Exec(ctx,
		`INSERT INTO tombstones (org_id, revision, table_name, user_id, record_id)
		 SELECT $1, $2, $3, $4, unnest($5::uuid[])`,
		tx.OrgID, tx.Revision, MustGet(tableName).Name, userID, ids)
	if err != nil {
		return fmt.Errorf("insert tombstones for %s: %w", tableName, err)
	}
	return nil
}

// Merge returns the entries of base and overrides in a new map.
func Merge(base, overrides Values) Values {
	merged := make(Values, len(base)+len(overrides))
	maps.Copy(merged, base)
	maps.Copy(merged, overrides)
	return merged
}

// joinColumns sorts the names, so that equal column sets share one prepared statement.
func joinColumns(values Values) string {
	columns := slices.Sorted(maps.Keys(values))
	for index, column := range columns {
		columns[index] = pgx.Identifier{column}.Sanitize()
	}
	return strings.Join(columns, ", ")
}
