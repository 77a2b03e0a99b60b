-- name: GetBalance :one
SELECT coalesce(sum(quantity), 0)::numeric FROM stock_balances
WHERE org_id = @org_id AND item_id = @item_id AND location_id = @location_id;

-- name: SetBalance :exec
INSERT INTO stock_balances (org_id, item_id, location_id, quantity, revision)
VALUES (@org_id, @item_id, @location_id, @quantity, @revision)
ON CONFLICT (org_id, item_id, location_id) DO UPDATE SET quantity = excluded.quantity, revision = excluded.revision;

-- name: SumChangesAfter :one
SELECT coalesce(sum(qty_change), 0)::numeric FROM stock_transactions
WHERE org_id = @org_id AND item_id = @item_id AND location_id = @location_id AND effective_at > @effective_at;

-- name: InsertTransaction :exec
INSERT INTO stock_transactions (
    org_id, id, item_id, location_id, qty_change, kind, recipient, reason, task_id, take_id, other_location_id,
    reversed_transaction_id, transfer_id, by_user_id, at, effective_at, revision
) VALUES (
    @org_id, @id, @item_id, @location_id, @qty_change, @kind, @recipient, @reason, @task_id, @take_id, @other_location_id,
    @reversed_transaction_id, @transfer_id, @by_user_id, @at, @effective_at, @revision
);

-- name: GetTransaction :one
SELECT * FROM stock_transactions WHERE org_id = @org_id AND id = @id;

-- name: GetTransferCounterpart :one
SELECT * FROM stock_transactions WHERE org_id = @org_id AND transfer_id = @transfer_id AND id <> @id;

-- name: IsReversed :one
SELECT EXISTS (SELECT FROM stock_transactions WHERE org_id = @org_id AND reversed_transaction_id = @transaction_id::uuid);

-- name: GetTaskAssignee :one
SELECT assignee_id FROM tasks WHERE org_id = @org_id AND id = @id;

-- name: GetTake :one
SELECT * FROM stock_takes WHERE org_id = @org_id AND id = @id;

-- name: ListTakeCounts :many
SELECT * FROM stock_counts WHERE org_id = @org_id AND take_id = @take_id ORDER BY item_id;

-- name: ListActiveCounts :many
SELECT stock_counts.* FROM stock_takes
JOIN stock_counts ON stock_counts.org_id = stock_takes.org_id AND stock_counts.take_id = stock_takes.id
WHERE stock_takes.org_id = @org_id AND location_id = @location_id AND status IN ('open', 'submitted') AND item_id = @item_id;

-- name: GetTimeAfterCounts :one
SELECT greatest(@earliest::timestamptz, max(at) + interval '1 millisecond')::timestamptz FROM stock_counts
WHERE org_id = @org_id AND item_id = @item_id;

-- name: HasApprovedCountSince :one
SELECT EXISTS (
    SELECT FROM stock_counts
    JOIN stock_takes ON stock_takes.org_id = stock_counts.org_id AND stock_takes.id = stock_counts.take_id
    WHERE stock_counts.org_id = @org_id AND item_id = @item_id AND at >= @since
        AND location_id = @location_id AND status = 'approved'
);

-- name: UpsertCount :exec
INSERT INTO stock_counts (org_id, id, take_id, item_id, system_qty, seen_qty, counted_qty, counted_by, at, revision)
VALUES (@org_id, @id, @take_id, @item_id, @system_qty, @seen_qty, @counted_qty, @counted_by, @at, @revision)
ON CONFLICT (org_id, id) DO UPDATE SET
    system_qty = excluded.system_qty, seen_qty = excluded.seen_qty, counted_qty = excluded.counted_qty,
    counted_by = excluded.counted_by, at = excluded.at, revision = excluded.revision
WHERE stock_counts.at <= excluded.at;

-- name: SetSystemQuantity :exec
UPDATE stock_counts SET system_qty = @system_qty, revision = @revision WHERE org_id = @org_id AND id = @id;

-- name: UpdateTakeDecision :exec
UPDATE stock_takes SET
    status = @status, rejection_reason = @rejection_reason, submitted_at = @submitted_at, approved_at = @approved_at,
    version = @version, edited_by_user_id = @edited_by_user_id, edited_at = now(), revision = @revision
WHERE org_id = @org_id AND id = @id;

-- name: IsLocationMerged :one
SELECT EXISTS (SELECT FROM locations WHERE org_id = @org_id AND id = @id AND merged_into_id IS NOT NULL);
