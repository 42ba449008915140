use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::model::{InboxCounts, InboxItem, InboxItemPatch, InboxParameters};
use super::{commands, queries};
use crate::auth::Actor;
use crate::database::WriteTransaction;
use crate::error::ApiResult;
use crate::extract::{PathParameters, QueryParameters, ValidJson};
use crate::json::Json;
use crate::pagination::{Page, Pagination};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_inbox_items))
        .routes(routes!(count_inbox_items))
        .routes(routes!(mark_inbox_read))
        .routes(routes!(mark_inbox_target_read))
        .routes(routes!(update_inbox_item))
}

/// Lists the caller's unresolved items: urgent ones first, then the newest.
#[utoipa::path(get, path = "/inbox", params(InboxParameters, Pagination), responses((status = OK, body = Page<InboxItem>)))]
async fn list_inbox_items(
    State(state): State<AppState>,
    actor: Actor,
    QueryParameters(parameters): QueryParameters<InboxParameters>,
    pagination: Pagination,
) -> ApiResult<Json<Page<InboxItem>>> {
    let before = pagination.decode_cursor()?.unwrap_or((true, i64::MAX, Uuid::max()));
    let mut reader = state.database.acquire_reader().await?;
    let items = queries::list_items(
        &mut reader,
        &actor,
        parameters.filter,
        before,
        pagination.get_row_limit(),
    )
    .await?;
    Ok(Json(
        pagination
            .build_page(items, |item| (item.is_urgent, item.created_at.as_milliseconds(), item.id)),
    ))
}

/// Counts the caller's unresolved items.
#[utoipa::path(get, path = "/inbox/counts", responses((status = OK, body = InboxCounts)))]
async fn count_inbox_items(
    State(state): State<AppState>,
    actor: Actor,
) -> ApiResult<Json<InboxCounts>> {
    let mut reader = state.database.acquire_reader().await?;
    Ok(Json(queries::count_items(&mut reader, &actor).await?))
}

/// Marks every item that is not snoozed as read.
#[utoipa::path(post, path = "/inbox/read-all", responses((status = NO_CONTENT)))]
async fn mark_inbox_read(State(state): State<AppState>, actor: Actor) -> ApiResult<StatusCode> {
    commands::mark_all_read(&state, &actor).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Marks the caller's item for the record `id` as read, if they have one.
#[utoipa::path(post, path = "/inbox/targets/{id}/read", params(("id" = Uuid, Path)), responses((status = NO_CONTENT)))]
async fn mark_inbox_target_read(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state, actor.to_origin()).await?;
    commands::mark_target_read(&mut transaction, actor.user_id, id).await?;
    transaction.commit_without_audit_entry().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Marks an item as read or unread, or snoozes it.
#[utoipa::path(
    patch, path = "/inbox/{id}", params(("id" = Uuid, Path)),
    request_body = InboxItemPatch, responses((status = OK, body = InboxItem))
)]
async fn update_inbox_item(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
    ValidJson(patch): ValidJson<InboxItemPatch>,
) -> ApiResult<Json<InboxItem>> {
    commands::update_item(&state, &actor, id, patch).await.map(Json)
}
