use uuid::Uuid;

use super::detail::load_visible_detail;
use super::model::{Project, ProjectAction, ProjectInput};
use super::{policy, queries};
use crate::audit::NewAuditEntry;
use crate::auth::Actor;
use crate::database::{IdempotentTransaction, IdempotentWrite, StoredResponse};
use crate::error::{ApiError, ApiResult};
use crate::members::Permission;
use crate::records::RecordType;
use crate::search;
use crate::state::AppState;

pub async fn create_project(
    state: &AppState,
    actor: &Actor,
    input: ProjectInput,
) -> ApiResult<StoredResponse> {
    actor.require_permission(Permission::ManageProjects)?;
    let operation = "create project".to_owned();
    match IdempotentWrite::begin(state, actor, &input.client_id, operation).await? {
        IdempotentWrite::Replayed(response) => Ok(response),
        IdempotentWrite::Started(transaction) => {
            save_project(transaction, actor, None, &input).await
        }
    }
}

pub async fn update_project(
    state: &AppState,
    actor: &Actor,
    id: Uuid,
    input: ProjectInput,
) -> ApiResult<StoredResponse> {
    let operation = format!("update project {id}");
    let mut transaction =
        match IdempotentWrite::begin(state, actor, &input.client_id, operation).await? {
            IdempotentWrite::Replayed(response) => return Ok(response),
            IdempotentWrite::Started(transaction) => transaction,
        };
    let now = transaction.now;
    let current = load_visible_detail(&mut transaction, actor, id, now).await?;
    if !current.allowed_actions.contains(&ProjectAction::Edit) {
        return Err(ApiError::not_permitted(format!("the caller may not edit project {id}")));
    }
    if input.version != Some(current.project.version) {
        return Err(ApiError::version_conflict(
            "Someone else just changed this project.",
            &current,
        ));
    }
    save_project(transaction, actor, Some(&current.project), &input).await
}

/// Replaces the fields of `before`, or creates a project when there is none.
async fn save_project(
    mut transaction: IdempotentTransaction,
    actor: &Actor,
    before: Option<&Project>,
    input: &ProjectInput,
) -> ApiResult<StoredResponse> {
    let (id, now) = (before.map_or_else(Uuid::now_v7, |project| project.id), transaction.now);
    let reference = RecordType::Project.with_id(id);
    let former_viewer_ids = queries::list_viewer_ids(&mut transaction, id).await?;
    let is_new_owner = before.is_none_or(|project| project.owner_id != input.owner_id);
    if is_new_owner {
        policy::require_manageable_owner(&mut transaction, actor, input.owner_id).await?;
    }
    queries::upsert_project(&mut transaction, actor.workspace_id, id, input, now).await?;
    if is_new_owner
        && !queries::list_viewer_ids(&mut transaction, id).await?.contains(&input.owner_id)
    {
        return Err(ApiError::invalid_field("ownerId", "Choose a manager or an admin.")
            .with_detail(format!("ownerId: user {} may not read projects", input.owner_id)));
    }
    search::index_record(&mut transaction, reference, &[&input.name, &input.description]).await?;
    transaction.emit_record_changed(reference, former_viewer_ids);

    let audit_entry =
        NewAuditEntry::new(reference, if before.is_some() { "updated" } else { "created" })
            .with_label(&*input.name)
            .with_change("name", before.map(|project| &project.name), &input.name)
            .with_change(
                "description",
                before.map(|project| &project.description),
                &input.description,
            )
            .with_change("ownerId", before.map(|project| project.owner_id), input.owner_id)
            .with_change("status", before.map(|project| project.status), input.status);
    let detail = load_visible_detail(&mut transaction, actor, id, now).await?;
    transaction.commit(audit_entry, &detail).await
}
