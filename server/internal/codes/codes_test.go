package codes_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tagstead/server/api/cases"
	"tagstead/server/internal/codes"
)

type caseFile struct {
	Codes []struct {
		Name         string
		Input        string
		ExpectedCode string `json:"expected_code"`
		ExpectedKey  string `json:"expected_key"`
	}
	AlternateKeys []struct {
		Name           string
		SerialNumber   *string  `json:"serial_number"`
		AlternateCodes []string `json:"alternate_codes"`
		ExpectedKeys   []string `json:"expected_keys"`
	} `json:"alternate_keys"`
}

func TestSharedCodeCases(t *testing.T) {
	for _, testCase := range cases.Load[caseFile](t, "codes.json").Codes {
		t.Run(testCase.Name, func(t *testing.T) {
			assert.Equal(t, testCase.ExpectedCode, codes.Normalise(testCase.Input))
			assert.Equal(t, testCase.ExpectedKey, codes.ToKey(testCase.Input))
		})
	}
}

func TestSharedAlternateKeyCases(t *testing.T) {
	for _, testCase := range cases.Load[caseFile](t, "codes.json").AlternateKeys {
		t.Run(testCase.Name, func(t *testing.T) {
			assert.Equal(t, testCase.ExpectedKeys, codes.ToAlternateKeys(testCase.SerialNumber, testCase.AlternateCodes))
		})
	}
}
