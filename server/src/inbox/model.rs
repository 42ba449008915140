use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::delivery::PushPayload;
use crate::money::Money;
use crate::records::{RecordReference, RecordType};
use crate::timestamp::Timestamp;

const MAXIMUM_PREVIEW_LENGTH: usize = 200;

/// Ordered from the least to the most urgent.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize, Serialize, sqlx::Type, ToSchema,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum InboxReason {
    Updated,
    Mention,
    Assigned,
    ApprovalNeeded,
    SlaRisk,
    SlaBreached,
    Blocker,
    Escalated,
}

impl InboxReason {
    pub fn is_urgent(self) -> bool {
        self >= Self::SlaRisk
    }

    pub fn needs_decision(self) -> bool {
        matches!(self, Self::ApprovalNeeded | Self::Escalated)
    }

    /// The title of a push and the start of a mail's subject. It holds no text of the record.
    pub fn get_alert_title(self) -> &'static str {
        match self {
            Self::Updated => "There’s an update for you",
            Self::Mention => "You were mentioned",
            Self::Assigned => "Assigned to you",
            Self::ApprovalNeeded => "Your approval is needed",
            Self::SlaRisk => "SLA at risk",
            Self::SlaBreached => "SLA breached",
            Self::Blocker => "A task is blocked",
            Self::Escalated => "Escalated to you",
        }
    }

    /// `context` is the line that the row shows beside the reason, such as a blocker's explanation.
    pub fn with_context(self, context: &str) -> InboxCause {
        InboxCause { reason: self, context: Some(truncate_preview(context)) }
    }
}

pub fn truncate_preview(text: &str) -> String {
    text.chars().take(MAXIMUM_PREVIEW_LENGTH).collect()
}

#[derive(Clone, Deserialize, Serialize)]
pub struct InboxCause {
    pub reason: InboxReason,
    pub context: Option<String>,
}

impl From<InboxReason> for InboxCause {
    fn from(reason: InboxReason) -> Self {
        Self { reason, context: None }
    }
}

/// What an inbox row shows of its record.
pub struct InboxTarget {
    pub record: RecordReference,
    pub title: String,
    pub amount: Option<Json<Money>>,
    pub due_at: Option<Timestamp>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InboxItem {
    pub id: Uuid,
    /// `approval`, `task`, `request` or `message`.
    pub target_type: RecordType,
    pub target_id: Uuid,
    pub reason: InboxReason,
    pub is_urgent: bool,
    pub title: String,
    #[schema(required)]
    pub context: Option<String>,
    #[schema(required, value_type = Option<Money>)]
    pub amount: Option<Json<Money>>,
    #[schema(required)]
    pub due_at: Option<Timestamp>,
    pub read: bool,
    #[schema(required)]
    pub snoozed_until: Option<Timestamp>,
    pub created_at: Timestamp,
}

/// The payload of `inbox:new`.
#[derive(Serialize)]
pub struct NewItemEvent {
    #[serde(flatten)]
    pub item: InboxItem,
    /// What the running app announces; null for the user's own action or a muted category.
    pub alert: Option<PushPayload>,
}

/// Every count but `snoozedCount` leaves snoozed items out.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InboxCounts {
    pub total_count: i64,
    pub unread_count: i64,
    pub urgent_count: i64,
    pub snoozed_count: i64,
    pub to_decide_count: i64,
    pub sla_count: i64,
    pub blocked_count: i64,
}

#[derive(Clone, Copy, Default, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum InboxFilter {
    #[default]
    All,
    Unread,
    Snoozed,
    ToDecide,
    Sla,
    Blocked,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct InboxParameters {
    #[serde(default)]
    #[param(inline, required = false)]
    pub filter: InboxFilter,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct InboxItemPatch {
    pub read: Option<bool>,
    /// Null ends a snooze.
    #[serde(default, with = "serde_with::rust::double_option")]
    #[schema(value_type = Option<Timestamp>)]
    pub snoozed_until: Option<Option<Timestamp>>,
}
