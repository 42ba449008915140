use uuid::Uuid;

use super::change::apply_change;
use super::guards::load_for_action;
use crate::auth::Actor;
use crate::database::{IdempotentWrite, StoredResponse};
use crate::error::ApiResult;
use crate::members;
use crate::requests::detail::load_detail;
use crate::requests::input::RequestTransitionInput;
use crate::requests::model::{
    NewRequestEvent, RequestEventAction, RequestStatus, RequestTransition, ServiceRequest,
};
use crate::state::AppState;
use crate::timestamp::Timestamp;

pub async fn transition_request(
    state: &AppState,
    actor: &Actor,
    id: Uuid,
    input: RequestTransitionInput,
) -> ApiResult<StoredResponse> {
    let operation = format!("transition {id}");
    let mut transaction =
        match IdempotentWrite::begin(state, actor, &input.client_id, operation).await? {
            IdempotentWrite::Replayed(response) => return Ok(response),
            IdempotentWrite::Started(transaction) => transaction,
        };
    let now = transaction.now;
    let before =
        load_for_action(&mut transaction, actor, id, input.action.into(), Some(input.version))
            .await?;

    let assignee_id = match (input.action, before.assignee_id) {
        (RequestTransition::Reopen, Some(former_assignee_id)) => {
            let active_member =
                members::find_member(&mut transaction, actor.workspace_id, former_assignee_id);
            active_member.await?.map(|member| member.id)
        }
        (RequestTransition::Reopen | RequestTransition::Cancel, assignee_id) => assignee_id,
        _ => Some(actor.user_id),
    };
    let assigned = ServiceRequest { assignee_id, ..before.clone() };
    let (after, action) = compute_next_state(assigned, input.action, now);
    let comment = input.comment.as_deref().filter(|comment| !comment.is_empty());
    let event = NewRequestEvent { action, comment };
    let audit_entry = apply_change(&mut transaction, &before, after, event).await?;

    let detail = load_detail(&mut transaction, actor, id, now).await?;
    transaction.commit(audit_entry, &detail).await
}

/// Every transition but `Take` and `WaitForRequester` ends a pause.
fn compute_next_state(
    request: ServiceRequest,
    transition: RequestTransition,
    now: Timestamp,
) -> (ServiceRequest, RequestEventAction) {
    use {RequestEventAction as Event, RequestStatus as Status, RequestTransition as Transition};

    let (status, action) = match transition {
        Transition::Take if request.status == Status::Submitted => (Status::InReview, Event::Taken),
        Transition::Take => (request.status, Event::Taken),
        Transition::StartReview => (Status::InReview, Event::ReviewStarted),
        Transition::StartWork => (Status::InProgress, Event::WorkStarted),
        Transition::WaitForRequester => (request.status, Event::Paused),
        Transition::Resume => (request.status, Event::Resumed),
        Transition::Resolve => (Status::Resolved, Event::Resolved),
        Transition::Reject => (Status::Rejected, Event::Rejected),
        Transition::Cancel => (Status::Cancelled, Event::Cancelled),
        Transition::Reopen if request.assignee_id.is_none() => (Status::Submitted, Event::Reopened),
        Transition::Reopen => (Status::InProgress, Event::Reopened),
    };
    let sla_paused_at = match transition {
        Transition::Take => request.sla_paused_at,
        Transition::WaitForRequester => Some(now),
        _ => None,
    };
    let closed_at = (!status.is_open()).then_some(now);
    (ServiceRequest { status, sla_paused_at, closed_at, ..request }, action)
}
