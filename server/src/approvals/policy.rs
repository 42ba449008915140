//! Who may do what to an approval that they can read. Reading is the view `visible_approvals`.

use uuid::Uuid;

use super::model::{ApprovalAction, ApprovalDetail, ApprovalStatus};
use crate::auth::Actor;
use crate::members::Permission;

/// `is_managed` says whether the approval is among those that `actor` manages.
pub fn list_allowed_actions(
    actor: &Actor,
    detail: &ApprovalDetail,
    is_managed: bool,
) -> Vec<ApprovalAction> {
    let approval = &detail.approval;
    let is_open = approval.status.is_open();
    let is_requester = approval.requester_id == actor.user_id;
    let is_decider = approval.list_decider_ids().contains(&actor.user_id);
    let can_decide = is_decider && actor.has_permission(Permission::DecideApprovals);
    let is_current_holder = approval.get_holder_id() == actor.user_id;
    let is_involved = is_requester
        || is_decider
        || detail.steps.iter().any(|step| step.approver_id == actor.user_id);
    let awaits_revision =
        approval.status == ApprovalStatus::ChangesRequested && detail.next_approval_id.is_none();
    [
        (ApprovalAction::Decide, can_decide),
        (ApprovalAction::Escalate, can_decide && is_current_holder),
        (ApprovalAction::Reassign, is_open && is_managed),
        (
            ApprovalAction::Comment,
            is_open && (is_involved || actor.has_permission(Permission::ManageTeamRecords)),
        ),
        (ApprovalAction::Withdraw, is_open && is_requester),
        (ApprovalAction::Resubmit, awaits_revision && is_requester),
    ]
    .into_iter()
    .filter_map(|(action, is_allowed)| is_allowed.then_some(action))
    .collect()
}

/// Returns who cannot receive the current step: nobody decides their own request or two steps,
/// and those who hold it already have it.
pub fn list_excluded_target_ids(detail: &ApprovalDetail) -> Vec<Uuid> {
    let approver_ids = detail.steps.iter().map(|step| step.approver_id);
    approver_ids
        .chain([detail.approval.requester_id])
        .chain(detail.approval.escalated_to_id)
        .collect()
}

/// A reassignment may also end an escalation, by leaving the step to its owner or to its target.
pub fn list_excluded_reassignment_ids(detail: &ApprovalDetail) -> Vec<Uuid> {
    let mut excluded_ids = list_excluded_target_ids(detail);
    if detail.approval.status == ApprovalStatus::Escalated {
        let decider_ids = detail.approval.list_decider_ids();
        excluded_ids.retain(|id| !decider_ids.contains(id));
    }
    excluded_ids
}
