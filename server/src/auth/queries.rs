use sqlx::SqliteConnection;
use uuid::Uuid;

use crate::database::Origin;
use crate::timestamp::Timestamp;

pub struct Account {
    pub id: Uuid,
    pub password_hash: Option<String>,
}

pub async fn find_member_account(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    email: &str,
) -> sqlx::Result<Option<Account>> {
    sqlx::query_as!(
        Account,
        r#"SELECT id AS "id: _", password_hash FROM users JOIN memberships ON user_id = users.id
        WHERE workspace_id = ? AND email = ? AND is_active"#,
        workspace_id,
        email
    )
    .fetch_optional(connection)
    .await
}

pub async fn insert_sign_in_failure(
    connection: &mut SqliteConnection,
    email: &str,
    expires_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO sign_in_failures (email, expires_at) VALUES (?, ?)",
        email,
        expires_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_failure_expiry_times(
    connection: &mut SqliteConnection,
    email: &str,
    now: Timestamp,
) -> sqlx::Result<Vec<Timestamp>> {
    sqlx::query_scalar!(
        r#"SELECT expires_at AS "expires_at: Timestamp" FROM sign_in_failures
        WHERE email = ? AND expires_at > ? ORDER BY expires_at"#,
        email,
        now
    )
    .fetch_all(connection)
    .await
}

pub struct Session {
    pub workspace_id: Uuid,
    pub user_id: Uuid,
    pub permissions: String,
    pub mobile_enabled: bool,
}

/// Finds a session whose member is still active.
pub async fn find_session(
    connection: &mut SqliteConnection,
    session_id: Uuid,
) -> sqlx::Result<Option<Session>> {
    sqlx::query_as!(
        Session,
        r#"SELECT workspace_id AS "workspace_id: _", user_id AS "user_id: _", permissions,
            mobile_enabled AS "mobile_enabled: _"
        FROM sessions
        JOIN memberships USING (workspace_id, user_id)
        JOIN workspaces ON workspaces.id = workspace_id
        WHERE sessions.id = ? AND is_active"#,
        session_id
    )
    .fetch_optional(connection)
    .await
}

pub async fn insert_session(
    connection: &mut SqliteConnection,
    session_id: Uuid,
    origin: Origin,
    now: Timestamp,
    expires_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO sessions (id, workspace_id, user_id, device, created_at, last_used_at, expires_at)
         VALUES (?1, ?2, ?3, ?4, ?5, ?5, ?6)",
        session_id,
        origin.workspace_id,
        origin.user_id,
        origin.device,
        now,
        expires_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn extend_session(
    connection: &mut SqliteConnection,
    session_id: Uuid,
    used_token_hash: &str,
    now: Timestamp,
    expires_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sessions SET last_used_token_hash = ?, last_used_at = ?, expires_at = ? WHERE id = ?",
        used_token_hash,
        now,
        expires_at,
        session_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_session(
    connection: &mut SqliteConnection,
    session_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE id = ?", session_id).execute(connection).await?;
    Ok(())
}

pub struct RefreshToken {
    pub session_id: Uuid,
    pub workspace_id: Uuid,
    pub user_id: Uuid,
    pub parent_token_hash: Option<String>,
    pub last_used_token_hash: Option<String>,
}

pub async fn find_refresh_token(
    connection: &mut SqliteConnection,
    token_hash: &str,
    now: Timestamp,
) -> sqlx::Result<Option<RefreshToken>> {
    sqlx::query_as!(
        RefreshToken,
        r#"SELECT session_id AS "session_id: _", workspace_id AS "workspace_id: _", user_id AS "user_id: _",
            parent_token_hash, last_used_token_hash
        FROM refresh_tokens JOIN sessions ON sessions.id = session_id
        WHERE token_hash = ? AND refresh_tokens.expires_at > ?"#,
        token_hash,
        now
    )
    .fetch_optional(connection)
    .await
}

pub async fn insert_refresh_token(
    connection: &mut SqliteConnection,
    token_hash: &str,
    session_id: Uuid,
    parent_token_hash: Option<&str>,
    expires_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO refresh_tokens (token_hash, session_id, parent_token_hash, expires_at) VALUES (?, ?, ?, ?)",
        token_hash,
        session_id,
        parent_token_hash,
        expires_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_expired_rows(
    connection: &mut SqliteConnection,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE expires_at <= ?", now)
        .execute(&mut *connection)
        .await?;
    sqlx::query!("DELETE FROM refresh_tokens WHERE expires_at <= ?", now)
        .execute(&mut *connection)
        .await?;
    sqlx::query!("DELETE FROM sign_in_failures WHERE expires_at <= ?", now)
        .execute(connection)
        .await?;
    Ok(())
}
