use uuid::Uuid;

use super::guards::require_action;
use crate::auth::Actor;
use crate::database::{IdempotentWrite, StoredResponse};
use crate::error::ApiResult;
use crate::inbox::{self, InboxReason};
use crate::state::AppState;
use crate::tasks::detail::load_visible_task;
use crate::tasks::input::TaskCommentInput;
use crate::tasks::model::TaskAction;
use crate::tasks::queries;

/// Leaves `version` unchanged, so that a comment does not conflict with an edit under way.
pub async fn add_comment(
    state: &AppState,
    actor: &Actor,
    id: Uuid,
    input: TaskCommentInput,
) -> ApiResult<StoredResponse> {
    let mut transaction =
        match IdempotentWrite::begin(state, actor, &input.client_id, format!("comment {id}"))
            .await?
        {
            IdempotentWrite::Replayed(response) => return Ok(response),
            IdempotentWrite::Started(transaction) => transaction,
        };
    let task = load_visible_task(&mut transaction, actor, id).await?;
    require_action(&task, TaskAction::Comment)?;
    let record = task.record;

    let comment = queries::insert_comment(&mut transaction, id, &input).await?;
    let recipient_ids = [record.creator_id, record.assignee_id];
    let cause = InboxReason::Updated.with_context(&input.comment);
    inbox::notify_users(&mut transaction, &recipient_ids, &record.to_inbox_target(), cause).await?;
    transaction.emit_record_changed(record.to_reference(), Vec::new());

    let audit_entry = record.build_audit_entry("commented").with_value("comment", &input.comment);
    transaction.commit(audit_entry, &comment).await
}
