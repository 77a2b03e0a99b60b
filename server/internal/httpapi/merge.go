package httpapi

import (
	"context"

	"tagstead/server/api"
	"tagstead/server/internal/merge"
)

func (s *server) MergeRecords(ctx context.Context, request api.MergeRecordsRequestObject) (api.MergeRecordsResponseObject, error) {
	return api.MergeRecords204Response{}, merge.Apply(ctx, s.Pool, getActor(ctx), *request.Body)
}
