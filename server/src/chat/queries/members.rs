use sqlx::SqliteConnection;
use uuid::Uuid;

use crate::chat::model::{ConversationMember, MessageContent, ReadMarker};
use crate::timestamp::Timestamp;

/// Lists the active members.
pub async fn list_members(
    connection: &mut SqliteConnection,
    conversation_id: Uuid,
) -> sqlx::Result<Vec<ConversationMember>> {
    sqlx::query_as!(
        ConversationMember,
        r#"SELECT users.id AS "id: _", name, title, last_read_sequence
        FROM visible_conversations AS visible
        JOIN conversation_members AS member
            ON member.conversation_id = visible.conversation_id AND member.user_id = viewer_id
        JOIN users ON users.id = viewer_id
        WHERE visible.conversation_id = ?"#,
        conversation_id
    )
    .fetch_all(connection)
    .await
}

/// Lists the ids of the active members.
pub async fn list_member_ids(
    connection: &mut SqliteConnection,
    conversation_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT viewer_id AS "viewer_id!: Uuid" FROM visible_conversations WHERE conversation_id = ?"#,
        conversation_id
    )
    .fetch_all(connection)
    .await
}

/// Adds a member with no unread messages. Returns false when they already are one.
pub async fn insert_member(
    connection: &mut SqliteConnection,
    conversation_id: Uuid,
    user_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO conversation_members
            (conversation_id, user_id, workspace_id, last_read_sequence, unread_count, last_activity_at)
         SELECT id, ?, workspace_id, last_sequence, 0, ? FROM conversations WHERE id = ?
         ON CONFLICT DO NOTHING",
        user_id,
        now,
        conversation_id
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

pub async fn delete_member(
    connection: &mut SqliteConnection,
    conversation_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM conversation_members WHERE conversation_id = ? AND user_id = ?",
        conversation_id,
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Counts `message` as unread for everyone but its author. The author's marker advances only when
/// they have nothing unread: a message queued offline says nothing about what they have seen.
pub async fn record_activity(
    connection: &mut SqliteConnection,
    message: &MessageContent,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE conversation_members SET
            last_activity_at = ?1,
            unread_count = unread_count + (user_id <> ?2),
            last_read_sequence = iif(user_id = ?2 AND unread_count = 0, ?3, last_read_sequence)
         WHERE conversation_id = ?4",
        message.created_at,
        message.author_id,
        message.sequence,
        message.conversation_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_read_marker(
    connection: &mut SqliteConnection,
    marker: &ReadMarker,
    unread_count: i64,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE conversation_members SET last_read_sequence = ?, unread_count = ?
         WHERE conversation_id = ? AND user_id = ?",
        marker.last_read_sequence,
        unread_count,
        marker.conversation_id,
        marker.user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
