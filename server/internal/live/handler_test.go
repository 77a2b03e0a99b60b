package live_test

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/internal/testsupport"
)

const readTimeout = 30 * time.Second

func openSocket(t *testing.T, server *testsupport.Server, accessToken string) *websocket.Conn {
	t.Helper()
	socket, response, err := websocket.DefaultDialer.Dial(strings.Replace(server.URL, "http", "ws", 1)+"/live", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { socket.Close() })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(readTimeout)))
	require.NoError(t, socket.WriteJSON(testsupport.Object{"access_token": accessToken}))
	return socket
}

func requirePullMessage(t *testing.T, socket *websocket.Conn) {
	t.Helper()
	_, message, err := socket.ReadMessage()
	require.NoError(t, err)
	require.JSONEq(t, `{"type": "pull"}`, string(message))
}

func TestEachWriteSignalsSocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	socket := openSocket(t, testsupport.NewServerOnPool(t, org.Server.Pool), org.Supervisor.Session.AccessToken)
	requirePullMessage(t, socket)

	for range 3 {
		org.CreateAsset(nil)

		requirePullMessage(t, socket)
	}
}

func TestSignalsResumeAfterListenerIsDisconnected(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	socket := openSocket(t, org.Server, org.Supervisor.Session.AccessToken)
	requirePullMessage(t, socket)

	org.Server.Execute(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND query LIKE 'LISTEN %'`)

	for range 3 {
		org.CreateAsset(nil)
		requirePullMessage(t, socket)
	}
}

func TestInvalidTokenClosesWith4401(t *testing.T) {
	t.Parallel()

	_, _, err := openSocket(t, testsupport.NewServer(t), "invalid").ReadMessage()

	assert.True(t, websocket.IsCloseError(err, 4401), "error: %v", err)
}
