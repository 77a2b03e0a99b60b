package pull

import (
	"fmt"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"

	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/synctable"
)

// allStreams selects every table.
const allStreams api.SyncStream = ""

const tombstonesTable = "tombstones"

// streamQuery reads the tombstones and then the tables of one stream, in one statement.
type streamQuery struct {
	// tableNames is indexed by the table_index column of pageSQL.
	tableNames []string
	pageSQL    string
	countSQL   string
}

var streamQueries = map[api.SyncStream]streamQuery{
	allStreams:            buildStreamQuery(allStreams),
	api.SyncStreamState:   buildStreamQuery(api.SyncStreamState),
	api.SyncStreamHistory: buildStreamQuery(api.SyncStreamHistory),
}

// A first download has nothing to remove. Supervisors see every row, so no tombstone for one user applies to them.
const tombstoneCondition = `@start_revision::bigint > 0 AND table_name = ANY(@table_names)
	AND (user_id IS NULL OR (user_id = @user_id AND NOT @is_supervisor))`

// rangeSQL selects the rows of a table that the pass has not sent yet: none before the table at which it resumes,
// those after the last row in that table, and all of the pass in later tables.
const rangeSQL = `FROM %[2]s
	WHERE org_id = @org_id AND %[1]d >= @last_table_index::integer AND revision <= @end_revision AND %[3]s
	AND (revision, id) > (
		CASE WHEN %[1]d = @last_table_index THEN @last_revision::bigint ELSE @start_revision::bigint END,
		CASE WHEN %[1]d = @last_table_index THEN @last_id::uuid ELSE 'ffffffff-ffff-ffff-ffff-ffffffffffff' END)`

func buildStreamQuery(stream api.SyncStream) streamQuery {
	var tableNames, selects, counts []string
	addTable := func(name, jsonExpression, condition string) {
		index := len(tableNames)
		rows := fmt.Sprintf(rangeSQL, index, name, condition)
		tableNames = append(tableNames, name)
		selects = append(selects, fmt.Sprintf(
			"(SELECT %d AS table_index, revision, id, %s %s ORDER BY revision, id LIMIT @page_size)",
			index, jsonExpression, rows))
		counts = append(counts, fmt.Sprintf("(SELECT count(*) %s)", rows))
	}

	addTable(tombstonesTable, "json_build_object('table_name', table_name, 'record_id', record_id)", tombstoneCondition)
	for _, table := range synctable.Tables {
		if stream == allStreams || stream == table.Stream {
			addTable(table.Name, table.JSONExpression(), table.VisibilityCondition())
		}
	}
	return streamQuery{
		tableNames: tableNames,
		pageSQL:    strings.Join(selects, "\nUNION ALL\n") + "\nORDER BY table_index, revision, id LIMIT @page_size",
		countSQL:   "SELECT " + strings.Join(counts, " + "),
	}
}

func (q streamQuery) buildArguments(actor access.Actor, position cursor, pageSize int) pgx.NamedArgs {
	return pgx.NamedArgs{
		"org_id":           actor.OrgID,
		"user_id":          actor.UserID,
		"is_supervisor":    actor.IsSupervisor(),
		"table_names":      q.tableNames,
		"start_revision":   position.Revision,
		"end_revision":     position.Pass.EndRevision,
		"last_table_index": slices.Index(q.tableNames, position.Pass.LastTable),
		"last_revision":    position.Pass.LastRevision,
		"last_id":          position.Pass.LastID,
		"page_size":        pageSize,
	}
}
