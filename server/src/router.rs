//! Assembles the features' routes.

use axum::Router;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request};
use axum::http::{Method, StatusCode, Uri};
use axum::middleware::{self, Next};
use axum::response::Response;
use tokio::time::Instant;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::{ApiError, ErrorCode};
use crate::extract::MAXIMUM_JSON_BYTES;
use crate::state::AppState;
use crate::{
    absences, account, approvals, attachments, audit, auth, chat, console, delivery, documents,
    inbox, invitations, members, mfa, pages, projects, realtime, reports, requests, routines,
    search, sso, tasks,
};

/// The JSON API: every route here is in the OpenAPI document.
pub fn build_api_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(check_health))
        .merge(absences::build_router())
        .merge(account::build_router())
        .merge(approvals::build_router())
        .merge(attachments::build_router())
        .merge(audit::build_router())
        .merge(auth::build_router())
        .merge(chat::build_router())
        .merge(delivery::build_router())
        .merge(documents::build_router())
        .merge(inbox::build_router())
        .merge(members::build_router())
        .merge(mfa::build_router())
        .merge(projects::build_router())
        .merge(reports::build_router())
        .merge(requests::build_router())
        .merge(routines::build_router())
        .merge(search::build_router())
        .merge(sso::build_router())
        .merge(tasks::build_router())
}

/// The pages that the server renders for browsers.
fn build_page_router() -> Router<AppState> {
    Router::new()
        .merge(account::build_page_router())
        .merge(console::build_page_router())
        .merge(invitations::build_page_router())
        .merge(pages::build_page_router())
        .merge(sso::build_page_router())
}

pub fn build_router(state: &AppState) -> Router {
    let router = Router::from(build_api_router()).merge(build_page_router());
    console::limit_sign_ins_by_address(router, state)
        .fallback(reject_unknown_path)
        .method_not_allowed_fallback(reject_unknown_method)
        .layer(DefaultBodyLimit::max(MAXIMUM_JSON_BYTES))
        .layer(middleware::from_fn(log_request))
        .with_state(state.clone())
        .layer(realtime::build_layer(state))
}

/// Answers while the server is running.
#[utoipa::path(get, path = "/health", security(()), responses((status = NO_CONTENT)))]
async fn check_health() -> StatusCode {
    StatusCode::NO_CONTENT
}

async fn reject_unknown_path(uri: Uri) -> ApiError {
    ApiError::not_found(format!("no route for path {}", uri.path()))
}

async fn reject_unknown_method(method: Method) -> ApiError {
    ApiError::new(ErrorCode::MethodNotAllowed, "That isn’t possible here.")
        .with_detail(format!("method {method} is not allowed on this path"))
}

/// Logs the route template and never the URL, which can hold a token or search text.
async fn log_request(matched_path: Option<MatchedPath>, request: Request, next: Next) -> Response {
    let method = request.method().clone();
    let start_time = Instant::now();
    let response = next.run(request).await;
    let route = matched_path.as_ref().map(MatchedPath::as_str);
    let status = response.status().as_u16();
    let duration_us = start_time.elapsed().as_micros() as u64;
    if status >= 400 {
        tracing::info!(%method, route, status, duration_us, "request failed");
    } else {
        tracing::debug!(%method, route, status, duration_us, "request succeeded");
    }
    response
}
