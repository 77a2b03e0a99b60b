// Package assets registers and edits assets and records their movements.
package assets

import (
	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/problem"
)

var (
	errAssetDeleted  = problem.Invalid(api.ErrorCodeAssetDeleted, "the asset is deleted")
	errAssetDisposed = problem.Invalid(api.ErrorCodeAssetDisposed, "a disposed asset is read-only")
)

// ChangeHandlers returns the change types of this package.
func ChangeHandlers() []changes.Handler {
	return []changes.Handler{
		changes.OnInsert("assets", access.Everyone, registerAsset),
		changes.OnUpdate("assets", access.Everyone, updateAsset),
		changes.OnDelete("assets", access.Supervisors, deleteAsset),
		changes.OnInsert("movements", access.Everyone, insertMovement),
	}
}

// valueOr returns the value of pointer, or fallback when it is nil.
func valueOr[T any](pointer *T, fallback T) T {
	if pointer == nil {
		return fallback
	}
	return *pointer
}
