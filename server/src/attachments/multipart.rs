//! Reads the multipart body of an upload, streaming its file to disk.

use std::path::Path;

use axum::extract::Multipart;
use axum::extract::multipart::{Field, MultipartError};
use axum::http::StatusCode;
use serde_json::Value;
use sha2::{Digest, Sha256};
use tempfile::TempPath;
use tokio::io::AsyncWriteExt;
use utoipa::ToSchema;

use super::model::AttachmentKind;
use super::storage;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::text::{ClientId, describe_length_violation};

pub const MAXIMUM_FILE_BYTES: usize = 25 * 1024 * 1024;
const MAXIMUM_TEXT_PART_BYTES: usize = 2048;
const MAXIMUM_FILE_NAME_LENGTH: usize = 255;

#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
pub struct NewAttachment {
    pub client_id: ClientId,
    pub kind: AttachmentKind,
    /// Defaults to the `filename` of the part `file`.
    #[schema(required = false)]
    pub file_name: String,
    /// At most 25 MB, with one of the extensions in `FileExtension`.
    #[schema(value_type = String, format = Binary)]
    pub file: ReceivedFile,
}

pub struct ReceivedFile {
    pub path: TempPath,
    pub byte_count: usize,
    pub sha256: String,
    declared_name: Option<String>,
}

/// The parts may come in any order.
pub async fn receive_upload(
    data_directory: &Path,
    multipart: &mut Multipart,
) -> ApiResult<NewAttachment> {
    let (mut client_id, mut kind, mut file_name, mut file) = (None, None, None, None);
    while let Some(part) = multipart.next_field().await.map_err(describe_body_error)? {
        match part.name() {
            Some("clientId") => client_id = Some(read_text(part, "clientId").await?),
            Some("kind") => kind = Some(read_text(part, "kind").await?),
            Some("fileName") => file_name = Some(read_text(part, "fileName").await?),
            Some("file") if file.is_some() => {
                return Err(ApiError::invalid_field("file", "Send one file at a time."));
            }
            Some("file") => file = Some(write_file(data_directory, part).await?),
            _ => {}
        }
    }

    let client_id = ClientId::from(require_part(client_id, "clientId")?);
    garde::Validate::validate(&client_id)
        .map_err(|report| describe_invalid_part("clientId", report.to_string()))?;
    let kind = serde_json::from_value(Value::String(require_part(kind, "kind")?))
        .map_err(|error| describe_invalid_part("kind", error.to_string()))?;
    let mut file = require_part(file, "file")?;
    let declared_name = require_part(file_name.or(file.declared_name.take()), "fileName")?;
    let file_name = normalize_file_name(&declared_name, kind);
    if let Some(message) = describe_length_violation(&file_name, 1..=MAXIMUM_FILE_NAME_LENGTH) {
        return Err(ApiError::invalid_field("fileName", message));
    }
    Ok(NewAttachment { client_id, kind, file_name, file })
}

async fn write_file(data_directory: &Path, mut part: Field<'_>) -> ApiResult<ReceivedFile> {
    let (file, path) = storage::create_temporary_file(data_directory)?;
    let mut file = tokio::fs::File::from_std(file);
    let mut hasher = Sha256::new();
    let mut byte_count = 0;
    while let Some(chunk) = part.chunk().await.map_err(describe_body_error)? {
        byte_count += chunk.len();
        if byte_count > MAXIMUM_FILE_BYTES {
            return Err(build_size_error());
        }
        hasher.update(&chunk);
        file.write_all(&chunk).await?;
    }
    file.flush().await?;
    if byte_count == 0 {
        return Err(ApiError::invalid_field("file", "This file is empty."));
    }
    let declared_name = part.file_name().map(str::to_owned);
    Ok(ReceivedFile { path, byte_count, sha256: hex::encode(hasher.finalize()), declared_name })
}

async fn read_text(mut part: Field<'_>, name: &str) -> ApiResult<String> {
    let mut bytes = Vec::new();
    while let Some(chunk) = part.chunk().await.map_err(describe_body_error)? {
        bytes.extend_from_slice(&chunk);
        if bytes.len() > MAXIMUM_TEXT_PART_BYTES {
            return Err(describe_invalid_part(
                name,
                format!("exceeds {MAXIMUM_TEXT_PART_BYTES} bytes"),
            ));
        }
    }
    String::from_utf8(bytes).map_err(|error| describe_invalid_part(name, error.to_string()))
}

/// Drops directories, control characters, and the bidirectional controls that can disguise an
/// extension. Recorders name their output inconsistently, so a voice note always ends in `.m4a`.
fn normalize_file_name(declared_name: &str, kind: AttachmentKind) -> String {
    let is_hidden = |character: char| {
        character.is_control()
            || matches!(character, '\u{202A}'..='\u{202E}' | '\u{2066}'..='\u{2069}')
    };
    let base_name =
        declared_name.rsplit(['/', '\\']).next().unwrap_or_default().replace(is_hidden, "");
    let name = base_name.trim();
    match kind {
        AttachmentKind::Voice => {
            format!("{}.m4a", name.rsplit_once('.').map_or(name, |parts| parts.0))
        }
        AttachmentKind::File | AttachmentKind::Image => name.to_owned(),
    }
}

fn require_part<T>(value: Option<T>, name: &str) -> ApiResult<T> {
    value.ok_or_else(|| ApiError::invalid_field(name, "This is required."))
}

fn describe_invalid_part(name: &str, cause: String) -> ApiError {
    ApiError::invalid_field(name, "This value isn’t valid.").with_detail(format!("{name}: {cause}"))
}

fn describe_body_error(error: MultipartError) -> ApiError {
    match error.status() {
        StatusCode::PAYLOAD_TOO_LARGE => build_size_error(),
        _ => build_unreadable_body_error(error.body_text()),
    }
}

pub fn build_unreadable_body_error(detail: String) -> ApiError {
    ApiError::invalid_field("body", "The upload didn’t arrive whole. Try again.")
        .with_detail(detail)
}

fn build_size_error() -> ApiError {
    ApiError::new(ErrorCode::PayloadTooLarge, "A file can be at most 25 MB.")
        .with_detail(format!("file exceeds {MAXIMUM_FILE_BYTES} bytes"))
}
