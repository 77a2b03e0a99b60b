package pull

import (
	"encoding/base64"
	"encoding/json"
	"net/http"

	"github.com/google/uuid"

	"tagstead/server/api"
	"tagstead/server/internal/problem"
)

// cursor is the progress of one device in one stream.
//
// A pass sends the rows with a revision in (Revision, Pass.EndRevision], table by table. A row that is written
// during a pass moves beyond EndRevision and is sent by the next pass.
type cursor struct {
	Epoch  int64          `json:"epoch"`
	Role   api.Role       `json:"role"`
	Stream api.SyncStream `json:"stream,omitempty"`
	// Revision is the end of the last complete pass.
	Revision int64 `json:"revision"`
	// Pass is set while a pass spans several pages.
	Pass *pass `json:"pass,omitempty"`
}

type pass struct {
	EndRevision int64 `json:"end_revision"`
	// LastTable, LastRevision and LastID identify the last row that was sent.
	LastTable    string    `json:"last_table"`
	LastRevision int64     `json:"last_revision"`
	LastID       uuid.UUID `json:"last_id"`
	SentCount    int64     `json:"sent_count"`
	TotalCount   int64     `json:"total_count"`
}

// hasValidCounts reports whether the progress ratio of the pass is defined.
func (c cursor) hasValidCounts() bool {
	return c.Pass == nil || (c.Pass.SentCount >= 0 && c.Pass.TotalCount > 0)
}

func encodeCursor(position cursor) (string, error) {
	encoded, err := json.Marshal(position)
	return base64.RawURLEncoding.EncodeToString(encoded), err
}

// resolveCursor decodes since and checks it against start, the cursor of a first download.
func resolveCursor(since string, start cursor, latestRevision int64) (cursor, error) {
	if since == "" {
		return start, nil
	}
	var position cursor
	decoded, err := base64.RawURLEncoding.DecodeString(since)
	if err != nil || json.Unmarshal(decoded, &position) != nil || position.Stream != start.Stream || !position.hasValidCounts() {
		return cursor{}, problem.New(http.StatusBadRequest, api.ErrorCodeInvalidRequest,
			"since is not a cursor of this stream").With("field", "since")
	}
	// A cursor ahead of the counter means that the database was restored.
	isAhead := position.Revision > latestRevision || (position.Pass != nil && position.Pass.EndRevision > latestRevision)
	if position.Epoch != start.Epoch || position.Role != start.Role || isAhead {
		return cursor{}, problem.New(http.StatusGone, api.ErrorCodeCursorExpired, "the cursor has expired; pull without since")
	}
	return position, nil
}
