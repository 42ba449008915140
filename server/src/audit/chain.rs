//! Links each audit entry to the previous one of its workspace by SHA-256.

use serde_json::json;
use uuid::Uuid;

use super::model::NewAuditEntry;
use super::queries;
use crate::database::{Device, WriteTransaction};
use crate::keys::hash_sha256;
use crate::records::RecordType;
use crate::timestamp::Timestamp;

/// The stored columns of an entry that its hash covers.
pub struct EntryContent {
    pub id: Uuid,
    pub workspace_id: Uuid,
    pub sequence: i64,
    pub actor_id: Option<Uuid>,
    pub object_type: RecordType,
    pub object_id: Uuid,
    pub object_label: Option<String>,
    pub action: String,
    /// JSON text.
    pub changes: String,
    pub at: Timestamp,
    pub device: Device,
    /// Empty for the first entry of a workspace.
    pub previous_hash: String,
}

impl EntryContent {
    /// Hashes the fields as a compact JSON array. Stored chains depend on this order.
    pub fn compute_hash(&self) -> String {
        let fields = json!([
            self.previous_hash,
            self.id,
            self.workspace_id,
            self.sequence,
            self.actor_id,
            self.object_type,
            self.object_id,
            self.object_label,
            self.action,
            self.changes,
            self.at,
            self.device,
        ]);
        hash_sha256(fields.to_string())
    }
}

pub async fn append_entry(
    transaction: &mut WriteTransaction,
    entry: NewAuditEntry,
) -> sqlx::Result<()> {
    let origin = transaction.origin;
    let head =
        queries::find_chain_head(transaction, origin.workspace_id).await?.unwrap_or_default();
    let content = EntryContent {
        id: Uuid::now_v7(),
        workspace_id: origin.workspace_id,
        sequence: head.sequence + 1,
        actor_id: origin.user_id,
        object_type: entry.object.record_type,
        object_id: entry.object.id,
        object_label: entry.label,
        action: entry.action.to_owned(),
        changes: json!(entry.changes).to_string(),
        at: transaction.now,
        device: origin.device,
        previous_hash: head.hash,
    };
    queries::insert_entry(transaction, &content, &content.compute_hash()).await
}
