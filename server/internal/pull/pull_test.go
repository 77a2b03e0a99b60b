package pull_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/api"
	"tagstead/server/internal/database"
	"tagstead/server/internal/pull"
	"tagstead/server/internal/synctable"
	"tagstead/server/internal/testsupport"
)

type object = testsupport.Object

func TestPullReturnsOnlyRowsAfterCursor(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	cursor := org.Officer.Pull("").Cursor
	categoryID := org.Supervisor.MustInsert("categories", object{"name": "Desk"})

	page := org.Officer.Pull(cursor)

	assert.Len(t, page.Tables, 1)
	assert.Equal(t, []string{categoryID}, listIDs(page.Tables["categories"]))
}

func TestIdlePullIsEmpty(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	cursor := org.Officer.Pull("").Cursor

	page := org.Officer.PullPage(cursor)

	assert.Empty(t, page.Tables)
	assert.Equal(t, cursor, page.Cursor)
	assert.False(t, page.HasMore)
}

func TestStreamsSplitTables(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	org.CreateAsset(nil)

	var state, history testsupport.Page
	org.Officer.Get("/sync?stream=state").Decode(&state)
	org.Officer.Get("/sync?stream=history").Decode(&history)

	assert.Contains(t, state.Tables, "assets")
	assert.NotContains(t, state.Tables, "movements")
	assert.Equal(t, []string{"movements"}, slices.Collect(maps.Keys(history.Tables)))
}

func TestPullOmitsOtherOrganisations(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	org.Server.CreateOrganisation().CreateAsset(nil)

	page := org.Supervisor.Pull("")

	assert.Equal(t, []string{org.ID.String()}, listIDs(page.Tables["organisations"]))
	assert.Empty(t, page.Tables["assets"])
}

func TestPagesSplitOneLargeTransaction(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	insertCostCentres(t, org, pull.PageSize+500)

	first := org.Officer.PullPage("")
	second := org.Officer.PullPage(first.Cursor)

	assert.True(t, first.HasMore)
	assert.InDelta(t, 0.89, first.ProgressRatio, 0.01)
	assert.False(t, second.HasMore)
	ids := listIDs(slices.Concat(first.Tables["cost_centres"], second.Tables["cost_centres"]))
	assert.Len(t, ids, pull.PageSize+500)
	assert.Len(t, slices.Compact(ids), pull.PageSize+500)
}

func TestPageOfLargeRowsEndsEarly(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	insertAssets(t, org, 500)
	org.Server.Execute("UPDATE assets SET custom = $1", object{"note": strings.Repeat("x", 10_000)})

	first := org.Officer.PullPage("")

	assert.True(t, first.HasMore)
	assert.Len(t, org.Officer.Pull(first.Cursor).Tables["assets"], 500-len(first.Tables["assets"]))
}

func TestRowWrittenBetweenPagesIsNotSkipped(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	insertCostCentres(t, org, pull.PageSize)
	first := org.Officer.PullPage("")

	org.Supervisor.MustPush(testsupport.NewUpdate("locations", org.LocationID, 1, object{"name": "Room 2"}))

	assert.Equal(t, []string{org.LocationID}, listIDs(org.Officer.Pull(first.Cursor).Tables["locations"]))
}

func TestRowCommittedAfterPullIsNotSkipped(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	id := uuid.New()
	var cursor string

	org.Server.Write(org.ID, func(tx *database.WriteTx) error {
		err := synctable.InsertRow(t.Context(), tx, "cost_centres", id, object{"name": "Parks"})
		cursor = org.Officer.Pull("").Cursor
		return err
	})

	assert.Equal(t, []string{id.String()}, listIDs(org.Officer.Pull(cursor).Tables["cost_centres"]))
}

func TestConcurrentWritesAreEachPulledOnce(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	const writerCount, writesPerWriter = 4, 20
	var writers sync.WaitGroup
	for range writerCount {
		writers.Go(func() {
			for range writesPerWriter {
				org.Supervisor.Push(testsupport.NewInsert("cost_centres", object{"name": "Parks"}))
			}
		})
	}
	finished := make(chan struct{})
	go func() { writers.Wait(); close(finished) }()

	var page testsupport.Page
	var rows []object
	for isFinished := false; !isFinished; {
		select {
		case <-finished:
			isFinished = true
		default:
		}
		page = org.Officer.Pull(page.Cursor)
		rows = append(rows, page.Tables["cost_centres"]...)
	}

	assert.Len(t, rows, writerCount*writesPerWriter)
}

func TestRoleChangeExpiresCursor(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	cursor := org.Officer.Pull("").Cursor

	org.Supervisor.MustPush(testsupport.NewUpdate("user_profiles", org.Officer.UserID, 1, object{"role": "controller"}))

	org.Officer.Get("/sync?since="+cursor).RequireProblem(http.StatusGone, api.ErrorCodeCursorExpired)
}

func TestNewEpochExpiresCursor(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	cursor := org.Officer.Pull("").Cursor

	require.NoError(t, pull.IncrementEpoch(t.Context(), org.Server.Pool))

	org.Officer.Get("/sync?since="+cursor).RequireProblem(http.StatusGone, api.ErrorCodeCursorExpired)
}

func TestCursorAheadOfDatabaseIsExpired(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	cursor := org.Officer.Pull("").Cursor

	org.Server.Execute("UPDATE sync_counters SET revision = revision - 1")

	org.Officer.Get("/sync?since="+cursor).RequireProblem(http.StatusGone, api.ErrorCodeCursorExpired)
}

func TestMalformedCursorIsRefused(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)

	org.Officer.Get("/sync?since=yesterday").RequireProblem(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestCursorOfAnotherStreamIsRefused(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	var state testsupport.Page
	org.Officer.Get("/sync?stream=state").Decode(&state)

	org.Officer.Get("/sync?stream=history&since="+state.Cursor).RequireProblem(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestTombstoneForOneUserReachesOnlyThatUser(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	officerCursor, controllerCursor := org.Officer.Pull("").Cursor, org.Controller.Pull("").Cursor
	taskID := uuid.New()

	org.Server.Write(org.ID, func(tx *database.WriteTx) error {
		return synctable.AddTombstones(t.Context(), tx, "tasks", &org.Officer.Session.Profile.ID, taskID)
	})

	assert.Equal(t, []string{taskID.String()}, org.Officer.Pull(officerCursor).RemovedIDs["tasks"])
	assert.Empty(t, org.Controller.Pull(controllerCursor).RemovedIDs)
}

func TestTombstoneForOneUserSkipsSupervisor(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	cursor := org.Supervisor.Pull("").Cursor

	org.Server.Write(org.ID, func(tx *database.WriteTx) error {
		return synctable.AddTombstones(t.Context(), tx, "tasks", &org.Supervisor.Session.Profile.ID, uuid.New())
	})

	assert.Empty(t, org.Supervisor.Pull(cursor).RemovedIDs)
}

func insertCostCentres(t *testing.T, org *testsupport.Organisation, rowCount int) {
	t.Helper()
	org.Server.Write(org.ID, func(tx *database.WriteTx) error {
		_, err := tx.Exec(t.Context(), `INSERT INTO cost_centres (org_id, id, name, revision)
			SELECT $1, gen_random_uuid(), 'Parks', $2 FROM generate_series(1, $3)`, tx.OrgID, tx.Revision, rowCount)
		return err
	})
}

func insertAssets(t testing.TB, org *testsupport.Organisation, rowCount int) {
	t.Helper()
	org.Server.Write(org.ID, func(tx *database.WriteTx) error {
		_, err := tx.Exec(t.Context(), `INSERT INTO assets (org_id, id, code, code_key, description, category_id,
				location_id, condition, condition_at, custody_movement_id, created_at, updated_at, revision)
			SELECT $1, gen_random_uuid(), 'A-' || number, 'a-' || number, 'Dell Latitude', $2,
				$3, 'good', now(), gen_random_uuid(), now(), now(), $4
			FROM generate_series(1, $5) number`, tx.OrgID, org.CategoryID, org.LocationID, tx.Revision, rowCount)
		return err
	})
}

func listIDs(rows []object) []string {
	ids := make([]string, len(rows))
	for index, row := range rows {
		ids[index] = row["id"].(string)
	}
	slices.Sort(ids)
	return ids
}
