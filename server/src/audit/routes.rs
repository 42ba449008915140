use axum::Json;
use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::model::{AuditEntry, AuditFilter};
use super::queries;
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::extract::QueryParameters;
use crate::members::Permission;
use crate::pagination::{Page, Pagination};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_audit_entries))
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
    let entries =
        queries::list_entries(&mut reader, actor.workspace_id, &filter, before_sequence, row_limit)
            .await?;
    Ok(Json(pagination.build_page(entries, |entry| entry.sequence)))
}
