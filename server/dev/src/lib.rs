//! The Countersign server with fakes and `/dev` routes, for development and tests.

mod account_fixture;
pub mod clock;
mod fake_senders;
mod request_fixture;
mod routes;
pub mod workspaces;

use std::sync::Arc;

use axum::Router;
use countersign::config::Settings;
use countersign::delivery::Senders;
use countersign::jobs;
use countersign::router::build_router;
use countersign::state::AppState;
use tower_http::cors::CorsLayer;

use crate::clock::DevelopmentClock;
use crate::fake_senders::{FakeMailer, FakePushSender};

#[derive(Clone)]
pub struct DevelopmentServer {
    pub state: AppState,
    pub clock: Arc<DevelopmentClock>,
    pub push_sender: Arc<FakePushSender>,
    pub mailer: Arc<FakeMailer>,
}

impl DevelopmentServer {
    /// A fake stands in for each sender that `settings` does not configure.
    pub async fn open(settings: Settings, clock: Arc<DevelopmentClock>) -> anyhow::Result<Self> {
        let (push_sender, mailer) =
            (Arc::<FakePushSender>::default(), Arc::<FakeMailer>::default());
        let mut senders = Senders::from_settings(&settings.delivery)?;
        senders.push_sender.get_or_insert(push_sender.clone());
        senders.mailer.get_or_insert(mailer.clone());
        let state = AppState::open(settings, clock.clone(), senders).await?;
        Ok(Self { state, clock, push_sender, mailer })
    }

    /// CORS is for the browser preview, and does not cover the `/dev` routes.
    pub fn build_router(&self) -> Router {
        build_router(&self.state)
            .layer(CorsLayer::very_permissive())
            .merge(routes::build_router(self.clone()))
    }

    /// Runs the due jobs, then delivers the due pushes and mail.
    pub async fn run_due_jobs(&self) {
        jobs::run_due_jobs(&self.state).await;
        jobs::deliver_pushes(&self.state).await;
        jobs::deliver_mail(&self.state).await;
    }
}
