//! The task lists and their counts. The `team` scope is `visible_tasks` for one viewer, written
//! out so that it is evaluated on the columns of the index.

use sqlx::SqliteConnection;

use super::select_tasks;
use crate::auth::Actor;
use crate::members::Permission;
use crate::tasks::input::{TaskCountParameters, TaskListParameters, TaskScope, TaskState};
use crate::tasks::model::{TaskCounts, TaskCursor, TaskRecord};

pub async fn list_tasks(
    connection: &mut SqliteConnection,
    actor: &Actor,
    parameters: &TaskListParameters,
    after: Option<TaskCursor>,
    row_limit: i64,
) -> sqlx::Result<Vec<TaskRecord>> {
    let Actor { workspace_id, user_id, .. } = *actor;
    let (after_is_completed, after_sort_key, after_number) =
        after.unwrap_or((parameters.state == TaskState::Completed, i64::MIN, 0));
    let includes_completed = parameters.state != TaskState::Open;
    let can_read_all = actor.has_permission(Permission::ReadAllRecords);
    match (parameters.routine_id, parameters.project_id, parameters.scope) {
        (Some(routine_id), _, _) => select_tasks!(
            "INDEXED BY tasks_by_routine WHERE routine_id = ? AND workspace_id = ? AND deleted_at IS NULL
                AND EXISTS (SELECT 1 FROM visible_tasks WHERE task_id = tasks.id AND viewer_id = ?)
                AND (is_completed, sort_key, number) > (?, ?, ?) AND is_completed <= ?
             ORDER BY is_completed, sort_key, number LIMIT ?",
            routine_id, workspace_id, user_id,
            after_is_completed, after_sort_key, after_number, includes_completed, row_limit
        )
        .fetch_all(connection)
        .await,
        (None, Some(project_id), _) => select_tasks!(
            "INDEXED BY tasks_by_project WHERE project_id = ? AND workspace_id = ? AND deleted_at IS NULL
                AND EXISTS (SELECT 1 FROM visible_tasks WHERE task_id = tasks.id AND viewer_id = ?)
                AND (is_completed, sort_key, number) > (?, ?, ?) AND is_completed <= ?
             ORDER BY is_completed, sort_key, number LIMIT ?",
            project_id, workspace_id, user_id,
            after_is_completed, after_sort_key, after_number, includes_completed, row_limit
        )
        .fetch_all(connection)
        .await,
        (None, None, TaskScope::Mine) => select_tasks!(
            "INDEXED BY tasks_by_assignee WHERE workspace_id = ? AND assignee_id = ? AND deleted_at IS NULL
                AND (is_completed, sort_key, number) > (?, ?, ?) AND is_completed <= ?
             ORDER BY is_completed, sort_key, number LIMIT ?",
            workspace_id, user_id,
            after_is_completed, after_sort_key, after_number, includes_completed, row_limit
        )
        .fetch_all(connection)
        .await,
        (None, None, TaskScope::Team) => select_tasks!(
            "INDEXED BY tasks_by_workspace WHERE workspace_id = ?1 AND deleted_at IS NULL
                AND (?3 OR creator_id = ?2 OR assignee_id IN (
                    SELECT member_id FROM team_members WHERE workspace_id = ?1 AND viewer_id = ?2
                ))
                AND (is_completed, sort_key, number) > (?4, ?5, ?6) AND is_completed <= ?7
             ORDER BY is_completed, sort_key, number LIMIT ?8",
            workspace_id, user_id, can_read_all,
            after_is_completed, after_sort_key, after_number, includes_completed, row_limit
        )
        .fetch_all(connection)
        .await,
    }
}

/// Selects `TaskCounts`. ?1 is `now`, ?2 `end_of_day`, ?3 and ?4 the cursor and ?5 the workspace.
macro_rules! count_open_tasks {
    ($scope_condition:literal, $($argument:expr),*) => {
        sqlx::query_as!(
            TaskCounts,
            r#"SELECT count(*) FILTER (WHERE sort_key < ?1) AS "overdue_count: _",
                count(*) FILTER (WHERE sort_key BETWEEN ?1 AND ?2) AS "due_today_count: _",
                count(*) FILTER (WHERE sort_key > ?2) AS "up_next_count: _",
                min(sort_key) FILTER (WHERE sort_key BETWEEN ?1 AND ?2) AS "next_due_at?: _"
            FROM tasks
            WHERE (sort_key, number) > (?3, ?4) AND workspace_id = ?5 AND is_completed = FALSE
                AND deleted_at IS NULL AND "# + $scope_condition,
            $($argument),*
        )
    };
}

pub async fn count_tasks(
    connection: &mut SqliteConnection,
    actor: &Actor,
    parameters: &TaskCountParameters,
    after: Option<TaskCursor>,
) -> sqlx::Result<TaskCounts> {
    let Actor { workspace_id, user_id, .. } = *actor;
    let TaskCountParameters { scope, now, end_of_day } = *parameters;
    let (_, after_sort_key, after_number) = after.unwrap_or((false, i64::MIN, 0));
    let can_read_all = actor.has_permission(Permission::ReadAllRecords);
    match scope {
        TaskScope::Mine => {
            count_open_tasks!(
                "assignee_id = ?6",
                now,
                end_of_day,
                after_sort_key,
                after_number,
                workspace_id,
                user_id
            )
            .fetch_one(connection)
            .await
        }
        TaskScope::Team => {
            count_open_tasks!(
                "(?7 OR creator_id = ?6 OR assignee_id IN (
                SELECT member_id FROM team_members WHERE workspace_id = ?5 AND viewer_id = ?6
            ))",
                now,
                end_of_day,
                after_sort_key,
                after_number,
                workspace_id,
                user_id,
                can_read_all
            )
            .fetch_one(connection)
            .await
        }
    }
}
