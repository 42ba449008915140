use uuid::Uuid;

use super::change::apply_change;
use super::guards::load_for_action;
use crate::audit::{self, NewAuditEntry};
use crate::auth::Actor;
use crate::database::{IdempotentWrite, StoredResponse, WriteTransaction};
use crate::error::{ApiError, ApiResult};
use crate::members;
use crate::requests::detail::load_detail;
use crate::requests::input::RequestAssignmentInput;
use crate::requests::model::{NewRequestEvent, RequestAction, RequestEventAction, ServiceRequest};
use crate::requests::queries;
use crate::state::AppState;

pub async fn assign_request(
    state: &AppState,
    actor: &Actor,
    id: Uuid,
    input: RequestAssignmentInput,
) -> ApiResult<StoredResponse> {
    let mut transaction =
        match IdempotentWrite::begin(state, actor, &input.client_id, format!("assign {id}")).await?
        {
            IdempotentWrite::Replayed(response) => return Ok(response),
            IdempotentWrite::Started(transaction) => transaction,
        };
    let (assignee_id, now) = (input.assignee_id, transaction.now);
    let before =
        load_for_action(&mut transaction, actor, id, RequestAction::Assign, Some(input.version))
            .await?;
    if members::find_member(&mut transaction, actor.workspace_id, assignee_id).await?.is_none() {
        return Err(ApiError::invalid_field("assigneeId", "Choose someone in this workspace.")
            .with_detail(format!("assigneeId: user {assignee_id} is not an active member")));
    }
    if before.assignee_id == Some(assignee_id) {
        return Err(ApiError::invalid_field("assigneeId", "This person already has this request."));
    }
    let audit_entry = change_assignee(&mut transaction, &before, assignee_id).await?;

    let detail = load_detail(&mut transaction, actor, id, now).await?;
    transaction.commit(audit_entry, &detail).await
}

/// Assigns the open requests of `user_id` to `successor_id`. Does not commit.
pub async fn hand_over_open_work(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    successor_id: Uuid,
) -> ApiResult<()> {
    let workspace_id = transaction.origin.workspace_id;
    for request in queries::list_all_by_assignee(transaction, workspace_id, user_id).await? {
        let audit_entry = change_assignee(transaction, &request, successor_id).await?;
        audit::append_entry(transaction, audit_entry).await?;
    }
    Ok(())
}

async fn change_assignee(
    transaction: &mut WriteTransaction,
    before: &ServiceRequest,
    assignee_id: Uuid,
) -> ApiResult<NewAuditEntry> {
    let after = ServiceRequest { assignee_id: Some(assignee_id), ..before.clone() };
    let event = NewRequestEvent { action: RequestEventAction::Assigned, comment: None };
    apply_change(transaction, before, after, event).await
}
