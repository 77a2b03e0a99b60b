// Package importer loads assets, people, locations and stock items from a spreadsheet.
//
// An import has three steps. Parse reads the file. A planner compares each row with the organisation's records and
// collects the writes. Apply takes the organisation's write lock and sends those writes with COPY.
package importer

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"tagstead/server/api"
	"tagstead/server/internal/database"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/spreadsheet"
)

// Request is a file and how to read it.
type Request struct {
	OrgID uuid.UUID
	// UserID is nil for the command line.
	UserID  *uuid.UUID
	Content []byte
	Options api.ImportOptions
	// FieldsByHeader overrides the matching of the columns that it names.
	FieldsByHeader map[string]api.ImportField
	// AddsCustomFields makes each unmatched column of an asset file a custom field.
	AddsCustomFields bool
}

// Import is a planned import that has written nothing yet.
type Import struct {
	pool    *pgxpool.Pool
	request Request
	file    *file
	plan    *plan
}

// Prepare parses the file and plans its writes on a snapshot, without the write lock.
func Prepare(ctx context.Context, pool *pgxpool.Pool, request Request) (*Import, error) {
	table, err := spreadsheet.Parse(ctx, request.Content, spreadsheet.ReadOptions{
		Encoding: valueOrZero(request.Options.Encoding), Sheet: valueOrZero(request.Options.Sheet),
	})
	if err != nil {
		return nil, err
	}
	request.Content = nil
	prepared := &Import{pool: pool, request: request}
	if prepared.file, err = newFile(table, request.Options.Type); err != nil {
		return nil, err
	}
	snapshot := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err = pgx.BeginTxFunc(ctx, pool, snapshot, func(tx pgx.Tx) (err error) {
		prepared.plan, err = buildPlan(ctx, tx, request, prepared.file)
		return err
	})
	return prepared, err
}

// GetReport returns what Apply will do or has done.
func (i *Import) GetReport() api.ImportReport {
	return i.plan.report
}

// Validate returns an import_options_required problem when the options leave the meaning of the file open.
func (i *Import) Validate() error {
	return i.plan.validateOptions()
}

// Apply writes every accepted row in one transaction. It calls reportProgress with ratios that rise to 1.
func (i *Import) Apply(ctx context.Context, reportProgress func(ratio float64)) error {
	if err := i.Validate(); err != nil {
		return err
	}
	if i.plan.countWrites() == 0 {
		return nil
	}
	return database.Write(ctx, i.pool, i.request.OrgID, func(tx *database.WriteTx) error {
		// Another write committed after the snapshot, and may have registered a code or recorded custody.
		if tx.Revision != i.plan.revision+1 {
			currentPlan, err := buildPlan(ctx, tx, i.request, i.file)
			if err != nil {
				return fmt.Errorf("plan the import again: %w", err)
			}
			i.plan = currentPlan
			if err := i.Validate(); err != nil {
				return err
			}
		}
		return i.plan.write(ctx, tx, reportProgress)
	})
}

// hasOpenQuestion reports whether the rows cannot be planned yet. The report still describes the file.
func (p *plan) hasOpenQuestion() bool {
	return p.validateOptions() != nil
}

func (p *plan) validateOptions() error {
	report, options := p.report, p.request.Options
	newError := func(option, format string, args ...any) error {
		return problem.Invalid(api.ErrorCodeImportOptionsRequired, format, args...).With("field", option)
	}
	if report.MissingField != nil {
		return newError("fields", "no column has the field %s", *report.MissingField)
	}
	if cell := report.AmbiguousDate; cell != nil && options.DateOrder == nil {
		return newError("date_order", "row %d, column %q: the order of day and month in %q is ambiguous", cell.Row, cell.Column, cell.Value)
	}
	if cell := report.AmbiguousNumber; cell != nil && options.DecimalSeparator == nil {
		return newError("decimal_separator", "row %d, column %q: the separator in %q is ambiguous", cell.Row, cell.Column, cell.Value)
	}
	return nil
}

func valueOrZero[Value any](pointer *Value) (value Value) {
	if pointer != nil {
		value = *pointer
	}
	return value
}

func nilIfZero[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}
