package testsupport

import (
	"log/slog"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"tagstead/server/internal/accounts"
	"tagstead/server/internal/config"
	"tagstead/server/internal/database"
	"tagstead/server/internal/httpapi"
	"tagstead/server/internal/live"
	"tagstead/server/internal/photos"
)

// JWTSecret signs the access tokens of a test server.
const JWTSecret = "a secret that only the tests use"

// Server is the API on a database of its own.
type Server struct {
	httpapi.Dependencies
	URL string
	t   testing.TB
}

// NewServer starts a server that stops after the test. Each option may replace dependencies.
func NewServer(t testing.TB, options ...func(*httpapi.Dependencies)) *Server {
	t.Helper()
	return NewServerOnPool(t, NewPool(t), options...)
}

// NewServerOnPool starts a server on an existing database, such as a second instance.
func NewServerOnPool(t testing.TB, pool *pgxpool.Pool, options ...func(*httpapi.Dependencies)) *Server {
	t.Helper()
	photoStore, err := photos.OpenStore(config.Photos{Directory: t.TempDir()})
	require.NoError(t, err)
	accountService, err := accounts.NewService(pool, JWTSecret)
	require.NoError(t, err)
	dependencies := httpapi.Dependencies{
		Config:   config.Server{JWTSecret: JWTSecret},
		Logger:   slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
		Pool:     pool,
		Accounts: accountService,
		Hub:      live.NewHub(),
		Photos:   photos.NewService(pool, photoStore),
	}
	for _, option := range options {
		option(&dependencies)
	}

	var background sync.WaitGroup
	background.Go(func() { dependencies.Hub.Run(t.Context(), pool.Config().ConnConfig, dependencies.Logger) })
	t.Cleanup(background.Wait)
	httpServer := httptest.NewServer(httpapi.NewHandler(dependencies))
	t.Cleanup(httpServer.Close)
	return &Server{Dependencies: dependencies, URL: httpServer.URL, t: t}
}

// NewClient returns a client that is not signed in.
func (s *Server) NewClient() *Client {
	return &Client{t: s.t, baseURL: s.URL}
}

// Write runs write in a write transaction of an organisation, for state that the API cannot create.
func (s *Server) Write(orgID uuid.UUID, write func(tx *database.WriteTx) error) {
	s.t.Helper()
	require.NoError(s.t, database.Write(s.t.Context(), s.Pool, orgID, write))
}

// Execute runs an SQL statement on the server's database.
func (s *Server) Execute(statement string, args ...any) {
	s.t.Helper()
	_, err := s.Pool.Exec(s.t.Context(), statement, args...)
	require.NoError(s.t, err)
}
