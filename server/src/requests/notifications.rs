//! Who is told about a request, and when their inbox items end.

use sqlx::SqliteConnection;
use uuid::Uuid;

use super::model::{NewRequestEvent, RequestEventAction, RequestStatus, ServiceRequest};
use super::queries;
use crate::database::WriteTransaction;
use crate::inbox::{self, InboxCause, InboxReason};
use crate::members;

/// Notifies `user_ids`, and lets them read the request from now on.
pub async fn notify_users(
    transaction: &mut WriteTransaction,
    request: &ServiceRequest,
    user_ids: &[Uuid],
    cause: InboxCause,
) -> sqlx::Result<()> {
    queries::add_participants(transaction, request.id, user_ids).await?;
    inbox::notify_users(transaction, user_ids, &request.to_inbox_target(), cause).await
}

/// Tells the assignee, else the assigned team, that the request is theirs to handle.
pub async fn notify_handlers(
    transaction: &mut WriteTransaction,
    request: &ServiceRequest,
) -> sqlx::Result<()> {
    let handler_ids = list_handler_ids(transaction, request).await?;
    let cause = InboxReason::Assigned.with_context(&request.type_name);
    notify_users(transaction, request, &handler_ids, cause).await
}

/// Returns the requester's manager, and the assignee or else the assigned team.
pub async fn list_sla_recipient_ids(
    connection: &mut SqliteConnection,
    request: &ServiceRequest,
) -> sqlx::Result<Vec<Uuid>> {
    let (workspace_id, requester_id) = (request.workspace_id, request.requester_id);
    let mut user_ids =
        members::list_responsible_manager_ids(connection, workspace_id, requester_id).await?;
    user_ids.extend(list_handler_ids(connection, request).await?);
    Ok(user_ids)
}

async fn list_handler_ids(
    connection: &mut SqliteConnection,
    request: &ServiceRequest,
) -> sqlx::Result<Vec<Uuid>> {
    match request.assignee_id {
        Some(assignee_id) => Ok(vec![assignee_id]),
        None => queries::list_team_or_admin_ids(connection, request).await,
    }
}

/// Resolves the inbox causes that a change ended, and raises those that it began.
pub async fn notify_of_change(
    transaction: &mut WriteTransaction,
    before: &ServiceRequest,
    after: &ServiceRequest,
    event: &NewRequestEvent<'_>,
) -> sqlx::Result<()> {
    let has_new_handler = before.assignee_id != after.assignee_id || !before.status.is_open();
    if !after.status.is_open() || !before.status.is_open() {
        inbox::resolve_target(transaction, after.id).await?;
    } else {
        resolve_ended_causes(transaction, before, after).await?;
    }
    if before.find_sla_stop_time() != after.find_sla_stop_time() {
        inbox::update_target(transaction, &after.to_inbox_target()).await?;
    }

    let mut updated_user_ids = vec![after.requester_id];
    if after.status.is_open() && has_new_handler {
        notify_handlers(transaction, after).await?;
    } else {
        updated_user_ids.extend(after.assignee_id);
    }
    let cause = InboxReason::Updated.with_context(&describe_change(after, event));
    notify_users(transaction, after, &updated_user_ids, cause).await
}

async fn resolve_ended_causes(
    transaction: &mut WriteTransaction,
    before: &ServiceRequest,
    after: &ServiceRequest,
) -> sqlx::Result<()> {
    let has_resumed = before.sla_paused_at.is_some() && after.sla_paused_at.is_none();
    let was_reassigned = before.assignee_id != after.assignee_id;
    if !has_resumed && !was_reassigned {
        return Ok(());
    }
    let sla_recipient_ids = list_sla_recipient_ids(transaction, after).await?;
    inbox::resolve_causes(transaction, after.id, |user_id, reason| match reason {
        InboxReason::Updated => has_resumed && user_id == after.requester_id,
        InboxReason::Assigned => was_reassigned,
        _ => was_reassigned && !sla_recipient_ids.contains(&user_id),
    })
    .await
}

/// Returns the line that the inbox row shows.
fn describe_change(request: &ServiceRequest, event: &NewRequestEvent) -> String {
    let comment = event.comment.unwrap_or_default();
    match event.action {
        RequestEventAction::Commented => comment.to_owned(),
        RequestEventAction::Paused => format!("Waiting for your reply: {comment}"),
        RequestEventAction::Resumed => "No longer waiting for your reply".to_owned(),
        RequestEventAction::Taken | RequestEventAction::Assigned => {
            format!("{} is handling this", request.assignee_name.as_deref().unwrap_or_default())
        }
        _ => describe_status(request.status).to_owned(),
    }
}

pub fn describe_status(status: RequestStatus) -> &'static str {
    match status {
        RequestStatus::Submitted => "Submitted",
        RequestStatus::InReview => "In review",
        RequestStatus::InProgress => "In progress",
        RequestStatus::Resolved => "Resolved",
        RequestStatus::Rejected => "Rejected",
        RequestStatus::Cancelled => "Cancelled",
    }
}
