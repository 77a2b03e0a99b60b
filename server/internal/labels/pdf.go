package labels

import (
	"fmt"
	"image/color"
	"io"
	"strings"
	"unicode"

	"codeberg.org/go-pdf/fpdf"
	"github.com/boombuler/barcode/qr"
	"golang.org/x/image/font/gofont/gobold"
	"golang.org/x/image/font/gofont/goregular"
	"golang.org/x/image/font/sfnt"
)

const (
	fontFamily = "Go"
	// quietZoneModules is the margin that the QR standard requires on each side.
	quietZoneModules    = 4
	millimetresPerPoint = 25.4 / 72
	lineSpacing         = 1.2
	minFontSize         = 5
)

type document struct {
	*fpdf.Fpdf
	layout layout
	glyphs *sfnt.Font
}

// writePDF leaves the first skipCount positions of the first sheet empty.
func writePDF(output io.Writer, sheet layout, skipCount int, organisationName string, labels []label) error {
	glyphs, err := sfnt.Parse(goregular.TTF)
	if err != nil {
		return fmt.Errorf("parse the label font: %w", err)
	}
	d := document{fpdf.New("P", "mm", sheet.pageSize, ""), sheet, glyphs}
	d.AddUTF8FontFromBytes(fontFamily, "", goregular.TTF)
	d.AddUTF8FontFromBytes(fontFamily, "B", gobold.TTF)
	d.SetCellMargin(0)
	pageWidth, pageHeight := d.GetPageSize()

	for index, label := range labels {
		position := (index + skipCount) % sheet.getLabelCount()
		if index == 0 || position == 0 {
			d.AddPage()
		}
		x, y := sheet.getOrigin(position, pageWidth, pageHeight)
		codeSize := min(sheet.height, sheet.width*0.48)
		if err := d.drawQRCode(label.Payload, x, y+(sheet.height-codeSize)/2, codeSize); err != nil {
			return err
		}
		d.drawText(label, organisationName, x+codeSize, y, sheet.width-codeSize-2)
	}
	return d.Output(output)
}

// drawQRCode draws each horizontal run of dark modules as a rectangle, which prints sharply at any size.
func (d document) drawQRCode(payload string, x, y, size float64) error {
	code, err := qr.Encode(payload, qr.M, qr.Auto)
	if err != nil {
		return fmt.Errorf("encode %q as a QR code: %w", payload, err)
	}
	moduleCount := code.Bounds().Dx()
	moduleSize := size / float64(moduleCount+2*quietZoneModules)
	for row := range moduleCount {
		for column := 0; column < moduleCount; column++ {
			start := column
			for column < moduleCount && code.At(column, row) == color.Black {
				column++
			}
			if column > start {
				d.Rect(x+float64(start+quietZoneModules)*moduleSize, y+float64(row+quietZoneModules)*moduleSize,
					float64(column-start)*moduleSize, moduleSize, "F")
			}
		}
	}
	return nil
}

type textLine struct {
	text, style string
	fontSize    float64
}

// drawText centres the label's lines vertically in a column of width.
func (d document) drawText(label label, organisationName string, x, y, width float64) {
	detailSize := max(minFontSize, min(d.layout.height, width)*0.24)
	// The title is often a code, so it shrinks before it wraps.
	title, titleSize := d.replaceMissingGlyphs(label.Title), detailSize*1.6
	for d.SetFont(fontFamily, "B", titleSize); d.GetStringWidth(title) > width*0.98 && titleSize > detailSize; d.SetFontSize(titleSize) {
		titleSize -= 0.25
	}
	lines := d.wrapText(title, "B", titleSize, width, 2)
	lines = append(lines, d.wrapText(d.replaceMissingGlyphs(label.Detail), "", detailSize, width, 3)...)
	lines = append(lines, d.wrapText(d.replaceMissingGlyphs(organisationName), "", max(minFontSize, detailSize*0.8), width, 1)...)

	textHeight := 0.0
	for _, line := range lines {
		textHeight += line.fontSize * millimetresPerPoint * lineSpacing
	}
	top := y + (d.layout.height-textHeight)/2
	for _, line := range lines {
		d.SetFont(fontFamily, line.style, line.fontSize)
		d.Text(x, top+line.fontSize*millimetresPerPoint*0.9, line.text)
		top += line.fontSize * millimetresPerPoint * lineSpacing
	}
}

// wrapText ends the last line with an ellipsis when text needs more than maxLineCount lines.
func (d document) wrapText(text, style string, fontSize, width float64, maxLineCount int) []textLine {
	d.SetFont(fontFamily, style, fontSize)
	texts := d.SplitText(text, width)
	if len(texts) > maxLineCount {
		last := []rune(texts[maxLineCount-1])
		for len(last) > 0 && d.GetStringWidth(string(last)+"…") > width {
			last = last[:len(last)-1]
		}
		texts = append(texts[:maxLineCount-1], string(last)+"…")
	}
	lines := make([]textLine, len(texts))
	for index, line := range texts {
		lines[index] = textLine{line, style, fontSize}
	}
	return lines
}

// replaceMissingGlyphs returns text on one line, with a box for each character outside the font. fpdf panics on some.
func (d document) replaceMissingGlyphs(text string) string {
	return strings.Map(func(character rune) rune {
		if index, err := d.glyphs.GlyphIndex(nil, character); err != nil || index == 0 || unicode.IsControl(character) {
			return '□'
		}
		return character
	}, strings.Join(strings.Fields(text), " "))
}
