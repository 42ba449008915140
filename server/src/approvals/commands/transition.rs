//! Applies a change of state together with everything that follows from it.

use uuid::Uuid;

use super::delegation::delegate_absent_deciders;
use super::history::record_change;
use crate::approvals::model::{Approval, ApprovalQueue, ApprovalStatus};
use crate::approvals::trail::NewDecisionEvent;
use crate::approvals::{queries, sla_alerts};
use crate::database::WriteTransaction;
use crate::inbox::{self, InboxReason};

/// Writes `after`, its trail event and audit entry, the queues and the inbox items. Returns the
/// approval as stored, which differs from `after` when a new decider is absent.
pub async fn apply_transition(
    transaction: &mut WriteTransaction,
    before: &Approval,
    after: Approval,
    event: NewDecisionEvent<'_>,
) -> sqlx::Result<Approval> {
    // A team's manager stops reading an approval once it leaves the team.
    let former_viewer_ids = if after.status.is_open() {
        queries::list_viewer_ids(transaction, before.id).await?
    } else {
        Vec::new()
    };
    let after = record_change(transaction, before, after, &event).await?;
    let after = delegate_absent_deciders(transaction, after).await?;

    let now = transaction.now;
    let (mut former_decider_ids, decider_ids) =
        (before.list_decider_ids(), after.list_decider_ids());
    for &user_id in former_decider_ids.iter().filter(|id| !decider_ids.contains(id)) {
        let queue = event.action.is_decision().then_some(ApprovalQueue::Decided);
        queries::set_participant_queue(transaction, after.id, user_id, queue, now).await?;
    }
    inbox::resolve_causes(transaction, after.id, |user_id, reason| {
        let has_left = former_decider_ids.contains(&user_id) && !decider_ids.contains(&user_id);
        has_left || (reason == InboxReason::Escalated && after.escalated_to_id != Some(user_id))
    })
    .await?;
    if before.status == ApprovalStatus::Escalated && after.status == ApprovalStatus::Pending {
        // Whoever is left with the approval is told that it now waits for them alone.
        former_decider_ids.clear();
    }
    assign_deciders(transaction, &after, &former_decider_ids, event.comment).await?;

    transaction.emit_record_changed(after.to_reference(), former_viewer_ids);
    Ok(after)
}

/// Puts an open approval in its deciders' queues, and notifies those who did not have it before.
pub async fn assign_deciders(
    transaction: &mut WriteTransaction,
    approval: &Approval,
    former_decider_ids: &[Uuid],
    comment: Option<&str>,
) -> sqlx::Result<()> {
    let now = transaction.now;
    let queue = match approval.status {
        ApprovalStatus::Escalated => ApprovalQueue::Escalated,
        _ => ApprovalQueue::Pending,
    };
    for user_id in approval.list_decider_ids() {
        queries::set_participant_queue(transaction, approval.id, user_id, Some(queue), now).await?;
        if former_decider_ids.contains(&user_id) {
            continue;
        }
        let cause = match (approval.escalated_to_id == Some(user_id), comment) {
            (true, Some(comment)) => InboxReason::Escalated.with_context(comment),
            (true, None) => InboxReason::Escalated.into(),
            (false, _) => InboxReason::ApprovalNeeded.into(),
        };
        inbox::notify_users(transaction, &[user_id], &approval.to_inbox_target(), cause).await?;
    }
    // An owner who receives a late approval learns that it is late. An escalation is urgent anyway.
    match (approval.status, approval.alerted_sla_stage) {
        (ApprovalStatus::Pending, Some(stage)) => {
            sla_alerts::alert_deciders(transaction, approval, stage).await
        }
        _ => Ok(()),
    }
}
