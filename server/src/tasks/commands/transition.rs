//! Stores a new or changed task together with everything that follows from it.

use super::notifications::update_inbox_items;
use crate::audit::NewAuditEntry;
use crate::database::WriteTransaction;
use crate::records::{self, RecordType};
use crate::search;
use crate::tasks::history::{TaskEventAction, list_field_changes};
use crate::tasks::model::{TaskFields, TaskIdentity, TaskRecord};
use crate::tasks::queries;

pub async fn store_new_task(
    transaction: &mut WriteTransaction,
    identity: &TaskIdentity,
    fields: &TaskFields,
) -> sqlx::Result<(TaskRecord, NewAuditEntry)> {
    let number = records::allocate_number(transaction, RecordType::Task).await?;
    queries::insert_task(transaction, identity, number, fields).await?;
    let task = queries::get_task(transaction, identity.id).await?;
    queries::insert_event(transaction, task.id, TaskEventAction::Created, &[]).await?;
    index_task(transaction, &task).await?;
    update_inbox_items(transaction, None, &task).await?;
    transaction.emit_record_changed(task.to_reference(), Vec::new());

    let audit_entry = task
        .build_audit_entry("created")
        .with_value("title", &task.title)
        .with_value("description", Some(&task.description).filter(|text| !text.is_empty()))
        .with_value("assigneeId", task.assignee_id)
        .with_value("projectId", task.project_id)
        .with_value("dueAt", task.due_at)
        .with_value("priority", task.priority)
        .with_value("status", task.status)
        .with_value("blockedReason", &task.blocked_reason)
        .with_value("routineId", task.routine_id)
        .with_value("sourceMessageId", task.source_message_id);
    Ok((task, audit_entry))
}

pub async fn store_changed_task(
    transaction: &mut WriteTransaction,
    before: &TaskRecord,
    fields: &TaskFields,
) -> sqlx::Result<(TaskRecord, NewAuditEntry)> {
    let former_viewer_ids = if before.assignee_id == fields.assignee_id {
        Vec::new()
    } else {
        queries::list_viewer_ids(transaction, before.id).await?
    };
    queries::update_task(transaction, before.id, fields).await?;
    let after = queries::get_task(transaction, before.id).await?;
    let changes = list_field_changes(before, &after);
    queries::insert_event(transaction, after.id, TaskEventAction::Updated, &changes).await?;
    if (&before.title, &before.description) != (&after.title, &after.description) {
        index_task(transaction, &after).await?;
    }
    update_inbox_items(transaction, Some(before), &after).await?;
    transaction.emit_record_changed(after.to_reference(), former_viewer_ids);

    let audit_entry = after
        .build_audit_entry("updated")
        .with_change("title", &before.title, &after.title)
        .with_change("description", &before.description, &after.description)
        .with_change("assigneeId", before.assignee_id, after.assignee_id)
        .with_change("projectId", before.project_id, after.project_id)
        .with_change("dueAt", before.due_at, after.due_at)
        .with_change("priority", before.priority, after.priority)
        .with_change("status", before.status, after.status)
        .with_change("blockedReason", &before.blocked_reason, &after.blocked_reason);
    Ok((after, audit_entry))
}

async fn index_task(transaction: &mut WriteTransaction, task: &TaskRecord) -> sqlx::Result<()> {
    let texts = [&format!("TSK-{}", task.number), task.title.as_str(), &task.description];
    search::index_record(transaction, task.to_reference(), &texts).await
}
