//! Downloads: a short-lived link for a permitted reader, and the content behind that link.

use axum::body::Body;
use axum::extract::Request;
use axum::http::{HeaderValue, header};
use axum::response::Response;
use chrono::TimeDelta;
use percent_encoding::{AsciiSet, NON_ALPHANUMERIC, utf8_percent_encode};
use sqlx::SqliteConnection;
use tower_http::services::ServeFile;
use uuid::Uuid;

use super::model::DownloadLink;
use super::{queries, storage};
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::members;
use crate::records::{self, RecordType};
use crate::state::AppState;

/// The subject is the attachment id.
const DOWNLOAD_AUDIENCE: &str = "download";
const LINK_LIFETIME: TimeDelta = TimeDelta::minutes(5);
const ESCAPED_BYTES: &AsciiSet = &NON_ALPHANUMERIC.remove(b'.').remove(b'-').remove(b'_');

pub async fn create_link(state: &AppState, actor: &Actor, id: Uuid) -> ApiResult<DownloadLink> {
    let visibility =
        find_visibility(&mut *state.database.acquire_reader().await?, actor, id).await?;
    records::require_visibility(RecordType::Attachment.with_id(id), visibility)?;
    let expires_at = state.clock.now() + LINK_LIFETIME;
    let token = state.token_signer.sign_token(DOWNLOAD_AUDIENCE, id, expires_at)?;
    let path = format!("/attachments/{id}/content?token={token}");
    Ok(DownloadLink { url: state.settings.build_public_url(&path), path, expires_at })
}

/// An attachment is visible to the readers of any record that holds it, and until then to its
/// uploader. Returns `None` when the actor's workspace has no such attachment.
async fn find_visibility(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
) -> sqlx::Result<Option<bool>> {
    let Some(owner) = queries::find_owner(connection, id).await? else { return Ok(None) };
    let holders = queries::list_holders(connection, id).await?;
    for &record in &holders {
        // A profile photo belongs to the account, so it shows in each of the user's workspaces.
        let is_visible = if record.record_type == RecordType::User {
            members::find_member(connection, actor.workspace_id, record.id).await?.is_some()
        } else {
            owner.workspace_id == actor.workspace_id
                && records::list_viewer_ids(connection, record).await?.contains(&actor.user_id)
        };
        if is_visible {
            return Ok(Some(true));
        }
    }
    let is_own_unattached_upload = holders.is_empty() && owner.uploader_id == actor.user_id;
    Ok((owner.workspace_id == actor.workspace_id).then_some(is_own_unattached_upload))
}

/// `request` supplies the `Range` and conditional headers.
pub async fn serve_content(
    state: &AppState,
    id: Uuid,
    token: &str,
    request: Request,
) -> ApiResult<Response> {
    let token =
        state.token_signer.verify_token::<Uuid>(DOWNLOAD_AUDIENCE, token, state.clock.now())?;
    if token.subject != id {
        return Err(ApiError::unauthorized(format!("download token is not for attachment {id}")));
    }
    let attachment =
        queries::find_attachment(&mut *state.database.acquire_reader().await?, id).await?;
    let attachment =
        attachment.ok_or_else(|| ApiError::not_found(format!("Attachment {id} does not exist")))?;

    let path = storage::build_content_path(&state.settings.data_directory, id);
    let mut response = ServeFile::new(path).try_call(request).await?.map(Body::new);
    for (name, value) in [
        (header::CONTENT_TYPE, attachment.mime.as_str()),
        (header::CONTENT_DISPOSITION, &build_content_disposition(&attachment.file_name)),
        (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
        (header::CONTENT_SECURITY_POLICY, "default-src 'none'; sandbox"),
        (header::CACHE_CONTROL, "private, max-age=300"),
    ] {
        response
            .headers_mut()
            .insert(name, HeaderValue::from_str(value).map_err(ApiError::internal)?);
    }
    Ok(response)
}

/// RFC 6266: an ASCII `filename` for old clients, and the exact name in `filename*`.
fn build_content_disposition(file_name: &str) -> String {
    let needs_replacement =
        |character: char| !character.is_ascii_alphanumeric() && !" .-_()".contains(character);
    let ascii_name = file_name.replace(needs_replacement, "_");
    format!(
        "attachment; filename=\"{ascii_name}\"; filename*=UTF-8''{}",
        utf8_percent_encode(file_name, ESCAPED_BYTES)
    )
}
