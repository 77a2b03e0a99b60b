package organisation

import (
	"context"
	"fmt"

	"tagstead/server/api"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/database"
	"tagstead/server/internal/problem"
)

func insertTemplate(ctx context.Context, tx *database.WriteTx, change changes.Change, payload api.FormTemplateInsert) error {
	if err := validateFieldKeys(payload.Fields); err != nil {
		return err
	}
	return change.InsertRow(ctx, tx, change.Values)
}

func updateTemplate(ctx context.Context, tx *database.WriteTx, change changes.Change, payload api.FormTemplateUpdate) error {
	if payload.Fields != nil {
		if err := validateFieldKeys(*payload.Fields); err != nil {
			return err
		}
	}
	return changes.UpdatePayload(ctx, tx, change, payload)
}

func validateFieldKeys(fields []api.FormField) error {
	seenKeys := map[string]bool{}
	for index, field := range fields {
		if seenKeys[field.Key] {
			return problem.InvalidValue(fmt.Sprintf("fields.%d.key", index), "must be unique in the template")
		}
		seenKeys[field.Key] = true
	}
	return nil
}
