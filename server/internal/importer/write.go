package importer

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"tagstead/server/internal/database"
)

const (
	progressStepCount = 100
	// analyzeRowCount is the size of a batch after which the table's statistics are refreshed.
	analyzeRowCount = 1000
)

// writeMode says how the rows of a batch reach their table.
type writeMode int

const (
	// modeInsert adds rows to a synced table.
	modeInsert writeMode = iota
	// modeInsertUnsynced adds rows to a table without a revision.
	modeInsertUnsynced
	// modeEdit updates editable columns, and so increments version.
	modeEdit
	// modeUpdate updates columns that version does not count.
	modeUpdate
)

// batch is rows for one table. The first column of an edit or an update is id.
type batch struct {
	mode      writeMode
	table     string
	columns   []string
	rowCount  int
	getValues func(index int) []any
}

// newBatch takes columns separated by white space, in the order of the result of getValues.
func newBatch[Row any](mode writeMode, table, columns string, rows []Row, getValues func(Row) []any) batch {
	return batch{
		mode: mode, table: table, columns: strings.Fields(columns), rowCount: len(rows),
		getValues: func(index int) []any { return getValues(rows[index]) },
	}
}

func (p *plan) countWrites() (rowCount int) {
	for _, batch := range p.batches {
		rowCount += batch.rowCount
	}
	return rowCount
}

func (p *plan) write(ctx context.Context, tx *database.WriteTx, reportProgress func(ratio float64)) error {
	if err := tx.DiscardPlans(ctx); err != nil {
		return err
	}
	// PostgreSQL checks foreign keys after the last row of a COPY, which takes about as long as sending the rows.
	totalWork, doneWork, reportedStep := 2*p.countWrites(), 0, 0
	addWork := func(amount int) {
		doneWork += amount
		if step := doneWork * progressStepCount / totalWork; step > reportedStep {
			reportedStep = step
			reportProgress(float64(step) / progressStepCount)
		}
	}
	for _, batch := range p.batches {
		if batch.rowCount == 0 {
			continue
		}
		if err := batch.write(ctx, tx, p.request.UserID, func() { addWork(1) }); err != nil {
			return fmt.Errorf("write %d rows of %s: %w", batch.rowCount, batch.table, err)
		}
		addWork(batch.rowCount)
	}
	return nil
}

func (b batch) write(ctx context.Context, tx *database.WriteTx, userID *uuid.UUID, onRowSent func()) error {
	columns, constants := append(slices.Clip(b.columns), "org_id"), []any{tx.OrgID}
	if b.mode != modeInsertUnsynced {
		columns, constants = append(columns, "revision"), append(constants, tx.Revision)
	}
	if b.mode == modeEdit {
		columns, constants = append(columns, "edited_by_user_id"), append(constants, userID)
	}
	rows := pgx.CopyFromSlice(b.rowCount, func(index int) ([]any, error) {
		onRowSent()
		return convertIDs(append(b.getValues(index), constants...)), nil
	})

	if b.mode == modeEdit || b.mode == modeUpdate {
		return b.updateFrom(ctx, tx, columns, rows)
	}
	if _, err := tx.CopyFrom(ctx, pgx.Identifier{b.table}, columns, rows); err != nil || b.rowCount < analyzeRowCount {
		return err
	}
	// With the statistics of a nearly empty table, each foreign key check of the next batch would scan all these rows.
	_, err := tx.Exec(ctx, "ANALYZE (SKIP_LOCKED) "+b.table)
	return err
}

// updateFrom copies rows to a temporary table and updates b.table from it in one statement.
func (b batch) updateFrom(ctx context.Context, tx *database.WriteTx, columns []string, rows pgx.CopyFromSource) error {
	var assignments []string
	for _, column := range columns {
		if column != "id" && column != "org_id" {
			assignments = append(assignments, column+" = staged."+column)
		}
	}
	if b.mode == modeEdit {
		assignments = append(assignments, "version = version + 1", "edited_at = now()")
	}
	_, err := tx.Exec(ctx, fmt.Sprintf("CREATE TEMPORARY TABLE staged AS SELECT %s FROM %s WITH NO DATA", strings.Join(columns, ", "), b.table))
	if err != nil {
		return err
	}
	if _, err := tx.CopyFrom(ctx, pgx.Identifier{"staged"}, columns, rows); err != nil {
		return err
	}
	_, err = tx.Exec(ctx, fmt.Sprintf(`ANALYZE staged;
		UPDATE %s AS target SET %s FROM staged WHERE target.org_id = staged.org_id AND target.id = staged.id;
		DROP TABLE staged`, b.table, strings.Join(assignments, ", ")))
	return err
}

// convertIDs replaces each uuid.UUID, which pgx would encode by formatting and parsing it.
func convertIDs(values []any) []any {
	for index, value := range values {
		switch id := value.(type) {
		case uuid.UUID:
			values[index] = pgtype.UUID{Bytes: id, Valid: true}
		case *uuid.UUID:
			values[index] = pgtype.UUID{Bytes: valueOrZero(id), Valid: id != nil}
		}
	}
	return values
}

// newID returns ids in ascending order, which PostgreSQL appends to an index faster than random ones.
func newID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// followMerges returns the record that start was merged into, directly or not, or start itself.
func followMerges[Record any](start *Record, recordsByID map[uuid.UUID]*Record, getTargetID func(*Record) *uuid.UUID) *Record {
	current := start
	// The bound ends the walk if merges ever form a cycle.
	for range len(recordsByID) {
		targetID := getTargetID(current)
		if targetID == nil {
			break
		}
		current = recordsByID[*targetID]
	}
	return current
}
