//! Password sign-in and its rate limit.

use chrono::TimeDelta;
use garde::Validate;
use serde::Deserialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::sessions::{self, TokenPair};
use super::{passwords, queries};
use crate::database::{Origin, WriteTransaction};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;
use crate::text::{Title, normalize_email};
use crate::timestamp::Timestamp;
use crate::workspaces::{self, Workspace};

const MAXIMUM_FAILURE_COUNT: usize = 10;
const FAILURE_WINDOW: TimeDelta = TimeDelta::minutes(15);

#[derive(Deserialize, ToSchema, Validate)]
pub struct Credentials {
    #[garde(dive)]
    pub domain: Title,
    #[garde(dive)]
    pub email: Title,
    #[garde(skip)]
    pub password: String,
}

pub async fn sign_in(state: &AppState, credentials: Credentials) -> ApiResult<TokenPair> {
    let (workspace, user_id) = verify_credentials(state, credentials).await?;
    if !workspace.mobile_enabled {
        return Err(ApiError::mobile_access_disabled());
    }
    sessions::start_session(state, workspace.id, user_id).await
}

/// Returns the workspace and the id of the active member whom `credentials` identify.
pub async fn verify_credentials(
    state: &AppState,
    credentials: Credentials,
) -> ApiResult<(Workspace, Uuid)> {
    let email = normalize_email(&credentials.email);
    let mut reader = state.database.acquire_reader().await?;
    let workspace = workspaces::get_workspace_by_domain(&mut reader, &credentials.domain).await?;
    check_rate_limit(&mut reader, &email, state.clock.now()).await?;
    let account = queries::find_member_account(&mut reader, workspace.id, &email).await?;
    drop(reader);

    let password_hash = account.as_ref().and_then(|account| account.password_hash.clone());
    let is_password_valid = passwords::verify_password(credentials.password, password_hash).await?;

    // Checked again under the write lock, so that parallel guesses cannot exceed the limit.
    let mut transaction = WriteTransaction::begin(state, Origin::system(workspace.id)).await?;
    let now = transaction.now;
    check_rate_limit(&mut transaction, &email, now).await?;
    if let Some(account) = account.filter(|_| is_password_valid) {
        return Ok((workspace, account.id));
    }
    queries::insert_sign_in_failure(&mut transaction, &email, now + FAILURE_WINDOW).await?;
    transaction.commit_without_audit_entry().await?;
    Err(ApiError::new(ErrorCode::Unauthorized, "That email and password don’t match."))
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
