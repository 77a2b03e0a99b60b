// Package httpapi serves the routes of api/openapi.yaml. Each handler calls a domain package and wraps the result.
package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/jackc/pgx/v5/pgxpool"

	"tagstead/server/api"
	"tagstead/server/internal/accounts"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/config"
	"tagstead/server/internal/live"
	"tagstead/server/internal/merge"
	"tagstead/server/internal/photos"
	"tagstead/server/internal/problem"
)

// RequestTimeout is long enough for a photo upload on a weak connection.
const RequestTimeout = 2 * time.Minute

// Dependencies are the long-lived parts that handlers use.
type Dependencies struct {
	Config   config.Server
	Logger   *slog.Logger
	Pool     *pgxpool.Pool
	Accounts *accounts.Service
	Hub      *live.Hub
	Photos   *photos.Service
}

// server implements api.StrictServerInterface, with one file per area.
type server struct {
	Dependencies
	pusher *changes.Pusher
}

// NewHandler returns the handler of every route.
func NewHandler(dependencies Dependencies) http.Handler {
	s := &server{Dependencies: dependencies, pusher: changes.NewPusher(dependencies.Pool, listChangeHandlers(), merge.RedirectChange)}

	router := chi.NewRouter()
	router.Use(middleware.RequestID, resolveClientIP(s.Config.TrustedProxies), s.logRequest, s.recoverPanic)
	if len(s.Config.CORSOrigins) > 0 {
		router.Use(allowOrigins(s.Config.CORSOrigins))
	}
	router.NotFound(func(w http.ResponseWriter, r *http.Request) {
		s.writeProblem(w, r, problem.NotFound("the route does not exist"))
	})
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) {
		s.writeProblem(w, r, problem.New(http.StatusMethodNotAllowed, api.ErrorCodeInvalidRequest, "the route does not accept %s", r.Method))
	})
	router.Method(http.MethodGet, "/live", live.Handler{Hub: s.Hub, Accounts: s.Accounts})

	strictHandler := api.NewStrictHandlerWithOptions(s, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  s.writeMalformedRequest,
		ResponseErrorHandlerFunc: s.writeProblem,
	})
	api.HandlerWithOptions(strictHandler, api.ChiServerOptions{
		BaseRouter:       router.With(s.limitDuration, compressResponse, s.authenticateRequest, limitBody, s.validateBody),
		ErrorHandlerFunc: s.writeMalformedRequest,
	})
	return router
}

func (s *server) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, 5*time.Second)
	defer cancel()
	if err := s.Pool.Ping(ctx); err != nil {
		return nil, problem.Unavailable("the database", err)
	}
	return api.GetHealth200Response{}, nil
}
