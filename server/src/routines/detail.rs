//! Loads one routine for one reader.

use sqlx::SqliteConnection;
use uuid::Uuid;

use super::model::{RoutineAction, RoutineDetail};
use super::queries;
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::projects;
use crate::records::{self, RecordType};

pub async fn load_visible_detail(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
) -> ApiResult<RoutineDetail> {
    let visibility = queries::find_visibility(connection, actor, id).await?;
    records::require_visibility(RecordType::Routine.with_id(id), visibility)?;
    let routine = queries::get_routine(connection, id).await?;
    let can_edit = projects::can_manage_owner(connection, actor, routine.owner_id).await?;
    Ok(RoutineDetail {
        routine,
        allowed_actions: Vec::from_iter(can_edit.then_some(RoutineAction::Edit)),
    })
}

pub async fn load_editable_detail(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
) -> ApiResult<RoutineDetail> {
    let detail = load_visible_detail(connection, actor, id).await?;
    if !detail.allowed_actions.contains(&RoutineAction::Edit) {
        return Err(ApiError::not_permitted(format!("the caller may not edit routine {id}")));
    }
    Ok(detail)
}
