use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::history::TaskEvent;
use super::input::{
    NewTask, TaskCommentInput, TaskCountParameters, TaskDeletionInput, TaskListParameters,
    TaskPatch,
};
use super::model::{Task, TaskComment, TaskCounts};
use super::{commands, detail, queries};
use crate::auth::Actor;
use crate::database::StoredResponse;
use crate::error::ApiResult;
use crate::extract::{PathParameters, QueryParameters, ValidJson};
use crate::json::Json;
use crate::pagination::{Page, Pagination};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_tasks, create_task))
        .routes(routes!(count_tasks))
        .routes(routes!(get_task, update_task, delete_task))
        .routes(routes!(list_task_events))
        .routes(routes!(list_task_comments, comment_on_task))
}

/// Lists open tasks by due time with undated ones last, and completed tasks newest first.
#[utoipa::path(get, path = "/tasks", params(TaskListParameters, Pagination), responses((status = OK, body = Page<Task>)))]
async fn list_tasks(
    State(state): State<AppState>,
    actor: Actor,
    QueryParameters(parameters): QueryParameters<TaskListParameters>,
    pagination: Pagination,
) -> ApiResult<Json<Page<Task>>> {
    let (after, row_limit) = (pagination.decode_cursor()?, pagination.get_row_limit());
    let mut reader = state.database.acquire_reader().await?;
    let records = queries::list_tasks(&mut reader, &actor, &parameters, after, row_limit).await?;
    let tasks = detail::build_tasks(&mut reader, &actor, records).await?;
    Ok(Json(pagination.build_page(tasks, |task| task.record.to_cursor())))
}

/// Counts the open tasks that are overdue, due today and up next on the caller's device.
#[utoipa::path(
    get, path = "/tasks/counts",
    params(
        TaskCountParameters,
        ("cursor" = Option<String>, Query, description = "Counts only the tasks after this `nextCursor` of the list."),
    ),
    responses((status = OK, body = TaskCounts))
)]
async fn count_tasks(
    State(state): State<AppState>,
    actor: Actor,
    QueryParameters(parameters): QueryParameters<TaskCountParameters>,
    pagination: Pagination,
) -> ApiResult<Json<TaskCounts>> {
    let after = pagination.decode_cursor()?;
    let mut reader = state.database.acquire_reader().await?;
    Ok(Json(queries::count_tasks(&mut reader, &actor, &parameters, after).await?))
}

/// Creates a task, whose id is `clientId`.
#[utoipa::path(post, path = "/tasks", request_body = NewTask, responses((status = CREATED, body = Task)))]
async fn create_task(
    State(state): State<AppState>,
    actor: Actor,
    ValidJson(input): ValidJson<NewTask>,
) -> ApiResult<(StatusCode, StoredResponse)> {
    Ok((StatusCode::CREATED, commands::create_task(&state, &actor, input).await?))
}

/// Returns a task, with what the caller may do to it.
#[utoipa::path(get, path = "/tasks/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = Task)))]
async fn get_task(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
) -> ApiResult<Json<Task>> {
    let mut reader = state.database.acquire_reader().await?;
    detail::load_visible_task(&mut reader, &actor, id).await.map(Json)
}

/// Changes the given fields. A stale `version` is a 409 with the newer copy.
#[utoipa::path(
    patch, path = "/tasks/{id}", params(("id" = Uuid, Path)),
    request_body = TaskPatch, responses((status = OK, body = Task))
)]
async fn update_task(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
    ValidJson(patch): ValidJson<TaskPatch>,
) -> ApiResult<StoredResponse> {
    commands::update_task(&state, &actor, id, patch).await
}

/// Deletes a task, and returns it as it was.
#[utoipa::path(
    delete, path = "/tasks/{id}", params(("id" = Uuid, Path)),
    request_body = TaskDeletionInput, responses((status = OK, body = Task))
)]
async fn delete_task(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
    ValidJson(input): ValidJson<TaskDeletionInput>,
) -> ApiResult<StoredResponse> {
    commands::delete_task(&state, &actor, id, input).await
}

/// Lists the history of a task's fields, newest first.
#[utoipa::path(
    get, path = "/tasks/{id}/events", params(("id" = Uuid, Path), Pagination),
    responses((status = OK, body = Page<TaskEvent>))
)]
async fn list_task_events(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
    pagination: Pagination,
) -> ApiResult<Json<Page<TaskEvent>>> {
    let before_sequence = pagination.decode_cursor()?.unwrap_or(i64::MAX);
    let mut reader = state.database.acquire_reader().await?;
    detail::require_visible(&mut reader, &actor, id).await?;
    let events =
        queries::list_events(&mut reader, id, before_sequence, pagination.get_row_limit()).await?;
    Ok(Json(pagination.build_page(events, |event| event.sequence)))
}

/// Lists a task's comments, newest first.
#[utoipa::path(
    get, path = "/tasks/{id}/comments", params(("id" = Uuid, Path), Pagination),
    responses((status = OK, body = Page<TaskComment>))
)]
async fn list_task_comments(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
    pagination: Pagination,
) -> ApiResult<Json<Page<TaskComment>>> {
    let before_sequence = pagination.decode_cursor()?.unwrap_or(i64::MAX);
    let mut reader = state.database.acquire_reader().await?;
    detail::require_visible(&mut reader, &actor, id).await?;
    let comments =
        queries::list_comments(&mut reader, id, before_sequence, pagination.get_row_limit())
            .await?;
    Ok(Json(pagination.build_page(comments, |comment| comment.sequence)))
}

/// Adds a comment to a task.
#[utoipa::path(
    post, path = "/tasks/{id}/comments", params(("id" = Uuid, Path)),
    request_body = TaskCommentInput, responses((status = CREATED, body = TaskComment))
)]
async fn comment_on_task(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
    ValidJson(input): ValidJson<TaskCommentInput>,
) -> ApiResult<(StatusCode, StoredResponse)> {
    Ok((StatusCode::CREATED, commands::add_comment(&state, &actor, id, input).await?))
}
