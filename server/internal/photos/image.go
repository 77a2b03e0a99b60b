package photos

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	_ "image/png" // Registers the decoder.
	"runtime"

	"golang.org/x/image/draw"

	"tagstead/server/api"
	"tagstead/server/internal/problem"
)

const (
	maxPixelCount        = 25_000_000
	thumbnailLongEdge    = 400
	thumbnailQuality     = 80
	thumbnailContentType = "image/jpeg"
)

var errInvalidImage = problem.Invalid(api.ErrorCodeInvalidImage, "file must be a JPEG or PNG image").With("field", "file")

// decodeSlots bounds memory: the largest image takes 100 MB or more once decoded.
var decodeSlots = make(chan struct{}, runtime.GOMAXPROCS(0))

// inspectImage returns the content type of file. It reads only the header, so an oversized image is never decoded.
func inspectImage(file []byte) (string, error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(file))
	if err != nil || (format != "jpeg" && format != "png") || header.Width == 0 || header.Height == 0 {
		return "", errInvalidImage
	}
	if int64(header.Width)*int64(header.Height) > maxPixelCount {
		return "", problem.Invalid(api.ErrorCodeImageTooLarge, "file exceeds %d pixels", maxPixelCount).
			With("field", "file").With("limit", maxPixelCount)
	}
	return "image/" + format, nil
}

// createThumbnail scales down a file that inspectImage accepted. Transparent areas become white.
func createThumbnail(file []byte) ([]byte, error) {
	decodeSlots <- struct{}{}
	defer func() { <-decodeSlots }()

	source, _, err := image.Decode(bytes.NewReader(file))
	if err != nil {
		return nil, errInvalidImage
	}
	size := source.Bounds().Size()
	if longEdge := max(size.X, size.Y); longEdge > thumbnailLongEdge {
		size = size.Mul(thumbnailLongEdge).Div(longEdge)
	}
	thumbnail := image.NewRGBA(image.Rect(0, 0, max(size.X, 1), max(size.Y, 1)))
	draw.Draw(thumbnail, thumbnail.Bounds(), image.White, image.Point{}, draw.Src)
	draw.BiLinear.Scale(thumbnail, thumbnail.Bounds(), source, source.Bounds(), draw.Over, nil)

	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, thumbnail, &jpeg.Options{Quality: thumbnailQuality}); err != nil {
		return nil, fmt.Errorf("encode the thumbnail: %w", err)
	}
	return encoded.Bytes(), nil
}
