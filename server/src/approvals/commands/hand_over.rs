//! Reassigns the approvals of a member who is being deactivated.

use uuid::Uuid;

use super::delegation::build_replacement;
use super::transition::apply_transition;
use crate::approvals::trail::{Transfer, TransferCause};
use crate::approvals::{policy, queries};
use crate::database::WriteTransaction;
use crate::error::ApiResult;

/// Gives each undecided step of `user_id` to `successor_id` or, where the successor may not decide
/// it, to the nearest manager, an admin or another approver. A step that nobody may take stays.
pub async fn hand_over_open_work(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    successor_id: Uuid,
) -> ApiResult<()> {
    let workspace_id = transaction.origin.workspace_id;
    let approver_ids = queries::list_approver_ids(transaction, workspace_id).await?;
    let mut candidate_ids = queries::list_superior_ids(transaction, workspace_id, user_id).await?;
    if approver_ids.contains(&successor_id) {
        candidate_ids.insert(0, successor_id);
    }
    candidate_ids.extend(approver_ids);

    for open_step in queries::list_open_steps(transaction, workspace_id, user_id).await? {
        let detail = queries::get_detail(transaction, open_step.approval_id).await?;
        let excluded_ids = policy::list_excluded_target_ids(&detail);
        let Some(&target_user_id) = candidate_ids.iter().find(|id| !excluded_ids.contains(id))
        else {
            continue;
        };
        let approval = &detail.approval;
        let cause = Some(TransferCause::Deactivation);
        let transfer = Transfer { source_user_id: user_id, target_user_id, cause };
        let (after, mut event) = build_replacement(approval, transfer);
        if open_step.step_number > approval.step_number {
            event.step_number = open_step.step_number;
            queries::upsert_step(transaction, approval.id, event.step_number, target_user_id)
                .await?;
        }
        apply_transition(transaction, approval, after, event).await?;
    }
    Ok(())
}
