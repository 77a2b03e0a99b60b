package testsupport

import (
	"bytes"
	"encoding/json"
	"net/http"

	"github.com/stretchr/testify/require"

	"tagstead/server/api"
	"tagstead/server/internal/contract"
)

// SendImport posts an ImportUpload form to path.
func (c *Client) SendImport(path, content string, options Object) Response {
	c.t.Helper()
	encodedOptions, err := json.Marshal(options)
	require.NoError(c.t, err)
	return c.PostForm(path, map[string]string{"options": string(encodedOptions)}, []byte(content))
}

// PreviewImport returns the report on a file, which it checks against the ImportReport schema.
func (c *Client) PreviewImport(content string, options Object) (report api.ImportReport) {
	c.t.Helper()
	response := c.SendImport("/imports/preview", content, options).RequireStatus(http.StatusOK)
	require.NoError(c.t, contract.Validate("ImportReport", response.Body))
	response.Decode(&report)
	return report
}

// ListImportEvents imports a file and returns the events of the response.
func (c *Client) ListImportEvents(content string, options Object) (events []api.ImportEvent) {
	c.t.Helper()
	for line := range bytes.Lines(c.SendImport("/imports", content, options).RequireStatus(http.StatusOK).Bytes) {
		var event api.ImportEvent
		require.NoError(c.t, json.Unmarshal(line, &event))
		events = append(events, event)
	}
	return events
}

// MustImport imports a file and fails the test unless it ends with a report.
func (c *Client) MustImport(content string, options Object) api.ImportReport {
	c.t.Helper()
	events := c.ListImportEvents(content, options)
	lastEvent := events[len(events)-1]
	require.NotNil(c.t, lastEvent.Report, "problem: %+v", lastEvent.Problem)
	return *lastEvent.Report
}

// FindRow returns the first pulled row of table whose field has value, and fails the test when there is none.
func (c *Client) FindRow(table, field string, value any) Object {
	c.t.Helper()
	for _, row := range c.ListRows(table) {
		if row[field] == value {
			return row
		}
	}
	require.FailNow(c.t, "row not pulled", "table %s, %s %v", table, field, value)
	return nil
}
