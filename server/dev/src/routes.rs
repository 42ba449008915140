use std::net::SocketAddr;

use axum::extract::{ConnectInfo, Request, State};
use axum::http::StatusCode;
use axum::middleware::{self, Next};
use axum::response::Response;
use axum::routing::{get, post};
use axum::{Json, Router};
use chrono::TimeDelta;
use countersign::delivery::{Mail, Push};
use countersign::error::{ApiError, ApiResult};
use serde::Deserialize;

use crate::DevelopmentServer;
use crate::workspaces::{self, CreatedWorkspace, WorkspaceFixture};

pub fn build_router(server: DevelopmentServer) -> Router {
    Router::new()
        .route("/dev/workspaces", post(create_workspace))
        .route("/dev/clock", post(set_clock))
        .route("/dev/pushes", get(list_pushes))
        .route("/dev/mail", get(list_mail))
        .route_layer(middleware::from_fn(require_loopback))
        .with_state(server)
}

async fn require_loopback(
    ConnectInfo(peer): ConnectInfo<SocketAddr>,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    if !peer.ip().to_canonical().is_loopback() {
        return Err(ApiError::not_found(format!("peer {} is not a loopback address", peer.ip())));
    }
    Ok(next.run(request).await)
}

async fn create_workspace(
    State(server): State<DevelopmentServer>,
    Json(fixture): Json<WorkspaceFixture>,
) -> ApiResult<Json<CreatedWorkspace>> {
    workspaces::create_workspace(&server.state, fixture).await.map(Json)
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ClockInput {
    offset_seconds: i32,
}

async fn set_clock(
    State(server): State<DevelopmentServer>,
    Json(input): Json<ClockInput>,
) -> StatusCode {
    server.clock.set_offset(TimeDelta::seconds(input.offset_seconds.into()));
    server.run_due_jobs().await;
    StatusCode::NO_CONTENT
}

async fn list_pushes(State(server): State<DevelopmentServer>) -> Json<Vec<Push>> {
    Json(server.push_sender.list_pushes())
}

async fn list_mail(State(server): State<DevelopmentServer>) -> Json<Vec<Mail>> {
    Json(server.mailer.list_mail())
}
