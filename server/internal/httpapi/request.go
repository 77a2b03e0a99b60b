package httpapi

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"strings"

	"github.com/go-chi/chi/v5"

	"tagstead/server/internal/access"
	"tagstead/server/internal/contract"
)

const defaultBodyLimit = 5 << 20

// bodyLimits holds the limit in bytes of each route that accepts a file, with 1 MB for its other form fields.
var bodyLimits = map[string]int64{
	"/photos":          11 << 20,
	"/imports":         51 << 20,
	"/imports/preview": 51 << 20,
}

type actorKey struct{}

// getActor returns the signed-in user. It panics on a public route, which has none.
func getActor(ctx context.Context) access.Actor {
	return ctx.Value(actorKey{}).(access.Actor)
}

func getRoutePattern(r *http.Request) string {
	return chi.RouteContext(r.Context()).RoutePattern()
}

// authenticateRequest requires an access token on every route that does not declare `security: []`.
func (s *server) authenticateRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if contract.GetOperation(r.Method, getRoutePattern(r)).IsPublic() {
			next.ServeHTTP(w, r)
			return
		}
		actor, err := s.Accounts.Authenticate(r.Context(), strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer "))
		if err != nil {
			s.writeProblem(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), actorKey{}, actor)))
	})
}

func limitBody(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		limit, ok := bodyLimits[getRoutePattern(r)]
		if !ok {
			limit = defaultBodyLimit
		}
		r.Body = http.MaxBytesReader(w, r.Body, limit)
		next.ServeHTTP(w, r)
	})
}

// validateBody checks a JSON body against its schema, which the generated server does not do.
func (s *server) validateBody(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		schemaName, hasJSONBody := contract.GetOperation(r.Method, getRoutePattern(r)).JSONBodySchema()
		// Each pushed change is validated in its turn, so that a bad one does not refuse those before it.
		if !hasJSONBody || schemaName == "PushRequest" {
			next.ServeHTTP(w, r)
			return
		}
		var value any
		var body bytes.Buffer
		decoder := json.NewDecoder(io.TeeReader(r.Body, &body))
		// A quantity outside the range of float64 must reach its own validation.
		decoder.UseNumber()
		if err := decoder.Decode(&value); err != nil {
			s.writeMalformedRequest(w, r, err)
			return
		}
		if err := contract.Validate(schemaName, value); err != nil {
			s.writeProblem(w, r, err)
			return
		}
		r.Body = io.NopCloser(&body)
		next.ServeHTTP(w, r)
	})
}
