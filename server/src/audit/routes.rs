use axum::extract::State;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::model::{AuditEntry, AuditFilter};
use super::{export, queries};
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::extract::{PathParameters, QueryParameters};
use crate::json::Json;
use crate::members::Permission;
use crate::pagination::{Page, Pagination};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_audit_entries))
        .routes(routes!(export_audit_entries))
        .routes(routes!(get_audit_entry))
}

/// Lists the workspace's audit entries, newest first.
#[utoipa::path(get, path = "/audit", params(AuditFilter, Pagination), responses((status = OK, body = Page<AuditEntry>)))]
async fn list_audit_entries(
    State(state): State<AppState>,
    actor: Actor,
    QueryParameters(filter): QueryParameters<AuditFilter>,
    pagination: Pagination,
) -> ApiResult<Json<Page<AuditEntry>>> {
    actor.require_permission(Permission::ReadAuditLog)?;
    let before_sequence = pagination.decode_cursor()?.unwrap_or(i64::MAX);
    let mut reader = state.database.acquire_reader().await?;
    let row_limit = pagination.get_row_limit();
    let entries = queries::list_entries_before(
        &mut reader,
        actor.workspace_id,
        filter,
        before_sequence,
        row_limit,
    )
    .await?;
    Ok(Json(pagination.build_page(entries, |entry| entry.sequence)))
}

/// Returns one audit entry.
#[utoipa::path(get, path = "/audit/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = AuditEntry)))]
async fn get_audit_entry(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
) -> ApiResult<Json<AuditEntry>> {
    actor.require_permission(Permission::ReadAuditLog)?;
    let mut reader = state.database.acquire_reader().await?;
    let entry = queries::find_entry(&mut reader, actor.workspace_id, id).await?;
    entry.map(Json).ok_or_else(|| ApiError::not_found(format!("audit entry {id} does not exist")))
}

/// Streams the matching entries as CSV, oldest first, with every field that their hashes cover.
#[utoipa::path(get, path = "/audit/export", params(AuditFilter), responses((status = OK, body = String, content_type = "text/csv")))]
async fn export_audit_entries(
    State(state): State<AppState>,
    actor: Actor,
    QueryParameters(filter): QueryParameters<AuditFilter>,
) -> ApiResult<Response> {
    actor.require_permission(Permission::ReadAuditLog)?;
    export::export_entries(state, &actor, filter).await
}
