use std::time::Duration;

use axum::extract::{DefaultBodyLimit, FromRequest, Multipart, Request, State};
use axum::http::StatusCode;
use axum::response::Response;
use axum::{Json, RequestExt};
use futures_util::StreamExt;
use serde::Deserialize;
use utoipa::{IntoParams, OpenApi};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::formats::FileExtension;
use super::model::{Attachment, DownloadLink};
use super::multipart::{self, MAXIMUM_FILE_BYTES, NewAttachment, build_unreadable_body_error};
use super::{download, upload};
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::extract::{PathParameters, QueryParameters};
use crate::state::AppState;

/// Above the file limit, so that the rest of a refused body can be read and discarded.
const MAXIMUM_BODY_BYTES: usize = 2 * MAXIMUM_FILE_BYTES;
const UPLOAD_TIMEOUT: Duration = Duration::from_secs(30 * 60);
const DISCARD_TIMEOUT: Duration = Duration::from_secs(60);

#[derive(OpenApi)]
#[openapi(components(schemas(FileExtension)))]
struct Schemas;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(Schemas::openapi())
        .routes(routes!(upload_attachment))
        .layer(DefaultBodyLimit::max(MAXIMUM_BODY_BYTES))
        .routes(routes!(create_download_link))
        .routes(routes!(get_attachment_content))
}

/// Uploads a file, which is removed after a week unless its id is given to a record.
#[utoipa::path(
    post, path = "/attachments",
    request_body(content = NewAttachment, content_type = "multipart/form-data"),
    responses((status = CREATED, body = Attachment))
)]
async fn upload_attachment(
    State(state): State<AppState>,
    actor: ApiResult<Actor>,
    request: Request,
) -> ApiResult<(StatusCode, Json<Attachment>)> {
    let actor = match actor {
        Ok(actor) => actor,
        Err(error) => {
            discard_body(request).await;
            return Err(error);
        }
    };
    let body = Multipart::from_request(request, &state).await;
    let mut body = body.map_err(|rejection| build_unreadable_body_error(rejection.body_text()))?;
    let receive_body = async {
        let input = multipart::receive_upload(&state.settings.data_directory, &mut body).await;
        // A client that is still sending would see a connection reset in place of the refusal.
        while let Ok(Some(_)) = body.next_field().await {}
        input
    };
    let input = tokio::time::timeout(UPLOAD_TIMEOUT, receive_body).await.map_err(|_| {
        build_unreadable_body_error(format!("body did not arrive within {UPLOAD_TIMEOUT:?}"))
    })??;
    // In its own task: a disconnect during the commit must not remove the file of a stored row.
    let creation = tokio::spawn(upload::create_attachment(state, actor, input));
    Ok((StatusCode::CREATED, Json(creation.await.map_err(ApiError::internal)??)))
}

/// Lets a client whose token has expired finish sending, so that it reads the 401 and refreshes.
async fn discard_body(request: Request) {
    let mut chunks = request.into_limited_body().into_data_stream();
    let read_to_end = async { while let Some(Ok(_)) = chunks.next().await {} };
    tokio::time::timeout(DISCARD_TIMEOUT, read_to_end).await.unwrap_or_default();
}

/// Returns a link that lasts five minutes, to someone who may read a record that holds the file.
#[utoipa::path(
    get, path = "/attachments/{id}/download", params(("id" = Uuid, Path)),
    responses((status = OK, body = DownloadLink))
)]
async fn create_download_link(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
) -> ApiResult<Json<DownloadLink>> {
    download::create_link(&state, &actor, id).await.map(Json)
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ContentParameters {
    /// From the download link.
    token: String,
}

/// Serves the file behind a download link, whole or by `Range`.
#[utoipa::path(
    get, path = "/attachments/{id}/content", security(()),
    params(("id" = Uuid, Path), ContentParameters),
    responses((status = OK, content_type = "*/*"), (status = PARTIAL_CONTENT, content_type = "*/*"))
)]
async fn get_attachment_content(
    State(state): State<AppState>,
    PathParameters(id): PathParameters<Uuid>,
    QueryParameters(parameters): QueryParameters<ContentParameters>,
    request: Request,
) -> ApiResult<Response> {
    download::serve_content(&state, id, &parameters.token, request).await
}
