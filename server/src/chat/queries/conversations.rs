use sqlx::SqliteConnection;
use uuid::Uuid;

use crate::auth::Actor;
use crate::chat::model::{Conversation, ConversationCounts, ConversationKind};
use crate::timestamp::Timestamp;

/// Selects one member's `Conversation` rows. `$clauses` continues the WHERE clause.
macro_rules! select_conversations {
    ($actor:expr, $clauses:literal, $($argument:expr),*) => {
        sqlx::query_as!(
            Conversation,
            r#"SELECT conversations.id AS "id: _", kind AS "kind: _",
                coalesce(conversations.name, peer.name) AS "name!: String", peer.id AS "peer_id?: _",
                last_sequence, last_read_sequence, unread_count, last_activity_at AS "last_activity_at: _",
                (
                    SELECT json_object(
                        'authorId', hex(author_id), 'authorName', author.name, 'body', substr(body, 1, 200),
                        'attachmentKind', (SELECT kind FROM attachments WHERE attachments.id = attachment_id)
                    )
                    FROM messages JOIN users AS author ON author.id = author_id
                    WHERE messages.conversation_id = conversations.id AND sequence = last_sequence
                ) AS "last_message?: _"
            FROM conversation_members AS member
            JOIN conversations ON conversations.id = member.conversation_id
            LEFT JOIN users AS peer ON kind = 'direct' AND peer.id = (
                SELECT other.user_id FROM conversation_members AS other
                WHERE other.conversation_id = conversations.id AND other.user_id <> member.user_id
            )
            WHERE member.workspace_id = ? AND member.user_id = ? "# + $clauses,
            $actor.workspace_id, $actor.user_id, $($argument),*
        )
    };
}

pub async fn list_conversations(
    connection: &mut SqliteConnection,
    actor: &Actor,
    (before_activity_at, before_id): (i64, Uuid),
    row_limit: i64,
) -> sqlx::Result<Vec<Conversation>> {
    select_conversations!(
        actor,
        "AND (last_activity_at, member.conversation_id) < (?, ?)
         ORDER BY last_activity_at DESC, member.conversation_id DESC LIMIT ?",
        before_activity_at,
        before_id,
        row_limit
    )
    .fetch_all(connection)
    .await
}

pub async fn get_conversation(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
) -> sqlx::Result<Conversation> {
    select_conversations!(actor, "AND member.conversation_id = ?", id).fetch_one(connection).await
}

pub async fn count_conversations(
    connection: &mut SqliteConnection,
    actor: &Actor,
) -> sqlx::Result<ConversationCounts> {
    sqlx::query_as!(
        ConversationCounts,
        r#"SELECT count(*) AS "conversation_count: _",
            count(*) FILTER (WHERE unread_count > 0) AS "unread_conversation_count: _",
            coalesce(sum(unread_count), 0) AS "unread_message_count!: i64"
        FROM conversation_members WHERE workspace_id = ? AND user_id = ?"#,
        actor.workspace_id,
        actor.user_id
    )
    .fetch_one(connection)
    .await
}

/// Returns `None` when the actor's workspace has no such conversation.
pub async fn find_conversation_visibility(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
) -> sqlx::Result<Option<bool>> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT 1 FROM visible_conversations WHERE conversation_id = ?1 AND viewer_id = ?2)
            AS "is_visible!: bool"
        FROM conversations WHERE id = ?1 AND workspace_id = ?3"#,
        id,
        actor.user_id,
        actor.workspace_id
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_direct_conversation_id(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    pair_key: &[u8],
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT id AS "id: Uuid" FROM conversations WHERE workspace_id = ? AND pair_key = ?"#,
        workspace_id,
        pair_key
    )
    .fetch_optional(connection)
    .await
}

pub struct ConversationRow<'a> {
    pub id: Uuid,
    pub kind: ConversationKind,
    pub name: Option<&'a str>,
    pub pair_key: Option<Vec<u8>>,
}

pub async fn insert_conversation(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    row: &ConversationRow<'_>,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO conversations (id, workspace_id, kind, name, pair_key, last_sequence, created_at)
         VALUES (?, ?, ?, ?, ?, 0, ?)",
        row.id,
        workspace_id,
        row.kind,
        row.name,
        row.pair_key,
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub struct NextSequence {
    pub sequence: i64,
    /// `None` for a direct conversation.
    pub channel_name: Option<String>,
}

pub async fn allocate_sequence(
    connection: &mut SqliteConnection,
    id: Uuid,
) -> sqlx::Result<NextSequence> {
    sqlx::query_as!(
        NextSequence,
        "UPDATE conversations SET last_sequence = last_sequence + 1 WHERE id = ?
         RETURNING last_sequence AS sequence, name AS channel_name",
        id
    )
    .fetch_one(connection)
    .await
}
