//! Due SLA alerts and automatic escalations. Each batch commits, so that other writes get a turn.

use super::{BATCH_SIZE, commands, queries, sla_alerts};
use crate::database::{Origin, WriteTransaction};
use crate::error::ApiResult;
use crate::state::AppState;

/// Alerts come first, so that after downtime the owner is told before the approval moves on.
pub async fn run_due_jobs(state: &AppState) -> ApiResult<()> {
    while alert_due_batch(state).await? > 0 || escalate_due_batch(state).await? > 0 {}
    Ok(())
}

/// Returns the number of approvals alerted.
async fn alert_due_batch(state: &AppState) -> ApiResult<usize> {
    let mut transaction = WriteTransaction::begin(state, Origin::maintenance()).await?;
    let now = transaction.now;
    let batch = queries::list_due_sla_alerts(&mut transaction, now, BATCH_SIZE).await?;
    for approval in &batch {
        transaction.origin = Origin::system(approval.workspace_id);
        sla_alerts::advance_sla_stage(&mut transaction, approval.id).await?;
    }
    transaction.commit_without_audit_entry().await?;
    Ok(batch.len())
}

/// Returns the number of approvals handled.
async fn escalate_due_batch(state: &AppState) -> ApiResult<usize> {
    let mut transaction = WriteTransaction::begin(state, Origin::maintenance()).await?;
    let now = transaction.now;
    let batch = queries::list_due_escalations(&mut transaction, now, BATCH_SIZE).await?;
    for approval in &batch {
        transaction.origin = Origin::system(approval.workspace_id);
        commands::escalate_overdue_approval(&mut transaction, approval.id).await?;
    }
    transaction.commit_without_audit_entry().await?;
    Ok(batch.len())
}
