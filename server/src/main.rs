use std::sync::Arc;

use clap::{Parser, Subcommand};
use countersign::clock::SystemClock;
use countersign::config::Settings;
use countersign::state::AppState;
use countersign::{openapi, router, server};

#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

/// The Countersign server.
#[derive(Parser)]
#[command(version)]
struct CommandLine {
    #[command(flatten)]
    settings: Settings,
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Serve the API until SIGINT or SIGTERM.
    Serve,
    /// Print the OpenAPI document.
    Openapi,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let CommandLine { settings, command } = CommandLine::parse();
    match command {
        Command::Serve => {
            server::initialize_logging();
            let senders = countersign::delivery::Senders::from_settings(&settings.delivery)?;
            let state = AppState::open(settings, Arc::new(SystemClock), senders).await?;
            server::serve(&state, router::build_router(&state)).await
        }
        Command::Openapi => {
            println!("{}", openapi::build_document().to_pretty_json()?);
            Ok(())
        }
    }
}
