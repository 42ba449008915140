use crate::csv_export::{BATCH_SIZE, Cell, CsvRow};
use crate::error::ApiResult;
use crate::reports::scope::{Scope, query_in_scope};
use crate::state::AppState;
use crate::timestamp::Timestamp;

pub struct TaskRow {
    number: i64,
    title: String,
    assignee_name: String,
    status: String,
    priority: String,
    created_at: Timestamp,
    due_at: Option<Timestamp>,
    completed_at: Option<Timestamp>,
}

pub async fn fetch_batch(
    state: AppState,
    scope: Scope,
    after_number: i64,
) -> ApiResult<Vec<TaskRow>> {
    let query = query_in_scope!(
        TaskRow,
        scope,
        r#"SELECT number, title, status, priority, created_at AS "created_at: _", due_at AS "due_at: _",
            completed_at AS "completed_at: _",
            (SELECT name FROM users WHERE id = assignee_id) AS "assignee_name!"
        FROM scoped_tasks
        WHERE coalesce(completed_at >= ?4, TRUE) AND number > ?5 ORDER BY number LIMIT ?6"#,
        scope.start_time,
        after_number,
        BATCH_SIZE
    );
    Ok(query.fetch_all(&mut *state.database.acquire_reader().await?).await?)
}

impl CsvRow for TaskRow {
    const HEADER: &[&str] =
        &["Number", "Title", "Assignee", "Status", "Priority", "Created", "Due", "Completed"];

    fn get_sort_key(&self) -> i64 {
        self.number
    }

    fn into_cells(self) -> Vec<Cell> {
        vec![
            Cell::from_value(format!("TSK-{}", self.number)),
            Cell::from_text(self.title),
            Cell::from_text(self.assignee_name),
            Cell::from_value(self.status),
            Cell::from_value(self.priority),
            Cell::from_value(self.created_at),
            Cell::from_optional_value(self.due_at),
            Cell::from_optional_value(self.completed_at),
        ]
    }
}
