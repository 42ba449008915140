//! The process around the router: logging, the listener and graceful shutdown.

use std::net::SocketAddr;

use anyhow::Context;
use axum::Router;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tracing_subscriber::EnvFilter;

use crate::jobs;
use crate::state::AppState;

/// Writes JSON lines to standard error, filtered by `COUNTERSIGN_LOG`.
pub fn initialize_logging() {
    let filter = EnvFilter::try_from_env("COUNTERSIGN_LOG")
        .unwrap_or_else(|_| "warn,countersign=info".into());
    tracing_subscriber::fmt().json().with_env_filter(filter).with_writer(std::io::stderr).init();
}

/// Serves `router` and runs the jobs until SIGINT or SIGTERM, then finishes the open requests.
pub async fn serve(state: &AppState, router: Router) -> anyhow::Result<()> {
    let address = state.settings.listen_address;
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot bind --listen-address {address}"))?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let mut scheduler = jobs::start_scheduler(state).await?;
    tracing::info!(address = %listener.local_addr()?, "listening");

    let shutdown_state = state.clone();
    let shutdown = async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
        shutdown_state.realtime.close().await;
    };
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::warn!(%error, "cannot set TCP_NODELAY");
        }
    });
    axum::serve(listener, router.into_make_service_with_connect_info::<SocketAddr>())
        .with_graceful_shutdown(shutdown)
        .await?;
    scheduler.shutdown().await?;
    Ok(())
}
