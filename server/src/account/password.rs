//! Changes a password: with the current one, or through a single-use link.

use chrono::TimeDelta;
use sqlx::Connection;
use uuid::Uuid;

use super::model::PasswordChangeInput;
use super::queries::{self, PasswordReset};
use crate::audit::NewAuditEntry;
use crate::auth::passwords::{hash_password, validate_new_password};
use crate::auth::{self, Account, Actor, sessions};
use crate::database::{Device, Origin, WriteTransaction};
use crate::delivery::{Mail, enqueue_mail};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::keys::{generate_secret_token, hash_sha256};
use crate::members::commands::{commit_account_change, mark_email_verified};
use crate::state::AppState;
use crate::text::normalize_email;

pub const RESET_PATH: &str = "/reset-password";
const RESET_LINK_LIFETIME: TimeDelta = TimeDelta::hours(1);
const MAXIMUM_OPEN_RESET_COUNT: i64 = 5;

/// Changes the actor's password, and ends their sign-ins on every other device.
pub async fn change_password(
    state: &AppState,
    actor: &Actor,
    input: PasswordChangeInput,
) -> ApiResult<()> {
    validate_new_password(&input.new_password, "newPassword")?;
    let account =
        auth::confirm_current_password(state, actor.user_id, input.current_password).await?;
    let password_hash = hash_password(input.new_password).await?;

    let mut transaction = WriteTransaction::begin(state, actor.to_origin()).await?;
    // A password opens every workspace, so one workspace's provider cannot vouch for the first one.
    let memberships = auth::list_memberships(&mut transaction, actor).await?;
    if account.password_hash.is_none()
        && memberships.iter().any(|membership| membership.requires_sign_in)
    {
        let message =
            "To set your first password, use “Forgot your password?” on the sign-in screen.";
        return Err(ApiError::invalid_field("newPassword", message));
    }
    let session_id = Some(actor.session_id);
    commit_password(transaction, &account, &password_hash, session_id, "password_changed").await
}

/// Mails a reset link if `email` has an account. The answer is the same if it has none.
pub async fn request_password_reset(state: &AppState, email: &str) -> ApiResult<()> {
    if !state.senders.can_send_mail() {
        let message = "This server can’t send email. Ask your admin to get you a reset link.";
        return Err(ApiError::new(ErrorCode::ProviderUnavailable, message)
            .with_detail("SMTP is not configured"));
    }
    let email = normalize_email(email);
    let mut transaction = WriteTransaction::begin(state, Origin::maintenance()).await?;
    let now = transaction.now;
    if queries::count_password_resets(&mut transaction, &email, now).await?
        >= MAXIMUM_OPEN_RESET_COUNT
    {
        let message = "Too many links were requested. Use the last one, or try again in an hour.";
        return Err(ApiError::new(ErrorCode::RateLimited, message)
            .with_detail(format!("limit is {MAXIMUM_OPEN_RESET_COUNT} reset links in an hour")));
    }
    let reset = PasswordReset { email, is_mailed: true };
    let link = insert_reset_link(state, &mut transaction, &reset).await?;
    if auth::find_account_by_email(&mut transaction, &reset.email).await?.is_some() {
        let body = format!(
            "Open this link to choose a new password. It works once, for one hour.\n\n{link}\n\n\
             If you didn’t ask for it, ignore this email. Your password stays as it is.\n"
        );
        let subject = "Reset your Countersign password".to_owned();
        enqueue_mail(&mut transaction, Mail { to: reset.email, subject, body }).await?;
    }
    transaction.commit_without_audit_entry().await
}

/// Returns a reset link for the operator to pass on, where the server sends no mail.
pub async fn create_password_reset_link(state: &AppState, email: &str) -> ApiResult<String> {
    let reset = PasswordReset { email: normalize_email(email), is_mailed: false };
    let mut transaction = WriteTransaction::begin(state, Origin::maintenance()).await?;
    let account = auth::find_account_by_email(&mut transaction, &reset.email).await?;
    let account =
        account.ok_or_else(|| ApiError::not_found(format!("no account has email {email}")))?;
    let link = insert_reset_link(state, &mut transaction, &reset).await?;
    commit_account_change(transaction, account.id, |user| {
        NewAuditEntry::new(user, "reset_link_created")
    })
    .await?;
    Ok(link)
}

pub struct ResetLink {
    pub account: Account,
    is_mailed: bool,
}

/// Fails for a link that is unknown, used or expired.
pub async fn get_reset_link(state: &AppState, token: &str) -> ApiResult<ResetLink> {
    let build_error = || {
        let message =
            "This link was already used or has expired. Ask for a new one from the sign-in screen.";
        ApiError::new(ErrorCode::NotFound, message)
    };
    // One snapshot, so that an unused link is never paired with the account as it is after a reset.
    let mut reader = state.database.acquire_reader().await?;
    let mut snapshot = reader.begin().await?;
    let now = state.clock.now();
    let reset = queries::find_password_reset(&mut snapshot, &hash_sha256(token), now).await?;
    let reset = reset.ok_or_else(build_error)?;
    let account = auth::find_account_by_email(&mut snapshot, &reset.email).await?;
    snapshot.commit().await?;
    Ok(ResetLink { account: account.ok_or_else(build_error)?, is_mailed: reset.is_mailed })
}

/// Sets the password of the link's account, and ends all of its sessions.
pub async fn reset_password(
    state: &AppState,
    ResetLink { account, is_mailed }: &ResetLink,
    new_password: String,
) -> ApiResult<()> {
    validate_new_password(&new_password, "password")?;
    let password_hash = hash_password(new_password).await?;
    let origin = Origin { user_id: Some(account.id), device: Device::Web, ..Origin::maintenance() };
    let mut transaction = WriteTransaction::begin(state, origin).await?;
    if *is_mailed {
        mark_email_verified(&mut transaction, account.id).await?;
    }
    auth::delete_sign_in_failures(&mut transaction, &account.email).await?;
    commit_password(transaction, account, &password_hash, None, "password_reset").await
}

async fn insert_reset_link(
    state: &AppState,
    transaction: &mut WriteTransaction,
    reset: &PasswordReset,
) -> ApiResult<String> {
    let (token, expires_at) = (generate_secret_token(), transaction.now + RESET_LINK_LIFETIME);
    queries::insert_password_reset(transaction, &hash_sha256(&token), reset, expires_at).await?;
    Ok(state.settings.build_public_url(&format!("{RESET_PATH}/{token}")))
}

async fn commit_password(
    mut transaction: WriteTransaction,
    account: &Account,
    password_hash: &str,
    kept_session_id: Option<Uuid>,
    action: &'static str,
) -> ApiResult<()> {
    if !queries::update_password_hash(&mut transaction, &account.auth_id, password_hash).await? {
        return Err(ApiError::new(ErrorCode::VersionConflict, "Your password was just changed."));
    }
    queries::delete_password_resets(&mut transaction, &account.email).await?;
    sessions::end_other_sessions(&mut transaction, account.id, kept_session_id).await?;
    commit_account_change(transaction, account.id, |user| NewAuditEntry::new(user, action)).await
}
