//! Recomputes each workspace's audit chain, one row at a time.

use std::path::Path;

use anyhow::{bail, ensure};
use chrono::DateTime;
use clap::Subcommand;
use futures_util::TryStreamExt;
use sqlx::SqliteConnection;
use uuid::Uuid;

use super::open_read_only_database;
use crate::audit::chain::EntryContent;
use crate::database::Device;
use crate::records::RecordType;
use crate::timestamp::Timestamp;
use crate::workspaces;

#[derive(Subcommand)]
pub enum AuditCommand {
    /// Name the first broken entry of each workspace, or print its head hash to keep elsewhere.
    Verify {
        /// A head hash from an earlier run, which must still be in a chain. May be repeated.
        #[arg(long = "known-hash", value_name = "HASH")]
        known_hashes: Vec<String>,
    },
}

#[derive(Default)]
struct ChainHead {
    sequence: i64,
    hash: String,
}

impl AuditCommand {
    pub async fn run(self, data_directory: &Path) -> anyhow::Result<()> {
        let Self::Verify { known_hashes: mut missing_hashes } = self;
        let mut connection = open_read_only_database(data_directory).await?;
        let mut failure_count = 0;
        for workspace in workspaces::list_workspaces(&mut connection).await? {
            let (domain, mut head) = (workspace.domain, ChainHead::default());
            match verify_chain(&mut connection, workspace.id, &mut head, &mut missing_hashes).await
            {
                Ok(()) => {
                    println!(
                        "{domain}: {} entries verified, head hash {}",
                        head.sequence, head.hash
                    )
                }
                Err(cause) => {
                    println!("{domain}: broken at entry {}: {cause}", head.sequence + 1);
                    failure_count += 1;
                }
            }
        }
        ensure!(failure_count == 0, "audit log is broken in {failure_count} workspace(s)");
        if let Some(hash) = missing_hashes.first() {
            bail!("--known-hash {hash} is in no chain: entries were removed or rewritten");
        }
        Ok(())
    }
}

/// Advances `head` over each intact entry, and removes its hash from `missing_hashes`.
async fn verify_chain(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    head: &mut ChainHead,
    missing_hashes: &mut Vec<String>,
) -> anyhow::Result<()> {
    let mut rows = sqlx::query!(
        r#"SELECT id AS "id: Uuid", sequence, actor_id AS "actor_id: Uuid",
            object_type AS "object_type: RecordType", object_id AS "object_id: Uuid", object_label,
            action, changes, at AS "at: Timestamp", device AS "device: Device", previous_hash, hash
        FROM audit_entries WHERE workspace_id = ? ORDER BY sequence"#,
        workspace_id
    )
    .fetch(connection);
    while let Some(row) = rows.try_next().await? {
        let id = row.id;
        ensure!(row.sequence == head.sequence + 1, "it is missing; the next is {}", row.sequence);
        ensure!(
            row.previous_hash == head.hash,
            "previous_hash of id {id} is not the hash of the entry before"
        );
        ensure!(
            DateTime::from_timestamp_millis(row.at.as_milliseconds()).is_some(),
            "time of id {id} is out of range"
        );
        let content = EntryContent {
            id,
            workspace_id,
            sequence: row.sequence,
            actor_id: row.actor_id,
            object_type: row.object_type,
            object_id: row.object_id,
            object_label: row.object_label,
            action: row.action,
            changes: row.changes,
            at: row.at,
            device: row.device,
            previous_hash: row.previous_hash,
        };
        ensure!(content.compute_hash() == row.hash, "content of id {id} does not match its hash");
        missing_hashes.retain(|hash| *hash != row.hash);
        *head = ChainHead { sequence: row.sequence, hash: row.hash };
    }
    // Creating a workspace writes its first entry.
    ensure!(head.sequence > 0, "it is missing; the chain is empty");
    Ok(())
}
