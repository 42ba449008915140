use sqlx::SqliteConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::database::WriteTransaction;
use crate::requests::input::NewRequest;
use crate::requests::model::ServiceRequest;
use crate::requests::types::RequestType;
use crate::sla::SlaDeadlines;

pub async fn insert_request(
    transaction: &mut WriteTransaction,
    id: Uuid,
    number: i64,
    input: &NewRequest,
    request_type: &RequestType,
    deadlines: SlaDeadlines,
) -> sqlx::Result<()> {
    let (origin, now) = (transaction.origin, transaction.now);
    let (fields, next_alert_at) = (Json(&input.fields), deadlines.find_next_alert_time(None));
    sqlx::query!(
        "INSERT INTO requests (id, workspace_id, number, title, type_id, status, requester_id, assigned_team,
            sla_hours, sla_risk_at, sla_due_at, sla_next_alert_at, source_message_id, version, created_at,
            field_schema, fields)
         VALUES (?, ?, ?, ?, ?, 'submitted', ?, ?, ?, ?, ?, ?, ?, 1, ?, ?, ?)",
        id,
        origin.workspace_id,
        number,
        input.title,
        request_type.id,
        origin.user_id,
        request_type.assigned_team,
        request_type.sla_hours,
        deadlines.risk_at,
        deadlines.due_at,
        next_alert_at,
        input.source_message_id,
        now,
        request_type.field_schema,
        fields
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

/// Stores the fields that change after creation. A reopened request goes to its type's current team.
pub async fn update_request(
    connection: &mut SqliteConnection,
    request: &ServiceRequest,
) -> sqlx::Result<()> {
    let next_alert_at = request.find_next_alert_time();
    sqlx::query!(
        "UPDATE requests SET status = ?, assignee_id = ?, sla_risk_at = ?, sla_due_at = ?, sla_paused_at = ?,
            sla_next_alert_at = ?, closed_at = ?, version = version + 1,
            assigned_team = (SELECT assigned_team FROM request_types WHERE request_types.id = type_id)
         WHERE id = ?",
        request.status,
        request.assignee_id,
        request.sla_risk_at,
        request.sla_due_at,
        request.sla_paused_at,
        next_alert_at,
        request.closed_at,
        request.id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Leaves `version` unchanged, so that an alert does not conflict with a change under way.
pub async fn update_alert_state(
    connection: &mut SqliteConnection,
    request: &ServiceRequest,
) -> sqlx::Result<()> {
    let next_alert_at = request.find_next_alert_time();
    sqlx::query!(
        "UPDATE requests SET sla_alerted_stage = ?, sla_next_alert_at = ? WHERE id = ?",
        request.sla_alerted_stage,
        next_alert_at,
        request.id
    )
    .execute(connection)
    .await?;
    Ok(())
}
