//! Keeps the index current, inside the transaction of the write that it follows.

use uuid::Uuid;

use super::normalization::split_tokens;
use crate::database::WriteTransaction;
use crate::records::{RecordReference, RecordType};

/// The token of all records of `record_type` in a workspace or, for messages, in a conversation.
pub fn build_scope_token(record_type: RecordType, container_id: Uuid) -> String {
    format!("{record_type:?}{}", container_id.simple())
}

/// Adds or replaces the searchable `texts` of a record. Include its number, such as "TSK-87".
pub async fn index_record(
    transaction: &mut WriteTransaction,
    record: RecordReference,
    texts: &[&str],
) -> sqlx::Result<()> {
    let scope = build_scope_token(record.record_type, transaction.origin.workspace_id);
    upsert_entry(transaction, record, &scope, &texts.join(" ")).await
}

pub async fn index_message(
    transaction: &mut WriteTransaction,
    message_id: Uuid,
    conversation_id: Uuid,
    text: &str,
) -> sqlx::Result<()> {
    let scope = build_scope_token(RecordType::Message, conversation_id);
    upsert_entry(transaction, RecordType::Message.with_id(message_id), &scope, text).await
}

pub async fn remove_record(
    transaction: &mut WriteTransaction,
    record: RecordReference,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM search_index WHERE rowid = (SELECT id FROM search_entries WHERE record_id = ? AND record_type = ?)",
        record.id,
        record.record_type
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

async fn upsert_entry(
    transaction: &mut WriteTransaction,
    record: RecordReference,
    scope: &str,
    text: &str,
) -> sqlx::Result<()> {
    let terms =
        split_tokens(text).into_iter().map(|token| token.text).collect::<Vec<_>>().join(" ");
    sqlx::query!(
        "INSERT INTO search_entries (record_id, record_type) VALUES (?, ?) ON CONFLICT DO NOTHING",
        record.id,
        record.record_type
    )
    .execute(&mut **transaction)
    .await?;
    sqlx::query!(
        "INSERT OR REPLACE INTO search_index (rowid, scope, terms)
         SELECT id, ?, ? FROM search_entries WHERE record_id = ? AND record_type = ?",
        scope,
        terms,
        record.id,
        record.record_type
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}
