use uuid::Uuid;

use super::detail::{load_editable_detail, load_visible_detail};
use super::model::{Routine, RoutineDetail, RoutineInput};
use super::queries;
use crate::audit::NewAuditEntry;
use crate::auth::Actor;
use crate::database::{IdempotentTransaction, IdempotentWrite, StoredResponse, WriteTransaction};
use crate::error::{ApiError, ApiResult};
use crate::members::Permission;
use crate::projects;
use crate::state::AppState;

pub async fn create_routine(
    state: &AppState,
    actor: &Actor,
    input: RoutineInput,
) -> ApiResult<StoredResponse> {
    actor.require_permission(Permission::ManageProjects)?;
    let operation = "create routine".to_owned();
    match IdempotentWrite::begin(state, actor, &input.client_id, operation).await? {
        IdempotentWrite::Replayed(response) => Ok(response),
        IdempotentWrite::Started(transaction) => {
            save_routine(transaction, actor, None, &input).await
        }
    }
}

pub async fn update_routine(
    state: &AppState,
    actor: &Actor,
    id: Uuid,
    input: RoutineInput,
) -> ApiResult<StoredResponse> {
    let operation = format!("update routine {id}");
    let mut transaction =
        match IdempotentWrite::begin(state, actor, &input.client_id, operation).await? {
            IdempotentWrite::Replayed(response) => return Ok(response),
            IdempotentWrite::Started(transaction) => transaction,
        };
    let current = load_editable_detail(&mut transaction, actor, id).await?;
    if input.version != Some(current.routine.version) {
        return Err(ApiError::version_conflict(
            "Someone else just changed this routine.",
            &current,
        ));
    }
    save_routine(transaction, actor, Some(&current.routine), &input).await
}

/// Resuming continues from now: the runs that the pause covered create no task.
pub async fn set_paused(
    state: &AppState,
    actor: &Actor,
    id: Uuid,
    is_paused: bool,
) -> ApiResult<RoutineDetail> {
    let mut transaction = WriteTransaction::begin(state, actor.to_origin()).await?;
    let mut detail = load_editable_detail(&mut transaction, actor, id).await?;
    let routine = &mut detail.routine;
    if routine.next_run_at.is_none() == is_paused {
        return Ok(detail);
    }
    let time_zone = queries::get_time_zone(&mut transaction, actor.workspace_id).await?;
    routine.next_run_at =
        (!is_paused).then(|| routine.schedule.compute_next_run(transaction.now, time_zone));
    queries::update_run_times(&mut transaction, routine).await?;
    transaction.emit_record_changed(routine.to_reference(), Vec::new());
    transaction
        .commit(routine.build_audit_entry(if is_paused { "paused" } else { "resumed" }))
        .await?;
    Ok(detail)
}

/// Replaces the fields of `before`, or creates a routine when there is none.
async fn save_routine(
    mut transaction: IdempotentTransaction,
    actor: &Actor,
    before: Option<&Routine>,
    input: &RoutineInput,
) -> ApiResult<StoredResponse> {
    let (id, now) = (before.map_or_else(Uuid::now_v7, |routine| routine.id), transaction.now);
    projects::require_manageable_owner(&mut transaction, actor, input.owner_id).await?;
    if let Some(project_id) = input.project_id
        && before.is_none_or(|routine| routine.project_id != input.project_id)
    {
        projects::require_selectable_project(&mut transaction, actor, project_id).await?;
    }
    let time_zone = queries::get_time_zone(&mut transaction, actor.workspace_id).await?;
    let next_run_at = match before {
        // A paused routine stays paused, and a run that is due but not yet made is kept.
        Some(routine) if routine.next_run_at.is_none() || *routine.schedule == input.schedule => {
            routine.next_run_at
        }
        _ => Some(input.schedule.compute_next_run(now, time_zone)),
    };
    let former_viewer_ids = queries::list_viewer_ids(&mut transaction, id).await?;
    queries::upsert_routine(&mut transaction, actor, id, input, next_run_at, now).await?;
    let detail = load_visible_detail(&mut transaction, actor, id).await?;
    transaction.emit_record_changed(detail.routine.to_reference(), former_viewer_ids);
    transaction.commit(describe_changes(before, &detail.routine), &detail).await
}

fn describe_changes(before: Option<&Routine>, after: &Routine) -> NewAuditEntry {
    after
        .build_audit_entry(if before.is_some() { "updated" } else { "created" })
        .with_change("name", before.map(|routine| &routine.name), &after.name)
        .with_change("description", before.map(|routine| &routine.description), &after.description)
        .with_change("ownerId", before.map(|routine| routine.owner_id), after.owner_id)
        .with_change("projectId", before.and_then(|routine| routine.project_id), after.project_id)
        .with_change("priority", before.map(|routine| routine.priority), after.priority)
        .with_change("schedule", before.map(|routine| &routine.schedule), &after.schedule)
        .with_change(
            "dueAfterHours",
            before.map(|routine| routine.due_after_hours),
            after.due_after_hours,
        )
}
