package httpapi

import (
	"slices"

	"tagstead/server/internal/assets"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/organisation"
	"tagstead/server/internal/photos"
	"tagstead/server/internal/stock"
	"tagstead/server/internal/tasks"
	"tagstead/server/internal/verification"
)

// listChangeHandlers returns every change type that POST /changes accepts.
func listChangeHandlers() []changes.Handler {
	return slices.Concat(
		assets.ChangeHandlers(),
		organisation.ChangeHandlers(),
		photos.ChangeHandlers(),
		tasks.ChangeHandlers(),
		stock.ChangeHandlers(),
		verification.ChangeHandlers(),
	)
}
