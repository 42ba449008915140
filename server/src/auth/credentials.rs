//! Password checks and their rate limit.

use chrono::TimeDelta;
use garde::Validate;
use serde::Deserialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{self, Account};
use super::{SignIn, SignInStep, get_next_step, passwords};
use crate::database::{Device, Origin, WriteTransaction};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;
use crate::text::{Title, normalize_email};
use crate::timestamp::Timestamp;
use crate::workspaces;

const MAXIMUM_FAILURE_COUNT: usize = 10;
const FAILURE_WINDOW: TimeDelta = TimeDelta::minutes(15);

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct Credentials {
    #[garde(dive)]
    pub domain: Title,
    #[garde(dive)]
    pub email: Title,
    #[garde(skip)]
    pub password: String,
    /// Shown in the account's list of signed-in devices.
    #[garde(dive)]
    pub device_name: Option<Title>,
}

/// The first step of a password sign-in on `device`.
pub async fn verify_credentials(
    state: &AppState,
    credentials: Credentials,
    device: Device,
) -> ApiResult<SignInStep> {
    let email = normalize_email(&credentials.email);
    let mut reader = state.database.acquire_reader().await?;
    let workspace = workspaces::get_workspace_by_domain(&mut reader, &credentials.domain).await?;
    let account = queries::find_member_account(&mut reader, workspace.id, &email).await?;
    drop(reader);

    let is_valid = check_password(state, &email, account.as_ref(), credentials.password).await?;
    let account = account.filter(|_| is_valid).ok_or_else(|| {
        ApiError::new(ErrorCode::Unauthorized, "That email and password don’t match.")
    })?;
    let sign_in = SignIn {
        device,
        device_name: credentials.device_name,
        ..SignIn::for_account(workspace.id, account)
    };
    get_next_step(state, sign_in).await
}

/// Checks the password of the account with `email`, whichever workspaces it belongs to.
pub async fn verify_account_password(
    state: &AppState,
    email: &str,
    password: String,
) -> ApiResult<bool> {
    let email = normalize_email(email);
    let account =
        queries::find_account_by_email(&mut *state.database.acquire_reader().await?, &email)
            .await?;
    check_password(state, &email, account.as_ref(), password).await
}

/// Requires the field `currentPassword` of a signed-in user, where the account has a password.
pub async fn confirm_current_password(
    state: &AppState,
    user_id: Uuid,
    current_password: Option<String>,
) -> ApiResult<Account> {
    let account =
        queries::get_account(&mut *state.database.acquire_reader().await?, user_id).await?;
    let password = current_password.unwrap_or_default();
    if account.password_hash.is_some()
        && !check_password(state, &account.email, Some(&account), password).await?
    {
        return Err(ApiError::invalid_field(
            "currentPassword",
            "That isn’t your current password.",
        ));
    }
    Ok(account)
}

/// Counts a failure against `email`, and does the same work with and without an `account`.
async fn check_password(
    state: &AppState,
    email: &str,
    account: Option<&Account>,
    password: String,
) -> ApiResult<bool> {
    let now = state.clock.now();
    check_rate_limit(&mut *state.database.acquire_reader().await?, email, now).await?;
    let password_hash = account.and_then(|account| account.password_hash.clone());
    let is_valid = passwords::verify_password(password, password_hash).await?;

    // Checked again under the write lock, so that parallel guesses cannot exceed the limit.
    let mut transaction = WriteTransaction::begin(state, Origin::maintenance()).await?;
    let now = transaction.now;
    check_rate_limit(&mut transaction, email, now).await?;
    if !is_valid {
        queries::insert_sign_in_failure(&mut transaction, email, now + FAILURE_WINDOW).await?;
        transaction.commit_without_audit_entry().await?;
    }
    Ok(is_valid)
}

async fn check_rate_limit(
    connection: &mut SqliteConnection,
    email: &str,
    now: Timestamp,
) -> ApiResult<()> {
    let expiry_times = queries::list_failure_expiry_times(connection, email, now).await?;
    if expiry_times.len() < MAXIMUM_FAILURE_COUNT {
        return Ok(());
    }
    let window_minutes = FAILURE_WINDOW.num_minutes();
    Err(ApiError::new(
        ErrorCode::RateLimited,
        format!("Too many attempts. Try again in {window_minutes} minutes."),
    )
    .with_detail(format!(
        "limit is {MAXIMUM_FAILURE_COUNT} failed sign-ins in {window_minutes} minutes"
    ))
    .with_retry_after(expiry_times[0] - now))
}
