use std::fs::DirBuilder;
use std::ops::Deref;
use std::os::unix::fs::DirBuilderExt;
use std::sync::Arc;

use anyhow::Context;

use crate::auth::AuthResources;
use crate::auth::tokens::TokenSigner;
use crate::clock::Clock;
use crate::config::Settings;
use crate::database::Database;
use crate::delivery::Senders;
use crate::realtime::Realtime;

/// The resources that routes, commands and jobs share. Cloning copies a pointer.
#[derive(Clone)]
pub struct AppState(Arc<Resources>);

pub struct Resources {
    pub settings: Settings,
    pub clock: Arc<dyn Clock>,
    pub database: Database,
    pub realtime: Realtime,
    pub token_signer: TokenSigner,
    pub auth: AuthResources,
    pub senders: Senders,
}

impl AppState {
    /// Opens the data directory, creating and migrating it as needed.
    pub async fn open(
        settings: Settings,
        clock: Arc<dyn Clock>,
        senders: Senders,
    ) -> anyhow::Result<Self> {
        let data_directory = &settings.data_directory;
        let describe_failure =
            || format!("cannot open --data-directory {}", data_directory.display());
        DirBuilder::new()
            .recursive(true)
            .mode(0o700)
            .create(data_directory)
            .with_context(describe_failure)?;
        Ok(Self(Arc::new(Resources {
            database: Database::open(data_directory).await.with_context(describe_failure)?,
            token_signer: TokenSigner::load(data_directory)?,
            realtime: Realtime::default(),
            auth: AuthResources::load(&settings)?,
            senders,
            clock,
            settings,
        })))
    }
}

impl Deref for AppState {
    type Target = Resources;

    fn deref(&self) -> &Resources {
        &self.0
    }
}
