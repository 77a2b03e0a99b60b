const SEARCH_INSERTION =
  'INSERT INTO task_search (rowid, title, description) VALUES (new.rowid, new.title, new.description);';
const SEARCH_REMOVAL = `INSERT INTO task_search (task_search, rowid, title, description)
  VALUES ('delete', old.rowid, old.title, old.description);`;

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
CREATE INDEX tasks_by_asset ON tasks (asset_id);
-- Active tasks are listed by due date and finished ones by their last change: for everyone, one assignee or one type.
CREATE INDEX tasks_by_status ON tasks (status, due_at, created_at);
CREATE INDEX tasks_by_status_update ON tasks (status, updated_at);
CREATE INDEX tasks_by_assignee ON tasks (assignee_id, status, due_at, created_at);
CREATE INDEX tasks_by_assignee_update ON tasks (assignee_id, status, updated_at);
CREATE INDEX tasks_by_type ON tasks (type, status, due_at, created_at);
CREATE INDEX tasks_by_type_update ON tasks (type, status, updated_at);

CREATE VIRTUAL TABLE task_search USING fts5 (
  title, description, content = 'tasks', tokenize = 'unicode61 remove_diacritics 2'
);
CREATE TRIGGER task_search_after_insert AFTER INSERT ON tasks BEGIN ${SEARCH_INSERTION} END;
CREATE TRIGGER task_search_after_delete AFTER DELETE ON tasks BEGIN ${SEARCH_REMOVAL} END;
CREATE TRIGGER task_search_after_update AFTER UPDATE ON tasks
WHEN new.title != old.title OR new.description != old.description
BEGIN ${SEARCH_REMOVAL} ${SEARCH_INSERTION} END;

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

-- Tasks with an assignment or a note that the user has not opened on this device.
CREATE TABLE unread_tasks (task_id TEXT PRIMARY KEY);
`;
