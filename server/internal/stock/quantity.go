package stock

import (
	"github.com/shopspring/decimal"

	"tagstead/server/api"
	"tagstead/server/internal/problem"
)

const (
	integerDigitCount = 12
	decimalPlaceCount = 3
	// maxLiteralLength also bounds the exponent: comparing decimals takes time that grows with both.
	maxLiteralLength = 64
)

var quantityUpperBound = decimal.New(1, integerDigitCount)

// ParseQuantity reads a quantity of zero or more. field names it in the invalid_quantity refusal.
func ParseQuantity(field string, literal api.Quantity) (decimal.Decimal, error) {
	if len(literal) > maxLiteralLength {
		return decimal.Zero, newQuantityError(field, "must have at most 12 digits and 3 decimal places")
	}
	quantity, err := decimal.NewFromString(literal.String())
	switch {
	case err != nil:
		return decimal.Zero, newQuantityError(field, "must be a decimal number")
	case quantity.IsZero():
		return decimal.Zero, nil
	case quantity.IsNegative():
		return decimal.Zero, newQuantityError(field, "must not be negative")
	case quantity.Exponent() < -maxLiteralLength || !quantity.Truncate(decimalPlaceCount).Equal(quantity):
		return decimal.Zero, newQuantityError(field, "must have at most 3 decimal places").With("limit", decimalPlaceCount)
	case quantity.Exponent() > integerDigitCount || quantity.GreaterThanOrEqual(quantityUpperBound):
		return decimal.Zero, newTooLargeError(field)
	}
	return quantity, nil
}

func parsePositiveQuantity(field string, literal api.Quantity) (decimal.Decimal, error) {
	quantity, err := ParseQuantity(field, literal)
	if err == nil && quantity.IsZero() {
		return quantity, newQuantityError(field, "must be greater than 0")
	}
	return quantity, err
}

func formatQuantity(quantity decimal.Decimal) api.Quantity {
	return api.Quantity(quantity.String())
}

func newTooLargeError(field string) *problem.Error {
	return newQuantityError(field, "must have at most 12 digits before the decimal point").With("limit", integerDigitCount)
}

func newQuantityError(field, requirement string) *problem.Error {
	return problem.Invalid(api.ErrorCodeInvalidQuantity, "%s %s", field, requirement).With("field", field)
}
