package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/internal/database"
	"tagstead/server/internal/testsupport"
)

var createOrganisationArgs = []string{
	"create-organisation", "--name", "Council", "--time-zone", "Europe/London", "--email", "ada@example.org", "--display-name", "Ada",
}

// configureDatabase points the commands at a new, empty database and returns its URL.
func configureDatabase(t *testing.T) string {
	t.Helper()
	databaseURL := testsupport.CreateDatabase(t)
	t.Setenv("DATABASE_URL", databaseURL)
	t.Setenv("TAGSTEAD_PASSWORD", testsupport.Password)
	return databaseURL
}

func TestCreateOrganisationCreatesSupervisor(t *testing.T) {
	pool, err := database.Open(t.Context(), configureDatabase(t))
	require.NoError(t, err)
	t.Cleanup(pool.Close)

	require.NoError(t, runCommand(t.Context(), createOrganisationArgs))

	response := testsupport.NewServerOnPool(t, pool).NewClient().
		Post("/auth/login", testsupport.Object{"email": "ada@example.org", "password": testsupport.Password})
	assert.Subset(t, response.Body["profile"], testsupport.Object{"role": "supervisor", "display_name": "Ada"})
}

func TestCreateOrganisationRefusesAddressInUse(t *testing.T) {
	configureDatabase(t)
	require.NoError(t, runCommand(t.Context(), createOrganisationArgs))

	assert.ErrorContains(t, runCommand(t.Context(), createOrganisationArgs), "already has an account")
}

func TestCreateOrganisationNamesMissingFlag(t *testing.T) {
	assert.EqualError(t, runCommand(t.Context(), []string{"create-organisation", "--name", "Council"}), "--time-zone is required")
}

func TestServeRequiresJWTSecret(t *testing.T) {
	t.Setenv("JWT_SECRET", "")

	assert.ErrorContains(t, runCommand(t.Context(), []string{"serve"}), "JWT_SECRET")
}

func TestServeRefusesShortJWTSecret(t *testing.T) {
	t.Setenv("JWT_SECRET", "one byte short of the 32 needed")

	assert.ErrorContains(t, runCommand(t.Context(), []string{"serve"}), "JWT_SECRET has 31 bytes and needs at least 32")
}

func TestMigrateIsRepeatable(t *testing.T) {
	configureDatabase(t)

	for range 2 {
		assert.NoError(t, runCommand(t.Context(), []string{"migrate"}))
	}
}

func TestUnknownCommandListsCommands(t *testing.T) {
	assert.ErrorContains(t, runCommand(t.Context(), []string{"start"}), "increment-sync-epoch")
}

func TestHelpSucceeds(t *testing.T) {
	assert.NoError(t, runCommand(t.Context(), []string{"--help"}))
}
