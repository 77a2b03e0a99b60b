package labels

import "tagstead/server/api"

// layout is a sheet of label stock whose grid is centred on the page. Lengths are in millimetres.
type layout struct {
	pageSize              string
	columnCount, rowCount int
	width, height         float64
	columnGap             float64
}

var layouts = map[api.LabelLayout]layout{
	// Avery L7160
	api.LabelLayoutA421: {pageSize: "A4", columnCount: 3, rowCount: 7, width: 63.5, height: 38.1, columnGap: 2.54},
	// Avery L7163
	api.LabelLayoutA414: {pageSize: "A4", columnCount: 2, rowCount: 7, width: 99.1, height: 38.1, columnGap: 2.5},
	// Avery L7651
	api.LabelLayoutA465: {pageSize: "A4", columnCount: 5, rowCount: 13, width: 38.1, height: 21.2, columnGap: 2.5},
	// Avery 5160
	api.LabelLayoutLetter30: {pageSize: "Letter", columnCount: 3, rowCount: 10, width: 66.675, height: 25.4, columnGap: 3.175},
	// Avery 5163
	api.LabelLayoutLetter10: {pageSize: "Letter", columnCount: 2, rowCount: 5, width: 101.6, height: 50.8, columnGap: 4.7625},
}

func (l layout) getLabelCount() int {
	return l.columnCount * l.rowCount
}

// getOrigin returns the top left corner of the label at index on its sheet.
func (l layout) getOrigin(index int, pageWidth, pageHeight float64) (x, y float64) {
	pitch := l.width + l.columnGap
	left := (pageWidth - float64(l.columnCount)*pitch + l.columnGap) / 2
	top := (pageHeight - float64(l.rowCount)*l.height) / 2
	return left + float64(index%l.columnCount)*pitch, top + float64(index/l.columnCount)*l.height
}
