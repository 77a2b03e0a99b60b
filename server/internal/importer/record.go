package importer

import (
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/shopspring/decimal"

	"tagstead/server/api"
	"tagstead/server/internal/spreadsheet"
	"tagstead/server/internal/stock"
	"tagstead/server/internal/terms"
)

// The limits of the Code and Name schemas.
const (
	maxCodeLength = 128
	maxNameLength = 500
)

// record reads the cells of one row and collects its refusals. An empty or refused cell reads as a zero value.
type record struct {
	spreadsheet.Row
	plan     *plan
	refusals []api.ImportRefusal
}

// getIndex returns the column of field, or -1.
func (r *record) getIndex(field api.ImportField) int {
	return slices.Index(r.plan.fields, field)
}

func (r *record) isRefused() bool {
	return len(r.refusals) > 0
}

func (r *record) refuse(field api.ImportField, reason api.RefusalReason) {
	r.refuseCell(r.getIndex(field), field, reason, 0)
}

// refuseCell keeps the first reason for each cell. limit is 0 for a reason that has none.
func (r *record) refuseCell(index int, field api.ImportField, reason api.RefusalReason, limit int) {
	cell := r.plan.file.describeCell(r.Row, index)
	if !slices.ContainsFunc(r.refusals, func(other api.ImportRefusal) bool { return other.Cell == cell && other.Field == field }) {
		r.refusals = append(r.refusals, api.ImportRefusal{Cell: cell, Field: field, Reason: reason, Limit: nilIfZero(limit)})
	}
}

func (r *record) requireValue(field api.ImportField, value string) {
	if value == "" {
		r.refuse(field, api.RefusalReasonMissingValue)
	}
}

func (r *record) validateLength(index int, text string, maxLength int) bool {
	isValid := utf8.RuneCountInString(text) <= maxLength
	if !isValid {
		r.refuseCell(index, r.plan.fields[index], api.RefusalReasonTooLong, maxLength)
	}
	return isValid
}

// readText reads the error value of a formula as an empty cell, so that it replaces nothing.
func (r *record) readText(field api.ImportField, maxLength int) string {
	index := r.getIndex(field)
	if text := r.GetText(index); !errorValuePattern.MatchString(text) && r.validateLength(index, text, maxLength) {
		return text
	}
	return ""
}

// readName is readText for the name of another record, where a placeholder means none.
func (r *record) readName(field api.ImportField) string {
	if name := r.readText(field, maxNameLength); !isPlaceholder(name) {
		return name
	}
	return ""
}

// readCode refuses scientific notation and reads a placeholder as an empty cell, unless isKnown reports that a
// record has exactly this code.
func (r *record) readCode(field api.ImportField, isKnown func(code string) bool) string {
	code, stored := r.readText(field, maxCodeLength), r.GetStoredValue(r.getIndex(field))
	isDisplayDamaged := damagedCodePattern.MatchString(code)
	if (isDisplayDamaged || amountFormatPattern.MatchString(code)) && isDigits(stored) && len(stored) <= maxExactDigitCount {
		return stored
	}
	if isPlaceholder(code) && !isKnown(code) {
		return ""
	}
	if (isDisplayDamaged || damagedCodePattern.MatchString(stored)) && !isKnown(code) {
		r.refuse(field, api.RefusalReasonDamagedCode)
		return ""
	}
	return code
}

// readTerm returns the key in group of a cell's word.
func (r *record) readTerm(index int, group terms.Group) string {
	text := r.GetText(index)
	if isPlaceholder(text) {
		return ""
	}
	key, ok := group.FindKey(text)
	if !ok {
		r.refuseCell(index, r.plan.fields[index], api.RefusalReasonInvalidChoice, 0)
	}
	return key
}

// readDate returns YYYY-MM-DD.
func (r *record) readDate(index int) string {
	if isPlaceholder(r.GetText(index)) {
		return ""
	}
	day, ok := readWithEither(r.Row, index, r.plan.dateOrder, dateOrders, r.plan.file.readDate)
	if !ok {
		r.refuseCell(index, r.plan.fields[index], api.RefusalReasonInvalidDate, 0)
		return ""
	}
	return day
}

func (r *record) readNumber(index int) *decimal.Decimal {
	if isPlaceholder(r.GetText(index)) {
		return nil
	}
	number, ok := readWithEither(r.Row, index, r.plan.decimalSeparator, decimalSeparators, r.plan.file.readNumber)
	if !ok {
		r.refuseCell(index, r.plan.fields[index], api.RefusalReasonInvalidNumber, 0)
		return nil
	}
	return &number
}

func (r *record) readQuantity(field api.ImportField) *decimal.Decimal {
	number := r.readNumber(r.getIndex(field))
	if number == nil {
		return nil
	}
	quantity, err := stock.ParseQuantity(string(field), api.Quantity(number.String()))
	if err != nil {
		r.refuse(field, api.RefusalReasonInvalidQuantity)
		return nil
	}
	return &quantity
}

// readCoordinate takes either separator as the decimal one, because a coordinate has no thousands.
func (r *record) readCoordinate(field api.ImportField, maxDegrees int64) *float64 {
	text := r.GetStoredValue(r.getIndex(field))
	if isPlaceholder(text) {
		return nil
	}
	degrees, ok := parseStoredNumber(strings.NewReplacer(",", ".", "−", "-", "+", "", "°", "").Replace(text))
	if !ok || degrees.Abs().GreaterThan(decimal.NewFromInt(maxDegrees)) {
		r.refuse(field, api.RefusalReasonInvalidCoordinate)
		return nil
	}
	return new(degrees.InexactFloat64())
}
