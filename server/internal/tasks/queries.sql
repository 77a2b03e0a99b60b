-- name: IsActiveAccount :one
SELECT EXISTS (
    SELECT FROM user_profiles
    WHERE org_id = @org_id AND id = @id AND active AND email IS NOT NULL AND merged_into_id IS NULL
);

-- name: WasEverAssignee :one
SELECT EXISTS (SELECT FROM task_assignees WHERE org_id = @org_id AND task_id = @task_id AND user_id = @user_id);

-- name: InsertAssignee :exec
INSERT INTO task_assignees (org_id, task_id, user_id) VALUES (@org_id, @task_id, @user_id) ON CONFLICT DO NOTHING;

-- name: RestampNotes :many
UPDATE task_notes SET revision = @revision WHERE org_id = @org_id AND task_id = @task_id RETURNING id;

-- name: RestampPhotos :many
UPDATE photos SET revision = @revision WHERE org_id = @org_id AND task_id = @task_id::uuid RETURNING id;
