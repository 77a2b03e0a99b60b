const INCREMENT_COUNT = `
  INSERT INTO verification_counts (run_id, result, item_count) VALUES (new.run_id, new.result, 1)
  ON CONFLICT DO UPDATE SET item_count = item_count + 1;`;

const DECREMENT_COUNT = `
  UPDATE verification_counts SET item_count = item_count - 1 WHERE run_id = old.run_id AND result = old.result;`;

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
  previous_condition_at TEXT,
  previous_status TEXT,
  previous_verified_at TEXT,
  custody_movement_id TEXT NOT NULL,
  is_scanned BOOLEAN NOT NULL,
  note TEXT NOT NULL,
  lat REAL,
  lng REAL,
  accuracy_m REAL,
  by_user_id TEXT,
  at TEXT
);
CREATE INDEX verification_items_by_room
ON verification_items (run_id, result, coalesce(found_location_id, registered_location_id));

-- Keeps the cost of showing progress independent of the size of a run.
CREATE TABLE verification_counts (
  run_id TEXT NOT NULL,
  result TEXT NOT NULL,
  item_count INTEGER NOT NULL,
  PRIMARY KEY (run_id, result)
) WITHOUT ROWID;

CREATE TRIGGER verification_counts_insert AFTER INSERT ON verification_items
BEGIN ${INCREMENT_COUNT} END;

CREATE TRIGGER verification_counts_update AFTER UPDATE OF result ON verification_items WHEN new.result <> old.result
BEGIN ${DECREMENT_COUNT} ${INCREMENT_COUNT} END;

CREATE TRIGGER verification_counts_delete AFTER DELETE ON verification_items
BEGIN ${DECREMENT_COUNT} END;
`;
