use chrono_tz::Tz;
use sqlx::SqliteConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::model::{Routine, RoutineInput};
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::records::define_visibility_queries;
use crate::timestamp::Timestamp;
use crate::workspaces;

macro_rules! select_routines {
    ($clauses:literal, $($argument:expr),*) => {
        sqlx::query_as!(
            Routine,
            r#"SELECT id AS "id: _", workspace_id AS "workspace_id: _", name, description,
                owner_id AS "owner_id: _", creator_id AS "creator_id: _", project_id AS "project_id: _",
                (SELECT name FROM users WHERE users.id = routines.owner_id) AS "owner_name!",
                (SELECT name FROM projects WHERE projects.id = project_id) AS "project_name?",
                priority AS "priority: _", schedule AS "schedule: _", due_after_hours,
                next_run_at AS "next_run_at: _", last_run_at AS "last_run_at: _", version
            FROM routines "# + $clauses,
            $($argument),*
        )
    };
}

pub async fn list_routines(
    connection: &mut SqliteConnection,
    actor: &Actor,
    (after_name, after_id): (String, Uuid),
    row_limit: i64,
) -> sqlx::Result<Vec<Routine>> {
    select_routines!(
        "WHERE workspace_id = ? AND (name, id) > (? COLLATE NOCASE, ?)
            AND EXISTS (SELECT 1 FROM visible_routines WHERE routine_id = routines.id AND viewer_id = ?)
         ORDER BY name COLLATE NOCASE, id LIMIT ?",
        actor.workspace_id, after_name, after_id, actor.user_id, row_limit
    )
    .fetch_all(connection)
    .await
}

pub async fn get_routine(connection: &mut SqliteConnection, id: Uuid) -> sqlx::Result<Routine> {
    select_routines!("WHERE id = ?", id).fetch_one(connection).await
}

pub async fn list_due_routines(
    connection: &mut SqliteConnection,
    now: Timestamp,
    row_limit: i64,
) -> sqlx::Result<Vec<Routine>> {
    select_routines!("WHERE next_run_at <= ? ORDER BY next_run_at LIMIT ?", now, row_limit)
        .fetch_all(connection)
        .await
}

/// Lists the routines that are neither paused nor already due.
pub async fn list_upcoming_routines(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<Vec<Routine>> {
    select_routines!("WHERE workspace_id = ? AND next_run_at > ?", workspace_id, now)
        .fetch_all(connection)
        .await
}

/// Lists the routines that `user_id` owns or created.
pub async fn list_routines_of_user(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Vec<Routine>> {
    select_routines!(
        "WHERE workspace_id = ? AND ? IN (owner_id, creator_id) ORDER BY name COLLATE NOCASE",
        workspace_id,
        user_id
    )
    .fetch_all(connection)
    .await
}

define_visibility_queries!("routines", "routine_id");

pub async fn get_time_zone(connection: &mut SqliteConnection, workspace_id: Uuid) -> ApiResult<Tz> {
    workspaces::get_workspace(connection, workspace_id)
        .await?
        .time_zone
        .parse()
        .map_err(ApiError::internal)
}

pub async fn upsert_routine(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
    input: &RoutineInput,
    next_run_at: Option<Timestamp>,
    now: Timestamp,
) -> sqlx::Result<()> {
    let schedule = Json(&input.schedule);
    sqlx::query!(
        "INSERT INTO routines (id, workspace_id, creator_id, name, description, owner_id, project_id, priority,
            schedule, due_after_hours, next_run_at, version, created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, 1, ?)
         ON CONFLICT (id) DO UPDATE SET name = excluded.name, description = excluded.description,
            owner_id = excluded.owner_id, project_id = excluded.project_id, priority = excluded.priority,
            schedule = excluded.schedule, due_after_hours = excluded.due_after_hours,
            next_run_at = excluded.next_run_at, version = version + 1",
        id,
        actor.workspace_id,
        actor.user_id,
        input.name,
        input.description,
        input.owner_id,
        input.project_id,
        input.priority,
        schedule,
        input.due_after_hours,
        next_run_at,
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Leaves `version` as it is, so that a run or a pause never conflicts with an open form.
pub async fn update_run_times(
    connection: &mut SqliteConnection,
    routine: &Routine,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE routines SET next_run_at = ?, last_run_at = ? WHERE id = ?",
        routine.next_run_at,
        routine.last_run_at,
        routine.id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_people(
    connection: &mut SqliteConnection,
    id: Uuid,
    owner_id: Uuid,
    creator_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE routines SET owner_id = ?, creator_id = ?, version = version + 1 WHERE id = ?",
        owner_id,
        creator_id,
        id
    )
    .execute(connection)
    .await?;
    Ok(())
}
