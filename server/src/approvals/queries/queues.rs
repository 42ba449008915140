use sqlx::SqliteConnection;
use uuid::Uuid;

use super::select_approvals;
use crate::approvals::model::{Approval, ApprovalCounts, ApprovalQueue};
use crate::auth::Actor;
use crate::members::Permission;
use crate::timestamp::Timestamp;

pub async fn list_queue(
    connection: &mut SqliteConnection,
    actor: &Actor,
    queue: ApprovalQueue,
    cursor: Option<(i64, Uuid)>,
    row_limit: i64,
) -> sqlx::Result<Vec<Approval>> {
    let (after_sort_key, after_id) = cursor.unwrap_or((i64::MIN, Uuid::nil()));
    select_approvals!(
        "sort_key",
        "FROM approval_participants AS participant JOIN approvals ON approvals.id = approval_id
         WHERE participant.workspace_id = ? AND user_id = ? AND queue = ? AND (sort_key, approval_id) > (?, ?)
         ORDER BY sort_key, approval_id LIMIT ?",
        actor.workspace_id, actor.user_id, queue, after_sort_key, after_id, row_limit
    )
    .fetch_all(connection)
    .await
}

pub async fn list_requested(
    connection: &mut SqliteConnection,
    actor: &Actor,
    before_number: i64,
    row_limit: i64,
) -> sqlx::Result<Vec<Approval>> {
    select_approvals!(
        "number",
        "FROM approvals WHERE workspace_id = ? AND requester_id = ? AND number < ? ORDER BY number DESC LIMIT ?",
        actor.workspace_id, actor.user_id, before_number, row_limit
    )
    .fetch_all(connection)
    .await
}

pub async fn count_queues(
    connection: &mut SqliteConnection,
    actor: &Actor,
    now: Timestamp,
) -> sqlx::Result<ApprovalCounts> {
    sqlx::query_as!(
        ApprovalCounts,
        r#"SELECT
            count(*) FILTER (WHERE queue = 'pending') AS "pending_count: _",
            count(*) FILTER (WHERE queue = 'escalated') AS "escalated_count: _",
            count(*) FILTER (WHERE sort_key < ?) AS "overdue_count: _"
        FROM approval_participants WHERE workspace_id = ? AND user_id = ? AND queue IN ('pending', 'escalated')"#,
        now,
        actor.workspace_id,
        actor.user_id
    )
    .fetch_one(connection)
    .await
}

/// Lists the approvals whose requester, owner or escalation target is in the actor's team, or
/// every approval for an actor who may read all records.
pub async fn list_team_queue(
    connection: &mut SqliteConnection,
    actor: &Actor,
    queue: ApprovalQueue,
    cursor: Option<(i64, Uuid)>,
    row_limit: i64,
) -> sqlx::Result<Vec<Approval>> {
    let reads_all = actor.has_permission(Permission::ReadAllRecords);
    if queue == ApprovalQueue::Decided {
        let (before_time, before_id) = cursor.unwrap_or((i64::MAX, Uuid::nil()));
        return select_approvals!(
            "decided_at",
            "FROM approvals
             WHERE workspace_id = ?1 AND decided_at IS NOT NULL AND (decided_at, id) < (?4, ?5) AND (?3
                OR requester_id IN (SELECT member_id FROM team_members WHERE workspace_id = ?1 AND viewer_id = ?2)
                OR owner_id IN (SELECT member_id FROM team_members WHERE workspace_id = ?1 AND viewer_id = ?2)
                OR escalated_to_id IN (SELECT member_id FROM team_members WHERE workspace_id = ?1 AND viewer_id = ?2))
             ORDER BY decided_at DESC, id DESC LIMIT ?6",
            actor.workspace_id, actor.user_id, reads_all, before_time, before_id, row_limit
        )
        .fetch_all(connection)
        .await;
    }
    let (after_deadline, after_id) = cursor.unwrap_or((i64::MIN, Uuid::nil()));
    select_approvals!(
        "deadline",
        "FROM approvals
         WHERE workspace_id = ?1 AND decided_at IS NULL AND status = ?7 AND (deadline, id) > (?4, ?5) AND (?3
            OR requester_id IN (SELECT member_id FROM team_members WHERE workspace_id = ?1 AND viewer_id = ?2)
            OR owner_id IN (SELECT member_id FROM team_members WHERE workspace_id = ?1 AND viewer_id = ?2)
            OR escalated_to_id IN (SELECT member_id FROM team_members WHERE workspace_id = ?1 AND viewer_id = ?2))
         ORDER BY deadline, id LIMIT ?6",
        actor.workspace_id, actor.user_id, reads_all, after_deadline, after_id, row_limit, queue
    )
    .fetch_all(connection)
    .await
}

pub async fn count_team_queues(
    connection: &mut SqliteConnection,
    actor: &Actor,
    now: Timestamp,
) -> sqlx::Result<ApprovalCounts> {
    let reads_all = actor.has_permission(Permission::ReadAllRecords);
    sqlx::query_as!(
        ApprovalCounts,
        r#"WITH team AS (SELECT member_id FROM team_members WHERE workspace_id = ?1 AND viewer_id = ?2)
        SELECT
            count(*) FILTER (WHERE status = 'pending') AS "pending_count: _",
            count(*) FILTER (WHERE status = 'escalated') AS "escalated_count: _",
            count(*) FILTER (WHERE deadline < ?4) AS "overdue_count: _"
        FROM approvals INDEXED BY open_approvals_by_deadline
        WHERE workspace_id = ?1 AND decided_at IS NULL
            AND (?3 OR requester_id IN team OR owner_id IN team OR escalated_to_id IN team)"#,
        actor.workspace_id,
        actor.user_id,
        reads_all,
        now
    )
    .fetch_one(connection)
    .await
}
