use sqlx::SqliteConnection;

use super::model::{
    BreakdownRow, Figure, Interval, Measure, ReportData, SeriesPoint, compute_on_time_percentage,
};
use super::queries;
use super::scope::Scope;

const MILLISECONDS_PER_HOUR: f64 = 3_600_000.0;

pub async fn compute_approval_speed(
    connection: &mut SqliteConnection,
    scope: Scope,
    intervals: &[Interval],
) -> sqlx::Result<ReportData> {
    let (mut series, mut all_durations, mut late_count) = (Vec::new(), Vec::new(), 0);
    for interval in intervals {
        let mut decisions = queries::summarize_decisions(connection, scope, interval).await?;
        series.push(SeriesPoint {
            start_date: interval.start_date,
            value: compute_median_hours(&mut decisions.durations),
        });
        all_durations.append(&mut decisions.durations);
        late_count += decisions.late_count;
    }
    let figures = vec![
        Figure { measure: Measure::MedianHours, value: compute_median_hours(&mut all_durations) },
        Figure {
            measure: Measure::OnTimePercentage,
            value: compute_on_time_percentage(all_durations.len() as i64, late_count),
        },
        Measure::EscalatedCount
            .with_count(queries::count_escalated_approvals(connection, scope).await?),
    ];
    let breakdown = queries::count_open_approvals_by_holder(connection, scope).await?;
    Ok(ReportData { figures, series_measure: Measure::MedianHours, series, breakdown })
}

pub async fn compute_sla_attainment(
    connection: &mut SqliteConnection,
    scope: Scope,
    intervals: &[Interval],
) -> sqlx::Result<ReportData> {
    let mut series = Vec::new();
    for interval in intervals {
        let rows = queries::count_closed_requests_by_type(
            connection,
            scope,
            interval.start_time,
            interval.end_time,
        )
        .await?;
        let (closed_count, late_count) = sum_counts(&rows);
        series.push(SeriesPoint {
            start_date: interval.start_date,
            value: compute_on_time_percentage(closed_count, late_count),
        });
    }
    let end_time = intervals.last().map_or(scope.now, |interval| interval.end_time);
    let breakdown =
        queries::count_closed_requests_by_type(connection, scope, scope.start_time, end_time)
            .await?;
    let (closed_count, late_count) = sum_counts(&breakdown);
    let figures = vec![
        Measure::ClosedCount.with_count(closed_count),
        Figure {
            measure: Measure::OnTimePercentage,
            value: compute_on_time_percentage(closed_count, late_count),
        },
        Measure::BreachedCount
            .with_count(queries::count_breached_open_requests(connection, scope).await?),
    ];
    Ok(ReportData { figures, series_measure: Measure::OnTimePercentage, series, breakdown })
}

pub async fn compute_task_load(
    connection: &mut SqliteConnection,
    scope: Scope,
    intervals: &[Interval],
) -> sqlx::Result<ReportData> {
    let (mut series, mut completed_count) = (Vec::new(), 0);
    for interval in intervals {
        let count = queries::count_completed_tasks(connection, scope, interval).await?;
        series.push(SeriesPoint {
            start_date: interval.start_date,
            value: (count > 0).then_some(count as f64),
        });
        completed_count += count;
    }
    let breakdown = queries::count_open_tasks_by_assignee(connection, scope).await?;
    let (open_count, overdue_count) = sum_counts(&breakdown);
    let figures = vec![
        Measure::OpenCount.with_count(open_count),
        Measure::OverdueCount.with_count(overdue_count),
        Measure::CompletedCount.with_count(completed_count),
    ];
    Ok(ReportData { figures, series_measure: Measure::CompletedCount, series, breakdown })
}

/// Returns the total and the late count.
fn sum_counts(rows: &[BreakdownRow]) -> (i64, i64) {
    (rows.iter().map(|row| row.total_count).sum(), rows.iter().map(|row| row.late_count).sum())
}

fn compute_median_hours(milliseconds: &mut [i64]) -> Option<f64> {
    milliseconds.sort_unstable();
    let upper = *milliseconds.get(milliseconds.len() / 2)?;
    let lower = milliseconds[(milliseconds.len() - 1) / 2];
    Some((lower + upper) as f64 / 2.0 / MILLISECONDS_PER_HOUR)
}
