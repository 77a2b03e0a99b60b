// Package live tells connected devices to pull after each write in their organisation.
package live

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tagstead/server/internal/database"
)

const reconnectDelay = time.Second

// Hub relays PostgreSQL notifications to the subscribers of this instance.
type Hub struct {
	mutex sync.Mutex
	// subscribers maps an organisation id to its signal channels.
	subscribers map[string]map[chan struct{}]bool
	stopped     chan struct{}
}

// NewHub returns a Hub that relays nothing until Run is called.
func NewHub() *Hub {
	return &Hub{subscribers: map[string]map[chan struct{}]bool{}, stopped: make(chan struct{})}
}

// Run listens on a connection of its own, reconnecting after failures. When ctx ends, it closes every WebSocket.
func (h *Hub) Run(ctx context.Context, config *pgx.ConnConfig, logger *slog.Logger) {
	defer close(h.stopped)
	for {
		err := h.relayNotifications(ctx, config)
		if ctx.Err() != nil {
			return
		}
		logger.WarnContext(ctx, "live update listener disconnected", "error", err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

func (h *Hub) relayNotifications(ctx context.Context, config *pgx.ConnConfig) error {
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "LISTEN "+database.WriteChannel); err != nil {
		return err
	}
	// Notifications sent before LISTEN are lost.
	h.signalAll()
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		h.signalOrganisation(notification.Payload)
	}
}

// subscribe returns a channel that holds one signal at once, and at most one pending signal afterwards.
func (h *Hub) subscribe(orgID uuid.UUID) (signals chan struct{}, unsubscribe func()) {
	key := orgID.String()
	signals = make(chan struct{}, 1)
	signals <- struct{}{}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribers[key] == nil {
		h.subscribers[key] = map[chan struct{}]bool{}
	}
	h.subscribers[key][signals] = true
	return signals, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		delete(h.subscribers[key], signals)
	}
}

func (h *Hub) signalOrganisation(orgID string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	sendSignals(h.subscribers[orgID])
}

func (h *Hub) signalAll() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, channels := range h.subscribers {
		sendSignals(channels)
	}
}

func sendSignals(channels map[chan struct{}]bool) {
	for signals := range channels {
		select {
		case signals <- struct{}{}:
		default:
		}
	}
}
