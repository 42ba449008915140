use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::input::{
    NewRequest, RequestAssignmentInput, RequestCommentInput, RequestListParameters, RequestScope,
    RequestTransitionInput,
};
use super::model::{RequestCounts, RequestDetail, RequestEvent, ServiceRequest};
use super::types::{self, RequestType};
use super::{commands, detail, lists, queries};
use crate::auth::Actor;
use crate::database::StoredResponse;
use crate::error::ApiResult;
use crate::extract::{PathParameters, QueryParameters, ValidJson};
use crate::json::Json;
use crate::pagination::{Page, Pagination};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_request_types))
        .routes(routes!(list_requests, create_request))
        .routes(routes!(count_requests))
        .routes(routes!(get_request))
        .routes(routes!(list_request_events))
        .routes(routes!(transition_request))
        .routes(routes!(assign_request))
        .routes(routes!(comment_on_request))
}

/// Lists the types that take new requests, by name.
#[utoipa::path(get, path = "/request-types", params(Pagination), responses((status = OK, body = Page<RequestType>)))]
async fn list_request_types(
    State(state): State<AppState>,
    actor: Actor,
    pagination: Pagination,
) -> ApiResult<Json<Page<RequestType>>> {
    let after_name: String = pagination.decode_cursor()?.unwrap_or_default();
    let row_limit = pagination.get_row_limit();
    let mut reader = state.database.acquire_reader().await?;
    let request_types =
        types::queries::list_active_types(&mut reader, actor.workspace_id, &after_name, row_limit)
            .await?;
    Ok(Json(pagination.build_page(request_types, |request_type| request_type.name.clone())))
}

/// Lists the caller's requests, open ones first, or the open requests that they handle, by due time.
#[utoipa::path(
    get, path = "/requests", params(RequestListParameters, Pagination),
    responses((status = OK, body = Page<ServiceRequest>))
)]
async fn list_requests(
    State(state): State<AppState>,
    actor: Actor,
    QueryParameters(parameters): QueryParameters<RequestListParameters>,
    pagination: Pagination,
) -> ApiResult<Json<Page<ServiceRequest>>> {
    let mut reader = state.database.acquire_reader().await?;
    match parameters.scope {
        RequestScope::Mine => lists::list_own_requests(&mut reader, &actor, &pagination).await,
        RequestScope::ToHandle => {
            lists::list_requests_to_handle(&mut reader, &actor, &pagination).await
        }
    }
    .map(Json)
}

/// Counts the open requests in the caller's two lists.
#[utoipa::path(get, path = "/requests/counts", responses((status = OK, body = RequestCounts)))]
async fn count_requests(
    State(state): State<AppState>,
    actor: Actor,
) -> ApiResult<Json<RequestCounts>> {
    let mut reader = state.database.acquire_reader().await?;
    Ok(Json(lists::count_requests(&mut reader, &actor).await?))
}

/// Submits a request. A value that breaks the type's schema is reported as `fields.<key>`.
#[utoipa::path(post, path = "/requests", request_body = NewRequest, responses((status = CREATED, body = RequestDetail)))]
async fn create_request(
    State(state): State<AppState>,
    actor: Actor,
    ValidJson(input): ValidJson<NewRequest>,
) -> ApiResult<(StatusCode, StoredResponse)> {
    Ok((StatusCode::CREATED, commands::create_request(&state, &actor, input).await?))
}

/// Returns a request, with what the caller may do to it.
#[utoipa::path(get, path = "/requests/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = RequestDetail)))]
async fn get_request(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
) -> ApiResult<Json<RequestDetail>> {
    let mut reader = state.database.acquire_reader().await?;
    detail::require_visible(&mut reader, &actor, id).await?;
    detail::load_detail(&mut reader, &actor, id, state.clock.now()).await.map(Json)
}

/// Lists a request's status changes and comments, oldest first.
#[utoipa::path(
    get, path = "/requests/{id}/events", params(("id" = Uuid, Path), Pagination),
    responses((status = OK, body = Page<RequestEvent>))
)]
async fn list_request_events(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
    pagination: Pagination,
) -> ApiResult<Json<Page<RequestEvent>>> {
    let after_sequence = pagination.decode_cursor()?.unwrap_or(0);
    let mut reader = state.database.acquire_reader().await?;
    detail::require_visible(&mut reader, &actor, id).await?;
    let events =
        queries::list_events(&mut reader, id, after_sequence, pagination.get_row_limit()).await?;
    Ok(Json(pagination.build_page(events, |event| event.sequence)))
}

/// Takes, moves, pauses, resumes, cancels or reopens a request.
#[utoipa::path(
    post, path = "/requests/{id}/transitions", params(("id" = Uuid, Path)),
    request_body = RequestTransitionInput, responses((status = OK, body = RequestDetail))
)]
async fn transition_request(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
    ValidJson(input): ValidJson<RequestTransitionInput>,
) -> ApiResult<StoredResponse> {
    commands::transition_request(&state, &actor, id, input).await
}

/// Passes an open request to another member.
#[utoipa::path(
    post, path = "/requests/{id}/assignment", params(("id" = Uuid, Path)),
    request_body = RequestAssignmentInput, responses((status = OK, body = RequestDetail))
)]
async fn assign_request(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
    ValidJson(input): ValidJson<RequestAssignmentInput>,
) -> ApiResult<StoredResponse> {
    commands::assign_request(&state, &actor, id, input).await
}

/// Adds a comment to an open request. The requester's comment ends a pause.
#[utoipa::path(
    post, path = "/requests/{id}/comments", params(("id" = Uuid, Path)),
    request_body = RequestCommentInput, responses((status = OK, body = RequestDetail))
)]
async fn comment_on_request(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
    ValidJson(input): ValidJson<RequestCommentInput>,
) -> ApiResult<StoredResponse> {
    commands::add_comment(&state, &actor, id, input).await
}
