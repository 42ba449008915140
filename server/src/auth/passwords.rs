//! The password rule, and Argon2id hashing off the async threads.

use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use tokio::sync::Semaphore;

use crate::error::{ApiError, ApiResult};
use crate::text::describe_length_violation;

pub const MINIMUM_PASSWORD_LENGTH: usize = 12;
const MAXIMUM_PASSWORD_LENGTH: usize = 200;

/// Each hash takes 19 MiB and a core, so a burst of sign-ins queues here.
static HASHING_PERMITS: Semaphore = Semaphore::const_new(2);

/// The rule for a password that a person chooses: its length, and no required character classes.
pub fn validate_new_password(password: &str, field_name: &str) -> ApiResult<()> {
    describe_length_violation(password, MINIMUM_PASSWORD_LENGTH..=MAXIMUM_PASSWORD_LENGTH)
        .map_or(Ok(()), |message| Err(ApiError::invalid_field(field_name, message)))
}

pub async fn hash_password(password: String) -> ApiResult<String> {
    let hash = run_hashing(move || Argon2::default().hash_password(password.as_bytes())).await?;
    Ok(hash.map_err(ApiError::internal)?.to_string())
}

/// Takes as long without a `password_hash`, so that timing does not reveal which accounts exist.
pub async fn verify_password(password: String, password_hash: Option<String>) -> ApiResult<bool> {
    let Some(password_hash) = password_hash else {
        return hash_password(password).await.map(|_| false);
    };
    let hash = PasswordHash::new(&password_hash).map_err(ApiError::internal)?;
    run_hashing(move || Argon2::default().verify_password(password.as_bytes(), &hash).is_ok()).await
}

async fn run_hashing<T: Send + 'static>(
    compute: impl FnOnce() -> T + Send + 'static,
) -> ApiResult<T> {
    let permit = HASHING_PERMITS.acquire().await.map_err(ApiError::internal)?;
    // The task holds the permit, because it keeps running when the request is cancelled.
    let task = tokio::task::spawn_blocking(move || {
        let _permit = permit;
        compute()
    });
    task.await.map_err(ApiError::internal)
}
