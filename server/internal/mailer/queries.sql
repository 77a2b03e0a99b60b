-- name: GetRecipient :one
SELECT profile.id, profile.org_id, profile.display_name, profile.email::text AS email, profile.role, profile.language,
    profile.is_digest_enabled, organisations.name AS organisation_name, organisations.time_zone,
    EXISTS (SELECT FROM passwords WHERE passwords.org_id = profile.org_id AND passwords.user_id = profile.id) AS has_password
FROM user_profiles profile JOIN organisations ON organisations.id = profile.org_id
WHERE profile.org_id = @org_id AND profile.id = @id AND profile.active AND profile.email IS NOT NULL;

-- name: GetAssignedTask :one
SELECT tasks.title, tasks.description, tasks.due_at, assigner.display_name AS assigner_name,
    assets.code AS asset_code, assets.description AS asset_description
FROM tasks
JOIN user_profiles assigner ON assigner.org_id = tasks.org_id AND assigner.id = @assigner_id
LEFT JOIN assets ON assets.org_id = tasks.org_id AND assets.id = tasks.asset_id
WHERE tasks.org_id = @org_id AND tasks.id = @task_id AND tasks.assignee_id = @user_id AND tasks.status IN ('open', 'in_progress');

-- name: ListTimeZones :many
SELECT id, time_zone FROM organisations;

-- name: ClaimDigestDay :execrows
INSERT INTO digest_days (org_id, day) VALUES (@org_id, (@day::text)::date)
ON CONFLICT (org_id) DO UPDATE SET day = excluded.day WHERE digest_days.day < excluded.day;

-- name: ListDigestUserIDs :many
-- A user without a password has not accepted their invitation.
SELECT profile.id FROM user_profiles profile
JOIN passwords ON passwords.org_id = profile.org_id AND passwords.user_id = profile.id
WHERE profile.org_id = @org_id AND profile.active AND profile.is_digest_enabled;

-- name: ListOverdueCheckOuts :many
SELECT assets.code, assets.description, assets.due_at::timestamptz AS due_at,
    coalesce(holder.display_name, locations.name)::text AS holder_name, count(*) OVER () AS total_count
FROM assets
JOIN locations ON locations.org_id = assets.org_id AND locations.id = assets.location_id
LEFT JOIN user_profiles holder ON holder.org_id = assets.org_id AND holder.id = assets.holder_user_id
WHERE assets.org_id = @org_id AND assets.checked_out_at IS NOT NULL AND assets.due_at < now() AND assets.deleted_at IS NULL
    AND (@is_supervisor::boolean OR assets.holder_user_id = @user_id::uuid)
ORDER BY assets.due_at, assets.code_key LIMIT @row_limit;

-- name: ListOverdueTasks :many
SELECT tasks.title, tasks.due_at::timestamptz AS due_at, assignee.display_name AS assignee_name, count(*) OVER () AS total_count
FROM tasks JOIN user_profiles assignee ON assignee.org_id = tasks.org_id AND assignee.id = tasks.assignee_id
WHERE tasks.org_id = @org_id AND tasks.status IN ('open', 'in_progress') AND tasks.due_at < now()
    AND (@is_supervisor::boolean OR tasks.assignee_id = @user_id::uuid)
ORDER BY tasks.due_at, tasks.title LIMIT @row_limit;

-- name: ListWaitingApprovals :many
SELECT waiting.name, waiting.is_take, waiting.submitted_at::timestamptz AS submitted_at, count(*) OVER () AS total_count
FROM (
    SELECT run.name, false AS is_take, run.submitted_at FROM verification_runs run
    WHERE run.org_id = @org_id AND run.status = 'submitted'
    UNION ALL
    SELECT locations.name, true, take.submitted_at
    FROM stock_takes take JOIN locations ON locations.org_id = take.org_id AND locations.id = take.location_id
    WHERE take.org_id = @org_id AND take.status = 'submitted'
) waiting
ORDER BY waiting.submitted_at LIMIT @row_limit;

-- name: ListLowStock :many
-- A reorder level of zero means that the item has none.
SELECT item.code, item.name, item.unit, item.reorder_level::float8 AS reorder_level,
    coalesce(sum(balance.quantity), 0)::float8 AS quantity, count(*) OVER () AS total_count
FROM stock_items item LEFT JOIN stock_balances balance ON balance.org_id = item.org_id AND balance.item_id = item.id
WHERE item.org_id = @org_id AND item.reorder_level > 0
GROUP BY item.org_id, item.id
HAVING coalesce(sum(balance.quantity), 0) <= item.reorder_level
ORDER BY coalesce(sum(balance.quantity), 0) / item.reorder_level, item.code_key LIMIT @row_limit;
