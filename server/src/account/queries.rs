use sqlx::SqliteConnection;
use uuid::Uuid;

use super::model::{ProfileInput, SignedInDevice};
use crate::auth::Actor;
use crate::timestamp::Timestamp;

pub async fn update_profile(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    profile: &ProfileInput,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET name = ?, title = ?, photo_id = ? WHERE id = ?",
        profile.name,
        profile.title,
        profile.photo_id,
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_active_member_ids(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT user_id AS "user_id: Uuid" FROM memberships WHERE workspace_id = ? AND is_active"#,
        workspace_id
    )
    .fetch_all(connection)
    .await
}

/// Returns false if the account no longer has `auth_id`, because its password changed meanwhile.
pub async fn update_password_hash(
    connection: &mut SqliteConnection,
    auth_id: &str,
    password_hash: &str,
) -> sqlx::Result<bool> {
    let new_auth_id = Uuid::new_v4().to_string();
    let result = sqlx::query!(
        "UPDATE users SET password_hash = ?, auth_id = ? WHERE auth_id = ?",
        password_hash,
        new_auth_id,
        auth_id
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Lists the actor's sign-ins, newest first.
pub async fn list_devices(
    connection: &mut SqliteConnection,
    actor: &Actor,
    before_id: Uuid,
    row_limit: i64,
) -> sqlx::Result<Vec<SignedInDevice>> {
    sqlx::query_as!(
        SignedInDevice,
        r#"SELECT sign_in_id AS "id!: Uuid", device AS "device!: _", device_name AS "name?",
            max(id = ?) AS "is_current!: bool", created_at AS "signed_in_at!: Timestamp",
            max(last_used_at) AS "last_used_at!: Timestamp"
        FROM sessions WHERE user_id = ? AND sign_in_id < ?
        GROUP BY sign_in_id ORDER BY sign_in_id DESC LIMIT ?"#,
        actor.session_id,
        actor.user_id,
        before_id,
        row_limit
    )
    .fetch_all(connection)
    .await
}

pub struct PasswordReset {
    pub email: String,
    pub is_mailed: bool,
}

pub async fn insert_password_reset(
    connection: &mut SqliteConnection,
    token_hash: &str,
    reset: &PasswordReset,
    expires_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO password_resets (token_hash, email, is_mailed, expires_at) VALUES (?, ?, ?, ?)",
        token_hash,
        reset.email,
        reset.is_mailed,
        expires_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn count_password_resets(
    connection: &mut SqliteConnection,
    email: &str,
    now: Timestamp,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        "SELECT count(*) FROM password_resets WHERE email = ? AND expires_at > ?",
        email,
        now
    )
    .fetch_one(connection)
    .await
}

pub async fn find_password_reset(
    connection: &mut SqliteConnection,
    token_hash: &str,
    now: Timestamp,
) -> sqlx::Result<Option<PasswordReset>> {
    sqlx::query_as!(
        PasswordReset,
        r#"SELECT email, is_mailed AS "is_mailed: _" FROM password_resets
        WHERE token_hash = ? AND expires_at > ?"#,
        token_hash,
        now
    )
    .fetch_optional(connection)
    .await
}

pub async fn delete_password_resets(
    connection: &mut SqliteConnection,
    email: &str,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM password_resets WHERE email = ?", email).execute(connection).await?;
    Ok(())
}
