use tempfile::TempPath;
use uuid::Uuid;

use super::model::{Attachment, UNATTACHED_LIFETIME};
use super::multipart::NewAttachment;
use super::{formats, queries, storage};
use crate::audit::NewAuditEntry;
use crate::auth::Actor;
use crate::database::WriteTransaction;
use crate::error::{ApiError, ApiResult};
use crate::records::RecordType;
use crate::state::AppState;

/// Returns the earlier attachment when the actor has already used `input.client_id`.
pub async fn create_attachment(
    state: AppState,
    actor: Actor,
    input: NewAttachment,
) -> ApiResult<Attachment> {
    let client_id = input.client_id.clone();
    let blocking_state = state.clone();
    let (attachment, content_path) =
        tokio::task::spawn_blocking(move || check_and_store(&blocking_state, input))
            .await
            .map_err(ApiError::internal)??;

    let mut transaction = WriteTransaction::begin(&state, actor.to_origin()).await?;
    if let Some(earlier) = queries::find_by_client_id(&mut transaction, &actor, &client_id).await? {
        // The original write may be in this batch, and not yet durable.
        transaction.commit_without_audit_entry().await?;
        return Ok(earlier);
    }
    let (now, expires_at) = (transaction.now, transaction.now + UNATTACHED_LIFETIME);
    queries::insert_attachment(&mut transaction, &actor, &client_id, &attachment, now, expires_at)
        .await?;
    // The entry has no file name, because the file may be meant for a private conversation.
    transaction
        .commit(NewAuditEntry::new(RecordType::Attachment.with_id(attachment.id), "uploaded"))
        .await?;
    content_path.keep().map_err(ApiError::internal)?;
    Ok(attachment)
}

fn check_and_store(state: &AppState, input: NewAttachment) -> ApiResult<(Attachment, TempPath)> {
    let NewAttachment { kind, file_name, file, .. } = input;
    let format = formats::detect_format(&file.path, &file_name, kind)?;
    let attachment = Attachment {
        id: Uuid::now_v7(),
        kind,
        file_name,
        mime: format.mime.to_owned(),
        bytes: file.byte_count as i64,
        duration_sec: format.duration_sec,
        sha256: file.sha256,
    };
    let content_path =
        storage::store_content(&state.settings.data_directory, file.path, attachment.id)?;
    Ok((attachment, content_path))
}
