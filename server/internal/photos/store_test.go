package photos_test

import (
	"io/fs"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/api"
	"tagstead/server/internal/config"
	"tagstead/server/internal/httpapi"
	"tagstead/server/internal/photos"
	"tagstead/server/internal/testsupport"
)

func startFakeS3(t *testing.T) (config.Photos, *httptest.Server) {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("photos"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	endpoint, err := url.Parse(server.URL)
	require.NoError(t, err)
	return config.Photos{S3: config.S3{
		Endpoint: *endpoint, Region: "us-east-1", Bucket: "photos", AccessKeyID: "test", SecretAccessKey: "test",
	}}, server
}

func openStore(t *testing.T, settings config.Photos) photos.Store {
	t.Helper()
	store, err := photos.OpenStore(settings)
	require.NoError(t, err)
	return store
}

func newOrganisationWithStore(t *testing.T, settings config.Photos) *testsupport.Organisation {
	t.Helper()
	return testsupport.NewServer(t, func(dependencies *httpapi.Dependencies) {
		dependencies.Photos = photos.NewService(dependencies.Pool, openStore(t, settings))
	}).CreateOrganisation()
}

func runWithEachStore(t *testing.T, test func(t *testing.T, store photos.Store)) {
	t.Helper()
	s3Settings, _ := startFakeS3(t)
	for name, settings := range map[string]config.Photos{"directory": {Directory: t.TempDir()}, "S3": s3Settings} {
		t.Run(name, func(t *testing.T) { test(t, openStore(t, settings)) })
	}
}

func TestStoreReturnsStoredContent(t *testing.T) {
	t.Parallel()
	runWithEachStore(t, func(t *testing.T, store photos.Store) {
		require.NoError(t, store.Put(t.Context(), "a/b", "image/jpeg", []byte("content")))

		content, err := store.Get(t.Context(), "a/b")

		require.NoError(t, err)
		assert.Equal(t, "content", string(content))
	})
}

func TestStoreReportsDeletedKeyAsMissing(t *testing.T) {
	t.Parallel()
	runWithEachStore(t, func(t *testing.T, store photos.Store) {
		require.NoError(t, store.Put(t.Context(), "a/b", "image/jpeg", []byte("content")))
		require.NoError(t, store.Delete(t.Context(), "a/b"))

		_, err := store.Get(t.Context(), "a/b")

		assert.ErrorIs(t, err, fs.ErrNotExist)
	})
}

func TestStoreDeletesUnknownKey(t *testing.T) {
	t.Parallel()
	runWithEachStore(t, func(t *testing.T, store photos.Store) {
		assert.NoError(t, store.Delete(t.Context(), "a/b"))
	})
}

func TestStoreMustBeConfigured(t *testing.T) {
	t.Parallel()

	_, err := photos.OpenStore(config.Photos{})

	assert.ErrorContains(t, err, "PHOTO_DIRECTORY")
}

func TestStoreOutageIsRetryableAndAddsNoRow(t *testing.T) {
	t.Parallel()
	settings, s3Server := startFakeS3(t)
	org := newOrganisationWithStore(t, settings)
	s3Server.Close()

	response := org.Officer.UploadPhoto(testsupport.NewPhotoForm(t, "asset", org.CreateAsset(nil)))

	response.RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	assert.Empty(t, org.Officer.ListRows("photos"))
}
