package synctable_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/internal/contract"
	"tagstead/server/internal/synctable"
	"tagstead/server/internal/testsupport"
)

func TestRegistryListsEverySyncTablesKey(t *testing.T) {
	t.Parallel()
	assert.ElementsMatch(t, contract.GetSchema("SyncTables").PropertyNames(), listTableNames())
}

func TestRegistryListsEveryTableWithRevision(t *testing.T) {
	t.Parallel()
	rows, _ := testsupport.NewPool(t).Query(t.Context(), `SELECT table_name FROM information_schema.columns
		WHERE table_schema = 'public' AND column_name = 'revision' AND table_name NOT IN ('sync_counters', 'tombstones')`)
	tableNames, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)

	assert.ElementsMatch(t, tableNames, listTableNames())
}

func TestEverySyncedTableHasPullIndex(t *testing.T) {
	t.Parallel()
	rows, _ := testsupport.NewPool(t).Query(t.Context(),
		"SELECT tablename FROM pg_indexes WHERE indexdef LIKE '%(org_id, revision, id)'")
	tableNames, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)

	assert.Subset(t, tableNames, listTableNames())
}

func TestColumnsMatchRowSchemas(t *testing.T) {
	t.Parallel()
	pool := testsupport.NewPool(t)
	for _, table := range synctable.Tables {
		schema := contract.GetSchema(table.SchemaName())
		for field, property := range schema.Properties {
			var isNullable, isTimestamp bool
			err := pool.QueryRow(t.Context(), `SELECT is_nullable = 'YES', udt_name = 'timestamptz'
				FROM information_schema.columns WHERE table_name = $1 AND column_name = $2`, table.Name, field,
			).Scan(&isNullable, &isTimestamp)

			require.NoError(t, err, "column %s.%s", table.Name, field)
			assert.Equal(t, property.IsNullable(), isNullable, "nullability of %s.%s", table.Name, field)
			assert.Equal(t, property.Format == "date-time", isTimestamp, "type of %s.%s", table.Name, field)
		}
	}
}

func TestEveryForeignKeyStaysInItsOrganisation(t *testing.T) {
	t.Parallel()
	rows, _ := testsupport.NewPool(t).Query(t.Context(), `SELECT conname FROM pg_constraint
		WHERE contype = 'f' AND conrelid::regclass::text = ANY($1) AND pg_get_constraintdef(oid) NOT LIKE 'FOREIGN KEY (org_id%'`,
		listTableNames())
	constraintNames, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)

	assert.Empty(t, constraintNames)
}

func listTableNames() []string {
	names := make([]string, len(synctable.Tables))
	for index, table := range synctable.Tables {
		names[index] = table.Name
	}
	return names
}
