export const VERIFICATION_MIGRATION = `
CREATE TABLE verification_runs (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  location_id TEXT NOT NULL,
  status TEXT NOT NULL,
  assignee_ids JSON_TEXT NOT NULL,
  includes_checked_out BOOLEAN NOT NULL,
  due_at TEXT,
  created_by TEXT NOT NULL,
  created_at TEXT NOT NULL,
  submitted_at TEXT,
  closed_at TEXT,
  version INTEGER NOT NULL
);

CREATE TABLE verification_items (
  id TEXT PRIMARY KEY,
  run_id TEXT NOT NULL,
  asset_id TEXT NOT NULL,
  result TEXT NOT NULL,
  is_expected BOOLEAN NOT NULL,
  registered_location_id TEXT NOT NULL,
  found_location_id TEXT,
  condition TEXT,
  previous_condition TEXT,
  is_scanned BOOLEAN NOT NULL,
  note TEXT NOT NULL,
  lat REAL,
  lng REAL,
  accuracy_m REAL,
  by_user_id TEXT,
  at TEXT
);
CREATE INDEX verification_items_by_run ON verification_items (run_id, result);
`;
