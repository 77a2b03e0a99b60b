-- name: GetPhoto :one
SELECT * FROM photos WHERE org_id = @org_id AND id = @id;

-- name: IsPhotoDeleted :one
SELECT EXISTS (
    SELECT 1 FROM tombstones WHERE org_id = @org_id AND record_id = @id AND table_name = 'photos' AND user_id IS NULL
);

-- name: IsAssetDisposed :one
SELECT EXISTS (SELECT 1 FROM assets WHERE org_id = @org_id AND id = @id AND status = 'disposed');

-- name: CountPhotos :one
SELECT count(*) FROM photos WHERE org_id = @org_id AND parent_type = @parent_type AND parent_id = @parent_id;

-- name: InsertPhoto :exec
WITH adopted AS (
    DELETE FROM orphaned_photo_objects orphan WHERE orphan.org_id = @org_id AND orphan.storage_id = @storage_id
)
INSERT INTO photos (org_id, id, parent_type, parent_id, task_id, taken_at, is_signature, by_user_id, content_type, storage_id, revision)
VALUES (@org_id, @id, @parent_type, @parent_id, @task_id, @taken_at, @is_signature, @by_user_id, @content_type, @storage_id, @revision);

-- name: DeletePhoto :exec
WITH deleted AS (
    DELETE FROM photos WHERE photos.org_id = @org_id AND photos.id = @id RETURNING photos.org_id, photos.storage_id
)
INSERT INTO orphaned_photo_objects (org_id, storage_id) SELECT deleted.org_id, deleted.storage_id FROM deleted;

-- name: ClearCoverPhoto :exec
UPDATE assets SET cover_photo_id = NULL, revision = @revision WHERE org_id = @org_id AND cover_photo_id = @photo_id::uuid;

-- name: InsertOrphan :exec
INSERT INTO orphaned_photo_objects (org_id, storage_id) VALUES (@org_id, @storage_id);

-- name: ListOrphans :many
SELECT org_id, storage_id FROM orphaned_photo_objects WHERE orphaned_at < @orphaned_before;

-- name: DeleteOrphan :exec
DELETE FROM orphaned_photo_objects WHERE org_id = @org_id AND storage_id = @storage_id;
