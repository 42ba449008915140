//! The Countersign server with fakes and `/dev` routes, for development and tests.

mod account_fixture;
pub mod clock;
mod request_fixture;
mod routes;
pub mod workspaces;

use std::sync::Arc;

use axum::Router;
use countersign::config::Settings;
use countersign::router::build_router;
use countersign::state::AppState;
use tower_http::cors::CorsLayer;

use crate::clock::DevelopmentClock;

#[derive(Clone)]
pub struct DevelopmentServer {
    pub state: AppState,
    pub clock: Arc<DevelopmentClock>,
}

impl DevelopmentServer {
    pub async fn open(settings: Settings, clock: Arc<DevelopmentClock>) -> anyhow::Result<Self> {
        Ok(Self {
            state: AppState::open(settings, clock.clone(), Default::default()).await?,
            clock,
        })
    }

    /// CORS is for the browser preview, and does not cover the `/dev` routes.
    pub fn build_router(&self) -> Router {
        build_router(&self.state)
            .layer(CorsLayer::very_permissive())
            .merge(routes::build_router(self.clone()))
    }

    pub async fn run_due_jobs(&self) {
        countersign::jobs::run_due_jobs(&self.state).await;
    }
}
