-- +goose Up

CREATE TABLE verification_runs (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    name text NOT NULL,
    location_id uuid NOT NULL,
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'submitted', 'closed')),
    assignee_ids uuid[] NOT NULL DEFAULT '{}',
    includes_checked_out boolean NOT NULL DEFAULT false,
    due_at timestamptz(3),
    created_by uuid NOT NULL,
    created_at timestamptz(3) NOT NULL,
    submitted_at timestamptz(3),
    closed_at timestamptz(3),
    version integer NOT NULL DEFAULT 1,
    edited_by_user_id uuid,
    edited_at timestamptz(3) NOT NULL DEFAULT now(),
    revision bigint NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, location_id) REFERENCES locations,
    FOREIGN KEY (org_id, created_by) REFERENCES user_profiles
);
CREATE INDEX verification_runs_pull ON verification_runs (org_id, revision, id);

CREATE TABLE verification_items (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    run_id uuid NOT NULL,
    asset_id uuid NOT NULL,
    result text NOT NULL CHECK (result IN ('pending', 'found', 'missing', 'unexpected', 'accounted_elsewhere')),
    is_expected boolean NOT NULL,
    registered_location_id uuid NOT NULL,
    found_location_id uuid,
    condition text CHECK (condition IN ('new', 'good', 'fair', 'poor', 'broken')),
    previous_condition text CHECK (previous_condition IN ('new', 'good', 'fair', 'poor', 'broken')),
    previous_condition_at timestamptz(3),
    previous_status text CHECK (previous_status IN ('available', 'checked_out', 'missing')),
    previous_verified_at timestamptz(3),
    custody_movement_id uuid NOT NULL,
    is_scanned boolean NOT NULL DEFAULT false,
    note text NOT NULL DEFAULT '',
    lat double precision,
    lng double precision,
    accuracy_m double precision,
    by_user_id uuid,
    at timestamptz(3),
    revision bigint NOT NULL,
    PRIMARY KEY (org_id, id),
    UNIQUE (org_id, run_id, asset_id),
    FOREIGN KEY (org_id, run_id) REFERENCES verification_runs,
    FOREIGN KEY (org_id, asset_id) REFERENCES assets,
    FOREIGN KEY (org_id, registered_location_id) REFERENCES locations,
    FOREIGN KEY (org_id, found_location_id) REFERENCES locations,
    FOREIGN KEY (org_id, by_user_id) REFERENCES user_profiles
);
CREATE INDEX verification_items_pull ON verification_items (org_id, revision, id);

ALTER TABLE movements ADD FOREIGN KEY (org_id, run_id) REFERENCES verification_runs;

-- +goose Down
DROP TABLE verification_items, verification_runs CASCADE;
