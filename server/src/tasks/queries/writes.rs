use uuid::Uuid;

use crate::database::WriteTransaction;
use crate::tasks::model::{TaskFields, TaskIdentity};

pub async fn insert_task(
    transaction: &mut WriteTransaction,
    identity: &TaskIdentity,
    number: i64,
    fields: &TaskFields,
) -> sqlx::Result<()> {
    let (origin, now) = (transaction.origin, transaction.now);
    let completed_at = fields.status.is_completed().then_some(now);
    sqlx::query!(
        "INSERT INTO tasks (id, workspace_id, number, creator_id, routine_id, source_message_id, title,
            description, assignee_id, project_id, due_at, priority, status, blocked_reason, completed_at,
            created_at, updated_at, updated_by_id, version)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, 1)",
        identity.id,
        origin.workspace_id,
        number,
        identity.creator_id,
        identity.routine_id,
        identity.source_message_id,
        fields.title,
        fields.description,
        fields.assignee_id,
        fields.project_id,
        fields.due_at,
        fields.priority,
        fields.status,
        fields.blocked_reason,
        completed_at,
        now,
        now,
        origin.user_id
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

pub async fn update_task(
    transaction: &mut WriteTransaction,
    id: Uuid,
    fields: &TaskFields,
) -> sqlx::Result<()> {
    let (actor_id, now) = (transaction.origin.user_id, transaction.now);
    let is_completed = fields.status.is_completed();
    sqlx::query!(
        "UPDATE tasks SET title = ?, description = ?, assignee_id = ?, project_id = ?, due_at = ?, priority = ?,
            status = ?, blocked_reason = ?, completed_at = CASE WHEN ? THEN coalesce(completed_at, ?) END,
            updated_at = ?, updated_by_id = ?, version = version + 1
         WHERE id = ?",
        fields.title,
        fields.description,
        fields.assignee_id,
        fields.project_id,
        fields.due_at,
        fields.priority,
        fields.status,
        fields.blocked_reason,
        is_completed,
        now,
        now,
        actor_id,
        id
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

pub async fn mark_deleted(transaction: &mut WriteTransaction, id: Uuid) -> sqlx::Result<()> {
    let now = transaction.now;
    sqlx::query!("UPDATE tasks SET deleted_at = ? WHERE id = ?", now, id)
        .execute(&mut **transaction)
        .await?;
    Ok(())
}
