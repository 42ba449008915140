use sqlx::SqliteConnection;
use uuid::Uuid;

use super::select_tasks;
use crate::auth::Actor;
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

/// Returns `None` when the actor's workspace has no such task, or it was deleted.
pub async fn find_visibility(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
) -> sqlx::Result<Option<bool>> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT 1 FROM visible_tasks WHERE task_id = ?1 AND viewer_id = ?2)
            AS "is_visible!: bool"
        FROM tasks WHERE id = ?1 AND workspace_id = ?3 AND deleted_at IS NULL"#,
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
        r#"SELECT viewer_id AS "viewer_id!: Uuid" FROM visible_tasks WHERE task_id = ?"#,
        id
    )
    .fetch_all(connection)
    .await
}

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
