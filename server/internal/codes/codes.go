// Package codes normalises asset and stock codes with the same results as the app's JavaScript.
package codes

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"
	"golang.org/x/text/unicode/norm"
)

// Trim removes the characters that JavaScript's trim removes. Unlike Go's set, that includes U+FEFF and not U+0085.
func Trim(text string) string {
	return strings.TrimFunc(text, func(character rune) bool {
		return character == '\uFEFF' || (unicode.IsSpace(character) && character != '\u0085')
	})
}

// Normalise returns code as it is stored: trimmed and in NFC, with its letter case.
func Normalise(code string) string {
	return norm.NFC.String(Trim(code))
}

// ToKey returns the form in which codes are compared. strings.ToLower would disagree with JavaScript's toLowerCase.
func ToKey(code string) string {
	return cases.Lower(language.Und).String(Normalise(code))
}

// ToNameKey returns the form in which the names in a spreadsheet are compared, which also ignores spacing. An iPhone
// types ’ where a computer types '.
func ToNameKey(name string) string {
	return ToKey(strings.Join(strings.Fields(strings.ReplaceAll(name, "’", "'")), " "))
}

// ToAlternateKeys returns the distinct, non-empty keys of serialNumber and then alternateCodes.
func ToAlternateKeys(serialNumber *string, alternateCodes []string) []string {
	if serialNumber != nil {
		alternateCodes = append([]string{*serialNumber}, alternateCodes...)
	}
	keys := []string{}
	for _, code := range alternateCodes {
		if key := ToKey(code); key != "" && !slices.Contains(keys, key) {
			keys = append(keys, key)
		}
	}
	return keys
}
