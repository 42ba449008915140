//! Who may change the projects and routines of an owner. Reading is the view `owner_viewers`.

use sqlx::SqliteConnection;
use uuid::Uuid;

use super::queries;
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::members::{self, Permission};

pub async fn can_manage_owner(
    connection: &mut SqliteConnection,
    actor: &Actor,
    owner_id: Uuid,
) -> sqlx::Result<bool> {
    Ok(actor.has_permission(Permission::ManageProjects)
        && (actor.has_permission(Permission::ManageAllRecords)
            || members::is_team_member(connection, actor.workspace_id, actor.user_id, owner_id)
                .await?))
}

/// Fails, naming `ownerId`, unless it is an active member whose records the actor manages.
pub async fn require_manageable_owner(
    connection: &mut SqliteConnection,
    actor: &Actor,
    owner_id: Uuid,
) -> ApiResult<()> {
    let is_active = members::find_member(connection, actor.workspace_id, owner_id).await?.is_some();
    if !is_active || !can_manage_owner(connection, actor, owner_id).await? {
        return Err(ApiError::invalid_field("ownerId", "Choose someone in your team.")
            .with_detail(format!(
                "ownerId: user {owner_id} is not an active member that the caller manages"
            )));
    }
    Ok(())
}

/// Fails, naming `projectId`, unless the actor may read the project or has a task in it.
pub async fn require_selectable_project(
    connection: &mut SqliteConnection,
    actor: &Actor,
    project_id: Uuid,
) -> ApiResult<()> {
    if !queries::is_selectable(connection, actor, project_id).await? {
        return Err(ApiError::invalid_field("projectId", "Choose one of your projects.")
            .with_detail(format!("projectId: project {project_id} is not selectable")));
    }
    Ok(())
}
