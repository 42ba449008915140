//! Who reads and who handles a request.

use sqlx::SqliteConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::records::define_visibility_queries;
use crate::requests::model::ServiceRequest;

define_visibility_queries!("requests", "request_id");

pub async fn add_participants(
    connection: &mut SqliteConnection,
    request_id: Uuid,
    user_ids: &[Uuid],
) -> sqlx::Result<()> {
    let user_ids = Json(user_ids);
    sqlx::query!(
        "INSERT OR IGNORE INTO request_participants (request_id, user_id)
         SELECT ?, unhex(value, '-') FROM json_each(?)",
        request_id,
        user_ids
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the active members of the request's assigned team, else the workspace's active admins.
pub async fn list_team_or_admin_ids(
    connection: &mut SqliteConnection,
    request: &ServiceRequest,
) -> sqlx::Result<Vec<Uuid>> {
    let member_ids = sqlx::query_scalar!(
        r#"SELECT user_id AS "user_id: Uuid" FROM memberships INDEXED BY memberships_by_team
        WHERE workspace_id = ? AND team = ? AND is_active"#,
        request.workspace_id,
        request.assigned_team
    )
    .fetch_all(&mut *connection)
    .await?;
    if !member_ids.is_empty() {
        return Ok(member_ids);
    }
    sqlx::query_scalar!(
        r#"SELECT user_id AS "user_id: Uuid" FROM memberships INDEXED BY active_admins
        WHERE workspace_id = ? AND role = 'admin' AND is_active"#,
        request.workspace_id
    )
    .fetch_all(connection)
    .await
}

/// Lists the open, unassigned requests whose team has no active member.
pub async fn list_unactionable_titles(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        r#"SELECT 'REQ-' || number || ' ' || title AS "title!: String" FROM requests
        WHERE workspace_id = ?1 AND closed_at IS NULL AND assignee_id IS NULL AND assigned_team IS NOT NULL
            AND NOT EXISTS (SELECT 1 FROM memberships WHERE workspace_id = ?1 AND team = assigned_team AND is_active)
        ORDER BY sla_due_at"#,
        workspace_id
    )
    .fetch_all(connection)
    .await
}
