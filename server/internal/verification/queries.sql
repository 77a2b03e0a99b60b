-- name: GetRun :one
SELECT * FROM verification_runs WHERE org_id = @org_id AND id = @id;

-- name: GetItem :one
SELECT * FROM verification_items WHERE org_id = @org_id AND id = @id;

-- name: GetAsset :one
SELECT * FROM assets WHERE org_id = @org_id AND id = @id;

-- name: HasUnknownUser :one
SELECT EXISTS (
    SELECT unnest(@user_ids::uuid[]) EXCEPT SELECT id FROM user_profiles WHERE org_id = @org_id AND id = ANY(@user_ids::uuid[])
);

-- name: ListExpectedAssets :many
WITH RECURSIVE subtree AS (
    SELECT @location_id::uuid AS id
    UNION
    SELECT child.id FROM subtree JOIN locations child ON child.org_id = @org_id AND child.parent_id = subtree.id
)
SELECT assets.id, assets.location_id, assets.custody_movement_id
FROM assets
WHERE assets.org_id = @org_id AND assets.location_id IN (SELECT subtree.id FROM subtree)
    AND assets.deleted_at IS NULL AND assets.status <> 'disposed'
    AND (@includes_checked_out::boolean OR assets.status <> 'checked_out');

-- name: InsertExpectedItems :exec
INSERT INTO verification_items (
    org_id, run_id, revision, result, is_expected, id, asset_id, registered_location_id, custody_movement_id
)
SELECT @org_id, @run_id, @revision, 'pending', true,
    unnest(@ids::uuid[]), unnest(@asset_ids::uuid[]), unnest(@location_ids::uuid[]), unnest(@custody_movement_ids::uuid[]);

-- name: UpsertItem :exec
-- The parameters follow the table's columns, so that a row converts to them.
INSERT INTO verification_items (
    org_id, id, run_id, asset_id, result, is_expected, registered_location_id, found_location_id, condition,
    previous_condition, previous_condition_at, previous_status, previous_verified_at, custody_movement_id, is_scanned,
    note, lat, lng, accuracy_m, by_user_id, at, revision
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $22)
ON CONFLICT (org_id, id) DO UPDATE SET
    result = $5, registered_location_id = $7, found_location_id = $8, condition = $9, previous_condition = $10,
    previous_condition_at = $11, previous_status = $12, previous_verified_at = $13, is_scanned = $15, note = $16,
    lat = $17, lng = $18, accuracy_m = $19, by_user_id = $20, at = $21, revision = $22;

-- name: DeleteItem :exec
DELETE FROM verification_items WHERE org_id = @org_id AND id = @id;

-- name: ResolveUnscannedItems :exec
-- Makes each pending or missing item missing or accounted_elsewhere, and marks the assets of newly missing ones.
-- The app's isAccountedFor states the same rule.
WITH decisions AS MATERIALIZED (
    SELECT item.id, item.result AS old_result, (
        SELECT CASE
            WHEN asset.deleted_at IS NOT NULL THEN 'accounted_elsewhere'
            WHEN asset.status = 'missing' THEN 'missing'
            WHEN asset.last_verified_at > @created_at::timestamptz THEN 'accounted_elsewhere'
            WHEN asset.custody_movement_id = item.custody_movement_id THEN 'missing'
            -- Only the due date of an included check-out has changed.
            WHEN @includes_checked_out::boolean AND asset.checked_out_at <= @created_at::timestamptz
                AND asset.location_id = item.registered_location_id THEN 'missing'
            ELSE 'accounted_elsewhere'
        END
        FROM assets asset WHERE asset.org_id = item.org_id AND asset.id = item.asset_id
    ) AS result
    FROM verification_items item
    WHERE item.org_id = @org_id AND item.run_id = @run_id AND item.result IN ('pending', 'missing')
), resolved AS (
    UPDATE verification_items item SET result = decisions.result, revision = @revision
    FROM decisions
    WHERE item.org_id = @org_id AND item.id = decisions.id AND decisions.result <> decisions.old_result
    RETURNING item.asset_id, item.result
)
UPDATE assets SET status = 'missing', updated_at = @resolved_at, revision = @revision
WHERE assets.org_id = @org_id AND assets.status <> 'missing'
    AND assets.id = ANY(ARRAY(SELECT resolved.asset_id FROM resolved WHERE resolved.result = 'missing'));

-- name: ResetUnscannedItems :exec
UPDATE verification_items SET result = 'pending', revision = @revision
WHERE org_id = @org_id AND run_id = @run_id AND result IN ('missing', 'accounted_elsewhere');

-- name: ListAssetMovements :many
SELECT * FROM movements WHERE org_id = @org_id AND asset_id = @asset_id ORDER BY at, id;

-- name: DeleteMovements :exec
DELETE FROM movements WHERE org_id = @org_id AND id = ANY(@ids::uuid[]);
