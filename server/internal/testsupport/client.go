package testsupport

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tagstead/server/api"
	"tagstead/server/internal/contract"
)

// Object is a JSON object. Decoded ids are strings and decoded numbers are float64.
type Object = map[string]any

// Client calls the API as one user.
type Client struct {
	Session api.Session
	// UserID is the id of the signed-in user.
	UserID  string
	t       testing.TB
	baseURL string
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Bytes  []byte
	// Body is the decoded body of a JSON response.
	Body Object
	t    testing.TB
}

// WithURL returns a client with the same session for the instance at baseURL.
func (c *Client) WithURL(baseURL string) *Client {
	copied := *c
	copied.baseURL = baseURL
	return &copied
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, "", nil)
}

// Post sends body as JSON.
func (c *Client) Post(path string, body any) Response {
	c.t.Helper()
	encoded, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.Send(http.MethodPost, path, "application/json", encoded)
}

// Send sends a request with the client's access token.
func (c *Client) Send(method, path, contentType string, body []byte) Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, bytes.NewReader(body))
	require.NoError(c.t, err)
	request.Header.Set("Content-Type", contentType)
	if c.Session.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.Session.AccessToken)
	}
	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(c.t, err)
	defer httpResponse.Body.Close()

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, t: c.t}
	response.Bytes, err = io.ReadAll(httpResponse.Body)
	require.NoError(c.t, err)
	if contentType := response.Header.Get("Content-Type"); contentType == "application/json" || strings.HasSuffix(contentType, "+json") {
		require.NoError(c.t, json.Unmarshal(response.Bytes, &response.Body))
	}
	return response
}

// RequireStatus fails the test unless the response has status.
func (r Response) RequireStatus(status int) Response {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "response body: %.1000s", r.Bytes)
	return r
}

// RequireProblem fails the test unless the response is a valid problem with status and code.
func (r Response) RequireProblem(status int, code api.ErrorCode) Response {
	r.t.Helper()
	r.RequireStatus(status)
	require.Equal(r.t, "application/problem+json", r.Header.Get("Content-Type"))
	require.Equal(r.t, string(code), r.Body["error_code"], "response body: %s", r.Bytes)
	require.NoError(r.t, contract.Validate("Problem", r.Body))
	return r
}

// Decode decodes the body into target.
func (r Response) Decode(target any) {
	r.t.Helper()
	require.NoError(r.t, json.Unmarshal(r.Bytes, target))
}
