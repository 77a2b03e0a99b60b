export const ASSETS_MIGRATION = `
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
CREATE INDEX assets_by_location ON assets (location_id);
CREATE INDEX assets_by_cover_photo ON assets (cover_photo_id) WHERE cover_photo_id IS NOT NULL;
CREATE INDEX assets_by_due_at ON assets (due_at) WHERE checked_out_at IS NOT NULL;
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
