// Package testsupport runs the real handlers on a real, isolated PostgreSQL database for each test.
package testsupport

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"tagstead/server/internal/database"
)

var adminURL = cmp.Or(os.Getenv("DATABASE_URL"), "postgres://postgres@localhost:5432/postgres")

// template is a migrated database that overlapping tests copy, which is several times faster than migrating.
// The last of its users drops it.
var template struct {
	sync.Mutex
	name      string
	userCount int
}

// CreateDatabase creates an empty database that is dropped after the test, and returns its URL.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	return copyDatabase(t, "template1")
}

// NewPool returns a pool on a new, migrated database.
func NewPool(t testing.TB) *pgxpool.Pool {
	t.Helper()
	pool, err := database.Open(t.Context(), copyDatabase(t, acquireTemplate(t)))
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

func copyDatabase(t testing.TB, sourceName string) string {
	t.Helper()
	name := generateDatabaseName()
	ExecuteAsAdmin(t, "CREATE DATABASE "+name+" TEMPLATE "+sourceName)
	t.Cleanup(func() { dropDatabase(t, name) })
	ExecuteAsAdmin(t, "ALTER DATABASE "+name+" SET synchronous_commit = off")
	return getDatabaseURL(t, name)
}

// acquireTemplate returns the name of the template, which exists until the test ends.
func acquireTemplate(t testing.TB) string {
	t.Helper()
	template.Lock()
	defer template.Unlock()
	template.userCount++
	t.Cleanup(func() { releaseTemplate(t) })
	if template.name == "" {
		template.name = generateDatabaseName()
		ExecuteAsAdmin(t, "CREATE DATABASE "+template.name)
		pool, err := database.Open(t.Context(), getDatabaseURL(t, template.name))
		require.NoError(t, err)
		defer pool.Close()
		require.NoError(t, database.Migrate(t.Context(), pool))
	}
	return template.name
}

func releaseTemplate(t testing.TB) {
	template.Lock()
	defer template.Unlock()
	template.userCount--
	if name := template.name; template.userCount == 0 {
		template.name = ""
		dropDatabase(t, name)
	}
}

func dropDatabase(t testing.TB, name string) {
	ExecuteAsAdmin(t, "DROP DATABASE "+name+" WITH (FORCE)")
}

func generateDatabaseName() string {
	return "tagstead_test_" + strings.ToLower(rand.Text())
}

func getDatabaseURL(t testing.TB, name string) string {
	databaseURL, err := url.Parse(adminURL)
	require.NoError(t, err)
	databaseURL.Path = name
	return databaseURL.String()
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
