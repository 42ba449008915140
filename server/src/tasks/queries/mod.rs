mod activity;
mod lists;
mod reads;
mod writes;

pub use activity::*;
pub use lists::*;
pub use reads::*;
pub use writes::*;

/// Selects `TaskRecord` rows. `$clauses` follows `FROM tasks`.
macro_rules! select_tasks {
    ($clauses:literal, $($argument:expr),*) => {
        sqlx::query_as!(
            crate::tasks::model::TaskRecord,
            r#"SELECT id AS "id: _", number, title, description, assignee_id AS "assignee_id: _",
                (SELECT name FROM users WHERE users.id = assignee_id) AS "assignee_name!",
                creator_id AS "creator_id: _",
                (SELECT name FROM users WHERE users.id = creator_id) AS "creator_name!",
                project_id AS "project_id: _",
                (SELECT name FROM projects WHERE projects.id = tasks.project_id) AS "project_name?",
                routine_id AS "routine_id: _", source_message_id AS "source_message_id: _", due_at AS "due_at: _",
                priority AS "priority: _", status AS "status: _", blocked_reason, version,
                created_at AS "created_at: _", updated_at AS "updated_at: _",
                (SELECT name FROM users WHERE users.id = updated_by_id) AS "updated_by_name?",
                completed_at AS "completed_at: _", sort_key AS "sort_key!: i64"
            FROM tasks "# + $clauses,
            $($argument),*
        )
    };
}

use select_tasks;
