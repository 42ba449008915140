use sqlx::SqliteConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::auth::Actor;
use crate::requests::model::{RequestCounts, ServiceRequest};
use crate::requests::types::{FieldDefinition, FieldValues};
use crate::timestamp::Timestamp;

macro_rules! select_requests {
    ($clauses:literal, $($argument:expr),*) => {
        sqlx::query_as!(
            ServiceRequest,
            r#"SELECT id AS "id: _", workspace_id AS "workspace_id: _", number, title, type_id AS "type_id: _",
                status AS "status: _", requester_id AS "requester_id: _", assignee_id AS "assignee_id: _",
                (SELECT name FROM request_types WHERE request_types.id = type_id) AS "type_name!",
                (SELECT name FROM users WHERE users.id = requester_id) AS "requester_name!",
                (SELECT name FROM users WHERE users.id = assignee_id) AS "assignee_name?",
                assigned_team, sla_hours, sla_risk_at AS "sla_risk_at: _", sla_due_at AS "sla_due_at: _",
                sla_paused_at AS "sla_paused_at: _", sla_alerted_stage AS "sla_alerted_stage: _",
                created_at AS "created_at: _", closed_at AS "closed_at: _", version
            FROM requests "# + $clauses,
            $($argument),*
        )
    };
}

pub struct RequestForm {
    pub field_schema: Json<Vec<FieldDefinition>>,
    pub fields: Json<FieldValues>,
    pub source_message_id: Option<Uuid>,
}

pub async fn get_request(
    connection: &mut SqliteConnection,
    id: Uuid,
) -> sqlx::Result<ServiceRequest> {
    select_requests!("WHERE id = ?", id).fetch_one(connection).await
}

pub async fn get_form(connection: &mut SqliteConnection, id: Uuid) -> sqlx::Result<RequestForm> {
    sqlx::query_as!(
        RequestForm,
        r#"SELECT field_schema AS "field_schema: _", fields AS "fields: _", source_message_id AS "source_message_id: _"
        FROM requests WHERE id = ?"#,
        id
    )
    .fetch_one(connection)
    .await
}

/// Lists open requests, then closed ones, each newest first.
pub async fn list_by_requester(
    connection: &mut SqliteConnection,
    actor: &Actor,
    (before_is_open, before_number): (bool, i64),
    row_limit: i64,
) -> sqlx::Result<Vec<ServiceRequest>> {
    select_requests!(
        "WHERE workspace_id = ? AND requester_id = ? AND (is_open, number) < (?, ?)
         ORDER BY is_open DESC, number DESC LIMIT ?",
        actor.workspace_id,
        actor.user_id,
        before_is_open,
        before_number,
        row_limit
    )
    .fetch_all(connection)
    .await
}

pub async fn list_by_assignee(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    assignee_id: Uuid,
    (after_due_at, after_number): (Timestamp, i64),
    row_limit: i64,
) -> sqlx::Result<Vec<ServiceRequest>> {
    select_requests!(
        "WHERE workspace_id = ? AND closed_at IS NULL AND assignee_id = ? AND (sla_due_at, number) > (?, ?)
         ORDER BY sla_due_at, number LIMIT ?",
        workspace_id, assignee_id, after_due_at, after_number, row_limit
    )
    .fetch_all(connection)
    .await
}

pub async fn list_all_by_assignee(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    assignee_id: Uuid,
) -> sqlx::Result<Vec<ServiceRequest>> {
    let after = (Timestamp::from_milliseconds(0), 0);
    list_by_assignee(connection, workspace_id, assignee_id, after, i64::MAX).await
}

/// Lists the open requests that are assigned to `user_id`.
pub async fn list_open_work_titles(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Vec<String>> {
    let requests = list_all_by_assignee(connection, workspace_id, user_id).await?;
    Ok(requests.iter().map(ServiceRequest::to_label).collect())
}

pub async fn list_by_team(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    team: Option<String>,
    (after_due_at, after_number): (Timestamp, i64),
    row_limit: i64,
) -> sqlx::Result<Vec<ServiceRequest>> {
    select_requests!(
        "WHERE workspace_id = ? AND closed_at IS NULL AND assigned_team IS ? AND (sla_due_at, number) > (?, ?)
         ORDER BY sla_due_at, number LIMIT ?",
        workspace_id, team, after_due_at, after_number, row_limit
    )
    .fetch_all(connection)
    .await
}

/// Spans all workspaces.
pub async fn list_due_for_alert(
    connection: &mut SqliteConnection,
    now: Timestamp,
    row_limit: i64,
) -> sqlx::Result<Vec<ServiceRequest>> {
    select_requests!(
        "WHERE requests.sla_next_alert_at < ? ORDER BY sla_next_alert_at LIMIT ?",
        now,
        row_limit
    )
    .fetch_all(connection)
    .await
}

/// `teams` are the values of `assigned_team` that the actor handles.
pub async fn count_requests(
    connection: &mut SqliteConnection,
    actor: &Actor,
    teams: &[Option<String>],
) -> sqlx::Result<RequestCounts> {
    let teams = Json(teams);
    sqlx::query_as!(
        RequestCounts,
        r#"SELECT
            (SELECT count(*) FROM requests WHERE workspace_id = ?1 AND requester_id = ?2 AND is_open = 1)
                AS "open_count!: _",
            (
                SELECT count(*) FROM json_each(?3) CROSS JOIN requests
                WHERE workspace_id = ?1 AND closed_at IS NULL AND assigned_team IS value
            ) + (
                SELECT count(*) FROM requests WHERE workspace_id = ?1 AND closed_at IS NULL AND assignee_id = ?2
                    AND NOT EXISTS (SELECT 1 FROM json_each(?3) WHERE value IS assigned_team)
            ) AS "to_handle_count!: _",
            EXISTS (SELECT 1 FROM request_types, json_each(?3) WHERE workspace_id = ?1 AND assigned_team IS value)
                AS "is_handler!: _""#,
        actor.workspace_id,
        actor.user_id,
        teams
    )
    .fetch_one(connection)
    .await
}
