use sqlx::SqliteConnection;
use uuid::Uuid;

use crate::timestamp::Timestamp;

pub struct RefreshToken {
    pub session_id: Uuid,
    pub sign_in_id: Uuid,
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
        r#"SELECT session_id AS "session_id: _", sign_in_id AS "sign_in_id: _", user_id AS "user_id: _",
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
