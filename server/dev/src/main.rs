use std::sync::Arc;

use clap::Parser;
use countersign::config::Settings;
use countersign::server;
use countersign_dev::DevelopmentServer;
use countersign_dev::clock::DevelopmentClock;

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    server::initialize_logging();
    let development_server =
        DevelopmentServer::open(Settings::parse(), Arc::new(DevelopmentClock::default())).await?;
    server::serve(&development_server.state, development_server.build_router()).await
}
