-- name: InsertOrganisation :exec
WITH organisation AS (
    INSERT INTO organisations (id, name, time_zone, revision) VALUES (@id, @name, @time_zone, 1) RETURNING id
)
INSERT INTO sync_counters (org_id, revision) SELECT id, 1 FROM organisation;

-- name: CountActiveSupervisors :one
SELECT count(*) FROM user_profiles WHERE org_id = @org_id AND role = 'supervisor' AND active AND email IS NOT NULL;

-- name: ListLocationPath :many
-- The location and its ancestors. UNION ends the recursion on a cycle.
WITH RECURSIVE path AS (
    SELECT origin.id, origin.parent_id FROM locations origin WHERE origin.org_id = @org_id AND origin.id = @id
    UNION
    SELECT parent.id, parent.parent_id FROM path JOIN locations parent ON parent.org_id = @org_id AND parent.id = path.parent_id
)
SELECT id FROM path;

-- name: GetSubtreeHeight :one
-- 1 for a location without children, and for one that does not exist yet.
WITH RECURSIVE subtree AS (
    SELECT origin.id, 1 AS height FROM locations origin WHERE origin.org_id = @org_id AND origin.id = @id
    UNION ALL
    SELECT child.id, subtree.height + 1 FROM subtree JOIN locations child ON child.org_id = @org_id AND child.parent_id = subtree.id
)
SELECT coalesce(max(height), 1)::integer FROM subtree;
