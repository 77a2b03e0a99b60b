package spreadsheet

import (
	"archive/zip"
	"bufio"
	"bytes"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"path"
	"regexp"
	"slices"
	"strings"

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
}

func setCell(cells []string, index int, value string) []string {
	cells = append(cells, make([]string, max(0, index+1-len(cells)))...)
	cells[index] = value
	return cells
}

// readMergedRanges scans the worksheet's tags, because excelize's GetMergeCells loads every cell into memory.
func readMergedRanges(archive *zip.Reader, sheet string) ([]mergedRange, error) {
	worksheetPath, err := findWorksheetPath(archive, sheet)
	if err != nil {
		return nil, err
	}
	worksheet, err := archive.Open(worksheetPath)
	if err != nil {
		return nil, err
	}
	defer worksheet.Close()

	var ranges []mergedRange
	for reader := bufio.NewReader(worksheet); len(ranges) < maxMergedRangeCount; {
		tag, err := reader.ReadSlice('<')
		if errors.Is(err, io.EOF) {
			return ranges, nil
		}
		if err != nil && !errors.Is(err, bufio.ErrBufferFull) {
			return nil, err
		}
		if merged, isVertical := parseMergeCell(tag); isVertical {
			ranges = append(ranges, merged)
		}
	}
	return nil, fmt.Errorf("it has %d or more merged ranges", maxMergedRangeCount)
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

func findWorksheetPath(archive *zip.Reader, sheet string) (string, error) {
	var workbook struct {
		Sheets []struct {
			Name           string `xml:"name,attr"`
			RelationshipID string `xml:"id,attr"`
		} `xml:"sheets>sheet"`
	}
	var relationships struct {
		Items []struct {
			ID     string `xml:"Id,attr"`
			Target string `xml:"Target,attr"`
		} `xml:"Relationship"`
	}
	err := errors.Join(
		decodeEntry(archive, "xl/workbook.xml", &workbook),
		decodeEntry(archive, "xl/_rels/workbook.xml.rels", &relationships),
	)
	if err != nil {
		return "", err
	}
	for _, entry := range workbook.Sheets {
		for _, relationship := range relationships.Items {
			if entry.Name == sheet && entry.RelationshipID == relationship.ID {
				return path.Join("xl", strings.TrimPrefix(relationship.Target, "/xl/")), nil
			}
		}
	}
	return "", fmt.Errorf("sheet %q has no worksheet", sheet)
}

func decodeEntry(archive *zip.Reader, name string, target any) error {
	entry, err := archive.Open(name)
	if err != nil {
		return err
	}
	defer entry.Close()
	return xml.NewDecoder(entry).Decode(target)
}
