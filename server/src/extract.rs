//! Extractors that validate their input and reject with an `ApiError` naming the field.

use axum::body::Bytes;
use axum::extract::{FromRequest, FromRequestParts, Path, Request};
use axum::http::StatusCode;
use axum::http::request::Parts;
use garde::Validate;
use heck::ToLowerCamelCase;
use serde::de::DeserializeOwned;

use crate::error::{ApiError, ApiResult, ErrorCode};

pub const MAXIMUM_JSON_BYTES: usize = 256 * 1024;

/// A JSON request body that passed its `garde` rules.
pub struct ValidJson<T>(pub T);

impl<S: Send + Sync, T: DeserializeOwned + Validate<Context = ()>> FromRequest<S> for ValidJson<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let bytes = Bytes::from_request(request, state).await.map_err(|rejection| {
            if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE {
                ApiError::new(ErrorCode::PayloadTooLarge, "That’s too much to send at once.")
                    .with_detail(format!("JSON body exceeds {} KB", MAXIMUM_JSON_BYTES / 1024))
            } else {
                describe_parse_error(".", rejection.body_text())
            }
        })?;
        let value = deserialize_input(&mut serde_json::Deserializer::from_slice(&bytes))?;
        validate_input(&value)?;
        Ok(Self(value))
    }
}

pub struct QueryParameters<T>(pub T);

impl<S: Send + Sync, T: DeserializeOwned> FromRequestParts<S> for QueryParameters<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Self> {
        let pairs = form_urlencoded::parse(parts.uri.query().unwrap_or_default().as_bytes());
        deserialize_input(serde_urlencoded::Deserializer::new(pairs)).map(Self)
    }
}

/// Path parameters. A malformed id names no record, so it is a 404.
pub struct PathParameters<T>(pub T);

impl<S: Send + Sync, T: DeserializeOwned + Send> FromRequestParts<S> for PathParameters<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        match Path::from_request_parts(parts, state).await {
            Ok(Path(value)) => Ok(Self(value)),
            Err(rejection) => Err(ApiError::not_found(rejection.body_text())),
        }
    }
}

/// Applies the `garde` rules of `input`, and reports violations by camelCase field path.
pub fn validate_input(input: &impl Validate<Context = ()>) -> ApiResult<()> {
    input.validate().map_err(|report| {
        let field_errors = report.iter().map(|(path, error)| {
            let segments: Vec<String> =
                path.to_string().split('.').map(|name| name.to_lower_camel_case()).collect();
            (segments.join("."), error.message().to_owned())
        });
        ApiError::invalid_fields(field_errors.collect())
    })
}

fn deserialize_input<'de, T: DeserializeOwned>(
    deserializer: impl serde::Deserializer<'de>,
) -> ApiResult<T> {
    serde_path_to_error::deserialize(deserializer)
        .map_err(|error| describe_parse_error(&error.path().to_string(), error.inner().to_string()))
}

/// `path` is "." for the root. serde reports a missing field at its parent's path.
fn describe_parse_error(path: &str, cause: String) -> ApiError {
    let missing_field =
        cause.strip_prefix("missing field `").and_then(|rest| rest.split('`').next());
    let error = match (path, missing_field) {
        (".", Some(field)) => ApiError::invalid_field(field, "This is required."),
        (_, Some(field)) => ApiError::invalid_field(format!("{path}.{field}"), "This is required."),
        ("." | "?", None) => ApiError::invalid_field("body", "The request couldn’t be read."),
        (_, None) => ApiError::invalid_field(path, "This value isn’t valid."),
    };
    error.with_detail(format!("{path}: {cause}"))
}
