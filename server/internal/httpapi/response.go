package httpapi

import (
	"context"
	"encoding/json"
	"maps"
	"net/http"

	"github.com/go-chi/chi/v5/middleware"

	"tagstead/server/internal/problem"
)

// describeProblem is the only function that turns an error into the Problem schema. It logs the error's cause.
func (s *server) describeProblem(ctx context.Context, err error) map[string]any {
	coded := problem.From(err)
	requestID := middleware.GetReqID(ctx)
	if coded.Cause != nil {
		s.Logger.ErrorContext(ctx, "request failed", "request_id", requestID, "error", err)
	}
	body := map[string]any{
		"status":     coded.Status,
		"title":      http.StatusText(coded.Status),
		"error_code": coded.Code,
		"detail":     coded.Detail,
		"request_id": requestID,
	}
	maps.Copy(body, coded.Members)
	return body
}

func (s *server) writeProblem(w http.ResponseWriter, r *http.Request, err error) {
	ctx, status := r.Context(), problem.From(err).Status
	if status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(status)
	if err := json.NewEncoder(w).Encode(s.describeProblem(ctx, err)); err != nil {
		s.Logger.WarnContext(ctx, "problem response not written", "request_id", middleware.GetReqID(ctx), "error", err)
	}
}

func (s *server) writeMalformedRequest(w http.ResponseWriter, r *http.Request, err error) {
	s.writeProblem(w, r, problem.MalformedRequest(err))
}

// encodedResponse is a JSON body that is already encoded. It carries synced rows, whose timestamps the generated
// types would not format with milliseconds. An area adds the Visit method of each operation that returns one.
type encodedResponse struct {
	status int
	body   []byte
}

func (e encodedResponse) writeTo(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(e.status)
	_, err := w.Write(e.body)
	return err
}
