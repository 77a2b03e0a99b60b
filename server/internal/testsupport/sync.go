package testsupport

import (
	"net/http"
	"net/url"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tagstead/server/internal/contract"
)

// Change is a change as a device sends it.
type Change struct {
	ID          string `json:"id"`
	Table       string `json:"table"`
	RecordID    string `json:"record_id"`
	Op          string `json:"op"`
	OccurredAt  string `json:"occurred_at,omitempty"`
	BaseVersion int    `json:"base_version,omitempty"`
	BaseValues  Object `json:"base_values,omitempty"`
	Payload     Object `json:"payload,omitempty"`
}

// NewInsert returns an insert of a record with a new id.
func NewInsert(table string, payload Object) Change {
	return Change{ID: uuid.NewString(), Table: table, RecordID: uuid.NewString(), Op: "insert", Payload: payload}
}

// NewUpdate returns an update that is based on baseVersion.
func NewUpdate(table, recordID string, baseVersion int, payload Object) Change {
	return Change{ID: uuid.NewString(), Table: table, RecordID: recordID, Op: "update", BaseVersion: baseVersion, Payload: payload}
}

// NewDelete returns a delete that is based on baseVersion, which is 0 for a table without versions.
func NewDelete(table, recordID string, baseVersion int) Change {
	return Change{ID: uuid.NewString(), Table: table, RecordID: recordID, Op: "delete", BaseVersion: baseVersion}
}

// At returns the change with an RFC 3339 occurred_at.
func (c Change) At(occurredAt string) Change {
	c.OccurredAt = occurredAt
	return c
}

// Push sends changes and returns the response.
func (c *Client) Push(changes ...Change) Response {
	c.t.Helper()
	return c.Post("/changes", Object{"changes": changes})
}

// MustPush sends changes and fails the test unless all are applied.
func (c *Client) MustPush(changes ...Change) {
	c.t.Helper()
	c.Push(changes...).RequireStatus(http.StatusOK)
}

// MustInsert inserts a record and returns its id.
func (c *Client) MustInsert(table string, payload Object) string {
	c.t.Helper()
	change := NewInsert(table, payload)
	c.MustPush(change)
	return change.RecordID
}

// Page is one response of GET /sync, or several of them combined.
type Page struct {
	Tables        map[string][]Object `json:"tables"`
	RemovedIDs    map[string][]string `json:"removed_ids"`
	Cursor        string              `json:"cursor"`
	HasMore       bool                `json:"has_more"`
	ProgressRatio float64             `json:"progress_ratio"`
}

// PullPage reads one page of every table and checks it against the SyncPage schema.
func (c *Client) PullPage(since string) Page {
	c.t.Helper()
	response := c.Get("/sync?since=" + url.QueryEscape(since)).RequireStatus(http.StatusOK)
	require.NoError(c.t, contract.Validate("SyncPage", response.Body))
	var page Page
	response.Decode(&page)
	return page
}

// Pull reads every page after since, which is empty for a first download.
func (c *Client) Pull(since string) Page {
	c.t.Helper()
	combined := Page{Tables: map[string][]Object{}, RemovedIDs: map[string][]string{}, Cursor: since, HasMore: true}
	for combined.HasMore {
		page := c.PullPage(combined.Cursor)
		for table, rows := range page.Tables {
			combined.Tables[table] = append(combined.Tables[table], rows...)
		}
		for table, ids := range page.RemovedIDs {
			combined.RemovedIDs[table] = append(combined.RemovedIDs[table], ids...)
		}
		combined.Cursor, combined.HasMore, combined.ProgressRatio = page.Cursor, page.HasMore, page.ProgressRatio
	}
	return combined
}

// ListRows returns the rows of table that the user receives in a first download.
func (c *Client) ListRows(table string) []Object {
	c.t.Helper()
	return c.Pull("").Tables[table]
}

// GetRow returns a row that the user receives in a first download, and fails the test when there is none.
func (c *Client) GetRow(table, id string) Object {
	c.t.Helper()
	for _, row := range c.ListRows(table) {
		if row["id"] == id {
			return row
		}
	}
	require.FailNow(c.t, "row not pulled", "table %s, id %s", table, id)
	return nil
}
