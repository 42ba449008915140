//! Loads conversations and messages for one reader.

use sqlx::SqliteConnection;
use uuid::Uuid;

use super::linked_records::list_linked_records;
use super::model::{Conversation, ConversationDetail, Message, MessageContent};
use super::queries;
use crate::attachments;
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
    connection: &mut SqliteConnection,
    actor: &Actor,
    contents: Vec<MessageContent>,
) -> sqlx::Result<Vec<Message>> {
    let ids: Vec<Uuid> = contents.iter().map(|content| content.id).collect();
    let mut attachments = attachments::list_for_records(connection, &ids).await?;
    let mut linked_records = list_linked_records(connection, actor, &ids).await?;
    let complete_message = |content: MessageContent| Message {
        attachment: attachments.remove(&content.id).and_then(|mut files| files.pop()),
        linked_records: linked_records.remove(&content.id).unwrap_or_default(),
        content,
    };
    Ok(contents.into_iter().map(complete_message).collect())
}
