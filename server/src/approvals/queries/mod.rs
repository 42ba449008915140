mod approvers;
mod due_times;
mod events;
mod queues;
mod reads;
mod writes;

pub use approvers::*;
pub use due_times::*;
pub use events::*;
pub use queues::*;
pub use reads::*;
pub use writes::*;

/// Selects `Approval` rows. `$sort_key` is a column; `$clauses` starts at FROM and includes `approvals`.
macro_rules! select_approvals {
    ($sort_key:literal, $clauses:literal, $($argument:expr),*) => {
        sqlx::query_as!(
            Approval,
            r#"SELECT approvals.id AS "id: _", number, subject, amount AS "amount: _", status AS "status: _",
                requester_id AS "requester_id: _", owner_id AS "owner_id: _", escalated_to_id AS "escalated_to_id: _",
                (SELECT name FROM users WHERE users.id = requester_id) AS "requester_name!",
                (SELECT name FROM users WHERE users.id = owner_id) AS "owner_name!",
                (SELECT name FROM users WHERE users.id = escalated_to_id) AS "escalated_to_name?",
                step_number, step_count, deadline AS "deadline: _", created_at AS "created_at: _",
                decided_at AS "decided_at: _", escalates_at AS "escalates_at: _", version,
                approvals.alerted_sla_stage AS "alerted_sla_stage: _", "# + $sort_key + r#" AS "sort_key!: _" "# + $clauses,
            $($argument),*
        )
    };
}
use select_approvals;
