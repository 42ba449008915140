//! Alerts each SLA stage of a request once. The stage is stored with its inbox items, so a
//! restart neither repeats nor loses an alert.

use super::model::ServiceRequest;
use super::{notifications, queries};
use crate::audit;
use crate::database::{Origin, WriteTransaction};
use crate::error::ApiResult;
use crate::sla::SlaStage;
use crate::state::AppState;

/// Other writes wait for at most one batch.
const BATCH_SIZE: i64 = 50;

pub async fn run_due_jobs(state: &AppState) -> ApiResult<()> {
    while has_due_alerts(state).await? {
        let mut transaction = WriteTransaction::begin(state, Origin::maintenance()).await?;
        let now = transaction.now;
        for request in queries::list_due_for_alert(&mut transaction, now, BATCH_SIZE).await? {
            transaction.origin = Origin::system(request.workspace_id);
            alert_next_stage(&mut transaction, request).await?;
        }
        transaction.commit_without_audit_entry().await?;
    }
    Ok(())
}

/// Uses a reader, so that a tick with nothing due does not take the write connection.
async fn has_due_alerts(state: &AppState) -> ApiResult<bool> {
    let mut reader = state.database.acquire_reader().await?;
    Ok(!queries::list_due_for_alert(&mut reader, state.clock.now(), 1).await?.is_empty())
}

/// Emits no `record:changed`: clients derive the stage from the SLA times, which do not change.
async fn alert_next_stage(
    transaction: &mut WriteTransaction,
    mut request: ServiceRequest,
) -> ApiResult<()> {
    let stage = SlaStage::find_next(request.sla_alerted_stage).unwrap_or(SlaStage::Breached);
    request.sla_alerted_stage = Some(stage);
    queries::update_alert_state(transaction, &request).await?;

    let recipient_ids = notifications::list_sla_recipient_ids(transaction, &request).await?;
    let cause = stage.to_inbox_reason().into();
    notifications::notify_users(transaction, &request, &recipient_ids, cause).await?;

    let audit_entry = request.build_audit_entry(stage.to_audit_action());
    audit::append_entry(transaction, audit_entry).await?;
    Ok(())
}
