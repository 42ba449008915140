//! The checks that the commands share.

use serde_json::json;
use sqlx::SqliteConnection;

use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::tasks::model::{Task, TaskAction, TaskFields, TaskStatus};
use crate::{members, projects};

pub fn require_action(task: &Task, action: TaskAction) -> ApiResult<()> {
    if !task.allowed_actions.contains(&action) {
        return Err(ApiError::not_permitted(format!(
            "action {} is not allowed on task {}",
            json!(action),
            task.record.id
        )));
    }
    Ok(())
}

pub fn require_version(task: &Task, expected_version: i64) -> ApiResult<()> {
    if task.record.version != expected_version {
        let actor_name = task.record.updated_by_name.as_deref().unwrap_or("Countersign");
        let message = format!("{actor_name} saved a newer copy of this task.");
        return Err(ApiError::version_conflict(message, task));
    }
    Ok(())
}

/// Checks the values of `fields` that differ from `current`, which is `None` for a new task.
pub async fn validate_fields(
    connection: &mut SqliteConnection,
    actor: &Actor,
    fields: &TaskFields,
    current: Option<&TaskFields>,
) -> ApiResult<()> {
    if fields.status == TaskStatus::Blocked && fields.blocked_reason.is_none() {
        return Err(ApiError::invalid_field("blockedReason", "Say what is blocking this task."));
    }
    let assignee_id = fields.assignee_id;
    let needs_active_assignee = current.is_none_or(|current| {
        let is_reopened = current.status.is_completed() && !fields.status.is_completed();
        current.assignee_id != assignee_id || is_reopened
    });
    if needs_active_assignee
        && members::find_member(connection, actor.workspace_id, assignee_id).await?.is_none()
    {
        return Err(ApiError::invalid_field("assigneeId", "Choose someone in this workspace.")
            .with_detail(format!("assigneeId: user {assignee_id} is not an active member")));
    }
    if let Some(project_id) = fields.project_id
        && current.is_none_or(|current| current.project_id != fields.project_id)
    {
        projects::require_selectable_project(connection, actor, project_id).await?;
    }
    Ok(())
}
