// Package tasks manages tasks, service jobs and their activity log.
package tasks

import (
	"tagstead/server/internal/access"
	"tagstead/server/internal/changes"
)

// ChangeHandlers returns the change types of this package.
func ChangeHandlers() []changes.Handler {
	return []changes.Handler{
		changes.OnInsert("tasks", access.Supervisors, insertTask),
		changes.OnUpdate("tasks", access.Everyone, updateTask),
		changes.OnInsert("task_notes", access.Everyone, insertNote),
	}
}
