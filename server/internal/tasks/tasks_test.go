package tasks_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tagstead/server/api"
	"tagstead/server/internal/testsupport"
)

type object = testsupport.Object

// newTaskInsert returns a general task for the officer. overrides replace its payload fields.
func newTaskInsert(org *testsupport.Organisation, overrides object) testsupport.Change {
	payload := object{"title": "Replace the lamp", "type": "general", "assignee_id": org.Officer.UserID}
	maps.Copy(payload, overrides)
	return testsupport.NewInsert("tasks", payload)
}

func createTask(org *testsupport.Organisation, overrides object) string {
	change := newTaskInsert(org, overrides)
	org.Supervisor.MustPush(change)
	return change.RecordID
}

func newTaskUpdate(taskID string, baseVersion int, payload object) testsupport.Change {
	return testsupport.NewUpdate("tasks", taskID, baseVersion, payload)
}

func TestInsertCreatesOpenTaskForAssignee(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	change := newTaskInsert(org, nil)

	org.Supervisor.MustPush(change.At("2026-03-01T09:00:00Z"))

	assert.Subset(t, org.Officer.GetRow("tasks", change.RecordID), object{
		"status": "open", "created_by": org.Supervisor.UserID, "created_at": "2026-03-01T09:00:00.000Z", "version": 1.0,
	})
}

func TestInsertRequiresSupervisor(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	org.Officer.Push(newTaskInsert(org, nil)).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestAssigneeMustBeActiveAccount(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	taskID := createTask(org, nil)
	org.Supervisor.MustPush(testsupport.NewUpdate("user_profiles", org.Controller.UserID, 0, object{"active": false}))
	deactivatedID := org.Controller.UserID
	personID := org.Supervisor.MustInsert("user_profiles", object{"display_name": "No account"})
	foreignID := org.Server.CreateOrganisation().Officer.UserID

	for _, assigneeID := range []string{deactivatedID, personID, foreignID} {
		org.Supervisor.Push(newTaskInsert(org, object{"assignee_id": assigneeID})).
			RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidAssignee)
		org.Supervisor.Push(newTaskUpdate(taskID, 1, object{"assignee_id": assigneeID})).
			RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidAssignee)
	}
}

func TestAssigneeCannotEditOrCancel(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	taskID := createTask(org, nil)

	for _, payload := range []object{
		{"title": "Something easier"}, {"due_at": nil}, {"assignee_id": org.Controller.UserID}, {"status": "cancelled"},
	} {
		org.Officer.Push(newTaskUpdate(taskID, 1, payload)).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestOnlySupervisorReopensCancelledTask(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	taskID := createTask(org, nil)
	org.Supervisor.MustPush(newTaskUpdate(taskID, 1, object{"status": "cancelled"}))

	org.Officer.Push(newTaskUpdate(taskID, 2, object{"status": "open"})).
		RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidStatusTransition)
	org.Supervisor.MustPush(newTaskUpdate(taskID, 2, object{"status": "open"}))
}

func TestFinishingCancelledTaskConflicts(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	taskID := createTask(org, nil)
	org.Supervisor.MustPush(newTaskUpdate(taskID, 1, object{"status": "cancelled"}))

	response := org.Officer.Push(newTaskUpdate(taskID, 1, object{"status": "done"}))

	response.RequireProblem(http.StatusConflict, api.ErrorCodeEditConflict)
	assert.Subset(t, response.Body["current_row"], object{"status": "cancelled"})
}

func TestServiceJobRequiresAsset(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	jobID := createTask(org, object{"type": "service", "asset_id": org.CreateAsset(nil)})

	for _, change := range []testsupport.Change{
		newTaskInsert(org, object{"type": "service"}), newTaskUpdate(jobID, 1, object{"asset_id": nil}),
	} {
		response := org.Supervisor.Push(change).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidValue)
		assert.Equal(t, "asset_id", response.Body["field"])
	}
}

func TestServiceJobRequiresWorkAndSignoffToBeDone(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	jobID := createTask(org, object{"type": "service", "asset_id": org.CreateAsset(nil)})

	for _, payload := range []object{
		{"status": "done", "work_description": "New seal"},
		{"status": "done", "work_description": " ", "signoff_name": "Ada Obi"},
	} {
		org.Officer.Push(newTaskUpdate(jobID, 1, payload)).
			RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeSignoffRequired)
	}
	org.Officer.MustPush(newTaskUpdate(jobID, 1, object{"status": "done", "work_description": "New seal", "signoff_name": "Ada Obi"}))
}
