-- The content of an attachment is the file `attachments/<id>` in the data directory.
CREATE TABLE attachments (
    id BLOB PRIMARY KEY NOT NULL,
    workspace_id BLOB NOT NULL REFERENCES workspaces (id),
    uploader_id BLOB NOT NULL REFERENCES users (id),
    client_id TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('file', 'image', 'voice')),
    file_name TEXT NOT NULL,
    mime TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    duration_sec INTEGER,
    sha256 TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    -- NULL while a record holds the attachment.
    expires_at INTEGER,
    UNIQUE (workspace_id, uploader_id, client_id)
) STRICT;

CREATE INDEX attachments_by_expiry ON attachments (expires_at) WHERE expires_at IS NOT NULL;

-- Several records can hold one attachment, as an approval and its revision do.
CREATE TABLE record_attachments (
    record_id BLOB NOT NULL,
    position INTEGER NOT NULL,
    record_type TEXT NOT NULL,
    attachment_id BLOB NOT NULL REFERENCES attachments (id),
    PRIMARY KEY (record_id, position)
) STRICT, WITHOUT ROWID;

CREATE UNIQUE INDEX record_attachments_by_attachment ON record_attachments (attachment_id, record_id);
