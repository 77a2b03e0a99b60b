package exporter

import (
	"tagstead/server/api"
	"tagstead/server/internal/assets"
	"tagstead/server/internal/terms"
)

type column struct {
	// header is a key of terms.Header.
	header     string
	expression string
	// group translates the column's values. It is empty for text that users wrote.
	group terms.Group
	isDay bool
}

type definition struct {
	columns []column
	// source is the query from FROM on. It can use the table paths and the arguments @org_id and @id.
	source string
	// parentTable holds the record that @id refers to, if the export needs one.
	parentTable string
}

func newColumn(header, expression string) column {
	return column{header: header, expression: expression}
}

func newTermColumn(header, expression string, group terms.Group) column {
	return column{header: header, expression: expression, group: group}
}

// newTimeColumn shows a timestamp in the organisation's time zone.
func newTimeColumn(header, expression string) column {
	return newColumn(header, expression+" AT TIME ZONE @time_zone")
}

func newDayColumn(header, expression string) column {
	return column{header: header, expression: "(" + expression + " AT TIME ZONE @time_zone)::date", isDay: true}
}

var definitions = map[api.ExportType]definition{
	api.ExportTypeAssets: {
		columns: []column{
			newColumn("code", "code"),
			newColumn("description", "description"),
			newColumn("category", "categories.name"),
			newColumn("location", "path"),
			newTermColumn("condition", "condition", terms.Condition),
			newTermColumn("status", "status", terms.Status),
			newColumn("serial_number", "serial_number"),
			newColumn("alternate_codes", "array_to_string(alternate_codes, '"+assets.AlternateCodeSeparator+"')"),
			newColumn("holder", "display_name"),
			newColumn("staff_number", "staff_number"),
			newDayColumn("due_date", "due_at"),
			newTimeColumn("last_verified", "last_verified_at"),
		},
		source: `FROM assets
			JOIN categories ON categories.org_id = @org_id AND categories.id = category_id
			JOIN paths ON paths.id = location_id
			LEFT JOIN user_profiles ON user_profiles.org_id = @org_id AND user_profiles.id = holder_user_id
			WHERE assets.org_id = @org_id AND deleted_at IS NULL ORDER BY code_key`,
	},
	api.ExportTypeMovements: {
		columns: []column{
			newTimeColumn("time", "at"),
			newColumn("code", "code"),
			newColumn("description", "description"),
			newTermColumn("action", "kind", terms.MovementKind),
			newColumn("from_location", "origin.path"),
			newColumn("to_location", "destination.path"),
			newColumn("from_person", "giver.display_name"),
			newColumn("to_person", "receiver.display_name"),
			newDayColumn("due_date", "movements.due_at"),
			newTermColumn("condition", "movements.condition", terms.Condition),
			newColumn("note", "note"),
			newColumn("recorded_by", "author.display_name"),
			newColumn("latitude", "lat"),
			newColumn("longitude", "lng"),
			newColumn("accuracy", "round(accuracy_m)"),
		},
		source: `FROM movements
			JOIN assets ON assets.org_id = @org_id AND assets.id = asset_id
			LEFT JOIN paths AS origin ON origin.id = from_location_id
			LEFT JOIN paths AS destination ON destination.id = to_location_id
			LEFT JOIN user_profiles AS giver ON giver.org_id = @org_id AND giver.id = from_user_id
			LEFT JOIN user_profiles AS receiver ON receiver.org_id = @org_id AND receiver.id = to_user_id
			LEFT JOIN user_profiles AS author ON author.org_id = @org_id AND author.id = by_user_id
			WHERE movements.org_id = @org_id ORDER BY at, code_key`,
	},
	api.ExportTypeRun: {
		parentTable: "verification_runs",
		columns: []column{
			newColumn("code", "code"),
			newColumn("description", "description"),
			newTermColumn("result", "result", terms.VerificationResult),
			newColumn("registered_location", "registered.path"),
			newColumn("found_location", "found.path"),
			newTermColumn("condition", "coalesce(items.condition, items.previous_condition)", terms.Condition),
			newColumn("note", "note"),
			newColumn("recorded_by", "display_name"),
			newTimeColumn("time", "at"),
			newColumn("latitude", "lat"),
			newColumn("longitude", "lng"),
			newColumn("accuracy", "round(accuracy_m)"),
		},
		source: `FROM verification_items AS items
			JOIN assets ON assets.org_id = @org_id AND assets.id = asset_id
			JOIN paths AS registered ON registered.id = registered_location_id
			LEFT JOIN paths AS found ON found.id = found_location_id
			LEFT JOIN user_profiles ON user_profiles.org_id = @org_id AND user_profiles.id = by_user_id
			WHERE items.org_id = @org_id AND run_id = @id ORDER BY code_key`,
	},
	api.ExportTypeTake: {
		parentTable: "stock_takes",
		columns: []column{
			newColumn("code", "code"),
			newColumn("name", "name"),
			newColumn("store", "path"),
			newColumn("unit", "unit"),
			newColumn("system_quantity", "system_qty"),
			newColumn("counted_quantity", "counted_qty"),
			newColumn("variance", "counted_qty - system_qty"),
			newColumn("recorded_by", "display_name"),
			newTimeColumn("time", "at"),
		},
		source: `FROM stock_counts
			JOIN stock_takes ON stock_takes.org_id = @org_id AND stock_takes.id = take_id
			JOIN paths ON paths.id = location_id
			JOIN stock_items ON stock_items.org_id = @org_id AND stock_items.id = item_id
			JOIN user_profiles ON user_profiles.org_id = @org_id AND user_profiles.id = counted_by
			WHERE stock_counts.org_id = @org_id AND take_id = @id ORDER BY code_key`,
	},
	api.ExportTypeStockLedger: {
		columns: []column{
			newTimeColumn("time", "at"),
			newColumn("code", "code"),
			newColumn("name", "name"),
			newColumn("store", "store.path"),
			newTermColumn("action", "kind", terms.TransactionKind),
			newColumn("quantity_change", "qty_change"),
			newColumn("unit", "unit"),
			newColumn("other_store", "other_store.path"),
			newColumn("recipient", "recipient"),
			newColumn("reason", "reason"),
			newColumn("task", "tasks.title"),
			newColumn("recorded_by", "display_name"),
		},
		source: `FROM stock_transactions
			JOIN stock_items ON stock_items.org_id = @org_id AND stock_items.id = item_id
			JOIN paths AS store ON store.id = stock_transactions.location_id
			LEFT JOIN paths AS other_store ON other_store.id = other_location_id
			LEFT JOIN tasks ON tasks.org_id = @org_id AND tasks.id = task_id
			LEFT JOIN user_profiles ON user_profiles.org_id = @org_id AND user_profiles.id = by_user_id
			WHERE stock_transactions.org_id = @org_id ORDER BY at, code_key, qty_change`,
	},
}
