package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"io"
	"os"
	"path/filepath"
	"strings"

	"github.com/google/uuid"

	"tagstead/server/api"
	"tagstead/server/internal/exporter"
)

func runExport(ctx context.Context, args []string) error {
	var request exporter.Request
	var id uuid.UUID
	flags := flag.NewFlagSet("export", flag.ContinueOnError)
	flags.TextVar(&request.OrgID, "organisation", uuid.Nil, "id that create-organisation printed")
	flags.StringVar((*string)(&request.Type), "type", "", "assets, movements, run, take or stock_ledger")
	flags.TextVar(&id, "id", uuid.Nil, "id of the run or the take")
	flags.StringVar((*string)(&request.Format), "format", "", "xlsx or csv (default: the file's extension, or csv)")
	flags.StringVar((*string)(&request.Language), "language", "en", "en, fr or es")
	if err := flags.Parse(args); err != nil {
		return err
	}
	if request.OrgID == uuid.Nil {
		return errors.New("--organisation is required")
	}
	if flags.NArg() > 1 {
		return errors.New("export: expected at most one file after the flags")
	}
	if id != uuid.Nil {
		request.ID = &id
	}
	path := flags.Arg(0)
	extension := strings.ToLower(strings.TrimPrefix(filepath.Ext(path), "."))
	request.Format = cmp.Or(request.Format, api.ExportFormat(extension), api.ExportFormatCsv)

	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	if path == "" {
		return exporter.Write(ctx, pool, request, os.Stdout)
	}
	return replaceFile(path, func(output io.Writer) error { return exporter.Write(ctx, pool, request, output) })
}

// replaceFile leaves an existing file at path intact when write fails.
func replaceFile(path string, write func(output io.Writer) error) error {
	partialPath := path + ".partial"
	file, err := os.Create(partialPath)
	if err != nil {
		return err
	}
	defer os.Remove(partialPath)
	if err := errors.Join(write(file), file.Close()); err != nil {
		return err
	}
	return os.Rename(partialPath, path)
}
