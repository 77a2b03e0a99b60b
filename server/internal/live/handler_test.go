package live_test

import (
	"net/http/httptest"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"tagstead/server/internal/live"
	"tagstead/server/internal/testsupport"
)

func TestEachWriteSignalsSocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	socket := org.Supervisor.WithURL(testsupport.NewServerOnPool(t, org.Server.Pool).URL).OpenSocket()
	socket.RequirePullMessage()

	for range 3 {
		org.CreateAsset(nil)

		socket.RequirePullMessage()
	}
}

func TestSignalsResumeAfterListenerIsDisconnected(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	socket := org.Supervisor.OpenSocket()
	socket.RequirePullMessage()

	org.Server.Execute(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND query LIKE 'LISTEN %'`)

	for range 3 {
		org.CreateAsset(nil)
		socket.RequirePullMessage()
	}
}

func TestInvalidTokenClosesWith4401(t *testing.T) {
	t.Parallel()
	client := testsupport.NewServer(t).NewClient()
	client.Session.AccessToken = "invalid"

	_, _, err := client.OpenSocket().ReadMessage()

	assert.True(t, websocket.IsCloseError(err, 4401), "error: %v", err)
}

func TestDeactivationClosesOpenSocketWith4401(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	server := httptest.NewServer(live.Handler{Hub: org.Server.Hub, Accounts: org.Server.Accounts, PingInterval: time.Second})
	t.Cleanup(server.Close)
	socket := org.Officer.WithURL(server.URL).OpenSocket()
	socket.RequirePullMessage()

	org.Supervisor.MustPush(testsupport.NewUpdate("user_profiles", org.Officer.UserID, 1, testsupport.Object{"active": false}))

	var err error
	for err == nil {
		_, _, err = socket.ReadMessage()
	}
	assert.True(t, websocket.IsCloseError(err, 4401), "error: %v", err)
}
