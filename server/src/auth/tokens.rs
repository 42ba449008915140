//! Signed tokens (JWT). Each purpose has its own audience, so none can stand in for another.

use std::path::Path;

use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};

use crate::error::{ApiError, ApiResult};
use crate::keys::load_or_create_key;
use crate::timestamp::Timestamp;

/// The subject is the session id.
pub const ACCESS_AUDIENCE: &str = "access";
/// The subject is the session id.
pub(super) const WEB_AUDIENCE: &str = "web";
/// The subject is the user id and the sign-in id.
pub(super) const SIGN_OUT_AUDIENCE: &str = "sign_out";
/// The subject is a `SignIn` that still needs its MFA code.
pub(super) const MFA_AUDIENCE: &str = "mfa";

#[derive(Deserialize, Serialize)]
struct Claims<T> {
    aud: String,
    exp: i64,
    subject: T,
}

pub struct VerifiedToken<T> {
    pub subject: T,
    pub expires_at: Timestamp,
}

pub struct TokenSigner {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
}

impl TokenSigner {
    pub fn load(data_directory: &Path) -> anyhow::Result<Self> {
        let key = load_or_create_key(data_directory, "signing.key")?;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(&key)?,
            decoding_key: DecodingKey::from_secret(&key)?,
        })
    }

    pub fn sign_token(
        &self,
        audience: &str,
        subject: impl Serialize,
        expires_at: Timestamp,
    ) -> ApiResult<String> {
        let claims =
            Claims { aud: audience.to_owned(), exp: expires_at.as_milliseconds() / 1000, subject };
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.encoding_key)
            .map_err(ApiError::internal)
    }

    pub fn verify_token<T: DeserializeOwned>(
        &self,
        audience: &str,
        token: &str,
        now: Timestamp,
    ) -> ApiResult<VerifiedToken<T>> {
        let mut validation = Validation::new(Algorithm::HS256);
        validation.set_audience(&[audience]);
        // The library would compare with the system clock, not the injected one.
        validation.validate_exp = false;
        let claims = jsonwebtoken::decode::<Claims<T>>(token, &self.decoding_key, &validation)
            .map_err(|error| {
                ApiError::unauthorized(format!("{audience} token is invalid: {error}"))
            })?
            .claims;
        let expires_at = Timestamp::from_milliseconds(claims.exp * 1000);
        if expires_at <= now {
            return Err(ApiError::unauthorized(format!(
                "{audience} token expired at {expires_at}"
            )));
        }
        Ok(VerifiedToken { subject: claims.subject, expires_at })
    }
}
