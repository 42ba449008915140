use uuid::Uuid;

use super::guards::{require_action, require_version};
use crate::auth::Actor;
use crate::database::{IdempotentWrite, StoredResponse};
use crate::error::ApiResult;
use crate::state::AppState;
use crate::tasks::detail::load_visible_task;
use crate::tasks::history::TaskEventAction;
use crate::tasks::input::TaskDeletionInput;
use crate::tasks::model::TaskAction;
use crate::tasks::queries;
use crate::{inbox, search};

/// Hides the task from every route; its row, comments and history stay.
pub async fn delete_task(
    state: &AppState,
    actor: &Actor,
    id: Uuid,
    input: TaskDeletionInput,
) -> ApiResult<StoredResponse> {
    let mut transaction =
        match IdempotentWrite::begin(state, actor, &input.client_id, format!("delete task {id}"))
            .await?
        {
            IdempotentWrite::Replayed(response) => return Ok(response),
            IdempotentWrite::Started(transaction) => transaction,
        };
    let task = load_visible_task(&mut transaction, actor, id).await?;
    require_action(&task, TaskAction::Delete)?;
    require_version(&task, input.version)?;

    let former_viewer_ids = queries::list_viewer_ids(&mut transaction, id).await?;
    queries::mark_deleted(&mut transaction, id).await?;
    queries::insert_event(&mut transaction, id, TaskEventAction::Deleted, &[]).await?;
    search::remove_record(&mut transaction, task.record.to_reference()).await?;
    inbox::resolve_target(&mut transaction, id).await?;
    transaction.emit_record_changed(task.record.to_reference(), former_viewer_ids);
    transaction.commit(task.record.build_audit_entry("deleted"), &task).await
}
