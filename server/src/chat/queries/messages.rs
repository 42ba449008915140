use std::ops::RangeInclusive;

use sqlx::SqliteConnection;
use uuid::Uuid;

use crate::auth::Actor;
use crate::chat::model::MessageContent;

/// Selects `MessageContent` rows. `$clauses` starts at WHERE.
macro_rules! select_messages {
    ($clauses:literal, $($argument:expr),*) => {
        sqlx::query_as!(
            MessageContent,
            r#"SELECT id AS "id: _", conversation_id AS "conversation_id: _", sequence, author_id AS "author_id: _",
                (SELECT name FROM users WHERE users.id = author_id) AS "author_name!", client_id, body,
                attachment_id AS "attachment_id: _", mentions AS "mentions: _", created_at AS "created_at: _"
            FROM messages "# + $clauses,
            $($argument),*
        )
    };
}

pub async fn list_messages_before(
    connection: &mut SqliteConnection,
    conversation_id: Uuid,
    sequence: i64,
    row_limit: i64,
) -> sqlx::Result<Vec<MessageContent>> {
    select_messages!(
        "WHERE conversation_id = ? AND sequence < ? ORDER BY sequence DESC LIMIT ?",
        conversation_id,
        sequence,
        row_limit
    )
    .fetch_all(connection)
    .await
}

pub async fn list_messages_after(
    connection: &mut SqliteConnection,
    conversation_id: Uuid,
    sequence: i64,
    row_limit: i64,
) -> sqlx::Result<Vec<MessageContent>> {
    select_messages!(
        "WHERE conversation_id = ? AND sequence > ? ORDER BY sequence LIMIT ?",
        conversation_id,
        sequence,
        row_limit
    )
    .fetch_all(connection)
    .await
}

pub async fn get_message(
    connection: &mut SqliteConnection,
    id: Uuid,
) -> sqlx::Result<MessageContent> {
    select_messages!("WHERE id = ?", id).fetch_one(connection).await
}

/// Returns `None` when the actor's workspace has no such message.
pub async fn find_message_visibility(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
) -> sqlx::Result<Option<bool>> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT 1 FROM visible_messages WHERE message_id = ?1 AND viewer_id = ?2)
            AS "is_visible!: bool"
        FROM messages WHERE id = ?1 AND workspace_id = ?3"#,
        id,
        actor.user_id,
        actor.workspace_id
    )
    .fetch_optional(connection)
    .await
}

pub async fn list_message_viewer_ids(
    connection: &mut SqliteConnection,
    id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT viewer_id AS "viewer_id!: Uuid" FROM visible_messages WHERE message_id = ?"#,
        id
    )
    .fetch_all(connection)
    .await
}

/// Lists the messages within `sequences` for which the actor has an open inbox item.
pub async fn list_mentioning_message_ids(
    connection: &mut SqliteConnection,
    actor: &Actor,
    conversation_id: Uuid,
    sequences: RangeInclusive<i64>,
) -> sqlx::Result<Vec<Uuid>> {
    let (first_sequence, last_sequence) = sequences.into_inner();
    // CROSS JOIN makes SQLite start from the actor's inbox, whose size is independent of the history.
    sqlx::query_scalar!(
        r#"SELECT messages.id AS "id: Uuid" FROM inbox_items AS item CROSS JOIN messages ON messages.id = target_id
        WHERE item.workspace_id = ? AND user_id = ? AND resolved_at IS NULL AND reason = 'mention'
            AND conversation_id = ? AND sequence BETWEEN ? AND ?"#,
        actor.workspace_id,
        actor.user_id,
        conversation_id,
        first_sequence,
        last_sequence
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_message(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    message: &MessageContent,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO messages
            (id, workspace_id, conversation_id, sequence, author_id, client_id, attachment_id, created_at, mentions, body)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)",
        message.id,
        workspace_id,
        message.conversation_id,
        message.sequence,
        message.author_id,
        message.client_id,
        message.attachment_id,
        message.created_at,
        message.mentions,
        message.body
    )
    .execute(connection)
    .await?;
    Ok(())
}
