//! Keeps the inbox items of a task in step with it.

use crate::database::WriteTransaction;
use crate::inbox::{self, InboxReason};
use crate::members;
use crate::tasks::model::TaskRecord;

/// `before` is `None` for a new task.
pub async fn update_inbox_items(
    transaction: &mut WriteTransaction,
    before: Option<&TaskRecord>,
    after: &TaskRecord,
) -> sqlx::Result<()> {
    if after.status.is_completed() {
        return inbox::resolve_target(transaction, after.id).await;
    }
    let open_before = before.filter(|before| !before.status.is_completed());
    let is_newly_assigned =
        open_before.is_none_or(|before| before.assignee_id != after.assignee_id);
    let is_blocker_changed = is_newly_assigned
        || open_before.is_some_and(|before| before.blocked_reason != after.blocked_reason);
    let target = after.to_inbox_target();

    if let Some(before) = open_before {
        inbox::resolve_causes(transaction, after.id, |user_id, reason| match reason {
            InboxReason::Blocker => is_blocker_changed,
            InboxReason::Assigned => is_newly_assigned,
            _ => user_id != after.assignee_id && user_id != after.creator_id,
        })
        .await?;
        if (&before.title, before.due_at) != (&after.title, after.due_at) {
            inbox::update_target(transaction, &target).await?;
        }
    }
    if is_newly_assigned {
        let cause = InboxReason::Assigned.into();
        inbox::notify_users(transaction, &[after.assignee_id], &target, cause).await?;
    }
    match &after.blocked_reason {
        Some(reason) if is_blocker_changed => notify_of_blocker(transaction, after, reason).await,
        _ => Ok(()),
    }
}

/// Notifies the assignee's manager, and the creator even when the creator blocked the task.
async fn notify_of_blocker(
    transaction: &mut WriteTransaction,
    task: &TaskRecord,
    reason: &str,
) -> sqlx::Result<()> {
    let origin = transaction.origin;
    let mut recipient_ids =
        members::list_responsible_manager_ids(transaction, origin.workspace_id, task.assignee_id)
            .await?;
    recipient_ids.retain(|&id| Some(id) != origin.user_id);
    let creator = members::find_member(transaction, origin.workspace_id, task.creator_id).await?;
    recipient_ids.extend(creator.map(|creator| creator.id));
    let cause = InboxReason::Blocker.with_context(reason);
    inbox::notify_users_including_actor(transaction, &recipient_ids, &task.to_inbox_target(), cause)
        .await
}
