package spreadsheet

import (
	"archive/zip"
	"bufio"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"path"
	"strings"
)

// scanTags calls visit with each tag of a worksheet, without its "<". It serves what excelize's row iterator omits,
// because GetMergeCells and GetCellType load every cell into memory.
func scanTags(archive *zip.Reader, sheet string, visit func(tag []byte)) error {
	worksheetPath, err := findWorksheetPath(archive, sheet)
	if err != nil {
		return err
	}
	worksheet, err := archive.Open(worksheetPath)
	if err != nil {
		return err
	}
	defer worksheet.Close()

	for reader := bufio.NewReader(worksheet); ; {
		tag, err := reader.ReadSlice('<')
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil && !errors.Is(err, bufio.ErrBufferFull) {
			return err
		}
		visit(tag)
	}
}

func findWorksheetPath(archive *zip.Reader, sheet string) (string, error) {
	var workbook struct {
		Sheets []struct {
			Name           string `xml:"name,attr"`
			RelationshipID string `xml:"id,attr"`
		} `xml:"sheets>sheet"`
	}
	var relationships struct {
		Items []struct {
			ID     string `xml:"Id,attr"`
			Target string `xml:"Target,attr"`
		} `xml:"Relationship"`
	}
	err := errors.Join(
		decodeEntry(archive, "xl/workbook.xml", &workbook),
		decodeEntry(archive, "xl/_rels/workbook.xml.rels", &relationships),
	)
	if err != nil {
		return "", err
	}
	for _, entry := range workbook.Sheets {
		for _, relationship := range relationships.Items {
			if entry.Name == sheet && entry.RelationshipID == relationship.ID {
				return path.Join("xl", strings.TrimPrefix(relationship.Target, "/xl/")), nil
			}
		}
	}
	return "", fmt.Errorf("sheet %q has no worksheet", sheet)
}

func decodeEntry(archive *zip.Reader, name string, target any) error {
	entry, err := archive.Open(name)
	if err != nil {
		return err
	}
	defer entry.Close()
	return xml.NewDecoder(entry).Decode(target)
}
