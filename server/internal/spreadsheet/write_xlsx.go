package spreadsheet

import (
	"fmt"
	"io"
	"time"

	"github.com/shopspring/decimal"
	"github.com/xuri/excelize/v2"
)

const (
	columnWidth = 22
	// textFormatID is the built-in format "@", in which a cell keeps its leading zeros when it is edited.
	textFormatID = 49
)

type xlsxWriter struct {
	output     io.Writer
	workbook   *excelize.File
	stream     *excelize.StreamWriter
	sheetName  string
	sheetCount int
	headers    []string
	rowCount   int

	headerStyle, textStyle, dayStyle, timeStyle int
}

// NewXLSXWriter streams rows through a temporary file. Rows past a worksheet's capacity continue on another one.
func NewXLSXWriter(output io.Writer, sheetName string, headers []string) (Writer, error) {
	w := &xlsxWriter{output: output, workbook: excelize.NewFile(), sheetName: sheetName, headers: headers}
	styles := []struct {
		id    *int
		style excelize.Style
	}{
		{&w.headerStyle, excelize.Style{Font: &excelize.Font{Bold: true}}},
		{&w.textStyle, excelize.Style{NumFmt: textFormatID}},
		{&w.dayStyle, excelize.Style{CustomNumFmt: new("yyyy-mm-dd")}},
		{&w.timeStyle, excelize.Style{CustomNumFmt: new("yyyy-mm-dd hh:mm")}},
	}
	for _, entry := range styles {
		id, err := w.workbook.NewStyle(&entry.style)
		if err != nil {
			return nil, fmt.Errorf("create a cell style: %w", err)
		}
		*entry.id = id
	}
	if err := w.workbook.SetSheetName(w.workbook.GetSheetName(0), sheetName); err != nil {
		return nil, fmt.Errorf("name the worksheet %q: %w", sheetName, err)
	}
	return w, w.startSheet(sheetName)
}

func (w *xlsxWriter) startSheet(name string) (err error) {
	w.sheetCount, w.rowCount = w.sheetCount+1, 1
	if _, err := w.workbook.NewSheet(name); err != nil {
		return err
	}
	if w.stream, err = w.workbook.NewStreamWriter(name); err != nil {
		return err
	}
	if err := w.stream.SetColWidth(1, len(w.headers), columnWidth); err != nil {
		return err
	}
	if err := w.stream.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return err
	}
	cells := make([]any, len(w.headers))
	for index, header := range w.headers {
		cells[index] = excelize.Cell{StyleID: w.headerStyle, Value: header}
	}
	return w.stream.SetRow("A1", cells)
}

func (w *xlsxWriter) WriteRow(cells []any) error {
	if w.rowCount == excelize.TotalRows {
		if err := w.stream.Flush(); err != nil {
			return err
		}
		if err := w.startSheet(fmt.Sprintf("%s %d", w.sheetName, w.sheetCount+1)); err != nil {
			return err
		}
	}
	values := make([]any, len(cells))
	for index, cell := range cells {
		switch value := cell.(type) {
		case nil:
		case string:
			values[index] = excelize.Cell{StyleID: w.textStyle, Value: value}
		case decimal.Decimal:
			values[index] = value.InexactFloat64()
		case Day:
			values[index] = excelize.Cell{StyleID: w.dayStyle, Value: time.Time(value)}
		case time.Time:
			values[index] = excelize.Cell{StyleID: w.timeStyle, Value: value}
		default:
			return fmt.Errorf("cell %d has the unsupported type %T", index, cell)
		}
	}
	w.rowCount++
	return w.stream.SetRow(fmt.Sprintf("A%d", w.rowCount), values)
}

func (w *xlsxWriter) Flush() error {
	if err := w.stream.Flush(); err != nil {
		return err
	}
	return w.workbook.Write(w.output)
}

func (w *xlsxWriter) Close() error {
	return w.workbook.Close()
}
