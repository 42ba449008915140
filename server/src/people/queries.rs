use sqlx::SqliteConnection;
use uuid::Uuid;

use super::model::{Person, PersonStatus, Position};
use crate::members::{PermissionSet, Role};

struct PersonRow {
    id: Uuid,
    status: PersonStatus,
    email: String,
    name: String,
    role: Role,
    team: Option<String>,
    manager_email: Option<String>,
}

impl From<PersonRow> for Person {
    fn from(row: PersonRow) -> Self {
        let PersonRow { id, status, email, name, role, team, manager_email } = row;
        Self { id, status, email, name, position: Position { role, team, manager_email } }
    }
}

pub async fn list_all_people(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
) -> sqlx::Result<Vec<Person>> {
    let rows = sqlx::query_as!(
        PersonRow,
        r#"SELECT id AS "id!: _", status AS "status!: _", email AS "email!", name AS "name!",
            role AS "role!: _", team AS "team?", manager_email AS "manager_email?: _"
        FROM people WHERE workspace_id = ?"#,
        workspace_id
    )
    .fetch_all(connection)
    .await?;
    Ok(rows.into_iter().map(Person::from).collect())
}

pub struct MemberPermissions {
    /// Those in addition to the role's.
    pub granted: PermissionSet,
    pub effective: PermissionSet,
}

pub async fn get_permissions(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<MemberPermissions> {
    let row = sqlx::query!(
        "SELECT granted_permissions, permissions FROM memberships WHERE workspace_id = ? AND user_id = ?",
        workspace_id,
        user_id
    )
    .fetch_one(connection)
    .await?;
    Ok(MemberPermissions {
        granted: PermissionSet::parse(&row.granted_permissions),
        effective: PermissionSet::parse(&row.permissions),
    })
}

/// Counts deactivated memberships too, since they can be reactivated.
pub async fn has_other_workspace(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT 1 FROM memberships WHERE user_id = ? AND workspace_id <> ?)
            AS "has_other_workspace!: bool""#,
        user_id,
        workspace_id
    )
    .fetch_one(connection)
    .await
}

/// Returns whether the member may decide approvals afterwards.
pub async fn update_position(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    user_id: Uuid,
    position: &Position,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"WITH manager AS (
            SELECT users.id FROM users JOIN memberships ON user_id = users.id
            WHERE workspace_id = ?1 AND email = ?5
        )
        UPDATE memberships SET role = ?3, team = ?4, manager_id = (SELECT id FROM manager),
            invited_manager_email = iif(EXISTS (SELECT 1 FROM manager), '', coalesce(?5, ''))
        WHERE workspace_id = ?1 AND user_id = ?2
        RETURNING can_decide_approvals AS "can_decide_approvals!: bool""#,
        workspace_id,
        user_id,
        position.role,
        position.team,
        position.manager_email
    )
    .fetch_one(connection)
    .await
}

pub async fn update_granted_permissions(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    user_id: Uuid,
    permission_names: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE memberships SET granted_permissions = ? WHERE workspace_id = ? AND user_id = ?",
        permission_names,
        workspace_id,
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_is_active(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    user_id: Uuid,
    is_active: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE memberships SET is_active = ? WHERE workspace_id = ? AND user_id = ?",
        is_active,
        workspace_id,
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Completes the reporting lines that waited for `manager_email` to join as `manager_id`.
pub async fn link_reports_to_manager(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    manager_email: &str,
    manager_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE memberships SET manager_id = ?, invited_manager_email = ''
         WHERE workspace_id = ? AND invited_manager_email = ?",
        manager_id,
        workspace_id,
        manager_email
    )
    .execute(connection)
    .await?;
    Ok(())
}
