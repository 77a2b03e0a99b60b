-- name: GetAsset :one
SELECT * FROM assets WHERE org_id = @org_id AND id = @id;

-- name: FindAssetByCodeKey :one
SELECT id, description FROM assets WHERE org_id = @org_id AND code_key = @code_key AND deleted_at IS NULL;

-- name: GetCategoryFields :one
SELECT coalesce(form_templates.fields, '[]')::jsonb
FROM categories
LEFT JOIN form_templates ON form_templates.org_id = categories.org_id AND form_templates.id = categories.form_template_id
WHERE categories.org_id = @org_id AND categories.id = @id;

-- name: GetMovementContext :one
-- The asset of a movement, and whether the movement's other references exist.
SELECT sqlc.embed(assets),
    (sqlc.narg(to_user_id)::uuid IS NULL OR EXISTS (
        SELECT 1 FROM user_profiles WHERE user_profiles.org_id = assets.org_id AND user_profiles.id = sqlc.narg(to_user_id)
    ))::boolean AS is_user_valid,
    (sqlc.narg(to_location_id)::uuid IS NULL OR EXISTS (
        SELECT 1 FROM locations WHERE locations.org_id = assets.org_id AND locations.id = sqlc.narg(to_location_id)
    ))::boolean AS is_location_valid
FROM assets
WHERE assets.org_id = @org_id AND assets.id = @asset_id;

-- name: GetMovementAuthor :one
SELECT by_user_id, at FROM movements WHERE org_id = @org_id AND id = @id;

-- name: InsertMovement :exec
INSERT INTO movements (
    org_id, id, asset_id, kind, from_location_id, to_location_id, from_user_id, to_user_id, due_at, note, condition,
    is_transfer, batch_id, run_id, lat, lng, accuracy_m, by_user_id, at, revision
) VALUES (
    @org_id, @id, @asset_id, @kind, @from_location_id, @to_location_id, @from_user_id, @to_user_id, @due_at, @note, @condition,
    @is_transfer, @batch_id, @run_id, @lat, @lng, @accuracy_m, @by_user_id, @at, @revision
);

-- name: UpdateAssetState :exec
UPDATE assets
SET status = @status, location_id = @location_id, holder_user_id = @holder_user_id, checked_out_at = @checked_out_at,
    due_at = @due_at, return_location_id = @return_location_id, custody_movement_id = @custody_movement_id,
    last_verified_at = @last_verified_at, condition = @condition, condition_at = @condition_at, updated_at = @updated_at,
    version = @version, edited_by_user_id = @edited_by_user_id, edited_at = @edited_at, revision = @revision
WHERE org_id = @org_id AND id = @id;
