export const MOVEMENTS_MIGRATION = `
CREATE TABLE movements (
  id TEXT PRIMARY KEY,
  asset_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  from_location_id TEXT,
  to_location_id TEXT,
  from_user_id TEXT,
  to_user_id TEXT,
  due_at TEXT,
  note TEXT NOT NULL,
  condition TEXT,
  is_transfer BOOLEAN NOT NULL,
  batch_id TEXT NOT NULL,
  run_id TEXT,
  lat REAL,
  lng REAL,
  accuracy_m REAL,
  by_user_id TEXT,
  at TEXT NOT NULL
);
CREATE INDEX movements_by_asset ON movements (asset_id, at);
CREATE INDEX movements_by_check_out_time ON movements (at) WHERE kind = 'check_out';
CREATE INDEX movements_by_to_user ON movements (to_user_id) WHERE to_user_id IS NOT NULL;
CREATE INDEX movements_by_from_user ON movements (from_user_id) WHERE from_user_id IS NOT NULL;
`;
