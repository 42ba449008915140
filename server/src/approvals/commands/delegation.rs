//! Moves approvals from absent approvers to their delegates.

use uuid::Uuid;

use super::history::record_change;
use super::transition::apply_transition;
use crate::absences;
use crate::approvals::model::Approval;
use crate::approvals::trail::{DecisionEventAction, NewDecisionEvent, Transfer, TransferCause};
use crate::approvals::{BATCH_SIZE, policy, queries};
use crate::database::{Origin, WriteTransaction};
use crate::error::ApiResult;
use crate::state::AppState;

/// Offers the approvals that wait for `user_id`, whose absence has begun, to their delegate.
pub async fn delegate_open_approvals(
    state: &AppState,
    workspace_id: Uuid,
    user_id: Uuid,
) -> ApiResult<()> {
    let mut reader = state.database.acquire_reader().await?;
    let ids = queries::list_queued_ids(&mut reader, workspace_id, user_id).await?;
    drop(reader);
    for batch in ids.chunks(BATCH_SIZE.into()) {
        let mut transaction = WriteTransaction::begin(state, Origin::system(workspace_id)).await?;
        for &id in batch {
            let approval = queries::get_approval(&mut transaction, id).await?;
            if let Some(transfer) = find_delegation(&mut transaction, &approval).await? {
                let (after, event) = build_replacement(&approval, transfer);
                apply_transition(&mut transaction, &approval, after, event).await?;
            }
        }
        transaction.commit_without_audit_entry().await?;
    }
    Ok(())
}

/// Replaces each absent decider whose delegate may decide `approval`, acting as the system.
pub async fn delegate_absent_deciders(
    transaction: &mut WriteTransaction,
    mut approval: Approval,
) -> sqlx::Result<Approval> {
    let origin = transaction.origin;
    transaction.origin = Origin::system(origin.workspace_id);
    while let Some(transfer) = find_delegation(transaction, &approval).await? {
        let (after, event) = build_replacement(&approval, transfer);
        approval = record_change(transaction, &approval, after, &event).await?;
    }
    transaction.origin = origin;
    Ok(approval)
}

async fn find_delegation(
    transaction: &mut WriteTransaction,
    approval: &Approval,
) -> sqlx::Result<Option<Transfer>> {
    for decider_id in approval.list_decider_ids() {
        let Some(delegate_id) = absences::find_present_delegate(transaction, decider_id).await?
        else {
            continue;
        };
        let detail = queries::get_detail(transaction, approval.id).await?;
        if !policy::list_excluded_target_ids(&detail).contains(&delegate_id) {
            return Ok(Some(Transfer {
                source_user_id: decider_id,
                target_user_id: delegate_id,
                cause: Some(TransferCause::Absence),
            }));
        }
    }
    Ok(None)
}

/// Returns `approval` with the transfer's target as owner or escalation target, whichever its
/// source was, and the event for the trail.
pub fn build_replacement(
    approval: &Approval,
    transfer: Transfer,
) -> (Approval, NewDecisionEvent<'static>) {
    let replace_id = |id| if id == transfer.source_user_id { transfer.target_user_id } else { id };
    let after = Approval {
        owner_id: replace_id(approval.owner_id),
        escalated_to_id: approval.escalated_to_id.map(replace_id),
        ..approval.clone()
    };
    let event = NewDecisionEvent::new(approval, DecisionEventAction::Reassigned);
    (after, event.with_transfer(transfer))
}
