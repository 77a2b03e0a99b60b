package importer

import (
	"math"
	"slices"
	"strings"

	"github.com/google/uuid"

	"tagstead/server/api"
	"tagstead/server/internal/codes"
	"tagstead/server/internal/spreadsheet"
	"tagstead/server/internal/terms"
)

const (
	maxCustomFieldCount = 50
	maxCustomTextLength = 10_000
	// A longer run of digits is an order or phone number, not an amount.
	maxAmountDigitCount = 8
)

// customColumn is a column whose header is the label of a custom field.
type customColumn struct {
	index    int
	labelKey string
	// newField is added to the template of a category that lacks the label.
	newField api.FormField
	// types has the type of each field that the column can fill.
	types []api.FormFieldType
}

func (p *plan) listCustomColumns() []customColumn {
	var columns []customColumn
	for index, field := range p.fields {
		header := p.file.headers[index]
		column := customColumn{index: index, labelKey: codes.ToNameKey(header)}
		isRepeated := slices.ContainsFunc(columns, func(other customColumn) bool { return other.labelKey == column.labelKey })
		if field != api.ImportFieldCustom || isRepeated {
			continue
		}
		namesakes := p.categories.fieldsByLabel[column.labelKey]
		if len(namesakes) == 0 {
			namesakes = []api.FormField{{Label: header, Type: p.file.inferFieldType(index), Options: []string{}}}
		}
		column.newField = namesakes[0]
		column.newField.Key, column.newField.Required = uuid.NewString(), false
		for _, namesake := range namesakes {
			column.types = append(column.types, namesake.Type)
		}
		columns = append(columns, column)
	}
	return columns
}

// inferFieldType returns the narrowest type that loses nothing of any cell in a column.
func (f *file) inferFieldType(index int) api.FormFieldType {
	isDate, isNumber, isBoolean := true, true, true
	for _, row := range f.Rows {
		// An error value is refused in its row, and does not turn a column of numbers into text.
		if text := row.GetText(index); !isPlaceholder(text) && !errorValuePattern.MatchString(text) {
			isDate = isDate && f.isDateCell(row, index)
			isNumber = isNumber && f.isAmountCell(row, index)
			isBoolean = isBoolean && isBooleanWord(text)
		}
	}
	switch {
	case isDate && isNumber: // Only a column without values is both.
		return api.FormFieldTypeText
	case isDate:
		return api.FormFieldTypeDate
	case isNumber:
		return api.FormFieldTypeNumber
	case isBoolean:
		return api.FormFieldTypeBool
	default:
		return api.FormFieldTypeText
	}
}

func (f *file) isDateCell(row spreadsheet.Row, index int) bool {
	_, ok := readWithEither(row, index, dateOrders[0], dateOrders, func(row spreadsheet.Row, index int, order api.DateOrder) (string, bool) {
		return parseDate(row.GetText(index), order)
	})
	return ok && !isDigits(row.GetText(index))
}

func (f *file) isAmountCell(row spreadsheet.Row, index int) bool {
	text := row.GetText(index)
	isIdentifier := strings.HasPrefix(text, "+") || (isDigits(text) && len(text) > 1 && (text[0] == '0' || len(text) > maxAmountDigitCount))
	_, ok := readWithEither(row, index, decimalSeparators[0], decimalSeparators,
		func(row spreadsheet.Row, index int, separator api.DecimalSeparator) (any, bool) {
			return parseNumber(row.GetText(index), separator)
		})
	return ok && !isIdentifier
}

func isBooleanWord(text string) bool {
	_, ok := terms.Boolean.FindKey(text)
	return ok
}

// readCustomValues returns the values that differ from current, and the fields that the template lacks for them.
func (r *record) readCustomValues(t *template, current api.CustomValues) (changed api.CustomValues, missingFields []api.FormField) {
	changed = api.CustomValues{}
	addedValueCount := 0
	for _, column := range r.plan.customColumns {
		field, isInTemplate := t.findField(column.labelKey)
		if !isInTemplate {
			field = column.newField
		}
		if currentText, ok := current[field.Key].(string); ok && spreadsheet.CleanText(currentText) == r.GetText(column.index) {
			continue
		}
		value := r.readCustomValue(column.index, field)
		if value == nil || isSameValue(value, current[field.Key]) {
			continue
		}
		changed[field.Key] = value
		if !isInTemplate {
			missingFields = append(missingFields, field)
		}
		if current[field.Key] == nil {
			addedValueCount++
		}
		if max(len(t.Fields)+len(missingFields), len(current)+addedValueCount) > maxCustomFieldCount {
			r.refuseCell(column.index, api.ImportFieldCustom, api.RefusalReasonTooManyValues, maxCustomFieldCount)
			break
		}
	}
	return changed, missingFields
}

// isSameValue compares numbers at the precision that survives a spreadsheet.
func isSameValue(first, second any) bool {
	firstNumber, isFirstNumber := first.(float64)
	secondNumber, isSecondNumber := second.(float64)
	if isFirstNumber && isSecondNumber {
		return math.Abs(firstNumber-secondNumber) <= math.Abs(secondNumber)*5e-15
	}
	return first == second
}

// readCustomValue returns a value in the types of decoded JSON, or nil.
func (r *record) readCustomValue(index int, field api.FormField) any {
	text := r.GetText(index)
	switch field.Type {
	case api.FormFieldTypeText:
		if text != "" && !errorValuePattern.MatchString(text) && r.validateLength(index, text, maxCustomTextLength) {
			return text
		}
	case api.FormFieldTypeNumber:
		if number := r.readNumber(index); number != nil {
			return number.InexactFloat64()
		}
	case api.FormFieldTypeDate:
		if day := r.readDate(index); day != "" {
			return day
		}
	case api.FormFieldTypeBool:
		if key := r.readTerm(index, terms.Boolean); key != "" {
			return key == "true"
		}
	case api.FormFieldTypeChoice:
		key := codes.ToNameKey(text)
		if optionIndex := slices.IndexFunc(field.Options, func(option string) bool { return codes.ToNameKey(option) == key }); optionIndex >= 0 && text != "" {
			return field.Options[optionIndex]
		}
		if !isPlaceholder(text) {
			r.refuseCell(index, api.ImportFieldCustom, api.RefusalReasonInvalidChoice, 0)
		}
	}
	return nil
}
