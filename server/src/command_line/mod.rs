//! The operator's commands.

mod audit;
mod backup;
mod user;
mod workspace;

use std::path::{Path, PathBuf};
use std::sync::Arc;

use anyhow::{Context, ensure};
use clap::{Parser, Subcommand};
use sqlx::sqlite::SqliteConnectOptions;
use sqlx::{ConnectOptions, SqliteConnection};

use self::audit::AuditCommand;
use self::user::UserCommand;
use self::workspace::WorkspaceCommand;
use crate::clock::SystemClock;
use crate::config::Settings;
use crate::database::DATABASE_FILE_NAME;
use crate::delivery::Senders;
use crate::state::AppState;
use crate::{openapi, router, server};

/// The Countersign server.
#[derive(Parser)]
#[command(name = "countersign", version)]
pub struct CommandLine {
    #[command(flatten, next_help_heading = "Settings")]
    settings: Settings,
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Serve the API and the console until SIGINT or SIGTERM.
    Serve,
    /// Create a workspace, or invite an admin to one.
    #[command(subcommand)]
    Workspace(WorkspaceCommand),
    /// Restore a person's access to their account.
    #[command(subcommand)]
    User(UserCommand),
    /// Copy the database, attachments and keys. The server may be running.
    Backup {
        /// A new or empty directory, which `serve` can then use as its data directory.
        output_directory: PathBuf,
    },
    /// Check the audit log.
    #[command(subcommand)]
    Audit(AuditCommand),
    /// Print the OpenAPI document.
    Openapi,
}

impl CommandLine {
    pub async fn run(self) -> anyhow::Result<()> {
        let Self { settings, command } = self;
        match command {
            Command::Serve => {
                server::initialize_logging();
                let state = open_state(settings).await?;
                server::serve(&state, router::build_router(&state)).await
            }
            Command::Workspace(command) => command.run(&open_state(settings).await?).await,
            Command::User(command) => command.run(&open_state(settings).await?).await,
            Command::Backup { output_directory } => {
                backup::create_backup(&settings.data_directory, &output_directory).await
            }
            Command::Audit(command) => command.run(&settings.data_directory).await,
            Command::Openapi => {
                println!("{}", openapi::build_document().to_pretty_json()?);
                Ok(())
            }
        }
    }
}

async fn open_state(settings: Settings) -> anyhow::Result<AppState> {
    if let Some(url) = &settings.public_url {
        ensure!(
            matches!(url.scheme(), "http" | "https")
                && url.as_str() == format!("{}/", url.origin().ascii_serialization()),
            "--public-url (COUNTERSIGN_PUBLIC_URL) must be an http or https URL with no path, query or user, such as https://countersign.example.com"
        );
    }
    let senders = Senders::from_settings(&settings.delivery)?;
    AppState::open(settings, Arc::new(SystemClock), senders).await
}

/// Neither creates nor migrates the database, which another version may be serving.
async fn open_read_only_database(data_directory: &Path) -> anyhow::Result<SqliteConnection> {
    let path = data_directory.join(DATABASE_FILE_NAME);
    let options = SqliteConnectOptions::new().filename(path).read_only(true);
    options.connect().await.with_context(|| {
        format!("cannot open {DATABASE_FILE_NAME} in --data-directory {}", data_directory.display())
    })
}
