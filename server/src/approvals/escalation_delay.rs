//! The workspace setting for how long an overdue approval waits before the system escalates it.

use std::ops::RangeInclusive;

use chrono::TimeDelta;

use super::queries;
use crate::audit::NewAuditEntry;
use crate::database::{Origin, WriteTransaction};
use crate::error::{ApiError, ApiResult};
use crate::records::RecordType;
use crate::state::AppState;
use crate::timestamp::Timestamp;
use crate::workspaces;

const DELAY_HOURS_RANGE: RangeInclusive<i64> = 1..=720;

/// The delay counts from `deadline`, or from now for a holder who receives an overdue approval.
pub async fn compute_escalation_time(
    transaction: &mut WriteTransaction,
    deadline: Timestamp,
) -> sqlx::Result<Timestamp> {
    let workspace_id = transaction.origin.workspace_id;
    let delay_hours = queries::get_escalation_delay_hours(transaction, workspace_id).await?;
    Ok(deadline.max(transaction.now) + TimeDelta::hours(delay_hours))
}

/// Also applies to the approvals that are already open.
pub async fn set_escalation_delay_hours(
    state: &AppState,
    origin: Origin,
    delay_hours: i64,
) -> ApiResult<()> {
    if !DELAY_HOURS_RANGE.contains(&delay_hours) {
        let (minimum, maximum) = DELAY_HOURS_RANGE.into_inner();
        let message = format!("Enter {minimum} to {maximum} hours.");
        return Err(ApiError::invalid_field("escalationDelayHours", message));
    }
    let mut transaction = WriteTransaction::begin(state, origin).await?;
    let workspace = workspaces::get_workspace(&mut transaction, origin.workspace_id).await?;
    let former_hours = queries::get_escalation_delay_hours(&mut transaction, workspace.id).await?;
    queries::update_escalation_delay_hours(&mut transaction, workspace.id, delay_hours).await?;
    let shift = TimeDelta::hours(delay_hours - former_hours);
    queries::shift_escalation_times(&mut transaction, workspace.id, shift).await?;
    let audit_entry = NewAuditEntry::new(RecordType::Workspace.with_id(workspace.id), "updated")
        .with_label(workspace.name)
        .with_change("escalationDelayHours", former_hours, delay_hours);
    transaction.commit(audit_entry).await
}
