//! Who may do what to a request that they can read. Reading is the view `visible_requests`.

use super::model::{RequestAction, RequestStatus, ServiceRequest};
use crate::auth::Actor;
use crate::members::Permission;

pub fn list_allowed_actions(
    actor: &Actor,
    actor_team: Option<&str>,
    request: &ServiceRequest,
) -> Vec<RequestAction> {
    let status = request.status;
    let is_requester = request.requester_id == actor.user_id;
    if !status.is_open() {
        let can_reopen = is_requester && status == RequestStatus::Resolved;
        return can_reopen.then_some(RequestAction::Reopen).into_iter().collect();
    }
    let is_assignee = request.assignee_id == Some(actor.user_id);
    let is_in_team = actor_team.is_some() && actor_team == request.assigned_team.as_deref();
    let is_handler =
        is_assignee || is_in_team || actor.has_permission(Permission::ManageAllRecords);
    // Moving an unassigned request takes it; a colleague's request must be taken first.
    let can_move = is_assignee || (is_handler && request.assignee_id.is_none());
    let is_paused = request.sla_paused_at.is_some();
    [
        (RequestAction::Take, is_handler && !is_assignee),
        (RequestAction::Assign, is_handler),
        (RequestAction::StartReview, can_move && status != RequestStatus::InReview),
        (RequestAction::StartWork, can_move && status != RequestStatus::InProgress),
        (RequestAction::WaitForRequester, is_assignee && !is_requester && !is_paused),
        (RequestAction::Resume, is_assignee && is_paused),
        (RequestAction::Resolve, can_move),
        (RequestAction::Reject, can_move),
        (
            RequestAction::Comment,
            is_requester || is_handler || actor.has_permission(Permission::ManageTeamRecords),
        ),
        (RequestAction::Cancel, is_requester),
    ]
    .into_iter()
    .filter_map(|(action, is_allowed)| is_allowed.then_some(action))
    .collect()
}
