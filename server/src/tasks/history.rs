//! The history of a task's field changes.

use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::TaskRecord;
use crate::timestamp::Timestamp;

#[derive(Clone, Copy, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum TaskEventAction {
    Created,
    Updated,
    Deleted,
}

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum TaskFieldName {
    Title,
    Description,
    AssigneeId,
    ProjectId,
    DueAt,
    Priority,
    Status,
    BlockedReason,
}

/// For `assigneeId` and `projectId`, the values are the names at the time of the change.
#[derive(Deserialize, Serialize, ToSchema)]
pub struct TaskFieldChange {
    pub field: TaskFieldName,
    #[schema(required)]
    pub before: Option<String>,
    #[schema(required)]
    pub after: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TaskEvent {
    pub id: Uuid,
    pub action: TaskEventAction,
    /// Null when the system acted.
    #[schema(required)]
    pub actor_id: Option<Uuid>,
    #[schema(required)]
    pub actor_name: Option<String>,
    #[schema(value_type = Vec<TaskFieldChange>)]
    pub changes: Json<Vec<TaskFieldChange>>,
    pub at: Timestamp,
    #[serde(skip)]
    pub sequence: i64,
}

pub fn list_field_changes(before: &TaskRecord, after: &TaskRecord) -> Vec<TaskFieldChange> {
    [
        (TaskFieldName::Status, before.status != after.status),
        (TaskFieldName::BlockedReason, before.blocked_reason != after.blocked_reason),
        (TaskFieldName::Title, before.title != after.title),
        (TaskFieldName::Description, before.description != after.description),
        (TaskFieldName::AssigneeId, before.assignee_id != after.assignee_id),
        (TaskFieldName::DueAt, before.due_at != after.due_at),
        (TaskFieldName::Priority, before.priority != after.priority),
        (TaskFieldName::ProjectId, before.project_id != after.project_id),
    ]
    .into_iter()
    .filter(|&(_, is_changed)| is_changed)
    .map(|(field, _)| TaskFieldChange {
        field,
        before: format_field(before, field),
        after: format_field(after, field),
    })
    .collect()
}

fn format_field(task: &TaskRecord, field: TaskFieldName) -> Option<String> {
    let value = match field {
        TaskFieldName::Title => json!(task.title),
        TaskFieldName::Description => json!(task.description),
        TaskFieldName::AssigneeId => json!(task.assignee_name),
        TaskFieldName::ProjectId => json!(task.project_name),
        TaskFieldName::DueAt => json!(task.due_at),
        TaskFieldName::Priority => json!(task.priority),
        TaskFieldName::Status => json!(task.status),
        TaskFieldName::BlockedReason => json!(task.blocked_reason),
    };
    value.as_str().map(str::to_owned)
}
