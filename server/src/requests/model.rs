use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::types::{FieldDefinition, FieldValues};
use crate::attachments::Attachment;
use crate::audit::NewAuditEntry;
use crate::inbox::InboxTarget;
use crate::records::{RecordReference, RecordType};
use crate::sla::{SlaDeadlines, SlaStage};
use crate::timestamp::Timestamp;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum RequestStatus {
    Submitted,
    InReview,
    InProgress,
    Resolved,
    Rejected,
    Cancelled,
}

impl RequestStatus {
    pub fn is_open(self) -> bool {
        matches!(self, Self::Submitted | Self::InReview | Self::InProgress)
    }
}

/// A request as lists show it.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ServiceRequest {
    pub id: Uuid,
    #[serde(skip)]
    pub workspace_id: Uuid,
    pub number: i64,
    pub title: String,
    pub type_id: Uuid,
    pub type_name: String,
    pub status: RequestStatus,
    pub requester_id: Uuid,
    pub requester_name: String,
    #[schema(required)]
    pub assignee_id: Option<Uuid>,
    #[schema(required)]
    pub assignee_name: Option<String>,
    /// Null when the admins handle it.
    #[schema(required)]
    pub assigned_team: Option<String>,
    pub sla_hours: i64,
    /// The request is at risk after this time.
    pub sla_risk_at: Timestamp,
    /// The SLA is breached after this time.
    pub sla_due_at: Timestamp,
    /// Set while the assignee waits for the requester. Both SLA times move when the pause ends.
    #[schema(required)]
    pub sla_paused_at: Option<Timestamp>,
    #[serde(skip)]
    pub sla_alerted_stage: Option<SlaStage>,
    pub created_at: Timestamp,
    #[schema(required)]
    pub closed_at: Option<Timestamp>,
    pub version: i64,
}

impl ServiceRequest {
    pub fn to_reference(&self) -> RecordReference {
        RecordType::Request.with_id(self.id)
    }

    pub fn to_inbox_target(&self) -> InboxTarget {
        InboxTarget {
            record: self.to_reference(),
            title: self.title.clone(),
            amount: None,
            due_at: self.find_sla_stop_time().is_none().then_some(self.sla_due_at),
        }
    }

    pub fn to_label(&self) -> String {
        format!("REQ-{} {}", self.number, self.title)
    }

    pub fn build_audit_entry(&self, action: &'static str) -> NewAuditEntry {
        NewAuditEntry::new(self.to_reference(), action).with_label(self.to_label())
    }

    pub fn get_deadlines(&self) -> SlaDeadlines {
        SlaDeadlines { risk_at: self.sla_risk_at, due_at: self.sla_due_at }
    }

    /// Returns when the SLA stopped running, for a paused or closed request.
    pub fn find_sla_stop_time(&self) -> Option<Timestamp> {
        self.sla_paused_at.or(self.closed_at)
    }

    /// A stage that began before a pause is still alerted.
    pub fn find_next_alert_time(&self) -> Option<Timestamp> {
        self.get_deadlines().find_next_alert_time(self.sla_alerted_stage).filter(|&alert_at| {
            self.status.is_open() && self.sla_paused_at.is_none_or(|paused_at| alert_at < paused_at)
        })
    }
}

/// A change that needs no input but a comment.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RequestTransition {
    Take,
    StartReview,
    StartWork,
    WaitForRequester,
    Resume,
    Resolve,
    Reject,
    Cancel,
    Reopen,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RequestAction {
    Assign,
    Comment,
    Take,
    StartReview,
    StartWork,
    WaitForRequester,
    Resume,
    Resolve,
    Reject,
    Cancel,
    Reopen,
}

impl From<RequestTransition> for RequestAction {
    fn from(transition: RequestTransition) -> Self {
        match transition {
            RequestTransition::Take => Self::Take,
            RequestTransition::StartReview => Self::StartReview,
            RequestTransition::StartWork => Self::StartWork,
            RequestTransition::WaitForRequester => Self::WaitForRequester,
            RequestTransition::Resume => Self::Resume,
            RequestTransition::Resolve => Self::Resolve,
            RequestTransition::Reject => Self::Reject,
            RequestTransition::Cancel => Self::Cancel,
            RequestTransition::Reopen => Self::Reopen,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RequestDetail {
    #[serde(flatten)]
    pub request: ServiceRequest,
    /// The type's schema when the request was submitted.
    pub field_schema: Vec<FieldDefinition>,
    #[schema(value_type = BTreeMap<String, Value>)]
    pub fields: FieldValues,
    pub attachments: Vec<Attachment>,
    #[schema(required)]
    pub source_message_id: Option<Uuid>,
    /// The SLA time left at `slaMeasuredAt`, counting working hours only.
    pub sla_remaining_seconds: i64,
    /// The time of the response, or the time at which the request was paused or closed.
    pub sla_measured_at: Timestamp,
    pub sla_uses_working_hours: bool,
    pub allowed_actions: Vec<RequestAction>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RequestCounts {
    /// The caller's own open requests.
    pub open_count: i64,
    pub to_handle_count: i64,
    /// Whether a request type is assigned to the caller's team.
    pub is_handler: bool,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum RequestEventAction {
    Submitted,
    Taken,
    Assigned,
    ReviewStarted,
    WorkStarted,
    Paused,
    Resumed,
    Resolved,
    Rejected,
    Cancelled,
    Reopened,
    Commented,
}

impl RequestEventAction {
    pub fn to_audit_action(self) -> &'static str {
        match self {
            Self::Submitted => "created",
            Self::Taken => "taken",
            Self::Assigned => "assigned",
            Self::ReviewStarted => "review_started",
            Self::WorkStarted => "work_started",
            Self::Paused => "paused",
            Self::Resumed => "resumed",
            Self::Resolved => "resolved",
            Self::Rejected => "rejected",
            Self::Cancelled => "cancelled",
            Self::Reopened => "reopened",
            Self::Commented => "commented",
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RequestEvent {
    pub id: Uuid,
    pub action: RequestEventAction,
    /// Null when the system acted.
    #[schema(required)]
    pub actor_id: Option<Uuid>,
    #[schema(required)]
    pub actor_name: Option<String>,
    /// The request's status after the event.
    pub status: RequestStatus,
    /// The request's assignee after the event.
    #[schema(required)]
    pub assignee_name: Option<String>,
    #[schema(required)]
    pub comment: Option<String>,
    pub at: Timestamp,
    #[serde(skip)]
    pub sequence: i64,
}

pub struct NewRequestEvent<'a> {
    pub action: RequestEventAction,
    pub comment: Option<&'a str>,
}
