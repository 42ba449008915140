use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::schedule::RoutineSchedule;
use crate::audit::NewAuditEntry;
use crate::records::{RecordReference, RecordType};
use crate::tasks::TaskPriority;
use crate::text::{ClientId, LongText, Title};
use crate::timestamp::Timestamp;

const MAXIMUM_DUE_AFTER_HOURS: i64 = 31 * 24;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Routine {
    pub id: Uuid,
    pub name: String,
    pub description: String,
    /// The assignee of each task.
    pub owner_id: Uuid,
    pub owner_name: String,
    #[schema(required)]
    pub project_id: Option<Uuid>,
    #[schema(required)]
    pub project_name: Option<String>,
    pub priority: TaskPriority,
    #[schema(value_type = RoutineSchedule)]
    pub schedule: Json<RoutineSchedule>,
    pub due_after_hours: i64,
    /// Null while the routine is paused.
    #[schema(required)]
    pub next_run_at: Option<Timestamp>,
    #[schema(required)]
    pub last_run_at: Option<Timestamp>,
    pub version: i64,
    #[serde(skip)]
    pub workspace_id: Uuid,
    #[serde(skip)]
    pub creator_id: Uuid,
}

impl Routine {
    pub fn to_reference(&self) -> RecordReference {
        RecordType::Routine.with_id(self.id)
    }

    pub fn build_audit_entry(&self, action: &'static str) -> NewAuditEntry {
        NewAuditEntry::new(self.to_reference(), action).with_label(&self.name)
    }
}

#[derive(PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RoutineAction {
    /// Also covers pausing and resuming.
    Edit,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RoutineDetail {
    #[serde(flatten)]
    pub routine: Routine,
    pub allowed_actions: Vec<RoutineAction>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct RoutineInput {
    #[garde(dive)]
    pub client_id: ClientId,
    /// Required to edit a routine: the version that was read.
    #[garde(skip)]
    pub version: Option<i64>,
    /// Also the title of each task.
    #[garde(dive)]
    pub name: Title,
    #[garde(dive)]
    #[serde(default)]
    pub description: LongText,
    /// In the caller's team, unless the caller is an admin.
    #[garde(skip)]
    pub owner_id: Uuid,
    #[garde(skip)]
    pub project_id: Option<Uuid>,
    #[garde(skip)]
    #[serde(default)]
    pub priority: TaskPriority,
    #[garde(dive)]
    pub schedule: RoutineSchedule,
    /// The time from a run until its task is due.
    #[garde(custom(validate_due_after_hours))]
    #[schema(minimum = 1, maximum = 744)]
    pub due_after_hours: i64,
}

fn validate_due_after_hours(hours: &i64, _: &()) -> garde::Result {
    if !(1..=MAXIMUM_DUE_AFTER_HOURS).contains(hours) {
        return Err(garde::Error::new(format!("Choose 1 to {MAXIMUM_DUE_AFTER_HOURS} hours.")));
    }
    Ok(())
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct RoutinePatch {
    pub is_paused: bool,
}
