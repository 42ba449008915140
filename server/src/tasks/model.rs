use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::audit::NewAuditEntry;
use crate::inbox::InboxTarget;
use crate::records::{RecordReference, RecordType};
use crate::timestamp::Timestamp;

#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Deserialize, Serialize, sqlx::Type, ToSchema,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum TaskPriority {
    Low,
    #[default]
    Normal,
    High,
    Urgent,
}

#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Deserialize, Serialize, sqlx::Type, ToSchema,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum TaskStatus {
    #[default]
    Open,
    InProgress,
    Blocked,
    Done,
    Cancelled,
}

impl TaskStatus {
    pub fn is_completed(self) -> bool {
        matches!(self, Self::Done | Self::Cancelled)
    }
}

/// What a create or an edit writes.
#[derive(Clone, PartialEq, Eq)]
pub struct TaskFields {
    pub title: String,
    pub description: String,
    pub assignee_id: Uuid,
    pub project_id: Option<Uuid>,
    pub due_at: Option<Timestamp>,
    pub priority: TaskPriority,
    pub status: TaskStatus,
    pub blocked_reason: Option<String>,
}

/// What is fixed when a task is created.
pub struct TaskIdentity {
    pub id: Uuid,
    pub creator_id: Uuid,
    pub routine_id: Option<Uuid>,
    pub source_message_id: Option<Uuid>,
}

/// A task as it is stored, the same for every reader.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TaskRecord {
    pub id: Uuid,
    pub number: i64,
    pub title: String,
    pub description: String,
    pub assignee_id: Uuid,
    pub assignee_name: String,
    pub creator_id: Uuid,
    pub creator_name: String,
    #[schema(required)]
    pub project_id: Option<Uuid>,
    #[schema(required)]
    pub project_name: Option<String>,
    #[schema(required)]
    pub routine_id: Option<Uuid>,
    #[schema(required)]
    pub source_message_id: Option<Uuid>,
    #[schema(required)]
    pub due_at: Option<Timestamp>,
    pub priority: TaskPriority,
    pub status: TaskStatus,
    /// Set while `status` is `blocked`.
    #[schema(required)]
    pub blocked_reason: Option<String>,
    pub version: i64,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
    /// Null when the system made the last change.
    #[schema(required)]
    pub updated_by_name: Option<String>,
    /// Set while `status` is `done` or `cancelled`.
    #[schema(required)]
    pub completed_at: Option<Timestamp>,
    #[serde(skip)]
    pub sort_key: i64,
}

/// The position of a task in every list: (`is_completed`, `sort_key`, `number`).
pub type TaskCursor = (bool, i64, i64);

impl TaskRecord {
    pub fn to_reference(&self) -> RecordReference {
        RecordType::Task.with_id(self.id)
    }

    pub fn to_cursor(&self) -> TaskCursor {
        (self.status.is_completed(), self.sort_key, self.number)
    }

    pub fn to_fields(&self) -> TaskFields {
        TaskFields {
            title: self.title.clone(),
            description: self.description.clone(),
            assignee_id: self.assignee_id,
            project_id: self.project_id,
            due_at: self.due_at,
            priority: self.priority,
            status: self.status,
            blocked_reason: self.blocked_reason.clone(),
        }
    }

    pub fn to_inbox_target(&self) -> InboxTarget {
        InboxTarget {
            record: self.to_reference(),
            title: self.title.clone(),
            amount: None,
            due_at: self.due_at.filter(|_| !self.status.is_completed()),
        }
    }

    pub fn build_audit_entry(&self, action: &'static str) -> NewAuditEntry {
        NewAuditEntry::new(self.to_reference(), action)
            .with_label(format!("TSK-{} {}", self.number, self.title))
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TaskAction {
    Edit,
    Reassign,
    Delete,
    Comment,
}

/// A task with what the caller may do to it. Lists return it whole, so that it opens offline.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Task {
    #[serde(flatten)]
    pub record: TaskRecord,
    pub allowed_actions: Vec<TaskAction>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TaskCounts {
    pub overdue_count: i64,
    pub due_today_count: i64,
    pub up_next_count: i64,
    /// When the next of the counted tasks becomes overdue today.
    #[schema(required)]
    pub next_due_at: Option<Timestamp>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TaskComment {
    pub id: Uuid,
    pub client_id: String,
    pub author_id: Uuid,
    pub author_name: String,
    pub comment: String,
    pub created_at: Timestamp,
    #[serde(skip)]
    pub sequence: i64,
}
