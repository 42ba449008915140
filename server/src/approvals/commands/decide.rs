use uuid::Uuid;

use super::guards::load_for_action;
use super::transition::apply_transition;
use crate::approvals::detail::load_detail;
use crate::approvals::input::{ApprovalVersion, BulkApprovalInput, Decision, DecisionInput};
use crate::approvals::model::{
    Approval, ApprovalAction, ApprovalDetail, ApprovalStatus, BulkApprovalResponse,
    BulkApprovalResult,
};
use crate::approvals::queries;
use crate::approvals::trail::{DecisionEventAction, NewDecisionEvent};
use crate::auth::Actor;
use crate::database::{IdempotentWrite, StoredResponse, WriteTransaction};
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
    let comment = input.comment.unwrap_or_default();
    apply_decision(&mut transaction, actor, &before, input.action, &comment).await?;

    let detail = load_detail(&mut transaction, actor, id).await?;
    transaction.commit_without_audit_entry(&detail).await
}

pub async fn approve_in_bulk(
    state: &AppState,
    actor: &Actor,
    input: BulkApprovalInput,
) -> ApiResult<StoredResponse> {
    let mut transaction =
        match IdempotentWrite::begin(state, actor, &input.client_id, "approve in bulk".to_owned())
            .await?
        {
            IdempotentWrite::Replayed(response) => return Ok(response),
            IdempotentWrite::Started(transaction) => transaction,
        };
    let mut results = Vec::new();
    for ApprovalVersion { id, version } in input.approvals {
        let action = ApprovalAction::Decide;
        let result = match load_for_action(&mut transaction, actor, id, action, Some(version)).await
        {
            Ok(before) => {
                apply_decision(&mut transaction, actor, &before, Decision::Approved, "").await?;
                let approval = queries::get_approval(&mut transaction, id).await?;
                BulkApprovalResult { id, approval: Some(approval), error: None }
            }
            Err(error) if error.0.code.to_status().is_client_error() => {
                BulkApprovalResult { id, approval: None, error: Some(*error.0) }
            }
            Err(error) => return Err(error),
        };
        results.push(result);
    }
    transaction.commit_without_audit_entry(&BulkApprovalResponse { results }).await
}

async fn apply_decision(
    transaction: &mut WriteTransaction,
    actor: &Actor,
    detail: &ApprovalDetail,
    decision: Decision,
    comment: &str,
) -> sqlx::Result<()> {
    let (status, action, outcome) = match decision {
        Decision::Approved => (ApprovalStatus::Approved, DecisionEventAction::Approved, "Approved"),
        Decision::Rejected => (ApprovalStatus::Rejected, DecisionEventAction::Rejected, "Rejected"),
        Decision::ChangesRequested => (
            ApprovalStatus::ChangesRequested,
            DecisionEventAction::ChangesRequested,
            "Changes requested",
        ),
    };
    let before = &detail.approval;
    if actor.user_id != before.owner_id {
        queries::upsert_step(transaction, before.id, before.step_number, actor.user_id).await?;
    }
    let after = compute_state_after_decision(detail, status, transaction.now);
    let event = NewDecisionEvent::new(before, action).with_comment(comment);
    let after = apply_transition(transaction, before, after, event).await?;
    if after.status.is_open() {
        return Ok(());
    }
    let cause = InboxReason::Updated.with_context(outcome);
    let recipient_ids = [after.requester_id, after.owner_id];
    inbox::notify_users(transaction, &recipient_ids, &after.to_inbox_target(), cause).await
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
