-- In every table, ids are 16-byte UUIDs and timestamps are Unix milliseconds.

CREATE TABLE workspaces (
    id BLOB PRIMARY KEY NOT NULL,
    domain TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    plan TEXT NOT NULL,
    mobile_enabled INTEGER NOT NULL,
    time_zone TEXT NOT NULL,
    currency TEXT NOT NULL,
    created_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE users (
    id BLOB PRIMARY KEY NOT NULL,
    -- Changes with the password, which invalidates every sign-in that is under way.
    auth_id TEXT NOT NULL UNIQUE,
    email TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    title TEXT,
    -- The attachment that is the profile photo.
    photo_id BLOB,
    password_hash TEXT,
    -- NULL until a link mailed to `email` is opened.
    email_verified_at INTEGER,
    created_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE memberships (
    workspace_id BLOB NOT NULL REFERENCES workspaces (id),
    user_id BLOB NOT NULL REFERENCES users (id),
    role TEXT NOT NULL CHECK (role IN ('member', 'approver', 'manager', 'auditor', 'admin')),
    team TEXT CHECK (team <> ''),
    manager_id BLOB REFERENCES users (id),
    is_active INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    -- Permission lists are space-separated. This CASE is the only definition of the roles.
    granted_permissions TEXT NOT NULL,
    permissions TEXT NOT NULL AS (
        CASE role
            WHEN 'member' THEN ''
            WHEN 'approver' THEN 'decide_approvals'
            WHEN 'manager' THEN 'decide_approvals read_team_records manage_team_records read_projects manage_projects read_reports'
            WHEN 'auditor' THEN 'read_team_records read_all_records read_projects read_reports read_audit_log'
            WHEN 'admin' THEN 'decide_approvals read_team_records read_all_records manage_team_records manage_all_records read_projects manage_projects read_reports read_audit_log use_console'
        END || ' ' || granted_permissions
    ) STORED,
    can_decide_approvals INTEGER NOT NULL AS (instr(permissions, 'decide_approvals') > 0) STORED,
    can_read_team_records INTEGER NOT NULL AS (instr(permissions, 'read_team_records') > 0) STORED,
    can_read_all_records INTEGER NOT NULL AS (instr(permissions, 'read_all_records') > 0) STORED,
    PRIMARY KEY (workspace_id, user_id)
) STRICT, WITHOUT ROWID;

CREATE INDEX memberships_by_user ON memberships (user_id);
CREATE INDEX memberships_by_team ON memberships (workspace_id, team);
CREATE INDEX memberships_by_manager ON memberships (workspace_id, manager_id);

-- A viewer's team: the viewer, everyone with the same team name, and their direct reports.
CREATE VIEW team_members AS
SELECT viewer.workspace_id, viewer.user_id AS viewer_id, member.user_id AS member_id
FROM memberships AS viewer
JOIN memberships AS member ON member.workspace_id = viewer.workspace_id
WHERE member.user_id = viewer.user_id OR member.team = viewer.team OR member.manager_id = viewer.user_id;

-- One sign-in on one device has a session for each workspace that it has opened.
CREATE TABLE sessions (
    id BLOB PRIMARY KEY NOT NULL,
    sign_in_id BLOB NOT NULL,
    workspace_id BLOB NOT NULL,
    user_id BLOB NOT NULL,
    device TEXT NOT NULL CHECK (device IN ('mobile', 'web')),
    device_name TEXT,
    -- `sso_providers.configuration` at the sign-in; NULL when it used a password.
    sso_configuration TEXT,
    last_used_token_hash TEXT,
    created_at INTEGER NOT NULL,
    last_used_at INTEGER NOT NULL,
    expires_at INTEGER NOT NULL,
    FOREIGN KEY (workspace_id, user_id) REFERENCES memberships (workspace_id, user_id)
) STRICT, WITHOUT ROWID;

CREATE UNIQUE INDEX sessions_by_sign_in ON sessions (sign_in_id, workspace_id);
CREATE INDEX sessions_by_user ON sessions (user_id, sign_in_id);
CREATE INDEX sessions_by_expiry ON sessions (expires_at);

CREATE TABLE refresh_tokens (
    token_hash TEXT PRIMARY KEY NOT NULL,
    session_id BLOB NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    parent_token_hash TEXT,
    expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE INDEX refresh_tokens_by_session ON refresh_tokens (session_id);
CREATE INDEX refresh_tokens_by_expiry ON refresh_tokens (expires_at);

-- Keyed by email, so that unknown and known accounts are rate limited alike.
CREATE TABLE sign_in_failures (
    email TEXT NOT NULL,
    expires_at INTEGER NOT NULL
) STRICT;

CREATE INDEX sign_in_failures_by_email ON sign_in_failures (email, expires_at);
CREATE INDEX sign_in_failures_by_expiry ON sign_in_failures (expires_at);
