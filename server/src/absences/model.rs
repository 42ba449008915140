use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::timestamp::Timestamp;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Absence {
    pub user_id: Uuid,
    pub delegate_id: Uuid,
    pub delegate_name: String,
    pub starts_at: Timestamp,
    /// Exclusive.
    pub ends_at: Timestamp,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct AbsenceInput {
    /// Another active approver.
    pub delegate_id: Uuid,
    pub starts_at: Timestamp,
    /// Exclusive; in the future, and at most 366 days after `startsAt`.
    pub ends_at: Timestamp,
}
