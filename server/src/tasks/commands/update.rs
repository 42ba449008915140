use uuid::Uuid;

use super::guards::{require_action, require_version, validate_fields};
use super::transition::store_changed_task;
use crate::audit;
use crate::auth::Actor;
use crate::database::{IdempotentWrite, StoredResponse, WriteTransaction};
use crate::error::ApiResult;
use crate::state::AppState;
use crate::tasks::detail::{build_task, load_visible_task};
use crate::tasks::input::TaskPatch;
use crate::tasks::model::{TaskAction, TaskFields};
use crate::tasks::queries;

/// A patch that changes nothing leaves `version` and the history as they are.
pub async fn update_task(
    state: &AppState,
    actor: &Actor,
    id: Uuid,
    patch: TaskPatch,
) -> ApiResult<StoredResponse> {
    let mut transaction =
        match IdempotentWrite::begin(state, actor, &patch.client_id, format!("update task {id}"))
            .await?
        {
            IdempotentWrite::Replayed(response) => return Ok(response),
            IdempotentWrite::Started(transaction) => transaction,
        };
    let task = load_visible_task(&mut transaction, actor, id).await?;
    require_action(&task, TaskAction::Edit)?;
    require_version(&task, patch.version)?;
    let current = task.record.to_fields();
    let fields = patch.apply_to(current.clone());
    if fields == current {
        return transaction.commit_without_audit_entry(&task).await;
    }
    if fields.assignee_id != current.assignee_id {
        require_action(&task, TaskAction::Reassign)?;
    }
    validate_fields(&mut transaction, actor, &fields, Some(&current)).await?;

    let (record, audit_entry) = store_changed_task(&mut transaction, &task.record, &fields).await?;
    let task = build_task(&mut transaction, actor, record).await?;
    transaction.commit(audit_entry, &task).await
}

/// Reassigns the open tasks of `user_id` to `successor_id`, with an audit entry for each.
pub async fn hand_over_open_work(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    successor_id: Uuid,
) -> ApiResult<()> {
    let workspace_id = transaction.origin.workspace_id;
    for task in queries::list_open_tasks(transaction, workspace_id, user_id).await? {
        let fields = TaskFields { assignee_id: successor_id, ..task.to_fields() };
        let (_, audit_entry) = store_changed_task(transaction, &task, &fields).await?;
        audit::append_entry(transaction, audit_entry).await?;
    }
    Ok(())
}
