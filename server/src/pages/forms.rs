use askama::Template;
use axum::extract::{FromRequest, FromRequestParts, Request};
use axum::http::StatusCode;
use axum::http::request::Parts;
use axum::response::IntoResponse;
use axum_extra::extract::Form;
use serde::de::DeserializeOwned;
use uuid::Uuid;

use super::{PageError, PageResult, render_page};
use crate::error::{ApiError, ErrorCode};
use crate::extract::PathParameters;

/// A URL-encoded form. Repeated names fill a `Vec`, and an empty value is `None`.
pub struct PageForm<T>(pub T);

impl<S: Send + Sync, T: DeserializeOwned> FromRequest<S> for PageForm<T> {
    type Rejection = PageError;

    async fn from_request(request: Request, state: &S) -> Result<Self, PageError> {
        let Form(value) = Form::from_request(request, state).await.map_err(|rejection| {
            if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE {
                ApiError::new(ErrorCode::PayloadTooLarge, "That’s too much to send at once.")
            } else {
                ApiError::invalid_field("body", "The form couldn’t be read. Go back and try again.")
            }
        })?;
        Ok(Self(value))
    }
}

/// The path parameter `{id}`.
pub struct PageId(pub Uuid);

impl<S: Send + Sync> FromRequestParts<S> for PageId {
    type Rejection = PageError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> Result<Self, PageError> {
        Ok(Self(PathParameters::from_request_parts(parts, state).await?.0))
    }
}

/// The refusal that a form shows when it is rendered again. The default has none.
#[derive(Clone, Default)]
pub struct FormErrors(Option<ApiError>);

impl From<ApiError> for FormErrors {
    fn from(error: ApiError) -> Self {
        Self(Some(error))
    }
}

impl FormErrors {
    pub fn get_message(&self, field: impl AsRef<str>) -> Option<&str> {
        self.0.as_ref()?.0.field_errors.get(field.as_ref()).map(String::as_str)
    }

    /// Returns the message for the top of the form.
    pub fn get_summary(&self) -> Option<&str> {
        self.0.as_ref().map(|error| error.0.message.as_str())
    }

    /// Renders `template` with the HTTP status of the refusal, or 200 without one.
    pub fn render_page(&self, template: &impl Template) -> PageResult {
        let status = self.0.as_ref().map_or(StatusCode::OK, |error| error.0.code.to_status());
        Ok((status, render_page(template)?).into_response())
    }
}
