CREATE TABLE approvals (
    id BLOB PRIMARY KEY NOT NULL,
    workspace_id BLOB NOT NULL REFERENCES workspaces (id),
    number INTEGER NOT NULL,
    subject TEXT NOT NULL,
    -- JSON: { minorUnits, currency }
    amount TEXT,
    status TEXT NOT NULL CHECK (
        status IN ('pending', 'escalated', 'approved', 'rejected', 'changes_requested', 'withdrawn')
    ),
    requester_id BLOB NOT NULL REFERENCES users (id),
    owner_id BLOB NOT NULL REFERENCES users (id),
    escalated_to_id BLOB REFERENCES users (id),
    step_number INTEGER NOT NULL,
    step_count INTEGER NOT NULL,
    deadline INTEGER NOT NULL,
    previous_approval_id BLOB REFERENCES approvals (id),
    version INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    decided_at INTEGER,
    alerted_sla_stage TEXT,
    -- The time after which the next SLA stage begins; NULL once closed or breached.
    sla_alert_at INTEGER,
    -- NULL once closed, and once the system has escalated the current step.
    escalates_at INTEGER,
    source_message_id BLOB REFERENCES messages (id),
    summary TEXT NOT NULL,
    UNIQUE (workspace_id, number)
) STRICT;

CREATE INDEX approvals_by_requester ON approvals (workspace_id, requester_id, number);
CREATE UNIQUE INDEX approvals_by_previous ON approvals (previous_approval_id)
WHERE previous_approval_id IS NOT NULL;
CREATE INDEX approvals_by_source_message ON approvals (source_message_id)
WHERE source_message_id IS NOT NULL;
CREATE INDEX approvals_by_sla_alert_time ON approvals (sla_alert_at) WHERE sla_alert_at IS NOT NULL;
CREATE INDEX approvals_by_escalation_time ON approvals (escalates_at) WHERE escalates_at IS NOT NULL;

-- The team queues. The trailing columns let a page skip other teams' rows inside the index.
CREATE INDEX open_approvals_by_deadline ON approvals (
    workspace_id, status, deadline, id, requester_id, owner_id, escalated_to_id
) WHERE decided_at IS NULL;
CREATE INDEX closed_approvals_by_decision_time ON approvals (
    workspace_id, decided_at, id, requester_id, owner_id, escalated_to_id
) WHERE decided_at IS NOT NULL;

CREATE TABLE approval_steps (
    approval_id BLOB NOT NULL REFERENCES approvals (id),
    step_number INTEGER NOT NULL,
    -- Once the step is decided, the person who decided it.
    approver_id BLOB NOT NULL REFERENCES users (id),
    PRIMARY KEY (approval_id, step_number)
) STRICT, WITHOUT ROWID;

-- Everyone who takes or took part in an approval, and which of their queues lists it.
CREATE TABLE approval_participants (
    approval_id BLOB NOT NULL REFERENCES approvals (id),
    user_id BLOB NOT NULL REFERENCES users (id),
    workspace_id BLOB NOT NULL REFERENCES workspaces (id),
    queue TEXT CHECK (queue IN ('pending', 'escalated', 'decided')),
    -- Ascending: the deadline in open queues, the negated decision time in 'decided'.
    sort_key INTEGER NOT NULL,
    -- The latest SLA stage that this user was alerted to.
    alerted_sla_stage TEXT,
    PRIMARY KEY (approval_id, user_id)
) STRICT, WITHOUT ROWID;

CREATE INDEX approval_queues ON approval_participants (workspace_id, user_id, queue, sort_key, approval_id)
WHERE queue IS NOT NULL;

CREATE TABLE decision_events (
    sequence INTEGER PRIMARY KEY,
    id BLOB NOT NULL,
    approval_id BLOB NOT NULL REFERENCES approvals (id),
    -- NULL when the system acted.
    actor_id BLOB REFERENCES users (id),
    action TEXT NOT NULL CHECK (
        action IN ('created', 'approved', 'rejected', 'changes_requested', 'escalated', 'reassigned', 'commented', 'withdrawn')
    ),
    step_number INTEGER NOT NULL,
    source_user_id BLOB REFERENCES users (id),
    target_user_id BLOB REFERENCES users (id),
    -- NULL when the actor chose the transfer.
    transfer_cause TEXT CHECK (transfer_cause IN ('absence', 'deactivation', 'overdue')),
    comment TEXT,
    at INTEGER NOT NULL
) STRICT;

CREATE INDEX decision_events_by_approval ON decision_events (approval_id);

CREATE TRIGGER decision_events_reject_update BEFORE UPDATE ON decision_events
BEGIN SELECT RAISE(ABORT, 'decision_events is append-only'); END;

CREATE TRIGGER decision_events_reject_delete BEFORE DELETE ON decision_events
BEGIN SELECT RAISE(ABORT, 'decision_events is append-only'); END;

CREATE VIEW visible_approvals AS
SELECT approvals.workspace_id, approvals.id AS approval_id, viewer.user_id AS viewer_id
FROM approvals
JOIN memberships AS viewer ON viewer.workspace_id = approvals.workspace_id AND viewer.is_active
WHERE viewer.can_read_all_records
    OR EXISTS (
        SELECT 1 FROM approval_participants WHERE approval_id = approvals.id AND user_id = viewer.user_id
    )
    OR (viewer.can_read_team_records AND EXISTS (
        SELECT 1 FROM team_members
        WHERE team_members.workspace_id = approvals.workspace_id AND viewer_id = viewer.user_id
            AND member_id IN (approvals.requester_id, approvals.owner_id, approvals.escalated_to_id)
    ));
