use uuid::Uuid;

use super::change::{apply_change, record_event};
use super::guards::load_for_action;
use crate::attachments;
use crate::auth::Actor;
use crate::database::{IdempotentWrite, StoredResponse};
use crate::error::ApiResult;
use crate::requests::detail::load_detail;
use crate::requests::input::RequestCommentInput;
use crate::requests::model::{NewRequestEvent, RequestAction, RequestEventAction, ServiceRequest};
use crate::state::AppState;

/// The requester's reply ends a pause. Any other comment leaves `version` unchanged, so that it
/// does not conflict with a status change under way.
pub async fn add_comment(
    state: &AppState,
    actor: &Actor,
    id: Uuid,
    input: RequestCommentInput,
) -> ApiResult<StoredResponse> {
    let mut transaction =
        match IdempotentWrite::begin(state, actor, &input.client_id, format!("comment {id}"))
            .await?
        {
            IdempotentWrite::Replayed(response) => return Ok(response),
            IdempotentWrite::Started(transaction) => transaction,
        };
    let now = transaction.now;
    let request =
        load_for_action(&mut transaction, actor, id, RequestAction::Comment, None).await?;
    let (reference, attachment_ids) = (request.to_reference(), &input.attachment_ids);
    attachments::attach_to_record(
        &mut transaction,
        actor,
        reference,
        attachment_ids,
        "attachmentIds",
    )
    .await?;

    let event =
        NewRequestEvent { action: RequestEventAction::Commented, comment: Some(&input.comment) };
    let audit_entry = if request.sla_paused_at.is_some() && request.requester_id == actor.user_id {
        let resumed = ServiceRequest { sla_paused_at: None, ..request.clone() };
        apply_change(&mut transaction, &request, resumed, event).await?
    } else {
        transaction.emit_record_changed(reference, Vec::new());
        record_event(&mut transaction, &request, &request, event).await?
    };

    let detail = load_detail(&mut transaction, actor, id, now).await?;
    let attachment_ids = (!attachment_ids.is_empty()).then_some(attachment_ids);
    transaction.commit(audit_entry.with_value("attachmentIds", attachment_ids), &detail).await
}
