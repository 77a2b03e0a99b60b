-- +goose Up

-- A synced table has a revision column and an index on (org_id, revision, id).
-- An editable one also has version, edited_by_user_id and edited_at.

CREATE TABLE organisations (
    id uuid PRIMARY KEY,
    -- Lets the generic sync queries address this table like every other.
    org_id uuid NOT NULL GENERATED ALWAYS AS (id) STORED,
    name text NOT NULL,
    time_zone text NOT NULL,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    version integer NOT NULL DEFAULT 1,
    edited_by_user_id uuid,
    edited_at timestamptz(3) NOT NULL DEFAULT now(),
    revision bigint NOT NULL
);
CREATE INDEX organisations_pull ON organisations (org_id, revision, id);

-- Every write transaction locks and increments its organisation's row first.
CREATE TABLE sync_counters (
    org_id uuid PRIMARY KEY REFERENCES organisations,
    revision bigint NOT NULL DEFAULT 0,
    epoch bigint NOT NULL DEFAULT 1
) WITH (fillfactor = 20);

CREATE TABLE applied_changes (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    applied_at timestamptz(3) NOT NULL DEFAULT now(),
    PRIMARY KEY (org_id, id)
);

CREATE TABLE user_profiles (
    org_id uuid NOT NULL REFERENCES organisations,
    id uuid NOT NULL,
    display_name text NOT NULL,
    -- Lower case. Unique across organisations, because sign-in has no other input.
    email text UNIQUE,
    staff_number text,
    role text NOT NULL DEFAULT 'officer' CHECK (role IN ('officer', 'controller', 'supervisor')),
    active boolean NOT NULL DEFAULT true,
    language text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'fr', 'es')),
    is_digest_enabled boolean NOT NULL DEFAULT true,
    merged_into_id uuid,
    version integer NOT NULL DEFAULT 1,
    edited_by_user_id uuid,
    edited_at timestamptz(3) NOT NULL DEFAULT now(),
    revision bigint NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, merged_into_id) REFERENCES user_profiles
);
CREATE INDEX user_profiles_pull ON user_profiles (org_id, revision, id);
CREATE UNIQUE INDEX user_profiles_staff_number ON user_profiles (org_id, staff_number) WHERE merged_into_id IS NULL;

-- The addresses by which imported files identify people. They are not on the profile, where one allows signing in.
CREATE TABLE imported_emails (
    org_id uuid NOT NULL,
    email text NOT NULL,
    user_id uuid NOT NULL,
    PRIMARY KEY (org_id, email),
    FOREIGN KEY (org_id, user_id) REFERENCES user_profiles
);

-- Feeds removed_ids. A row with a user_id removes the record from that user's devices only.
CREATE TABLE tombstones (
    org_id uuid NOT NULL REFERENCES organisations,
    revision bigint NOT NULL,
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    table_name text NOT NULL,
    record_id uuid NOT NULL,
    user_id uuid,
    PRIMARY KEY (org_id, revision, id),
    FOREIGN KEY (org_id, user_id) REFERENCES user_profiles
);

CREATE TABLE passwords (
    org_id uuid NOT NULL,
    user_id uuid NOT NULL,
    password_hash bytea NOT NULL,
    PRIMARY KEY (org_id, user_id),
    FOREIGN KEY (org_id, user_id) REFERENCES user_profiles
);

CREATE TABLE one_time_codes (
    org_id uuid NOT NULL,
    user_id uuid NOT NULL,
    code_hash bytea NOT NULL,
    expires_at timestamptz(3) NOT NULL,
    PRIMARY KEY (org_id, user_id, code_hash),
    FOREIGN KEY (org_id, user_id) REFERENCES user_profiles
);

CREATE TABLE sessions (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    created_at timestamptz(3) NOT NULL DEFAULT now(),
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, user_id) REFERENCES user_profiles
);
CREATE INDEX sessions_user ON sessions (org_id, user_id);

CREATE TABLE refresh_tokens (
    org_id uuid NOT NULL,
    session_id uuid NOT NULL,
    token_hash bytea NOT NULL UNIQUE,
    -- One more than the generation of the token that was exchanged for this one.
    generation integer NOT NULL,
    expires_at timestamptz(3) NOT NULL,
    PRIMARY KEY (org_id, session_id, token_hash),
    FOREIGN KEY (org_id, session_id) REFERENCES sessions ON DELETE CASCADE
);

-- The latest local day for which an organisation's digests were enqueued.
CREATE TABLE digest_days (
    org_id uuid PRIMARY KEY REFERENCES organisations,
    day date NOT NULL
);

CREATE TABLE locations (
    org_id uuid NOT NULL REFERENCES organisations,
    id uuid NOT NULL,
    name text NOT NULL,
    parent_id uuid,
    kind text NOT NULL CHECK (kind IN ('site', 'building', 'room', 'store')),
    lat double precision,
    lng double precision,
    archived_at timestamptz(3),
    merged_into_id uuid,
    version integer NOT NULL DEFAULT 1,
    edited_by_user_id uuid,
    edited_at timestamptz(3) NOT NULL DEFAULT now(),
    revision bigint NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, parent_id) REFERENCES locations,
    FOREIGN KEY (org_id, merged_into_id) REFERENCES locations
);
CREATE INDEX locations_pull ON locations (org_id, revision, id);
CREATE INDEX locations_parent ON locations (org_id, parent_id);

CREATE TABLE form_templates (
    org_id uuid NOT NULL REFERENCES organisations,
    id uuid NOT NULL,
    name text NOT NULL,
    fields jsonb NOT NULL DEFAULT '[]',
    version integer NOT NULL DEFAULT 1,
    edited_by_user_id uuid,
    edited_at timestamptz(3) NOT NULL DEFAULT now(),
    revision bigint NOT NULL,
    PRIMARY KEY (org_id, id)
);
CREATE INDEX form_templates_pull ON form_templates (org_id, revision, id);

CREATE TABLE categories (
    org_id uuid NOT NULL REFERENCES organisations,
    id uuid NOT NULL,
    name text NOT NULL,
    icon text,
    form_template_id uuid,
    archived_at timestamptz(3),
    merged_into_id uuid,
    version integer NOT NULL DEFAULT 1,
    edited_by_user_id uuid,
    edited_at timestamptz(3) NOT NULL DEFAULT now(),
    revision bigint NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, form_template_id) REFERENCES form_templates,
    FOREIGN KEY (org_id, merged_into_id) REFERENCES categories
);
CREATE INDEX categories_pull ON categories (org_id, revision, id);

CREATE TABLE cost_centres (
    org_id uuid NOT NULL REFERENCES organisations,
    id uuid NOT NULL,
    name text NOT NULL,
    archived_at timestamptz(3),
    version integer NOT NULL DEFAULT 1,
    edited_by_user_id uuid,
    edited_at timestamptz(3) NOT NULL DEFAULT now(),
    revision bigint NOT NULL,
    PRIMARY KEY (org_id, id)
);
CREATE INDEX cost_centres_pull ON cost_centres (org_id, revision, id);

-- +goose Down
DROP TABLE cost_centres, categories, form_templates, locations, digest_days, refresh_tokens, sessions, one_time_codes,
    passwords, tombstones, imported_emails, user_profiles, applied_changes, sync_counters, organisations;
