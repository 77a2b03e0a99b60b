package importer

import (
	"regexp"
	"strings"
	"unicode"

	"github.com/shopspring/decimal"
	"golang.org/x/text/width"

	"tagstead/server/api"
)

const (
	maxNumberLength = 64
	// maxExactDigitCount is the precision of a number in a spreadsheet.
	maxExactDigitCount = 15
)

var (
	// The integer part is plain, or grouped in threes or in the Indian way.
	numberPatterns = map[api.DecimalSeparator]*regexp.Regexp{
		api.DecimalSeparatorPoint: regexp.MustCompile(`^[-+]?(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d+)?$`),
		api.DecimalSeparatorComma: regexp.MustCompile(`^[-+]?(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?$`),
	}
	// Spaces and apostrophes between digits can only group thousands.
	spacedGroupsPattern = regexp.MustCompile(`^[-+]?\d{1,3}([\p{Zs}'’]\d{3})+([.,]\d+)?$`)
	storedNumberPattern = regexp.MustCompile(`^-?\d+(\.\d+)?([Ee][-+]?\d{1,2})?$`)
	// scientificPattern stops at the exponent 9, because a larger one is a damaged code more often than an amount.
	scientificPattern = regexp.MustCompile(`^-?\d([.,]\d+)?[Ee][-+]0?\d$`)
	// damagedCodePattern matches what a spreadsheet leaves of a long number, such as 8.93901E+18.
	damagedCodePattern = regexp.MustCompile(`^\d([.,]\d+)?[Ee]\+\d+$`)
	// amountFormatPattern matches an integer in a worksheet's amount format, such as 12,345 or 12345.00.
	amountFormatPattern = regexp.MustCompile(`^(\d{1,3}(,\d{3})+(\.0+)?|\d+\.0+)$`)
)

// parseNumber reads a number as a person writes it, with thousands separators or a currency symbol.
func parseNumber(text string, separator api.DecimalSeparator) (decimal.Decimal, bool) {
	if len(text) > maxNumberLength {
		return decimal.Zero, false
	}
	if inner, ok := strings.CutPrefix(text, "("); ok && strings.HasSuffix(inner, ")") {
		text = "-" + strings.TrimSuffix(inner, ")")
	}
	text = removeCharacters(text, func(character rune) bool { return unicode.Is(unicode.Sc, character) })
	text = strings.TrimSpace(strings.ReplaceAll(width.Fold.String(text), "−", "-"))
	if scientificPattern.MatchString(text) {
		return parseStoredNumber(strings.Replace(text, ",", ".", 1))
	}
	if spacedGroupsPattern.MatchString(text) {
		text = removeCharacters(text, func(character rune) bool { return !strings.ContainsRune("0123456789.,-", character) })
	}
	if !numberPatterns[separator].MatchString(text) {
		return decimal.Zero, false
	}
	if separator == api.DecimalSeparatorComma {
		text = strings.ReplaceAll(strings.ReplaceAll(text, ".", ""), ",", ".")
	}
	number, err := decimal.NewFromString(strings.ReplaceAll(text, ",", ""))
	return number, err == nil
}

// parseStoredNumber reads the value of a worksheet's numeric cell, without the noise of binary floating point.
func parseStoredNumber(text string) (decimal.Decimal, bool) {
	if len(text) > maxNumberLength || !storedNumberPattern.MatchString(text) {
		return decimal.Zero, false
	}
	number, err := decimal.NewFromString(text)
	if excessDigits := number.NumDigits() - maxExactDigitCount; excessDigits > 0 {
		number = number.Round(-number.Exponent() - int32(excessDigits))
	}
	return number, err == nil
}

func removeCharacters(text string, isRemoved func(rune) bool) string {
	return strings.Map(func(character rune) rune {
		if isRemoved(character) {
			return -1
		}
		return character
	}, text)
}
