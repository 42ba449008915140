CREATE TABLE documents (
    id BLOB PRIMARY KEY NOT NULL,
    workspace_id BLOB NOT NULL REFERENCES workspaces (id),
    title TEXT NOT NULL,
    attachment_id BLOB NOT NULL REFERENCES attachments (id),
    -- NULL for a document of the whole workspace.
    project_id BLOB REFERENCES projects (id),
    creator_id BLOB NOT NULL REFERENCES users (id),
    version INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
) STRICT;

CREATE INDEX documents_by_workspace ON documents (workspace_id, created_at, id);
CREATE INDEX documents_by_project ON documents (workspace_id, project_id, created_at, id);
-- Serves the foreign key check when an expired attachment is deleted.
CREATE INDEX documents_by_attachment ON documents (attachment_id);

CREATE VIEW visible_documents AS
SELECT documents.workspace_id, documents.id AS document_id, viewer.user_id AS viewer_id
FROM documents
JOIN memberships AS viewer ON viewer.workspace_id = documents.workspace_id AND viewer.is_active
WHERE documents.project_id IS NULL OR EXISTS (
    SELECT 1 FROM selectable_projects WHERE project_id = documents.project_id AND viewer_id = viewer.user_id
);
