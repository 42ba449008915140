use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::members::Role;
use crate::timestamp::Timestamp;

#[derive(Clone, Copy, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ReportId {
    ApprovalSpeed,
    SlaAttainment,
    TaskLoad,
}

impl ReportId {
    pub const ALL: [Self; 3] = [Self::ApprovalSpeed, Self::SlaAttainment, Self::TaskLoad];

    pub fn get_name(self) -> &'static str {
        match self {
            Self::ApprovalSpeed => "Approval speed",
            Self::SlaAttainment => "SLA attainment",
            Self::TaskLoad => "Task load",
        }
    }

    pub fn to_summary(self, workspace_id: Uuid) -> ReportSummary {
        ReportSummary {
            id: self,
            workspace_id,
            name: self.get_name(),
            required_role: Role::Manager,
        }
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ReportParameters {
    /// 7, 30 or 90 days, ending with today in the workspace's time zone. Defaults to 30.
    pub days: Option<u64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportSummary {
    pub id: ReportId,
    pub workspace_id: Uuid,
    pub name: &'static str,
    /// The least role with the permission `read_reports`.
    pub required_role: Role,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Report {
    #[serde(flatten)]
    pub summary: ReportSummary,
    /// False when the figures cover only the caller's team.
    pub covers_workspace: bool,
    pub data_json: ReportData,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportData {
    pub figures: Vec<Figure>,
    pub series_measure: Measure,
    pub series: Vec<SeriesPoint>,
    /// By person or by request type, the largest first.
    pub breakdown: Vec<BreakdownRow>,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Measure {
    MedianHours,
    OnTimePercentage,
    EscalatedCount,
    ClosedCount,
    BreachedCount,
    OpenCount,
    OverdueCount,
    CompletedCount,
}

#[derive(Serialize, ToSchema)]
pub struct Figure {
    pub measure: Measure,
    /// Null when no record contributes to a median or percentage.
    #[schema(required)]
    pub value: Option<f64>,
}

impl Measure {
    pub fn with_count(self, count: i64) -> Figure {
        Figure { measure: self, value: Some(count as f64) }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SeriesPoint {
    /// The interval's first day in the workspace's time zone.
    pub start_date: NaiveDate,
    /// Null when the interval has no record.
    #[schema(required)]
    pub value: Option<f64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BreakdownRow {
    pub id: Uuid,
    pub name: String,
    pub total_count: i64,
    pub late_count: i64,
}

pub struct Interval {
    pub start_date: NaiveDate,
    pub start_time: Timestamp,
    /// Exclusive.
    pub end_time: Timestamp,
}

pub fn compute_on_time_percentage(total_count: i64, late_count: i64) -> Option<f64> {
    (total_count > 0).then(|| 100.0 * (total_count - late_count) as f64 / total_count as f64)
}
