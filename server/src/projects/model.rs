use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::text::{ClientId, LongText, Title};
use crate::timestamp::Timestamp;

#[derive(Clone, Copy, Default, Deserialize, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ProjectStatus {
    #[default]
    Active,
    OnHold,
    Completed,
}

/// The counts cover all its tasks but cancelled ones, whether or not the caller may read them.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Project {
    pub id: Uuid,
    pub name: String,
    pub description: String,
    pub owner_id: Uuid,
    pub owner_name: String,
    pub status: ProjectStatus,
    pub task_count: i64,
    pub done_count: i64,
    pub blocked_count: i64,
    pub overdue_count: i64,
    pub version: i64,
    pub created_at: Timestamp,
    #[serde(skip)]
    pub status_rank: i64,
}

#[derive(PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ProjectAction {
    Edit,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProjectDetail {
    #[serde(flatten)]
    pub project: Project,
    pub allowed_actions: Vec<ProjectAction>,
}

/// What a member who may not read a project, but has a task in it, learns of it.
#[derive(Serialize, ToSchema)]
pub struct SelectableProject {
    pub id: Uuid,
    pub name: String,
    pub status: ProjectStatus,
    #[serde(skip)]
    pub status_rank: i64,
}

/// The position of a project in a list: (`status_rank`, `name`, `id`).
pub type ProjectCursor = (i64, String, Uuid);

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct ProjectInput {
    #[garde(dive)]
    pub client_id: ClientId,
    /// Required to edit a project: the version that was read.
    #[garde(skip)]
    pub version: Option<i64>,
    #[garde(dive)]
    pub name: Title,
    #[garde(dive)]
    #[serde(default)]
    pub description: LongText,
    /// Someone who may read projects: in the caller's team, unless the caller is an admin.
    #[garde(skip)]
    pub owner_id: Uuid,
    #[garde(skip)]
    #[serde(default)]
    pub status: ProjectStatus,
}
