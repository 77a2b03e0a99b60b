package merge

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tagstead/server/api"
	"tagstead/server/internal/accounts"
	"tagstead/server/internal/merge/mergedb"
	"tagstead/server/internal/organisation"
	"tagstead/server/internal/problem"
	"tagstead/server/internal/synctable"
)

func (o operation) moveProfileReferences(ctx context.Context) error {
	// The actor is a supervisor and stays one, so a merge never removes the last supervisor.
	if o.SourceID == o.actor.UserID {
		return problem.Invalid(api.ErrorCodeAccountNotMergeable, "source_id must not be the signed-in user")
	}
	if o.source.Values["email"] != nil && o.target.Values["email"] == nil {
		return problem.Invalid(api.ErrorCodeAccountNotMergeable, "an account can be merged only into another account")
	}
	orgID, revision := o.tx.OrgID, o.tx.Revision
	err := o.queries.MoveTasks(ctx, mergedb.MoveTasksParams{
		OrgID: orgID, SourceID: o.SourceID, TargetID: o.TargetID, Revision: revision, ByUserID: o.actor.UserID,
	})
	if err != nil {
		return fmt.Errorf("move tasks: %w", err)
	}
	err = o.queries.MoveRunAssignments(ctx, mergedb.MoveRunAssignmentsParams{OrgID: orgID, SourceID: o.SourceID, TargetID: o.TargetID, Revision: revision})
	if err != nil {
		return fmt.Errorf("move run assignments: %w", err)
	}
	if err := o.queries.KeepEmailForImports(ctx, mergedb.KeepEmailForImportsParams{OrgID: orgID, ID: o.SourceID}); err != nil {
		return fmt.Errorf("keep the e-mail address for imports: %w", err)
	}
	return accounts.RevokeAccess(ctx, o.tx, orgID, o.SourceID)
}

func (o operation) moveLocationReferences(ctx context.Context) error {
	// The source's subtree takes the target's position, which is a cycle when the target lies inside it.
	if parentID, hasParent := o.target.Values["parent_id"].(string); hasParent {
		if err := organisation.ValidateLocationParent(ctx, o.tx, o.SourceID, new(uuid.MustParse(parentID))); err != nil {
			return err
		}
	}
	if err := o.removeBalances(ctx); err != nil {
		return err
	}
	orgID, revision := o.tx.OrgID, o.tx.Revision
	err := o.queries.MoveChildLocations(ctx, mergedb.MoveChildLocationsParams{OrgID: orgID, SourceID: o.SourceID, TargetID: o.TargetID, Revision: revision})
	if err != nil {
		return fmt.Errorf("move child locations: %w", err)
	}
	err = o.queries.MoveReturnLocations(ctx, mergedb.MoveReturnLocationsParams{OrgID: orgID, SourceID: o.SourceID, TargetID: o.TargetID, Revision: revision})
	if err != nil {
		return fmt.Errorf("move return locations: %w", err)
	}
	err = o.queries.MoveRunLocations(ctx, mergedb.MoveRunLocationsParams{OrgID: orgID, SourceID: o.SourceID, TargetID: o.TargetID, Revision: revision})
	if err != nil {
		return fmt.Errorf("move runs: %w", err)
	}
	err = o.queries.MoveRunItemLocations(ctx, mergedb.MoveRunItemLocationsParams{OrgID: orgID, SourceID: o.SourceID, TargetID: o.TargetID, Revision: revision})
	if err != nil {
		return fmt.Errorf("move run items: %w", err)
	}
	return nil
}

// removeBalances refuses a store that holds stock or is being counted, because stock moves only through the ledger.
func (o operation) removeBalances(ctx context.Context) error {
	hasStock, err := o.queries.HasStock(ctx, mergedb.HasStockParams{OrgID: o.tx.OrgID, LocationID: o.SourceID})
	if err != nil {
		return fmt.Errorf("read the balances of %s: %w", o.SourceID, err)
	}
	if hasStock {
		return problem.Invalid(api.ErrorCodeStoreNotEmpty, "source_id holds stock; transfer it first")
	}
	hasActiveTake, err := o.queries.HasActiveTake(ctx, mergedb.HasActiveTakeParams{OrgID: o.tx.OrgID, LocationID: o.SourceID})
	if err != nil {
		return fmt.Errorf("read the takes of %s: %w", o.SourceID, err)
	}
	if hasActiveTake {
		return problem.Invalid(api.ErrorCodeTakeAlreadyOpen, "source_id has a take that is open or submitted")
	}
	balanceIDs, err := o.queries.DeleteEmptyBalances(ctx, mergedb.DeleteEmptyBalancesParams{OrgID: o.tx.OrgID, LocationID: o.SourceID})
	if err != nil {
		return fmt.Errorf("delete the empty balances of %s: %w", o.SourceID, err)
	}
	return synctable.AddTombstones(ctx, o.tx, "stock_balances", nil, balanceIDs...)
}
