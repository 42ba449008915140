use uuid::Uuid;

use super::guards::load_for_action;
use super::history::build_audit_entry;
use crate::approvals::input::ApprovalCommentInput;
use crate::approvals::model::ApprovalAction;
use crate::approvals::queries;
use crate::approvals::trail::{DecisionEventAction, NewDecisionEvent};
use crate::auth::Actor;
use crate::database::{IdempotentWrite, StoredResponse};
use crate::error::ApiResult;
use crate::inbox::{self, InboxReason};
use crate::state::AppState;

/// Leaves `version` unchanged, so that a comment does not conflict with a decision under way.
pub async fn add_comment(
    state: &AppState,
    actor: &Actor,
    id: Uuid,
    input: ApprovalCommentInput,
) -> ApiResult<StoredResponse> {
    let mut transaction =
        match IdempotentWrite::begin(state, actor, &input.client_id, format!("comment {id}"))
            .await?
        {
            IdempotentWrite::Replayed(response) => return Ok(response),
            IdempotentWrite::Started(transaction) => transaction,
        };
    let detail =
        load_for_action(&mut transaction, actor, id, ApprovalAction::Comment, None).await?;
    let approval = &detail.approval;

    let event = NewDecisionEvent::new(approval, DecisionEventAction::Commented)
        .with_comment(&input.comment);
    queries::insert_event(&mut transaction, id, &event).await?;
    let mut recipient_ids = approval.list_decider_ids();
    recipient_ids.push(approval.requester_id);
    let cause = InboxReason::Updated.with_context(&input.comment);
    inbox::notify_users(&mut transaction, &recipient_ids, &approval.to_inbox_target(), cause)
        .await?;
    transaction.emit_record_changed(approval.to_reference(), Vec::new());

    transaction.commit(build_audit_entry(approval, &event), &detail).await
}
