package changes

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"tagstead/server/internal/access"
	"tagstead/server/internal/database"
	"tagstead/server/internal/problem"
)

const (
	maxChangeCount = 500
	// PostgreSQL caches 64 subtransactions per transaction, and more slow down other connections.
	changesPerTransaction = 32
)

// RewriteFunc returns the change to apply in place of a pushed one.
type RewriteFunc func(ctx context.Context, tx *database.WriteTx, change Change) (Change, error)

// Pusher applies pushed changes with a fixed set of handlers.
type Pusher struct {
	pool     *pgxpool.Pool
	handlers []Handler
	rewrite  RewriteFunc
}

// NewPusher returns a Pusher that refuses every table and operation outside handlers.
func NewPusher(pool *pgxpool.Pool, handlers []Handler, rewrite RewriteFunc) *Pusher {
	return &Pusher{pool: pool, handlers: handlers, rewrite: rewrite}
}

// Push applies rawChanges in order and returns their ids. It stops at the first change that fails: the changes
// before it stay applied, and the error carries applied_ids and change_id.
func (p *Pusher) Push(ctx context.Context, actor access.Actor, rawChanges []json.RawMessage) ([]uuid.UUID, error) {
	if len(rawChanges) > maxChangeCount {
		return nil, problem.LimitExceeded("changes", maxChangeCount)
	}
	appliedIDs := make([]uuid.UUID, 0, len(rawChanges))
	for group := range slices.Chunk(rawChanges, changesPerTransaction) {
		committedIDs, err := p.applyGroup(ctx, actor, group)
		appliedIDs = append(appliedIDs, committedIDs...)
		if err != nil {
			return nil, problem.From(err).With("applied_ids", appliedIDs)
		}
	}
	return appliedIDs, nil
}

// applyGroup applies changes in one transaction. It returns the committed ids even when a later change fails.
func (p *Pusher) applyGroup(ctx context.Context, actor access.Actor, group []json.RawMessage) ([]uuid.UUID, error) {
	var appliedIDs []uuid.UUID
	var changeErr error
	err := database.Write(ctx, p.pool, actor.OrgID, func(tx *database.WriteTx) error {
		if len(group) == changesPerTransaction {
			if err := tx.DiscardPlans(ctx); err != nil {
				return err
			}
		}
		for index, raw := range group {
			// The first change needs no savepoint: its failure rolls back the transaction.
			if index > 0 {
				if _, err := tx.Exec(ctx, "SAVEPOINT change"); err != nil {
					return err
				}
			}
			var id uuid.UUID
			id, changeErr = p.applyOnce(ctx, tx, actor, raw)
			if changeErr != nil && index == 0 {
				return changeErr
			}
			if changeErr != nil {
				_, err := tx.Exec(ctx, "ROLLBACK TO SAVEPOINT change")
				return err
			}
			appliedIDs = append(appliedIDs, id)
		}
		return nil
	})
	if err != nil {
		return nil, err
	}
	return appliedIDs, changeErr
}

// applyOnce applies a change unless its id is already recorded.
func (p *Pusher) applyOnce(ctx context.Context, tx *database.WriteTx, actor access.Actor, raw json.RawMessage) (uuid.UUID, error) {
	id, err := decodeChangeID(raw)
	if err != nil {
		return id, err
	}
	result, err := tx.Exec(ctx,
		"INSERT INTO applied_changes (org_id, id) VALUES ($1, $2) ON CONFLICT DO NOTHING", tx.OrgID, id)
	if err != nil {
		return id, fmt.Errorf("record change %s: %w", id, err)
	}
	if result.RowsAffected() == 0 {
		return id, nil
	}
	if err := p.dispatchChange(ctx, tx, actor, raw); err != nil {
		return id, problem.From(err).With("change_id", id)
	}
	return id, nil
}

func (p *Pusher) dispatchChange(ctx context.Context, tx *database.WriteTx, actor access.Actor, raw json.RawMessage) error {
	change, err := decodeChange(raw, actor)
	if err != nil {
		return err
	}
	for _, handler := range p.handlers {
		if handler.table == change.Table && handler.op == change.Op {
			if err := actor.RequireRole(handler.roles); err != nil {
				return err
			}
			rewritten, err := p.rewrite(ctx, tx, change)
			if err != nil {
				return err
			}
			return handler.apply(ctx, tx, rewritten)
		}
	}
	return problem.InvalidValue("table", fmt.Sprintf("%.64q does not accept op %s", change.Table, change.Op))
}
