//! The checks that the commands share.

use serde_json::json;
use sqlx::SqliteConnection;
use uuid::Uuid;

use crate::approvals::detail::load_visible_detail;
use crate::approvals::model::{ApprovalAction, ApprovalDetail, ApprovalStatus};
use crate::approvals::queries;
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::members;

/// Loads an approval for `action`. A closed or changed approval is a 409 before it is a 403, so
/// that the loser of a race learns who won it.
pub async fn load_for_action(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
    action: ApprovalAction,
    expected_version: Option<i64>,
) -> ApiResult<ApprovalDetail> {
    let detail = load_visible_detail(connection, actor, id).await?;
    let approval = &detail.approval;
    if !approval.status.is_open()
        || expected_version.is_some_and(|version| version != approval.version)
    {
        let actor_name = queries::find_last_actor_name(connection, id).await?;
        let message =
            describe_conflict(actor_name.as_deref().unwrap_or("Countersign"), approval.status);
        return Err(ApiError::version_conflict(message, &detail));
    }
    if !detail.allowed_actions.contains(&action) {
        return Err(ApiError::not_permitted(format!(
            "action {} is not allowed on approval {id}",
            json!(action)
        )));
    }
    Ok(detail)
}

fn describe_conflict(actor_name: &str, status: ApprovalStatus) -> String {
    match status {
        ApprovalStatus::Approved => format!("{actor_name} already approved this."),
        ApprovalStatus::Rejected => format!("{actor_name} already rejected this."),
        ApprovalStatus::ChangesRequested => format!("{actor_name} already requested changes."),
        ApprovalStatus::Withdrawn => format!("{actor_name} withdrew this."),
        ApprovalStatus::Pending | ApprovalStatus::Escalated => {
            format!("{actor_name} just changed this approval. Check it and try again.")
        }
    }
}

/// Fails, naming `field`, unless `user_id` is an active member who may decide approvals.
pub async fn require_approver(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    user_id: Uuid,
    field: &str,
) -> ApiResult<()> {
    match members::find_member(connection, workspace_id, user_id).await? {
        Some(member) if member.can_decide_approvals => Ok(()),
        _ => {
            Err(ApiError::invalid_field(field, "Choose someone who can approve in this workspace.")
                .with_detail(format!("{field}: user {user_id} is not an active approver")))
        }
    }
}

/// Fails unless `target_user_id` is an approver who is not among `excluded_ids`.
pub async fn require_transfer_target(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    target_user_id: Uuid,
    excluded_ids: &[Uuid],
) -> ApiResult<()> {
    require_approver(connection, workspace_id, target_user_id, "targetUserId").await?;
    if excluded_ids.contains(&target_user_id) {
        return Err(ApiError::invalid_field(
            "targetUserId",
            "This person is already part of this approval.",
        ));
    }
    Ok(())
}
