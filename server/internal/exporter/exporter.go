// Package exporter writes the register, its history and the stock ledger as spreadsheets.
package exporter

import (
	"context"
	"errors"
	"fmt"
	"io"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/shopspring/decimal"

	"tagstead/server/api"
	"tagstead/server/internal/organisation"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/spreadsheet"
	"tagstead/server/internal/terms"
)

// Request says what to export.
type Request struct {
	OrgID  uuid.UUID
	Type   api.ExportType
	Format api.ExportFormat
	// ID is the run or the take.
	ID *uuid.UUID
	// Language is that of headers and of words such as conditions. The default is English.
	Language api.Language
}

func (r Request) validate() error {
	switch {
	case !r.Type.Valid():
		return problem.InvalidValue("type", "must be assets, movements, run, take or stock_ledger")
	case !r.Format.Valid():
		return problem.InvalidValue("format", "must be xlsx or csv")
	case r.Language != "" && !r.Language.Valid():
		return problem.InvalidValue("language", "must be en, fr or es")
	case (r.ID != nil) != (definitions[r.Type].parentTable != ""):
		return problem.InvalidValue("id", "is required for a run or a take, and for no other type")
	}
	return nil
}

// export is one export in progress, on one snapshot.
type export struct {
	Request
	definition
	tx           pgx.Tx
	timeZone     *time.Location
	customFields customFields
}

// Write streams the rows to output, in memory that does not grow with their number.
func Write(ctx context.Context, pool *pgxpool.Pool, request Request, output io.Writer) error {
	if err := request.validate(); err != nil {
		return err
	}
	snapshot := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	return pgx.BeginTxFunc(ctx, pool, snapshot, func(tx pgx.Tx) error {
		e := &export{Request: request, definition: definitions[request.Type], tx: tx}
		if err := e.loadContext(ctx); err != nil {
			return err
		}
		writer, err := e.openWriter(output)
		if err != nil {
			return fmt.Errorf("start the %s file: %w", request.Format, err)
		}
		defer writer.Close()
		if err := e.writeRows(ctx, writer); err != nil {
			return fmt.Errorf("export %s: %w", request.Type, err)
		}
		return writer.Flush()
	})
}

func (e *export) loadContext(ctx context.Context) (err error) {
	var timeZone string
	err = e.tx.QueryRow(ctx, "SELECT time_zone FROM organisations WHERE id = $1", e.OrgID).Scan(&timeZone)
	if errors.Is(err, pgx.ErrNoRows) {
		return problem.NotFound("organisation %s does not exist", e.OrgID)
	}
	if err != nil {
		return fmt.Errorf("read organisation %s: %w", e.OrgID, err)
	}
	if e.timeZone, err = time.LoadLocation(timeZone); err != nil {
		return fmt.Errorf("load time zone %q: %w", timeZone, err)
	}
	if e.parentTable != "" {
		err = e.tx.QueryRow(ctx, "SELECT FROM "+e.parentTable+" WHERE org_id = $1 AND id = $2", e.OrgID, e.ID).Scan()
		if errors.Is(err, pgx.ErrNoRows) {
			return problem.NotFound("%s %s does not exist", e.Type, e.ID)
		}
	}
	if e.Type == api.ExportTypeAssets {
		e.customFields, err = loadCustomFields(ctx, e.tx, e.OrgID)
	}
	return err
}

func (e *export) openWriter(output io.Writer) (spreadsheet.Writer, error) {
	var headers []string
	for _, column := range e.columns {
		headers = append(headers, terms.Header.Translate(column.header, e.Language))
	}
	headers = append(headers, e.customFields.labels...)
	if e.Format == api.ExportFormatCsv {
		return spreadsheet.NewCSVWriter(output, headers)
	}
	return spreadsheet.NewXLSXWriter(output, terms.Sheet.Translate(string(e.Type), e.Language), headers)
}

func (e *export) writeRows(ctx context.Context, writer spreadsheet.Writer) error {
	var expressions []string
	for _, column := range e.columns {
		expressions = append(expressions, column.expression)
	}
	if e.Type == api.ExportTypeAssets {
		expressions = append(expressions, "categories.form_template_id", "assets.custom")
	}
	query := organisation.LocationPathsCTE + "SELECT " + strings.Join(expressions, ", ") + " " + e.source
	rows, _ := e.tx.Query(ctx, query, pgx.NamedArgs{"org_id": e.OrgID, "id": e.ID, "time_zone": e.timeZone.String()})
	defer rows.Close()
	for rows.Next() {
		values, err := rows.Values()
		if err != nil {
			return err
		}
		cells := make([]any, len(e.columns), len(e.columns)+len(e.customFields.labels))
		for index, column := range e.columns {
			cells[index] = e.toCell(column, values[index])
		}
		if e.Type == api.ExportTypeAssets {
			templateID, _ := values[len(e.columns)].([16]byte)
			custom, _ := values[len(e.columns)+1].(map[string]any)
			cells = append(cells, e.customFields.listCells(templateID, custom, e.Language)...)
		}
		if err := writer.WriteRow(cells); err != nil {
			return err
		}
	}
	return rows.Err()
}

func (e *export) toCell(column column, value any) any {
	switch typed := value.(type) {
	case string:
		if typed == "" {
			return nil
		}
		return column.group.Translate(typed, e.Language)
	case pgtype.Numeric:
		return decimal.NewFromBigInt(typed.Int, typed.Exp)
	case float64:
		return decimal.NewFromFloat(typed)
	case time.Time:
		if column.isDay {
			return spreadsheet.Day(typed)
		}
		return typed
	default:
		return value
	}
}
