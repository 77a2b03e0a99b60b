package httpapi_test

import (
	"net/http"

	"tagstead/server/api"
	"tagstead/server/internal/access"
)

// accessCase is one valid request. Its texts contain placeholders:
//
//   - $asset is the id of a record in the fixture, and the request must fail with that of another organisation.
//   - $new_asset is an id that the client chooses. It always equals the id of that record in another organisation.
//   - $email, $password, $refresh_token and $one_time_code are the caller's credentials.
type accessCase struct {
	// operation is a route pattern or a change type.
	operation string
	// roles is nil for a route that needs no token.
	roles access.Roles
	// target is the path of a route if it differs from the pattern, or the record_id of a change.
	target string
	// body is the JSON body, the fields of a photo form, the options of an import, or the payload.
	body string
	// inactiveStatus replaces 401 as the response to a deactivated user.
	inactiveStatus int
	// isUnknownIDIgnored marks a delete that succeeds without its record.
	isUnknownIDIgnored bool
}

// These repeat the sets of package access, so that a mistake there fails the tests.
var (
	everyone    = access.Roles{api.RoleOfficer, api.RoleController, api.RoleSupervisor}
	controllers = access.Roles{api.RoleController, api.RoleSupervisor}
	supervisors = access.Roles{api.RoleSupervisor}
)

var routeCases = []accessCase{
	{operation: "GET /healthz", inactiveStatus: http.StatusOK},
	{operation: "POST /auth/login", body: `{"email": "$email", "password": "$password"}`},
	{operation: "POST /auth/refresh", body: `{"refresh_token": "$refresh_token"}`},
	{operation: "POST /auth/request-password-reset", body: `{"email": "$email"}`, inactiveStatus: http.StatusAccepted},
	{operation: "POST /auth/set-password", inactiveStatus: http.StatusUnprocessableEntity,
		body: `{"email": "$email", "one_time_code": "$one_time_code", "password": "$password"}`},
	{operation: "POST /auth/change-password", roles: everyone, body: `{"current_password": "$password", "new_password": "$password"}`},
	{operation: "POST /users", roles: supervisors,
		body: `{"display_name": "Ada", "email": "invited-$email", "role": "officer", "person_id": "$person"}`},
	{operation: "POST /users/{id}/one-time-code", roles: supervisors, target: "/users/$caller/one-time-code"},

	{operation: "GET /live", roles: everyone},
	{operation: "GET /sync", roles: everyone},
	{operation: "POST /changes", roles: everyone, body: `{"changes": []}`},

	{operation: "POST /merge", roles: supervisors, body: `{"table": "user_profiles", "source_id": "$person", "target_id": "$caller"}`},
	{operation: "POST /merge", roles: supervisors, body: `{"table": "locations", "source_id": "$spare_room", "target_id": "$room"}`},
	{operation: "POST /merge", roles: supervisors, body: `{"table": "categories", "source_id": "$spare_category", "target_id": "$category"}`},

	{operation: "POST /photos", roles: everyone, body: `{"id": "$new_photo", "parent_type": "asset", "parent_id": "$asset"}`},
	{operation: "POST /photos", roles: everyone, body: `{"id": "$new_photo", "parent_type": "task", "parent_id": "$task"}`},
	{operation: "POST /photos", roles: everyone, body: `{"id": "$new_photo", "parent_type": "task_note", "parent_id": "$note"}`},
	{operation: "POST /photos", roles: everyone, body: `{"id": "$new_photo", "parent_type": "verification", "parent_id": "$scan"}`},
	{operation: "POST /photos", roles: everyone, body: `{"id": "$new_photo", "parent_type": "movement_batch", "parent_id": "$movement"}`},
	{operation: "GET /photos/{id}", roles: everyone, target: "/photos/$photo"},

	{operation: "POST /stock/disburse", roles: everyone, body: `{"id": "$new_receipt", "item_id": "$item", "location_id": "$store",
		"qty": 1, "recipient": "Ada", "reason": "Repair", "task_id": "$task"}`},
	{operation: "POST /stock/receive", roles: controllers,
		body: `{"id": "$new_receipt", "item_id": "$item", "location_id": "$store", "qty": 1, "reason": "Delivery"}`},
	{operation: "POST /stock/transfer", roles: controllers,
		body: `{"id": "$new_receipt", "item_id": "$item", "from_location_id": "$store", "to_location_id": "$spare_store", "qty": 1}`},
	{operation: "POST /stock/reverse", roles: controllers, body: `{"id": "$new_receipt", "transaction_id": "$receipt"}`},
	{operation: "POST /stock-takes/{id}/approve", roles: supervisors, target: "/stock-takes/$submitted_take/approve"},
	{operation: "POST /stock-takes/{id}/reject", roles: supervisors, target: "/stock-takes/$submitted_take/reject", body: `{"reason": "Recount"}`},

	{operation: "POST /imports/preview", roles: supervisors, body: `{"type": "people"}`},
	{operation: "POST /imports", roles: supervisors, body: `{"type": "people"}`},
	{operation: "GET /exports/{type}", roles: supervisors, target: "/exports/assets?format=csv"},
	{operation: "GET /exports/{type}", roles: supervisors, target: "/exports/movements?format=csv"},
	{operation: "GET /exports/{type}", roles: supervisors, target: "/exports/stock_ledger?format=csv"},
	{operation: "GET /exports/{type}", roles: supervisors, target: "/exports/run?format=csv&id=$run"},
	{operation: "GET /exports/{type}", roles: supervisors, target: "/exports/take?format=csv&id=$take"},
	{operation: "POST /labels", roles: everyone, body: `{"kind": "assets", "layout": "a4_21", "ids": ["$asset"], "location_id": "$room"}`},
	{operation: "POST /labels", roles: everyone, body: `{"kind": "rooms", "layout": "a4_21", "ids": ["$room"]}`},

	// This comes last, because it ends the session that the other cases of a test share.
	{operation: "POST /auth/logout", body: `{"refresh_token": "$refresh_token"}`, inactiveStatus: http.StatusNoContent},
}

var changeCases = []accessCase{
	{operation: "organisations.update", roles: supervisors, target: "$organisation", body: `{"name": "Renamed"}`},
	{operation: "user_profiles.insert", roles: everyone, target: "$new_person", body: `{"display_name": "Ada"}`},
	{operation: "user_profiles.update", roles: everyone, target: "$caller", body: `{"language": "fr"}`},
	{operation: "user_profiles.update", roles: supervisors, target: "$caller", body: `{"role": "supervisor"}`},
	{operation: "user_profiles.update", roles: supervisors, target: "$person", body: `{"language": "fr"}`},
	{operation: "locations.insert", roles: everyone, target: "$new_room", body: `{"name": "Shelf", "kind": "store", "parent_id": "$room"}`},
	{operation: "locations.update", roles: supervisors, target: "$spare_store", body: `{"parent_id": "$room"}`},
	{operation: "categories.insert", roles: everyone, target: "$new_category", body: `{"name": "Drill", "form_template_id": "$template"}`},
	{operation: "categories.update", roles: supervisors, target: "$category", body: `{"form_template_id": "$template"}`},
	{operation: "form_templates.insert", roles: supervisors, target: "$new_template", body: `{"name": "Tools", "fields": []}`},
	{operation: "form_templates.update", roles: supervisors, target: "$template", body: `{"name": "Renamed"}`},
	{operation: "cost_centres.insert", roles: supervisors, target: "$new_cost_centre", body: `{"name": "Parks"}`},
	{operation: "cost_centres.update", roles: supervisors, target: "$cost_centre", body: `{"name": "Renamed"}`},

	{operation: "assets.insert", roles: everyone, target: "$new_asset", body: `{"code": "A-2", "description": "Drill", "condition": "good",
		"category_id": "$category", "location_id": "$room", "movement_id": "$new_movement", "cover_photo_id": "$new_photo"}`},
	{operation: "assets.update", roles: everyone, target: "$asset", body: `{"category_id": "$spare_category", "cover_photo_id": "$new_photo"}`},
	{operation: "assets.update", roles: supervisors, target: "$asset", body: `{"deleted_at": null}`},
	{operation: "assets.delete", roles: supervisors, target: "$asset"},
	{operation: "movements.insert", roles: everyone, target: "$new_movement", body: `{"kind": "check_out", "asset_id": "$asset",
		"base_movement_id": "$movement", "to_user_id": "$person", "to_location_id": "$spare_room", "batch_id": "$new_movement"}`},
	{operation: "movements.insert", roles: everyone, target: "$new_movement",
		body: `{"kind": "move", "asset_id": "$asset", "base_movement_id": "$movement", "to_location_id": "$spare_room"}`},
	{operation: "movements.insert", roles: supervisors, target: "$new_movement",
		body: `{"kind": "dispose", "asset_id": "$asset", "base_movement_id": "$movement", "note": "Beyond repair"}`},
	{operation: "photos.delete", roles: everyone, target: "$photo", isUnknownIDIgnored: true},

	{operation: "tasks.insert", roles: supervisors, target: "$new_task",
		body: `{"title": "Service", "type": "service", "asset_id": "$asset", "assignee_id": "$caller"}`},
	{operation: "tasks.update", roles: everyone, target: "$task", body: `{"status": "in_progress"}`},
	{operation: "tasks.update", roles: supervisors, target: "$task", body: `{"status": "cancelled"}`},
	{operation: "tasks.update", roles: supervisors, target: "$task", body: `{"asset_id": "$asset", "assignee_id": "$officer"}`},
	{operation: "task_notes.insert", roles: everyone, target: "$new_note", body: `{"task_id": "$task", "text": "Started"}`},

	{operation: "verification_runs.insert", roles: supervisors, target: "$new_run",
		body: `{"name": "Audit", "location_id": "$room", "assignee_ids": ["$caller"]}`},
	{operation: "verification_runs.update", roles: everyone, target: "$run", body: `{"status": "submitted"}`},
	{operation: "verification_runs.update", roles: supervisors, target: "$run", body: `{"status": "closed"}`},
	{operation: "verification_runs.update", roles: supervisors, target: "$run", body: `{"assignee_ids": ["$caller"]}`},
	{operation: "verification_items.insert", roles: everyone, body: `{"run_id": "$run", "asset_id": "$asset", "found_location_id": "$spare_room"}`},
	{operation: "verification_items.delete", roles: everyone, target: "$scan", isUnknownIDIgnored: true},

	{operation: "stock_items.insert", roles: controllers, target: "$new_item", body: `{"code": "S-2", "name": "Bolt", "unit": "each"}`},
	{operation: "stock_items.update", roles: controllers, target: "$item", body: `{"name": "Renamed"}`},
	{operation: "stock_takes.insert", roles: controllers, target: "$new_take", body: `{"location_id": "$spare_store"}`},
	{operation: "stock_takes.update", roles: controllers, target: "$take", body: `{"status": "submitted"}`},
	{operation: "stock_counts.insert", roles: controllers, body: `{"take_id": "$take", "item_id": "$item", "system_qty": 5, "counted_qty": 4}`},
}
