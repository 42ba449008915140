use sqlx::SqliteConnection;
use uuid::Uuid;

use crate::database::Device;
use crate::timestamp::Timestamp;

pub struct Provider {
    pub workspace_id: Uuid,
    pub issuer: String,
    pub client_id: String,
    pub encrypted_client_secret: Vec<u8>,
    pub configuration: String,
}

pub async fn find_provider(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
) -> sqlx::Result<Option<Provider>> {
    sqlx::query_as!(
        Provider,
        r#"SELECT workspace_id AS "workspace_id: _", issuer, client_id, encrypted_client_secret, configuration
        FROM sso_providers WHERE workspace_id = ?"#,
        workspace_id
    )
    .fetch_optional(connection)
    .await
}

pub async fn insert_provider(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    issuer: &str,
    client_id: &str,
    encrypted_client_secret: &[u8],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO sso_providers (workspace_id, issuer, client_id, encrypted_client_secret) VALUES (?, ?, ?, ?)",
        workspace_id,
        issuer,
        client_id,
        encrypted_client_secret
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// The provider's attempts cascade.
pub async fn delete_provider(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sso_providers WHERE workspace_id = ?", workspace_id)
        .execute(connection)
        .await?;
    Ok(())
}

pub struct Attempt {
    pub workspace_id: Uuid,
    pub device: Device,
    pub nonce: String,
    pub provider_code_verifier: String,
    pub client_code_challenge: String,
}

pub async fn insert_attempt(
    connection: &mut SqliteConnection,
    state_hash: &str,
    attempt: &Attempt,
    expires_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO sso_attempts
            (state_hash, workspace_id, device, nonce, provider_code_verifier, client_code_challenge, expires_at)
         VALUES (?, ?, ?, ?, ?, ?, ?)",
        state_hash,
        attempt.workspace_id,
        attempt.device,
        attempt.nonce,
        attempt.provider_code_verifier,
        attempt.client_code_challenge,
        expires_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes and returns an unexpired attempt.
pub async fn take_attempt(
    connection: &mut SqliteConnection,
    state_hash: &str,
    now: Timestamp,
) -> sqlx::Result<Option<Attempt>> {
    sqlx::query_as!(
        Attempt,
        r#"DELETE FROM sso_attempts WHERE state_hash = ? AND expires_at > ?
        RETURNING workspace_id AS "workspace_id!: _", device AS "device!: _", nonce AS "nonce!",
            provider_code_verifier AS "provider_code_verifier!", client_code_challenge AS "client_code_challenge!""#,
        state_hash,
        now
    )
    .fetch_optional(connection)
    .await
}

pub struct Grant {
    pub workspace_id: Uuid,
    pub user_id: Uuid,
    pub device: Device,
    pub sso_configuration: String,
    pub client_code_challenge: String,
}

pub async fn insert_code(
    connection: &mut SqliteConnection,
    code_hash: &str,
    grant: &Grant,
    expires_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO sso_codes
            (code_hash, workspace_id, user_id, device, sso_configuration, client_code_challenge, expires_at)
         VALUES (?, ?, ?, ?, ?, ?, ?)",
        code_hash,
        grant.workspace_id,
        grant.user_id,
        grant.device,
        grant.sso_configuration,
        grant.client_code_challenge,
        expires_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes an unexpired code, and returns what it grants.
pub async fn take_code(
    connection: &mut SqliteConnection,
    code_hash: &str,
    now: Timestamp,
) -> sqlx::Result<Option<Grant>> {
    sqlx::query_as!(
        Grant,
        r#"DELETE FROM sso_codes WHERE code_hash = ? AND expires_at > ?
        RETURNING workspace_id AS "workspace_id!: _", user_id AS "user_id!: _", device AS "device!: _",
            sso_configuration AS "sso_configuration!", client_code_challenge AS "client_code_challenge!""#,
        code_hash,
        now
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_linked_user_id(
    connection: &mut SqliteConnection,
    provider: &Provider,
    subject: &str,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT user_id AS "user_id: Uuid" FROM sso_identities
        WHERE workspace_id = ? AND issuer = ? AND subject = ?"#,
        provider.workspace_id,
        provider.issuer,
        subject
    )
    .fetch_optional(connection)
    .await
}

/// Returns false when the member is already linked to another subject of this issuer.
pub async fn insert_identity(
    connection: &mut SqliteConnection,
    provider: &Provider,
    subject: &str,
    user_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO sso_identities (workspace_id, issuer, subject, user_id) VALUES (?, ?, ?, ?)
         ON CONFLICT DO NOTHING",
        provider.workspace_id,
        provider.issuer,
        subject,
        user_id
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}
