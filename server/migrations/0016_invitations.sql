-- A row exists until the invitation is accepted or revoked.
CREATE TABLE invitations (
    id BLOB PRIMARY KEY NOT NULL,
    workspace_id BLOB NOT NULL REFERENCES workspaces (id),
    email TEXT NOT NULL,
    name TEXT NOT NULL,
    role TEXT NOT NULL CHECK (role IN ('member', 'approver', 'manager', 'auditor', 'admin')),
    team TEXT CHECK (team <> ''),
    -- That of a member, or of another invitation.
    manager_email TEXT,
    -- Signed into each link, so that raising it ends the earlier links.
    link_version INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    expires_at INTEGER NOT NULL,
    UNIQUE (workspace_id, email)
) STRICT, WITHOUT ROWID;

-- Set instead of `manager_id` until the manager accepts their invitation; else empty.
ALTER TABLE memberships ADD COLUMN invited_manager_email TEXT NOT NULL DEFAULT '';

-- Everyone whom the console lists. `id` is that of the user or of the invitation.
CREATE VIEW people AS
SELECT workspace_id, account.id, iif(is_active, 'active', 'deactivated') AS status, account.email,
    account.name, role, team, coalesce(manager.email, nullif(invited_manager_email, '')) AS manager_email
FROM memberships
JOIN users AS account ON account.id = user_id
LEFT JOIN users AS manager ON manager.id = manager_id
UNION ALL
SELECT workspace_id, id, 'invited', email, name, role, team, manager_email FROM invitations;
