CREATE TABLE conversations (
    id BLOB PRIMARY KEY NOT NULL,
    workspace_id BLOB NOT NULL REFERENCES workspaces (id),
    kind TEXT NOT NULL CHECK (kind IN ('channel', 'direct')),
    name TEXT CHECK ((name IS NOT NULL) = (kind = 'channel')),
    -- The two user ids of a direct conversation, in ascending order.
    pair_key BLOB CHECK ((pair_key IS NOT NULL) = (kind = 'direct')),
    last_sequence INTEGER NOT NULL,
    created_at INTEGER NOT NULL
) STRICT;

CREATE UNIQUE INDEX direct_conversations_by_pair ON conversations (workspace_id, pair_key)
WHERE pair_key IS NOT NULL;

CREATE TABLE conversation_members (
    conversation_id BLOB NOT NULL REFERENCES conversations (id),
    user_id BLOB NOT NULL REFERENCES users (id),
    workspace_id BLOB NOT NULL REFERENCES workspaces (id),
    last_read_sequence INTEGER NOT NULL,
    -- Both are updated with each message, so that listing and counting read no message.
    unread_count INTEGER NOT NULL,
    last_activity_at INTEGER NOT NULL,
    PRIMARY KEY (conversation_id, user_id)
) STRICT, WITHOUT ROWID;

CREATE INDEX conversation_members_by_activity
ON conversation_members (workspace_id, user_id, last_activity_at, conversation_id, unread_count);

CREATE TABLE messages (
    id BLOB PRIMARY KEY NOT NULL,
    workspace_id BLOB NOT NULL REFERENCES workspaces (id),
    conversation_id BLOB NOT NULL REFERENCES conversations (id),
    -- Counts from 1 in each conversation, without gaps.
    sequence INTEGER NOT NULL,
    author_id BLOB NOT NULL REFERENCES users (id),
    client_id TEXT NOT NULL,
    attachment_id BLOB REFERENCES attachments (id),
    created_at INTEGER NOT NULL,
    -- JSON: [{ userId, name }]
    mentions TEXT NOT NULL,
    body TEXT
) STRICT;

CREATE UNIQUE INDEX messages_by_sequence ON messages (conversation_id, sequence);

CREATE VIEW visible_conversations AS
SELECT member.workspace_id, member.conversation_id, member.user_id AS viewer_id
FROM conversation_members AS member
JOIN memberships ON memberships.workspace_id = member.workspace_id
    AND memberships.user_id = member.user_id AND memberships.is_active;

CREATE VIEW visible_messages AS
SELECT messages.workspace_id, messages.id AS message_id, viewer_id
FROM messages JOIN visible_conversations ON visible_conversations.conversation_id = messages.conversation_id;
