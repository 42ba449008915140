//! The caller's two lists, and their counts.

use sqlx::SqliteConnection;

use super::model::{RequestCounts, ServiceRequest};
use super::queries;
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::members::{self, Permission};
use crate::pagination::{Page, Pagination};
use crate::timestamp::Timestamp;

pub async fn list_own_requests(
    connection: &mut SqliteConnection,
    actor: &Actor,
    pagination: &Pagination,
) -> ApiResult<Page<ServiceRequest>> {
    let before = pagination.decode_cursor()?.unwrap_or((true, i64::MAX));
    let requests =
        queries::list_by_requester(connection, actor, before, pagination.get_row_limit()).await?;
    Ok(pagination.build_page(requests, |request| (request.status.is_open(), request.number)))
}

/// Merges one page of each index: the caller's assigned requests, and those of their teams.
pub async fn list_requests_to_handle(
    connection: &mut SqliteConnection,
    actor: &Actor,
    pagination: &Pagination,
) -> ApiResult<Page<ServiceRequest>> {
    let after = pagination.decode_cursor()?.unwrap_or((Timestamp::from_milliseconds(0), 0));
    let (workspace_id, row_limit) = (actor.workspace_id, pagination.get_row_limit());
    let mut requests =
        queries::list_by_assignee(connection, workspace_id, actor.user_id, after, row_limit)
            .await?;
    for team in list_handled_teams(connection, actor).await? {
        requests
            .extend(queries::list_by_team(connection, workspace_id, team, after, row_limit).await?);
    }
    let get_sort_key = |request: &ServiceRequest| (request.sla_due_at, request.number);
    requests.sort_by_key(get_sort_key);
    requests.dedup_by_key(|request| request.id);
    Ok(pagination.build_page(requests, get_sort_key))
}

pub async fn count_requests(
    connection: &mut SqliteConnection,
    actor: &Actor,
) -> sqlx::Result<RequestCounts> {
    let teams = list_handled_teams(connection, actor).await?;
    queries::count_requests(connection, actor, &teams).await
}

/// Returns the values of `assigned_team` that the actor handles; `None` stands for the admins.
async fn list_handled_teams(
    connection: &mut SqliteConnection,
    actor: &Actor,
) -> sqlx::Result<Vec<Option<String>>> {
    let member = members::find_member(connection, actor.workspace_id, actor.user_id).await?;
    let own_team = member.and_then(|member| member.team).map(Some);
    let admin_team = actor.has_permission(Permission::ManageAllRecords).then_some(None);
    Ok(own_team.into_iter().chain(admin_team).collect())
}
