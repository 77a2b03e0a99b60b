package spreadsheet

import (
	"encoding/csv"
	"fmt"
	"io"
	"strings"
	"time"

	"github.com/shopspring/decimal"
)

// Day is a cell that holds a date without a time.
type Day time.Time

// Writer writes the rows below a header. A cell is nil, a string, a decimal.Decimal, a Day or a time.Time.
type Writer interface {
	WriteRow(cells []any) error
	// Flush completes the file.
	Flush() error
	// Close releases temporary files.
	Close() error
}

type csvWriter struct {
	writer *csv.Writer
}

// NewCSVWriter writes UTF-8 with a BOM, without which Excel reads the file in a legacy code page.
func NewCSVWriter(output io.Writer, headers []string) (Writer, error) {
	if _, err := io.WriteString(output, "\uFEFF"); err != nil {
		return nil, err
	}
	writer := csvWriter{csv.NewWriter(output)}
	writer.writer.UseCRLF = true
	cells := make([]any, len(headers))
	for index, header := range headers {
		cells[index] = header
	}
	return writer, writer.WriteRow(cells)
}

func (w csvWriter) WriteRow(cells []any) error {
	record := make([]string, len(cells))
	for index, cell := range cells {
		switch value := cell.(type) {
		case nil:
		case string:
			record[index] = escapeFormula(normaliseLineBreaks(value))
		case decimal.Decimal:
			record[index] = formatDecimal(value)
		case Day:
			record[index] = time.Time(value).Format(time.DateOnly)
		case time.Time:
			record[index] = value.Format(time.DateTime)
		default:
			return fmt.Errorf("cell %d has the unsupported type %T", index, cell)
		}
	}
	return w.writer.Write(record)
}

func (w csvWriter) Flush() error {
	w.writer.Flush()
	return w.writer.Error()
}

func (csvWriter) Close() error { return nil }

// formatDecimal writes 1.234 as 1.2340, which no locale reads as a thousand.
func formatDecimal(value decimal.Decimal) string {
	text := value.String()
	if _, fraction, _ := strings.Cut(text, "."); len(fraction) == 3 {
		return text + "0"
	}
	return text
}

// isFormulaLike ignores leading apostrophes, so that text which already starts with one survives unescapeText.
func isFormulaLike(text string) bool {
	rest := strings.TrimLeft(text, "' \t\n")
	return rest != "" && strings.ContainsRune("=+-@", rune(rest[0]))
}

func escapeFormula(text string) string {
	if isFormulaLike(text) {
		return "'" + text
	}
	return text
}
