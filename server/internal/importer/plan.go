package importer

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"tagstead/server/api"
	"tagstead/server/internal/codes"
	"tagstead/server/internal/database"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/terms"
)

const maxExampleCount = 5

// plan holds what an import will write, and its report.
type plan struct {
	request Request
	file    *file
	// revision is the organisation's revision that the plan is based on.
	revision  int64
	timeZone  *time.Location
	startTime time.Time

	fields           []api.ImportField
	customColumns    []customColumn
	dateOrder        api.DateOrder
	decimalSeparator api.DecimalSeparator

	locations  *locationTree
	people     *peopleIndex
	categories *categoryIndex
	// batches are in the order in which foreign keys allow them to be written.
	batches []batch
	report  api.ImportReport
}

// outcome is what a row does to its record.
type outcome struct {
	code, name           string
	isCreated, isUpdated bool
	// isKept is true when recorded custody or a recorded balance takes precedence over the row.
	isKept bool
}

// rowPlanner plans the rows of one import type.
type rowPlanner interface {
	// planRow changes no state when it refuses r.
	planRow(r *record) outcome
	listBatches() []batch
}

func buildPlan(ctx context.Context, db database.Querier, request Request, file *file) (*plan, error) {
	p := &plan{request: request, file: file, startTime: time.Now().Truncate(time.Millisecond)}
	if err := p.loadReferences(ctx, db); err != nil {
		return nil, err
	}
	if err := p.describeFile(); err != nil {
		return nil, err
	}
	if p.hasOpenQuestion() {
		return p, nil
	}
	planner, err := p.loadPlanner(ctx, db)
	if err != nil {
		return nil, err
	}
	for _, row := range file.Rows {
		r := &record{Row: row, plan: p}
		// In a CSV file, cells beyond the header mean that an unquoted delimiter has shifted the others.
		if getUsedWidth(row.Cells) > file.headerWidth {
			r.refuseCell(-1, api.ImportFieldIgnored, api.RefusalReasonExtraCells, 0)
			p.countRow(r, outcome{})
			continue
		}
		p.countRow(r, planner.planRow(r))
	}
	p.batches = append(p.batches, p.locations.listBatches()...)
	p.batches = append(p.batches, p.people.listBatches()...)
	p.batches = append(p.batches, p.categories.listBatches()...)
	p.batches = append(p.batches, planner.listBatches()...)
	p.countAddedReferences()
	return p, nil
}

func (p *plan) loadReferences(ctx context.Context, db database.Querier) (err error) {
	orgID := p.request.OrgID
	var timeZone string
	err = db.QueryRow(ctx, `SELECT sync_counters.revision, time_zone FROM sync_counters
		JOIN organisations ON organisations.id = sync_counters.org_id WHERE sync_counters.org_id = $1`, orgID,
	).Scan(&p.revision, &timeZone)
	if errors.Is(err, pgx.ErrNoRows) {
		return problem.NotFound("organisation %s does not exist", orgID)
	}
	if err != nil {
		return fmt.Errorf("read organisation %s: %w", orgID, err)
	}
	if p.timeZone, err = time.LoadLocation(timeZone); err != nil {
		return fmt.Errorf("load time zone %q: %w", timeZone, err)
	}
	if p.locations, err = loadLocationTree(ctx, db, orgID); err != nil {
		return err
	}
	if p.people, err = loadPeopleIndex(ctx, db, orgID); err != nil {
		return err
	}
	p.categories, err = loadCategoryIndex(ctx, db, orgID)
	return err
}

// describeFile maps the columns, and starts the report with everything that does not depend on records.
func (p *plan) describeFile() (err error) {
	options := p.request.Options
	p.fields, err = p.file.chooseFields(p.request, func(header string) bool {
		return options.Type == api.ImportTypeAssets && len(p.categories.fieldsByLabel[codes.ToNameKey(header)]) > 0
	})
	if err != nil {
		return err
	}
	p.report = api.ImportReport{
		Sheet:           p.file.Sheet,
		SheetNames:      append([]string{}, p.file.SheetNames...),
		RowCount:        len(p.file.Rows),
		Columns:         p.file.describeColumns(p.fields),
		AvailableFields: listAvailableFields(options.Type),
		MissingField:    findMissingField(p.fields, options.Type),
		CreatedExamples: []api.ImportExample{},
		UpdatedExamples: []api.ImportExample{},
		Refusals:        []api.ImportRefusal{},
	}
	if options.Encoding != nil {
		p.report.EncodingSample = p.file.findEncodingSample()
	}
	p.customColumns = p.listCustomColumns()
	p.chooseConventions()
	return nil
}

func (p *plan) loadPlanner(ctx context.Context, db database.Querier) (rowPlanner, error) {
	switch p.request.Options.Type {
	case api.ImportTypeAssets:
		return loadAssetPlanner(ctx, db, p)
	case api.ImportTypeStockItems:
		return loadStockPlanner(ctx, db, p)
	case api.ImportTypeLocations:
		return newLocationPlanner(p), nil
	default:
		return newPersonPlanner(p), nil
	}
}

func (p *plan) countRow(r *record, result outcome) {
	report := &p.report
	addExample := func(examples *[]api.ImportExample) {
		if len(*examples) < maxExampleCount {
			*examples = append(*examples, api.ImportExample{Row: r.Number, Code: result.code, Name: result.name})
		}
	}
	switch {
	case r.isRefused():
		report.Counts.Refused++
		report.Refusals = append(report.Refusals, r.refusals...)
	case result.isCreated:
		report.Counts.Created++
		addExample(&report.CreatedExamples)
	case result.isUpdated:
		report.Counts.Updated++
		addExample(&report.UpdatedExamples)
	default:
		report.Counts.Unchanged++
	}
	if result.isKept {
		report.Counts.Kept++
	}
}

// countAddedReferences leaves out the records that are themselves rows of the file.
func (p *plan) countAddedReferences() {
	counts := &p.report.Counts
	counts.Locations, counts.People = len(p.locations.created), len(p.people.created)
	counts.Categories, counts.CustomFields = len(p.categories.created), len(p.categories.addedLabels)
	switch p.request.Options.Type {
	case api.ImportTypeLocations:
		counts.Locations -= counts.Created
	case api.ImportTypePeople:
		counts.People -= counts.Created
	default:
	}
}

// getDefault returns what an empty cell of a new record stands for, in the request's language.
func (p *plan) getDefault(key string) string {
	return terms.Default.Translate(key, valueOrZero(p.request.Options.Language))
}

// loadRows runs a query of one organisation, whose columns are in the order of the exported fields of Row.
func loadRows[Row any](ctx context.Context, db database.Querier, query string, args ...any) ([]*Row, error) {
	rows, _ := db.Query(ctx, query, args...)
	loaded, err := pgx.CollectRows(rows, pgx.RowToAddrOfStructByPos[Row])
	if err != nil {
		return nil, fmt.Errorf("load rows of %T: %w", *new(Row), err)
	}
	return loaded, nil
}
