package spreadsheet

import (
	"archive/zip"
	"bytes"
	"regexp"
	"slices"

	"github.com/xuri/excelize/v2"
)

var (
	// pointedNumberPattern matches a number whose point may group thousands.
	pointedNumberPattern = regexp.MustCompile(`^-?[1-9]\d{0,2}\.\d{3}$`)
	textTypePattern      = regexp.MustCompile(`\st="(s|str|inlineStr)"`)
)

// IsTextNumber reports whether a worksheet stores a cell such as 1.250 as text, so that its point may group thousands.
func (r Row) IsTextNumber(index int) bool {
	return slices.Contains(r.textNumberIndexes, index)
}

// markTextNumbers reads the type of each cell whose meaning depends on it.
func markTextNumbers(archive *zip.Reader, table *Table) error {
	type position struct{ rowIndex, columnIndex int }
	positionsByName := map[string]position{}
	for rowIndex, row := range table.Rows {
		for columnIndex, cell := range row.Cells {
			if pointedNumberPattern.MatchString(cell) {
				name, _ := excelize.CoordinatesToCellName(columnIndex+1, row.Number)
				positionsByName[name] = position{rowIndex, columnIndex}
			}
		}
	}
	if len(positionsByName) == 0 {
		return nil
	}
	return scanTags(archive, table.Sheet, func(tag []byte) {
		_, attributes, _ := bytes.Cut(tag, []byte(` r="`))
		name, _, _ := bytes.Cut(attributes, []byte(`"`))
		if cell, ok := positionsByName[string(name)]; ok && textTypePattern.Match(tag) {
			row := &table.Rows[cell.rowIndex]
			row.textNumberIndexes = append(row.textNumberIndexes, cell.columnIndex)
		}
	})
}
