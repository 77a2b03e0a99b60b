package photos_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/api"
	"tagstead/server/internal/testsupport"
)

type object = testsupport.Object

func TestUploadedPhotoReachesOtherUsers(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	form := testsupport.NewPhotoForm(t, "asset", org.CreateAsset(nil))

	response := org.Officer.UploadPhoto(form).RequireStatus(http.StatusCreated)

	assert.Equal(t, response.Body, org.Controller.GetRow("photos", form.Fields["id"]))
	assert.Equal(t, form.File, org.Controller.Get("/photos/"+form.Fields["id"]).Bytes)
}

func TestThumbnailKeepsAspectRatio(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	form := testsupport.NewPhotoForm(t, "asset", org.CreateAsset(nil))
	form.File = testsupport.EncodeJPEG(t, 600, 800)
	org.Officer.UploadPhoto(form).RequireStatus(http.StatusCreated)

	response := org.Officer.Get("/photos/" + form.Fields["id"] + "?size=thumbnail")

	thumbnail, _, err := image.Decode(bytes.NewReader(response.Bytes))
	require.NoError(t, err)
	assert.Equal(t, image.Pt(300, 400), thumbnail.Bounds().Size())
}

func TestSignatureKeepsItsFormat(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	form := testsupport.NewPhotoForm(t, "asset", org.CreateAsset(nil))
	form.Fields["is_signature"], form.File = "true", encodePNG(t, 20, 10)

	response := org.Officer.UploadPhoto(form).RequireStatus(http.StatusCreated)

	assert.Equal(t, true, response.Body["is_signature"])
	assert.Equal(t, "image/png", org.Officer.Get("/photos/"+form.Fields["id"]).Header.Get("Content-Type"))
}

func TestRepeatedIDKeepsFirstImage(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	form := testsupport.NewPhotoForm(t, "asset", org.CreateAsset(nil))
	org.Officer.UploadPhoto(form).RequireStatus(http.StatusCreated)

	org.Officer.UploadPhoto(testsupport.PhotoForm{Fields: form.Fields, File: encodePNG(t, 5, 5)}).RequireStatus(http.StatusCreated)

	assert.Equal(t, form.File, org.Officer.Get("/photos/"+form.Fields["id"]).Bytes)
}

func TestConcurrentUploadsStopAtTenPhotos(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	assetID := org.CreateAsset(nil)

	errorCodes := make([]any, 12)
	var uploads sync.WaitGroup
	for index := range errorCodes {
		uploads.Go(func() {
			errorCodes[index] = org.Officer.UploadPhoto(testsupport.NewPhotoForm(t, "asset", assetID)).Body["error_code"]
		})
	}
	uploads.Wait()

	assert.Len(t, org.Officer.ListRows("photos"), 10)
	assert.Contains(t, errorCodes, "photo_limit_reached")
}

func TestUploadRefusesBadFiles(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	assetID := org.CreateAsset(nil)
	completePNG := encodePNG(t, 300, 300)

	for name, testCase := range map[string]struct {
		file         []byte
		expectedCode api.ErrorCode
	}{
		"text":                    {[]byte("<svg/>"), api.ErrorCodeInvalidImage},
		"empty":                   {nil, api.ErrorCodeInvalidImage},
		"truncated":               {completePNG[:len(completePNG)/2], api.ErrorCodeInvalidImage},
		"more than 10 MB":         {make([]byte, 10<<20+1), api.ErrorCodeImageTooLarge},
		"more than 25 megapixels": {encodePNG(t, 5001, 5000), api.ErrorCodeImageTooLarge},
	} {
		form := testsupport.NewPhotoForm(t, "asset", assetID)
		form.File = testCase.file

		response := org.Officer.UploadPhoto(form).RequireStatus(http.StatusUnprocessableEntity)

		assert.EqualValues(t, testCase.expectedCode, response.Body["error_code"], name)
	}
}

func TestUploadNamesInvalidField(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	for _, field := range []string{"id", "parent_type", "parent_id", "taken_at", "is_signature"} {
		form := testsupport.NewPhotoForm(t, "asset", uuid.NewString())
		form.Fields[field] = "invalid"

		response := org.Officer.UploadPhoto(form).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidValue)

		assert.Equal(t, field, response.Body["field"])
	}
}

func encodePNG(t *testing.T, width, height int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	require.NoError(t, encoder.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, height))))
	return encoded.Bytes()
}
