package labels_test

import (
	"bytes"
	"compress/zlib"
	"fmt"
	"image"
	"image/draw"
	"io"
	"math"
	"net/http"
	"regexp"
	"testing"

	"github.com/makiuchi-d/gozxing"
	"github.com/makiuchi-d/gozxing/qrcode"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagstead/server/api"
	"tagstead/server/internal/testsupport"
)

type object = testsupport.Object

const pixelsPerPoint = 4

var streamPattern = regexp.MustCompile(`(?s)stream\n(.*?)\nendstream`)

func createPDF(org *testsupport.Organisation, request object) []byte {
	return org.Officer.Post("/labels", request).RequireStatus(http.StatusOK).Bytes
}

// listRectangles returns the filled rectangles of the first page, in pixels from its bottom left corner upwards.
func listRectangles(t *testing.T, pdf []byte) (rectangles []image.Rectangle) {
	reader, err := zlib.NewReader(bytes.NewReader(streamPattern.FindSubmatch(pdf)[1]))
	require.NoError(t, err)
	operators, err := io.ReadAll(reader)
	require.NoError(t, err)
	toPixels := func(points float64) int { return int(math.Round(points * pixelsPerPoint)) }
	for line := range bytes.Lines(operators) {
		var x, y, width, height float64
		if _, err := fmt.Sscanf(string(line), "%f %f %f %f re f", &x, &y, &width, &height); err == nil {
			rectangles = append(rectangles, image.Rect(toPixels(x), -toPixels(y), toPixels(x+width), -toPixels(y+height)))
		}
	}
	return rectangles
}

// decodeQRCode renders the only label of a PDF and reads its QR code.
func decodeQRCode(t *testing.T, pdf []byte) string {
	var bounds image.Rectangle
	rectangles := listRectangles(t, pdf)
	for _, rectangle := range rectangles {
		bounds = bounds.Union(rectangle)
	}
	offset := bounds.Inset(-40).Min
	picture := image.NewGray(bounds.Inset(-40).Sub(offset))
	draw.Draw(picture, picture.Bounds(), image.White, image.Point{}, draw.Src)
	for _, rectangle := range rectangles {
		draw.Draw(picture, rectangle.Sub(offset), image.Black, image.Point{}, draw.Src)
	}
	bitmap, err := gozxing.NewBinaryBitmapFromImage(picture)
	require.NoError(t, err)
	result, err := qrcode.NewQRCodeReader().Decode(bitmap, map[gozxing.DecodeHintType]any{gozxing.DecodeHintType_PURE_BARCODE: true})
	require.NoError(t, err)
	return result.GetText()
}

func TestAssetLabelHoldsItsCodeOnEveryLayout(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	org.CreateAsset(nil)
	ids := []string{org.CreateAsset(object{"code": "00417-É", "description": "Desk 🪑 机"})}

	for _, layout := range []string{"a4_21", "a4_14", "a4_65", "letter_30", "letter_10"} {
		assert.Equal(t, "00417-É", decodeQRCode(t, createPDF(org, object{"kind": "assets", "layout": layout, "ids": ids})), layout)
	}
}

func TestRoomLabelHoldsItsID(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	siteID := org.Supervisor.MustInsert("locations", object{"name": "Library", "kind": "site"})
	roomID := org.Supervisor.MustInsert("locations", object{"name": "Archive", "kind": "room", "parent_id": siteID})

	pdf := createPDF(org, object{"kind": "rooms", "layout": "a4_21", "location_id": siteID})

	assert.Equal(t, "tagstead:location:"+roomID, decodeQRCode(t, pdf))
}

func TestUnusedLabelHoldsAGeneratedCode(t *testing.T) {
	t.Parallel()
	pdf := createPDF(testsupport.NewOrganisation(t), object{"kind": "unused_codes", "layout": "a4_65", "count": 1})

	assert.Regexp(t, `^[0-9A-Z]{5}-[0-9A-Z]{5}$`, decodeQRCode(t, pdf))
}

func TestSkippedLabelsPushTheRestOntoTheNextPage(t *testing.T) {
	t.Parallel()
	pdf := createPDF(testsupport.NewOrganisation(t), object{"kind": "unused_codes", "layout": "a4_21", "count": 2, "skip_count": 20})

	assert.Equal(t, 2, bytes.Count(pdf, []byte("/Type /Page\n")))
}

func TestLabelsRefuseAssetOfAnotherOrganisation(t *testing.T) {
	t.Parallel()
	org := testsupport.NewOrganisation(t)
	request := object{"kind": "assets", "layout": "a4_21", "ids": []string{org.CreateAsset(nil)}}

	org.Server.CreateOrganisation().Officer.Post("/labels", request).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeNoLabels)
}
