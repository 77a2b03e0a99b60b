// Package merge folds a person, location or category into another. Current state moves to the target. History
// (movements, the stock ledger, closed runs) keeps naming the source, whose row stays.
package merge

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tagstead/server/api"
	"tagstead/server/internal/access"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/database"
	"tagstead/server/internal/merge/mergedb"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/synctable"
)

// tableRules holds what differs between the mergeable tables.
type tableRules struct {
	// assetColumn is the column of assets whose change each asset's history records.
	assetColumn string
	// inheritedFields are copied from the source where the target has no value.
	inheritedFields []string
	// retiredValues are stored in a merged source.
	retiredValues synctable.Values
	// moveReferences refuses an impossible merge, and moves every reference outside assetColumn. It may be nil.
	moveReferences func(operation, context.Context) error
}

var rulesByTable = map[api.MergeableTable]tableRules{
	api.MergeableTableUserProfiles: {
		assetColumn:     "holder_user_id",
		inheritedFields: []string{"staff_number"},
		retiredValues:   synctable.Values{"active": false, "email": nil},
		moveReferences:  operation.moveProfileReferences,
	},
	api.MergeableTableLocations: {
		assetColumn:     "location_id",
		inheritedFields: []string{"lat", "lng"},
		moveReferences:  operation.moveLocationReferences,
	},
	api.MergeableTableCategories: {
		assetColumn:     "category_id",
		inheritedFields: []string{"icon", "form_template_id"},
	},
}

// operation is one merge within its transaction.
type operation struct {
	api.MergeRequest
	tx             *database.WriteTx
	queries        *mergedb.Queries
	actor          access.Actor
	source, target synctable.Row
}

// Apply merges request.SourceID into request.TargetID. Repeating a merge has no second effect.
func Apply(ctx context.Context, db database.Beginner, actor access.Actor, request api.MergeRequest) error {
	if err := actor.RequireRole(access.Supervisors); err != nil {
		return err
	}
	return database.Write(ctx, db, actor.OrgID, func(tx *database.WriteTx) (err error) {
		o := operation{MergeRequest: request, tx: tx, queries: mergedb.New(tx), actor: actor}
		if o.source, err = o.loadRow(ctx, "source_id", request.SourceID); err != nil {
			return err
		}
		if o.target, err = o.loadRow(ctx, "target_id", request.TargetID); err != nil {
			return err
		}
		if o.source.Values["merged_into_id"] == request.TargetID.String() {
			return nil
		}
		if err := o.validate(); err != nil {
			return err
		}
		return o.run(ctx, rulesByTable[request.Table])
	})
}

func (o operation) loadRow(ctx context.Context, field string, id uuid.UUID) (synctable.Row, error) {
	row, err := synctable.ReadRow(ctx, o.tx, string(o.Table), o.tx.OrgID, id)
	if errors.Is(err, pgx.ErrNoRows) {
		return row, problem.UnknownReference(field)
	}
	return row, err
}

func (o operation) isArchival() bool {
	return o.IsArchival != nil && *o.IsArchival
}

func (o operation) validate() error {
	switch {
	case o.SourceID == o.TargetID:
		return problem.InvalidValue("target_id", "must differ from source_id")
	case o.isArchival() && o.Table == api.MergeableTableUserProfiles:
		return problem.InvalidValue("is_archival", "applies to locations and categories only")
	case o.source.Values["merged_into_id"] != nil:
		return problem.UnknownReference("source_id")
	case o.target.Values["merged_into_id"] != nil || o.target.Values["archived_at"] != nil || o.target.Values["active"] == false:
		return problem.UnknownReference("target_id")
	}
	return nil
}

func (o operation) run(ctx context.Context, rules tableRules) error {
	if err := o.tx.DiscardPlans(ctx); err != nil {
		return err
	}
	if rules.moveReferences != nil {
		if err := rules.moveReferences(o, ctx); err != nil {
			return err
		}
	}
	if err := o.moveAssets(ctx, rules.assetColumn); err != nil {
		return err
	}
	if o.isArchival() {
		return o.editRow(ctx, o.SourceID, o.source, synctable.Values{"archived_at": time.Now()})
	}
	if err := o.markMerged(ctx); err != nil {
		return err
	}
	if err := o.editRow(ctx, o.SourceID, o.source, rules.retiredValues); err != nil {
		return err
	}
	inherited := synctable.Values{}
	for _, field := range rules.inheritedFields {
		if o.target.Values[field] == nil && o.source.Values[field] != nil {
			inherited[field] = o.source.Values[field]
		}
	}
	return o.editRow(ctx, o.TargetID, o.target, inherited)
}

// moveAssets records an edit instead of a movement, and leaves version and custody_movement_id alone, so that work
// queued on a device does not conflict.
func (o operation) moveAssets(ctx context.Context, column string) error {
	statement := fmt.Sprintf(`
		WITH moved AS (
			UPDATE assets SET %[1]s = $3, updated_at = now(), revision = $4 WHERE org_id = $1 AND %[1]s = $2 RETURNING id
		)
		INSERT INTO asset_edits (org_id, id, asset_id, previous_values, new_values, by_user_id, at, revision)
		SELECT $1, gen_random_uuid(), id, jsonb_build_object('%[1]s', $2), jsonb_build_object('%[1]s', $3), $5, now(), $4
		FROM moved`, column)
	if _, err := o.tx.Exec(ctx, statement, o.tx.OrgID, o.SourceID, o.TargetID, o.tx.Revision, o.actor.UserID); err != nil {
		return fmt.Errorf("move assets by %s: %w", column, err)
	}
	return nil
}

// markMerged also updates the rows that were merged into the source, so that merged_into_id is never a chain.
func (o operation) markMerged(ctx context.Context) error {
	statement := fmt.Sprintf(`UPDATE %s SET merged_into_id = $3, revision = $4 WHERE org_id = $1 AND $2 IN (id, merged_into_id)`,
		synctable.MustGet(string(o.Table)).Name)
	if _, err := o.tx.Exec(ctx, statement, o.tx.OrgID, o.SourceID, o.TargetID, o.tx.Revision); err != nil {
		return fmt.Errorf("mark %s as merged: %w", o.SourceID, err)
	}
	return nil
}

func (o operation) editRow(ctx context.Context, id uuid.UUID, row synctable.Row, values synctable.Values) error {
	edit := changes.Change{Table: string(o.Table), RecordID: id, Actor: o.actor, OccurredAt: time.Now()}
	return edit.UpdateRow(ctx, o.tx, row, values)
}
