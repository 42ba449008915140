use sqlx::SqliteConnection;
use uuid::Uuid;

use super::model::Invitation;
use crate::error::{ApiError, ApiResult};
use crate::people::Position;
use crate::timestamp::Timestamp;

macro_rules! select_invitations {
    ($clauses:literal, $($argument:expr),*) => {
        sqlx::query_as!(
            Invitation,
            r#"SELECT id AS "id: _", workspace_id AS "workspace_id: _", email, name, role AS "role: _",
                team, manager_email, link_version, expires_at AS "expires_at: _"
            FROM invitations "# + $clauses,
            $($argument),*
        )
    };
}

pub async fn find_invitation(
    connection: &mut SqliteConnection,
    id: Uuid,
) -> sqlx::Result<Option<Invitation>> {
    select_invitations!("WHERE id = ?", id).fetch_optional(connection).await
}

pub async fn get_invitation(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    id: Uuid,
) -> ApiResult<Invitation> {
    let invitation = find_invitation(connection, id).await?;
    invitation
        .filter(|invitation| invitation.workspace_id == workspace_id)
        .ok_or_else(|| ApiError::not_found(format!("invitation {id} does not exist")))
}

pub async fn find_invitation_by_email(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    email: &str,
) -> sqlx::Result<Option<Invitation>> {
    select_invitations!("WHERE workspace_id = ? AND email = ?", workspace_id, email)
        .fetch_optional(connection)
        .await
}

pub async fn list_invitations(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
) -> sqlx::Result<Vec<Invitation>> {
    select_invitations!("WHERE workspace_id = ? ORDER BY email", workspace_id)
        .fetch_all(connection)
        .await
}

pub async fn insert_invitation(
    connection: &mut SqliteConnection,
    invitation: &Invitation,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO invitations (id, workspace_id, email, name, role, team, manager_email,
            link_version, created_at, expires_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)",
        invitation.id,
        invitation.workspace_id,
        invitation.email,
        invitation.name,
        invitation.role,
        invitation.team,
        invitation.manager_email,
        invitation.link_version,
        now,
        invitation.expires_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_position(
    connection: &mut SqliteConnection,
    id: Uuid,
    position: &Position,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE invitations SET role = ?, team = ?, manager_email = ? WHERE id = ?",
        position.role,
        position.team,
        position.manager_email,
        id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_link(
    connection: &mut SqliteConnection,
    invitation: &Invitation,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE invitations SET link_version = ?, expires_at = ? WHERE id = ?",
        invitation.link_version,
        invitation.expires_at,
        invitation.id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_invitation(connection: &mut SqliteConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM invitations WHERE id = ?", id).execute(connection).await?;
    Ok(())
}

/// Returns `None` when `email` has no account.
pub async fn find_is_email_verified(
    connection: &mut SqliteConnection,
    email: &str,
) -> sqlx::Result<Option<bool>> {
    sqlx::query_scalar!(
        r#"SELECT email_verified_at IS NOT NULL AS "is_verified!: bool" FROM users WHERE email = ?"#,
        email
    )
    .fetch_optional(connection)
    .await
}
