use chrono::TimeDelta;
use serde_json::Value;
use uuid::Uuid;

use crate::auth::Actor;
use crate::database::{IdempotentWrite, StoredResponse, WriteTransaction};
use crate::error::{ApiError, ApiResult};
use crate::records::{self, RecordType};
use crate::requests::detail::load_detail;
use crate::requests::input::NewRequest;
use crate::requests::model::{NewRequestEvent, RequestDetail, RequestEventAction};
use crate::requests::types::{self, parse_field_values};
use crate::requests::{notifications, queries};
use crate::sla::{self, SlaDeadlines};
use crate::state::AppState;
use crate::{attachments, chat, search};

pub async fn create_request(
    state: &AppState,
    actor: &Actor,
    mut input: NewRequest,
) -> ApiResult<StoredResponse> {
    let mut transaction =
        match IdempotentWrite::begin(state, actor, &input.client_id, "create request".to_owned())
            .await?
        {
            IdempotentWrite::Replayed(response) => return Ok(response),
            IdempotentWrite::Started(transaction) => transaction,
        };
    let (id, now) = (Uuid::now_v7(), transaction.now);
    let request_type =
        types::queries::find_type(&mut transaction, actor.workspace_id, input.type_id)
            .await?
            .filter(|request_type| !request_type.is_archived)
            .ok_or_else(|| {
                ApiError::invalid_field("typeId", "This kind of request isn’t available.")
            })?;
    input.fields = parse_field_values(&request_type.field_schema, input.fields)?;
    if let Some(message_id) = input.source_message_id {
        chat::require_visible_message(&mut transaction, actor, message_id, "sourceMessageId")
            .await?;
    }

    let calendar = sla::load_calendar(&mut transaction, actor.workspace_id).await?;
    let deadlines =
        SlaDeadlines::from_duration(&calendar, now, TimeDelta::hours(request_type.sla_hours));
    let number = records::allocate_number(&mut transaction, RecordType::Request).await?;
    queries::insert_request(&mut transaction, id, number, &input, &request_type, deadlines).await?;
    let (reference, attachment_ids) = (RecordType::Request.with_id(id), &input.attachment_ids);
    attachments::attach_to_record(
        &mut transaction,
        actor,
        reference,
        attachment_ids,
        "attachmentIds",
    )
    .await?;

    let detail = load_detail(&mut transaction, actor, id, now).await?;
    let request = &detail.request;
    let event = NewRequestEvent { action: RequestEventAction::Submitted, comment: None };
    queries::insert_event(&mut transaction, request, &event).await?;
    index_request(&mut transaction, &detail).await?;
    notifications::notify_handlers(&mut transaction, request).await?;
    transaction.emit_record_changed(reference, Vec::new());

    let audit_entry = request
        .build_audit_entry(event.action.to_audit_action())
        .with_value("title", &request.title)
        .with_value("typeId", request.type_id)
        .with_value("fields", &detail.fields)
        .with_value("attachmentIds", (!attachment_ids.is_empty()).then_some(attachment_ids))
        .with_value("slaDueAt", request.sla_due_at);
    transaction.commit(audit_entry, &detail).await
}

async fn index_request(
    transaction: &mut WriteTransaction,
    detail: &RequestDetail,
) -> sqlx::Result<()> {
    let request = &detail.request;
    let label = request.to_label();
    let mut texts = vec![label.as_str(), &request.type_name];
    texts.extend(detail.fields.values().filter_map(Value::as_str));
    search::index_record(transaction, request.to_reference(), &texts).await
}
