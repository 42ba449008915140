use uuid::Uuid;

use super::guards::load_for_action;
use super::transition::apply_transition;
use crate::approvals::detail::load_detail;
use crate::approvals::input::{Decision, DecisionInput};
use crate::approvals::model::{
    Approval, ApprovalAction, ApprovalDetail, ApprovalStatus, DecisionEventAction, NewDecisionEvent,
};
use crate::approvals::queries;
use crate::auth::Actor;
use crate::database::{IdempotentWrite, StoredResponse};
use crate::error::ApiResult;
use crate::inbox::{self, InboxReason};
use crate::state::AppState;
use crate::timestamp::Timestamp;

pub async fn decide_approval(
    state: &AppState,
    actor: &Actor,
    id: Uuid,
    input: DecisionInput,
) -> ApiResult<StoredResponse> {
    let mut transaction =
        match IdempotentWrite::begin(state, actor, &input.client_id, format!("decide {id}")).await?
        {
            IdempotentWrite::Replayed(response) => return Ok(response),
            IdempotentWrite::Started(transaction) => transaction,
        };
    let before =
        load_for_action(&mut transaction, actor, id, ApprovalAction::Decide, Some(input.version))
            .await?;
    let (status, action, outcome) = match input.action {
        Decision::Approved => (ApprovalStatus::Approved, DecisionEventAction::Approved, "Approved"),
        Decision::Rejected => (ApprovalStatus::Rejected, DecisionEventAction::Rejected, "Rejected"),
        Decision::ChangesRequested => (
            ApprovalStatus::ChangesRequested,
            DecisionEventAction::ChangesRequested,
            "Changes requested",
        ),
    };
    let after = compute_state_after_decision(&before, status, transaction.now);

    if actor.user_id != before.approval.owner_id {
        queries::upsert_step(&mut transaction, id, before.approval.step_number, actor.user_id)
            .await?;
    }
    let comment = input.comment.as_deref().filter(|comment| !comment.is_empty());
    let event = NewDecisionEvent { action, target_user_id: None, comment };
    let audit_entry = apply_transition(&mut transaction, &before.approval, &after, event).await?;
    if !after.status.is_open() {
        let cause = InboxReason::Updated.with_context(outcome);
        inbox::notify_users(
            &mut transaction,
            &[after.requester_id],
            &after.to_inbox_target(),
            cause,
        )
        .await?;
    }

    let detail = load_detail(&mut transaction, actor, id).await?;
    transaction.commit(audit_entry, &detail).await
}

/// Approving an earlier step passes the approval on; any other decision closes it as `status`.
fn compute_state_after_decision(
    detail: &ApprovalDetail,
    status: ApprovalStatus,
    now: Timestamp,
) -> Approval {
    let approval = detail.approval.clone();
    let next_step = detail.steps.iter().find(|step| step.step_number == approval.step_number + 1);
    match next_step {
        Some(step) if status == ApprovalStatus::Approved => Approval {
            status: ApprovalStatus::Pending,
            owner_id: step.approver_id,
            escalated_to_id: None,
            step_number: step.step_number,
            ..approval
        },
        _ => Approval { status, decided_at: Some(now), ..approval },
    }
}
