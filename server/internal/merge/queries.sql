-- The Move queries leave version alone. A device's queued edit is therefore no conflict, and RedirectChange
-- translates its references.

-- name: ListRedirects :many
SELECT id, merged_into_id::uuid FROM user_profiles
WHERE user_profiles.org_id = @org_id AND id = ANY(@ids::uuid[]) AND merged_into_id IS NOT NULL
UNION ALL
SELECT id, merged_into_id::uuid FROM locations
WHERE locations.org_id = @org_id AND id = ANY(@ids::uuid[]) AND merged_into_id IS NOT NULL
UNION ALL
SELECT id, merged_into_id::uuid FROM categories
WHERE categories.org_id = @org_id AND id = ANY(@ids::uuid[]) AND merged_into_id IS NOT NULL;

-- name: HasStock :one
SELECT EXISTS (SELECT FROM stock_balances WHERE org_id = @org_id AND location_id = @location_id AND quantity > 0);

-- name: HasActiveTake :one
SELECT EXISTS (SELECT FROM stock_takes WHERE org_id = @org_id AND location_id = @location_id AND status IN ('open', 'submitted'));

-- name: DeleteEmptyBalances :many
DELETE FROM stock_balances WHERE org_id = @org_id AND location_id = @location_id AND quantity = 0 RETURNING id;

-- name: MoveChildLocations :exec
UPDATE locations SET parent_id = @target_id::uuid, revision = @revision WHERE org_id = @org_id AND parent_id = @source_id::uuid;

-- name: MoveReturnLocations :exec
UPDATE assets SET return_location_id = @target_id::uuid, revision = @revision
WHERE org_id = @org_id AND return_location_id = @source_id::uuid;

-- name: MoveRunLocations :exec
UPDATE verification_runs SET location_id = @target_id, revision = @revision
WHERE org_id = @org_id AND location_id = @source_id AND status <> 'closed';

-- name: MoveRunItemLocations :exec
UPDATE verification_items item
SET registered_location_id = CASE WHEN item.registered_location_id = @source_id THEN @target_id::uuid ELSE item.registered_location_id END,
    found_location_id = CASE WHEN item.found_location_id = @source_id THEN @target_id::uuid ELSE item.found_location_id END,
    revision = @revision
FROM verification_runs run
WHERE run.org_id = @org_id AND run.status <> 'closed' AND item.org_id = run.org_id AND item.run_id = run.id
    AND (item.registered_location_id = @source_id OR item.found_location_id = @source_id);

-- name: MoveRunAssignments :exec
UPDATE verification_runs
SET assignee_ids = array_replace(array_remove(assignee_ids, @target_id::uuid), @source_id::uuid, @target_id::uuid), revision = @revision
WHERE org_id = @org_id AND @source_id::uuid = ANY(assignee_ids) AND status <> 'closed';

-- name: MoveTasks :exec
-- The notes and photos get the new revision too, so that the target's devices pull them.
WITH moved AS (
    UPDATE tasks SET assignee_id = @target_id::uuid, revision = @revision::bigint
    WHERE tasks.org_id = @org_id::uuid AND tasks.assignee_id = @source_id::uuid
    RETURNING tasks.id
), restamped_notes AS (
    UPDATE task_notes SET revision = @revision::bigint
    WHERE task_notes.org_id = @org_id::uuid AND task_notes.task_id IN (SELECT moved.id FROM moved)
), restamped_photos AS (
    UPDATE photos SET revision = @revision::bigint
    WHERE photos.org_id = @org_id::uuid AND photos.task_id IN (SELECT moved.id FROM moved)
), recorded_assignees AS (
    INSERT INTO task_assignees (org_id, task_id, user_id) SELECT @org_id::uuid, moved.id, @target_id::uuid FROM moved
    ON CONFLICT DO NOTHING
)
INSERT INTO task_notes (org_id, id, task_id, kind, assignee_id, by_user_id, at, revision)
SELECT @org_id::uuid, gen_random_uuid(), moved.id, 'assignment', @target_id::uuid, @by_user_id::uuid, now(), @revision::bigint
FROM moved;

-- name: KeepEmailForImports :exec
-- The merged profile gives up its address, by which a later import must still find it.
INSERT INTO imported_emails (org_id, email, user_id)
SELECT profile.org_id, profile.email, profile.id FROM user_profiles profile
WHERE profile.org_id = @org_id AND profile.id = @id AND profile.email IS NOT NULL
ON CONFLICT DO NOTHING;
