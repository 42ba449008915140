CREATE TABLE tasks (
    id BLOB PRIMARY KEY NOT NULL,
    workspace_id BLOB NOT NULL REFERENCES workspaces (id),
    number INTEGER NOT NULL,
    title TEXT NOT NULL,
    assignee_id BLOB NOT NULL REFERENCES users (id),
    creator_id BLOB NOT NULL REFERENCES users (id),
    project_id BLOB REFERENCES projects (id),
    routine_id BLOB,
    source_message_id BLOB,
    due_at INTEGER,
    priority TEXT NOT NULL CHECK (priority IN ('low', 'normal', 'high', 'urgent')),
    status TEXT NOT NULL CHECK (status IN ('open', 'in_progress', 'blocked', 'done', 'cancelled')),
    version INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    -- NULL when the system acted.
    updated_by_id BLOB REFERENCES users (id),
    -- Set while the status is 'done' or 'cancelled'.
    completed_at INTEGER,
    deleted_at INTEGER,
    is_completed INTEGER NOT NULL AS (completed_at IS NOT NULL) STORED,
    -- Ascending: open tasks by due time with undated ones last, completed tasks newest first.
    sort_key INTEGER NOT NULL AS (coalesce(-completed_at, due_at, 9223372036854775807)) STORED,
    blocked_reason TEXT,
    description TEXT NOT NULL,
    UNIQUE (workspace_id, number)
) STRICT;

CREATE INDEX tasks_by_assignee ON tasks (workspace_id, assignee_id, is_completed, sort_key, number)
WHERE deleted_at IS NULL;
-- The trailing columns let the team list skip other teams' tasks without reading their rows.
CREATE INDEX tasks_by_workspace ON tasks (workspace_id, is_completed, sort_key, number, assignee_id, creator_id)
WHERE deleted_at IS NULL;
CREATE INDEX tasks_by_project ON tasks (project_id, is_completed, sort_key, number)
WHERE project_id IS NOT NULL AND deleted_at IS NULL;
CREATE INDEX tasks_by_project_assignee ON tasks (project_id, assignee_id)
WHERE project_id IS NOT NULL AND deleted_at IS NULL;
CREATE INDEX tasks_by_routine ON tasks (routine_id, is_completed, sort_key, number)
WHERE routine_id IS NOT NULL AND deleted_at IS NULL;
CREATE INDEX tasks_by_source_message ON tasks (source_message_id) WHERE source_message_id IS NOT NULL;

CREATE TABLE task_events (
    sequence INTEGER PRIMARY KEY,
    id BLOB NOT NULL,
    task_id BLOB NOT NULL REFERENCES tasks (id),
    -- NULL when the system acted.
    actor_id BLOB REFERENCES users (id),
    action TEXT NOT NULL CHECK (action IN ('created', 'updated', 'deleted')),
    -- JSON array of { field, before, after }.
    changes TEXT NOT NULL,
    at INTEGER NOT NULL
) STRICT;

CREATE INDEX task_events_by_task ON task_events (task_id);

CREATE TABLE task_comments (
    sequence INTEGER PRIMARY KEY,
    id BLOB NOT NULL,
    task_id BLOB NOT NULL REFERENCES tasks (id),
    author_id BLOB NOT NULL REFERENCES users (id),
    client_id TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    comment TEXT NOT NULL
) STRICT;

CREATE INDEX task_comments_by_task ON task_comments (task_id);

CREATE VIEW visible_tasks AS
SELECT tasks.workspace_id, tasks.id AS task_id, viewer.user_id AS viewer_id
FROM tasks
JOIN memberships AS viewer ON viewer.workspace_id = tasks.workspace_id AND viewer.is_active
WHERE tasks.deleted_at IS NULL AND (
    viewer.can_read_all_records
    OR tasks.creator_id = viewer.user_id
    OR EXISTS (
        SELECT 1 FROM team_members
        WHERE team_members.workspace_id = tasks.workspace_id AND viewer_id = viewer.user_id
            AND member_id = tasks.assignee_id
    )
);

-- The projects that a member may pick for a task: those they read, and those they have a task in.
CREATE VIEW selectable_projects AS
SELECT projects.workspace_id, projects.id AS project_id, viewer.user_id AS viewer_id
FROM projects
JOIN memberships AS viewer ON viewer.workspace_id = projects.workspace_id AND viewer.is_active
WHERE EXISTS (SELECT 1 FROM visible_projects WHERE project_id = projects.id AND viewer_id = viewer.user_id)
    OR EXISTS (
        SELECT 1 FROM tasks
        WHERE project_id = projects.id AND assignee_id = viewer.user_id AND deleted_at IS NULL
    );
