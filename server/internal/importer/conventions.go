package importer

import (
	"regexp"
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"tagstead/server/api"
	"tagstead/server/internal/spreadsheet"
)

var (
	dateOrders        = [2]api.DateOrder{api.DateOrderDayFirst, api.DateOrderMonthFirst}
	decimalSeparators = [2]api.DecimalSeparator{api.DecimalSeparatorPoint, api.DecimalSeparatorComma}
	// placeholders stand for an empty cell in a column that does not hold free text.
	placeholders = []string{
		"", "-", "--", "–", "—", "?", "n/a", "n.a.", "na", "#n/a", "null", "none", "unknown", "tbc", "tbd",
		"s/o", "néant", "aucun", "aucune", "inconnu", "n/d", "s/n", "ninguno", "ninguna", "desconocido",
	}
	// errorValuePattern matches the result of a failed formula, such as #N/A, #DIV/0!, #NAME? or NaN.
	errorValuePattern = regexp.MustCompile(`^(#[\pL/0¡¿]+[!?]|#N/[AD]|NaN)$`)
)

func isPlaceholder(text string) bool {
	return slices.Contains(placeholders, strings.ToLower(text))
}

// readDate returns a cell as YYYY-MM-DD.
func (f *file) readDate(row spreadsheet.Row, index int, order api.DateOrder) (string, bool) {
	if day, ok := parseSerialDate(row.GetStoredValue(index), f.IsDate1904); ok {
		return day, true
	}
	return parseDate(row.GetText(index), order)
}

func (f *file) readNumber(row spreadsheet.Row, index int, separator api.DecimalSeparator) (decimal.Decimal, bool) {
	if f.IsWorkbook() && !row.IsTextNumber(index) {
		if number, ok := parseStoredNumber(row.GetStoredValue(index)); ok {
			return number, true
		}
	}
	return parseNumber(row.GetText(index), separator)
}

// inferConvention returns which of two conventions the cells of columns follow. A cell that is valid under only one
// is evidence for it. ambiguousCell is a cell that reads differently under each, when the evidence does not decide.
func inferConvention[Convention any](
	f *file, columns []int, conventions [2]Convention, read func(spreadsheet.Row, int, Convention) (string, bool),
) (convention Convention, ambiguousCell *api.ImportCell) {
	var hasFirstEvidence, hasSecondEvidence bool
	for _, row := range f.Rows {
		for _, index := range columns {
			first, isFirstValid := read(row, index, conventions[0])
			second, isSecondValid := read(row, index, conventions[1])
			hasFirstEvidence = hasFirstEvidence || (isFirstValid && !isSecondValid)
			hasSecondEvidence = hasSecondEvidence || (isSecondValid && !isFirstValid)
			if isFirstValid && isSecondValid && first != second && ambiguousCell == nil {
				ambiguousCell = new(f.describeCell(row, index))
			}
		}
	}
	switch {
	case hasFirstEvidence == hasSecondEvidence:
		return conventions[0], ambiguousCell
	case hasFirstEvidence:
		return conventions[0], nil
	default:
		return conventions[1], nil
	}
}

// chooseConventions sets the date order and the decimal separator from the options, or else from the file.
func (p *plan) chooseConventions() {
	var dateColumns, numberColumns []int
	for index, field := range p.fields {
		switch field {
		case api.ImportFieldDueDate:
			dateColumns = append(dateColumns, index)
		case api.ImportFieldQuantity, api.ImportFieldReorderLevel:
			numberColumns = append(numberColumns, index)
		default:
		}
	}
	for _, column := range p.customColumns {
		if slices.Contains(column.types, api.FormFieldTypeDate) {
			dateColumns = append(dateColumns, column.index)
		}
		if slices.Contains(column.types, api.FormFieldTypeNumber) {
			numberColumns = append(numberColumns, column.index)
		}
	}

	p.dateOrder, p.report.AmbiguousDate = inferConvention(p.file, dateColumns, dateOrders, p.file.readDate)
	p.decimalSeparator, p.report.AmbiguousNumber = inferConvention(p.file, numberColumns, decimalSeparators,
		func(row spreadsheet.Row, index int, separator api.DecimalSeparator) (string, bool) {
			number, ok := p.file.readNumber(row, index, separator)
			return number.String(), ok
		})
	if order := p.request.Options.DateOrder; order != nil {
		p.dateOrder = *order
	}
	if separator := p.request.Options.DecimalSeparator; separator != nil {
		p.decimalSeparator = *separator
	}
}

// readWithEither reads a cell under the preferred convention, or else under the only one in which it is valid.
func readWithEither[Convention, Value any](
	row spreadsheet.Row, index int, preferred Convention, conventions [2]Convention,
	read func(spreadsheet.Row, int, Convention) (Value, bool),
) (value Value, ok bool) {
	for _, convention := range []Convention{preferred, conventions[0], conventions[1]} {
		if value, ok = read(row, index, convention); ok {
			break
		}
	}
	return value, ok
}
