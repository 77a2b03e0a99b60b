package testsupport

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// PhotoForm is the body of POST /photos.
type PhotoForm struct {
	Fields map[string]string
	File   []byte
}

// NewPhotoForm returns a valid form with a new id and a small JPEG.
func NewPhotoForm(t testing.TB, parentType, parentID string) PhotoForm {
	t.Helper()
	return PhotoForm{
		Fields: map[string]string{
			"id": uuid.NewString(), "parent_type": parentType, "parent_id": parentID, "taken_at": "2026-03-01T09:00:00Z",
		},
		File: EncodeJPEG(t, 16, 12),
	}
}

// EncodeJPEG returns a black JPEG image.
func EncodeJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return encoded.Bytes()
}

// UploadPhoto sends form and returns the response.
func (c *Client) UploadPhoto(form PhotoForm) Response {
	c.t.Helper()
	return c.PostForm("/photos", form.Fields, form.File)
}

// PostForm sends fields and a part named file as a multipart form.
func (c *Client) PostForm(path string, fields map[string]string, content []byte) Response {
	c.t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(c.t, writer.WriteField(name, value))
	}
	file, err := writer.CreateFormFile("file", "upload")
	require.NoError(c.t, err)
	_, err = file.Write(content)
	require.NoError(c.t, err)
	require.NoError(c.t, writer.Close())
	return c.Send(http.MethodPost, path, writer.FormDataContentType(), body.Bytes())
}

// MustUploadPhoto adds a small photo to a parent and returns its id.
func (c *Client) MustUploadPhoto(parentType, parentID string) string {
	c.t.Helper()
	form := NewPhotoForm(c.t, parentType, parentID)
	c.UploadPhoto(form).RequireStatus(http.StatusCreated)
	return form.Fields["id"]
}
