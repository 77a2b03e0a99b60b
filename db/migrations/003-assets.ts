const ASSET_TABLES = `
CREATE TABLE assets (
  id TEXT PRIMARY KEY,
  code TEXT NOT NULL,
  code_key TEXT NOT NULL,
  serial_number TEXT,
  alternate_codes JSON_TEXT NOT NULL,
  alternate_keys JSON_TEXT NOT NULL,
  description TEXT NOT NULL,
  category_id TEXT NOT NULL,
  location_id TEXT NOT NULL,
  holder_user_id TEXT,
  status TEXT NOT NULL,
  condition TEXT NOT NULL,
  condition_at TEXT NOT NULL,
  custom JSON_TEXT NOT NULL,
  cover_photo_id TEXT,
  custody_movement_id TEXT NOT NULL,
  checked_out_at TEXT,
  due_at TEXT,
  return_location_id TEXT,
  last_verified_at TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  deleted_at TEXT,
  version INTEGER NOT NULL
);
CREATE INDEX assets_by_code_key ON assets (code_key);
CREATE INDEX assets_by_location ON assets (location_id, code_key, status, deleted_at);
CREATE INDEX assets_by_cover_photo ON assets (cover_photo_id) WHERE cover_photo_id IS NOT NULL;
CREATE INDEX assets_by_due_at
ON assets (due_at, code_key, holder_user_id, location_id, status, deleted_at, checked_out_at, id)
WHERE checked_out_at IS NOT NULL;
CREATE INDEX assets_by_holder_user ON assets (holder_user_id) WHERE holder_user_id IS NOT NULL;

CREATE TABLE asset_edits (
  id TEXT PRIMARY KEY,
  asset_id TEXT NOT NULL,
  previous_values JSON_TEXT NOT NULL,
  new_values JSON_TEXT NOT NULL,
  by_user_id TEXT,
  at TEXT NOT NULL
);
CREATE INDEX asset_edits_by_asset ON asset_edits (asset_id, at);
`;

/** The last 16 characters of the code, without separators. */
const COMPACT_CODE = `substr(
  replace(replace(replace(replace(replace(code_key, '-', ''), ' ', ''), '/', ''), '.', ''), '_', ''), -16
)`;

/** A prefix query on these finds any part of a code. U+E000 keeps them apart from words. */
const CODE_SUFFIXES = Array.from(
  { length: 15 },
  (_, index) =>
    `iif(length(compact_code) > ${index + 1}, char(32, 0xE000) || substr(compact_code, ${index + 1}), '')`,
).join(' || ');

/**
 * asset_list serves filters, counts and sort orders, and asset_search serves text. Both are derived from the view of
 * the same name, and keyed by assets.rowid, which VACUUM would renumber. `asset-index.ts` fills them after the
 * first download, and then creates the indexes of asset_list.
 */
const INDEX_TABLES = `
CREATE VIEW asset_list_source AS
SELECT
  assets.rowid AS asset_rowid,
  code_key,
  -- SQLite has no accent-insensitive collation. Folding the initial puts Étagère under E.
  lower(
    coalesce(
      substr('AAAACEEEIINOOOUUaeeiou', nullif(instr('ÀÁÂÄÇÈÉÊÍÎÑÓÔÖÚÜáéèíóú', substr(description, 1, 1)), 0), 1),
      substr(description, 1, 1)
    ) || substr(description, 2)
  ) AS description_key,
  unixepoch(updated_at, 'subsec') AS updated_time,
  iif(deleted_at IS NULL, status, 'deleted') AS status,
  condition,
  coalesce(categories.rowid, 0) AS category_rowid,
  locations.rowid AS location_rowid,
  coalesce(unixepoch(last_verified_at), 0) AS verified_time
FROM assets
LEFT JOIN categories ON categories.id = assets.category_id
LEFT JOIN locations ON locations.id = assets.location_id;

CREATE TABLE asset_list (
  asset_rowid INTEGER PRIMARY KEY,
  code_key TEXT NOT NULL,
  description_key TEXT NOT NULL,
  updated_time REAL NOT NULL,
  status TEXT NOT NULL,
  condition TEXT NOT NULL,
  category_rowid INTEGER NOT NULL,
  location_rowid INTEGER,
  verified_time INTEGER NOT NULL
);

-- The rows of asset_list, counted by the filters that have few values. A category that has not arrived is 0.
CREATE TABLE asset_counts (
  status TEXT NOT NULL,
  condition TEXT NOT NULL,
  category_rowid INTEGER NOT NULL,
  asset_count INTEGER NOT NULL,
  PRIMARY KEY (status, condition, category_rowid)
) WITHOUT ROWID;

CREATE VIEW asset_search_source AS
SELECT
  assets.rowid AS asset_rowid,
  concat_ws(' ', code_key, alternate_keys, description, categories.name, locations.name, display_name)
    || (SELECT ${CODE_SUFFIXES} FROM (SELECT ${COMPACT_CODE} AS compact_code)) AS tokens
FROM assets
LEFT JOIN categories ON categories.id = assets.category_id
LEFT JOIN locations ON locations.id = assets.location_id
LEFT JOIN user_profiles ON user_profiles.id = assets.holder_user_id;

CREATE VIRTUAL TABLE asset_search USING fts5 (
  tokens, content = '', contentless_delete = 1, detail = none, prefix = '1 2 3 4 5',
  tokenize = "unicode61 remove_diacritics 2 categories 'L* N* M* Co'"
);
CREATE VIRTUAL TABLE asset_search_terms USING fts5vocab (asset_search, row);

-- Assets up to last_rowid are indexed. It is the largest integer once all are.
CREATE TABLE asset_index_progress (last_rowid INTEGER NOT NULL);
INSERT INTO asset_index_progress VALUES (0);

-- Indexed assets that the current transaction changed. Triggers fill it, and refreshStaleAssets empties it.
CREATE TABLE stale_assets (asset_rowid INTEGER NOT NULL);

-- Separate from the progress, so that screens reload once and not after every batch.
CREATE TABLE asset_index_state (is_ready BOOLEAN NOT NULL);
INSERT INTO asset_index_state VALUES (0);
`;

const LAST_ROWID = '(SELECT last_rowid FROM asset_index_progress)';

/** Marks an asset as stale when a row whose name it shows arrives or is renamed. */
function buildNameTriggers(table: string, nameColumn: string, referenceColumn: string): string {
  const body = `
BEGIN
  INSERT INTO stale_assets SELECT rowid FROM assets WHERE ${referenceColumn} = new.id AND rowid <= ${LAST_ROWID};
END;`;
  return `
CREATE TRIGGER asset_index_after_${table}_insert AFTER INSERT ON ${table} WHEN ${LAST_ROWID} > 0 ${body}
CREATE TRIGGER asset_index_after_${table}_rename AFTER UPDATE ON ${table}
WHEN new.${nameColumn} != old.${nameColumn} ${body}`;
}

const INDEX_TRIGGERS = `
CREATE TRIGGER asset_counts_after_insert AFTER INSERT ON asset_list
BEGIN
  INSERT INTO asset_counts VALUES (new.status, new.condition, new.category_rowid, 1)
  ON CONFLICT DO UPDATE SET asset_count = asset_count + 1;
END;

CREATE TRIGGER asset_counts_after_delete AFTER DELETE ON asset_list
BEGIN
  UPDATE asset_counts SET asset_count = asset_count - 1
  WHERE (status, condition, category_rowid) = (old.status, old.condition, old.category_rowid);
END;

CREATE TRIGGER asset_index_after_insert AFTER INSERT ON assets WHEN new.rowid <= ${LAST_ROWID}
BEGIN INSERT INTO stale_assets VALUES (new.rowid); END;

CREATE TRIGGER asset_index_after_update AFTER UPDATE ON assets WHEN new.rowid <= ${LAST_ROWID}
BEGIN INSERT INTO stale_assets VALUES (new.rowid); END;

CREATE TRIGGER asset_index_after_delete AFTER DELETE ON assets WHEN old.rowid <= ${LAST_ROWID}
BEGIN INSERT INTO stale_assets VALUES (old.rowid); END;
${buildNameTriggers('locations', 'name', 'location_id')}
${buildNameTriggers('categories', 'name', 'category_id')}
${buildNameTriggers('user_profiles', 'display_name', 'holder_user_id')}
`;

export const ASSETS_MIGRATION = ASSET_TABLES + INDEX_TABLES + INDEX_TRIGGERS;
