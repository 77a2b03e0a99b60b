package importer

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/xuri/excelize/v2"

	"tagstead/server/api"
	"tagstead/server/internal/codes"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/spreadsheet"
	"tagstead/server/internal/terms"
)

// fieldsByType lists the fields that a header can match. In an asset file, the fields of a person describe the holder.
var fieldsByType = map[api.ImportType][]api.ImportField{
	api.ImportTypeAssets: {
		api.ImportFieldCode, api.ImportFieldDescription, api.ImportFieldCategory, api.ImportFieldLocation,
		api.ImportFieldSite, api.ImportFieldBuilding, api.ImportFieldCondition, api.ImportFieldStatus,
		api.ImportFieldSerialNumber, api.ImportFieldAlternateCodes, api.ImportFieldHolder, api.ImportFieldFirstName,
		api.ImportFieldLastName, api.ImportFieldStaffNumber, api.ImportFieldEmail, api.ImportFieldDueDate,
	},
	api.ImportTypePeople: {
		api.ImportFieldName, api.ImportFieldFirstName, api.ImportFieldLastName, api.ImportFieldStaffNumber, api.ImportFieldEmail,
	},
	api.ImportTypeLocations: {
		api.ImportFieldName, api.ImportFieldParent, api.ImportFieldSite, api.ImportFieldBuilding, api.ImportFieldKind,
		api.ImportFieldLatitude, api.ImportFieldLongitude,
	},
	api.ImportTypeStockItems: {
		api.ImportFieldCode, api.ImportFieldName, api.ImportFieldUnit, api.ImportFieldReorderLevel,
		api.ImportFieldQuantity, api.ImportFieldStore,
	},
}

// keyFieldsByType lists the fields that identify a record. A file needs one of them.
var keyFieldsByType = map[api.ImportType][]api.ImportField{
	api.ImportTypeAssets:     {api.ImportFieldCode},
	api.ImportTypePeople:     {api.ImportFieldName, api.ImportFieldFirstName, api.ImportFieldLastName},
	api.ImportTypeLocations:  {api.ImportFieldName, api.ImportFieldBuilding, api.ImportFieldSite},
	api.ImportTypeStockItems: {api.ImportFieldCode},
}

// file is a table whose Rows are only those below the header.
type file struct {
	*spreadsheet.Table
	headers []string
	// headerWidth is the number of cells in the header row, including empty ones.
	headerWidth int
}

func newFile(table *spreadsheet.Table, importType api.ImportType) (*file, error) {
	if !importType.Valid() {
		return nil, problem.InvalidValue("type", "must be assets, people, locations or stock_items")
	}
	if len(table.Rows) == 0 {
		return nil, problem.Invalid(api.ErrorCodeEmptyFile, "the file has no rows")
	}
	headerIndex := findHeaderRow(table.Rows[:min(len(table.Rows), spreadsheet.MaxHeaderRowCount)], fieldsByType[importType])
	header := table.Rows[headerIndex].Cells
	table.FillMergedCells(table.Rows[headerIndex].Number)
	// A report that was printed to a file repeats its header on each page.
	table.Rows = slices.DeleteFunc(table.Rows[headerIndex+1:], func(row spreadsheet.Row) bool { return slices.Equal(row.Cells, header) })
	if len(table.Rows) > spreadsheet.MaxRowCount {
		return nil, spreadsheet.ErrTooManyRows
	}

	width := getUsedWidth(header)
	if table.IsWorkbook() {
		for _, row := range table.Rows {
			width = max(width, getUsedWidth(row.Cells))
		}
	}
	headers := make([]string, width)
	for index := range headers {
		headers[index], _ = excelize.ColumnNumberToName(index + 1)
		if index < len(header) && header[index] != "" {
			headers[index] = truncateText(strings.Join(strings.Fields(header[index]), " "), maxNameLength)
		}
	}
	return &file{Table: table, headers: headers, headerWidth: max(width, len(header))}, nil
}

func getUsedWidth(cells []string) int {
	width := len(cells)
	for width > 0 && cells[width-1] == "" {
		width--
	}
	return width
}

// findHeaderRow returns the first row that matches the most fields. Without two matches, it is the first row that
// is wider than a title.
func findHeaderRow(rows []spreadsheet.Row, fields []api.ImportField) int {
	matchCounts, filledCounts := make([]int, len(rows)), make([]int, len(rows))
	for index, row := range rows {
		for _, cell := range row.Cells {
			if cell == "" {
				continue
			}
			filledCounts[index]++
			if slices.ContainsFunc(fields, func(field api.ImportField) bool { return getHeaderRank(field, cell) >= 0 }) {
				matchCounts[index]++
			}
		}
	}
	bestMatchCount, largestFilledCount := slices.Max(matchCounts), slices.Max(filledCounts)
	if bestMatchCount >= min(2, largestFilledCount) {
		return slices.Index(matchCounts, bestMatchCount)
	}
	return slices.IndexFunc(filledCounts, func(count int) bool { return count*2 > largestFilledCount })
}

func getHeaderRank(field api.ImportField, header string) int {
	if len(header) > maxNameLength {
		return -1
	}
	return terms.Header.GetRank(string(field), header)
}

func listAvailableFields(importType api.ImportType) []api.ImportField {
	fields := slices.Clone(fieldsByType[importType])
	if importType == api.ImportTypeAssets {
		fields = append(fields, api.ImportFieldCustom)
	}
	return append(fields, api.ImportFieldIgnored)
}

// chooseFields returns the field of each column: the request's, or else those that match the headers.
func (f *file) chooseFields(request Request, isCustomLabel func(header string) bool) ([]api.ImportField, error) {
	if chosen := request.Options.Fields; chosen != nil {
		if len(*chosen) != len(f.headers) {
			return nil, problem.InvalidValue("fields", fmt.Sprintf("must have %d entries, one per column", len(f.headers)))
		}
		return *chosen, validateFields(*chosen, request.Options.Type)
	}

	fields := make([]api.ImportField, len(f.headers))
	for header, field := range request.FieldsByHeader {
		index := slices.IndexFunc(f.headers, func(candidate string) bool { return codes.ToNameKey(candidate) == codes.ToNameKey(header) })
		if index < 0 {
			return nil, problem.InvalidValue("header", fmt.Sprintf("%q must be one of %q", header, f.headers))
		}
		fields[index] = field
	}
	for _, match := range f.listMatches(request.Options.Type) {
		// A custom field's label outranks a synonym, so that an exported register maps back to the same fields.
		isOutranked := match.rank > 0 && isCustomLabel(f.headers[match.index])
		if fields[match.index] == "" && !slices.Contains(fields, match.field) && !isOutranked {
			fields[match.index] = match.field
		}
	}
	for index, header := range f.headers {
		if fields[index] == "" && (isCustomLabel(header) || request.AddsCustomFields) {
			fields[index] = api.ImportFieldCustom
		}
		fields[index] = cmp.Or(fields[index], api.ImportFieldIgnored)
	}
	return fields, validateFields(fields, request.Options.Type)
}

type headerMatch struct {
	index int
	field api.ImportField
	rank  int
}

// listMatches returns the best matches first.
func (f *file) listMatches(importType api.ImportType) []headerMatch {
	var matches []headerMatch
	for index, header := range f.headers {
		for _, field := range fieldsByType[importType] {
			if rank := getHeaderRank(field, header); rank >= 0 {
				matches = append(matches, headerMatch{index, field, rank})
			}
		}
	}
	// "Barcode" is an alternate code only when another column is the code.
	getOrder := func(match headerMatch) int {
		if match.field == api.ImportFieldCode {
			return 0
		}
		return 1
	}
	slices.SortStableFunc(matches, func(first, second headerMatch) int {
		return cmp.Or(getOrder(first)-getOrder(second), first.rank-second.rank)
	})
	return matches
}

func validateFields(fields []api.ImportField, importType api.ImportType) error {
	availableFields := listAvailableFields(importType)
	for index, field := range fields {
		if !slices.Contains(availableFields, field) {
			return problem.InvalidValue("fields", fmt.Sprintf("has %q, which is not one of %v", field, availableFields))
		}
		if slices.Contains(fieldsByType[importType], field) && slices.Index(fields, field) < index {
			return problem.InvalidValue("fields", fmt.Sprintf("has %q for more than one column", field))
		}
	}
	return nil
}

// findMissingField returns the main key field when no column identifies a record.
func findMissingField(fields []api.ImportField, importType api.ImportType) *api.ImportField {
	keyFields := keyFieldsByType[importType]
	if slices.ContainsFunc(keyFields, func(field api.ImportField) bool { return slices.Contains(fields, field) }) {
		return nil
	}
	return new(keyFields[0])
}

func (f *file) describeColumns(fields []api.ImportField) []api.ImportColumn {
	columns := make([]api.ImportColumn, len(f.headers))
	for index, header := range f.headers {
		columns[index] = api.ImportColumn{Header: header, Field: fields[index]}
		if rowIndex := slices.IndexFunc(f.Rows, func(row spreadsheet.Row) bool { return row.GetText(index) != "" }); rowIndex >= 0 {
			columns[index].Sample = f.describeCell(f.Rows[rowIndex], index).Value
		}
	}
	return columns
}

// describeCell describes the whole row when index is negative.
func (f *file) describeCell(row spreadsheet.Row, index int) api.ImportCell {
	const maxValueLength = 100
	cell := api.ImportCell{Row: row.Number, Value: truncateText(row.GetText(index), maxValueLength)}
	if index >= 0 && index < len(f.headers) {
		cell.Column = f.headers[index]
	}
	return cell
}

// findEncodingSample returns the first cell, or else header, that reads differently in another code page.
func (f *file) findEncodingSample() *api.ImportCell {
	isAffected := func(text string) bool {
		return strings.ContainsFunc(text, func(character rune) bool { return character > unicode.MaxASCII })
	}
	for _, row := range f.Rows {
		if index := slices.IndexFunc(row.Cells, isAffected); index >= 0 {
			return new(f.describeCell(row, index))
		}
	}
	if index := slices.IndexFunc(f.headers, isAffected); index >= 0 {
		return &api.ImportCell{Row: 1, Column: f.headers[index], Value: f.headers[index]}
	}
	return nil
}

func truncateText(text string, maxLength int) string {
	if utf8.RuneCountInString(text) <= maxLength {
		return text
	}
	return string([]rune(text)[:maxLength-1]) + "…"
}
