package httpapi

import (
	"context"

	"tagstead/server/api"
	"tagstead/server/internal/problem"
)

func (s *server) UploadPhoto(context.Context, api.UploadPhotoRequestObject) (api.UploadPhotoResponseObject, error) {
	return nil, problem.NotImplemented()
}

func (s *server) GetPhoto(context.Context, api.GetPhotoRequestObject) (api.GetPhotoResponseObject, error) {
	return nil, problem.NotImplemented()
}
