use super::model::ProfileInput;
use super::queries;
use crate::attachments::{self, AttachmentKind};
use crate::audit::NewAuditEntry;
use crate::auth::Actor;
use crate::database::WriteTransaction;
use crate::error::{ApiError, ApiResult};
use crate::members::commands::commit_account_change;
use crate::members::{self, Member};
use crate::records::RecordType;
use crate::state::AppState;

/// Changes the actor's name, title and photo, in all of their workspaces.
pub async fn update_profile(
    state: &AppState,
    actor: &Actor,
    input: ProfileInput,
) -> ApiResult<Member> {
    let mut transaction = WriteTransaction::begin(state, actor.to_origin()).await?;
    let previous = get_own_member(&mut transaction, actor).await?;
    let record = RecordType::User.with_id(actor.user_id);
    if input.photo_id != previous.photo_id {
        attachments::detach_from_record(&mut transaction, actor.user_id).await?;
        let photo_ids = input.photo_id.as_slice();
        let photos =
            attachments::attach_to_record(&mut transaction, actor, record, photo_ids, "photoId")
                .await?;
        if photos.iter().any(|photo| photo.kind != AttachmentKind::Image) {
            return Err(ApiError::invalid_field("photoId", "Choose an image."));
        }
    }
    queries::update_profile(&mut transaction, actor.user_id, &input).await?;
    let member = get_own_member(&mut transaction, actor).await?;

    for workspace_id in members::list_workspace_ids(&mut transaction, actor.user_id).await? {
        transaction.origin.workspace_id = workspace_id;
        let member_ids = queries::list_active_member_ids(&mut transaction, workspace_id).await?;
        transaction.emit_event(member_ids, "record:changed", &record);
    }
    commit_account_change(transaction, actor.user_id, |user| {
        NewAuditEntry::new(user, "updated")
            .with_change("name", &previous.name, &member.name)
            .with_change("title", &previous.title, &member.title)
            .with_change("photoId", previous.photo_id, member.photo_id)
    })
    .await?;
    Ok(member)
}

async fn get_own_member(transaction: &mut WriteTransaction, actor: &Actor) -> ApiResult<Member> {
    let member = members::find_member(transaction, actor.workspace_id, actor.user_id).await?;
    member.ok_or_else(|| ApiError::unauthorized("membership has ended"))
}
