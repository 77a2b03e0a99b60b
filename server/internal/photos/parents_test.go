package photos_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tagstead/server/api"
	"tagstead/server/internal/testsupport"
)

// insertTask returns a task of the officer.
func insertTask(org *testsupport.Organisation) string {
	return org.Supervisor.MustInsert("tasks", object{"title": "Repair", "type": "general", "assignee_id": org.Officer.UserID})
}

func insertTaskNote(org *testsupport.Organisation) string {
	return org.Officer.MustInsert("task_notes", object{"task_id": insertTask(org), "photo_count": 1})
}

// insertParents returns one parent id per parent type.
func insertParents(org *testsupport.Organisation) map[string]string {
	assetID, batchID := org.CreateAsset(nil), uuid.NewString()
	org.Officer.MustInsert("movements", object{"asset_id": assetID, "kind": "verify", "batch_id": batchID})
	org.Supervisor.MustInsert("verification_runs", object{"name": "Audit", "location_id": org.LocationID})
	return map[string]string{
		"asset":          assetID,
		"movement_batch": batchID,
		"verification":   org.Officer.ListRows("verification_items")[0]["id"].(string),
		"task":           insertTask(org),
		"task_note":      insertTaskNote(org),
	}
}

func TestEveryParentTypeAcceptsPhotos(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	for parentType, parentID := range insertParents(org) {
		org.Officer.MustUploadPhoto(parentType, parentID)
	}

	assert.Len(t, org.Officer.ListRows("photos"), 5)
}

func TestSingleMovementIsBatchOfOne(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	movementID := org.Officer.MustInsert("movements", object{"asset_id": org.CreateAsset(nil), "kind": "verify"})

	org.Officer.UploadPhoto(testsupport.NewPhotoForm(t, "movement_batch", movementID)).RequireStatus(http.StatusCreated)
}

func TestParentsOfAnotherOrganisationAreUnknown(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	for parentType, parentID := range insertParents(org.Server.CreateOrganisation()) {
		response := org.Supervisor.UploadPhoto(testsupport.NewPhotoForm(t, parentType, parentID))

		response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeUnknownReference)
	}
}

func TestPhotoOfAnotherOrganisationIsNotFound(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	photoID := org.Officer.MustUploadPhoto("asset", org.CreateAsset(nil))

	org.Server.CreateOrganisation().Supervisor.Get("/photos/"+photoID).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestTaskOfAnotherUserRefusesPhotos(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	for parentType, parentID := range map[string]string{"task": insertTask(org), "task_note": insertTaskNote(org)} {
		response := org.Controller.UploadPhoto(testsupport.NewPhotoForm(t, parentType, parentID))

		response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeUnknownReference)
	}
}

func TestFormerAssigneeUploadsQueuedPhoto(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	taskID := insertTask(org)
	org.Supervisor.MustPush(testsupport.NewUpdate("tasks", taskID, 1, object{"assignee_id": org.Controller.UserID}))

	photoID := org.Officer.MustUploadPhoto("task", taskID)

	org.Controller.Get("/photos/" + photoID).RequireStatus(http.StatusOK)
}

func TestTaskRowsAndPhotosReachOnlyAssigneeAndSupervisors(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	photoID := org.Officer.MustUploadPhoto("task_note", insertTaskNote(org))

	for _, table := range []string{"tasks", "task_notes", "photos"} {
		assert.NotEmpty(t, org.Officer.ListRows(table), table)
		assert.NotEmpty(t, org.Supervisor.ListRows(table), table)
		assert.Empty(t, org.Controller.ListRows(table), table)
	}
	org.Controller.Get("/photos/" + photoID).RequireStatus(http.StatusNotFound)
}
