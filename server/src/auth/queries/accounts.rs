use sqlx::SqliteConnection;
use uuid::Uuid;

use crate::timestamp::Timestamp;

pub struct Account {
    pub id: Uuid,
    pub auth_id: String,
    pub email: String,
    pub password_hash: Option<String>,
}

macro_rules! select_accounts {
    ($clauses:literal, $($argument:expr),*) => {
        sqlx::query_as!(
            Account,
            r#"SELECT id AS "id: _", auth_id, email, password_hash FROM users "# + $clauses,
            $($argument),*
        )
    };
}

pub async fn get_account(connection: &mut SqliteConnection, id: Uuid) -> sqlx::Result<Account> {
    select_accounts!("WHERE id = ?", id).fetch_one(connection).await
}

pub async fn find_account_by_email(
    connection: &mut SqliteConnection,
    email: &str,
) -> sqlx::Result<Option<Account>> {
    select_accounts!("WHERE email = ?", email).fetch_optional(connection).await
}

pub async fn find_member_account(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    email: &str,
) -> sqlx::Result<Option<Account>> {
    select_accounts!(
        "JOIN memberships ON user_id = users.id WHERE workspace_id = ? AND email = ? AND is_active",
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

pub async fn delete_sign_in_failures(
    connection: &mut SqliteConnection,
    email: &str,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sign_in_failures WHERE email = ?", email).execute(connection).await?;
    Ok(())
}
