//! Loads one project for one reader.

use sqlx::SqliteConnection;
use uuid::Uuid;

use super::model::{ProjectAction, ProjectDetail};
use super::{policy, queries};
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::records::{self, RecordType};
use crate::timestamp::Timestamp;

pub async fn load_visible_detail(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
    now: Timestamp,
) -> ApiResult<ProjectDetail> {
    let visibility = queries::find_visibility(connection, actor, id).await?;
    records::require_visibility(RecordType::Project.with_id(id), visibility)?;
    let project = queries::get_project(connection, id, now).await?;
    let can_edit = policy::can_manage_owner(connection, actor, project.owner_id).await?;
    Ok(ProjectDetail {
        project,
        allowed_actions: Vec::from_iter(can_edit.then_some(ProjectAction::Edit)),
    })
}
