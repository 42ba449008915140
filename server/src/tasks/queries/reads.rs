use sqlx::SqliteConnection;
use uuid::Uuid;

use super::select_tasks;
use crate::auth::Actor;
use crate::records::define_visibility_queries;
use crate::tasks::model::TaskRecord;

pub async fn get_task(connection: &mut SqliteConnection, id: Uuid) -> sqlx::Result<TaskRecord> {
    select_tasks!("WHERE id = ?", id).fetch_one(connection).await
}

/// In any workspace, deleted or not.
pub async fn is_id_taken(connection: &mut SqliteConnection, id: Uuid) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT 1 FROM tasks WHERE id = ?) AS "is_taken!: bool""#,
        id
    )
    .fetch_one(connection)
    .await
}

define_visibility_queries!("tasks", "task_id", " AND deleted_at IS NULL");

pub async fn list_team_member_ids(
    connection: &mut SqliteConnection,
    actor: &Actor,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT member_id AS "member_id!: Uuid" FROM team_members WHERE workspace_id = ? AND viewer_id = ?"#,
        actor.workspace_id,
        actor.user_id
    )
    .fetch_all(connection)
    .await
}

pub async fn list_open_tasks(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    assignee_id: Uuid,
) -> sqlx::Result<Vec<TaskRecord>> {
    select_tasks!(
        "WHERE workspace_id = ? AND assignee_id = ? AND is_completed = FALSE AND deleted_at IS NULL
         ORDER BY sort_key, number",
        workspace_id,
        assignee_id
    )
    .fetch_all(connection)
    .await
}

/// Returns the open tasks that are assigned to `user_id`.
pub async fn list_open_work_titles(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Vec<String>> {
    let tasks = list_open_tasks(connection, workspace_id, user_id).await?;
    Ok(tasks.iter().map(|task| format!("TSK-{} {}", task.number, task.title)).collect())
}
