package spreadsheet

import (
	"encoding/csv"
	"errors"
	"io"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/htmlindex"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"tagstead/server/api"
	"tagstead/server/internal/problem"
)

const (
	delimiters = ",;\t|"
	// delimiterSampleBytes is the length of the prefix in which the delimiter is chosen.
	delimiterSampleBytes = 64 << 10
	// maxDelimitersPerLine is the width of an Excel sheet. It bounds what encoding/csv allocates for one line.
	maxDelimitersPerLine = 16_384
)

func parseCSV(content []byte, encodingLabel string) (*Table, error) {
	text, err := decodeText(content, encodingLabel)
	if err != nil {
		return nil, err
	}
	if strings.ContainsRune(text, 0) {
		return nil, newUnreadableError("it contains NUL characters; UTF-16 needs a BOM or the encoding option")
	}
	text = normaliseLineBreaks(text)
	delimiter := chooseDelimiter(text[:min(len(text), delimiterSampleBytes)])
	for line := range strings.Lines(text) {
		if strings.Count(line, string(delimiter)) > maxDelimitersPerLine {
			return nil, errTooManyColumns
		}
	}
	return parseRecords(text, delimiter)
}

func decodeText(content []byte, encodingLabel string) (string, error) {
	decoder := encoding.UTF8Validator
	if encodingLabel != "" {
		chosen, err := htmlindex.Get(encodingLabel)
		if err != nil {
			return "", problem.InvalidValue("encoding", "must be a WHATWG label such as windows-1252")
		}
		decoder = chosen.NewDecoder()
	}
	text, _, err := transform.Bytes(unicode.BOMOverride(decoder), content)
	if err != nil {
		return "", problem.Invalid(api.ErrorCodeEncodingRequired, "the file is not UTF-8 and does not name its code page")
	}
	return string(text), nil
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.FieldsPerRecord = delimiter, -1
	// Unquoted cells such as `24" monitor` are common.
	reader.LazyQuotes = true
	// With a tab as the delimiter, this would drop empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

// chooseDelimiter returns the delimiter that splits the most records of sample into one number of fields.
func chooseDelimiter(sample string) rune {
	bestDelimiter, bestRecordCount, bestWidth := ',', 0, 0
	for _, delimiter := range delimiters {
		recordCounts := map[int]int{}
		reader := newCSVReader(sample, delimiter)
		for record, err := reader.Read(); err == nil; record, err = reader.Read() {
			width := len(record)
			recordCounts[width]++
			count := recordCounts[width]
			if width > 1 && (count > bestRecordCount || (count == bestRecordCount && width > bestWidth)) {
				bestDelimiter, bestRecordCount, bestWidth = delimiter, count, width
			}
		}
	}
	return bestDelimiter
}

func parseRecords(text string, delimiter rune) (*Table, error) {
	table := &Table{}
	reader := newCSVReader(text, delimiter)
	lineBreaksInCells := 0
	for {
		startOffset := reader.InputOffset()
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return table, nil
		}
		if err != nil {
			return nil, newUnreadableError(err)
		}
		line, _ := reader.FieldPos(0)
		row := Row{Number: line - lineBreaksInCells, Cells: cells}

		lineBreakCount := 0
		for index, cell := range cells {
			lineBreakCount += strings.Count(cell, "\n")
			cells[index] = unescapeText(cell)
		}
		if lineBreakCount > 0 && hasUnclosedQuote(text[startOffset:reader.InputOffset()], delimiter) {
			return nil, problem.Invalid(api.ErrorCodeUnclosedQuote, "a quote in row %d is not closed", row.Number).
				With("row", row.Number)
		}
		lineBreaksInCells += lineBreakCount
		if err := table.appendRow(row); err != nil {
			return nil, err
		}
	}
}

// hasUnclosedQuote reports whether record spans lines only because LazyQuotes let a cell absorb the rows after it.
func hasUnclosedQuote(record string, delimiter rune) bool {
	reader := newCSVReader(record, delimiter)
	reader.LazyQuotes = false
	_, err := reader.Read()
	return errors.Is(err, csv.ErrQuote)
}

// unescapeText removes what keeps a cell as text in a spreadsheet: ="00417", and the apostrophe of escapeFormula.
func unescapeText(cell string) string {
	if len(cell) > 2 && strings.HasPrefix(cell, `="`) && strings.HasSuffix(cell, `"`) {
		return cell[2 : len(cell)-1]
	}
	if isFormulaLike(cell) {
		return strings.TrimPrefix(cell, "'")
	}
	return cell
}
