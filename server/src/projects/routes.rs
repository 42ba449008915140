use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::model::{Project, ProjectDetail, ProjectInput, SelectableProject};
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
    OpenApiRouter::new()
        .routes(routes!(list_projects, create_project))
        .routes(routes!(list_selectable_projects))
        .routes(routes!(get_project, update_project))
}

/// Lists the projects that the caller may read: active, on hold, then completed, each by name.
#[utoipa::path(get, path = "/projects", params(Pagination), responses((status = OK, body = Page<Project>)))]
async fn list_projects(
    State(state): State<AppState>,
    actor: Actor,
    pagination: Pagination,
) -> ApiResult<Json<Page<Project>>> {
    actor.require_permission(Permission::ReadProjects)?;
    let after = pagination.decode_cursor()?.unwrap_or_default();
    let mut reader = state.database.acquire_reader().await?;
    let projects = queries::list_projects(
        &mut reader,
        &actor,
        state.clock.now(),
        after,
        pagination.get_row_limit(),
    )
    .await?;
    Ok(Json(pagination.build_page(projects, |row| (row.status_rank, row.name.clone(), row.id))))
}

/// Lists the projects that the caller may pick for a task: those they read or have a task in.
#[utoipa::path(get, path = "/projects/selectable", params(Pagination), responses((status = OK, body = Page<SelectableProject>)))]
async fn list_selectable_projects(
    State(state): State<AppState>,
    actor: Actor,
    pagination: Pagination,
) -> ApiResult<Json<Page<SelectableProject>>> {
    let after = pagination.decode_cursor()?.unwrap_or_default();
    let mut reader = state.database.acquire_reader().await?;
    let projects =
        queries::list_selectable_projects(&mut reader, &actor, after, pagination.get_row_limit())
            .await?;
    Ok(Json(pagination.build_page(projects, |row| (row.status_rank, row.name.clone(), row.id))))
}

/// Creates a project.
#[utoipa::path(post, path = "/projects", request_body = ProjectInput, responses((status = CREATED, body = ProjectDetail)))]
async fn create_project(
    State(state): State<AppState>,
    actor: Actor,
    ValidJson(input): ValidJson<ProjectInput>,
) -> ApiResult<(StatusCode, StoredResponse)> {
    Ok((StatusCode::CREATED, commands::create_project(&state, &actor, input).await?))
}

/// Returns a project with its progress.
#[utoipa::path(get, path = "/projects/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = ProjectDetail)))]
async fn get_project(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
) -> ApiResult<Json<ProjectDetail>> {
    let mut reader = state.database.acquire_reader().await?;
    detail::load_visible_detail(&mut reader, &actor, id, state.clock.now()).await.map(Json)
}

/// Replaces a project's fields.
#[utoipa::path(
    put, path = "/projects/{id}", params(("id" = Uuid, Path)),
    request_body = ProjectInput, responses((status = OK, body = ProjectDetail))
)]
async fn update_project(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
    ValidJson(input): ValidJson<ProjectInput>,
) -> ApiResult<StoredResponse> {
    commands::update_project(&state, &actor, id, input).await
}
