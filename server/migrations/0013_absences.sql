-- How long after its deadline the system escalates an approval.
ALTER TABLE workspaces ADD COLUMN escalation_delay_hours INTEGER NOT NULL DEFAULT 24;

-- Admins receive the escalations that no manager can take.
CREATE INDEX active_admins ON memberships (workspace_id, created_at) WHERE role = 'admin' AND is_active;

-- A member's current or next absence.
CREATE TABLE absences (
    workspace_id BLOB NOT NULL,
    user_id BLOB NOT NULL,
    -- Changes whenever the member replaces the absence.
    id BLOB NOT NULL,
    delegate_id BLOB NOT NULL,
    starts_at INTEGER NOT NULL,
    -- Exclusive.
    ends_at INTEGER NOT NULL,
    -- Whether the approvals that were open at `starts_at` have been offered to the delegate.
    is_delegated INTEGER NOT NULL,
    PRIMARY KEY (workspace_id, user_id),
    FOREIGN KEY (workspace_id, user_id) REFERENCES memberships (workspace_id, user_id),
    FOREIGN KEY (workspace_id, delegate_id) REFERENCES memberships (workspace_id, user_id)
) STRICT, WITHOUT ROWID;

CREATE INDEX undelegated_absences_by_start ON absences (starts_at) WHERE NOT is_delegated;

-- An absence has no effect while its delegate is deactivated or may not decide approvals.
CREATE VIEW covered_absences AS
SELECT absences.* FROM absences
JOIN memberships AS delegate ON delegate.workspace_id = absences.workspace_id AND delegate.user_id = delegate_id
WHERE delegate.is_active AND delegate.can_decide_approvals;
