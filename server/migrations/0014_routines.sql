CREATE TABLE routines (
    id BLOB PRIMARY KEY NOT NULL,
    workspace_id BLOB NOT NULL REFERENCES workspaces (id),
    name TEXT NOT NULL,
    -- The assignee and the creator of each run's task.
    owner_id BLOB NOT NULL REFERENCES users (id),
    creator_id BLOB NOT NULL REFERENCES users (id),
    project_id BLOB REFERENCES projects (id),
    priority TEXT NOT NULL CHECK (priority IN ('low', 'normal', 'high', 'urgent')),
    -- JSON: { frequency, time, weekdays?, dayOfMonth? }
    schedule TEXT NOT NULL,
    due_after_hours INTEGER NOT NULL,
    -- NULL while the routine is paused.
    next_run_at INTEGER,
    last_run_at INTEGER,
    version INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    description TEXT NOT NULL
) STRICT;

CREATE INDEX routines_by_name ON routines (workspace_id, name COLLATE NOCASE, id);
CREATE INDEX routines_by_next_run ON routines (next_run_at) WHERE next_run_at IS NOT NULL;

CREATE VIEW visible_routines AS
SELECT routines.workspace_id, routines.id AS routine_id, owner_viewers.viewer_id
FROM routines
JOIN owner_viewers USING (workspace_id, owner_id);

-- Lets a project's progress be counted without reading its tasks.
CREATE INDEX tasks_by_project_status ON tasks (project_id, status, due_at)
WHERE project_id IS NOT NULL AND deleted_at IS NULL;
