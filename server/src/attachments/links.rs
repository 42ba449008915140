//! Which records hold which attachments.

use std::collections::HashMap;

use sqlx::SqliteConnection;
use uuid::Uuid;

use super::model::{Attachment, UNATTACHED_LIFETIME};
use super::queries;
use crate::auth::Actor;
use crate::database::WriteTransaction;
use crate::error::{ApiError, ApiResult};
use crate::records::RecordReference;

const MAXIMUM_ATTACHMENTS_PER_RECORD: usize = 10;

/// Adds the actor's own uploads to `record`, and returns all of its attachments in order.
/// A refusal is a 422 for `field_name`.
pub async fn attach_to_record(
    transaction: &mut WriteTransaction,
    actor: &Actor,
    record: RecordReference,
    attachment_ids: &[Uuid],
    field_name: &str,
) -> ApiResult<Vec<Attachment>> {
    let mut attachments = list_for_record(transaction, record.id).await?;
    for &id in attachment_ids {
        if attachments.iter().any(|attachment| attachment.id == id) {
            continue;
        }
        if attachments.len() == MAXIMUM_ATTACHMENTS_PER_RECORD {
            let message = format!("Attach at most {MAXIMUM_ATTACHMENTS_PER_RECORD} files.");
            return Err(ApiError::invalid_field(field_name, message));
        }
        let attachment =
            queries::find_own_upload(transaction, actor, id).await?.ok_or_else(|| {
                ApiError::invalid_field(
                    field_name,
                    "A file is no longer available. Attach it again.",
                )
                .with_detail(format!("{field_name}: {id} is not an upload of the caller"))
            })?;
        queries::insert_link(transaction, record, attachments.len() as i64, id).await?;
        attachments.push(attachment);
    }
    Ok(attachments)
}

/// Removes every attachment from the record. Those that no other record holds expire in a week.
pub async fn detach_from_record(
    transaction: &mut WriteTransaction,
    record_id: Uuid,
) -> sqlx::Result<()> {
    let expires_at = transaction.now + UNATTACHED_LIFETIME;
    queries::delete_links(transaction, record_id, expires_at).await
}

pub async fn list_for_record(
    connection: &mut SqliteConnection,
    record_id: Uuid,
) -> sqlx::Result<Vec<Attachment>> {
    Ok(list_for_records(connection, &[record_id]).await?.remove(&record_id).unwrap_or_default())
}

/// Returns the attachments by record id, in one query. A record without any has no entry.
pub async fn list_for_records(
    connection: &mut SqliteConnection,
    record_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Vec<Attachment>>> {
    let mut attachments_by_record = HashMap::<Uuid, Vec<Attachment>>::new();
    for (record_id, attachment) in queries::list_linked(connection, record_ids).await? {
        attachments_by_record.entry(record_id).or_default().push(attachment);
    }
    Ok(attachments_by_record)
}
