//! Loads one approval for one reader.

use sqlx::SqliteConnection;
use uuid::Uuid;

use super::model::ApprovalDetail;
use super::{policy, queries};
use crate::auth::Actor;
use crate::error::ApiResult;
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
    detail.allowed_actions = policy::list_allowed_actions(actor, &detail);
    Ok(detail)
}
