use askama::Template;
use axum::response::{Html, IntoResponse, Response};

use crate::error::{ApiError, ErrorCode};

pub type PageResult = Result<Response, PageError>;

/// An `ApiError` that responds with a page.
pub struct PageError(ApiError);

impl<E: Into<ApiError>> From<E> for PageError {
    fn from(error: E) -> Self {
        Self(error.into())
    }
}

#[derive(Template)]
#[template(path = "error.html")]
struct ErrorPage<'a> {
    heading: &'a str,
    message: &'a str,
}

impl IntoResponse for PageError {
    fn into_response(self) -> Response {
        let ApiError(error) = &self.0;
        let heading = match error.code {
            ErrorCode::NotFound | ErrorCode::WorkspaceNotFound => "Nothing here",
            ErrorCode::NotPermitted => "Not permitted",
            _ => "That didn’t work",
        };
        match (ErrorPage { heading, message: &error.message }).render() {
            Ok(html) => (error.code.to_status(), Html(html)).into_response(),
            Err(cause) => ApiError::internal(cause).into_response(),
        }
    }
}

pub fn render_page(template: &impl Template) -> PageResult {
    Ok(Html(template.render().map_err(ApiError::internal)?).into_response())
}
