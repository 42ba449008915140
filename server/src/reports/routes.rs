use axum::extract::State;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::model::{Report, ReportId, ReportParameters, ReportSummary};
use super::scope::load_scope;
use super::{compute, exports};
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::extract::{PathParameters, QueryParameters};
use crate::json::Json;
use crate::members::Permission;
use crate::pagination::Page;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_reports))
        .routes(routes!(get_report))
        .routes(routes!(export_report))
}

/// Lists the reports.
#[utoipa::path(get, path = "/reports", responses((status = OK, body = Page<ReportSummary>)))]
async fn list_reports(actor: Actor) -> ApiResult<Json<Page<ReportSummary>>> {
    actor.require_permission(Permission::ReadReports)?;
    Ok(Json(Page {
        items: ReportId::ALL.map(|id| id.to_summary(actor.workspace_id)).into(),
        next_cursor: None,
    }))
}

/// Computes a report over the caller's team, or the whole workspace if they may read it.
#[utoipa::path(get, path = "/reports/{id}", params(("id" = ReportId, Path), ReportParameters), responses((status = OK, body = Report)))]
async fn get_report(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<ReportId>,
    QueryParameters(parameters): QueryParameters<ReportParameters>,
) -> ApiResult<Json<Report>> {
    let mut reader = state.database.acquire_reader().await?;
    let (scope, intervals) = load_scope(&mut reader, &actor, parameters, state.clock.now()).await?;
    let data_json = match id {
        ReportId::ApprovalSpeed => {
            compute::compute_approval_speed(&mut reader, scope, &intervals).await?
        }
        ReportId::SlaAttainment => {
            compute::compute_sla_attainment(&mut reader, scope, &intervals).await?
        }
        ReportId::TaskLoad => compute::compute_task_load(&mut reader, scope, &intervals).await?,
    };
    Ok(Json(Report {
        summary: id.to_summary(actor.workspace_id),
        covers_workspace: scope.covers_workspace,
        data_json,
    }))
}

/// Streams the records behind a report as CSV: those still open, and those closed in the period.
#[utoipa::path(
    get, path = "/reports/{id}/export", params(("id" = ReportId, Path), ReportParameters),
    responses((status = OK, body = String, content_type = "text/csv"))
)]
async fn export_report(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<ReportId>,
    QueryParameters(parameters): QueryParameters<ReportParameters>,
) -> ApiResult<Response> {
    let (scope, _) = load_scope(
        &mut *state.database.acquire_reader().await?,
        &actor,
        parameters,
        state.clock.now(),
    )
    .await?;
    exports::export_report(state, &actor, id, scope).await
}
