export const SYNC_MIGRATION = `
CREATE TABLE sync_state (
  state_cursor TEXT,
  history_cursor TEXT,
  is_state_complete BOOLEAN NOT NULL DEFAULT 0,
  is_history_complete BOOLEAN NOT NULL DEFAULT 0,
  clock_offset_ms INTEGER NOT NULL DEFAULT 0,
  last_synced_at TEXT
);
INSERT INTO sync_state DEFAULT VALUES;

-- The indexes that are missing until the first download ends.
CREATE TABLE deferred_indexes (sql TEXT NOT NULL);

CREATE TABLE pending_changes (
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  type TEXT NOT NULL,
  record_id TEXT NOT NULL,
  subject_id TEXT NOT NULL,
  occurred_at TEXT NOT NULL,
  base_version INTEGER,
  base_values JSON_TEXT,
  payload JSON_TEXT NOT NULL,
  state TEXT NOT NULL DEFAULT 'queued',
  failure_count INTEGER NOT NULL DEFAULT 0,
  problem JSON_TEXT,
  confirmed_at TEXT,
  -- The id by which photos refer to the record that this change inserts.
  photo_parent_id TEXT AS (
    CASE WHEN type LIKE '%.insert' THEN coalesce(payload ->> 'batch_id', record_id) END
  ) STORED
);
CREATE INDEX pending_changes_by_state ON pending_changes (state, confirmed_at);
CREATE INDEX pending_changes_by_record ON pending_changes (record_id);
CREATE INDEX pending_changes_by_subject ON pending_changes (subject_id);
CREATE INDEX pending_changes_by_photo_parent ON pending_changes (photo_parent_id);

-- The server's copy of each row that a pending change overwrote. server_row is null when the server has no such row.
CREATE TABLE server_rows (
  table_name TEXT NOT NULL,
  row_id TEXT NOT NULL,
  server_row JSON_TEXT,
  PRIMARY KEY (table_name, row_id)
);

CREATE TABLE photo_uploads (
  id TEXT PRIMARY KEY,
  parent_type TEXT NOT NULL,
  parent_id TEXT NOT NULL,
  taken_at TEXT NOT NULL,
  is_signature BOOLEAN NOT NULL,
  state TEXT NOT NULL DEFAULT 'pending',
  failure_count INTEGER NOT NULL DEFAULT 0,
  error_code TEXT,
  next_attempt_at TEXT,
  confirmed_at TEXT
);
CREATE INDEX photo_uploads_by_parent ON photo_uploads (parent_id);
CREATE INDEX photo_uploads_by_state ON photo_uploads (state, confirmed_at);

-- Unfinished work, such as a form or a list of scans. It counts as unsynced at sign-out.
CREATE TABLE drafts (key TEXT PRIMARY KEY, json_value JSON_TEXT NOT NULL);

-- Conveniences that can be lost, such as recent choices.
CREATE TABLE preferences (key TEXT PRIMARY KEY, json_value JSON_TEXT NOT NULL);
`;
