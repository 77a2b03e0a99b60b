export const STOCK_MIGRATION = `
CREATE TABLE stock_items (
  id TEXT PRIMARY KEY,
  code TEXT NOT NULL,
  name TEXT NOT NULL,
  unit TEXT NOT NULL,
  reorder_level REAL NOT NULL,
  code_key TEXT NOT NULL,
  version INTEGER NOT NULL
);
CREATE INDEX stock_items_by_code_key ON stock_items (code_key);
CREATE INDEX stock_items_by_name ON stock_items (name COLLATE NOCASE, id);

CREATE VIRTUAL TABLE stock_item_search USING fts5 (
  name, content = 'stock_items', tokenize = 'unicode61 remove_diacritics 2'
);
CREATE TRIGGER stock_items_after_insert AFTER INSERT ON stock_items BEGIN
  INSERT INTO stock_item_search (rowid, name) VALUES (new.rowid, new.name);
END;
CREATE TRIGGER stock_items_after_delete AFTER DELETE ON stock_items BEGIN
  INSERT INTO stock_item_search (stock_item_search, rowid, name) VALUES ('delete', old.rowid, old.name);
END;
CREATE TRIGGER stock_items_after_rename AFTER UPDATE OF name ON stock_items WHEN old.name <> new.name BEGIN
  INSERT INTO stock_item_search (stock_item_search, rowid, name) VALUES ('delete', old.rowid, old.name);
  INSERT INTO stock_item_search (rowid, name) VALUES (new.rowid, new.name);
END;

CREATE TABLE stock_balances (
  id TEXT PRIMARY KEY,
  item_id TEXT NOT NULL,
  location_id TEXT NOT NULL,
  quantity REAL NOT NULL
);
CREATE INDEX stock_balances_by_item ON stock_balances (item_id, location_id);
CREATE INDEX stock_balances_by_location ON stock_balances (location_id);

CREATE TABLE stock_transactions (
  id TEXT PRIMARY KEY,
  item_id TEXT NOT NULL,
  location_id TEXT NOT NULL,
  qty_change REAL NOT NULL,
  kind TEXT NOT NULL,
  recipient TEXT NOT NULL,
  reason TEXT NOT NULL,
  task_id TEXT,
  take_id TEXT,
  other_location_id TEXT,
  reversed_transaction_id TEXT,
  by_user_id TEXT,
  at TEXT NOT NULL
);
CREATE INDEX stock_transactions_by_item ON stock_transactions (item_id, at, id);
CREATE INDEX stock_transactions_by_task ON stock_transactions (task_id) WHERE task_id IS NOT NULL;
CREATE INDEX stock_transactions_by_original ON stock_transactions (reversed_transaction_id)
  WHERE reversed_transaction_id IS NOT NULL;

CREATE TABLE stock_takes (
  id TEXT PRIMARY KEY,
  location_id TEXT NOT NULL,
  status TEXT NOT NULL,
  rejection_reason TEXT,
  created_by TEXT NOT NULL,
  created_at TEXT NOT NULL,
  submitted_at TEXT,
  approved_at TEXT,
  version INTEGER NOT NULL
);
CREATE INDEX stock_takes_by_location ON stock_takes (location_id, status);

CREATE TABLE stock_counts (
  id TEXT PRIMARY KEY,
  take_id TEXT NOT NULL,
  item_id TEXT NOT NULL,
  system_qty REAL NOT NULL,
  seen_qty REAL NOT NULL,
  counted_qty REAL NOT NULL,
  counted_by TEXT NOT NULL,
  at TEXT NOT NULL
);
CREATE INDEX stock_counts_by_take ON stock_counts (take_id);
CREATE INDEX stock_counts_by_item ON stock_counts (item_id, take_id);
`;
