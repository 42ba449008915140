use sqlx::SqliteConnection;
use uuid::Uuid;

use super::model::RequestType;
use crate::database::WriteTransaction;

macro_rules! select_request_types {
    ($clauses:literal, $($argument:expr),*) => {
        sqlx::query_as!(
            RequestType,
            r#"SELECT id AS "id: _", name, sla_hours, assigned_team, field_schema AS "field_schema: _",
                is_archived AS "is_archived: _"
            FROM request_types WHERE workspace_id = ? "# + $clauses,
            $($argument),*
        )
    };
}

/// Includes archived types.
pub async fn list_request_types(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
) -> sqlx::Result<Vec<RequestType>> {
    select_request_types!("ORDER BY name", workspace_id).fetch_all(connection).await
}

pub async fn list_active_types(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    after_name: &str,
    row_limit: i64,
) -> sqlx::Result<Vec<RequestType>> {
    select_request_types!(
        "AND name > ? AND NOT is_archived ORDER BY name LIMIT ?",
        workspace_id,
        after_name,
        row_limit
    )
    .fetch_all(connection)
    .await
}

pub async fn find_type(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<RequestType>> {
    select_request_types!("AND id = ?", workspace_id, id).fetch_optional(connection).await
}

pub async fn find_type_by_name(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    name: &str,
) -> sqlx::Result<Option<RequestType>> {
    select_request_types!("AND name = ?", workspace_id, name).fetch_optional(connection).await
}

pub async fn upsert_type(
    transaction: &mut WriteTransaction,
    request_type: &RequestType,
) -> sqlx::Result<()> {
    let (workspace_id, now) = (transaction.origin.workspace_id, transaction.now);
    sqlx::query!(
        "INSERT INTO request_types (id, workspace_id, name, sla_hours, assigned_team, field_schema, is_archived, created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)
         ON CONFLICT (id) DO UPDATE SET name = excluded.name, sla_hours = excluded.sla_hours,
            assigned_team = excluded.assigned_team, field_schema = excluded.field_schema,
            is_archived = excluded.is_archived",
        request_type.id,
        workspace_id,
        request_type.name,
        request_type.sla_hours,
        request_type.assigned_team,
        request_type.field_schema,
        request_type.is_archived,
        now
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

/// Moves the type's open requests to its current team.
pub async fn update_open_request_teams(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    request_type: &RequestType,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE requests SET assigned_team = ? WHERE workspace_id = ? AND closed_at IS NULL AND type_id = ?",
        request_type.assigned_team,
        workspace_id,
        request_type.id
    )
    .execute(connection)
    .await?;
    Ok(())
}
