package httpapi

import (
	"context"
	"net/http"

	"tagstead/server/api"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/pull"
)

func (s *server) PushChanges(ctx context.Context, request api.PushChangesRequestObject) (api.PushChangesResponseObject, error) {
	if request.Body.Changes == nil {
		return nil, problem.InvalidValue("changes", "is required")
	}
	// After a restore, a device must resend its lost changes before the newer ones that follow them.
	if since := request.Body.StateCursor; since != nil {
		if err := pull.ValidateCursor(ctx, s.Pool, getActor(ctx), api.SyncStreamState, *since); err != nil {
			return nil, err
		}
	}
	appliedIDs, err := s.pusher.Push(ctx, getActor(ctx), request.Body.Changes)
	return api.PushChanges200JSONResponse{AppliedIds: appliedIDs}, err
}

func (s *server) PullChanges(ctx context.Context, request api.PullChangesRequestObject) (api.PullChangesResponseObject, error) {
	var stream api.SyncStream
	if request.Params.Stream != nil {
		stream = *request.Params.Stream
	}
	var since string
	if request.Params.Since != nil {
		since = *request.Params.Since
	}
	page, err := pull.ReadPage(ctx, s.Pool, getActor(ctx), stream, since)
	return encodedResponse{http.StatusOK, page}, err
}

func (e encodedResponse) VisitPullChangesResponse(w http.ResponseWriter) error { return e.writeTo(w) }
