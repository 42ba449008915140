//! The one error type of commands and routes, and its JSON form.

use std::collections::BTreeMap;
use std::fmt::{self, Display};
use std::io;

use axum::Json;
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use chrono::TimeDelta;
use serde::Serialize;
use serde_json::{Value, json};
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

const SQLITE_FULL: &str = "13";

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    Unauthorized,
    NotPermitted,
    MobileAccessDisabled,
    NotFound,
    WorkspaceNotFound,
    MethodNotAllowed,
    VersionConflict,
    PayloadTooLarge,
    UnsupportedMediaType,
    ValidationFailed,
    AccountLocked,
    RateLimited,
    InternalError,
    ProviderUnavailable,
    StorageFull,
}

impl ErrorCode {
    pub fn to_status(self) -> StatusCode {
        match self {
            Self::Unauthorized => StatusCode::UNAUTHORIZED,
            Self::NotPermitted | Self::MobileAccessDisabled => StatusCode::FORBIDDEN,
            Self::NotFound | Self::WorkspaceNotFound => StatusCode::NOT_FOUND,
            Self::MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            Self::VersionConflict => StatusCode::CONFLICT,
            Self::PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::UnsupportedMediaType => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            Self::ValidationFailed => StatusCode::UNPROCESSABLE_ENTITY,
            Self::AccountLocked => StatusCode::LOCKED,
            Self::RateLimited => StatusCode::TOO_MANY_REQUESTS,
            Self::InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            Self::ProviderUnavailable => StatusCode::BAD_GATEWAY,
            Self::StorageFull => StatusCode::INSUFFICIENT_STORAGE,
        }
    }
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorBody {
    pub code: ErrorCode,
    /// For the app's user.
    pub message: String,
    /// For developers: names the parameter and value.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub detail: Option<String>,
    /// With `validation_failed`: a message for the user by field path.
    #[serde(skip_serializing_if = "BTreeMap::is_empty")]
    pub field_errors: BTreeMap<String, String>,
    /// With `version_conflict`: the record as its detail route returns it.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub current_record: Option<Value>,
    /// With `account_locked` and `rate_limited`.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub retry_after_seconds: Option<i64>,
}

#[derive(Clone, Debug)]
pub struct ApiError(pub Box<ErrorBody>);

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self(Box::new(ErrorBody {
            code,
            message: message.into(),
            detail: None,
            field_errors: BTreeMap::new(),
            current_record: None,
            retry_after_seconds: None,
        }))
    }

    pub fn with_detail(mut self, detail: impl Into<String>) -> Self {
        self.0.detail = Some(detail.into());
        self
    }

    pub fn with_retry_after(mut self, delay: TimeDelta) -> Self {
        self.0.retry_after_seconds = Some((delay + TimeDelta::milliseconds(999)).num_seconds());
        self
    }

    pub fn unauthorized(detail: impl Into<String>) -> Self {
        Self::new(ErrorCode::Unauthorized, "Please sign in again.").with_detail(detail)
    }

    pub fn not_permitted(detail: impl Into<String>) -> Self {
        Self::new(ErrorCode::NotPermitted, "not permitted").with_detail(detail)
    }

    pub fn mobile_access_disabled() -> Self {
        Self::new(ErrorCode::MobileAccessDisabled, "mobile access disabled")
    }

    pub fn not_found(detail: impl Into<String>) -> Self {
        Self::new(ErrorCode::NotFound, "We couldn’t find that.").with_detail(detail)
    }

    pub fn version_conflict(message: impl Into<String>, current_record: &impl Serialize) -> Self {
        let mut error = Self::new(ErrorCode::VersionConflict, message);
        error.0.current_record = Some(json!(current_record));
        error
    }

    /// A 422 for one field. `message` is for the user.
    pub fn invalid_field(field: impl Into<String>, message: impl Into<String>) -> Self {
        Self::invalid_fields(BTreeMap::from([(field.into(), message.into())]))
    }

    pub fn invalid_fields(field_errors: BTreeMap<String, String>) -> Self {
        let message = field_errors.values().next().cloned().unwrap_or_default();
        let fields: Vec<&str> = field_errors.keys().map(String::as_str).collect();
        let detail = format!("invalid fields: {}", fields.join(", "));
        let mut error = Self::new(ErrorCode::ValidationFailed, message).with_detail(detail);
        error.0.field_errors = field_errors;
        error
    }

    /// Logs `cause` and returns a 500 that does not reveal it.
    pub fn internal(cause: impl Display) -> Self {
        tracing::error!(%cause, "internal error");
        Self::new(ErrorCode::InternalError, "Something went wrong on the server. Try again.")
    }

    fn storage_full(cause: impl Display) -> Self {
        tracing::error!(%cause, "data directory is full");
        let message = "The server is out of storage, so nothing was saved. Tell your admin.";
        Self::new(ErrorCode::StorageFull, message)
    }
}

impl Display for ApiError {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        match &self.0.detail {
            Some(detail) => write!(formatter, "{} ({detail})", self.0.message),
            None => formatter.write_str(&self.0.message),
        }
    }
}

impl std::error::Error for ApiError {}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        match error.as_database_error().and_then(|error| error.code()).as_deref() {
            Some(SQLITE_FULL) => Self::storage_full(&error),
            _ => Self::internal(&error),
        }
    }
}

impl From<io::Error> for ApiError {
    fn from(error: io::Error) -> Self {
        match error.kind() {
            io::ErrorKind::StorageFull => Self::storage_full(error),
            _ => Self::internal(error),
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        (self.0.code.to_status(), Json(self.0)).into_response()
    }
}
