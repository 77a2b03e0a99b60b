// Package synctable lists the tables that devices mirror, and reads and writes their rows in wire format.
package synctable

import (
	"fmt"
	"slices"
	"strings"

	"tagstead/server/api"
	"tagstead/server/internal/contract"
)

// Table is a synced table. Its row fields are the properties of its schema in SyncTables.
type Table struct {
	Name   string
	Stream api.SyncStream
	// Visibility is an SQL condition on the rows that a user other than a supervisor receives. It may use
	// @org_id and @user_id. Empty means every row.
	Visibility string
}

const assignedTaskIDs = "(SELECT id FROM tasks WHERE org_id = @org_id AND assignee_id = @user_id)"

// Tables lists every synced table in the order in which a pull sends them.
var Tables = []Table{
	{Name: "organisations", Stream: api.SyncStreamState},
	{Name: "user_profiles", Stream: api.SyncStreamState},
	{Name: "locations", Stream: api.SyncStreamState},
	{Name: "form_templates", Stream: api.SyncStreamState},
	{Name: "categories", Stream: api.SyncStreamState},
	{Name: "cost_centres", Stream: api.SyncStreamState},
	{Name: "assets", Stream: api.SyncStreamState},
	{Name: "tasks", Stream: api.SyncStreamState, Visibility: "assignee_id = @user_id"},
	{Name: "task_notes", Stream: api.SyncStreamState, Visibility: "task_id IN " + assignedTaskIDs},
	{Name: "verification_runs", Stream: api.SyncStreamState},
	{Name: "verification_items", Stream: api.SyncStreamState},
	{Name: "photos", Stream: api.SyncStreamState, Visibility: "task_id IS NULL OR task_id IN " + assignedTaskIDs},
	{Name: "stock_items", Stream: api.SyncStreamState},
	{Name: "stock_balances", Stream: api.SyncStreamState},
	{Name: "stock_takes", Stream: api.SyncStreamState},
	{Name: "stock_counts", Stream: api.SyncStreamState},
	{Name: "movements", Stream: api.SyncStreamHistory},
	{Name: "asset_edits", Stream: api.SyncStreamHistory},
	{Name: "stock_transactions", Stream: api.SyncStreamHistory},
}

// MustGet returns the registered table. name comes from the source code, never from a request.
func MustGet(name string) Table {
	index := slices.IndexFunc(Tables, func(table Table) bool { return table.Name == name })
	if index < 0 {
		panic(fmt.Sprintf("synctable: %q is not registered", name))
	}
	return Tables[index]
}

// SchemaName returns the name of the OpenAPI schema of a row.
func (t Table) SchemaName() string {
	return contract.GetSchema("SyncTables").Properties[t.Name].Items.RefName()
}

// EditableFields returns the properties of the table's update schema, or none for a table without one.
func (t Table) EditableFields() []string {
	return contract.GetSchema(t.SchemaName() + "Update").PropertyNames()
}

// IsEditable reports whether rows have a version and record their last edit.
func (t Table) IsEditable() bool {
	return len(t.EditableFields()) > 0
}

// JSONExpression returns an SQL expression for the current row of the table as JSON in wire format.
func (t Table) JSONExpression() string {
	schema := contract.GetSchema(t.SchemaName())
	columns := schema.PropertyNames()
	for index, field := range columns {
		columns[index] = fmt.Sprintf("%s.%q", t.Name, field)
		if schema.Properties[field].Format == "date-time" {
			columns[index] = fmt.Sprintf(`to_char(%s AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS %q`,
				columns[index], field)
		}
	}
	return fmt.Sprintf("(SELECT row_to_json(wire_row) FROM (SELECT %s) wire_row)", strings.Join(columns, ", "))
}

// VisibilityCondition returns an SQL condition on @org_id, @user_id and @is_supervisor.
func (t Table) VisibilityCondition() string {
	if t.Visibility == "" {
		return "true"
	}
	return fmt.Sprintf("(@is_supervisor OR %s)", t.Visibility)
}
