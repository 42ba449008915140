//! How other features raise and resolve inbox items, inside their own transaction.

use std::collections::BTreeSet;

use uuid::Uuid;

use super::model::{InboxCause, InboxReason, InboxTarget, NewItemEvent};
use super::queries::{self, CauseSummary};
use crate::database::WriteTransaction;
use crate::delivery;
use crate::records::RecordType;

/// Adds `cause` to the item for `target` of each user but the one who acted.
pub async fn notify_users(
    transaction: &mut WriteTransaction,
    user_ids: &[Uuid],
    target: &InboxTarget,
    cause: InboxCause,
) -> sqlx::Result<()> {
    let actor_id = transaction.origin.user_id;
    let recipient_ids: Vec<Uuid> =
        user_ids.iter().copied().filter(|&id| Some(id) != actor_id).collect();
    notify_users_including_actor(transaction, &recipient_ids, target, cause).await
}

/// Adds `cause` to each user's item for `target`, which becomes unread and ends its snooze.
/// Everyone but the user who acted also gets a push.
pub async fn notify_users_including_actor(
    transaction: &mut WriteTransaction,
    user_ids: &[Uuid],
    target: &InboxTarget,
    cause: InboxCause,
) -> sqlx::Result<()> {
    if user_ids.is_empty() {
        return Ok(());
    }
    let (workspace_id, now) = (transaction.origin.workspace_id, transaction.now);
    let open_items = queries::list_open_items(transaction, target.record.id).await?;
    for &user_id in user_ids.iter().collect::<BTreeSet<_>>() {
        let open_item = open_items.iter().find(|item| item.user_id == user_id);
        let mut causes = open_item.map(|item| item.causes.0.clone()).unwrap_or_default();
        causes.retain(|existing| existing.reason != cause.reason);
        causes.push(cause.clone());
        let summary = CauseSummary::from_causes(causes).expect("causes holds the added cause");
        let item =
            queries::upsert_item(transaction, workspace_id, user_id, target, &summary, now).await?;
        let alert =
            delivery::enqueue_push(transaction, user_id, cause.reason, target.record).await?;
        transaction.emit_event(vec![user_id], "inbox:new", &NewItemEvent { item, alert });
    }
    Ok(())
}

/// Removes the causes for which `has_ended(user_id, reason)` holds from the items for `target_id`.
/// An item with no cause left resolves.
pub async fn resolve_causes(
    transaction: &mut WriteTransaction,
    target_id: Uuid,
    has_ended: impl Fn(Uuid, InboxReason) -> bool,
) -> sqlx::Result<()> {
    let now = transaction.now;
    for item in queries::list_open_items(transaction, target_id).await? {
        let (ended_causes, remaining_causes): (Vec<_>, Vec<_>) =
            item.causes.0.into_iter().partition(|cause| has_ended(item.user_id, cause.reason));
        if ended_causes.is_empty() {
            continue;
        }
        match CauseSummary::from_causes(remaining_causes) {
            Some(summary) => queries::update_causes(transaction, item.id, &summary).await?,
            None => queries::resolve_item(transaction, item.id, now).await?,
        }
        emit_item_changed(transaction, item.user_id, item.id);
    }
    Ok(())
}

/// Resolves everyone's item for a record that was closed or deleted.
pub async fn resolve_target(
    transaction: &mut WriteTransaction,
    target_id: Uuid,
) -> sqlx::Result<()> {
    resolve_causes(transaction, target_id, |_, _| true).await
}

/// Copies a record's new title, amount or due time to its open items.
pub async fn update_target(
    transaction: &mut WriteTransaction,
    target: &InboxTarget,
) -> sqlx::Result<()> {
    for item in queries::update_target(transaction, target).await? {
        emit_item_changed(transaction, item.user_id, item.id);
    }
    Ok(())
}

pub(super) fn emit_item_changed(transaction: &mut WriteTransaction, user_id: Uuid, item_id: Uuid) {
    transaction.emit_event(
        vec![user_id],
        "record:changed",
        &RecordType::InboxItem.with_id(item_id),
    );
}
