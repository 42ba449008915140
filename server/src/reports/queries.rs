use sqlx::SqliteConnection;
use sqlx::types::Json;

use super::model::{BreakdownRow, Interval};
use super::scope::{Scope, query_in_scope};
use crate::timestamp::Timestamp;

struct Count {
    count: i64,
}

pub struct DecisionSummary {
    /// Milliseconds from request to final decision.
    pub durations: Json<Vec<i64>>,
    pub late_count: i64,
}

pub async fn summarize_decisions(
    connection: &mut SqliteConnection,
    scope: Scope,
    interval: &Interval,
) -> sqlx::Result<DecisionSummary> {
    query_in_scope!(
        DecisionSummary, scope,
        r#"SELECT json_group_array(decided_at - created_at) AS "durations!: _",
            count(*) FILTER (WHERE decided_at > deadline) AS "late_count!: _"
        FROM scoped_approvals WHERE decided_at >= ?4 AND decided_at < ?5 AND status <> 'withdrawn'"#,
        interval.start_time, interval.end_time
    )
    .fetch_one(connection)
    .await
}

pub async fn count_escalated_approvals(
    connection: &mut SqliteConnection,
    scope: Scope,
) -> sqlx::Result<i64> {
    let query = query_in_scope!(
        Count,
        scope,
        r#"SELECT count(DISTINCT approval_id) AS "count!: _"
        FROM decision_events CROSS JOIN scoped_approvals ON scoped_approvals.id = approval_id
        WHERE action = 'escalated' AND at >= ?4"#,
        scope.start_time
    );
    Ok(query.fetch_one(connection).await?.count)
}

pub async fn count_open_approvals_by_holder(
    connection: &mut SqliteConnection,
    scope: Scope,
) -> sqlx::Result<Vec<BreakdownRow>> {
    query_in_scope!(
        BreakdownRow, scope,
        r#"SELECT id AS "id!: _", name AS "name!", total_count AS "total_count!: _", late_count AS "late_count!: _"
        FROM (
            SELECT coalesce(escalated_to_id, owner_id) AS id, count(*) AS total_count,
                count(*) FILTER (WHERE deadline < ?4) AS late_count
            FROM scoped_approvals WHERE decided_at IS NULL GROUP BY 1
        ) JOIN users USING (id) ORDER BY total_count DESC, name"#,
        scope.now
    )
    .fetch_all(connection)
    .await
}

/// Leaves out cancelled requests, which nobody had to finish.
pub async fn count_closed_requests_by_type(
    connection: &mut SqliteConnection,
    scope: Scope,
    start_time: Timestamp,
    end_time: Timestamp,
) -> sqlx::Result<Vec<BreakdownRow>> {
    query_in_scope!(
        BreakdownRow, scope,
        r#"SELECT id AS "id!: _", name AS "name!", total_count AS "total_count!: _", late_count AS "late_count!: _"
        FROM (
            SELECT type_id AS id, count(*) AS total_count, count(*) FILTER (WHERE closed_at > sla_due_at) AS late_count
            FROM scoped_requests WHERE closed_at >= ?4 AND closed_at < ?5 AND status <> 'cancelled' GROUP BY 1
        ) JOIN request_types USING (id) ORDER BY total_count DESC, name"#,
        start_time, end_time
    )
    .fetch_all(connection)
    .await
}

pub async fn count_breached_open_requests(
    connection: &mut SqliteConnection,
    scope: Scope,
) -> sqlx::Result<i64> {
    let query = query_in_scope!(
        Count,
        scope,
        r#"SELECT count(*) AS "count!: _" FROM scoped_requests
        WHERE closed_at IS NULL AND sla_due_at < coalesce(sla_paused_at, ?4)"#,
        scope.now
    );
    Ok(query.fetch_one(connection).await?.count)
}

pub async fn count_completed_tasks(
    connection: &mut SqliteConnection,
    scope: Scope,
    interval: &Interval,
) -> sqlx::Result<i64> {
    let query = query_in_scope!(
        Count,
        scope,
        r#"SELECT count(*) AS "count!: _" FROM scoped_tasks
        WHERE completed_at >= ?4 AND completed_at < ?5 AND status = 'done'"#,
        interval.start_time,
        interval.end_time
    );
    Ok(query.fetch_one(connection).await?.count)
}

pub async fn count_open_tasks_by_assignee(
    connection: &mut SqliteConnection,
    scope: Scope,
) -> sqlx::Result<Vec<BreakdownRow>> {
    query_in_scope!(
        BreakdownRow, scope,
        r#"SELECT id AS "id!: _", name AS "name!", total_count AS "total_count!: _", late_count AS "late_count!: _"
        FROM (
            SELECT assignee_id AS id, count(*) AS total_count, count(*) FILTER (WHERE due_at < ?4) AS late_count
            FROM scoped_tasks WHERE completed_at IS NULL GROUP BY 1
        ) JOIN users USING (id) ORDER BY total_count DESC, name"#,
        scope.now
    )
    .fetch_all(connection)
    .await
}
