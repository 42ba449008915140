//! Loads one request for one reader.

use sqlx::SqliteConnection;
use uuid::Uuid;

use super::model::RequestDetail;
use super::{policy, queries};
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::records::{self, RecordType};
use crate::sla::{self, SlaCalendar};
use crate::timestamp::Timestamp;
use crate::{attachments, members};

/// Fails with 404 outside the actor's workspace, and with 403 when they may not read it.
pub async fn require_visible(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
) -> ApiResult<()> {
    let visibility = queries::find_visibility(connection, actor, id).await?;
    records::require_visibility(RecordType::Request.with_id(id), visibility)
}

/// Does not check visibility.
pub async fn load_detail(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
    now: Timestamp,
) -> ApiResult<RequestDetail> {
    let request = queries::get_request(connection, id).await?;
    let form = queries::get_form(connection, id).await?;
    let calendar = sla::load_calendar(connection, actor.workspace_id).await?;
    let member = members::find_member(connection, actor.workspace_id, actor.user_id).await?;
    let actor_team = member.and_then(|member| member.team);
    let measured_at = request.find_sla_stop_time().unwrap_or(now);
    Ok(RequestDetail {
        field_schema: form.field_schema.0,
        fields: form.fields.0,
        attachments: attachments::list_for_record(connection, id).await?,
        source_message_id: form.source_message_id,
        sla_remaining_seconds: calendar
            .measure_duration(measured_at, request.sla_due_at)
            .num_seconds(),
        sla_measured_at: measured_at,
        sla_uses_working_hours: matches!(calendar, SlaCalendar::WorkingHours(..)),
        allowed_actions: policy::list_allowed_actions(actor, actor_team.as_deref(), &request),
        request,
    })
}
