package spreadsheet

import (
	"archive/zip"
	"bytes"
	"fmt"
	"regexp"
	"slices"

	"github.com/xuri/excelize/v2"
)

// mergedRange is the first column of a merged range that spans several rows.
type mergedRange struct {
	columnIndex, firstRowNumber, lastRowNumber int
}

var mergeCellPattern = regexp.MustCompile(`^(?:\w+:)?mergeCell\s+ref="(\w+):(\w+)"`)

// FillMergedCells repeats the value of each merged cell below the row headerNumber in the rows that it spans.
func (t *Table) FillMergedCells(headerNumber int) {
	for _, merged := range t.mergedRanges {
		first, isFound := slices.BinarySearchFunc(t.Rows, merged.firstRowNumber, func(row Row, number int) int {
			return row.Number - number
		})
		if !isFound || merged.firstRowNumber <= headerNumber || t.Rows[first].GetText(merged.columnIndex) == "" {
			continue
		}
		// The first filled cell ends the range, which also bounds the work that overlapping ranges cause.
		for index := first + 1; index < len(t.Rows) && t.Rows[index].Number <= merged.lastRowNumber; index++ {
			if t.Rows[index].GetText(merged.columnIndex) != "" {
				break
			}
			t.Rows[index].copyCell(t.Rows[first], merged.columnIndex)
		}
	}
}

func (r *Row) copyCell(source Row, index int) {
	if r.StoredCells == nil {
		r.StoredCells = slices.Clone(r.Cells)
	}
	r.Cells = setCell(r.Cells, index, source.GetText(index))
	r.StoredCells = setCell(r.StoredCells, index, source.GetStoredValue(index))
	if source.IsTextNumber(index) {
		r.textNumberIndexes = append(r.textNumberIndexes, index)
	}
}

func setCell(cells []string, index int, value string) []string {
	cells = append(cells, make([]string, max(0, index+1-len(cells)))...)
	cells[index] = value
	return cells
}

func readMergedRanges(archive *zip.Reader, sheet string) (ranges []mergedRange, err error) {
	err = scanTags(archive, sheet, func(tag []byte) {
		if merged, isVertical := parseMergeCell(tag); isVertical && len(ranges) < maxMergedRangeCount {
			ranges = append(ranges, merged)
		}
	})
	if len(ranges) == maxMergedRangeCount {
		return nil, fmt.Errorf("it has %d or more merged ranges", maxMergedRangeCount)
	}
	return ranges, err
}

func parseMergeCell(tag []byte) (merged mergedRange, isVertical bool) {
	if !bytes.Contains(tag, []byte("mergeCell")) {
		return mergedRange{}, false
	}
	match := mergeCellPattern.FindSubmatch(tag)
	if match == nil {
		return mergedRange{}, false
	}
	column, firstRow, firstErr := excelize.CellNameToCoordinates(string(match[1]))
	_, lastRow, lastErr := excelize.CellNameToCoordinates(string(match[2]))
	return mergedRange{column - 1, firstRow, lastRow}, firstErr == nil && lastErr == nil && lastRow > firstRow
}
