-- Covering indexes, so that a report reads no table rows.
CREATE INDEX approvals_for_reports ON approvals (
    workspace_id, decided_at, status, created_at, deadline, requester_id, owner_id, escalated_to_id
);
CREATE INDEX escalation_events_by_time ON decision_events (at, approval_id) WHERE action = 'escalated';
CREATE INDEX requests_for_reports ON requests (
    workspace_id, closed_at, status, sla_due_at, sla_paused_at, type_id, requester_id, assignee_id
);
CREATE INDEX tasks_for_reports ON tasks (workspace_id, completed_at, assignee_id, status, due_at)
WHERE deleted_at IS NULL;
