use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::model::{Document, DocumentDetail, DocumentFilter, DocumentInput};
use super::{commands, detail, queries};
use crate::auth::Actor;
use crate::database::StoredResponse;
use crate::error::ApiResult;
use crate::extract::{PathParameters, QueryParameters, ValidJson};
use crate::json::Json;
use crate::pagination::{Page, Pagination};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_documents, create_document)).routes(routes!(
        get_document,
        update_document,
        delete_document
    ))
}

/// Lists the documents that the caller may read, newest first.
#[utoipa::path(get, path = "/documents", params(DocumentFilter, Pagination), responses((status = OK, body = Page<Document>)))]
async fn list_documents(
    State(state): State<AppState>,
    actor: Actor,
    QueryParameters(filter): QueryParameters<DocumentFilter>,
    pagination: Pagination,
) -> ApiResult<Json<Page<Document>>> {
    let before = pagination.decode_cursor()?.unwrap_or((i64::MAX, Uuid::max()));
    let row_limit = pagination.get_row_limit();
    let mut reader = state.database.acquire_reader().await?;
    let documents = match filter.project_id {
        Some(project_id) => {
            queries::list_project_documents(&mut reader, &actor, project_id, before, row_limit)
                .await?
        }
        None => queries::list_documents(&mut reader, &actor, before, row_limit).await?,
    };
    Ok(Json(
        pagination
            .build_page(documents, |document| (document.created_at.as_milliseconds(), document.id)),
    ))
}

/// Creates a document from an upload.
#[utoipa::path(post, path = "/documents", request_body = DocumentInput, responses((status = CREATED, body = DocumentDetail)))]
async fn create_document(
    State(state): State<AppState>,
    actor: Actor,
    ValidJson(input): ValidJson<DocumentInput>,
) -> ApiResult<(StatusCode, StoredResponse)> {
    Ok((StatusCode::CREATED, commands::create_document(&state, &actor, input).await?))
}

/// Returns a document, with what the caller may do to it.
#[utoipa::path(get, path = "/documents/{id}", params(("id" = Uuid, Path)), responses((status = OK, body = DocumentDetail)))]
async fn get_document(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
) -> ApiResult<Json<DocumentDetail>> {
    let mut reader = state.database.acquire_reader().await?;
    detail::load_visible_detail(&mut reader, &actor, id).await.map(Json)
}

/// Replaces a document's title, project and file.
#[utoipa::path(
    put, path = "/documents/{id}", params(("id" = Uuid, Path)),
    request_body = DocumentInput, responses((status = OK, body = DocumentDetail))
)]
async fn update_document(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
    ValidJson(input): ValidJson<DocumentInput>,
) -> ApiResult<StoredResponse> {
    commands::update_document(&state, &actor, id, input).await
}

/// Deletes a document. Its file is removed a week later.
#[utoipa::path(delete, path = "/documents/{id}", params(("id" = Uuid, Path)), responses((status = NO_CONTENT)))]
async fn delete_document(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
) -> ApiResult<StatusCode> {
    commands::delete_document(&state, &actor, id).await?;
    Ok(StatusCode::NO_CONTENT)
}
