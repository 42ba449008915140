//! Request bodies and query parameters.

use garde::Validate;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::model::RequestTransition;
use super::types::FieldValues;
use crate::text::{ClientId, Comment, LongText, Reason, Title};

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RequestScope {
    #[default]
    Mine,
    ToHandle,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct RequestListParameters {
    #[serde(default)]
    #[param(inline, required = false)]
    pub scope: RequestScope,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct NewRequest {
    #[garde(dive)]
    pub client_id: ClientId,
    pub type_id: Uuid,
    #[garde(dive)]
    pub title: Title,
    /// By key of the type's `fieldSchema`: a string, number or boolean. Dates are `YYYY-MM-DD`.
    #[serde(default)]
    #[schema(value_type = BTreeMap<String, Value>)]
    pub fields: FieldValues,
    #[serde(default)]
    pub attachment_ids: Vec<Uuid>,
    pub source_message_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct RequestTransitionInput {
    #[garde(dive)]
    pub client_id: ClientId,
    pub version: i64,
    pub action: RequestTransition,
    /// At least 3 characters for `reject`, `wait_for_requester` and `reopen`.
    #[garde(dive, custom(validate_transition_comment(self.action)))]
    pub comment: Option<LongText>,
}

fn validate_transition_comment(
    transition: RequestTransition,
) -> impl FnOnce(&Option<LongText>, &()) -> garde::Result {
    move |comment, _| {
        let requires_reason = matches!(
            transition,
            RequestTransition::Reject
                | RequestTransition::WaitForRequester
                | RequestTransition::Reopen
        );
        let reason = Reason::from(comment.as_deref().unwrap_or_default().to_owned());
        if requires_reason && reason.validate().is_err() {
            return Err(garde::Error::new("Say why, in at least 3 characters."));
        }
        Ok(())
    }
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct RequestAssignmentInput {
    #[garde(dive)]
    pub client_id: ClientId,
    pub version: i64,
    pub assignee_id: Uuid,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct RequestCommentInput {
    #[garde(dive)]
    pub client_id: ClientId,
    #[garde(dive)]
    pub comment: Comment,
    /// Added to the request's attachments.
    #[serde(default)]
    pub attachment_ids: Vec<Uuid>,
}
