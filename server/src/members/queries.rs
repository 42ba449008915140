use sqlx::SqliteConnection;
use uuid::Uuid;

use super::commands::{NewMembership, NewUser};
use super::model::Member;
use crate::timestamp::Timestamp;

macro_rules! select_active_members {
    ($clauses:literal, $($argument:expr),*) => {
        sqlx::query_as!(
            Member,
            r#"SELECT users.id AS "id: _", name, email, title, photo_id AS "photo_id: _", team, role AS "role: _",
                manager_id AS "manager_id: _", can_decide_approvals AS "can_decide_approvals: _"
            FROM memberships JOIN users ON users.id = user_id
            WHERE workspace_id = ? AND is_active "# + $clauses,
            $($argument),*
        )
    };
}

/// Finds an active member.
pub async fn find_member(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Option<Member>> {
    select_active_members!("AND user_id = ?", workspace_id, user_id)
        .fetch_optional(connection)
        .await
}

pub async fn list_members(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    (after_name, after_id): (String, Uuid),
    row_limit: i64,
) -> sqlx::Result<Vec<Member>> {
    select_active_members!(
        "AND (name COLLATE NOCASE, users.id) > (?, ?) ORDER BY name COLLATE NOCASE, users.id LIMIT ?",
        workspace_id, after_name, after_id, row_limit
    )
    .fetch_all(connection)
    .await
}

pub async fn is_team_member(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    viewer_id: Uuid,
    member_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT 1 FROM team_members WHERE workspace_id = ? AND viewer_id = ? AND member_id = ?)
            AS "is_team_member!: bool""#,
        workspace_id,
        viewer_id,
        member_id
    )
    .fetch_one(connection)
    .await
}

/// Returns the active manager of `user_id`, else the workspace's active admins.
pub async fn list_responsible_manager_ids(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"WITH manager AS (
            SELECT manager.user_id FROM memberships AS report
            JOIN memberships AS manager ON manager.workspace_id = ?1 AND manager.user_id = report.manager_id
            WHERE report.workspace_id = ?1 AND report.user_id = ?2 AND manager.is_active
        )
        SELECT user_id AS "user_id!: Uuid" FROM manager
        UNION ALL
        SELECT user_id FROM memberships INDEXED BY active_admins
        WHERE workspace_id = ?1 AND role = 'admin' AND is_active AND NOT EXISTS (SELECT 1 FROM manager)"#,
        workspace_id,
        user_id
    )
    .fetch_all(connection)
    .await
}

pub async fn find_user_id_by_email(
    connection: &mut SqliteConnection,
    email: &str,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(r#"SELECT id AS "id: Uuid" FROM users WHERE email = ?"#, email)
        .fetch_optional(connection)
        .await
}

pub async fn insert_user(
    connection: &mut SqliteConnection,
    id: Uuid,
    user: &NewUser,
    now: Timestamp,
) -> sqlx::Result<()> {
    let auth_id = Uuid::new_v4().to_string();
    let email_verified_at = user.is_email_verified.then_some(now);
    sqlx::query!(
        "INSERT INTO users (id, auth_id, email, name, title, password_hash, email_verified_at, created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)",
        id,
        auth_id,
        user.email,
        user.name,
        user.title,
        user.password_hash,
        email_verified_at,
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_email_verified_at(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET email_verified_at = ? WHERE id = ? AND email_verified_at IS NULL",
        now,
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Lists the workspaces in which `user_id` is an active member.
pub async fn list_workspace_ids(
    connection: &mut SqliteConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT workspace_id AS "workspace_id: Uuid" FROM memberships WHERE user_id = ? AND is_active"#,
        user_id
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_membership(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    membership: &NewMembership,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO memberships (workspace_id, user_id, role, team, manager_id, is_active, granted_permissions, created_at)
         VALUES (?, ?, ?, ?, ?, TRUE, '', ?)",
        workspace_id,
        membership.user_id,
        membership.role,
        membership.team,
        membership.manager_id,
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}
