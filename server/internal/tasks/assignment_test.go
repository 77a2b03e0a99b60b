package tasks_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/internal/testsupport"
)

func reassignToController(org *testsupport.Organisation, taskID string) {
	org.Supervisor.MustPush(newTaskUpdate(taskID, 1, object{"assignee_id": org.Controller.UserID}))
}

func TestReassignmentRemovesTaskFromFormerAssignee(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	taskID := createTask(org, nil)
	noteID := org.Officer.MustInsert("task_notes", object{"task_id": taskID, "text": "Needs a ladder"})
	cursor := org.Officer.Pull("").Cursor

	reassignToController(org, taskID)

	page := org.Officer.Pull(cursor)
	assert.Empty(t, page.Tables)
	assert.Equal(t, []string{taskID}, page.RemovedIDs["tasks"])
	assert.Contains(t, page.RemovedIDs["task_notes"], noteID)
}

func TestReassignmentSendsEarlierNotesToNewAssignee(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	taskID := createTask(org, nil)
	org.Officer.MustInsert("task_notes", object{"task_id": taskID, "text": "Needs a ladder"})
	cursor := org.Controller.Pull("").Cursor

	reassignToController(org, taskID)

	page := org.Controller.Pull(cursor)
	assert.Len(t, page.Tables["tasks"], 1)
	assert.Len(t, page.Tables["task_notes"], 3, "two assignments and the note")
}

func TestFormerAssigneeUpdateBecomesNote(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	taskID := createTask(org, nil)
	reassignToController(org, taskID)
	change := newTaskUpdate(taskID, 1, object{"status": "done", "work_description": "New seal", "signoff_name": "Ada Obi"})

	org.Officer.MustPush(change)

	noteID := uuid.NewSHA1(uuid.MustParse(change.ID), []byte("note")).String()
	assert.Subset(t, org.Controller.GetRow("task_notes", noteID), object{"kind": "note", "status": "done", "text": "New seal\n— Ada Obi"})
	assert.Subset(t, org.Controller.GetRow("tasks", taskID), object{"status": "open", "work_description": ""})
}

func TestFormerAssigneeNoteIsAcceptedAndNotSentBack(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	taskID := createTask(org, nil)
	reassignToController(org, taskID)

	noteID := org.Officer.MustInsert("task_notes", object{"task_id": taskID, "text": "Written offline"})

	assert.Equal(t, "Written offline", org.Controller.GetRow("task_notes", noteID)["text"])
	assert.Empty(t, org.Officer.ListRows("task_notes"))
}

func TestRefusalDoesNotRevealThatTaskExists(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	existingID, unknownID := createTask(org, nil), uuid.NewString()

	for _, buildChange := range []func(taskID string) testsupport.Change{
		func(taskID string) testsupport.Change { return newTaskUpdate(taskID, 1, object{"status": "done"}) },
		func(taskID string) testsupport.Change { return newTaskUpdate(taskID, 1, object{"title": "Mine"}) },
		func(taskID string) testsupport.Change {
			return testsupport.NewInsert("task_notes", object{"task_id": taskID, "text": "Hello"})
		},
	} {
		pushWithoutIDs := func(taskID string) string {
			change := buildChange(taskID)
			response := org.Controller.Push(change)
			require.GreaterOrEqual(t, response.Status, http.StatusBadRequest)
			requestID := fmt.Sprint(response.Body["request_id"])
			return strings.NewReplacer(taskID, "", change.ID, "", requestID, "").Replace(string(response.Bytes))
		}
		assert.JSONEq(t, pushWithoutIDs(unknownID), pushWithoutIDs(existingID))
	}
}
