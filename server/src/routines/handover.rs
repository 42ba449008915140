//! What happens to the routines of a member who is deactivated.

use sqlx::SqliteConnection;
use uuid::Uuid;

use super::queries;
use crate::audit;
use crate::database::WriteTransaction;
use crate::error::ApiResult;

/// Returns the names of the routines that `user_id` owns or created, paused ones included.
pub async fn list_open_work_titles(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Vec<String>> {
    let routines = queries::list_routines_of_user(connection, workspace_id, user_id).await?;
    Ok(routines.into_iter().map(|routine| routine.name).collect())
}

/// Puts `successor_id` in each role that `user_id` has in a routine.
pub async fn hand_over_open_work(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    successor_id: Uuid,
) -> ApiResult<()> {
    let workspace_id = transaction.origin.workspace_id;
    let replace_user = |id: Uuid| if id == user_id { successor_id } else { id };
    for routine in queries::list_routines_of_user(transaction, workspace_id, user_id).await? {
        let (owner_id, creator_id) =
            (replace_user(routine.owner_id), replace_user(routine.creator_id));
        let former_viewer_ids = queries::list_viewer_ids(transaction, routine.id).await?;
        queries::update_people(transaction, routine.id, owner_id, creator_id).await?;
        transaction.emit_record_changed(routine.to_reference(), former_viewer_ids);
        let audit_entry = routine
            .build_audit_entry("reassigned")
            .with_change("ownerId", routine.owner_id, owner_id)
            .with_change("creatorId", routine.creator_id, creator_id);
        audit::append_entry(transaction, audit_entry).await?;
    }
    Ok(())
}
