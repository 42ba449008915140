//! Removes uploads that no record holds.

use super::{queries, storage};
use crate::audit::{self, NewAuditEntry};
use crate::database::{Origin, WriteTransaction};
use crate::error::ApiResult;
use crate::records::RecordType;
use crate::state::AppState;

const BATCH_SIZE: i64 = 200;

pub async fn run_due_jobs(state: &AppState) -> ApiResult<()> {
    while queries::has_expired(&mut *state.database.acquire_reader().await?, state.clock.now())
        .await?
    {
        remove_expired_batch(state).await?;
    }
    Ok(storage::remove_abandoned_uploads(&state.settings.data_directory).await?)
}

async fn remove_expired_batch(state: &AppState) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state, Origin::maintenance()).await?;
    let now = transaction.now;
    let removed = queries::delete_expired(&mut transaction, now, BATCH_SIZE).await?;
    for &(workspace_id, id) in &removed {
        transaction.origin = Origin::system(workspace_id);
        let entry = NewAuditEntry::new(RecordType::Attachment.with_id(id), "deleted");
        audit::append_entry(&mut transaction, entry).await?;
    }
    transaction.commit_without_audit_entry().await?;
    // Files go after their rows, so that no row is ever without its file.
    for (_, id) in removed {
        storage::remove_content(&state.settings.data_directory, id).await?;
    }
    Ok(())
}
