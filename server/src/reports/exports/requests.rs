use crate::csv_export::{BATCH_SIZE, Cell, CsvRow};
use crate::error::ApiResult;
use crate::reports::scope::{Scope, query_in_scope};
use crate::state::AppState;
use crate::timestamp::Timestamp;

pub struct RequestRow {
    number: i64,
    title: String,
    type_name: String,
    status: String,
    requester_name: String,
    assignee_name: Option<String>,
    created_at: Timestamp,
    sla_due_at: Timestamp,
    closed_at: Option<Timestamp>,
}

pub async fn fetch_batch(
    state: AppState,
    scope: Scope,
    after_number: i64,
) -> ApiResult<Vec<RequestRow>> {
    let query = query_in_scope!(
        RequestRow,
        scope,
        r#"SELECT number, title, status, created_at AS "created_at: _", sla_due_at AS "sla_due_at: _",
            closed_at AS "closed_at: _",
            (SELECT name FROM request_types WHERE id = type_id) AS "type_name!",
            (SELECT name FROM users WHERE id = requester_id) AS "requester_name!",
            (SELECT name FROM users WHERE id = assignee_id) AS "assignee_name?"
        FROM scoped_requests
        WHERE coalesce(closed_at >= ?4, TRUE) AND number > ?5 ORDER BY number LIMIT ?6"#,
        scope.start_time,
        after_number,
        BATCH_SIZE
    );
    Ok(query.fetch_all(&mut *state.database.acquire_reader().await?).await?)
}

impl CsvRow for RequestRow {
    const HEADER: &[&str] = &[
        "Number",
        "Title",
        "Type",
        "Status",
        "Requester",
        "Assignee",
        "Submitted",
        "SLA due",
        "Closed",
    ];

    fn get_sort_key(&self) -> i64 {
        self.number
    }

    fn into_cells(self) -> Vec<Cell> {
        vec![
            Cell::from_value(format!("REQ-{}", self.number)),
            Cell::from_text(self.title),
            Cell::from_text(self.type_name),
            Cell::from_value(self.status),
            Cell::from_text(self.requester_name),
            Cell::from_text(self.assignee_name),
            Cell::from_value(self.created_at),
            Cell::from_value(self.sla_due_at),
            Cell::from_optional_value(self.closed_at),
        ]
    }
}
