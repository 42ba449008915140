use sqlx::SqliteConnection;
use uuid::Uuid;

use super::model::{Document, DocumentAction, DocumentDetail};
use super::queries;
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::records::{self, RecordType};
use crate::{attachments, projects};

pub async fn load_visible_detail(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
) -> ApiResult<DocumentDetail> {
    let visibility = queries::find_visibility(connection, actor, id).await?;
    records::require_visibility(RecordType::Document.with_id(id), visibility)?;
    let document = queries::get_document(connection, id).await?;
    let attachment = attachments::list_for_record(connection, id).await?.pop();
    let attachment =
        attachment.ok_or_else(|| ApiError::internal(format!("document {id} has no attachment")))?;
    let allowed_actions = list_allowed_actions(connection, actor, &document).await?;
    Ok(DocumentDetail { document, attachment, allowed_actions })
}

/// A document is changed by those who manage its project or, without one, its creator.
async fn list_allowed_actions(
    connection: &mut SqliteConnection,
    actor: &Actor,
    document: &Document,
) -> sqlx::Result<Vec<DocumentAction>> {
    let owner_id = document.project_owner_id.unwrap_or(document.creator_id);
    let mut actions = Vec::new();
    if projects::can_manage_owner(connection, actor, owner_id).await? {
        actions.extend([DocumentAction::Edit, DocumentAction::Delete]);
    }
    if let Some(project_id) = document.project_id
        && projects::list_viewer_ids(connection, project_id).await?.contains(&actor.user_id)
    {
        actions.push(DocumentAction::OpenProject);
    }
    Ok(actions)
}
