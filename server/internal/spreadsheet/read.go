// Package spreadsheet reads and writes CSV and XLSX files.
package spreadsheet

import (
	"bytes"
	"context"
	"io"
	"strings"

	"tagstead/server/api"
	"tagstead/server/internal/codes"
	"tagstead/server/internal/problem"
)

// Limits of a file that is read.
const (
	MaxFileBytes   = 50 << 20
	MaxRowCount    = 250_000
	MaxColumnCount = 200
	// MaxHeaderRowCount is the number of rows that a title and the header may add to MaxRowCount.
	MaxHeaderRowCount = 20
	maxCellCount      = 15_000_000
)

// Refusals of a whole file.
var (
	ErrTooManyRows = problem.Invalid(api.ErrorCodeTooManyRows, "the file exceeds %d rows", MaxRowCount).
			With("limit", MaxRowCount)
	errTooManyColumns = problem.Invalid(api.ErrorCodeTooManyColumns,
		"the file exceeds %d columns or %d cells", MaxColumnCount, maxCellCount).With("limit", MaxColumnCount)
	errFileTooLarge = problem.Invalid(api.ErrorCodeFileTooLarge, "the file exceeds %d MB", MaxFileBytes>>20).
			With("limit", MaxFileBytes)
)

// Table is the rows of a CSV file or of one worksheet, without empty rows.
type Table struct {
	Rows []Row
	// Sheet and SheetNames are empty for a CSV file.
	Sheet      string
	SheetNames []string
	// IsDate1904 reports whether the workbook counts its dates from 1904.
	IsDate1904   bool
	cellCount    int
	mergedRanges []mergedRange
}

// Row holds trimmed cells in NFC.
type Row struct {
	// Number counts from 1 and includes empty rows, as a spreadsheet shows it.
	Number int
	Cells  []string
	// StoredCells are a worksheet's values before number formats apply. Nil when they equal Cells.
	StoredCells       []string
	textNumberIndexes []int
}

// IsWorkbook reports whether the table comes from an XLSX file.
func (t *Table) IsWorkbook() bool {
	return t.Sheet != ""
}

// GetText returns a cell as a spreadsheet displays it, or "" when index is outside the row.
func (r Row) GetText(index int) string {
	return getCell(r.Cells, index)
}

// GetStoredValue returns a cell without its number format: 2.5 for "3", and a serial number for a date.
func (r Row) GetStoredValue(index int) string {
	if r.StoredCells == nil {
		return r.GetText(index)
	}
	return getCell(r.StoredCells, index)
}

func getCell(cells []string, index int) string {
	if index < 0 || index >= len(cells) {
		return ""
	}
	return cells[index]
}

// ReadOptions are empty for the defaults.
type ReadOptions struct {
	// Encoding is the WHATWG label of a CSV file without a BOM. The default is UTF-8.
	Encoding string
	// Sheet defaults to the first visible worksheet that has rows.
	Sheet string
}

// ReadContent reads a file into memory, and stops as soon as it exceeds MaxFileBytes.
func ReadContent(reader io.Reader) ([]byte, error) {
	content, err := io.ReadAll(io.LimitReader(reader, MaxFileBytes+1))
	if len(content) > MaxFileBytes {
		return nil, errFileTooLarge
	}
	return content, err
}

var (
	zipSignature = []byte("PK\x03\x04")
	// An .xls file and a password-protected workbook are both compound files.
	compoundFileSignature = []byte("\xD0\xCF\x11\xE0")
)

// Parse reads content as XLSX when it is a ZIP archive, and otherwise as CSV.
func Parse(ctx context.Context, content []byte, options ReadOptions) (*Table, error) {
	switch {
	case bytes.HasPrefix(content, zipSignature):
		return parseWorkbook(ctx, content, options.Sheet)
	case bytes.HasPrefix(content, compoundFileSignature):
		return nil, newUnreadableError("it is an .xls or a password-protected workbook")
	default:
		return parseCSV(content, options.Encoding)
	}
}

func newUnreadableError(cause any) error {
	return problem.Invalid(api.ErrorCodeUnreadableFile, "the file is not readable as XLSX or CSV: %.200v", cause)
}

// appendRow cleans row and adds it unless it is empty.
func (t *Table) appendRow(row Row) error {
	usedWidth := 0
	for index, cell := range row.Cells {
		if row.Cells[index] = CleanText(cell); row.Cells[index] != "" {
			usedWidth = index + 1
		}
	}
	if usedWidth > 0 {
		t.Rows = append(t.Rows, row)
	}
	t.cellCount += len(row.Cells) + len(row.StoredCells)
	switch {
	case len(t.Rows) > MaxRowCount+MaxHeaderRowCount:
		return ErrTooManyRows
	case usedWidth > MaxColumnCount || t.cellCount > maxCellCount:
		return errTooManyColumns
	}
	return nil
}

var lineBreakReplacer = strings.NewReplacer("\r\r\n", "\n", "\r\n", "\n", "\r", "\n")

// CleanText returns text as a Row holds it: trimmed, in NFC and with LF line breaks.
func CleanText(text string) string {
	return codes.Normalise(normaliseLineBreaks(text))
}

func normaliseLineBreaks(text string) string {
	if !strings.Contains(text, "\r") {
		return text
	}
	return lineBreakReplacer.Replace(text)
}
