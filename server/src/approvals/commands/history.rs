//! Stores one change of an approval: its row, its trail event and its audit entry.

use crate::approvals::escalation_delay::compute_escalation_time;
use crate::approvals::model::Approval;
use crate::approvals::queries;
use crate::approvals::trail::NewDecisionEvent;
use crate::attachments::{self, Attachment};
use crate::audit::{self, NewAuditEntry};
use crate::database::WriteTransaction;
use crate::timestamp::Timestamp;

/// Returns `after` as stored. Queues and inbox items are the caller's to update.
pub async fn record_change(
    transaction: &mut WriteTransaction,
    before: &Approval,
    mut after: Approval,
    event: &NewDecisionEvent<'_>,
) -> sqlx::Result<Approval> {
    after.escalates_at = schedule_escalation(transaction, before, &after).await?;
    queries::update_approval(transaction, &after).await?;
    queries::insert_event(transaction, after.id, event).await?;
    if after.step_number == before.step_number && after.owner_id != before.owner_id {
        queries::upsert_step(transaction, after.id, after.step_number, after.owner_id).await?;
    }
    if let Some(transfer) = event.transfer {
        queries::add_participant(transaction, after.id, transfer.target_user_id).await?;
    }
    let mut audit_entry = build_audit_entry(&after, event)
        .with_change("status", before.status, after.status)
        .with_change("ownerId", before.owner_id, after.owner_id)
        .with_change("escalatedToId", before.escalated_to_id, after.escalated_to_id)
        .with_change("stepNumber", before.step_number, after.step_number);
    if event.action.is_decision() {
        let attachments = attachments::list_for_record(transaction, after.id).await?;
        audit_entry = audit_entry.with_value("attachmentHashes", list_hashes(&attachments));
    }
    audit::append_entry(transaction, audit_entry).await?;
    Ok(after)
}

/// Each step is escalated at most once, and each new holder has the whole delay to decide.
async fn schedule_escalation(
    transaction: &mut WriteTransaction,
    before: &Approval,
    after: &Approval,
) -> sqlx::Result<Option<Timestamp>> {
    if !after.status.is_open() {
        return Ok(None);
    }
    let has_new_holder = after.get_holder_id() != before.get_holder_id();
    if after.step_number != before.step_number || (has_new_holder && after.escalates_at.is_some()) {
        return compute_escalation_time(transaction, after.deadline).await.map(Some);
    }
    Ok(after.escalates_at)
}

/// Returns `None` without attachments, which leaves the field out of the audit entry.
pub fn list_hashes(attachments: &[Attachment]) -> Option<Vec<&str>> {
    let hashes = attachments.iter().map(|attachment| attachment.sha256.as_str());
    (!attachments.is_empty()).then(|| hashes.collect())
}

/// Includes the amount, so that an export proves what was decided.
pub fn build_audit_entry(approval: &Approval, event: &NewDecisionEvent) -> NewAuditEntry {
    let audit_entry = NewAuditEntry::new(approval.to_reference(), event.action.to_audit_action())
        .with_label(approval.format_label())
        .with_value("amount", &approval.amount)
        .with_value("comment", event.comment);
    match event.transfer {
        Some(transfer) => audit_entry
            .with_change("approverId", transfer.source_user_id, transfer.target_user_id)
            .with_value("transferCause", transfer.cause),
        None => audit_entry,
    }
}
