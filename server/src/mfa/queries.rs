use sqlx::SqliteConnection;
use uuid::Uuid;

use crate::timestamp::Timestamp;

pub struct Factor {
    pub user_id: Uuid,
    pub encrypted_secret: Vec<u8>,
    pub confirmed_at: Option<Timestamp>,
    pub last_used_step: i64,
    pub failure_count: i64,
    pub locked_until: Option<Timestamp>,
}

pub async fn find_factor(
    connection: &mut SqliteConnection,
    user_id: Uuid,
) -> sqlx::Result<Option<Factor>> {
    sqlx::query_as!(
        Factor,
        r#"SELECT user_id AS "user_id: _", encrypted_secret, confirmed_at AS "confirmed_at: _",
            last_used_step, failure_count, locked_until AS "locked_until: _"
        FROM mfa_factors WHERE user_id = ?"#,
        user_id
    )
    .fetch_optional(connection)
    .await
}

pub async fn is_enabled(connection: &mut SqliteConnection, user_id: Uuid) -> sqlx::Result<bool> {
    Ok(find_factor(connection, user_id).await?.is_some_and(|factor| factor.confirmed_at.is_some()))
}

pub async fn upsert_factor(connection: &mut SqliteConnection, factor: &Factor) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO mfa_factors (user_id, encrypted_secret, confirmed_at, last_used_step, failure_count, locked_until)
         VALUES (?1, ?2, ?3, ?4, ?5, ?6)
         ON CONFLICT DO UPDATE SET
            encrypted_secret = ?2, confirmed_at = ?3, last_used_step = ?4, failure_count = ?5, locked_until = ?6",
        factor.user_id,
        factor.encrypted_secret,
        factor.confirmed_at,
        factor.last_used_step,
        factor.failure_count,
        factor.locked_until
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_factor(connection: &mut SqliteConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM mfa_factors WHERE user_id = ?", user_id).execute(connection).await?;
    Ok(())
}

pub async fn replace_recovery_codes(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    code_hashes: &[String],
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM recovery_codes WHERE user_id = ?", user_id)
        .execute(&mut *connection)
        .await?;
    for code_hash in code_hashes {
        sqlx::query!(
            "INSERT INTO recovery_codes (user_id, code_hash) VALUES (?, ?)",
            user_id,
            code_hash
        )
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}

/// Returns whether the code existed.
pub async fn delete_recovery_code(
    connection: &mut SqliteConnection,
    user_id: Uuid,
    code_hash: &str,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "DELETE FROM recovery_codes WHERE user_id = ? AND code_hash = ?",
        user_id,
        code_hash
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

pub async fn count_recovery_codes(
    connection: &mut SqliteConnection,
    user_id: Uuid,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!("SELECT count(*) FROM recovery_codes WHERE user_id = ?", user_id)
        .fetch_one(connection)
        .await
}
