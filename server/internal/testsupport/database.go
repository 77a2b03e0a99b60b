// Package testsupport runs the real handlers on a real, isolated PostgreSQL database for each test.
package testsupport

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"tagstead/server/internal/database"
)

var adminURL = cmp.Or(os.Getenv("DATABASE_URL"), "postgres://postgres@localhost:5432/postgres")

// CreateDatabase creates an empty database that is dropped after the test, and returns its URL.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	name := "tagstead_test_" + strings.ToLower(rand.Text())
	ExecuteAsAdmin(t, "CREATE DATABASE "+name)
	t.Cleanup(func() { ExecuteAsAdmin(t, "DROP DATABASE "+name+" WITH (FORCE)") })
	ExecuteAsAdmin(t, "ALTER DATABASE "+name+" SET synchronous_commit = off")

	databaseURL, err := url.Parse(adminURL)
	require.NoError(t, err)
	databaseURL.Path = name
	return databaseURL.String()
}

// NewPool returns a pool on a new, migrated database.
func NewPool(t testing.TB) *pgxpool.Pool {
	t.Helper()
	pool, err := database.Open(t.Context(), CreateDatabase(t))
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	require.NoError(t, database.Migrate(t.Context(), pool))
	return pool
}

// ExecuteAsAdmin runs statement on the database of DATABASE_URL.
func ExecuteAsAdmin(t testing.TB, statement string) {
	t.Helper()
	// The context of the test has already ended when a cleanup function runs.
	ctx := context.WithoutCancel(t.Context())
	connection, err := pgx.Connect(ctx, adminURL)
	require.NoError(t, err, "the tests need PostgreSQL at DATABASE_URL")
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	require.NoError(t, err)
}
