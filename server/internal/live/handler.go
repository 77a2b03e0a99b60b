package live

import (
	"cmp"
	"context"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"tagstead/server/internal/access"
	"tagstead/server/internal/accounts"
	"tagstead/server/internal/problem"
)

const (
	closeUnauthenticated = 4401
	maxMessageBytes      = 4096
	messageTimeout       = 10 * time.Second
	defaultPingInterval  = 30 * time.Second
	pongTimeout          = 2*defaultPingInterval + messageTimeout
)

// The token travels in the first message and no cookie is involved, so another origin gains nothing by connecting.
var upgrader = websocket.Upgrader{CheckOrigin: func(*http.Request) bool { return true }}

// Handler serves GET /live.
type Handler struct {
	Hub      *Hub
	Accounts *accounts.Service
	// PingInterval defaults to 30 s. Each ping checks the session again, so a socket outlives its access token but not
	// a sign-out or a deactivation.
	PingInterval time.Duration
}

func (h Handler) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	socket, err := upgrader.Upgrade(w, r, nil)
	if err != nil {
		return // Upgrade has written the error response.
	}
	defer socket.Close()
	socket.SetReadLimit(maxMessageBytes)

	closeMessage := websocket.FormatCloseMessage(h.serveSocket(r.Context(), socket), "")
	// The write fails when the peer has already disconnected.
	_ = socket.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(messageTimeout))
}

// serveSocket returns the close code.
func (h Handler) serveSocket(ctx context.Context, socket *websocket.Conn) int {
	var firstMessage struct {
		AccessToken string `json:"access_token"`
	}
	if socket.SetReadDeadline(time.Now().Add(messageTimeout)) != nil || socket.ReadJSON(&firstMessage) != nil {
		return closeUnauthenticated
	}
	actor, err := h.Accounts.Authenticate(ctx, firstMessage.AccessToken)
	if err != nil {
		return getCloseCode(err)
	}
	return h.relaySignals(ctx, socket, actor)
}

func (h Handler) relaySignals(ctx context.Context, socket *websocket.Conn, actor access.Actor) int {
	signals, unsubscribe := h.Hub.subscribe(actor.OrgID)
	defer unsubscribe()
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		discardMessages(socket)
	}()
	pingTicker := time.NewTicker(cmp.Or(h.PingInterval, defaultPingInterval))
	defer pingTicker.Stop()

	for {
		select {
		case <-signals:
			if writeMessage(socket, websocket.TextMessage, `{"type":"pull"}`) != nil {
				return websocket.CloseGoingAway
			}
		case <-pingTicker.C:
			if _, err := h.Accounts.ReloadActor(ctx, actor); err != nil {
				return getCloseCode(err)
			}
			if writeMessage(socket, websocket.PingMessage, "") != nil {
				return websocket.CloseGoingAway
			}
		case <-disconnected:
			return websocket.CloseNormalClosure
		case <-h.Hub.stopped:
			return websocket.CloseGoingAway
		}
	}
}

// discardMessages processes control frames until the peer disconnects or stops answering pings.
func discardMessages(socket *websocket.Conn) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = socket.NextReader()
	}
}

func writeMessage(socket *websocket.Conn, messageType int, text string) error {
	if err := socket.SetWriteDeadline(time.Now().Add(messageTimeout)); err != nil {
		return err
	}
	return socket.WriteMessage(messageType, []byte(text))
}

func getCloseCode(err error) int {
	if problem.From(err).Status == http.StatusUnauthorized {
		return closeUnauthenticated
	}
	return websocket.CloseTryAgainLater
}
