use sqlx::types::Json;
use uuid::Uuid;

use crate::audit::NewAuditEntry;
use crate::auth::Actor;
use crate::chat::detail::require_visible_conversation;
use crate::chat::input::NewMessage;
use crate::chat::mentions::find_mentions;
use crate::chat::model::{Message, MessageContent};
use crate::chat::queries;
use crate::database::{IdempotentWrite, StoredResponse, WriteTransaction};
use crate::error::ApiResult;
use crate::inbox::{self, InboxReason, InboxTarget};
use crate::records::RecordType;
use crate::state::AppState;
use crate::{attachments, search};

pub async fn send_message(
    state: &AppState,
    actor: &Actor,
    conversation_id: Uuid,
    input: NewMessage,
) -> ApiResult<StoredResponse> {
    let operation = format!("send message to {conversation_id}");
    let mut transaction =
        match IdempotentWrite::begin(state, actor, &input.client_id, operation).await? {
            IdempotentWrite::Replayed(response) => return Ok(response),
            IdempotentWrite::Started(transaction) => transaction,
        };
    require_visible_conversation(&mut transaction, actor, conversation_id).await?;
    let members = queries::list_members(&mut transaction, conversation_id).await?;
    let author = members.iter().find(|member| member.id == actor.user_id);
    let author = author.expect("a viewer of the conversation is an active member");

    let record = RecordType::Message.with_id(Uuid::now_v7());
    let body = input.body.as_deref().unwrap_or_default();
    let attachment_ids = input.attachment_id.as_slice();
    let attachment = attachments::attach_to_record(
        &mut transaction,
        actor,
        record,
        attachment_ids,
        "attachmentId",
    )
    .await?
    .pop();
    let next = queries::allocate_sequence(&mut transaction, conversation_id).await?;
    let content = MessageContent {
        id: record.id,
        conversation_id,
        sequence: next.sequence,
        author_id: author.id,
        author_name: author.name.clone(),
        client_id: input.client_id.to_string(),
        body: (!body.is_empty()).then(|| body.to_owned()),
        attachment_id: input.attachment_id,
        mentions: Json(find_mentions(body, &members)),
        created_at: transaction.now,
    };
    queries::insert_message(&mut transaction, actor.workspace_id, &content).await?;
    queries::record_activity(&mut transaction, &content).await?;
    let file_name = attachment.as_ref().map_or("", |attachment| &attachment.file_name);
    let text = format!("{body} {file_name}");
    search::index_message(&mut transaction, record.id, conversation_id, &text).await?;
    notify_mentioned_members(&mut transaction, &content, next.channel_name).await?;

    let message = Message { content, attachment, linked_records: Vec::new() };
    let member_ids = members.iter().map(|member| member.id).collect();
    transaction.emit_event(member_ids, "message:new", &message);
    let audit_entry = NewAuditEntry::new(record, "created")
        .with_value("conversationId", conversation_id)
        .with_value("attachmentId", input.attachment_id);
    transaction.commit(audit_entry, &message).await
}

async fn notify_mentioned_members(
    transaction: &mut WriteTransaction,
    message: &MessageContent,
    channel_name: Option<String>,
) -> sqlx::Result<()> {
    let user_ids: Vec<Uuid> = message.mentions.iter().map(|mention| mention.user_id).collect();
    let target = InboxTarget {
        record: RecordType::Message.with_id(message.id),
        title: message.body.clone().unwrap_or_default(),
        amount: None,
        due_at: None,
    };
    let context = match channel_name {
        Some(name) => format!("# {name} · {}", message.author_name),
        None => message.author_name.clone(),
    };
    let cause = InboxReason::Mention.with_context(&context);
    inbox::notify_users(transaction, &user_ids, &target, cause).await
}
