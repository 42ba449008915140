//! Generates and matches authenticator codes and recovery codes.

use rand::seq::IndexedRandom;
use totp_rs::{Builder, Secret, Totp};

use crate::error::{ApiError, ApiResult};
use crate::keys::hash_sha256;
use crate::timestamp::Timestamp;

const ISSUER_NAME: &str = "Countersign";
const RECOVERY_CODE_COUNT: usize = 10;
/// Omits the characters that people confuse: 0, 1, i, l and o.
const RECOVERY_CODE_ALPHABET: &[u8] = b"23456789abcdefghjkmnpqrstuvwxyz";

/// Six digits, SHA-1, 30-second steps and one step of skew: what every authenticator supports.
pub fn build_totp(secret: impl Into<Secret>, email: &str) -> ApiResult<Totp> {
    Builder::new()
        .with_secret(secret)
        .with_issuer(Some(ISSUER_NAME))
        // The colon separates issuer and account in an otpauth URI.
        .with_account_name(email.replace(':', ""))
        .build()
        .map_err(ApiError::internal)
}

/// Returns the time step at which `secret` generates `code`, if that step is near `now`.
pub fn find_matching_step(secret: Vec<u8>, code: &str, now: Timestamp) -> Option<i64> {
    let totp = Builder::new().with_secret(secret).build_noncompliant();
    let step = totp.check(&normalize_code(code), now.as_milliseconds() as u64 / 1000)?;
    Some(step as i64)
}

/// Each code is four groups of four characters, about 79 bits, which a fast hash protects.
pub fn generate_recovery_codes() -> Vec<String> {
    let mut generator = rand::rng();
    let mut generate_group = |_| -> String {
        let characters = (0..4).filter_map(|_| RECOVERY_CODE_ALPHABET.choose(&mut generator));
        characters.map(|&byte| char::from(byte)).collect()
    };
    (0..RECOVERY_CODE_COUNT).map(|_| [(); 4].map(&mut generate_group).join("-")).collect()
}

pub fn hash_recovery_code(code: &str) -> String {
    hash_sha256(normalize_code(code))
}

fn normalize_code(code: &str) -> String {
    code.to_ascii_lowercase().chars().filter(char::is_ascii_alphanumeric).collect()
}
