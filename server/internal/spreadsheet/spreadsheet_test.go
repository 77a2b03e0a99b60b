package spreadsheet_test

import (
	"archive/zip"
	"bytes"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/unicode"

	"tagstead/server/api"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/spreadsheet"
)

func parseCells(t *testing.T, content string, options spreadsheet.ReadOptions) (cells [][]string) {
	t.Helper()
	table, err := spreadsheet.Parse(t.Context(), []byte(content), options)
	require.NoError(t, err)
	for _, row := range table.Rows {
		cells = append(cells, row.Cells)
	}
	return cells
}

func TestParseReadsSavedFormsLikeTheCleanFile(t *testing.T) {
	t.Parallel()
	const clean = "Code,Name\n007,Café\n008,24\" monitor\n"
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(clean)
	require.NoError(t, err)
	for name, content := range map[string]string{
		"clean":        clean,
		"semicolons":   strings.ReplaceAll(clean, ",", ";"),
		"tabs":         strings.ReplaceAll(clean, ",", "\t"),
		"BOM":          "\uFEFF" + clean,
		"UTF-16":       utf16,
		"CRLF":         strings.ReplaceAll(clean, "\n", "\r\n"),
		"CR":           strings.ReplaceAll(clean, "\n", "\r"),
		"empty rows":   strings.ReplaceAll(clean, "\n", "\n\n,\n"),
		"padding":      strings.ReplaceAll(clean, ",", " , "),
		"NFD":          strings.ReplaceAll(clean, "é", "e\u0301"),
		"text formula": strings.ReplaceAll(clean, "007", `="007"`),
	} {
		expected := [][]string{{"Code", "Name"}, {"007", "Café"}, {"008", `24" monitor`}}
		assert.Equal(t, expected, parseCells(t, content, spreadsheet.ReadOptions{}), name)
	}
}

func TestParseReadsAnAccentLateInTheFile(t *testing.T) {
	t.Parallel()
	cells := parseCells(t, strings.Repeat("1,Desk\n", 20_000)+"2,Café\n", spreadsheet.ReadOptions{})

	assert.Equal(t, []string{"2", "Café"}, cells[len(cells)-1])
}

func TestParseUsesTheChosenCodePage(t *testing.T) {
	t.Parallel()
	assert.Equal(t, [][]string{{"Стол"}}, parseCells(t, "\xD1\xF2\xEE\xEB", spreadsheet.ReadOptions{Encoding: "windows-1251"}))
}

func TestParseNumbersRowsAsASpreadsheetDoes(t *testing.T) {
	t.Parallel()
	table, err := spreadsheet.Parse(t.Context(), []byte("Code,Name\n1,\"Two\nlines\"\n\n2,Desk\n"), spreadsheet.ReadOptions{})

	require.NoError(t, err)
	assert.Equal(t, 4, table.Rows[2].Number)
}

func buildZipBomb(t *testing.T) string {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	entry, err := archive.Create("xl/worksheets/sheet1.xml")
	require.NoError(t, err)
	_, err = entry.Write(make([]byte, 20<<20))
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return content.String()
}

func TestParseRefusesFile(t *testing.T) {
	t.Parallel()
	for name, test := range map[string]struct {
		content  string
		expected api.ErrorCode
	}{
		"late legacy accent": {strings.Repeat("1,Desk\n", 20_000) + "2,Caf\xE9\n", api.ErrorCodeEncodingRequired},
		"unclosed quote":     {"1,\"Desk\n2,Chair\n", api.ErrorCodeUnclosedQuote},
		"NUL":                {"1,\x00", api.ErrorCodeUnreadableFile},
		"xls":                {"\xD0\xCF\x11\xE0", api.ErrorCodeUnreadableFile},
		"truncated xlsx":     {"PK\x03\x04", api.ErrorCodeUnreadableFile},
		"zip bomb":           {buildZipBomb(t), api.ErrorCodeFileTooLarge},
		"too many rows":      {strings.Repeat("1\n", 251_000), api.ErrorCodeTooManyRows},
		"too many columns":   {strings.Repeat("a,", 201), api.ErrorCodeTooManyColumns},
	} {
		_, err := spreadsheet.Parse(t.Context(), []byte(test.content), spreadsheet.ReadOptions{})

		require.Error(t, err, name)
		assert.Equal(t, test.expected, problem.From(err).Code, name)
	}
}

func TestReadContentRefusesMoreThanTheLimit(t *testing.T) {
	t.Parallel()
	_, err := spreadsheet.ReadContent(bytes.NewReader(make([]byte, spreadsheet.MaxFileBytes+1)))

	assert.EqualError(t, err, "the file exceeds 50 MB")
}

func writeRow(t *testing.T, newWriter func(io.Writer) (spreadsheet.Writer, error), cells ...any) string {
	var output strings.Builder
	writer, err := newWriter(&output)
	require.NoError(t, err)
	defer writer.Close()
	require.NoError(t, writer.WriteRow(cells))
	require.NoError(t, writer.Flush())
	return output.String()
}

func newCSVWriter(output io.Writer) (spreadsheet.Writer, error) {
	return spreadsheet.NewCSVWriter(output, []string{"Header"})
}

func newXLSXWriter(output io.Writer) (spreadsheet.Writer, error) {
	return spreadsheet.NewXLSXWriter(output, "Sheet", []string{"Header"})
}

func TestCSVWriterEscapesFormulas(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "\uFEFFHeader\r\n'=1+1,'+1,'-1,'@a\r\n", writeRow(t, newCSVWriter, "=1+1", "+1", "-1", "@a"))
}

func TestXLSXWriterStoresFormulaAsText(t *testing.T) {
	t.Parallel()
	workbook, err := excelize.OpenReader(strings.NewReader(writeRow(t, newXLSXWriter, "=1+1")))
	require.NoError(t, err)

	cellType, err := workbook.GetCellType("Sheet", "A2")

	require.NoError(t, err)
	assert.Equal(t, excelize.CellTypeInlineString, cellType)
}

func TestWrittenTextIsReadBackUnchanged(t *testing.T) {
	t.Parallel()
	for _, newWriter := range []func(io.Writer) (spreadsheet.Writer, error){newCSVWriter, newXLSXWriter} {
		content := writeRow(t, newWriter, "00417", "=1+1", "'=quoted", `="a"`, "two\nlines", "'plain")

		expected := []string{"00417", "=1+1", "'=quoted", `="a"`, "two\nlines", "'plain"}
		assert.Equal(t, expected, parseCells(t, content, spreadsheet.ReadOptions{})[1])
	}
}
