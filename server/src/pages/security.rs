use axum::Router;
use axum::http::{HeaderValue, header};
use axum::middleware::map_response;
use axum::response::{IntoResponse, Response};
use tower_http::csrf::{CsrfLayer, ProtectionError};

use super::PageError;
use crate::error::{ApiError, ErrorCode};
use crate::state::AppState;

const CONTENT_SECURITY_POLICY: &str = "default-src 'self'; script-src 'none'; object-src 'none'; \
    base-uri 'none'; form-action 'self'; frame-ancestors 'none'";

/// Adds the security headers to the routes of `router`, and refuses cross-origin form posts by
/// their `Sec-Fetch-Site` and `Origin` headers. A route that changes data must not be a GET.
pub fn protect_pages(router: Router<AppState>) -> Router<AppState> {
    router
        .route_layer(CsrfLayer::new().with_rejection_response(reject_cross_origin_request))
        .route_layer(map_response(add_security_headers))
}

fn reject_cross_origin_request(_: ProtectionError) -> Response {
    let message = "This form was sent from another site, so nothing was changed.";
    PageError::from(ApiError::new(ErrorCode::NotPermitted, message)).into_response()
}

async fn add_security_headers(mut response: Response) -> Response {
    let headers = [
        (header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY),
        (header::CACHE_CONTROL, "no-store"),
        // URLs hold tokens. "no-referrer" would also blank the `Origin` that `CsrfLayer` reads.
        (header::REFERRER_POLICY, "same-origin"),
        (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
    ];
    for (name, value) in headers {
        response.headers_mut().insert(name, HeaderValue::from_static(value));
    }
    response
}
