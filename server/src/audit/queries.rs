use sqlx::SqliteConnection;
use uuid::Uuid;

use super::chain::EntryContent;
use super::model::{AuditEntry, AuditFilter};

#[derive(Default)]
pub struct ChainHead {
    pub sequence: i64,
    pub hash: String,
}

pub async fn find_chain_head(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
) -> sqlx::Result<Option<ChainHead>> {
    sqlx::query_as!(
        ChainHead,
        "SELECT sequence, hash FROM audit_entries WHERE workspace_id = ? ORDER BY sequence DESC LIMIT 1",
        workspace_id
    )
    .fetch_optional(connection)
    .await
}

pub async fn insert_entry(
    connection: &mut SqliteConnection,
    content: &EntryContent,
    hash: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO audit_entries (id, workspace_id, sequence, actor_id, object_type, object_id,
            object_label, action, changes, at, device, previous_hash, hash)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)",
        content.id,
        content.workspace_id,
        content.sequence,
        content.actor_id,
        content.object_type,
        content.object_id,
        content.object_label,
        content.action,
        content.changes,
        content.at,
        content.device,
        content.previous_hash,
        hash
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Selects the entries of workspace ?1 that match the filter ?2 to ?5, followed by `$clauses`.
macro_rules! select_entries {
    ($workspace_id:expr, $filter:expr, $clauses:literal, $($argument:expr),*) => {
        sqlx::query_as!(
            AuditEntry,
            r#"SELECT entry.id AS "id!: _", workspace_id AS "workspace_id!: _", sequence AS "sequence!",
                actor_id AS "actor_id?: _", actor.name AS "actor_name?", object_type AS "object_type!: _",
                object_id AS "object_id!: _", object_label, action AS "action!", changes AS "changes!: _",
                at AS "at!: _", device AS "device!: _", previous_hash AS "previous_hash!", hash AS "hash!"
            FROM audit_entries AS entry
            LEFT JOIN users AS actor ON actor.id = entry.actor_id
            WHERE workspace_id = ?1 AND (?2 IS NULL OR actor_id = ?2) AND (?3 IS NULL OR object_type = ?3)
                AND (?4 IS NULL OR at >= ?4) AND (?5 IS NULL OR at < ?5) "# + $clauses,
            $workspace_id, $filter.actor_id, $filter.object_type, $filter.start_time, $filter.end_time,
            $($argument),*
        )
    };
}

pub async fn list_entries_before(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    filter: AuditFilter,
    sequence: i64,
    row_limit: i64,
) -> sqlx::Result<Vec<AuditEntry>> {
    select_entries!(
        workspace_id,
        filter,
        "AND sequence < ?6 ORDER BY sequence DESC LIMIT ?7",
        sequence,
        row_limit
    )
    .fetch_all(connection)
    .await
}

pub async fn list_entries_after(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    filter: AuditFilter,
    sequence: i64,
    row_limit: i64,
) -> sqlx::Result<Vec<AuditEntry>> {
    select_entries!(
        workspace_id,
        filter,
        "AND sequence > ?6 ORDER BY sequence LIMIT ?7",
        sequence,
        row_limit
    )
    .fetch_all(connection)
    .await
}

pub async fn find_entry(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<AuditEntry>> {
    let filter = AuditFilter::default();
    select_entries!(workspace_id, filter, "AND entry.id = ?6", id).fetch_optional(connection).await
}
