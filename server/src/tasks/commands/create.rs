use uuid::Uuid;

use super::guards::validate_fields;
use super::transition::store_new_task;
use crate::auth::Actor;
use crate::database::{IdempotentWrite, StoredResponse, WriteTransaction};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::tasks::detail::build_task;
use crate::tasks::input::NewTask;
use crate::tasks::model::{TaskFields, TaskIdentity, TaskPriority, TaskStatus};
use crate::tasks::queries;
use crate::timestamp::Timestamp;
use crate::{audit, chat};

pub async fn create_task(
    state: &AppState,
    actor: &Actor,
    input: NewTask,
) -> ApiResult<StoredResponse> {
    let id = input.client_id;
    let mut transaction =
        match IdempotentWrite::begin(state, actor, &id.to_string(), "create task".to_owned())
            .await?
        {
            IdempotentWrite::Replayed(response) => return Ok(response),
            IdempotentWrite::Started(transaction) => transaction,
        };
    if queries::is_id_taken(&mut transaction, id).await? {
        return Err(ApiError::invalid_field("clientId", "This task couldn’t be saved. Try again.")
            .with_detail(format!("clientId {id} is the id of another task")));
    }
    let fields = input.to_fields();
    validate_fields(&mut transaction, actor, &fields, None).await?;
    if let Some(message_id) = input.source_message_id {
        chat::require_visible_message(&mut transaction, actor, message_id, "sourceMessageId")
            .await?;
    }

    let identity = TaskIdentity {
        id,
        creator_id: actor.user_id,
        routine_id: None,
        source_message_id: input.source_message_id,
    };
    let (record, audit_entry) = store_new_task(&mut transaction, &identity, &fields).await?;
    let task = build_task(&mut transaction, actor, record).await?;
    transaction.commit(audit_entry, &task).await
}

pub struct RoutineTask {
    pub routine_id: Uuid,
    pub title: String,
    pub description: String,
    pub assignee_id: Uuid,
    pub creator_id: Uuid,
    pub project_id: Option<Uuid>,
    pub due_at: Option<Timestamp>,
    pub priority: TaskPriority,
}

/// Creates the task for one run of a routine and appends its audit entry; returns its id.
pub async fn create_routine_task(
    transaction: &mut WriteTransaction,
    input: RoutineTask,
) -> ApiResult<Uuid> {
    let identity = TaskIdentity {
        id: Uuid::now_v7(),
        creator_id: input.creator_id,
        routine_id: Some(input.routine_id),
        source_message_id: None,
    };
    let fields = TaskFields {
        title: input.title,
        description: input.description,
        assignee_id: input.assignee_id,
        project_id: input.project_id,
        due_at: input.due_at,
        priority: input.priority,
        status: TaskStatus::Open,
        blocked_reason: None,
    };
    let (task, audit_entry) = store_new_task(transaction, &identity, &fields).await?;
    audit::append_entry(transaction, audit_entry).await?;
    Ok(task.id)
}
