//! The events of an approval's append-only trail.

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::Approval;
use crate::timestamp::Timestamp;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum DecisionEventAction {
    Created,
    Approved,
    Rejected,
    ChangesRequested,
    Escalated,
    Reassigned,
    Commented,
    Withdrawn,
}

impl DecisionEventAction {
    pub fn is_decision(self) -> bool {
        matches!(self, Self::Approved | Self::Rejected | Self::ChangesRequested)
    }

    pub fn to_audit_action(self) -> &'static str {
        match self {
            Self::Created => "created",
            Self::Approved => "approved",
            Self::Rejected => "rejected",
            Self::ChangesRequested => "changes_requested",
            Self::Escalated => "escalated",
            Self::Reassigned => "reassigned",
            Self::Commented => "commented",
            Self::Withdrawn => "withdrawn",
        }
    }
}

/// Why an approval moved without anyone choosing to move it.
#[derive(Clone, Copy, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum TransferCause {
    Absence,
    Deactivation,
    Overdue,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DecisionEvent {
    pub id: Uuid,
    pub action: DecisionEventAction,
    /// Null when the system acted.
    #[schema(required)]
    pub actor_id: Option<Uuid>,
    #[schema(required)]
    pub actor_name: Option<String>,
    /// Who had the approval, for `escalated` and `reassigned`.
    #[schema(required)]
    pub source_user_id: Option<Uuid>,
    #[schema(required)]
    pub source_user_name: Option<String>,
    /// Who received the approval, for `escalated` and `reassigned`.
    #[schema(required)]
    pub target_user_id: Option<Uuid>,
    #[schema(required)]
    pub target_user_name: Option<String>,
    #[schema(required)]
    pub transfer_cause: Option<TransferCause>,
    pub step_number: i64,
    #[schema(required)]
    pub comment: Option<String>,
    pub at: Timestamp,
    #[serde(skip)]
    pub sequence: i64,
}

/// A move of one step from one approver to another.
#[derive(Clone, Copy)]
pub struct Transfer {
    pub source_user_id: Uuid,
    pub target_user_id: Uuid,
    pub cause: Option<TransferCause>,
}

pub struct NewDecisionEvent<'a> {
    pub action: DecisionEventAction,
    pub step_number: i64,
    pub transfer: Option<Transfer>,
    pub comment: Option<&'a str>,
}

impl<'a> NewDecisionEvent<'a> {
    /// An event on the current step of `approval`.
    pub fn new(approval: &Approval, action: DecisionEventAction) -> Self {
        Self { action, step_number: approval.step_number, transfer: None, comment: None }
    }

    pub fn with_transfer(self, transfer: Transfer) -> Self {
        Self { transfer: Some(transfer), ..self }
    }

    /// Stores an empty `comment` as null.
    pub fn with_comment(self, comment: &'a str) -> Self {
        Self { comment: Some(comment).filter(|comment| !comment.is_empty()), ..self }
    }
}
