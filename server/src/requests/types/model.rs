use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::field_schema::{FieldDefinition, validate_field_schema};
use crate::text::{Title, describe_length_violation};

const MAXIMUM_SLA_HOURS: i64 = 8_760;
const MAXIMUM_TEAM_LENGTH: usize = 200;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RequestType {
    pub id: Uuid,
    pub name: String,
    pub sla_hours: i64,
    /// Null when the admins handle this type.
    #[schema(required)]
    pub assigned_team: Option<String>,
    #[schema(value_type = Vec<FieldDefinition>)]
    pub field_schema: Json<Vec<FieldDefinition>>,
    /// An archived type takes no new requests, and the API does not list it.
    #[serde(skip)]
    pub is_archived: bool,
}

#[derive(Deserialize, Validate)]
#[serde(rename_all = "camelCase")]
pub struct RequestTypeInput {
    #[garde(dive)]
    pub name: Title,
    #[garde(custom(validate_sla_hours))]
    pub sla_hours: i64,
    #[garde(inner(custom(validate_team)))]
    pub assigned_team: Option<String>,
    #[garde(custom(validate_field_schema))]
    pub field_schema: Vec<FieldDefinition>,
    #[serde(default)]
    #[garde(skip)]
    pub is_archived: bool,
}

impl RequestTypeInput {
    pub(super) fn into_request_type(self, id: Uuid) -> RequestType {
        let assigned_team = self.assigned_team.map(|team| team.trim().to_owned());
        RequestType {
            id,
            name: self.name.to_string(),
            sla_hours: self.sla_hours,
            assigned_team: assigned_team.filter(|team| !team.is_empty()),
            field_schema: Json(self.field_schema),
            is_archived: self.is_archived,
        }
    }
}

fn validate_sla_hours(sla_hours: &i64, _: &()) -> garde::Result {
    if !(1..=MAXIMUM_SLA_HOURS).contains(sla_hours) {
        return Err(garde::Error::new(format!("Use 1 to {MAXIMUM_SLA_HOURS} hours.")));
    }
    Ok(())
}

fn validate_team(team: &str, _: &()) -> garde::Result {
    describe_length_violation(team, 0..=MAXIMUM_TEAM_LENGTH)
        .map_or(Ok(()), |message| Err(garde::Error::new(message)))
}
