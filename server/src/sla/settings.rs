//! Reads and stores a workspace's working hours.

use sqlx::SqliteConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::{SlaCalendar, WorkingHours};
use crate::audit::NewAuditEntry;
use crate::database::{Origin, WriteTransaction};
use crate::error::{ApiError, ApiResult};
use crate::extract::validate_input;
use crate::records::RecordType;
use crate::state::AppState;
use crate::workspaces::get_workspace;

pub async fn find_working_hours(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
) -> sqlx::Result<Option<WorkingHours>> {
    let working_hours = sqlx::query_scalar!(
        r#"SELECT working_hours AS "working_hours: Json<WorkingHours>" FROM workspaces WHERE id = ?"#,
        workspace_id
    )
    .fetch_one(connection)
    .await?;
    Ok(working_hours.map(|json| json.0))
}

pub async fn load_calendar(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
) -> ApiResult<SlaCalendar> {
    let Some(working_hours) = find_working_hours(connection, workspace_id).await? else {
        return Ok(SlaCalendar::AroundTheClock);
    };
    let workspace = get_workspace(connection, workspace_id).await?;
    let time_zone = workspace.time_zone.parse().map_err(ApiError::internal)?;
    Ok(SlaCalendar::WorkingHours(working_hours, time_zone))
}

/// `None` runs SLAs around the clock. Open requests keep their due times.
pub async fn set_working_hours(
    state: &AppState,
    origin: Origin,
    working_hours: Option<WorkingHours>,
) -> ApiResult<()> {
    working_hours.as_ref().map(validate_input).transpose()?;
    let mut transaction = WriteTransaction::begin(state, origin).await?;
    let workspace = get_workspace(&mut transaction, origin.workspace_id).await?;
    let before = find_working_hours(&mut transaction, workspace.id).await?;
    let json = working_hours.as_ref().map(Json);
    sqlx::query!("UPDATE workspaces SET working_hours = ? WHERE id = ?", json, workspace.id)
        .execute(&mut *transaction)
        .await?;
    let audit_entry = NewAuditEntry::new(RecordType::Workspace.with_id(workspace.id), "updated")
        .with_label(workspace.name)
        .with_change("workingHours", before, working_hours);
    transaction.commit(audit_entry).await
}
