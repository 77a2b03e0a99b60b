package httpapi

import (
	"context"
	"encoding/json"
	"net/http"
	"strconv"

	"tagstead/server/api"
	"tagstead/server/internal/photos"
	"tagstead/server/internal/problem"
)

func (s *server) UploadPhoto(ctx context.Context, request api.UploadPhotoRequestObject) (api.UploadPhotoResponseObject, error) {
	upload, err := photos.ReadUpload(request.Body)
	if err != nil {
		return nil, err
	}
	photo, err := s.Photos.SaveUpload(ctx, getActor(ctx), upload)
	if err != nil {
		return nil, err
	}
	body, err := json.Marshal(photo)
	return encodedResponse{http.StatusCreated, body}, err
}

func (e encodedResponse) VisitUploadPhotoResponse(w http.ResponseWriter) error { return e.writeTo(w) }

func (s *server) GetPhoto(ctx context.Context, request api.GetPhotoRequestObject) (api.GetPhotoResponseObject, error) {
	size := api.GetPhotoParamsSizeFull
	if request.Params.Size != nil {
		size = *request.Params.Size
	}
	if !size.Valid() {
		return nil, problem.InvalidValue("size", "must be thumbnail or full")
	}
	image, err := s.Photos.ReadImage(ctx, getActor(ctx), request.ID, size)
	return imageResponse(image), err
}

// imageResponse may be cached by the device, because the content of a photo never changes.
type imageResponse photos.Image

func (i imageResponse) VisitGetPhotoResponse(w http.ResponseWriter) error {
	w.Header().Set("Cache-Control", "private, max-age=31536000, immutable")
	w.Header().Add("Vary", "Authorization")
	w.Header().Set("Content-Type", i.ContentType)
	w.Header().Set("Content-Length", strconv.Itoa(len(i.Content)))
	_, err := w.Write(i.Content)
	return err
}
