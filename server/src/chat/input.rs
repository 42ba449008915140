//! Request bodies and query parameters.

use garde::Validate;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::model::ConversationKind;
use crate::text::{ClientId, LongText, Title};

pub const MAXIMUM_MEMBER_COUNT: usize = 1_000;

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct NewConversation {
    /// Without one, a retry creates a second channel.
    #[garde(dive)]
    pub client_id: Option<ClientId>,
    #[garde(skip)]
    pub kind: ConversationKind,
    /// Required for a channel, and ignored for a direct conversation.
    #[garde(dive)]
    pub name: Option<Title>,
    /// The caller is added. A direct conversation takes exactly one other person.
    #[garde(custom(validate_member_ids))]
    #[schema(max_items = 1000)]
    pub member_ids: Vec<Uuid>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct NewConversationMembers {
    #[garde(custom(validate_member_ids))]
    #[schema(max_items = 1000)]
    pub member_ids: Vec<Uuid>,
}

fn validate_member_ids(member_ids: &[Uuid], _: &()) -> garde::Result {
    if member_ids.len() > MAXIMUM_MEMBER_COUNT {
        return Err(garde::Error::new(describe_member_limit()));
    }
    Ok(())
}

pub fn describe_member_limit() -> String {
    format!("A channel holds at most {MAXIMUM_MEMBER_COUNT} people.")
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct NewMessage {
    #[garde(dive)]
    pub client_id: ClientId,
    /// Required without `attachmentId`. `@` followed by a member's full name mentions them.
    #[garde(dive, custom(validate_body(self.attachment_id)))]
    pub body: Option<LongText>,
    /// One of the caller's own uploads.
    #[garde(skip)]
    pub attachment_id: Option<Uuid>,
}

fn validate_body(
    attachment_id: Option<Uuid>,
) -> impl FnOnce(&Option<LongText>, &()) -> garde::Result {
    move |body, _| {
        if attachment_id.is_none() && body.as_deref().is_none_or(str::is_empty) {
            return Err(garde::Error::new("Write a message or attach something."));
        }
        Ok(())
    }
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct MessageRange {
    /// Lists the messages before this `sequence`, newest first.
    pub before_sequence: Option<i64>,
    /// Lists the messages after this `sequence`, oldest first. Excludes `beforeSequence`.
    pub after_sequence: Option<i64>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
pub struct ReadMarkerInput {
    /// The newest message that the caller has seen.
    pub sequence: i64,
}
