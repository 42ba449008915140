use sqlx::types::Json;

use crate::csv_export::{BATCH_SIZE, Cell, CsvRow};
use crate::error::ApiResult;
use crate::money::Money;
use crate::reports::scope::{Scope, query_in_scope};
use crate::state::AppState;
use crate::timestamp::Timestamp;

pub struct ApprovalRow {
    number: i64,
    subject: String,
    amount: Option<Json<Money>>,
    status: String,
    requester_name: String,
    holder_name: String,
    created_at: Timestamp,
    deadline: Timestamp,
    decided_at: Option<Timestamp>,
    last_comment: Option<String>,
}

pub async fn fetch_batch(
    state: AppState,
    scope: Scope,
    after_number: i64,
) -> ApiResult<Vec<ApprovalRow>> {
    let query = query_in_scope!(
        ApprovalRow,
        scope,
        r#"SELECT number, subject, amount AS "amount: _", status, created_at AS "created_at: _",
            deadline AS "deadline: _", decided_at AS "decided_at: _",
            (SELECT name FROM users WHERE id = requester_id) AS "requester_name!",
            (
                SELECT name FROM approval_steps AS step JOIN users ON users.id = iif(
                    decided_at IS NULL, coalesce(escalated_to_id, owner_id), step.approver_id
                ) WHERE approval_id = approval.id AND step.step_number = approval.step_number
            ) AS "holder_name!",
            (
                SELECT comment FROM decision_events WHERE approval_id = approval.id AND comment IS NOT NULL
                ORDER BY sequence DESC LIMIT 1
            ) AS "last_comment?"
        FROM scoped_approvals AS approval
        WHERE coalesce(decided_at >= ?4, TRUE) AND number > ?5 ORDER BY number LIMIT ?6"#,
        scope.start_time,
        after_number,
        BATCH_SIZE
    );
    Ok(query.fetch_all(&mut *state.database.acquire_reader().await?).await?)
}

impl CsvRow for ApprovalRow {
    const HEADER: &[&str] = &[
        "Number",
        "Subject",
        "Amount",
        "Currency",
        "Status",
        "Requester",
        "Approver",
        "Requested",
        "Deadline",
        "Decided",
        "Last comment",
    ];

    fn get_sort_key(&self) -> i64 {
        self.number
    }

    fn into_cells(self) -> Vec<Cell> {
        vec![
            Cell::from_value(format!("APR-{}", self.number)),
            Cell::from_text(self.subject),
            Cell::from_optional_value(self.amount.as_ref().map(|amount| amount.to_decimal())),
            Cell::from_optional_value(self.amount.as_ref().map(|amount| &amount.currency)),
            Cell::from_value(self.status),
            Cell::from_text(self.requester_name),
            Cell::from_text(self.holder_name),
            Cell::from_value(self.created_at),
            Cell::from_value(self.deadline),
            Cell::from_optional_value(self.decided_at),
            Cell::from_text(self.last_comment),
        ]
    }
}
