use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::model::{Routine, RoutineDetail, RoutineInput, RoutinePatch};
use super::{commands, detail, queries};
use crate::auth::Actor;
use crate::database::StoredResponse;
use crate::error::ApiResult;
use crate::extract::{PathParameters, ValidJson};
use crate::json::Json;
use crate::members::Permission;
use crate::pagination::{Page, Pagination};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_routines, create_routine)).routes(routes!(
        get_routine,
        update_routine,
        pause_routine
    ))
}

/// Lists the routines that the caller may read, by name.
#[utoipa::path(get, path = "/routines", params(Pagination), responses((status = OK, body = Page<Routine>)))]
async fn list_routines(
    State(state): State<AppState>,
    actor: Actor,
    pagination: Pagination,
) -> ApiResult<Json<Page<Routine>>> {
    actor.require_permission(Permission::ReadProjects)?;
    let after = pagination.decode_cursor()?.unwrap_or_default();
    let mut reader = state.database.acquire_reader().await?;
    let routines =
        queries::list_routines(&mut reader, &actor, after, pagination.get_row_limit()).await?;
    Ok(Json(pagination.build_page(routines, |routine| (routine.name.clone(), routine.id))))
}

/// Creates a routine.
#[utoipa::path(post, path = "/routines", request_body = RoutineInput, responses((status = CREATED, body = RoutineDetail)))]
async fn create_routine(
    State(state): State<AppState>,
    actor: Actor,
    ValidJson(input): ValidJson<RoutineInput>,
) -> ApiResult<(StatusCode, StoredResponse)> {
    Ok((StatusCode::CREATED, commands::create_routine(&state, &actor, input).await?))
}

/// Returns a routine. `GET /tasks?routineId=` lists its runs.
#[utoipa::path(get, path = "/routines/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = RoutineDetail)))]
async fn get_routine(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
) -> ApiResult<Json<RoutineDetail>> {
    let mut reader = state.database.acquire_reader().await?;
    detail::load_visible_detail(&mut reader, &actor, id).await.map(Json)
}

/// Replaces a routine's fields. Tasks that it already created do not change.
#[utoipa::path(
    put, path = "/routines/{id}", params(("id" = Uuid, Path)),
    request_body = RoutineInput, responses((status = OK, body = RoutineDetail))
)]
async fn update_routine(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
    ValidJson(input): ValidJson<RoutineInput>,
) -> ApiResult<StoredResponse> {
    commands::update_routine(&state, &actor, id, input).await
}

/// Pauses or resumes a routine.
#[utoipa::path(
    patch, path = "/routines/{id}", params(("id" = Uuid, Path)),
    request_body = RoutinePatch, responses((status = OK, body = RoutineDetail))
)]
async fn pause_routine(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
    ValidJson(patch): ValidJson<RoutinePatch>,
) -> ApiResult<Json<RoutineDetail>> {
    commands::set_paused(&state, &actor, id, patch.is_paused).await.map(Json)
}
