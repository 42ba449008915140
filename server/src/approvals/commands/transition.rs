//! Stores a change of state together with everything that follows from it.

use uuid::Uuid;

use crate::approvals::model::{
    Approval, ApprovalQueue, ApprovalStatus, DecisionEventAction, NewDecisionEvent,
};
use crate::approvals::queries;
use crate::audit::NewAuditEntry;
use crate::database::WriteTransaction;
use crate::inbox::{self, InboxReason};

/// Writes `after`, the trail event, the queues and the inbox items; returns the audit entry.
pub async fn apply_transition(
    transaction: &mut WriteTransaction,
    before: &Approval,
    after: &Approval,
    event: NewDecisionEvent<'_>,
) -> sqlx::Result<NewAuditEntry> {
    queries::update_approval(transaction, after).await?;
    queries::insert_event(transaction, before, &event).await?;

    let now = transaction.now;
    let (former_decider_ids, decider_ids) = (before.list_decider_ids(), after.list_decider_ids());
    let is_decision = matches!(
        event.action,
        DecisionEventAction::Approved
            | DecisionEventAction::Rejected
            | DecisionEventAction::ChangesRequested
    );
    for &user_id in former_decider_ids.iter().filter(|id| !decider_ids.contains(id)) {
        let queue = is_decision.then_some(ApprovalQueue::Decided);
        queries::set_participant_queue(transaction, after.id, user_id, queue, now).await?;
    }
    inbox::resolve_causes(transaction, after.id, |user_id, _| {
        former_decider_ids.contains(&user_id) && !decider_ids.contains(&user_id)
    })
    .await?;
    assign_deciders(transaction, after, &former_decider_ids, event.comment).await?;

    transaction.emit_record_changed(after.to_reference(), Vec::new());
    Ok(build_audit_entry(after, &event)
        .with_change("status", before.status, after.status)
        .with_change("ownerId", before.owner_id, after.owner_id)
        .with_change("escalatedToId", before.escalated_to_id, after.escalated_to_id)
        .with_change("stepNumber", before.step_number, after.step_number))
}

/// Puts an open approval in its deciders' queues, and notifies those who did not have it before.
pub async fn assign_deciders(
    transaction: &mut WriteTransaction,
    approval: &Approval,
    former_decider_ids: &[Uuid],
    comment: Option<&str>,
) -> sqlx::Result<()> {
    let now = transaction.now;
    let (queue, cause) = match approval.status {
        ApprovalStatus::Escalated => (
            ApprovalQueue::Escalated,
            InboxReason::Escalated.with_context(comment.unwrap_or_default()),
        ),
        _ => (ApprovalQueue::Pending, InboxReason::ApprovalNeeded.into()),
    };
    let mut decider_ids = approval.list_decider_ids();
    for &user_id in &decider_ids {
        queries::set_participant_queue(transaction, approval.id, user_id, Some(queue), now).await?;
    }
    decider_ids.retain(|id| !former_decider_ids.contains(id));
    inbox::notify_users(transaction, &decider_ids, &approval.to_inbox_target(), cause).await
}

/// Includes the amount, so that an export proves what was decided.
pub fn build_audit_entry(approval: &Approval, event: &NewDecisionEvent) -> NewAuditEntry {
    NewAuditEntry::new(approval.to_reference(), event.action.to_audit_action())
        .with_label(format!("APR-{} {}", approval.number, approval.subject))
        .with_value("amount", &approval.amount)
        .with_value("comment", event.comment)
}
