export const PHOTOS_MIGRATION = `
CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  parent_type TEXT NOT NULL,
  parent_id TEXT NOT NULL,
  taken_at TEXT NOT NULL,
  is_signature BOOLEAN NOT NULL,
  by_user_id TEXT NOT NULL
);
CREATE INDEX photos_by_parent ON photos (parent_id);
`;
