package organisation

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tagstead/server/api"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/database"
	"tagstead/server/internal/organisation/organisationdb"
	"tagstead/server/internal/problem"
)

// MaxLocationDepth is the number of levels that the location tree may have.
const MaxLocationDepth = 10

func insertLocation(ctx context.Context, tx *database.WriteTx, change changes.Change, payload api.LocationInsert) error {
	if err := change.InsertRow(ctx, tx, change.Values); err != nil {
		return err
	}
	return ValidateLocationParent(ctx, tx, change.RecordID, payload.ParentID)
}

func updateLocation(ctx context.Context, tx *database.WriteTx, change changes.Change, payload api.LocationUpdate) error {
	if err := changes.UpdatePayload(ctx, tx, change, payload); err != nil {
		return err
	}
	return ValidateLocationParent(ctx, tx, change.RecordID, payload.ParentID)
}

// ValidateLocationParent refuses a parentID that puts location id in a cycle or its subtree beyond
// MaxLocationDepth. It gives the same result before and after the parent is stored.
func ValidateLocationParent(ctx context.Context, tx *database.WriteTx, id uuid.UUID, parentID *uuid.UUID) error {
	if parentID == nil {
		return nil
	}
	queries := organisationdb.New(tx)
	ancestorIDs, err := queries.ListLocationPath(ctx, organisationdb.ListLocationPathParams{OrgID: tx.OrgID, ID: *parentID})
	if err != nil {
		return fmt.Errorf("list the ancestors of location %s: %w", id, err)
	}
	if slices.Contains(ancestorIDs, id) {
		return problem.Invalid(api.ErrorCodeLocationCycle, "parent_id is the location or one of its descendants").
			With("field", "parent_id")
	}
	height, err := queries.GetSubtreeHeight(ctx, organisationdb.GetSubtreeHeightParams{OrgID: tx.OrgID, ID: id})
	if err != nil {
		return fmt.Errorf("measure the subtree of location %s: %w", id, err)
	}
	if len(ancestorIDs)+int(height) > MaxLocationDepth {
		return problem.Invalid(api.ErrorCodeLocationTooDeep, "the location tree would exceed %d levels", MaxLocationDepth).
			With("field", "parent_id").With("limit", MaxLocationDepth)
	}
	return nil
}
