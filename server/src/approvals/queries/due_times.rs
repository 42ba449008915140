//! Statements on the times at which approvals are alerted and escalated.

use chrono::TimeDelta;
use sqlx::SqliteConnection;
use uuid::Uuid;

use crate::sla::SlaStage;
use crate::timestamp::Timestamp;

pub struct DueApproval {
    pub id: Uuid,
    pub workspace_id: Uuid,
}

pub async fn list_due_sla_alerts(
    connection: &mut SqliteConnection,
    now: Timestamp,
    row_limit: u16,
) -> sqlx::Result<Vec<DueApproval>> {
    sqlx::query_as!(
        DueApproval,
        r#"SELECT id AS "id: _", workspace_id AS "workspace_id: _"
        FROM approvals WHERE sla_alert_at < ? ORDER BY sla_alert_at LIMIT ?"#,
        now,
        row_limit
    )
    .fetch_all(connection)
    .await
}

pub async fn update_sla_stage(
    connection: &mut SqliteConnection,
    id: Uuid,
    stage: SlaStage,
    next_alert_time: Option<Timestamp>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE approvals SET alerted_sla_stage = ?, sla_alert_at = ? WHERE id = ?",
        stage,
        next_alert_time,
        id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the deciders who were not yet marked with `stage`.
pub async fn mark_deciders_alerted(
    connection: &mut SqliteConnection,
    approval_id: Uuid,
    stage: SlaStage,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"UPDATE approval_participants SET alerted_sla_stage = ?2
        WHERE approval_id = ?1 AND queue IN ('pending', 'escalated') AND alerted_sla_stage IS NOT ?2
        RETURNING user_id AS "user_id!: Uuid""#,
        approval_id,
        stage
    )
    .fetch_all(connection)
    .await
}

pub async fn list_due_escalations(
    connection: &mut SqliteConnection,
    now: Timestamp,
    row_limit: u16,
) -> sqlx::Result<Vec<DueApproval>> {
    sqlx::query_as!(
        DueApproval,
        r#"SELECT id AS "id: _", workspace_id AS "workspace_id: _"
        FROM approvals WHERE escalates_at <= ? ORDER BY escalates_at LIMIT ?"#,
        now,
        row_limit
    )
    .fetch_all(connection)
    .await
}

pub async fn clear_escalation_time(
    connection: &mut SqliteConnection,
    id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE approvals SET escalates_at = NULL WHERE id = ?", id)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn shift_escalation_times(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    shift: TimeDelta,
) -> sqlx::Result<()> {
    let milliseconds = shift.num_milliseconds();
    sqlx::query!(
        "UPDATE approvals INDEXED BY open_approvals_by_deadline SET escalates_at = escalates_at + ?
         WHERE workspace_id = ? AND decided_at IS NULL",
        milliseconds,
        workspace_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn get_escalation_delay_hours(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!("SELECT escalation_delay_hours FROM workspaces WHERE id = ?", workspace_id)
        .fetch_one(connection)
        .await
}

pub async fn update_escalation_delay_hours(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    delay_hours: i64,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE workspaces SET escalation_delay_hours = ? WHERE id = ?",
        delay_hours,
        workspace_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
