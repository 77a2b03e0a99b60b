package tasks_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tagstead/server/api"
	"tagstead/server/internal/testsupport"
)

// domain/tasks/task-handlers.spec.ts expects the same ids.
func TestEntryIDsDeriveFromChangeID(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	change := newTaskUpdate(createTask(org, nil), 1, object{"status": "in_progress", "assignee_id": org.Controller.UserID})
	change.ID = "6f1c2b1e-8a53-4c0e-9d57-3b1f0a7c9e21"

	org.Supervisor.MustPush(change)

	assert.Subset(t, org.Controller.GetRow("task_notes", "ed2436c2-42c1-5f19-8d20-95cfd96d457a"),
		object{"kind": "status", "status": "in_progress", "by_user_id": org.Supervisor.UserID})
	assert.Subset(t, org.Controller.GetRow("task_notes", "f2faddf7-b2f2-5bb2-985d-03f425e47152"),
		object{"kind": "assignment", "assignee_id": org.Controller.UserID})
}

func TestUnchangedStatusAddsNoEntry(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	taskID := createTask(org, nil)

	org.Supervisor.MustPush(newTaskUpdate(taskID, 1, object{"status": "open", "title": "Replace both lamps"}))

	assert.Len(t, org.Supervisor.ListRows("task_notes"), 1, "only the first assignment is logged")
}

func TestNoteMayHaveOnlyPhotos(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	noteID := org.Officer.MustInsert("task_notes", object{"task_id": createTask(org, nil), "photo_count": 2})

	assert.Subset(t, org.Supervisor.GetRow("task_notes", noteID),
		object{"kind": "note", "text": "", "photo_count": 2.0, "by_user_id": org.Officer.UserID})
}

func TestInvalidNoteIsRefused(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	taskID := createTask(org, nil)

	for photoCount, code := range map[int]api.ErrorCode{
		-1: api.ErrorCodeInvalidValue, 0: api.ErrorCodeInvalidValue, 11: api.ErrorCodeLimitExceeded,
	} {
		note := testsupport.NewInsert("task_notes", object{"task_id": taskID, "text": " ", "photo_count": photoCount})
		org.Officer.Push(note).RequireProblem(http.StatusUnprocessableEntity, code)
	}
}
