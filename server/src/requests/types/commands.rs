use sqlx::SqliteConnection;
use uuid::Uuid;

use super::model::{RequestType, RequestTypeInput};
use super::queries;
use crate::audit::NewAuditEntry;
use crate::database::{Origin, WriteTransaction};
use crate::error::{ApiError, ApiResult};
use crate::extract::validate_input;
use crate::records::RecordType;
use crate::state::AppState;

pub async fn get_request_type(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    id: Uuid,
) -> ApiResult<RequestType> {
    let request_type = queries::find_type(connection, workspace_id, id).await?;
    request_type.ok_or_else(|| ApiError::not_found(format!("request type {id} does not exist")))
}

pub async fn create_request_type(
    state: &AppState,
    origin: Origin,
    input: RequestTypeInput,
) -> ApiResult<RequestType> {
    let mut transaction = WriteTransaction::begin(state, origin).await?;
    let request_type = store_type(&mut transaction, Uuid::now_v7(), input).await?;
    let audit_entry = build_audit_entry(&request_type, "created")
        .with_value("slaHours", request_type.sla_hours)
        .with_value("assignedTeam", &request_type.assigned_team)
        .with_value("fieldSchema", &request_type.field_schema);
    transaction.commit(audit_entry).await?;
    Ok(request_type)
}

/// Earlier requests keep their fields and SLA. Open ones move to the new team.
pub async fn update_request_type(
    state: &AppState,
    origin: Origin,
    id: Uuid,
    input: RequestTypeInput,
) -> ApiResult<RequestType> {
    let mut transaction = WriteTransaction::begin(state, origin).await?;
    let before = get_request_type(&mut transaction, origin.workspace_id, id).await?;
    let after = store_type(&mut transaction, id, input).await?;
    if before.assigned_team != after.assigned_team {
        queries::update_open_request_teams(&mut transaction, origin.workspace_id, &after).await?;
    }
    let audit_entry = build_audit_entry(&after, "updated")
        .with_change("name", before.name, &after.name)
        .with_change("slaHours", before.sla_hours, after.sla_hours)
        .with_change("assignedTeam", before.assigned_team, &after.assigned_team)
        .with_change("fieldSchema", before.field_schema, &after.field_schema)
        .with_change("isArchived", before.is_archived, after.is_archived);
    transaction.commit(audit_entry).await?;
    Ok(after)
}

async fn store_type(
    transaction: &mut WriteTransaction,
    id: Uuid,
    input: RequestTypeInput,
) -> ApiResult<RequestType> {
    validate_input(&input)?;
    let workspace_id = transaction.origin.workspace_id;
    let existing = queries::find_type_by_name(transaction, workspace_id, &input.name).await?;
    if existing.is_some_and(|existing| existing.id != id) {
        return Err(ApiError::invalid_field("name", "A request type already has this name."));
    }
    let request_type = input.into_request_type(id);
    queries::upsert_type(transaction, &request_type).await?;
    Ok(request_type)
}

fn build_audit_entry(request_type: &RequestType, action: &'static str) -> NewAuditEntry {
    NewAuditEntry::new(RecordType::RequestType.with_id(request_type.id), action)
        .with_label(&request_type.name)
}
