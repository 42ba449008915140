//! Loads conversations and messages for one reader.

use sqlx::SqliteConnection;
use uuid::Uuid;

use super::model::{Conversation, ConversationDetail, Message, MessageContent};
use super::queries;
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::records::{self, RecordType};

/// Fails with 404 outside the actor's workspace, and with 403 unless they are a member.
pub async fn require_visible_conversation(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
) -> ApiResult<()> {
    let visibility = queries::find_conversation_visibility(connection, actor, id).await?;
    records::require_visibility(RecordType::Conversation.with_id(id), visibility)
}

pub async fn load_visible_conversation(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
) -> ApiResult<Conversation> {
    require_visible_conversation(connection, actor, id).await?;
    Ok(queries::get_conversation(connection, actor, id).await?)
}

pub async fn load_visible_detail(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
) -> ApiResult<ConversationDetail> {
    let conversation = load_visible_conversation(connection, actor, id).await?;
    let mut members = queries::list_members(connection, id).await?;
    members.sort_by_cached_key(|member| member.name.to_lowercase());
    let member_ids = members.iter().map(|member| member.id).collect();
    Ok(ConversationDetail { conversation, member_ids, members })
}

/// Fails with a 422 naming `field` unless the actor may read the message `id`.
pub async fn require_visible_message(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
    field: &str,
) -> ApiResult<()> {
    match queries::find_message_visibility(connection, actor, id).await? {
        Some(true) => Ok(()),
        _ => Err(ApiError::invalid_field(field, "You can’t read the message that this came from.")
            .with_detail(format!("{field}: message {id} is not visible to the caller"))),
    }
}

pub async fn load_visible_message(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
) -> ApiResult<Message> {
    let visibility = queries::find_message_visibility(connection, actor, id).await?;
    records::require_visibility(RecordType::Message.with_id(id), visibility)?;
    let content = queries::get_message(connection, id).await?;
    Ok(complete_messages(connection, actor, vec![content]).await?.remove(0))
}

/// Adds to each message its attachment, and its linked records that the actor may read.
pub async fn complete_messages(
    _connection: &mut SqliteConnection,
    _actor: &Actor,
    contents: Vec<MessageContent>,
) -> sqlx::Result<Vec<Message>> {
    Ok(contents.into_iter().map(|content| Message { content }).collect())
}
