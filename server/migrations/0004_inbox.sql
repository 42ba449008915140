CREATE TABLE inbox_items (
    id BLOB PRIMARY KEY NOT NULL,
    workspace_id BLOB NOT NULL REFERENCES workspaces (id),
    user_id BLOB NOT NULL REFERENCES users (id),
    target_type TEXT NOT NULL CHECK (target_type IN ('approval', 'task', 'request', 'message')),
    target_id BLOB NOT NULL,
    -- JSON array of every unresolved cause; `reason` and `context` are those of the most urgent.
    causes TEXT NOT NULL,
    reason TEXT NOT NULL,
    context TEXT,
    is_urgent INTEGER NOT NULL,
    needs_decision INTEGER NOT NULL,
    -- Copied from the target, so that a page is one index scan.
    title TEXT NOT NULL,
    amount TEXT,
    due_at INTEGER,
    read_at INTEGER,
    snoozed_until INTEGER,
    -- When an urgent item is mailed, unless it is read by then.
    mail_due_at INTEGER,
    is_mailed INTEGER NOT NULL DEFAULT FALSE,
    created_at INTEGER NOT NULL,
    resolved_at INTEGER
) STRICT;

CREATE UNIQUE INDEX inbox_items_by_target ON inbox_items (target_id, user_id) WHERE resolved_at IS NULL;
CREATE INDEX inbox_items_by_user ON inbox_items (
    workspace_id, user_id, is_urgent, created_at, id, snoozed_until, read_at, reason, needs_decision
) WHERE resolved_at IS NULL;
CREATE INDEX inbox_items_by_snooze ON inbox_items (snoozed_until)
WHERE resolved_at IS NULL AND snoozed_until IS NOT NULL;
CREATE INDEX informational_inbox_items_by_read_time ON inbox_items (read_at)
WHERE resolved_at IS NULL AND read_at IS NOT NULL AND reason IN ('mention', 'updated');
CREATE INDEX inbox_items_by_mail_due_time ON inbox_items (mail_due_at)
WHERE resolved_at IS NULL AND mail_due_at IS NOT NULL;
