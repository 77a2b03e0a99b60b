package assets_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/api"
	"tagstead/server/api/cases"
	"tagstead/server/internal/assets"
	"tagstead/server/internal/problem"
)

type customValueCases struct {
	Fields     []api.FormField
	Validation []struct {
		Name          string
		Values        api.CustomValues
		ExpectedError *api.Problem `json:"expected_error"`
	}
	Merge []struct {
		Name                     string
		Current, Patch, Expected api.CustomValues
	}
}

func TestSharedCustomValueValidationCases(t *testing.T) {
	caseFile := cases.Load[customValueCases](t, "custom-values.json")
	for _, testCase := range caseFile.Validation {
		t.Run(testCase.Name, func(t *testing.T) {
			err := assets.ValidateCustomValues(caseFile.Fields, testCase.Values)

			if testCase.ExpectedError == nil {
				assert.NoError(t, err)
				return
			}
			require.Error(t, err)
			assert.Equal(t, testCase.ExpectedError.ErrorCode, problem.From(err).Code)
			assert.Equal(t, *testCase.ExpectedError.Field, problem.From(err).Members["field"])
		})
	}
}

func TestSharedCustomValueMergeCases(t *testing.T) {
	for _, testCase := range cases.Load[customValueCases](t, "custom-values.json").Merge {
		t.Run(testCase.Name, func(t *testing.T) {
			assert.Equal(t, testCase.Expected, assets.MergeCustomValues(testCase.Current, testCase.Patch))
		})
	}
}
