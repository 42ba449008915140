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

pub async fn list_entries(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    filter: &AuditFilter,
    before_sequence: i64,
    row_limit: i64,
) -> sqlx::Result<Vec<AuditEntry>> {
    sqlx::query_as!(
        AuditEntry,
        r#"SELECT entry.id AS "id: _", sequence, actor_id AS "actor_id: _", actor.name AS "actor_name?",
            object_type AS "object_type: _", object_id AS "object_id: _", object_label, action,
            changes AS "changes: _", at AS "at: _", device AS "device: _", previous_hash, hash
        FROM audit_entries AS entry
        LEFT JOIN users AS actor ON actor.id = entry.actor_id
        WHERE workspace_id = ?1 AND sequence < ?2
            AND (?3 IS NULL OR actor_id = ?3) AND (?4 IS NULL OR object_type = ?4)
            AND (?5 IS NULL OR at >= ?5) AND (?6 IS NULL OR at < ?6)
        ORDER BY sequence DESC LIMIT ?7"#,
        workspace_id,
        before_sequence,
        filter.actor_id,
        filter.object_type,
        filter.start_time,
        filter.end_time,
        row_limit
    )
    .fetch_all(connection)
    .await
}
