// Package organisation manages an organisation and its reference data: people, locations, categories, form
// templates and cost centres.
package organisation

import (
	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/changes"
)

// ChangeHandlers returns the change types of this package.
func ChangeHandlers() []changes.Handler {
	return []changes.Handler{
		changes.OnUpdate("organisations", access.Supervisors, updateOrganisation),
		changes.OnInsert("user_profiles", access.Everyone, insertPerson),
		changes.OnUpdate("user_profiles", access.Everyone, updateProfile),
		changes.OnInsert("locations", access.Everyone, insertLocation),
		changes.OnUpdate("locations", access.Supervisors, updateLocation),
		changes.OnInsert("categories", access.Everyone, changes.InsertPayload[api.CategoryInsert]),
		changes.OnUpdate("categories", access.Supervisors, changes.UpdatePayload[api.CategoryUpdate]),
		changes.OnInsert("form_templates", access.Supervisors, insertTemplate),
		changes.OnUpdate("form_templates", access.Supervisors, updateTemplate),
		changes.OnInsert("cost_centres", access.Supervisors, changes.InsertPayload[api.CostCentreInsert]),
		changes.OnUpdate("cost_centres", access.Supervisors, changes.UpdatePayload[api.CostCentreUpdate]),
	}
}
