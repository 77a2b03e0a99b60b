package assets

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/api"
	"tagstead/server/api/cases"
	"tagstead/server/internal/assets/assetsdb"
	"tagstead/server/internal/contract"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/synctable"
)

type movementCases struct {
	BaseAsset synctable.Values `json:"base_asset"`
	Stamp     synctable.Values
	Cases     []struct {
		Name              string
		Asset, Payload    synctable.Values
		ExpectedAsset     synctable.Values `json:"expected_asset"`
		ExpectedMovement  synctable.Values `json:"expected_movement"`
		ExpectedErrorCode api.ErrorCode    `json:"expected_error_code"`
	}
}

func TestSharedMovementCases(t *testing.T) {
	caseFile := cases.Load[movementCases](t, "movements.json")
	for _, testCase := range caseFile.Cases {
		t.Run(testCase.Name, func(t *testing.T) {
			before := convertJSON[assetsdb.Asset](t, synctable.Merge(caseFile.BaseAsset, testCase.Asset))
			movement := convertJSON[Movement](t, synctable.Merge(caseFile.Stamp, testCase.Payload))

			after, err := transitionAsset(before, movement)

			if testCase.ExpectedErrorCode != "" {
				require.Error(t, err)
				assert.Equal(t, testCase.ExpectedErrorCode, problem.From(err).Code)
				return
			}
			require.NoError(t, err)
			assert.Subset(t, toWireFormat(t, after), testCase.ExpectedAsset)
			assert.Subset(t, toWireFormat(t, buildMovementRow(before, after, movement, 1)), testCase.ExpectedMovement)
		})
	}
}

func convertJSON[T any](t *testing.T, source any) T {
	t.Helper()
	encoded, err := json.Marshal(source)
	require.NoError(t, err)
	var target T
	require.NoError(t, json.Unmarshal(encoded, &target))
	return target
}

func toWireFormat(t *testing.T, row any) synctable.Values {
	t.Helper()
	values := convertJSON[synctable.Values](t, row)
	for field, value := range values {
		text, _ := value.(string)
		if timestamp, err := time.Parse(time.RFC3339, text); err == nil {
			values[field] = contract.FormatTime(timestamp)
		}
	}
	return values
}
