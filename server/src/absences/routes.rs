use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::model::{Absence, AbsenceInput};
use super::{commands, queries};
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::extract::ValidJson;
use crate::json::Json;
use crate::members::Permission;
use crate::pagination::{Page, Pagination};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_absences)).routes(routes!(set_absence, end_absence))
}

/// Lists the workspace's current and upcoming absences.
#[utoipa::path(get, path = "/absences", params(Pagination), responses((status = OK, body = Page<Absence>)))]
async fn list_absences(
    State(state): State<AppState>,
    actor: Actor,
    pagination: Pagination,
) -> ApiResult<Json<Page<Absence>>> {
    let after_user_id = pagination.decode_cursor()?.unwrap_or_default();
    let (now, row_limit) = (state.clock.now(), pagination.get_row_limit());
    let mut reader = state.database.acquire_reader().await?;
    let absences =
        queries::list_absences(&mut reader, actor.workspace_id, now, after_user_id, row_limit)
            .await?;
    Ok(Json(pagination.build_page(absences, |absence| absence.user_id)))
}

/// Sets or replaces the caller's absence.
#[utoipa::path(put, path = "/me/absence", request_body = AbsenceInput, responses((status = OK, body = Absence)))]
async fn set_absence(
    State(state): State<AppState>,
    actor: Actor,
    ValidJson(input): ValidJson<AbsenceInput>,
) -> ApiResult<Json<Absence>> {
    actor.require_permission(Permission::DecideApprovals)?;
    commands::set_absence(&state, &actor, input).await.map(Json)
}

/// Ends or cancels the caller's absence.
#[utoipa::path(delete, path = "/me/absence", responses((status = NO_CONTENT)))]
async fn end_absence(State(state): State<AppState>, actor: Actor) -> ApiResult<StatusCode> {
    commands::end_absence(&state, &actor).await?;
    Ok(StatusCode::NO_CONTENT)
}
