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

CREATE TABLE stock_balances (
  id TEXT PRIMARY KEY,
  item_id TEXT NOT NULL,
  location_id TEXT NOT NULL,
  quantity REAL NOT NULL
);
CREATE INDEX stock_balances_by_item ON stock_balances (item_id);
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
CREATE INDEX stock_transactions_by_item ON stock_transactions (item_id, at);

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
`;
