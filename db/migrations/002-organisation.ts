export const ORGANISATION_MIGRATION = `
CREATE TABLE organisations (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  time_zone TEXT NOT NULL,
  version INTEGER NOT NULL
);

CREATE TABLE user_profiles (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL,
  display_name TEXT NOT NULL,
  email TEXT,
  staff_number TEXT,
  role TEXT NOT NULL,
  active BOOLEAN NOT NULL,
  language TEXT NOT NULL,
  is_digest_enabled BOOLEAN NOT NULL,
  merged_into_id TEXT,
  version INTEGER NOT NULL
);

CREATE TABLE locations (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  parent_id TEXT,
  kind TEXT NOT NULL,
  lat REAL,
  lng REAL,
  archived_at TEXT,
  merged_into_id TEXT,
  version INTEGER NOT NULL
);
CREATE INDEX locations_by_parent ON locations (parent_id);

CREATE TABLE categories (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  icon TEXT,
  form_template_id TEXT,
  archived_at TEXT,
  merged_into_id TEXT,
  version INTEGER NOT NULL
);

CREATE TABLE form_templates (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  fields JSON_TEXT NOT NULL,
  version INTEGER NOT NULL
);

CREATE TABLE cost_centres (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  archived_at TEXT,
  version INTEGER NOT NULL
);
`;
