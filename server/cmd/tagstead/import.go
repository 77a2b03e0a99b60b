package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"strings"

	"github.com/google/uuid"

	"tagstead/server/api"
	"tagstead/server/internal/importer"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/spreadsheet"
)

// errRowsRefused has its own exit status, because the other rows were imported.
var errRowsRefused = errors.New("refused")

// optionHints names the flag that settles each value of a problem's field member.
var optionHints = map[any]string{
	"fields":            "pass --map 'HEADER=FIELD'",
	"date_order":        "pass --date-order day_first or month_first",
	"decimal_separator": "pass --decimal-separator point or comma",
}

func runImport(ctx context.Context, args []string) error {
	request, path, isDryRun, err := parseImportFlags(args)
	if err != nil {
		return err
	}
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	if request.Content, err = spreadsheet.ReadContent(file); err != nil {
		return err
	}
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()

	prepared, err := importer.Prepare(ctx, pool, request)
	if err != nil {
		return addOptionHint(err)
	}
	printColumns(os.Stdout, prepared.GetReport())
	if err := prepared.Validate(); err != nil {
		return addOptionHint(err)
	}
	if !isDryRun {
		if err := prepared.Apply(ctx, func(float64) {}); err != nil {
			return err
		}
	}
	report := prepared.GetReport()
	printResult(os.Stdout, report, isDryRun)
	if report.Counts.Refused > 0 {
		return fmt.Errorf("%d of %d rows %w", report.Counts.Refused, report.RowCount, errRowsRefused)
	}
	return nil
}

func parseImportFlags(args []string) (request importer.Request, path string, isDryRun bool, err error) {
	options := &request.Options
	request.FieldsByHeader = map[string]api.ImportField{}
	flags := flag.NewFlagSet("import", flag.ContinueOnError)
	flags.TextVar(&request.OrgID, "organisation", uuid.Nil, "id that create-organisation printed")
	flags.StringVar((*string)(&options.Type), "type", "", "assets, people, locations or stock_items")
	flags.BoolVar(&isDryRun, "dry-run", false, "report what would change and write nothing")
	flags.BoolVar(&request.AddsCustomFields, "custom-fields", false, "import unmatched columns of assets as custom fields")
	flags.Func("encoding", "code page of a CSV file that is not UTF-8, such as windows-1252", func(value string) error {
		options.Encoding = &value
		return nil
	})
	flags.Func("sheet", "worksheet to read (default: the first that has rows)", func(value string) error {
		options.Sheet = &value
		return nil
	})
	flags.Func("date-order", "day_first or month_first", parseEnum(&options.DateOrder))
	flags.Func("decimal-separator", "point or comma", parseEnum(&options.DecimalSeparator))
	flags.Func("language", "en, fr or es, for default names such as Uncategorised", parseEnum(&options.Language))
	flags.Func("map", "HEADER=FIELD sets the field of a column; repeatable", func(value string) error {
		index := strings.LastIndex(value, "=")
		if index < 0 {
			return errors.New("expected HEADER=FIELD")
		}
		request.FieldsByHeader[value[:index]] = api.ImportField(value[index+1:])
		return nil
	})
	if err := flags.Parse(args); err != nil {
		return request, "", false, err
	}
	switch {
	case request.OrgID == uuid.Nil:
		err = errors.New("--organisation is required")
	case !options.Type.Valid():
		err = errors.New("--type must be assets, people, locations or stock_items")
	case flags.NArg() != 1:
		err = errors.New("import: expected one file after the flags")
	}
	return request, flags.Arg(0), isDryRun, err
}

// parseEnum returns a flag's parser that stores a value of an enum of the API in target.
func parseEnum[Enum interface {
	~string
	Valid() bool
}](target **Enum) func(string) error {
	return func(value string) error {
		if !Enum(value).Valid() {
			return errors.New("not one of the listed values")
		}
		*target = new(Enum(value))
		return nil
	}
}

func addOptionHint(err error) error {
	refusal := problem.From(err)
	switch refusal.Code {
	case api.ErrorCodeEncodingRequired:
		return fmt.Errorf("%w; pass --encoding, such as --encoding windows-1252 for Excel in Western Europe", err)
	case api.ErrorCodeImportOptionsRequired:
		return fmt.Errorf("%w; %s", err, optionHints[refusal.Members["field"]])
	default:
		return err
	}
}

func printColumns(output io.Writer, report api.ImportReport) {
	if len(report.SheetNames) > 1 {
		fmt.Fprintf(output, "sheet %q of %q; --sheet selects another\n", report.Sheet, report.SheetNames)
	}
	for _, column := range report.Columns {
		fmt.Fprintf(output, "column %q: %s\n", column.Header, column.Field)
	}
}

func printResult(output io.Writer, report api.ImportReport, isDryRun bool) {
	for _, refusal := range report.Refusals {
		cell := refusal.Cell
		fmt.Fprintf(output, "refused row %d, column %q (%s), value %q: %s", cell.Row, cell.Column, refusal.Field, cell.Value, refusal.Reason)
		if refusal.Limit != nil {
			fmt.Fprintf(output, " (limit %d)", *refusal.Limit)
		}
		fmt.Fprintln(output)
	}
	counts := report.Counts
	fmt.Fprintf(output, "rows: %d created, %d updated, %d unchanged, %d refused\n", counts.Created, counts.Updated, counts.Unchanged, counts.Refused)
	fmt.Fprintf(output, "also added: %d locations, %d categories, %d people, %d custom fields\n",
		counts.Locations, counts.Categories, counts.People, counts.CustomFields)
	if counts.Kept > 0 {
		fmt.Fprintf(output, "kept the recorded custody, condition or balance of %d rows\n", counts.Kept)
	}
	if isDryRun {
		fmt.Fprintln(output, "dry run: nothing was written")
	}
}
