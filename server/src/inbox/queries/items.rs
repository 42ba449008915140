//! Statements on the inbox of one user, and those of the inbox job.

use sqlx::SqliteConnection;
use uuid::Uuid;

use super::{ChangedItem, query_inbox_items};
use crate::auth::Actor;
use crate::inbox::model::{InboxCounts, InboxFilter, InboxItem};
use crate::timestamp::Timestamp;

/// Lists urgent items first, then the newest first.
pub async fn list_items(
    connection: &mut SqliteConnection,
    actor: &Actor,
    filter: InboxFilter,
    (is_urgent, created_at, id): (bool, i64, Uuid),
    row_limit: i64,
) -> sqlx::Result<Vec<InboxItem>> {
    query_inbox_items!(
        "SELECT",
        "FROM inbox_items
         WHERE workspace_id = ?1 AND user_id = ?2 AND resolved_at IS NULL
            AND (is_urgent, created_at, id) < (?4, ?5, ?6)
            AND (snoozed_until IS NOT NULL) = (?3 = 'snoozed')
            AND CASE ?3
                WHEN 'unread' THEN read_at IS NULL
                WHEN 'to_decide' THEN needs_decision
                WHEN 'sla' THEN reason IN ('sla_risk', 'sla_breached')
                WHEN 'blocked' THEN reason = 'blocker'
                ELSE TRUE
            END
         ORDER BY is_urgent DESC, created_at DESC, id DESC LIMIT ?7",
        actor.workspace_id,
        actor.user_id,
        filter,
        is_urgent,
        created_at,
        id,
        row_limit
    )
    .fetch_all(connection)
    .await
}

pub async fn count_items(
    connection: &mut SqliteConnection,
    actor: &Actor,
) -> sqlx::Result<InboxCounts> {
    sqlx::query_as!(
        InboxCounts,
        r#"SELECT
            count(*) FILTER (WHERE is_shown) AS "total_count: _",
            count(*) FILTER (WHERE is_shown AND read_at IS NULL) AS "unread_count: _",
            count(*) FILTER (WHERE is_shown AND is_urgent) AS "urgent_count: _",
            count(*) FILTER (WHERE NOT is_shown) AS "snoozed_count: _",
            count(*) FILTER (WHERE is_shown AND needs_decision) AS "to_decide_count: _",
            count(*) FILTER (WHERE is_shown AND reason IN ('sla_risk', 'sla_breached')) AS "sla_count: _",
            count(*) FILTER (WHERE is_shown AND reason = 'blocker') AS "blocked_count: _"
        FROM (
            SELECT *, snoozed_until IS NULL AS is_shown FROM inbox_items
            WHERE workspace_id = ? AND user_id = ? AND resolved_at IS NULL
        )"#,
        actor.workspace_id,
        actor.user_id
    )
    .fetch_one(connection)
    .await
}

pub async fn find_item(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
) -> sqlx::Result<Option<InboxItem>> {
    query_inbox_items!(
        "SELECT",
        "FROM inbox_items WHERE id = ? AND workspace_id = ? AND user_id = ?",
        id,
        actor.workspace_id,
        actor.user_id
    )
    .fetch_optional(connection)
    .await
}

pub async fn update_markers(
    connection: &mut SqliteConnection,
    item: &InboxItem,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE inbox_items SET read_at = iif(?, coalesce(read_at, ?), NULL), snoozed_until = ? WHERE id = ?",
        item.read,
        now,
        item.snoozed_until,
        item.id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn mark_all_read(
    connection: &mut SqliteConnection,
    actor: &Actor,
    now: Timestamp,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"UPDATE inbox_items SET read_at = ?
        WHERE workspace_id = ? AND user_id = ? AND resolved_at IS NULL AND read_at IS NULL AND snoozed_until IS NULL
        RETURNING id AS "id!: Uuid""#,
        now,
        actor.workspace_id,
        actor.user_id
    )
    .fetch_all(connection)
    .await
}

pub async fn mark_target_read(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    user_id: Uuid,
    target_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        r#"UPDATE inbox_items SET read_at = ?
        WHERE target_id = ? AND user_id = ? AND workspace_id = ? AND resolved_at IS NULL AND read_at IS NULL
        RETURNING id AS "id!: Uuid""#,
        now,
        target_id,
        user_id,
        workspace_id
    )
    .fetch_optional(connection)
    .await
}

pub async fn end_due_snoozes(
    connection: &mut SqliteConnection,
    now: Timestamp,
) -> sqlx::Result<Vec<ChangedItem>> {
    sqlx::query_as!(
        ChangedItem,
        r#"UPDATE inbox_items SET snoozed_until = NULL, read_at = NULL
        WHERE resolved_at IS NULL AND snoozed_until <= ?
        RETURNING id AS "id: _", workspace_id AS "workspace_id: _", user_id AS "user_id: _""#,
        now
    )
    .fetch_all(connection)
    .await
}

pub async fn resolve_informational_items(
    connection: &mut SqliteConnection,
    read_before: Timestamp,
    now: Timestamp,
) -> sqlx::Result<Vec<ChangedItem>> {
    sqlx::query_as!(
        ChangedItem,
        r#"UPDATE inbox_items SET resolved_at = ?
        WHERE resolved_at IS NULL AND read_at <= ? AND reason IN ('mention', 'updated') AND snoozed_until IS NULL
        RETURNING id AS "id: _", workspace_id AS "workspace_id: _", user_id AS "user_id: _""#,
        now,
        read_before
    )
    .fetch_all(connection)
    .await
}
