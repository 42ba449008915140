use uuid::Uuid;

use super::guards::load_for_action;
use super::transition::apply_transition;
use crate::approvals::detail::load_detail;
use crate::approvals::input::WithdrawalInput;
use crate::approvals::model::{Approval, ApprovalAction, ApprovalStatus};
use crate::approvals::trail::{DecisionEventAction, NewDecisionEvent};
use crate::auth::Actor;
use crate::database::{IdempotentWrite, StoredResponse};
use crate::error::ApiResult;
use crate::inbox;
use crate::state::AppState;

pub async fn withdraw_approval(
    state: &AppState,
    actor: &Actor,
    id: Uuid,
    input: WithdrawalInput,
) -> ApiResult<StoredResponse> {
    let mut transaction =
        match IdempotentWrite::begin(state, actor, &input.client_id, format!("withdraw {id}"))
            .await?
        {
            IdempotentWrite::Replayed(response) => return Ok(response),
            IdempotentWrite::Started(transaction) => transaction,
        };
    let before =
        load_for_action(&mut transaction, actor, id, ApprovalAction::Withdraw, Some(input.version))
            .await?
            .approval;

    let after = Approval {
        status: ApprovalStatus::Withdrawn,
        decided_at: Some(transaction.now),
        ..before.clone()
    };
    let event = NewDecisionEvent::new(&before, DecisionEventAction::Withdrawn);
    apply_transition(&mut transaction, &before, after, event).await?;
    inbox::resolve_target(&mut transaction, id).await?;

    let detail = load_detail(&mut transaction, actor, id).await?;
    transaction.commit_without_audit_entry(&detail).await
}
