// Package verification creates verification runs, records their scans and decides which assets are missing.
package verification

import (
	"github.com/google/uuid"

	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/problem"
)

const itemsTable = "verification_items"

var errRunClosed = problem.Invalid(api.ErrorCodeRunClosed, "the run is closed")

// ChangeHandlers returns the change types of this package.
func ChangeHandlers() []changes.Handler {
	return []changes.Handler{
		changes.OnInsert("verification_runs", access.Supervisors, createRun),
		changes.OnUpdate("verification_runs", access.Everyone, updateRun),
		changes.OnInsert(itemsTable, access.Everyone, recordScan),
		changes.OnDelete(itemsTable, access.Everyone, undoScan),
	}
}

// GetItemID returns the id that every device derives for an asset's item in a run.
func GetItemID(runID, assetID uuid.UUID) uuid.UUID {
	return uuid.NewSHA1(runID, []byte(assetID.String()))
}
