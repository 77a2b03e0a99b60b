package importer_test

import (
	"fmt"

	"tagstead/server/api"
	"tagstead/server/internal/testsupport"
)

type object = testsupport.Object

var (
	asAssets     = object{"type": "assets"}
	asPeople     = object{"type": "people"}
	asLocations  = object{"type": "locations"}
	asStockItems = object{"type": "stock_items"}
)

// listRefusals returns each refusal as "row column reason".
func listRefusals(report api.ImportReport) (descriptions []string) {
	for _, refusal := range report.Refusals {
		descriptions = append(descriptions, fmt.Sprintf("%d %s %s", refusal.Cell.Row, refusal.Cell.Column, refusal.Reason))
	}
	return descriptions
}

func listFields(report api.ImportReport) (fields []string) {
	for _, column := range report.Columns {
		fields = append(fields, string(column.Field))
	}
	return fields
}

func findAsset(org *testsupport.Organisation, code string) object {
	return org.Supervisor.FindRow("assets", "code", code)
}

// getPath returns the names from the root down to a location.
func getPath(org *testsupport.Organisation, locationID any) string {
	location := org.Supervisor.FindRow("locations", "id", locationID)
	if location["parent_id"] == nil {
		return location["name"].(string)
	}
	return getPath(org, location["parent_id"]) + " > " + location["name"].(string)
}

// getCustomValues returns an asset's custom values by label.
func getCustomValues(org *testsupport.Organisation, code string) object {
	asset, values := findAsset(org, code), object{}
	category := org.Supervisor.FindRow("categories", "id", asset["category_id"])
	for _, field := range org.Supervisor.FindRow("form_templates", "id", category["form_template_id"])["fields"].([]any) {
		if value, ok := asset["custom"].(object)[field.(object)["key"].(string)]; ok {
			values[field.(object)["label"].(string)] = value
		}
	}
	return values
}
