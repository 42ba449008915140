-- JSON: { weekdays, startTime, endTime, holidays }. NULL means around the clock.
ALTER TABLE workspaces ADD COLUMN working_hours TEXT;

CREATE TABLE request_types (
    id BLOB PRIMARY KEY NOT NULL,
    workspace_id BLOB NOT NULL REFERENCES workspaces (id),
    name TEXT NOT NULL COLLATE NOCASE,
    sla_hours INTEGER NOT NULL,
    -- NULL means the admins.
    assigned_team TEXT CHECK (assigned_team <> ''),
    is_archived INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    -- JSON array of { key, label, type, required, options }.
    field_schema TEXT NOT NULL,
    UNIQUE (workspace_id, name)
) STRICT;

CREATE TABLE requests (
    id BLOB PRIMARY KEY NOT NULL,
    workspace_id BLOB NOT NULL REFERENCES workspaces (id),
    number INTEGER NOT NULL,
    title TEXT NOT NULL,
    type_id BLOB NOT NULL REFERENCES request_types (id),
    status TEXT NOT NULL CHECK (
        status IN ('submitted', 'in_review', 'in_progress', 'resolved', 'rejected', 'cancelled')
    ),
    requester_id BLOB NOT NULL REFERENCES users (id),
    assignee_id BLOB REFERENCES users (id),
    -- Follows the type's team while the request is open.
    assigned_team TEXT,
    sla_hours INTEGER NOT NULL,
    sla_risk_at INTEGER NOT NULL,
    sla_due_at INTEGER NOT NULL,
    -- Set while the assignee waits for the requester.
    sla_paused_at INTEGER,
    sla_alerted_stage TEXT CHECK (sla_alerted_stage IN ('at_risk', 'breached')),
    -- The next stage is alerted strictly after this time.
    sla_next_alert_at INTEGER,
    source_message_id BLOB,
    version INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    closed_at INTEGER,
    is_open INTEGER NOT NULL AS (closed_at IS NULL) STORED,
    -- The type's schema at submission, so that editing the type leaves `fields` readable.
    field_schema TEXT NOT NULL,
    fields TEXT NOT NULL,
    UNIQUE (workspace_id, number)
) STRICT;

CREATE INDEX requests_by_requester ON requests (workspace_id, requester_id, is_open, number);
CREATE INDEX open_requests_by_team ON requests (workspace_id, assigned_team, sla_due_at, number)
WHERE closed_at IS NULL;
CREATE INDEX open_requests_by_assignee ON requests (workspace_id, assignee_id, sla_due_at, number)
WHERE closed_at IS NULL;
CREATE INDEX requests_by_next_alert ON requests (sla_next_alert_at) WHERE sla_next_alert_at IS NOT NULL;
CREATE INDEX requests_by_source_message ON requests (source_message_id) WHERE source_message_id IS NOT NULL;

-- Everyone who was notified about a request, or was assigned it.
CREATE TABLE request_participants (
    request_id BLOB NOT NULL REFERENCES requests (id),
    user_id BLOB NOT NULL REFERENCES users (id),
    PRIMARY KEY (request_id, user_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE request_events (
    sequence INTEGER PRIMARY KEY,
    id BLOB NOT NULL,
    request_id BLOB NOT NULL REFERENCES requests (id),
    -- NULL when the system acted.
    actor_id BLOB REFERENCES users (id),
    action TEXT NOT NULL CHECK (
        action IN (
            'submitted', 'taken', 'assigned', 'review_started', 'work_started', 'paused', 'resumed',
            'resolved', 'rejected', 'cancelled', 'reopened', 'commented'
        )
    ),
    -- The request's status and assignee after the event.
    status TEXT NOT NULL,
    assignee_id BLOB REFERENCES users (id),
    comment TEXT,
    at INTEGER NOT NULL
) STRICT;

CREATE INDEX request_events_by_request ON request_events (request_id);

CREATE TRIGGER request_events_reject_update BEFORE UPDATE ON request_events
BEGIN SELECT RAISE(ABORT, 'request_events is append-only'); END;

CREATE TRIGGER request_events_reject_delete BEFORE DELETE ON request_events
BEGIN SELECT RAISE(ABORT, 'request_events is append-only'); END;

CREATE VIEW visible_requests AS
SELECT requests.workspace_id, requests.id AS request_id, viewer.user_id AS viewer_id
FROM requests
JOIN memberships AS viewer ON viewer.workspace_id = requests.workspace_id AND viewer.is_active
WHERE viewer.can_read_all_records
    OR viewer.user_id = requests.requester_id
    OR viewer.team = requests.assigned_team
    OR EXISTS (SELECT 1 FROM request_participants WHERE request_id = requests.id AND user_id = viewer.user_id)
    OR (viewer.can_read_team_records AND EXISTS (
        SELECT 1 FROM team_members
        WHERE team_members.workspace_id = requests.workspace_id AND viewer_id = viewer.user_id
            AND member_id IN (requests.requester_id, requests.assignee_id)
    ));
