use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::model::{Identity, Member};
use super::queries;
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::json::Json;
use crate::pagination::{Page, Pagination};
use crate::state::AppState;
use crate::workspaces;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_identity)).routes(routes!(list_directory))
}

/// Returns the caller, their workspace and their effective permissions.
#[utoipa::path(get, path = "/me", responses((status = OK, body = Identity)))]
async fn get_identity(State(state): State<AppState>, actor: Actor) -> ApiResult<Json<Identity>> {
    let mut reader = state.database.acquire_reader().await?;
    let user = queries::find_member(&mut reader, actor.workspace_id, actor.user_id).await?;
    let user = user.ok_or_else(|| ApiError::unauthorized("membership has ended"))?;
    let workspace = workspaces::get_workspace(&mut reader, actor.workspace_id).await?;
    Ok(Json(Identity { role: user.role, user, workspace, permissions: actor.permissions }))
}

/// Lists the workspace's active members by name.
#[utoipa::path(get, path = "/directory", params(Pagination), responses((status = OK, body = Page<Member>)))]
async fn list_directory(
    State(state): State<AppState>,
    actor: Actor,
    pagination: Pagination,
) -> ApiResult<Json<Page<Member>>> {
    let after = pagination.decode_cursor()?.unwrap_or_default();
    let mut reader = state.database.acquire_reader().await?;
    let members =
        queries::list_members(&mut reader, actor.workspace_id, after, pagination.get_row_limit())
            .await?;
    Ok(Json(pagination.build_page(members, |member| (member.name.clone(), member.id))))
}
