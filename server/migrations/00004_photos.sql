-- +goose Up

CREATE TABLE photos (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    parent_type text NOT NULL CHECK (parent_type IN ('asset', 'task', 'task_note', 'verification', 'movement_batch')),
    parent_id uuid NOT NULL,
    -- Set when the parent is a task or a task note. It decides who sees the photo.
    task_id uuid,
    taken_at timestamptz(3) NOT NULL,
    is_signature boolean NOT NULL DEFAULT false,
    by_user_id uuid NOT NULL,
    content_type text NOT NULL DEFAULT 'image/jpeg',
    -- Identifies the image and its thumbnail in the photo store.
    storage_id uuid NOT NULL DEFAULT gen_random_uuid(),
    revision bigint NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, task_id) REFERENCES tasks,
    FOREIGN KEY (org_id, by_user_id) REFERENCES user_profiles
);
CREATE INDEX photos_pull ON photos (org_id, revision, id);
CREATE INDEX photos_parent ON photos (org_id, parent_id);
CREATE INDEX photos_task ON photos (org_id, task_id) WHERE task_id IS NOT NULL;

-- Stored objects that no photo refers to: those of deleted photos and of uploads that have not committed.
CREATE TABLE orphaned_photo_objects (
    org_id uuid NOT NULL,
    storage_id uuid NOT NULL,
    orphaned_at timestamptz(3) NOT NULL DEFAULT now(),
    PRIMARY KEY (org_id, storage_id)
);

CREATE INDEX tombstones_photo ON tombstones (org_id, record_id) WHERE table_name = 'photos' AND user_id IS NULL;
CREATE INDEX assets_cover_photo ON assets (org_id, cover_photo_id) WHERE cover_photo_id IS NOT NULL;

-- +goose Down
DROP INDEX assets_cover_photo, tombstones_photo;
DROP TABLE orphaned_photo_objects, photos;
