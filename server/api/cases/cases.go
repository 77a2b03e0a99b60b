// Package cases holds the test cases of the rules that exist in both Go and TypeScript.
package cases

import (
	"embed"
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"
)

//go:embed *.json
var files embed.FS

// Load decodes the case file with the given name.
func Load[T any](t testing.TB, name string) T {
	t.Helper()
	content, err := files.ReadFile(name)
	require.NoError(t, err)
	var decoded T
	require.NoError(t, json.Unmarshal(content, &decoded))
	return decoded
}
