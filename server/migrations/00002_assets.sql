-- +goose Up

CREATE TABLE assets (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    code text NOT NULL,
    code_key text NOT NULL,
    serial_number text,
    alternate_codes text[] NOT NULL DEFAULT '{}',
    alternate_keys text[] NOT NULL DEFAULT '{}',
    description text NOT NULL,
    category_id uuid NOT NULL,
    location_id uuid NOT NULL,
    holder_user_id uuid,
    status text NOT NULL DEFAULT 'available' CHECK (status IN ('available', 'checked_out', 'missing', 'disposed')),
    condition text NOT NULL CHECK (condition IN ('new', 'good', 'fair', 'poor', 'broken')),
    condition_at timestamptz(3) NOT NULL,
    custom jsonb NOT NULL DEFAULT '{}',
    -- No foreign key: the photo is uploaded after the change that refers to it.
    cover_photo_id uuid,
    -- No foreign key: the asset is inserted before its register movement.
    custody_movement_id uuid NOT NULL,
    checked_out_at timestamptz(3),
    due_at timestamptz(3),
    return_location_id uuid,
    last_verified_at timestamptz(3),
    created_at timestamptz(3) NOT NULL,
    updated_at timestamptz(3) NOT NULL,
    deleted_at timestamptz(3),
    version integer NOT NULL DEFAULT 1,
    edited_by_user_id uuid,
    edited_at timestamptz(3) NOT NULL DEFAULT now(),
    revision bigint NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, category_id) REFERENCES categories,
    FOREIGN KEY (org_id, location_id) REFERENCES locations,
    FOREIGN KEY (org_id, holder_user_id) REFERENCES user_profiles,
    FOREIGN KEY (org_id, return_location_id) REFERENCES locations
);
CREATE INDEX assets_pull ON assets (org_id, revision, id);
CREATE UNIQUE INDEX assets_code_key ON assets (org_id, code_key) WHERE deleted_at IS NULL;
CREATE INDEX assets_location ON assets (org_id, location_id);

CREATE TABLE movements (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    asset_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('register', 'check_out', 'check_in', 'move', 'extend', 'dispose', 'verify')),
    from_location_id uuid,
    to_location_id uuid,
    from_user_id uuid,
    to_user_id uuid,
    due_at timestamptz(3),
    note text NOT NULL DEFAULT '',
    condition text CHECK (condition IN ('new', 'good', 'fair', 'poor', 'broken')),
    is_transfer boolean NOT NULL DEFAULT false,
    batch_id uuid NOT NULL,
    run_id uuid,
    lat double precision,
    lng double precision,
    accuracy_m double precision,
    by_user_id uuid,
    at timestamptz(3) NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, asset_id) REFERENCES assets,
    FOREIGN KEY (org_id, from_location_id) REFERENCES locations,
    FOREIGN KEY (org_id, to_location_id) REFERENCES locations,
    FOREIGN KEY (org_id, from_user_id) REFERENCES user_profiles,
    FOREIGN KEY (org_id, to_user_id) REFERENCES user_profiles,
    FOREIGN KEY (org_id, by_user_id) REFERENCES user_profiles
);
CREATE INDEX movements_pull ON movements (org_id, revision, id);
CREATE INDEX movements_asset ON movements (org_id, asset_id, at);
CREATE INDEX movements_batch ON movements (org_id, batch_id) WHERE batch_id <> id;

CREATE TABLE asset_edits (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    asset_id uuid NOT NULL,
    previous_values jsonb NOT NULL,
    new_values jsonb NOT NULL,
    by_user_id uuid,
    at timestamptz(3) NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, asset_id) REFERENCES assets,
    FOREIGN KEY (org_id, by_user_id) REFERENCES user_profiles
);
CREATE INDEX asset_edits_pull ON asset_edits (org_id, revision, id);

-- +goose Down
DROP TABLE asset_edits, movements, assets;
