package testsupport

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

const socketReadTimeout = time.Minute

// Socket is a connection to GET /live.
type Socket struct {
	*websocket.Conn
	t testing.TB
}

// OpenSocket connects to GET /live and sends the client's access token.
func (c *Client) OpenSocket() Socket {
	c.t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(c.baseURL, "http", "ws", 1)+"/live", nil)
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	c.t.Cleanup(func() { connection.Close() })
	require.NoError(c.t, connection.SetReadDeadline(time.Now().Add(socketReadTimeout)))
	require.NoError(c.t, connection.WriteJSON(Object{"access_token": c.Session.AccessToken}))
	return Socket{connection, c.t}
}

// RequirePullMessage waits for the next message, which must tell the device to pull.
func (s Socket) RequirePullMessage() {
	s.t.Helper()
	_, message, err := s.ReadMessage()
	require.NoError(s.t, err)
	require.JSONEq(s.t, `{"type": "pull"}`, string(message))
}
