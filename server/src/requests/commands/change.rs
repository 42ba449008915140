//! Stores a change of state together with everything that follows from it.

use crate::audit::NewAuditEntry;
use crate::database::WriteTransaction;
use crate::error::ApiResult;
use crate::requests::model::{NewRequestEvent, ServiceRequest};
use crate::requests::{notifications, queries};
use crate::sla;

/// Writes `after`, its SLA times, the timeline event and the inbox items; returns the audit entry.
pub async fn apply_change(
    transaction: &mut WriteTransaction,
    before: &ServiceRequest,
    mut after: ServiceRequest,
    event: NewRequestEvent<'_>,
) -> ApiResult<NewAuditEntry> {
    if let Some(stopped_at) = before.find_sla_stop_time()
        && after.find_sla_stop_time() != Some(stopped_at)
    {
        let calendar = sla::load_calendar(transaction, before.workspace_id).await?;
        let deadlines =
            before.get_deadlines().exclude_pause(&calendar, stopped_at, transaction.now);
        (after.sla_risk_at, after.sla_due_at) = (deadlines.risk_at, deadlines.due_at);
    }
    let mut former_viewer_ids = Vec::new();
    if before.assignee_id != after.assignee_id {
        former_viewer_ids = queries::list_viewer_ids(transaction, after.id).await?;
        queries::add_participants(transaction, after.id, after.assignee_id.as_slice()).await?;
    }
    queries::update_request(transaction, &after).await?;
    let after = queries::get_request(transaction, after.id).await?;

    let audit_entry = record_event(transaction, before, &after, event).await?;
    transaction.emit_record_changed(after.to_reference(), former_viewer_ids);
    Ok(audit_entry)
}

/// Adds `event` to the timeline and notifies about it; returns the audit entry.
pub async fn record_event(
    transaction: &mut WriteTransaction,
    before: &ServiceRequest,
    after: &ServiceRequest,
    event: NewRequestEvent<'_>,
) -> sqlx::Result<NewAuditEntry> {
    queries::insert_event(transaction, after, &event).await?;
    notifications::notify_of_change(transaction, before, after, &event).await?;
    Ok(after
        .build_audit_entry(event.action.to_audit_action())
        .with_value("comment", event.comment)
        .with_change("status", before.status, after.status)
        .with_change("assigneeId", before.assignee_id, after.assignee_id)
        .with_change("slaPausedAt", before.sla_paused_at, after.sla_paused_at)
        .with_change("slaDueAt", before.sla_due_at, after.sla_due_at))
}
