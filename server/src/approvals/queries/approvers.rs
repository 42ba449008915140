//! Who can receive an approval, and which approvals wait for whom.

use sqlx::SqliteConnection;
use uuid::Uuid;

/// Bounds the walk up the reporting line, which runs while other writes wait.
const MAXIMUM_MANAGER_DISTANCE: i64 = 100;

/// An undecided step, now or later in its approval.
pub struct OpenStep {
    pub approval_id: Uuid,
    pub step_number: i64,
    pub title: String,
}

/// Returns the active members who may decide approvals, longest-serving first.
pub async fn list_approver_ids(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT user_id AS "user_id: Uuid" FROM memberships
        WHERE workspace_id = ? AND is_active AND can_decide_approvals ORDER BY created_at, user_id"#,
        workspace_id
    )
    .fetch_all(connection)
    .await
}

/// Returns the managers above `user_id` who may decide approvals, nearest first, then the admins.
pub async fn list_superior_ids(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    let mut superior_ids = sqlx::query_scalar!(
        r#"WITH RECURSIVE chain (user_id, distance) AS (
            SELECT manager_id, 1 FROM memberships WHERE workspace_id = ?1 AND user_id = ?2
            UNION ALL
            SELECT manager_id, distance + 1 FROM chain
            JOIN memberships ON workspace_id = ?1 AND memberships.user_id = chain.user_id
            WHERE distance < ?3
        )
        SELECT memberships.user_id AS "user_id!: Uuid" FROM chain
        CROSS JOIN memberships ON workspace_id = ?1 AND memberships.user_id = chain.user_id
        WHERE is_active AND can_decide_approvals ORDER BY distance"#,
        workspace_id,
        user_id,
        MAXIMUM_MANAGER_DISTANCE
    )
    .fetch_all(&mut *connection)
    .await?;
    let admin_ids = sqlx::query_scalar!(
        r#"SELECT user_id AS "user_id: Uuid" FROM memberships INDEXED BY active_admins
        WHERE workspace_id = ? AND role = 'admin' AND is_active ORDER BY created_at"#,
        workspace_id
    )
    .fetch_all(connection)
    .await?;
    superior_ids.extend(admin_ids);
    Ok(superior_ids)
}

/// Returns the approvals that `user_id` may decide now.
pub async fn list_queued_ids(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT approval_id AS "approval_id: Uuid" FROM approval_participants
        WHERE workspace_id = ? AND user_id = ? AND queue IN ('pending', 'escalated')"#,
        workspace_id,
        user_id
    )
    .fetch_all(connection)
    .await
}

/// Returns the undecided steps that `user_id` owns or that were escalated to them.
pub async fn list_open_steps(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Vec<OpenStep>> {
    sqlx::query_as!(
        OpenStep,
        r#"SELECT id AS "approval_id: _", step.step_number, 'APR-' || number || ' ' || subject AS "title!: String"
        FROM approvals INDEXED BY open_approvals_by_deadline
        JOIN approval_steps AS step ON approval_id = id AND step.step_number >= approvals.step_number
        WHERE workspace_id = ?1 AND decided_at IS NULL
            AND (approver_id = ?2 OR (escalated_to_id = ?2 AND step.step_number = approvals.step_number))
        ORDER BY number"#,
        workspace_id,
        user_id
    )
    .fetch_all(connection)
    .await
}

pub async fn list_open_work_titles(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Vec<String>> {
    let open_steps = list_open_steps(connection, workspace_id, user_id).await?;
    Ok(open_steps.into_iter().map(|step| step.title).collect())
}

/// Returns the open approvals whose deciders are all deactivated or no longer approvers.
pub async fn list_unactionable_titles(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        r#"SELECT 'APR-' || number || ' ' || subject AS "title!: String"
        FROM approvals INDEXED BY open_approvals_by_deadline
        WHERE workspace_id = ?1 AND decided_at IS NULL AND NOT EXISTS (
            SELECT 1 FROM memberships
            WHERE workspace_id = ?1 AND user_id IN (owner_id, escalated_to_id) AND is_active AND can_decide_approvals
        )
        ORDER BY number"#,
        workspace_id
    )
    .fetch_all(connection)
    .await
}
