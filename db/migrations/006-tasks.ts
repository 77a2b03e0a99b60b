export const TASKS_MIGRATION = `
CREATE TABLE tasks (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  description TEXT NOT NULL,
  type TEXT NOT NULL,
  asset_id TEXT,
  assignee_id TEXT NOT NULL,
  due_at TEXT,
  status TEXT NOT NULL,
  work_description TEXT NOT NULL,
  signoff_name TEXT,
  created_by TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  version INTEGER NOT NULL
);
CREATE INDEX tasks_by_status ON tasks (status, due_at);
CREATE INDEX tasks_by_asset ON tasks (asset_id);

CREATE TABLE task_notes (
  id TEXT PRIMARY KEY,
  task_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  text TEXT NOT NULL,
  status TEXT,
  assignee_id TEXT,
  photo_count INTEGER NOT NULL,
  by_user_id TEXT NOT NULL,
  at TEXT NOT NULL
);
CREATE INDEX task_notes_by_task ON task_notes (task_id, at);
`;
