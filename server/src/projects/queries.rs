use sqlx::SqliteConnection;
use uuid::Uuid;

use super::model::{Project, ProjectCursor, ProjectInput, SelectableProject};
use crate::auth::Actor;
use crate::records::define_visibility_queries;
use crate::timestamp::Timestamp;

/// Selects `Project` rows. `?1` is the current time.
macro_rules! select_projects {
    ($clauses:literal, $($argument:expr),*) => {
        sqlx::query_as!(
            Project,
            r#"WITH project_tasks AS NOT MATERIALIZED (
                SELECT project_id, status, due_at FROM tasks WHERE deleted_at IS NULL
            )
            SELECT id AS "id: _", name, description, owner_id AS "owner_id: _", status AS "status: _",
                (SELECT name FROM users WHERE users.id = owner_id) AS "owner_name!",
                (SELECT count(*) FROM project_tasks WHERE project_id = projects.id AND status <> 'cancelled')
                    AS "task_count!: i64",
                (SELECT count(*) FROM project_tasks WHERE project_id = projects.id AND status = 'done')
                    AS "done_count!: i64",
                (SELECT count(*) FROM project_tasks WHERE project_id = projects.id AND status = 'blocked')
                    AS "blocked_count!: i64",
                (SELECT count(*) FROM project_tasks
                    WHERE project_id = projects.id AND status IN ('open', 'in_progress', 'blocked') AND due_at < ?1)
                    AS "overdue_count!: i64",
                version, created_at AS "created_at: _", status_rank AS "status_rank!: i64"
            FROM projects "# + $clauses,
            $($argument),*
        )
    };
}

pub async fn list_projects(
    connection: &mut SqliteConnection,
    actor: &Actor,
    now: Timestamp,
    (status_rank, name, id): ProjectCursor,
    row_limit: i64,
) -> sqlx::Result<Vec<Project>> {
    select_projects!(
        "WHERE workspace_id = ?2 AND (status_rank, name, id) > (?4, ?5 COLLATE NOCASE, ?6)
            AND EXISTS (SELECT 1 FROM visible_projects WHERE project_id = projects.id AND viewer_id = ?3)
         ORDER BY status_rank, name COLLATE NOCASE, id LIMIT ?7",
        now, actor.workspace_id, actor.user_id, status_rank, name, id, row_limit
    )
    .fetch_all(connection)
    .await
}

pub async fn get_project(
    connection: &mut SqliteConnection,
    id: Uuid,
    now: Timestamp,
) -> sqlx::Result<Project> {
    select_projects!("WHERE id = ?2", now, id).fetch_one(connection).await
}

pub async fn list_selectable_projects(
    connection: &mut SqliteConnection,
    actor: &Actor,
    (status_rank, name, id): ProjectCursor,
    row_limit: i64,
) -> sqlx::Result<Vec<SelectableProject>> {
    sqlx::query_as!(
        SelectableProject,
        r#"SELECT id AS "id: _", name, status AS "status: _", status_rank AS "status_rank!: i64" FROM projects
        WHERE workspace_id = ? AND (status_rank, name, id) > (?, ? COLLATE NOCASE, ?)
            AND EXISTS (SELECT 1 FROM selectable_projects WHERE project_id = projects.id AND viewer_id = ?)
        ORDER BY status_rank, name COLLATE NOCASE, id LIMIT ?"#,
        actor.workspace_id,
        status_rank,
        name,
        id,
        actor.user_id,
        row_limit
    )
    .fetch_all(connection)
    .await
}

pub async fn is_selectable(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
            SELECT 1 FROM selectable_projects WHERE workspace_id = ? AND project_id = ? AND viewer_id = ?
        ) AS "is_selectable!: bool""#,
        actor.workspace_id,
        id,
        actor.user_id
    )
    .fetch_one(connection)
    .await
}

define_visibility_queries!("projects", "project_id");

pub async fn upsert_project(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    id: Uuid,
    input: &ProjectInput,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO projects (id, workspace_id, name, description, owner_id, status, version, created_at)
         VALUES (?, ?, ?, ?, ?, ?, 1, ?)
         ON CONFLICT (id) DO UPDATE SET name = excluded.name, description = excluded.description,
            owner_id = excluded.owner_id, status = excluded.status, version = version + 1",
        id,
        workspace_id,
        input.name,
        input.description,
        input.owner_id,
        input.status,
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}
