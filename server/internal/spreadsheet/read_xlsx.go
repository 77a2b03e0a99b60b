package spreadsheet

import (
	"archive/zip"
	"bytes"
	"context"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"

	"tagstead/server/api"
	"tagstead/server/internal/problem"
)

const (
	maxUnpackedBytes = 500 << 20
	// A worksheet compresses to between a 5th and a 40th of its size; a zip bomb to about a 1,000th.
	maxCompressionRatio = 100
	// Below this size the compression ratio does not matter.
	smallUnpackedBytes  = 10 << 20
	maxMergedRangeCount = 1_000_000
)

func parseWorkbook(ctx context.Context, content []byte, sheet string) (*Table, error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, newUnreadableError(err)
	}
	if err := validateUnpackedSize(archive, len(content)); err != nil {
		return nil, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{ShortDatePattern: "yyyy-mm-dd"})
	if err != nil {
		return nil, newUnreadableError(err)
	}
	defer workbook.Close()
	properties, err := workbook.GetWorkbookProps()
	if err != nil {
		return nil, newUnreadableError(err)
	}

	sheetNames := slices.DeleteFunc(workbook.GetSheetList(), func(name string) bool {
		isVisible, err := workbook.GetSheetVisible(name)
		return err != nil || !isVisible
	})
	if sheet != "" && !slices.Contains(sheetNames, sheet) {
		return nil, problem.InvalidValue("sheet", "must be one of "+strings.Join(sheetNames, ", "))
	}
	table := &Table{SheetNames: sheetNames, IsDate1904: properties.Date1904 != nil && *properties.Date1904}
	for _, name := range sheetNames {
		if len(table.Rows) == 0 && (sheet == "" || sheet == name) {
			table.Sheet = name
			if err := readWorksheet(ctx, workbook, table); err != nil {
				return nil, err
			}
		}
	}
	if len(table.Rows) == 0 {
		return table, nil
	}
	if table.mergedRanges, err = readMergedRanges(archive, table.Sheet); err != nil {
		return nil, newUnreadableError(err)
	}
	if err := markTextNumbers(archive, table); err != nil {
		return nil, newUnreadableError(err)
	}
	return table, nil
}

// validateUnpackedSize reads only the archive's directory. archive/zip fails on an entry that exceeds its declared size.
func validateUnpackedSize(archive *zip.Reader, packedBytes int) error {
	limit := uint64(min(maxUnpackedBytes, max(smallUnpackedBytes, packedBytes*maxCompressionRatio)))
	remainingBytes := limit
	for _, entry := range archive.File {
		if entry.UncompressedSize64 > remainingBytes {
			return problem.Invalid(api.ErrorCodeFileTooLarge, "the workbook unpacks to more than %d MB or %d times its size",
				maxUnpackedBytes>>20, maxCompressionRatio).With("limit", limit)
		}
		remainingBytes -= entry.UncompressedSize64
	}
	return nil
}

// readWorksheet reads table.Sheet with two iterators, because excelize returns either formatted or stored values.
func readWorksheet(ctx context.Context, workbook *excelize.File, table *Table) error {
	formattedRows, err := workbook.Rows(table.Sheet)
	if err != nil {
		return newUnreadableError(err)
	}
	defer formattedRows.Close()
	storedRows, err := workbook.Rows(table.Sheet)
	if err != nil {
		return newUnreadableError(err)
	}
	defer storedRows.Close()

	for number := 1; formattedRows.Next() && storedRows.Next(); number++ {
		row := Row{Number: number}
		if row.Cells, err = formattedRows.Columns(); err != nil {
			return newUnreadableError(err)
		}
		if row.StoredCells, err = storedRows.Columns(excelize.Options{RawCellValue: true}); err != nil {
			return newUnreadableError(err)
		}
		if slices.Equal(row.Cells, row.StoredCells) {
			row.StoredCells = nil
		}
		for index, cell := range row.StoredCells {
			row.StoredCells[index] = CleanText(cell)
		}
		if err := table.appendRow(row); err != nil {
			return err
		}
		if err := ctx.Err(); err != nil {
			return err
		}
	}
	if err := formattedRows.Error(); err != nil {
		return newUnreadableError(err)
	}
	return nil
}
