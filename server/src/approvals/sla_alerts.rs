//! Tells an approval's deciders that it is at risk, and then that it is breached.

use uuid::Uuid;

use super::model::Approval;
use super::queries;
use crate::audit::{self, NewAuditEntry};
use crate::database::WriteTransaction;
use crate::inbox;
use crate::sla::{SlaDeadlines, SlaStage};

/// Alerts the next stage of an approval whose `sla_alert_at` has passed, and schedules the one after.
pub async fn advance_sla_stage(transaction: &mut WriteTransaction, id: Uuid) -> sqlx::Result<()> {
    let approval = queries::get_approval(transaction, id).await?;
    let stage = SlaStage::find_next(approval.alerted_sla_stage).unwrap_or(SlaStage::Breached);
    let deadlines = SlaDeadlines::from_deadline(approval.created_at, approval.deadline);
    let next_alert_time = deadlines.find_next_alert_time(Some(stage));
    queries::update_sla_stage(transaction, id, stage, next_alert_time).await?;
    alert_deciders(transaction, &approval, stage).await?;
    let audit_entry = NewAuditEntry::new(approval.to_reference(), stage.to_audit_action())
        .with_label(approval.format_label());
    audit::append_entry(transaction, audit_entry).await
}

/// Skips the deciders who were already alerted to `stage`.
pub async fn alert_deciders(
    transaction: &mut WriteTransaction,
    approval: &Approval,
    stage: SlaStage,
) -> sqlx::Result<()> {
    let user_ids = queries::mark_deciders_alerted(transaction, approval.id, stage).await?;
    let cause = stage.to_inbox_reason().into();
    inbox::notify_users(transaction, &user_ids, &approval.to_inbox_target(), cause).await
}
