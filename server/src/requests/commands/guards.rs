//! The checks that the commands share.

use serde_json::json;
use uuid::Uuid;

use crate::auth::Actor;
use crate::database::WriteTransaction;
use crate::error::{ApiError, ApiResult};
use crate::requests::detail::{load_detail, require_visible};
use crate::requests::model::{RequestAction, RequestStatus, ServiceRequest};
use crate::requests::notifications::describe_status;

/// Loads a request for `action`. A closed or changed request is a 409 before it is a 403, so
/// that the loser of a race learns what happened.
pub async fn load_for_action(
    transaction: &mut WriteTransaction,
    actor: &Actor,
    id: Uuid,
    action: RequestAction,
    expected_version: Option<i64>,
) -> ApiResult<ServiceRequest> {
    let now = transaction.now;
    require_visible(transaction, actor, id).await?;
    let detail = load_detail(transaction, actor, id, now).await?;
    let request = &detail.request;
    if expected_version.is_some_and(|version| version != request.version)
        || (!request.status.is_open() && action != RequestAction::Reopen)
    {
        return Err(ApiError::version_conflict(describe_conflict(request.status), &detail));
    }
    if !detail.allowed_actions.contains(&action) {
        return Err(ApiError::not_permitted(format!(
            "action {} is not allowed on request {id}",
            json!(action)
        )));
    }
    Ok(detail.request)
}

fn describe_conflict(status: RequestStatus) -> String {
    if status.is_open() {
        return "Someone just changed this request. Check it and try again.".to_owned();
    }
    format!("This request was already {}.", describe_status(status).to_lowercase())
}
