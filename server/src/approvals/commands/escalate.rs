use uuid::Uuid;

use super::guards::{load_for_action, require_approver};
use super::transition::apply_transition;
use crate::approvals::detail::load_detail;
use crate::approvals::input::TransferInput;
use crate::approvals::model::{
    Approval, ApprovalAction, ApprovalStatus, DecisionEventAction, NewDecisionEvent,
};
use crate::approvals::policy;
use crate::auth::Actor;
use crate::database::{IdempotentWrite, StoredResponse};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub async fn escalate_approval(
    state: &AppState,
    actor: &Actor,
    id: Uuid,
    input: TransferInput,
) -> ApiResult<StoredResponse> {
    let mut transaction =
        match IdempotentWrite::begin(state, actor, &input.client_id, format!("escalate {id}"))
            .await?
        {
            IdempotentWrite::Replayed(response) => return Ok(response),
            IdempotentWrite::Started(transaction) => transaction,
        };
    let before =
        load_for_action(&mut transaction, actor, id, ApprovalAction::Escalate, Some(input.version))
            .await?;
    require_approver(&mut transaction, actor.workspace_id, input.target_user_id, "targetUserId")
        .await?;
    if policy::list_excluded_target_ids(&before).contains(&input.target_user_id) {
        return Err(ApiError::invalid_field(
            "targetUserId",
            "This person is already part of this approval.",
        ));
    }

    let target_user_id = Some(input.target_user_id);
    let after = Approval {
        status: ApprovalStatus::Escalated,
        escalated_to_id: target_user_id,
        ..before.approval.clone()
    };
    let event = NewDecisionEvent {
        action: DecisionEventAction::Escalated,
        target_user_id,
        comment: Some(&input.reason),
    };
    let audit_entry = apply_transition(&mut transaction, &before.approval, &after, event).await?;

    let detail = load_detail(&mut transaction, actor, id).await?;
    transaction.commit(audit_entry, &detail).await
}
