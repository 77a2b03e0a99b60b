package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/internal/testsupport"
)

// createOrganisation points the commands at the database of a new organisation.
func createOrganisation(t *testing.T) *testsupport.Organisation {
	org := testsupport.NewOrganisation(t)
	t.Setenv("DATABASE_URL", org.Server.Pool.Config().ConnString())
	return org
}

func importAssets(t *testing.T, org *testsupport.Organisation, content string, flags ...string) error {
	path := filepath.Join(t.TempDir(), "register.csv")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	args := append([]string{"import", "--organisation", org.ID.String(), "--type", "assets"}, flags...)
	return runCommand(t.Context(), append(args, path))
}

func TestImportDryRunWritesNothing(t *testing.T) {
	org := createOrganisation(t)

	require.NoError(t, importAssets(t, org, "Code,Name\n1,Desk\n", "--dry-run"))

	assert.Empty(t, org.Supervisor.ListRows("assets"))
}

func TestImportNamesEncodingFlag(t *testing.T) {
	assert.ErrorContains(t, importAssets(t, createOrganisation(t), "Code,Name\n1,Caf\xE9\n"), "--encoding windows-1252")
}

func TestImportAppliesEncodingAndMapping(t *testing.T) {
	org := createOrganisation(t)

	require.NoError(t, importAssets(t, org, "Nr,Name\n1,Caf\xE9\n", "--encoding", "windows-1252", "--map", "nr=code"))

	assert.Equal(t, "Café", org.Supervisor.FindRow("assets", "code", "1")["description"])
}

func TestImportWithRefusedRowWritesTheOthers(t *testing.T) {
	org := createOrganisation(t)

	assert.ErrorIs(t, importAssets(t, org, "Code,Name\n1,Desk\n2,\n"), errRowsRefused)
	assert.Len(t, org.Supervisor.ListRows("assets"), 1)
}

func TestExportTakesFormatFromExtension(t *testing.T) {
	org, path := createOrganisation(t), filepath.Join(t.TempDir(), "register.xlsx")

	require.NoError(t, runCommand(t.Context(), []string{"export", "--organisation", org.ID.String(), "--type", "assets", path}))

	content, err := os.ReadFile(path)
	require.NoError(t, err)
	assert.Equal(t, "PK", string(content[:2]))
}
