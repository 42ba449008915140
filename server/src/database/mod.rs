//! SQLite access: a read-only pool, and one writer reached through `WriteTransaction`.

mod idempotency;
mod write_transaction;
mod writer;

use std::path::Path;
use std::thread::available_parallelism;

use sqlx::pool::PoolConnection;
use sqlx::sqlite::{SqliteConnectOptions, SqliteJournalMode, SqlitePoolOptions, SqliteSynchronous};
use sqlx::{ConnectOptions, Sqlite, SqlitePool};

pub use idempotency::{IdempotentTransaction, IdempotentWrite, StoredResponse};
pub use write_transaction::{Device, Origin, WriteTransaction};
use writer::Writer;

pub const DATABASE_FILE_NAME: &str = "countersign.db";

const READERS_PER_CORE: u32 = 2;
const STATEMENT_CACHE_CAPACITY: usize = 400;

pub struct Database {
    readers: SqlitePool,
    writer: Writer,
}

impl Database {
    /// Opens or creates the database in `data_directory`, and applies pending migrations.
    pub async fn open(data_directory: &Path) -> anyhow::Result<Self> {
        let options = SqliteConnectOptions::new()
            .filename(data_directory.join(DATABASE_FILE_NAME))
            .statement_cache_capacity(STATEMENT_CACHE_CAPACITY)
            .pragma("temp_store", "MEMORY");
        let writer_options = options
            .clone()
            .create_if_missing(true)
            .journal_mode(SqliteJournalMode::Wal)
            .synchronous(SqliteSynchronous::Full)
            // Without this, INSERT OR REPLACE bypasses the append-only triggers.
            .pragma("recursive_triggers", "ON")
            .pragma("cache_size", "-16384")
            .pragma("wal_autocheckpoint", "4000");
        let mut connection = writer_options.connect().await?;
        sqlx::migrate!().run(&mut connection).await?;

        let readers = SqlitePoolOptions::new()
            .max_connections(READERS_PER_CORE * available_parallelism()?.get() as u32)
            .test_before_acquire(false)
            .connect_with(options.read_only(true))
            .await?;
        Ok(Self { readers, writer: Writer::spawn(connection, writer_options) })
    }

    /// Returns a read-only connection. Drop it before acquiring another, or the pool can deadlock.
    pub async fn acquire_reader(&self) -> sqlx::Result<PoolConnection<Sqlite>> {
        self.readers.acquire().await
    }
}
