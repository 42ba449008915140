use uuid::Uuid;

use crate::audit::NewAuditEntry;
use crate::auth::Actor;
use crate::chat::detail::{load_visible_conversation, load_visible_detail};
use crate::chat::input::{MAXIMUM_MEMBER_COUNT, NewConversationMembers, describe_member_limit};
use crate::chat::model::{ConversationDetail, ConversationKind};
use crate::chat::queries;
use crate::database::WriteTransaction;
use crate::error::{ApiError, ApiResult};
use crate::records::RecordType;
use crate::state::AppState;
use crate::{inbox, members};

pub async fn add_members(
    state: &AppState,
    actor: &Actor,
    id: Uuid,
    input: NewConversationMembers,
) -> ApiResult<ConversationDetail> {
    let mut transaction = WriteTransaction::begin(state, actor.to_origin()).await?;
    require_channel_member(&mut transaction, actor, id).await?;
    let added_ids = insert_members(&mut transaction, id, input.member_ids).await?;
    let detail = load_visible_detail(&mut transaction, actor, id).await?;
    if added_ids.is_empty() {
        transaction.commit_without_audit_entry().await?;
        return Ok(detail);
    }

    let record = RecordType::Conversation.with_id(id);
    transaction.emit_record_changed(record, Vec::new());
    let audit_entry =
        NewAuditEntry::new(record, "members_added").with_value("memberIds", added_ids);
    transaction.commit(audit_entry).await?;
    Ok(detail)
}

/// Also resolves the actor's mentions in the channel, which they can no longer open.
pub async fn leave_channel(state: &AppState, actor: &Actor, id: Uuid) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state, actor.to_origin()).await?;
    require_channel_member(&mut transaction, actor, id).await?;
    queries::delete_member(&mut transaction, id, actor.user_id).await?;
    for message_id in
        queries::list_mentioning_message_ids(&mut transaction, actor, id, 1..=i64::MAX).await?
    {
        inbox::resolve_causes(&mut transaction, message_id, |user_id, _| user_id == actor.user_id)
            .await?;
    }
    let record = RecordType::Conversation.with_id(id);
    transaction.emit_record_changed(record, vec![actor.user_id]);
    transaction.commit(NewAuditEntry::new(record, "left")).await
}

/// Returns those of `user_ids` who were not members before.
pub async fn insert_members(
    transaction: &mut WriteTransaction,
    conversation_id: Uuid,
    user_ids: impl IntoIterator<Item = Uuid>,
) -> ApiResult<Vec<Uuid>> {
    let (workspace_id, now) = (transaction.origin.workspace_id, transaction.now);
    let mut added_ids = Vec::new();
    for user_id in user_ids {
        if members::find_member(transaction, workspace_id, user_id).await?.is_none() {
            return Err(ApiError::invalid_field("memberIds", "Choose people in this workspace.")
                .with_detail(format!("memberIds: user {user_id} is not an active member")));
        }
        if queries::insert_member(transaction, conversation_id, user_id, now).await? {
            added_ids.push(user_id);
        }
    }
    if queries::list_member_ids(transaction, conversation_id).await?.len() > MAXIMUM_MEMBER_COUNT {
        return Err(ApiError::invalid_field("memberIds", describe_member_limit()));
    }
    Ok(added_ids)
}

async fn require_channel_member(
    transaction: &mut WriteTransaction,
    actor: &Actor,
    id: Uuid,
) -> ApiResult<()> {
    match load_visible_conversation(transaction, actor, id).await?.kind {
        ConversationKind::Channel => Ok(()),
        ConversationKind::Direct => Err(ApiError::not_permitted(format!(
            "the members of direct conversation {id} cannot change"
        ))),
    }
}
