//! Loads tasks for one reader.

use sqlx::SqliteConnection;
use uuid::Uuid;

use super::model::{Task, TaskRecord};
use super::{policy, queries};
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::members;
use crate::records::{self, RecordType};

/// Fails with 404 for a deleted task or another workspace's, and with 403 when the actor may not
/// read it.
pub async fn require_visible(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
) -> ApiResult<()> {
    let visibility = queries::find_visibility(connection, actor, id).await?;
    records::require_visibility(RecordType::Task.with_id(id), visibility)
}

pub async fn load_visible_task(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
) -> ApiResult<Task> {
    require_visible(connection, actor, id).await?;
    let record = queries::get_task(connection, id).await?;
    Ok(build_task(connection, actor, record).await?)
}

/// Does not check visibility: for the response to a write that was already authorized.
pub async fn build_task(
    connection: &mut SqliteConnection,
    actor: &Actor,
    record: TaskRecord,
) -> sqlx::Result<Task> {
    let is_assignee_in_team =
        members::is_team_member(connection, actor.workspace_id, actor.user_id, record.assignee_id)
            .await?;
    let allowed_actions = policy::list_allowed_actions(actor, &record, is_assignee_in_team);
    Ok(Task { record, allowed_actions })
}

/// `build_task` for a page, with one query.
pub async fn build_tasks(
    connection: &mut SqliteConnection,
    actor: &Actor,
    records: Vec<TaskRecord>,
) -> sqlx::Result<Vec<Task>> {
    let mut team_member_ids = vec![actor.user_id];
    if records.iter().any(|record| record.assignee_id != actor.user_id) {
        team_member_ids = queries::list_team_member_ids(connection, actor).await?;
    }
    let add_actions = |record: TaskRecord| {
        let is_assignee_in_team = team_member_ids.contains(&record.assignee_id);
        let allowed_actions = policy::list_allowed_actions(actor, &record, is_assignee_in_team);
        Task { record, allowed_actions }
    };
    Ok(records.into_iter().map(add_actions).collect())
}
