use std::collections::BTreeSet;

use uuid::Uuid;

use super::membership::insert_members;
use crate::audit::NewAuditEntry;
use crate::auth::Actor;
use crate::chat::detail::load_visible_detail;
use crate::chat::input::NewConversation;
use crate::chat::model::ConversationKind;
use crate::chat::queries::{self, ConversationRow};
use crate::database::{IdempotentWrite, StoredResponse};
use crate::error::{ApiError, ApiResult};
use crate::records::RecordType;
use crate::state::AppState;

/// For a pair that has a direct conversation, returns that one.
pub async fn create_conversation(
    state: &AppState,
    actor: &Actor,
    input: NewConversation,
) -> ApiResult<StoredResponse> {
    let member_ids: BTreeSet<Uuid> =
        input.member_ids.iter().copied().chain([actor.user_id]).collect();
    let row = build_row(&input, &member_ids)?;
    let client_id = input.client_id.clone().unwrap_or_else(|| row.id.to_string().into());
    let operation = "create conversation".to_owned();
    let mut transaction = match IdempotentWrite::begin(state, actor, &client_id, operation).await? {
        IdempotentWrite::Replayed(response) => return Ok(response),
        IdempotentWrite::Started(transaction) => transaction,
    };
    let (workspace_id, now) = (actor.workspace_id, transaction.now);
    if let Some(pair_key) = &row.pair_key
        && let Some(id) =
            queries::find_direct_conversation_id(&mut transaction, workspace_id, pair_key).await?
    {
        let detail = load_visible_detail(&mut transaction, actor, id).await?;
        return transaction.commit_without_audit_entry(&detail).await;
    }

    queries::insert_conversation(&mut transaction, workspace_id, &row, now).await?;
    insert_members(&mut transaction, row.id, member_ids).await?;
    let detail = load_visible_detail(&mut transaction, actor, row.id).await?;
    let record = RecordType::Conversation.with_id(row.id);
    transaction.emit_record_changed(record, Vec::new());

    let audit_entry =
        NewAuditEntry::new(record, "created").with_value("memberIds", &detail.member_ids);
    transaction.commit(audit_entry, &detail).await
}

/// `member_ids` includes the caller.
fn build_row<'a>(
    input: &'a NewConversation,
    member_ids: &BTreeSet<Uuid>,
) -> ApiResult<ConversationRow<'a>> {
    let (id, kind, name) = (Uuid::now_v7(), input.kind, input.name.as_deref());
    match kind {
        ConversationKind::Channel if name.is_none() => {
            Err(ApiError::invalid_field("name", "Give the channel a name."))
        }
        ConversationKind::Channel => Ok(ConversationRow { id, kind, name, pair_key: None }),
        ConversationKind::Direct if member_ids.len() != 2 => {
            Err(ApiError::invalid_field("memberIds", "Choose one other person."))
        }
        ConversationKind::Direct => {
            let pair_key = member_ids.iter().flat_map(|user_id| user_id.into_bytes()).collect();
            Ok(ConversationRow { id, kind, name: None, pair_key: Some(pair_key) })
        }
    }
}
