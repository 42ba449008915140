use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::permissions::{PermissionSet, Role};
use crate::workspaces::Workspace;

/// A user, as an active member of one workspace.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    pub id: Uuid,
    pub name: String,
    pub email: String,
    #[schema(required)]
    pub title: Option<String>,
    /// The attachment that is the profile photo.
    #[schema(required)]
    pub photo_id: Option<Uuid>,
    #[schema(required)]
    pub team: Option<String>,
    pub role: Role,
    #[schema(required)]
    pub manager_id: Option<Uuid>,
    pub can_decide_approvals: bool,
}

#[derive(Serialize, ToSchema)]
pub struct Identity {
    pub user: Member,
    pub workspace: Workspace,
    pub role: Role,
    /// Those of the role, and those granted in addition.
    pub permissions: PermissionSet,
}
