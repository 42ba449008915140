//! The request types and working hours of a development workspace.

use countersign::database::Origin;
use countersign::error::ApiResult;
use countersign::requests::{RequestTypeInput, create_request_type};
use countersign::sla::{WorkingHours, set_working_hours};
use countersign::state::AppState;
use serde::Deserialize;
use serde_json::{Value, json};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct RequestFixture {
    #[serde(default)]
    request_types: Vec<RequestTypeInput>,
    working_hours: Option<WorkingHours>,
}

impl RequestFixture {
    /// Returns `{ id, name }` of each created request type.
    pub async fn apply(self, state: &AppState, origin: Origin) -> ApiResult<Vec<Value>> {
        if self.working_hours.is_some() {
            set_working_hours(state, origin, self.working_hours).await?;
        }
        let mut created_types = Vec::new();
        for input in self.request_types {
            let request_type = create_request_type(state, origin, input).await?;
            created_types.push(json!({ "id": request_type.id, "name": request_type.name }));
        }
        Ok(created_types)
    }
}
