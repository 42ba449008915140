//! The code check of a sign-in. It runs under the write lock, so parallel guesses all count.

use chrono::TimeDelta;
use uuid::Uuid;

use super::codes::{find_matching_step, hash_recovery_code};
use super::queries::{self, Factor};
use crate::audit::NewAuditEntry;
use crate::database::{Origin, WriteTransaction};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::members::commands::commit_account_change;
use crate::state::AppState;

const MAXIMUM_FAILURE_COUNT: i64 = 5;
const LOCK_DURATION: TimeDelta = TimeDelta::minutes(5);

/// Accepts an authenticator code or a recovery code of `user_id`, each only once.
pub async fn consume_code(
    state: &AppState,
    origin: Origin,
    user_id: Uuid,
    code: &str,
) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state, origin).await?;
    let now = transaction.now;
    let factor = queries::find_factor(&mut transaction, user_id).await?;
    let mut factor = factor
        .filter(|factor| factor.confirmed_at.is_some())
        .ok_or_else(|| ApiError::unauthorized("MFA was turned off during the sign-in"))?;
    if let Some(locked_until) = factor.locked_until.filter(|&locked_until| locked_until > now) {
        return Err(build_lock_error(locked_until - now));
    }

    let secret = state.auth.cipher.decrypt_secret(&factor.encrypted_secret, user_id)?;
    let step = find_matching_step(secret, code, now).filter(|&step| step > factor.last_used_step);
    let is_recovery_code = step.is_none()
        && queries::delete_recovery_code(&mut transaction, user_id, &hash_recovery_code(code))
            .await?;
    if step.is_none() && !is_recovery_code {
        return Err(record_failure(transaction, factor).await?);
    }

    factor.last_used_step = step.unwrap_or(factor.last_used_step);
    factor.failure_count = 0;
    queries::upsert_factor(&mut transaction, &factor).await?;
    if !is_recovery_code {
        return transaction.commit_without_audit_entry().await;
    }
    commit_account_change(transaction, user_id, |user| {
        NewAuditEntry::new(user, "recovery_code_used")
    })
    .await
}

/// Commits the failure, and returns the error that answers it.
async fn record_failure(
    mut transaction: WriteTransaction,
    mut factor: Factor,
) -> ApiResult<ApiError> {
    factor.failure_count += 1;
    let remaining_count = MAXIMUM_FAILURE_COUNT - factor.failure_count;
    if remaining_count > 0 {
        queries::upsert_factor(&mut transaction, &factor).await?;
        transaction.commit_without_audit_entry().await?;
        let noun = if remaining_count == 1 { "try" } else { "tries" };
        let message = format!("That code didn’t work. {remaining_count} {noun} left.");
        return Ok(ApiError::new(ErrorCode::Unauthorized, message)
            .with_detail("code is wrong or was already used"));
    }
    factor.failure_count = 0;
    factor.locked_until = Some(transaction.now + LOCK_DURATION);
    queries::upsert_factor(&mut transaction, &factor).await?;
    commit_account_change(transaction, factor.user_id, |user| NewAuditEntry::new(user, "locked"))
        .await?;
    Ok(build_lock_error(LOCK_DURATION))
}

fn build_lock_error(remaining_duration: TimeDelta) -> ApiError {
    let lock_minutes = LOCK_DURATION.num_minutes();
    let message = format!("Too many wrong codes. Sign-in is locked for {lock_minutes} minutes.");
    ApiError::new(ErrorCode::AccountLocked, message)
        .with_detail(format!("limit is {MAXIMUM_FAILURE_COUNT} wrong codes in a row"))
        .with_retry_after(remaining_duration)
}
