//! Request bodies and query parameters.

use garde::Validate;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::model::{TaskFields, TaskPriority, TaskStatus};
use crate::text::{ClientId, Comment, LongText, Reason, Title};
use crate::timestamp::Timestamp;

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TaskScope {
    #[default]
    Mine,
    Team,
}

#[derive(Clone, Copy, Default, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TaskState {
    #[default]
    Open,
    Completed,
    All,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct TaskListParameters {
    /// `mine` (the default) is assigned to the caller; `team` is every task that they may read.
    #[serde(default)]
    #[param(inline, required = false)]
    pub scope: TaskScope,
    /// Defaults to `open`.
    #[serde(default)]
    #[param(inline, required = false)]
    pub state: TaskState,
    /// Replaces `scope`.
    pub project_id: Option<Uuid>,
    /// Replaces `scope` and `projectId`.
    pub routine_id: Option<Uuid>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct TaskCountParameters {
    #[serde(default)]
    #[param(inline, required = false)]
    pub scope: TaskScope,
    /// The time on the caller's device.
    pub now: Timestamp,
    /// The last millisecond of the day on the caller's device.
    pub end_of_day: Timestamp,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct NewTask {
    /// Becomes the task's id.
    pub client_id: Uuid,
    #[garde(dive)]
    pub title: Title,
    #[garde(dive)]
    pub description: Option<LongText>,
    pub assignee_id: Uuid,
    pub project_id: Option<Uuid>,
    pub due_at: Option<Timestamp>,
    /// Defaults to `normal`.
    pub priority: Option<TaskPriority>,
    /// Defaults to `open`.
    pub status: Option<TaskStatus>,
    /// Required with status `blocked`, ignored otherwise.
    #[garde(dive)]
    pub blocked_reason: Option<Reason>,
    pub source_message_id: Option<Uuid>,
}

impl NewTask {
    pub fn to_fields(&self) -> TaskFields {
        let status = self.status.unwrap_or_default();
        let blocked_reason = self.blocked_reason.as_deref().map(str::to_owned);
        TaskFields {
            title: self.title.to_string(),
            description: self.description.as_deref().unwrap_or_default().to_owned(),
            assignee_id: self.assignee_id,
            project_id: self.project_id,
            due_at: self.due_at,
            priority: self.priority.unwrap_or_default(),
            status,
            blocked_reason: blocked_reason.filter(|_| status == TaskStatus::Blocked),
        }
    }
}

/// An absent field keeps its value. Null clears `projectId` and `dueAt`.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct TaskPatch {
    #[garde(dive)]
    pub client_id: ClientId,
    pub version: i64,
    #[garde(dive)]
    pub title: Option<Title>,
    #[garde(dive)]
    pub description: Option<LongText>,
    pub assignee_id: Option<Uuid>,
    #[serde(default, with = "serde_with::rust::double_option")]
    #[schema(value_type = Option<Uuid>)]
    pub project_id: Option<Option<Uuid>>,
    #[serde(default, with = "serde_with::rust::double_option")]
    #[schema(value_type = Option<Timestamp>)]
    pub due_at: Option<Option<Timestamp>>,
    pub priority: Option<TaskPriority>,
    pub status: Option<TaskStatus>,
    /// Required when the status becomes `blocked`, ignored with any other status.
    #[garde(dive)]
    pub blocked_reason: Option<Reason>,
}

impl TaskPatch {
    pub fn apply_to(&self, current: TaskFields) -> TaskFields {
        let status = self.status.unwrap_or(current.status);
        let blocked_reason =
            self.blocked_reason.as_deref().map(str::to_owned).or(current.blocked_reason);
        TaskFields {
            title: self.title.as_deref().map_or(current.title, str::to_owned),
            description: self.description.as_deref().map_or(current.description, str::to_owned),
            assignee_id: self.assignee_id.unwrap_or(current.assignee_id),
            project_id: self.project_id.unwrap_or(current.project_id),
            due_at: self.due_at.unwrap_or(current.due_at),
            priority: self.priority.unwrap_or(current.priority),
            status,
            blocked_reason: blocked_reason.filter(|_| status == TaskStatus::Blocked),
        }
    }
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct TaskDeletionInput {
    #[garde(dive)]
    pub client_id: ClientId,
    #[garde(skip)]
    pub version: i64,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct TaskCommentInput {
    #[garde(dive)]
    pub client_id: ClientId,
    #[garde(dive)]
    pub comment: Comment,
}
