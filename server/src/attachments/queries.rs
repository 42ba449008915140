use sqlx::SqliteConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::model::{Attachment, AttachmentKind};
use crate::auth::Actor;
use crate::records::RecordReference;
use crate::timestamp::Timestamp;

macro_rules! select_attachments {
    ($condition:literal, $($argument:expr),*) => {
        sqlx::query_as!(
            Attachment,
            r#"SELECT id AS "id: _", kind AS "kind: _", file_name, mime, bytes, duration_sec, sha256
            FROM attachments WHERE "# + $condition,
            $($argument),*
        )
    };
}

pub async fn find_attachment(
    connection: &mut SqliteConnection,
    id: Uuid,
) -> sqlx::Result<Option<Attachment>> {
    select_attachments!("id = ?", id).fetch_optional(connection).await
}

pub async fn find_own_upload(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
) -> sqlx::Result<Option<Attachment>> {
    select_attachments!(
        "id = ? AND workspace_id = ? AND uploader_id = ?",
        id,
        actor.workspace_id,
        actor.user_id
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_by_client_id(
    connection: &mut SqliteConnection,
    actor: &Actor,
    client_id: &str,
) -> sqlx::Result<Option<Attachment>> {
    select_attachments!(
        "workspace_id = ? AND uploader_id = ? AND client_id = ?",
        actor.workspace_id,
        actor.user_id,
        client_id
    )
    .fetch_optional(connection)
    .await
}

pub struct AttachmentOwner {
    pub workspace_id: Uuid,
    pub uploader_id: Uuid,
}

pub async fn find_owner(
    connection: &mut SqliteConnection,
    id: Uuid,
) -> sqlx::Result<Option<AttachmentOwner>> {
    sqlx::query_as!(
        AttachmentOwner,
        r#"SELECT workspace_id AS "workspace_id: _", uploader_id AS "uploader_id: _" FROM attachments WHERE id = ?"#,
        id
    )
    .fetch_optional(connection)
    .await
}

pub async fn list_holders(
    connection: &mut SqliteConnection,
    id: Uuid,
) -> sqlx::Result<Vec<RecordReference>> {
    sqlx::query_as!(
        RecordReference,
        r#"SELECT record_type AS "record_type: _", record_id AS "id: _" FROM record_attachments WHERE attachment_id = ?"#,
        id
    )
    .fetch_all(connection)
    .await
}

/// Returns (record id, attachment) pairs, in each record's own order.
pub async fn list_linked(
    connection: &mut SqliteConnection,
    record_ids: &[Uuid],
) -> sqlx::Result<Vec<(Uuid, Attachment)>> {
    let record_ids = Json(record_ids);
    sqlx::query!(
        r#"SELECT record_id AS "record_id: Uuid", attachments.id AS "id: Uuid", kind AS "kind: AttachmentKind",
            file_name, mime, bytes, duration_sec, sha256
        FROM record_attachments JOIN attachments ON attachments.id = attachment_id
        WHERE record_id IN (SELECT unhex(value, '-') FROM json_each(?))
        ORDER BY record_id, position"#,
        record_ids
    )
    .map(|row| {
        let attachment = Attachment {
            id: row.id,
            kind: row.kind,
            file_name: row.file_name,
            mime: row.mime,
            bytes: row.bytes,
            duration_sec: row.duration_sec,
            sha256: row.sha256,
        };
        (row.record_id, attachment)
    })
    .fetch_all(connection)
    .await
}

pub async fn insert_attachment(
    connection: &mut SqliteConnection,
    actor: &Actor,
    client_id: &str,
    attachment: &Attachment,
    now: Timestamp,
    expires_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO attachments (
            id, workspace_id, uploader_id, client_id, kind, file_name, mime, bytes, duration_sec, sha256,
            created_at, expires_at
        ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)",
        attachment.id, actor.workspace_id, actor.user_id, client_id, attachment.kind, attachment.file_name,
        attachment.mime, attachment.bytes, attachment.duration_sec, attachment.sha256, now, expires_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Also stops the attachment from expiring.
pub async fn insert_link(
    connection: &mut SqliteConnection,
    record: RecordReference,
    position: i64,
    attachment_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO record_attachments (record_id, position, record_type, attachment_id) VALUES (?, ?, ?, ?)",
        record.id, position, record.record_type, attachment_id
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!("UPDATE attachments SET expires_at = NULL WHERE id = ?", attachment_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Sets `expires_at` on the attachments that lose their last link.
pub async fn delete_links(
    connection: &mut SqliteConnection,
    record_id: Uuid,
    expires_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE attachments SET expires_at = ?2
         WHERE id IN (SELECT attachment_id FROM record_attachments WHERE record_id = ?1)
            AND NOT EXISTS (SELECT 1 FROM record_attachments WHERE attachment_id = attachments.id AND record_id <> ?1)",
        record_id, expires_at
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!("DELETE FROM record_attachments WHERE record_id = ?", record_id)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn has_expired(connection: &mut SqliteConnection, now: Timestamp) -> sqlx::Result<bool> {
    let row = sqlx::query!("SELECT id FROM attachments WHERE expires_at <= ? LIMIT 1", now)
        .fetch_optional(connection)
        .await?;
    Ok(row.is_some())
}

/// Returns the (workspace id, attachment id) of each deleted row.
pub async fn delete_expired(
    connection: &mut SqliteConnection,
    now: Timestamp,
    row_limit: i64,
) -> sqlx::Result<Vec<(Uuid, Uuid)>> {
    sqlx::query!(
        r#"DELETE FROM attachments WHERE rowid IN (SELECT rowid FROM attachments WHERE expires_at <= ? LIMIT ?)
        RETURNING workspace_id AS "workspace_id: Uuid", id AS "id: Uuid""#,
        now, row_limit
    )
    .map(|row| (row.workspace_id, row.id))
    .fetch_all(connection)
    .await
}
