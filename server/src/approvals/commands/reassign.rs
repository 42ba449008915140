use uuid::Uuid;

use super::guards::{load_for_action, require_transfer_target};
use super::transition::apply_transition;
use crate::approvals::detail::load_detail;
use crate::approvals::input::TransferInput;
use crate::approvals::model::{Approval, ApprovalAction, ApprovalStatus};
use crate::approvals::trail::{DecisionEventAction, NewDecisionEvent, Transfer};
use crate::auth::Actor;
use crate::database::{IdempotentWrite, StoredResponse};
use crate::error::ApiResult;
use crate::state::AppState;

pub async fn reassign_approval(
    state: &AppState,
    actor: &Actor,
    id: Uuid,
    input: TransferInput,
) -> ApiResult<StoredResponse> {
    let mut transaction =
        match IdempotentWrite::begin(state, actor, &input.client_id, format!("reassign {id}"))
            .await?
        {
            IdempotentWrite::Replayed(response) => return Ok(response),
            IdempotentWrite::Started(transaction) => transaction,
        };
    let detail =
        load_for_action(&mut transaction, actor, id, ApprovalAction::Reassign, Some(input.version))
            .await?;
    let target_user_id = input.target_user_id;
    let excluded_ids = detail.excluded_reassignment_ids;
    require_transfer_target(&mut transaction, actor.workspace_id, target_user_id, &excluded_ids)
        .await?;

    let before = detail.approval;
    let after = Approval {
        status: ApprovalStatus::Pending,
        owner_id: target_user_id,
        escalated_to_id: None,
        ..before.clone()
    };
    let transfer = Transfer { source_user_id: before.get_holder_id(), target_user_id, cause: None };
    let event = NewDecisionEvent::new(&before, DecisionEventAction::Reassigned)
        .with_transfer(transfer)
        .with_comment(&input.reason);
    apply_transition(&mut transaction, &before, after, event).await?;

    let detail = load_detail(&mut transaction, actor, id).await?;
    transaction.commit_without_audit_entry(&detail).await
}
