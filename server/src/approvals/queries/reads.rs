use sqlx::SqliteConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::approvals::model::{
    Approval, ApprovalCounts, ApprovalDetail, ApprovalQueue, ApprovalStep,
};
use crate::auth::Actor;
use crate::timestamp::Timestamp;

/// Selects `Approval` rows. `$sort_key` is a column; `$clauses` starts at FROM and includes `approvals`.
macro_rules! select_approvals {
    ($sort_key:literal, $clauses:literal, $($argument:expr),*) => {
        sqlx::query_as!(
            Approval,
            r#"SELECT approvals.id AS "id: _", number, subject, amount AS "amount: _", status AS "status: _",
                requester_id AS "requester_id: _", owner_id AS "owner_id: _", escalated_to_id AS "escalated_to_id: _",
                (SELECT name FROM users WHERE users.id = requester_id) AS "requester_name!",
                (SELECT name FROM users WHERE users.id = owner_id) AS "owner_name!",
                (SELECT name FROM users WHERE users.id = escalated_to_id) AS "escalated_to_name?",
                step_number, step_count, deadline AS "deadline: _", created_at AS "created_at: _",
                decided_at AS "decided_at: _", version, "# + $sort_key + r#" AS "sort_key: _" "# + $clauses,
            $($argument),*
        )
    };
}

pub async fn list_queue(
    connection: &mut SqliteConnection,
    actor: &Actor,
    queue: ApprovalQueue,
    (after_sort_key, after_id): (i64, Uuid),
    row_limit: i64,
) -> sqlx::Result<Vec<Approval>> {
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

/// Leaves `allowed_actions` empty.
pub async fn get_detail(
    connection: &mut SqliteConnection,
    id: Uuid,
) -> sqlx::Result<ApprovalDetail> {
    let approval = select_approvals!("number", "FROM approvals WHERE id = ?", id)
        .fetch_one(&mut *connection)
        .await?;
    let row = sqlx::query!(
        r#"SELECT summary, previous_approval_id AS "previous_approval_id: Uuid",
            (SELECT id FROM approvals WHERE previous_approval_id = ?1) AS "next_approval_id?: Uuid",
            (
                SELECT json_group_array(json_object(
                    'stepNumber', step.step_number, 'approverId', hex(approver_id), 'approverName', name
                ) ORDER BY step.step_number)
                FROM approval_steps AS step JOIN users ON users.id = approver_id WHERE approval_id = ?1
            ) AS "steps!: Json<Vec<ApprovalStep>>"
        FROM approvals WHERE id = ?1"#,
        id
    )
    .fetch_one(connection)
    .await?;
    Ok(ApprovalDetail {
        approval,
        summary: row.summary,
        steps: row.steps.0,
        previous_approval_id: row.previous_approval_id,
        next_approval_id: row.next_approval_id,
        allowed_actions: Vec::new(),
    })
}

/// Returns `None` when the actor's workspace has no such approval.
pub async fn find_visibility(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
) -> sqlx::Result<Option<bool>> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT 1 FROM visible_approvals WHERE approval_id = ?1 AND viewer_id = ?2)
            AS "is_visible!: bool"
        FROM approvals WHERE id = ?1 AND workspace_id = ?3"#,
        id,
        actor.user_id,
        actor.workspace_id
    )
    .fetch_optional(connection)
    .await
}

pub async fn list_viewer_ids(
    connection: &mut SqliteConnection,
    id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT viewer_id AS "viewer_id!: Uuid" FROM visible_approvals WHERE approval_id = ?"#,
        id
    )
    .fetch_all(connection)
    .await
}
