//! Statements on the items of one target.

use sqlx::SqliteConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::{ChangedItem, query_inbox_items};
use crate::inbox::model::{InboxCause, InboxItem, InboxTarget, truncate_preview};
use crate::inbox::urgent_mail::URGENT_MAIL_DELAY;
use crate::timestamp::Timestamp;

pub struct OpenItem {
    pub id: Uuid,
    pub user_id: Uuid,
    pub causes: Json<Vec<InboxCause>>,
}

/// The columns that derive from an item's causes.
pub struct CauseSummary {
    most_urgent: InboxCause,
    is_urgent: bool,
    needs_decision: bool,
    causes: Json<Vec<InboxCause>>,
}

impl CauseSummary {
    /// Returns `None` when `causes` is empty.
    pub fn from_causes(causes: Vec<InboxCause>) -> Option<Self> {
        let most_urgent = causes.iter().max_by_key(|cause| cause.reason)?.clone();
        Some(Self {
            is_urgent: most_urgent.reason.is_urgent(),
            needs_decision: causes.iter().any(|cause| cause.reason.needs_decision()),
            most_urgent,
            causes: Json(causes),
        })
    }
}

pub async fn list_open_items(
    connection: &mut SqliteConnection,
    target_id: Uuid,
) -> sqlx::Result<Vec<OpenItem>> {
    sqlx::query_as!(
        OpenItem,
        r#"SELECT id AS "id: _", user_id AS "user_id: _", causes AS "causes: _"
        FROM inbox_items WHERE target_id = ? AND resolved_at IS NULL"#,
        target_id
    )
    .fetch_all(connection)
    .await
}

pub async fn upsert_item(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    user_id: Uuid,
    target: &InboxTarget,
    summary: &CauseSummary,
    now: Timestamp,
) -> sqlx::Result<InboxItem> {
    let (id, title) = (Uuid::now_v7(), truncate_preview(&target.title));
    let mail_due_at = summary.is_urgent.then_some(now + URGENT_MAIL_DELAY);
    query_inbox_items!(
        "INSERT INTO inbox_items (id, workspace_id, user_id, target_type, target_id, title, amount, due_at,
            causes, reason, context, is_urgent, needs_decision, mail_due_at, created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
         ON CONFLICT (target_id, user_id) WHERE resolved_at IS NULL DO UPDATE SET
            title = excluded.title, amount = excluded.amount, due_at = excluded.due_at,
            causes = excluded.causes, reason = excluded.reason, context = excluded.context,
            is_urgent = excluded.is_urgent, needs_decision = excluded.needs_decision,
            mail_due_at = CASE
                WHEN is_mailed THEN NULL
                WHEN read_at IS NULL THEN coalesce(mail_due_at, excluded.mail_due_at)
                ELSE excluded.mail_due_at
            END,
            created_at = excluded.created_at, read_at = NULL, snoozed_until = NULL
         RETURNING",
        "",
        id, workspace_id, user_id, target.record.record_type, target.record.id, title, target.amount,
        target.due_at, summary.causes, summary.most_urgent.reason, summary.most_urgent.context,
        summary.is_urgent, summary.needs_decision, mail_due_at, now
    )
    .fetch_one(connection)
    .await
}

pub async fn update_causes(
    connection: &mut SqliteConnection,
    id: Uuid,
    summary: &CauseSummary,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE inbox_items SET causes = ?, reason = ?, context = ?, is_urgent = ?, needs_decision = ? WHERE id = ?",
        summary.causes,
        summary.most_urgent.reason,
        summary.most_urgent.context,
        summary.is_urgent,
        summary.needs_decision,
        id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn resolve_item(
    connection: &mut SqliteConnection,
    id: Uuid,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE inbox_items SET resolved_at = ? WHERE id = ?", now, id)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn update_target(
    connection: &mut SqliteConnection,
    target: &InboxTarget,
) -> sqlx::Result<Vec<ChangedItem>> {
    let title = truncate_preview(&target.title);
    sqlx::query_as!(
        ChangedItem,
        r#"UPDATE inbox_items SET title = ?, amount = ?, due_at = ? WHERE target_id = ? AND resolved_at IS NULL
        RETURNING id AS "id: _", workspace_id AS "workspace_id: _", user_id AS "user_id: _""#,
        title,
        target.amount,
        target.due_at,
        target.record.id
    )
    .fetch_all(connection)
    .await
}
