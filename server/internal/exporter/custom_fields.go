package exporter

import (
	"context"
	"fmt"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"

	"tagstead/server/api"
	"tagstead/server/internal/codes"
	"tagstead/server/internal/spreadsheet"
	"tagstead/server/internal/terms"
)

// customFields lays out the custom fields of all templates, with one column per label.
type customFields struct {
	labels []string
	// fieldsByTemplate maps a template to its field in each column, by index in labels.
	fieldsByTemplate map[uuid.UUID]map[int]api.FormField
}

func loadCustomFields(ctx context.Context, tx pgx.Tx, orgID uuid.UUID) (customFields, error) {
	layout := customFields{fieldsByTemplate: map[uuid.UUID]map[int]api.FormField{}}
	rows, _ := tx.Query(ctx, "SELECT id, fields FROM form_templates WHERE org_id = $1 ORDER BY name, id", orgID)
	templates, err := pgx.CollectRows(rows, pgx.RowToStructByPos[struct {
		ID     uuid.UUID
		Fields []api.FormField
	}])
	if err != nil {
		return layout, fmt.Errorf("list the form templates: %w", err)
	}

	var labelKeys []string
	for _, template := range templates {
		fieldsByColumn := map[int]api.FormField{}
		for _, field := range template.Fields {
			key := codes.ToNameKey(field.Label)
			index := slices.Index(labelKeys, key)
			// A template that repeats a label gets another column for it.
			if _, isTaken := fieldsByColumn[index]; isTaken || index < 0 {
				index = len(labelKeys)
				labelKeys, layout.labels = append(labelKeys, key), append(layout.labels, field.Label)
			}
			fieldsByColumn[index] = field
		}
		layout.fieldsByTemplate[template.ID] = fieldsByColumn
	}
	return layout, nil
}

// listCells returns one cell per label. Values that the asset's template hides are left out.
func (c customFields) listCells(templateID uuid.UUID, values map[string]any, language api.Language) []any {
	cells := make([]any, len(c.labels))
	for index, field := range c.fieldsByTemplate[templateID] {
		switch value := values[field.Key].(type) {
		case bool:
			cells[index] = terms.Boolean.Translate(strconv.FormatBool(value), language)
		case float64:
			cells[index] = decimal.NewFromFloat(value)
		case string:
			cells[index] = value
			if day, err := time.Parse(time.DateOnly, value); err == nil && field.Type == api.FormFieldTypeDate {
				cells[index] = spreadsheet.Day(day)
			}
		}
	}
	return cells
}
