-- A token belongs to one session, so it ends with it, and moves when another user signs in.
CREATE TABLE device_tokens (
    token TEXT PRIMARY KEY NOT NULL,
    session_id BLOB NOT NULL UNIQUE REFERENCES sessions (id) ON DELETE CASCADE,
    platform TEXT NOT NULL CHECK (platform IN ('ios', 'android'))
) STRICT, WITHOUT ROWID;

CREATE TABLE muted_notification_categories (
    user_id BLOB NOT NULL REFERENCES users (id),
    category TEXT NOT NULL,
    PRIMARY KEY (user_id, category)
) STRICT, WITHOUT ROWID;

-- The push and mail outboxes. A row is deleted once it is sent or has expired.
CREATE TABLE deliveries (
    id BLOB PRIMARY KEY NOT NULL,
    channel TEXT NOT NULL CHECK (channel IN ('push', 'mail')),
    -- The nil UUID for mail that concerns no workspace.
    workspace_id BLOB NOT NULL,
    -- JSON: { userId, payload } or { to, subject, body }
    content TEXT NOT NULL,
    attempt_count INTEGER NOT NULL,
    next_attempt_at INTEGER NOT NULL,
    last_error TEXT,
    created_at INTEGER NOT NULL
) STRICT;

CREATE INDEX deliveries_by_next_attempt ON deliveries (channel, next_attempt_at);
CREATE INDEX failing_deliveries ON deliveries (workspace_id, channel) WHERE last_error IS NOT NULL;
