use axum::response::Response;
use serde_json::json;

use super::model::{AuditEntry, AuditFilter, NewAuditEntry};
use super::queries;
use crate::auth::Actor;
use crate::csv_export::{BATCH_SIZE, Cell, CsvRow, stream_csv};
use crate::database::WriteTransaction;
use crate::error::ApiResult;
use crate::records::RecordType;
use crate::state::AppState;

pub async fn export_entries(
    state: AppState,
    actor: &Actor,
    filter: AuditFilter,
) -> ApiResult<Response> {
    let workspace_id = actor.workspace_id;
    let audit_entry = NewAuditEntry::new(RecordType::Report.with_id(workspace_id), "exported")
        .with_label("Audit log")
        .with_value("actorId", filter.actor_id)
        .with_value("objectType", filter.object_type)
        .with_value("startTime", filter.start_time)
        .with_value("endTime", filter.end_time);
    WriteTransaction::begin(&state, actor.to_origin()).await?.commit(audit_entry).await?;

    Ok(stream_csv("audit-log.csv", move |after_sequence| {
        let state = state.clone();
        async move {
            let mut reader = state.database.acquire_reader().await?;
            Ok(queries::list_entries_after(
                &mut reader,
                workspace_id,
                filter,
                after_sequence,
                BATCH_SIZE,
            )
            .await?)
        }
    }))
}

impl CsvRow for AuditEntry {
    const HEADER: &[&str] = &[
        "Sequence",
        "Time",
        "Actor",
        "Device",
        "Action",
        "Object type",
        "Object",
        "Changes",
        "Entry id",
        "Workspace id",
        "Actor id",
        "Object id",
        "Previous hash",
        "Hash",
    ];

    fn get_sort_key(&self) -> i64 {
        self.sequence
    }

    fn into_cells(self) -> Vec<Cell> {
        vec![
            Cell::from_value(self.sequence),
            Cell::from_value(self.at),
            Cell::from_text(self.actor_name),
            Cell::from_optional_value(json!(self.device).as_str()),
            Cell::from_value(self.action),
            Cell::from_optional_value(json!(self.object_type).as_str()),
            Cell::from_text(self.object_label),
            Cell::from_value(self.changes.get()),
            Cell::from_value(self.id),
            Cell::from_value(self.workspace_id),
            Cell::from_optional_value(self.actor_id),
            Cell::from_value(self.object_id),
            Cell::from_value(self.previous_hash),
            Cell::from_value(self.hash),
        ]
    }
}
