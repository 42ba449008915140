use uuid::Uuid;

use super::detail::load_visible_detail;
use super::model::{DocumentAction, DocumentDetail, DocumentInput};
use super::queries;
use crate::audit::NewAuditEntry;
use crate::auth::Actor;
use crate::database::{IdempotentTransaction, IdempotentWrite, StoredResponse, WriteTransaction};
use crate::error::{ApiError, ApiResult};
use crate::members::Permission;
use crate::records::RecordType;
use crate::state::AppState;
use crate::{attachments, projects, search};

pub async fn create_document(
    state: &AppState,
    actor: &Actor,
    input: DocumentInput,
) -> ApiResult<StoredResponse> {
    actor.require_permission(Permission::ManageProjects)?;
    let operation = "create document".to_owned();
    match IdempotentWrite::begin(state, actor, &input.client_id, operation).await? {
        IdempotentWrite::Replayed(response) => Ok(response),
        IdempotentWrite::Started(transaction) => {
            save_document(transaction, actor, None, &input).await
        }
    }
}

pub async fn update_document(
    state: &AppState,
    actor: &Actor,
    id: Uuid,
    input: DocumentInput,
) -> ApiResult<StoredResponse> {
    let operation = format!("update document {id}");
    let mut transaction =
        match IdempotentWrite::begin(state, actor, &input.client_id, operation).await? {
            IdempotentWrite::Replayed(response) => return Ok(response),
            IdempotentWrite::Started(transaction) => transaction,
        };
    let current = load_for_action(&mut transaction, actor, id, DocumentAction::Edit).await?;
    if input.version != Some(current.document.version) {
        return Err(ApiError::version_conflict(
            "Someone else just changed this document.",
            &current,
        ));
    }
    save_document(transaction, actor, Some(&current), &input).await
}

pub async fn delete_document(state: &AppState, actor: &Actor, id: Uuid) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state, actor.to_origin()).await?;
    let DocumentDetail { document, attachment, .. } =
        load_for_action(&mut transaction, actor, id, DocumentAction::Delete).await?;
    let reference = RecordType::Document.with_id(id);
    let former_viewer_ids = queries::list_viewer_ids(&mut transaction, id).await?;
    queries::delete_document(&mut transaction, id).await?;
    attachments::detach_from_record(&mut transaction, id).await?;
    search::remove_record(&mut transaction, reference).await?;
    transaction.emit_record_changed(reference, former_viewer_ids);

    let audit_entry = NewAuditEntry::new(reference, "deleted")
        .with_label(document.title)
        .with_change("fileName", attachment.file_name, ())
        .with_change("sha256", attachment.sha256, ());
    transaction.commit(audit_entry).await
}

async fn load_for_action(
    transaction: &mut WriteTransaction,
    actor: &Actor,
    id: Uuid,
    action: DocumentAction,
) -> ApiResult<DocumentDetail> {
    let detail = load_visible_detail(transaction, actor, id).await?;
    if !detail.allowed_actions.contains(&action) {
        return Err(ApiError::not_permitted(format!("the caller may not change document {id}")));
    }
    Ok(detail)
}

/// Replaces the fields of `before`, or creates a document when there is none.
async fn save_document(
    mut transaction: IdempotentTransaction,
    actor: &Actor,
    before: Option<&DocumentDetail>,
    input: &DocumentInput,
) -> ApiResult<StoredResponse> {
    let old_document = before.map(|detail| &detail.document);
    let old_attachment = before.map(|detail| &detail.attachment);
    let (id, now) =
        (old_document.map_or_else(Uuid::now_v7, |document| document.id), transaction.now);
    let reference = RecordType::Document.with_id(id);
    let former_viewer_ids = queries::list_viewer_ids(&mut transaction, id).await?;
    if let Some(project_id) = input.project_id {
        projects::require_selectable_project(&mut transaction, actor, project_id).await?;
    }
    if old_attachment.is_none_or(|attachment| attachment.id != input.attachment_id) {
        attachments::detach_from_record(&mut transaction, id).await?;
        attachments::attach_to_record(
            &mut transaction,
            actor,
            reference,
            &[input.attachment_id],
            "attachmentId",
        )
        .await?;
    }
    queries::upsert_document(&mut transaction, actor, id, input, now).await?;
    let detail = load_visible_detail(&mut transaction, actor, id).await?;
    let attachment = &detail.attachment;
    search::index_record(&mut transaction, reference, &[&input.title, &attachment.file_name])
        .await?;
    transaction.emit_record_changed(reference, former_viewer_ids);

    let audit_entry =
        NewAuditEntry::new(reference, if before.is_some() { "updated" } else { "created" })
            .with_label(&*input.title)
            .with_change("title", old_document.map(|old| &old.title), &input.title)
            .with_change("projectId", old_document.and_then(|old| old.project_id), input.project_id)
            .with_change(
                "fileName",
                old_attachment.map(|old| &old.file_name),
                &attachment.file_name,
            )
            .with_change("sha256", old_attachment.map(|old| &old.sha256), &attachment.sha256);
    transaction.commit(audit_entry, &detail).await
}
