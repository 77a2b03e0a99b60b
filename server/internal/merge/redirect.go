package merge

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tagstead/server/api"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/database"
	"tagstead/server/internal/merge/mergedb"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/synctable"
)

// referenceFields are the payload fields that name a person, a location or a category.
var referenceFields = []string{
	"assignee_id", "assignee_ids", "category_id", "found_location_id", "location_id", "parent_id", "to_location_id", "to_user_id",
}

// sourceOnlyFields retire a duplicate or set its rights. A late edit must not do that to the row that survived.
var sourceOnlyFields = []string{"active", "archived_at", "role"}

// RedirectChange makes a change that was queued before a merge name the target instead of the source.
func RedirectChange(ctx context.Context, tx *database.WriteTx, change changes.Change) (changes.Change, error) {
	var payload synctable.Values
	decoder := json.NewDecoder(bytes.NewReader(change.Payload))
	decoder.UseNumber() // Quantities are exact decimals.
	if err := decoder.Decode(&payload); err != nil {
		return change, problem.InvalidValue("payload", "must be an object")
	}
	ids := slices.Concat(listReferences(payload), listReferences(change.BaseValues))
	if _, isMergeable := rulesByTable[api.MergeableTable(change.Table)]; isMergeable && change.Op == api.ChangeOperationUpdate {
		ids = append(ids, change.RecordID)
	}
	targetIDs, err := findTargetIDs(ctx, tx, ids)
	if err != nil || len(targetIDs) == 0 {
		return change, err
	}

	replaceReferences(payload, targetIDs)
	replaceReferences(change.BaseValues, targetIDs)
	if targetID, isMerged := targetIDs[change.RecordID]; isMerged && change.Op == api.ChangeOperationUpdate {
		change.RecordID, change.BaseVersion, change.BaseValues = targetID, nil, nil
		for _, field := range sourceOnlyFields {
			delete(payload, field)
		}
	}
	change.Payload, err = json.Marshal(payload)
	return change, err
}

// findTargetIDs maps each of ids that was merged to the row that it was merged into.
func findTargetIDs(ctx context.Context, tx *database.WriteTx, ids []uuid.UUID) (map[uuid.UUID]uuid.UUID, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	redirects, err := mergedb.New(tx).ListRedirects(ctx, mergedb.ListRedirectsParams{OrgID: tx.OrgID, Ids: ids})
	if err != nil {
		return nil, fmt.Errorf("look up merged records: %w", err)
	}
	targetIDs := make(map[uuid.UUID]uuid.UUID, len(redirects))
	for _, redirect := range redirects {
		targetIDs[redirect.ID] = redirect.MergedIntoID
	}
	return targetIDs, nil
}

func listReferences(values synctable.Values) (ids []uuid.UUID) {
	for _, field := range referenceFields {
		references, isList := values[field].([]any)
		if !isList {
			references = []any{values[field]}
		}
		for _, reference := range references {
			if id, ok := parseID(reference); ok {
				ids = append(ids, id)
			}
		}
	}
	return ids
}

func replaceReferences(values synctable.Values, targetIDs map[uuid.UUID]uuid.UUID) {
	for _, field := range referenceFields {
		switch value := values[field].(type) {
		case string:
			values[field] = resolveReference(value, targetIDs)
		case []any:
			values[field] = resolveReferenceList(value, targetIDs)
		}
	}
}

func resolveReference(reference string, targetIDs map[uuid.UUID]uuid.UUID) string {
	id, _ := parseID(reference)
	if targetID, isMerged := targetIDs[id]; isMerged {
		return targetID.String()
	}
	return reference
}

// resolveReferenceList names a target once when references holds both it and its source.
func resolveReferenceList(references []any, targetIDs map[uuid.UUID]uuid.UUID) []any {
	resolved := make([]any, 0, len(references))
	seen := map[string]bool{}
	for _, reference := range references {
		text, isText := reference.(string)
		if !isText {
			return references
		}
		if text = resolveReference(text, targetIDs); !seen[text] {
			seen[text] = true
			resolved = append(resolved, text)
		}
	}
	return resolved
}

// parseID reports false for anything but a UUID, which the payload's validation refuses later.
func parseID(value any) (uuid.UUID, bool) {
	text, _ := value.(string)
	id, err := uuid.Parse(text)
	return id, err == nil
}
