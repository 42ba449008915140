use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::attachments::Attachment;
use crate::error::ErrorBody;
use crate::inbox::InboxTarget;
use crate::money::Money;
use crate::records::{RecordReference, RecordType};
use crate::sla::SlaStage;
use crate::timestamp::Timestamp;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ApprovalStatus {
    Pending,
    Escalated,
    Approved,
    Rejected,
    ChangesRequested,
    Withdrawn,
}

impl ApprovalStatus {
    pub fn is_open(self) -> bool {
        matches!(self, Self::Pending | Self::Escalated)
    }
}

#[derive(Clone, Copy, PartialEq, Eq, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ApprovalQueue {
    Pending,
    Escalated,
    Decided,
}

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ApprovalScope {
    #[default]
    Mine,
    Team,
}

/// An approval as lists show it.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Approval {
    pub id: Uuid,
    pub number: i64,
    pub subject: String,
    #[schema(required, value_type = Option<Money>)]
    pub amount: Option<Json<Money>>,
    pub status: ApprovalStatus,
    pub requester_id: Uuid,
    pub requester_name: String,
    /// The approver of the current step.
    pub owner_id: Uuid,
    pub owner_name: String,
    #[schema(required)]
    pub escalated_to_id: Option<Uuid>,
    #[schema(required)]
    pub escalated_to_name: Option<String>,
    /// Counts from 1.
    pub step_number: i64,
    pub step_count: i64,
    pub deadline: Timestamp,
    pub created_at: Timestamp,
    #[schema(required)]
    pub decided_at: Option<Timestamp>,
    /// When the system escalates the current step, unless it is decided first.
    #[schema(required)]
    pub escalates_at: Option<Timestamp>,
    pub version: i64,
    #[serde(skip)]
    pub alerted_sla_stage: Option<SlaStage>,
    /// The position in the list that returned this row, for its cursor.
    #[serde(skip)]
    pub sort_key: i64,
}

impl Approval {
    pub fn to_reference(&self) -> RecordReference {
        RecordType::Approval.with_id(self.id)
    }

    pub fn to_inbox_target(&self) -> InboxTarget {
        InboxTarget {
            record: self.to_reference(),
            title: self.subject.clone(),
            amount: self.amount.clone(),
            due_at: self.status.is_open().then_some(self.deadline),
        }
    }

    pub fn format_label(&self) -> String {
        format!("APR-{} {}", self.number, self.subject)
    }

    /// Returns who received the current step last.
    pub fn get_holder_id(&self) -> Uuid {
        self.escalated_to_id.unwrap_or(self.owner_id)
    }

    /// Returns the owner and the escalation target; nobody once the approval is closed.
    pub fn list_decider_ids(&self) -> Vec<Uuid> {
        if !self.status.is_open() {
            return Vec::new();
        }
        [self.owner_id].into_iter().chain(self.escalated_to_id).collect()
    }
}

#[derive(Clone, Debug, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApprovalStep {
    pub step_number: i64,
    pub approver_id: Uuid,
    pub approver_name: String,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ApprovalAction {
    Decide,
    Escalate,
    Reassign,
    Comment,
    Withdraw,
    Resubmit,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApprovalDetail {
    #[serde(flatten)]
    pub approval: Approval,
    pub summary: String,
    pub steps: Vec<ApprovalStep>,
    pub attachments: Vec<Attachment>,
    /// The approval that this one revises.
    #[schema(required)]
    pub previous_approval_id: Option<Uuid>,
    /// The approval that revises this one.
    #[schema(required)]
    pub next_approval_id: Option<Uuid>,
    /// The chat message that this approval was created from.
    #[schema(required)]
    pub source_message_id: Option<Uuid>,
    pub allowed_actions: Vec<ApprovalAction>,
    /// Who cannot be the target of an escalation.
    pub excluded_escalation_ids: Vec<Uuid>,
    /// Who cannot be the target of a reassignment.
    pub excluded_reassignment_ids: Vec<Uuid>,
}

/// Has either `approval` or `error`.
#[derive(Serialize, ToSchema)]
pub struct BulkApprovalResult {
    pub id: Uuid,
    #[schema(required)]
    pub approval: Option<Approval>,
    #[schema(required)]
    pub error: Option<ErrorBody>,
}

#[derive(Serialize, ToSchema)]
pub struct BulkApprovalResponse {
    /// In the order of the request.
    pub results: Vec<BulkApprovalResult>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApprovalCounts {
    pub pending_count: i64,
    pub escalated_count: i64,
    pub overdue_count: i64,
}
