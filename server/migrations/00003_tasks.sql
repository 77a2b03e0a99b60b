-- +goose Up

CREATE TABLE tasks (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    title text NOT NULL,
    description text NOT NULL DEFAULT '',
    type text NOT NULL CHECK (type IN ('general', 'service')),
    asset_id uuid,
    assignee_id uuid NOT NULL,
    due_at timestamptz(3),
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'in_progress', 'done', 'cancelled')),
    work_description text NOT NULL DEFAULT '',
    signoff_name text,
    created_by uuid NOT NULL,
    created_at timestamptz(3) NOT NULL,
    updated_at timestamptz(3) NOT NULL,
    version integer NOT NULL DEFAULT 1,
    edited_by_user_id uuid,
    edited_at timestamptz(3) NOT NULL DEFAULT now(),
    revision bigint NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, asset_id) REFERENCES assets,
    FOREIGN KEY (org_id, assignee_id) REFERENCES user_profiles,
    FOREIGN KEY (org_id, created_by) REFERENCES user_profiles
);
CREATE INDEX tasks_pull ON tasks (org_id, revision, id);
CREATE INDEX tasks_assignee ON tasks (org_id, assignee_id);

CREATE TABLE task_notes (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    task_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('note', 'status', 'assignment')),
    text text NOT NULL DEFAULT '',
    status text CHECK (status IN ('open', 'in_progress', 'done', 'cancelled')),
    assignee_id uuid,
    photo_count integer NOT NULL DEFAULT 0,
    by_user_id uuid NOT NULL,
    at timestamptz(3) NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, task_id) REFERENCES tasks,
    FOREIGN KEY (org_id, assignee_id) REFERENCES user_profiles,
    FOREIGN KEY (org_id, by_user_id) REFERENCES user_profiles
);
CREATE INDEX task_notes_pull ON task_notes (org_id, revision, id);
CREATE INDEX task_notes_task ON task_notes (org_id, task_id);

-- Everyone to whom a task was ever assigned. Their queued notes and photos are still accepted.
CREATE TABLE task_assignees (
    org_id uuid NOT NULL,
    task_id uuid NOT NULL,
    user_id uuid NOT NULL,
    PRIMARY KEY (org_id, task_id, user_id),
    FOREIGN KEY (org_id, task_id) REFERENCES tasks,
    FOREIGN KEY (org_id, user_id) REFERENCES user_profiles
);

-- +goose Down
DROP TABLE task_assignees, task_notes, tasks;
