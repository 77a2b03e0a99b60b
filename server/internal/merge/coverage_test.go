package merge_test

import (
	"slices"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/internal/testsupport"
)

// A new foreign key to a mergeable table fails this test until a merge handles it or it is listed as history.
func TestEveryReferenceIsHandledOrHistorical(t *testing.T) {
	t.Parallel()
	handled := []string{
		"assets.category_id", "assets.holder_user_id", "assets.location_id", "assets.return_location_id",
		"categories.merged_into_id", "locations.merged_into_id", "locations.parent_id", "user_profiles.merged_into_id",
		"imported_emails.user_id", "one_time_codes.user_id",
		"sessions.user_id", "stock_balances.location_id", "task_assignees.user_id", "tasks.assignee_id",
		"verification_items.found_location_id", "verification_items.registered_location_id", "verification_runs.location_id",
	}
	historical := []string{
		"asset_edits.by_user_id", "movements.by_user_id", "movements.from_location_id", "movements.from_user_id",
		"movements.to_location_id", "movements.to_user_id", "passwords.user_id", "photos.by_user_id", "stock_counts.counted_by",
		"stock_takes.created_by", "stock_takes.location_id", "stock_transactions.by_user_id", "stock_transactions.location_id",
		"stock_transactions.other_location_id", "task_notes.assignee_id", "task_notes.by_user_id", "tasks.created_by",
		"tombstones.user_id", "verification_items.by_user_id", "verification_runs.created_by",
	}

	rows, err := testsupport.NewPool(t).Query(t.Context(), `
		SELECT conrelid::regclass || '.' || attname
		FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[2]
		WHERE confrelid::regclass::text IN ('user_profiles', 'locations', 'categories')`)
	require.NoError(t, err)
	references, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)

	assert.ElementsMatch(t, slices.Concat(handled, historical), references)
}
