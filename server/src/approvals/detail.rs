//! Loads one approval for one reader.

use sqlx::SqliteConnection;
use uuid::Uuid;

use super::model::{Approval, ApprovalDetail};
use super::{policy, queries};
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::members::{self, Permission};
use crate::records::{self, RecordType};

/// Fails with 404 outside the actor's workspace, and with 403 when they may not read it.
pub async fn require_visible(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
) -> ApiResult<()> {
    let visibility = queries::find_visibility(connection, actor, id).await?;
    records::require_visibility(RecordType::Approval.with_id(id), visibility)
}

pub async fn load_visible_detail(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
) -> ApiResult<ApprovalDetail> {
    require_visible(connection, actor, id).await?;
    Ok(load_detail(connection, actor, id).await?)
}

/// Does not check visibility: for the response to a write that was already authorized.
pub async fn load_detail(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
) -> sqlx::Result<ApprovalDetail> {
    let mut detail = queries::get_detail(connection, id).await?;
    let is_managed = is_managed_by(connection, actor, &detail.approval).await?;
    detail.allowed_actions = policy::list_allowed_actions(actor, &detail, is_managed);
    detail.excluded_escalation_ids = policy::list_excluded_target_ids(&detail);
    detail.excluded_reassignment_ids = policy::list_excluded_reassignment_ids(&detail);
    Ok(detail)
}

async fn is_managed_by(
    connection: &mut SqliteConnection,
    actor: &Actor,
    approval: &Approval,
) -> sqlx::Result<bool> {
    if actor.has_permission(Permission::ManageAllRecords) {
        return Ok(true);
    }
    if !actor.has_permission(Permission::ManageTeamRecords) {
        return Ok(false);
    }
    for user_id in approval.list_decider_ids().into_iter().chain([approval.requester_id]) {
        if members::is_team_member(connection, actor.workspace_id, actor.user_id, user_id).await? {
            return Ok(true);
        }
    }
    Ok(false)
}
