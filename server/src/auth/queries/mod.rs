mod accounts;
mod memberships;
mod refresh_tokens;
mod sessions;

pub use accounts::*;
pub use memberships::*;
pub use refresh_tokens::*;
pub use sessions::*;
use sqlx::SqliteConnection;

use crate::timestamp::Timestamp;

pub async fn delete_expired_rows(
    connection: &mut SqliteConnection,
    now: Timestamp,
) -> sqlx::Result<()> {
    for statement in [
        sqlx::query!("DELETE FROM sessions WHERE expires_at <= ?", now),
        sqlx::query!("DELETE FROM refresh_tokens WHERE expires_at <= ?", now),
        sqlx::query!("DELETE FROM sign_in_failures WHERE expires_at <= ?", now),
        sqlx::query!("DELETE FROM sso_attempts WHERE expires_at <= ?", now),
        sqlx::query!("DELETE FROM sso_codes WHERE expires_at <= ?", now),
        sqlx::query!("DELETE FROM password_resets WHERE expires_at <= ?", now),
    ] {
        statement.execute(&mut *connection).await?;
    }
    Ok(())
}
