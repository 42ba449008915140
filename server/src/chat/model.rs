use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::linked_records::LinkedRecord;
use crate::attachments::{Attachment, AttachmentKind};
use crate::timestamp::Timestamp;

#[derive(Clone, Copy, PartialEq, Eq, Deserialize, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ConversationKind {
    Channel,
    Direct,
}

/// A conversation as one member's list shows it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Conversation {
    pub id: Uuid,
    pub kind: ConversationKind,
    /// The name of the channel, or of the other person in a direct conversation.
    pub name: String,
    /// The other person in a direct conversation.
    #[schema(required)]
    pub peer_id: Option<Uuid>,
    /// The `sequence` of the newest message; 0 without messages.
    pub last_sequence: i64,
    pub last_read_sequence: i64,
    pub unread_count: i64,
    pub last_activity_at: Timestamp,
    #[schema(required, value_type = Option<MessagePreview>)]
    pub last_message: Option<Json<MessagePreview>>,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessagePreview {
    pub author_id: Uuid,
    pub author_name: String,
    /// The first 200 characters.
    #[schema(required)]
    pub body: Option<String>,
    #[schema(required)]
    pub attachment_kind: Option<AttachmentKind>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConversationDetail {
    #[serde(flatten)]
    pub conversation: Conversation,
    pub member_ids: Vec<Uuid>,
    /// The active members, by name.
    pub members: Vec<ConversationMember>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConversationMember {
    pub id: Uuid,
    pub name: String,
    #[schema(required)]
    pub title: Option<String>,
    pub last_read_sequence: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConversationCounts {
    pub conversation_count: i64,
    pub unread_conversation_count: i64,
    pub unread_message_count: i64,
}

/// The payload of `message:new`, too.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Message {
    #[serde(flatten)]
    pub content: MessageContent,
    #[schema(required)]
    pub attachment: Option<Attachment>,
    /// The records created from this message that the caller may read, as they are now.
    pub linked_records: Vec<LinkedRecord>,
}

/// The part of a message that its row holds.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MessageContent {
    pub id: Uuid,
    pub conversation_id: Uuid,
    /// Counts from 1 in each conversation, without gaps.
    pub sequence: i64,
    pub author_id: Uuid,
    pub author_name: String,
    pub client_id: String,
    #[schema(required)]
    pub body: Option<String>,
    #[schema(required)]
    pub attachment_id: Option<Uuid>,
    #[schema(value_type = Vec<Mention>)]
    pub mentions: Json<Vec<Mention>>,
    pub created_at: Timestamp,
}

/// A member whose `name` follows an `@` in the body.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Mention {
    pub user_id: Uuid,
    pub name: String,
}

/// The payload of `message:read`, too.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReadMarker {
    pub conversation_id: Uuid,
    pub user_id: Uuid,
    pub last_read_sequence: i64,
}
