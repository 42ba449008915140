//! Turns MFA on and off. The routes confirm the current password first.

use serde::Serialize;
use totp_rs::Secret;
use utoipa::ToSchema;
use uuid::Uuid;

use super::codes::{build_totp, find_matching_step, generate_recovery_codes, hash_recovery_code};
use super::queries::{self, Factor};
use crate::audit::NewAuditEntry;
use crate::auth::Actor;
use crate::database::{Origin, WriteTransaction};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::members::commands::commit_account_change;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MfaEnrollment {
    /// Base32, for typing into an authenticator.
    secret: String,
    /// The `otpauth:` URI that opens an authenticator.
    uri: String,
    /// A `data:` URI of a PNG image that encodes `uri`.
    qr_code: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RecoveryCodes {
    /// Returned only once; the server keeps their hashes.
    recovery_codes: Vec<String>,
}

/// Stores a new secret, which takes effect when `confirm_enrollment` receives one of its codes.
pub async fn start_enrollment(
    state: &AppState,
    actor: &Actor,
    email: &str,
) -> ApiResult<MfaEnrollment> {
    let totp = build_totp(Secret::generate(), email)?;
    let qr_code = totp.to_qr_base64().map_err(ApiError::internal)?;
    let enrollment = MfaEnrollment {
        secret: totp.secret().to_base32(),
        uri: totp.to_url().map_err(ApiError::internal)?,
        qr_code: format!("data:image/png;base64,{qr_code}"),
    };
    let mut transaction = WriteTransaction::begin(state, actor.to_origin()).await?;
    if queries::is_enabled(&mut transaction, actor.user_id).await? {
        return Err(build_state_error("Two-step verification is already on."));
    }
    let factor = build_factor(state, actor.user_id, totp.secret())?;
    queries::upsert_factor(&mut transaction, &factor).await?;
    transaction.commit_without_audit_entry().await?;
    Ok(enrollment)
}

pub async fn confirm_enrollment(
    state: &AppState,
    actor: &Actor,
    code: &str,
) -> ApiResult<RecoveryCodes> {
    let mut transaction = WriteTransaction::begin(state, actor.to_origin()).await?;
    let factor = queries::find_factor(&mut transaction, actor.user_id).await?;
    let mut factor = factor
        .filter(|factor| factor.confirmed_at.is_none())
        .ok_or_else(|| build_state_error("This setup has ended. Go back to see its status."))?;
    let secret = state.auth.cipher.decrypt_secret(&factor.encrypted_secret, actor.user_id)?;
    factor.last_used_step = find_matching_step(secret, code, transaction.now).ok_or_else(|| {
        ApiError::invalid_field("code", "That code didn’t work. Enter the one showing now.")
    })?;
    factor.confirmed_at = Some(transaction.now);
    queries::upsert_factor(&mut transaction, &factor).await?;
    commit_recovery_codes(transaction, actor.user_id, "mfa_enabled").await
}

/// Turns MFA on with a Base32 secret that the user's authenticator already holds.
pub async fn enable_with_secret(
    state: &AppState,
    origin: Origin,
    user_id: Uuid,
    base32_secret: &str,
) -> ApiResult<RecoveryCodes> {
    let secret = Secret::try_from_base32(base32_secret)
        .map_err(|_| ApiError::invalid_field("secret", "This isn’t a Base32 key."))?;
    let mut transaction = WriteTransaction::begin(state, origin).await?;
    let factor =
        Factor { confirmed_at: Some(transaction.now), ..build_factor(state, user_id, &secret)? };
    queries::upsert_factor(&mut transaction, &factor).await?;
    commit_recovery_codes(transaction, user_id, "mfa_enabled").await
}

pub async fn regenerate_recovery_codes(
    state: &AppState,
    actor: &Actor,
) -> ApiResult<RecoveryCodes> {
    let mut transaction = WriteTransaction::begin(state, actor.to_origin()).await?;
    if !queries::is_enabled(&mut transaction, actor.user_id).await? {
        return Err(build_state_error("Two-step verification is off."));
    }
    commit_recovery_codes(transaction, actor.user_id, "recovery_codes_replaced").await
}

/// Turns MFA off for someone who lost their authenticator. The caller decides who may.
pub async fn reset_mfa(state: &AppState, origin: Origin, user_id: Uuid) -> ApiResult<()> {
    remove_factor(state, origin, user_id, "mfa_reset").await
}

pub async fn disable_mfa(state: &AppState, actor: &Actor) -> ApiResult<()> {
    remove_factor(state, actor.to_origin(), actor.user_id, "mfa_disabled").await
}

fn build_factor(state: &AppState, user_id: Uuid, secret: &Secret) -> ApiResult<Factor> {
    Ok(Factor {
        user_id,
        encrypted_secret: state.auth.cipher.encrypt_secret(secret, user_id)?,
        confirmed_at: None,
        last_used_step: 0,
        failure_count: 0,
        locked_until: None,
    })
}

async fn commit_recovery_codes(
    mut transaction: WriteTransaction,
    user_id: Uuid,
    action: &'static str,
) -> ApiResult<RecoveryCodes> {
    let recovery_codes = generate_recovery_codes();
    let hashes: Vec<String> = recovery_codes.iter().map(|code| hash_recovery_code(code)).collect();
    queries::replace_recovery_codes(&mut transaction, user_id, &hashes).await?;
    commit_account_change(transaction, user_id, |user| NewAuditEntry::new(user, action)).await?;
    Ok(RecoveryCodes { recovery_codes })
}

async fn remove_factor(
    state: &AppState,
    origin: Origin,
    user_id: Uuid,
    action: &'static str,
) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state, origin).await?;
    if !queries::is_enabled(&mut transaction, user_id).await? {
        return Ok(());
    }
    queries::delete_factor(&mut transaction, user_id).await?;
    commit_account_change(transaction, user_id, |user| NewAuditEntry::new(user, action)).await
}

fn build_state_error(message: &str) -> ApiError {
    ApiError::new(ErrorCode::VersionConflict, message)
        .with_detail("the account's MFA state does not allow this operation")
}
