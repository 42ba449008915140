//! Whose records a report covers, and over which intervals.

use chrono::{Days, NaiveDate, NaiveTime, TimeDelta, TimeZone};
use chrono_tz::Tz;
use sqlx::SqliteConnection;
use uuid::Uuid;

use super::model::{Interval, ReportParameters};
use crate::auth::Actor;
use crate::error::{ApiError, ApiResult};
use crate::members::Permission;
use crate::timestamp::Timestamp;
use crate::workspaces;

#[derive(Clone, Copy)]
pub struct Scope {
    pub workspace_id: Uuid,
    pub viewer_id: Uuid,
    pub covers_workspace: bool,
    pub start_time: Timestamp,
    pub now: Timestamp,
}

/// Runs `$statement` with the tables `scoped_approvals`, `scoped_requests` and `scoped_tasks`: the
/// workspace's records, or those that involve the viewer's team. Its own parameters start at ?4.
macro_rules! query_in_scope {
    ($row:ident, $scope:expr, $statement:literal, $($argument:expr),*) => {
        sqlx::query_as!(
            $row,
            "WITH team AS (SELECT member_id FROM team_members WHERE workspace_id = ?1 AND viewer_id = ?2),
            scoped_approvals AS (
                SELECT * FROM approvals WHERE workspace_id = ?1
                    AND (?3 OR requester_id IN team OR owner_id IN team OR escalated_to_id IN team)
            ),
            scoped_requests AS (
                SELECT * FROM requests WHERE workspace_id = ?1 AND (?3 OR requester_id IN team OR assignee_id IN team)
            ),
            scoped_tasks AS (
                SELECT * FROM tasks WHERE workspace_id = ?1 AND deleted_at IS NULL AND (?3 OR assignee_id IN team)
            ) " + $statement,
            $scope.workspace_id, $scope.viewer_id, $scope.covers_workspace, $($argument),*
        )
    };
}
pub(super) use query_in_scope;

pub async fn load_scope(
    connection: &mut SqliteConnection,
    actor: &Actor,
    parameters: ReportParameters,
    now: Timestamp,
) -> ApiResult<(Scope, Vec<Interval>)> {
    actor.require_permission(Permission::ReadReports)?;
    let workspace = workspaces::get_workspace(connection, actor.workspace_id).await?;
    let time_zone = workspace.time_zone.parse().map_err(ApiError::internal)?;
    let intervals = split_period(parameters.days.unwrap_or(30), time_zone, now)?;
    let scope = Scope {
        workspace_id: actor.workspace_id,
        viewer_id: actor.user_id,
        covers_workspace: actor.has_permission(Permission::ReadAllRecords),
        start_time: intervals[0].start_time,
        now,
    };
    Ok((scope, intervals))
}

fn split_period(day_count: u64, time_zone: Tz, now: Timestamp) -> ApiResult<Vec<Interval>> {
    let interval_days = match day_count {
        7 => 1,
        30 => 5,
        90 => 15,
        _ => return Err(ApiError::invalid_field("days", "Choose 7, 30 or 90 days.")),
    };
    let first_date =
        now.to_date_time().with_timezone(&time_zone).date_naive() - Days::new(day_count - 1);
    let build_interval = |index| {
        let start_date = first_date + Days::new(index * interval_days);
        let end_date = start_date + Days::new(interval_days);
        Interval {
            start_date,
            start_time: get_day_start(start_date, time_zone),
            end_time: get_day_start(end_date, time_zone),
        }
    };
    Ok((0..day_count / interval_days).map(build_interval).collect())
}

/// The first hour of `date` that exists: daylight saving skips midnight in some zones.
fn get_day_start(date: NaiveDate, time_zone: Tz) -> Timestamp {
    let midnight = date.and_time(NaiveTime::MIN);
    let day_start = (0..).find_map(|hour| {
        time_zone.from_local_datetime(&(midnight + TimeDelta::hours(hour))).earliest()
    });
    day_start.expect("a later hour exists").to_utc().into()
}
