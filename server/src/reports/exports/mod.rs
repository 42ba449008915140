//! The records behind each report, as CSV.

mod approvals;
mod requests;
mod tasks;

use axum::response::Response;

use super::model::ReportId;
use super::scope::Scope;
use crate::audit::NewAuditEntry;
use crate::auth::Actor;
use crate::csv_export::stream_csv;
use crate::database::WriteTransaction;
use crate::error::ApiResult;
use crate::records::RecordType;
use crate::state::AppState;

pub async fn export_report(
    state: AppState,
    actor: &Actor,
    id: ReportId,
    scope: Scope,
) -> ApiResult<Response> {
    let audit_entry =
        NewAuditEntry::new(RecordType::Report.with_id(actor.workspace_id), "exported")
            .with_label(id.get_name())
            .with_value("startTime", scope.start_time);
    WriteTransaction::begin(&state, actor.to_origin()).await?.commit(audit_entry).await?;

    let file_name = format!("{}.csv", id.get_name());
    Ok(match id {
        ReportId::ApprovalSpeed => stream_csv(&file_name, move |number| {
            approvals::fetch_batch(state.clone(), scope, number)
        }),
        ReportId::SlaAttainment => stream_csv(&file_name, move |number| {
            requests::fetch_batch(state.clone(), scope, number)
        }),
        ReportId::TaskLoad => {
            stream_csv(&file_name, move |number| tasks::fetch_batch(state.clone(), scope, number))
        }
    })
}
