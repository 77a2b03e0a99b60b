package photos_test

import (
	"net/http"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/api"
	"tagstead/server/internal/config"
	"tagstead/server/internal/testsupport"
)

func TestDeleteRemovesPhotoFromDevices(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	photoID := org.Officer.MustUploadPhoto("asset", org.CreateAsset(nil))
	cursor := org.Supervisor.Pull("").Cursor

	org.Controller.MustPush(testsupport.NewDelete("photos", photoID, 0))

	assert.Equal(t, []string{photoID}, org.Supervisor.Pull(cursor).RemovedIDs["photos"])
	org.Supervisor.Get("/photos/" + photoID).RequireStatus(http.StatusNotFound)
}

func TestDeleteClearsCoverWithoutNewVersion(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	photoID := uuid.NewString()
	org.CreateAsset(object{"cover_photo_id": photoID})
	cursor := org.Officer.Pull("").Cursor

	org.Officer.MustPush(testsupport.NewDelete("photos", photoID, 0))

	assert.Subset(t, org.Officer.Pull(cursor).Tables["assets"][0], object{"cover_photo_id": nil, "version": 1.0})
}

func TestUploadAfterDeleteSucceedsAndStoresNothing(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	form := testsupport.NewPhotoForm(t, "asset", org.CreateAsset(nil))
	org.Officer.MustPush(testsupport.NewDelete("photos", form.Fields["id"], 0))

	org.Officer.UploadPhoto(form).RequireStatus(http.StatusCreated)

	assert.Empty(t, org.Officer.ListRows("photos"))
}

func TestDeleteRefusesPhotoOfDisposedAsset(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	assetID := org.CreateAsset(nil)
	photoID := org.Officer.MustUploadPhoto("asset", assetID)
	org.Supervisor.MustPush(testsupport.NewInsert("movements", object{"asset_id": assetID, "kind": "dispose", "note": "Sold"}))

	org.Officer.Push(testsupport.NewDelete("photos", photoID, 0)).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeAssetDisposed)
}

func TestAssigneeCannotDeleteTaskPhotoOfAnotherAuthor(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	photoID := org.Supervisor.MustUploadPhoto("task", insertTask(org))

	org.Officer.Push(testsupport.NewDelete("photos", photoID, 0)).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestOfficerCannotDeleteMovementPhotoOfColleague(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	movementID := org.Controller.MustInsert("movements", testsupport.Object{
		"asset_id": org.CreateAsset(nil), "kind": "check_out", "to_user_id": org.Officer.UserID,
	})
	photoID := org.Controller.MustUploadPhoto("movement_batch", movementID)

	org.Officer.Push(testsupport.NewDelete("photos", photoID, 0)).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestAuthorAndSupervisorDeleteTaskPhotos(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	taskID := insertTask(org)

	for _, client := range []*testsupport.Client{org.Officer, org.Supervisor} {
		client.MustPush(testsupport.NewDelete("photos", org.Officer.MustUploadPhoto("task", taskID), 0))
	}

	assert.Empty(t, org.Supervisor.ListRows("photos"))
}

func TestCleanupDeletesOnlyFilesOfDeletedPhotos(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	org := newOrganisationWithStore(t, config.Photos{Directory: directory})
	assetID := org.CreateAsset(nil)
	keptID := org.Officer.MustUploadPhoto("asset", assetID)
	org.Officer.MustPush(testsupport.NewDelete("photos", org.Officer.MustUploadPhoto("asset", assetID), 0))

	require.NoError(t, org.Server.Photos.DeleteOrphans(t.Context(), time.Now().Add(time.Hour)))

	paths, err := filepath.Glob(filepath.Join(directory, "*", "*", "*"))
	require.NoError(t, err)
	assert.Len(t, paths, 2)
	org.Officer.Get("/photos/" + keptID).RequireStatus(http.StatusOK)
}
