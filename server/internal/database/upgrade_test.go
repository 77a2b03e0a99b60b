package database_test

import (
	_ "embed"
	"encoding/base64"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/internal/database"
	"tagstead/server/internal/mailer"
	"tagstead/server/internal/testsupport"
)

const firstReleaseVersion = 7

var (
	//go:embed testdata/first_release.sql
	firstReleaseData string
	//go:embed testdata/first_release_push.json
	firstReleasePush []byte

	firstReleaseCursor = base64.RawURLEncoding.EncodeToString([]byte(`{"epoch":1,"role":"officer","revision":2}`))
)

// upgradeFirstRelease migrates a database of the first release, and resumes the session of its device.
func upgradeFirstRelease(t *testing.T) (*testsupport.Server, *testsupport.Client) {
	t.Helper()
	pool, err := database.Open(t.Context(), testsupport.CreateDatabase(t))
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	require.NoError(t, database.MigrateTo(t.Context(), pool, firstReleaseVersion))
	_, err = pool.Exec(t.Context(), firstReleaseData)
	require.NoError(t, err)

	require.NoError(t, database.Migrate(t.Context(), pool))

	server := testsupport.NewServerOnPool(t, pool)
	device := server.NewClient()
	device.Post("/auth/refresh", testsupport.Object{"refresh_token": "FIRSTRELEASETOKEN"}).
		RequireStatus(http.StatusOK).Decode(&device.Session)
	return server, device
}

func TestCursorSurvivesUpgrade(t *testing.T) {
	t.Parallel()
	_, device := upgradeFirstRelease(t)

	tables := device.Pull(firstReleaseCursor).Tables

	require.Len(t, tables["assets"], 1)
	assert.Equal(t, "A-0001", tables["assets"][0]["code"])
}

func TestDeviceQueueAppliesOnceAfterUpgrade(t *testing.T) {
	t.Parallel()
	_, device := upgradeFirstRelease(t)

	device.Send(http.MethodPost, "/changes", "application/json", firstReleasePush).RequireStatus(http.StatusOK)

	assert.Len(t, device.ListRows("movements"), 2)
	assert.Equal(t, "checked_out", device.ListRows("assets")[0]["status"])
}

func TestQueuedJobRunsAfterUpgrade(t *testing.T) {
	t.Parallel()
	server, _ := upgradeFirstRelease(t)

	stop, err := mailer.Start(t.Context(), mailer.Dependencies{Logger: server.Logger, Pool: server.Pool, Accounts: server.Accounts})
	require.NoError(t, err)
	defer stop()

	assert.Eventually(t, func() bool {
		var state string
		return server.Pool.QueryRow(t.Context(), "SELECT state FROM river_job").Scan(&state) == nil && state == "completed"
	}, time.Minute, 20*time.Millisecond)
}
