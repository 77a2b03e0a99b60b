package pull

import (
	"encoding/base64"
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tagstead/server/api"
	"tagstead/server/internal/problem"
)

// FuzzResolveCursor checks that any cursor is either refused with 400 or 410, or gives a page whose cursor resumes it.
func FuzzResolveCursor(f *testing.F) {
	const latestRevision = 100
	start := cursor{Epoch: 1, Role: api.RoleOfficer, Stream: api.SyncStreamState}
	const prefix = `{"epoch": 1, "role": "officer", "stream": "state", "revision": 7`
	f.Add(prefix+`}`, "")
	f.Add(prefix+`, "pass": {"end_revision": 9, "last_table": "assets", "last_revision": 8, "sent_count": 1, "total_count": 2}}`, "")
	f.Add(prefix+`, "pass": {}}`, "")
	f.Add("", "not base64")

	f.Fuzz(func(t *testing.T, cursorJSON, suffix string) {
		position, err := resolveCursor(base64.RawURLEncoding.EncodeToString([]byte(cursorJSON))+suffix, start, latestRevision)
		if err != nil {
			require.Contains(t, []int{http.StatusBadRequest, http.StatusGone}, problem.From(err).Status)
			return
		}
		require.Equal(t, start, cursor{Epoch: position.Epoch, Role: position.Role, Stream: position.Stream})
		require.LessOrEqual(t, position.Revision, int64(latestRevision))

		encodedPage, err := newPageBuilder().encodePage(position, false)
		require.NoError(t, err)
		var page api.SyncPage
		require.NoError(t, json.Unmarshal(encodedPage, &page))
		resumed, err := resolveCursor(page.Cursor, start, latestRevision)
		require.NoError(t, err)
		require.Equal(t, position, resumed)
	})
}
