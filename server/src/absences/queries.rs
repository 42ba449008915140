use sqlx::SqliteConnection;
use uuid::Uuid;

use super::model::{Absence, AbsenceInput};
use crate::auth::Actor;
use crate::timestamp::Timestamp;

/// Selects the absences of a workspace that end after a given time.
macro_rules! select_absences {
    ($clauses:literal, $($argument:expr),*) => {
        sqlx::query_as!(
            Absence,
            r#"SELECT user_id AS "user_id!: _", delegate_id AS "delegate_id!: _", name AS delegate_name,
                starts_at AS "starts_at!: _", ends_at AS "ends_at!: _"
            FROM covered_absences JOIN users ON users.id = delegate_id
            WHERE workspace_id = ? AND ends_at > ? "# + $clauses,
            $($argument),*
        )
    };
}

pub struct StartedAbsence {
    pub id: Uuid,
    pub workspace_id: Uuid,
    pub user_id: Uuid,
}

pub async fn list_absences(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    now: Timestamp,
    after_user_id: Uuid,
    row_limit: i64,
) -> sqlx::Result<Vec<Absence>> {
    select_absences!(
        "AND user_id > ? ORDER BY user_id LIMIT ?",
        workspace_id,
        now,
        after_user_id,
        row_limit
    )
    .fetch_all(connection)
    .await
}

/// Finds the current or upcoming absence of `user_id`.
pub async fn find_absence(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    user_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<Option<Absence>> {
    select_absences!("AND user_id = ?", workspace_id, now, user_id).fetch_optional(connection).await
}

pub async fn upsert_absence(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
    input: &AbsenceInput,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT OR REPLACE INTO absences (workspace_id, user_id, id, delegate_id, starts_at, ends_at, is_delegated)
         VALUES (?, ?, ?, ?, ?, ?, FALSE)",
        actor.workspace_id,
        actor.user_id,
        id,
        input.delegate_id,
        input.starts_at,
        input.ends_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_absence(connection: &mut SqliteConnection, actor: &Actor) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM absences WHERE workspace_id = ? AND user_id = ?",
        actor.workspace_id,
        actor.user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_undelegated_absences(
    connection: &mut SqliteConnection,
    now: Timestamp,
) -> sqlx::Result<Vec<StartedAbsence>> {
    sqlx::query_as!(
        StartedAbsence,
        r#"SELECT id AS "id: _", workspace_id AS "workspace_id: _", user_id AS "user_id: _"
        FROM absences WHERE NOT is_delegated AND starts_at <= ?"#,
        now
    )
    .fetch_all(connection)
    .await
}

pub async fn mark_delegated(
    connection: &mut SqliteConnection,
    absence: &StartedAbsence,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE absences SET is_delegated = TRUE WHERE workspace_id = ? AND user_id = ? AND id = ?",
        absence.workspace_id,
        absence.user_id,
        absence.id
    )
    .execute(connection)
    .await?;
    Ok(())
}
