-- +goose Up

CREATE TABLE stock_items (
    org_id uuid NOT NULL REFERENCES organisations,
    id uuid NOT NULL,
    code text NOT NULL,
    code_key text NOT NULL,
    name text NOT NULL,
    unit text NOT NULL,
    reorder_level numeric(15, 3) NOT NULL DEFAULT 0 CHECK (reorder_level >= 0),
    version integer NOT NULL DEFAULT 1,
    edited_by_user_id uuid,
    edited_at timestamptz(3) NOT NULL DEFAULT now(),
    revision bigint NOT NULL,
    PRIMARY KEY (org_id, id),
    UNIQUE (org_id, code_key)
);
CREATE INDEX stock_items_pull ON stock_items (org_id, revision, id);

CREATE TABLE stock_balances (
    org_id uuid NOT NULL,
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    item_id uuid NOT NULL,
    location_id uuid NOT NULL,
    quantity numeric(15, 3) NOT NULL CHECK (quantity >= 0),
    revision bigint NOT NULL,
    PRIMARY KEY (org_id, id),
    UNIQUE (org_id, item_id, location_id),
    FOREIGN KEY (org_id, item_id) REFERENCES stock_items,
    FOREIGN KEY (org_id, location_id) REFERENCES locations
);
CREATE INDEX stock_balances_pull ON stock_balances (org_id, revision, id);

CREATE TABLE stock_takes (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    location_id uuid NOT NULL,
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'submitted', 'approved', 'rejected')),
    rejection_reason text,
    created_by uuid NOT NULL,
    created_at timestamptz(3) NOT NULL,
    submitted_at timestamptz(3),
    approved_at timestamptz(3),
    version integer NOT NULL DEFAULT 1,
    edited_by_user_id uuid,
    edited_at timestamptz(3) NOT NULL DEFAULT now(),
    revision bigint NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, location_id) REFERENCES locations,
    FOREIGN KEY (org_id, created_by) REFERENCES user_profiles
);
CREATE INDEX stock_takes_pull ON stock_takes (org_id, revision, id);
CREATE UNIQUE INDEX stock_takes_active ON stock_takes (org_id, location_id) WHERE status IN ('open', 'submitted');

CREATE TABLE stock_counts (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    take_id uuid NOT NULL,
    item_id uuid NOT NULL,
    system_qty numeric(15, 3) NOT NULL,
    seen_qty numeric(15, 3) NOT NULL,
    counted_qty numeric(15, 3) NOT NULL CHECK (counted_qty >= 0),
    counted_by uuid NOT NULL,
    at timestamptz(3) NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (org_id, id),
    UNIQUE (org_id, take_id, item_id),
    FOREIGN KEY (org_id, take_id) REFERENCES stock_takes,
    FOREIGN KEY (org_id, item_id) REFERENCES stock_items,
    FOREIGN KEY (org_id, counted_by) REFERENCES user_profiles
);
CREATE INDEX stock_counts_pull ON stock_counts (org_id, revision, id);
CREATE INDEX stock_counts_item ON stock_counts (org_id, item_id, at);

CREATE TABLE stock_transactions (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    item_id uuid NOT NULL,
    location_id uuid NOT NULL,
    qty_change numeric(15, 3) NOT NULL,
    kind text NOT NULL CHECK (kind IN ('disburse', 'adjustment', 'receipt', 'transfer', 'reversal')),
    recipient text NOT NULL DEFAULT '',
    reason text NOT NULL DEFAULT '',
    task_id uuid,
    take_id uuid,
    other_location_id uuid,
    reversed_transaction_id uuid,
    -- The same in both rows of a transfer.
    transfer_id uuid,
    by_user_id uuid,
    at timestamptz(3) NOT NULL,
    -- When the stock itself changed. A reversal takes its original's time, and an adjustment its count's.
    effective_at timestamptz(3) NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, item_id) REFERENCES stock_items,
    FOREIGN KEY (org_id, location_id) REFERENCES locations,
    FOREIGN KEY (org_id, task_id) REFERENCES tasks,
    FOREIGN KEY (org_id, take_id) REFERENCES stock_takes,
    FOREIGN KEY (org_id, other_location_id) REFERENCES locations,
    FOREIGN KEY (org_id, reversed_transaction_id) REFERENCES stock_transactions,
    FOREIGN KEY (org_id, by_user_id) REFERENCES user_profiles
);
CREATE INDEX stock_transactions_pull ON stock_transactions (org_id, revision, id);
CREATE INDEX stock_transactions_ledger ON stock_transactions (org_id, item_id, location_id, effective_at);
CREATE INDEX stock_transactions_transfer ON stock_transactions (org_id, transfer_id) WHERE transfer_id IS NOT NULL;
CREATE UNIQUE INDEX stock_transactions_reversal ON stock_transactions (org_id, reversed_transaction_id)
    WHERE reversed_transaction_id IS NOT NULL;

-- +goose Down
DROP TABLE stock_transactions, stock_counts, stock_takes, stock_balances, stock_items;
