package assets

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tagstead/server/api"
	"tagstead/server/internal/assets/assetsdb"
	"tagstead/server/internal/database"
	"tagstead/server/internal/problem"
)

const (
	maxCustomValueCount = 50
	maxCustomKeyLength  = 128
	maxCustomTextLength = 10000
)

// MergeCustomValues returns current with patch applied. A nil value in patch removes its key.
func MergeCustomValues(current, patch api.CustomValues) api.CustomValues {
	merged := api.CustomValues{}
	maps.Copy(merged, current)
	maps.Copy(merged, patch)
	maps.DeleteFunc(merged, func(_ string, value any) bool { return value == nil })
	return merged
}

// ValidateCustomValues checks the type of each value in patch. It enforces neither required fields nor options, and
// accepts keys outside fields, because the template may have changed while the device was offline.
func ValidateCustomValues(fields []api.FormField, patch api.CustomValues) error {
	values := MergeCustomValues(nil, patch)
	if len(values) > maxCustomValueCount {
		return problem.LimitExceeded("custom", maxCustomValueCount)
	}
	fieldTypes := map[string]api.FormFieldType{}
	for _, field := range fields {
		fieldTypes[field.Key] = field.Type
	}
	for _, key := range slices.Sorted(maps.Keys(values)) {
		if utf8.RuneCountInString(key) > maxCustomKeyLength {
			return problem.LimitExceeded("custom", maxCustomKeyLength)
		}
		if !isValueOfType(values[key], fieldTypes[key]) {
			return problem.InvalidValue("custom."+key, "does not have the type of its field")
		}
		if text, ok := values[key].(string); ok && utf8.RuneCountInString(text) > maxCustomTextLength {
			return problem.LimitExceeded("custom."+key, maxCustomTextLength)
		}
	}
	return nil
}

// isValueOfType accepts any scalar when fieldType is empty.
func isValueOfType(value any, fieldType api.FormFieldType) bool {
	text, isText := value.(string)
	_, isNumber := value.(float64)
	_, isBool := value.(bool)
	switch fieldType {
	case api.FormFieldTypeText, api.FormFieldTypeChoice:
		return isText
	case api.FormFieldTypeNumber:
		return isNumber
	case api.FormFieldTypeBool:
		return isBool
	case api.FormFieldTypeDate:
		_, err := time.Parse(time.DateOnly, text)
		return err == nil
	default:
		return isText || isNumber || isBool
	}
}

// validateCategoryValues checks patch against the template of the category.
func validateCategoryValues(ctx context.Context, tx *database.WriteTx, categoryID uuid.UUID, patch api.CustomValues) error {
	if len(patch) == 0 {
		return nil
	}
	encodedFields, err := assetsdb.New(tx).GetCategoryFields(ctx, assetsdb.GetCategoryFieldsParams{OrgID: tx.OrgID, ID: categoryID})
	if errors.Is(err, pgx.ErrNoRows) {
		return problem.UnknownReference("category_id")
	}
	if err != nil {
		return fmt.Errorf("read the template of category %s: %w", categoryID, err)
	}
	var fields []api.FormField
	if err := json.Unmarshal(encodedFields, &fields); err != nil {
		return fmt.Errorf("decode the template of category %s: %w", categoryID, err)
	}
	return ValidateCustomValues(fields, patch)
}
