//! Statements of the job that mails unread urgent items.

use sqlx::SqliteConnection;
use uuid::Uuid;

use crate::inbox::model::InboxReason;
use crate::records::RecordType;
use crate::timestamp::Timestamp;

pub struct MailDueItem {
    pub id: Uuid,
    pub workspace_id: Uuid,
    pub workspace_name: String,
    pub email: String,
    pub target_type: RecordType,
    pub target_id: Uuid,
    pub reason: InboxReason,
    pub title: String,
    pub context: Option<String>,
    /// Still urgent, neither read nor snoozed, and its user is an active member.
    pub needs_mail: bool,
}

pub async fn list_mail_due_items(
    connection: &mut SqliteConnection,
    now: Timestamp,
    row_limit: i64,
) -> sqlx::Result<Vec<MailDueItem>> {
    sqlx::query_as!(
        MailDueItem,
        r#"SELECT item.id AS "id: _", item.workspace_id AS "workspace_id: _", workspaces.name AS workspace_name,
            email, target_type AS "target_type: _", target_id AS "target_id: _", reason AS "reason: _",
            item.title, context,
            (is_urgent AND read_at IS NULL AND snoozed_until IS NULL AND is_active) AS "needs_mail!: bool"
        FROM inbox_items AS item
        JOIN memberships USING (workspace_id, user_id)
        JOIN users ON users.id = item.user_id
        JOIN workspaces ON workspaces.id = item.workspace_id
        WHERE resolved_at IS NULL AND mail_due_at <= ? ORDER BY mail_due_at LIMIT ?"#,
        now,
        row_limit
    )
    .fetch_all(connection)
    .await
}

pub async fn clear_mail_due_time(
    connection: &mut SqliteConnection,
    id: Uuid,
    is_mailed: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE inbox_items SET mail_due_at = NULL, is_mailed = ? WHERE id = ?",
        is_mailed,
        id
    )
    .execute(connection)
    .await?;
    Ok(())
}
