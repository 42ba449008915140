CREATE TABLE audit_entries (
    id BLOB NOT NULL UNIQUE,
    workspace_id BLOB NOT NULL REFERENCES workspaces (id),
    sequence INTEGER NOT NULL,
    actor_id BLOB REFERENCES users (id),
    object_type TEXT NOT NULL,
    object_id BLOB NOT NULL,
    object_label TEXT,
    action TEXT NOT NULL,
    changes TEXT NOT NULL,
    at INTEGER NOT NULL,
    device TEXT NOT NULL CHECK (device IN ('mobile', 'web', 'system')),
    previous_hash TEXT NOT NULL,
    hash TEXT NOT NULL,
    UNIQUE (workspace_id, sequence)
) STRICT;

CREATE TRIGGER audit_entries_reject_update BEFORE UPDATE ON audit_entries
BEGIN SELECT RAISE(ABORT, 'audit_entries is append-only'); END;

CREATE TRIGGER audit_entries_reject_delete BEFORE DELETE ON audit_entries
BEGIN SELECT RAISE(ABORT, 'audit_entries is append-only'); END;

CREATE TABLE idempotent_responses (
    workspace_id BLOB NOT NULL REFERENCES workspaces (id),
    user_id BLOB NOT NULL REFERENCES users (id),
    client_id TEXT NOT NULL,
    operation TEXT NOT NULL,
    body TEXT NOT NULL,
    UNIQUE (workspace_id, user_id, client_id)
) STRICT;

CREATE TABLE record_counters (
    workspace_id BLOB NOT NULL REFERENCES workspaces (id),
    record_type TEXT NOT NULL,
    last_number INTEGER NOT NULL,
    PRIMARY KEY (workspace_id, record_type)
) STRICT, WITHOUT ROWID;
