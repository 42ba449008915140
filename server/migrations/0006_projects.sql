CREATE TABLE projects (
    id BLOB PRIMARY KEY NOT NULL,
    workspace_id BLOB NOT NULL REFERENCES workspaces (id),
    name TEXT NOT NULL,
    owner_id BLOB NOT NULL REFERENCES users (id),
    status TEXT NOT NULL CHECK (status IN ('active', 'on_hold', 'completed')),
    version INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    description TEXT NOT NULL
) STRICT;

-- The order of the list: active, on hold, completed, each by name.
ALTER TABLE projects ADD COLUMN status_rank INTEGER NOT NULL AS (
    CASE status WHEN 'active' THEN 0 WHEN 'on_hold' THEN 1 ELSE 2 END
) VIRTUAL;

CREATE INDEX projects_by_name ON projects (workspace_id, status_rank, name COLLATE NOCASE, id);

-- Who may read the projects and routines of an owner.
CREATE VIEW owner_viewers AS
SELECT owner.workspace_id, owner.user_id AS owner_id, viewer.user_id AS viewer_id
FROM memberships AS owner
JOIN memberships AS viewer ON viewer.workspace_id = owner.workspace_id AND viewer.is_active
WHERE instr(viewer.permissions, 'read_projects') > 0
    AND (viewer.can_read_all_records OR EXISTS (
        SELECT 1 FROM team_members
        WHERE team_members.workspace_id = owner.workspace_id
            AND viewer_id = viewer.user_id AND member_id = owner.user_id
    ));

CREATE VIEW visible_projects AS
SELECT projects.workspace_id, projects.id AS project_id, owner_viewers.viewer_id
FROM projects
JOIN owner_viewers USING (workspace_id, owner_id);
