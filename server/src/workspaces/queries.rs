use sqlx::SqliteConnection;
use uuid::Uuid;

use super::model::Workspace;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::text::normalize_domain;
use crate::timestamp::Timestamp;

macro_rules! select_workspaces {
    ($clauses:literal, $($argument:expr),*) => {
        sqlx::query_as!(
            Workspace,
            r#"SELECT id AS "id: _", domain, name, plan, mobile_enabled AS "mobile_enabled: _", time_zone, currency
            FROM workspaces "# + $clauses,
            $($argument),*
        )
    };
}

pub async fn get_workspace(connection: &mut SqliteConnection, id: Uuid) -> sqlx::Result<Workspace> {
    select_workspaces!("WHERE id = ?", id).fetch_one(connection).await
}

pub async fn find_workspace_by_domain(
    connection: &mut SqliteConnection,
    domain: &str,
) -> sqlx::Result<Option<Workspace>> {
    select_workspaces!("WHERE domain = ?", domain).fetch_optional(connection).await
}

/// Takes `domain` as a person typed it.
pub async fn get_workspace_by_domain(
    connection: &mut SqliteConnection,
    domain: &str,
) -> ApiResult<Workspace> {
    let domain = normalize_domain(domain);
    find_workspace_by_domain(connection, &domain).await?.ok_or_else(|| {
        ApiError::new(ErrorCode::WorkspaceNotFound, "We couldn’t find that workspace.")
            .with_detail(format!("no workspace has domain {domain}"))
    })
}

pub async fn insert_workspace(
    connection: &mut SqliteConnection,
    workspace: &Workspace,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO workspaces (id, domain, name, plan, mobile_enabled, time_zone, currency, created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)",
        workspace.id,
        workspace.domain,
        workspace.name,
        workspace.plan,
        workspace.mobile_enabled,
        workspace.time_zone,
        workspace.currency,
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_mobile_enabled(
    connection: &mut SqliteConnection,
    id: Uuid,
    mobile_enabled: bool,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE workspaces SET mobile_enabled = ? WHERE id = ?", mobile_enabled, id)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn update_details(
    connection: &mut SqliteConnection,
    workspace: &Workspace,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE workspaces SET name = ?, time_zone = ?, currency = ? WHERE id = ?",
        workspace.name,
        workspace.time_zone,
        workspace.currency,
        workspace.id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_workspaces(connection: &mut SqliteConnection) -> sqlx::Result<Vec<Workspace>> {
    select_workspaces!("ORDER BY domain",).fetch_all(connection).await
}
