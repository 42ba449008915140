//! Read markers and snoozes. They are personal, and write no audit entry.

use chrono::TimeDelta;
use uuid::Uuid;

use super::model::{InboxItem, InboxItemPatch};
use super::notifications::emit_item_changed;
use super::{queries, urgent_mail};
use crate::auth::Actor;
use crate::database::{Origin, WriteTransaction};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const INFORMATIONAL_ITEM_RETENTION: TimeDelta = TimeDelta::days(7);

pub async fn update_item(
    state: &AppState,
    actor: &Actor,
    id: Uuid,
    patch: InboxItemPatch,
) -> ApiResult<InboxItem> {
    let mut transaction = WriteTransaction::begin(state, actor.to_origin()).await?;
    let now = transaction.now;
    let item = queries::find_item(&mut transaction, actor, id).await?;
    let mut item =
        item.ok_or_else(|| ApiError::not_found(format!("inbox item {id} does not exist")))?;
    if patch.snoozed_until.flatten().is_some_and(|snoozed_until| snoozed_until <= now) {
        return Err(ApiError::invalid_field("snoozedUntil", "Choose a time in the future."));
    }
    item.read = patch.read.unwrap_or(item.read);
    item.snoozed_until = patch.snoozed_until.unwrap_or(item.snoozed_until);
    queries::update_markers(&mut transaction, &item, now).await?;
    emit_item_changed(&mut transaction, actor.user_id, id);
    transaction.commit_without_audit_entry().await?;
    Ok(item)
}

pub async fn mark_all_read(state: &AppState, actor: &Actor) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state, actor.to_origin()).await?;
    let now = transaction.now;
    // One event is enough: the app fetches the whole inbox again.
    if let Some(&item_id) = queries::mark_all_read(&mut transaction, actor, now).await?.first() {
        emit_item_changed(&mut transaction, actor.user_id, item_id);
    }
    transaction.commit_without_audit_entry().await
}

/// Marks the open item of `user_id` for `target_id` as read, if there is one.
pub async fn mark_target_read(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    target_id: Uuid,
) -> sqlx::Result<()> {
    let (workspace_id, now) = (transaction.origin.workspace_id, transaction.now);
    let item_id =
        queries::mark_target_read(transaction, workspace_id, user_id, target_id, now).await?;
    if let Some(item_id) = item_id {
        emit_item_changed(transaction, user_id, item_id);
    }
    Ok(())
}

pub async fn run_due_jobs(state: &AppState) -> ApiResult<()> {
    expire_markers(state).await?;
    urgent_mail::enqueue_due_mail(state).await
}

/// Returns snoozed items that are due as unread, and resolves informational items read long ago.
async fn expire_markers(state: &AppState) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state, Origin::maintenance()).await?;
    let now = transaction.now;
    let mut items = queries::end_due_snoozes(&mut transaction, now).await?;
    items.extend(
        queries::resolve_informational_items(
            &mut transaction,
            now - INFORMATIONAL_ITEM_RETENTION,
            now,
        )
        .await?,
    );
    for item in items {
        transaction.origin = Origin::system(item.workspace_id);
        emit_item_changed(&mut transaction, item.user_id, item.id);
    }
    transaction.commit_without_audit_entry().await
}
