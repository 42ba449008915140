//! Request bodies and query parameters.

use std::collections::HashSet;

use garde::Validate;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::model::{ApprovalQueue, ApprovalScope};
use crate::money::Money;
use crate::text::{ClientId, Comment, LongText, Reason, Title};
use crate::timestamp::Timestamp;

const MAXIMUM_STEP_COUNT: usize = 5;
const MAXIMUM_BULK_APPROVAL_COUNT: usize = 50;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct QueueParameters {
    /// Defaults to `pending`.
    #[param(inline)]
    pub state: Option<ApprovalQueue>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ScopeParameters {
    /// `mine` (the default) or, for those who may read them, the `team`'s approvals.
    #[serde(default)]
    #[param(inline, required = false)]
    pub scope: ApprovalScope,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct NewApproval {
    #[garde(dive)]
    pub client_id: ClientId,
    #[garde(dive)]
    pub subject: Title,
    #[garde(dive)]
    pub summary: LongText,
    /// In the order in which they decide.
    #[garde(custom(validate_approver_ids))]
    #[schema(min_items = 1, max_items = 5)]
    pub approver_ids: Vec<Uuid>,
    #[garde(skip)]
    pub deadline: Timestamp,
    #[garde(dive)]
    pub amount: Option<Money>,
    /// Up to 10 of the caller's uploads. Defaults to those of the previous approval.
    #[garde(skip)]
    pub attachment_ids: Option<Vec<Uuid>>,
    /// The caller's approval with status `changes_requested` that this one revises.
    #[garde(skip)]
    pub previous_approval_id: Option<Uuid>,
    /// A chat message that the caller may read. Defaults to that of the previous approval.
    #[garde(skip)]
    pub source_message_id: Option<Uuid>,
}

fn validate_approver_ids(approver_ids: &[Uuid], _: &()) -> garde::Result {
    if !(1..=MAXIMUM_STEP_COUNT).contains(&approver_ids.len()) {
        return Err(garde::Error::new(format!("Choose 1 to {MAXIMUM_STEP_COUNT} approvers.")));
    }
    if approver_ids.iter().collect::<HashSet<_>>().len() < approver_ids.len() {
        return Err(garde::Error::new("Choose each approver only once."));
    }
    Ok(())
}

#[derive(Clone, Copy, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Decision {
    Approved,
    Rejected,
    ChangesRequested,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct DecisionInput {
    #[garde(dive)]
    pub client_id: ClientId,
    #[garde(skip)]
    pub version: i64,
    #[garde(skip)]
    pub action: Decision,
    /// At least 3 characters, unless `action` is `approved`.
    #[garde(dive, custom(validate_decision_comment(self.action)))]
    pub comment: Option<LongText>,
}

fn validate_decision_comment(
    decision: Decision,
) -> impl FnOnce(&Option<LongText>, &()) -> garde::Result {
    move |comment, _| {
        let reason = Reason::from(comment.as_deref().unwrap_or_default().to_owned());
        if decision != Decision::Approved && reason.validate().is_err() {
            return Err(garde::Error::new("Say why, in at least 3 characters."));
        }
        Ok(())
    }
}

#[derive(Deserialize, ToSchema)]
pub struct ApprovalVersion {
    pub id: Uuid,
    pub version: i64,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct BulkApprovalInput {
    #[garde(dive)]
    pub client_id: ClientId,
    #[garde(custom(validate_bulk_approval_count))]
    #[schema(min_items = 1, max_items = 50)]
    pub approvals: Vec<ApprovalVersion>,
}

fn validate_bulk_approval_count(approvals: &[ApprovalVersion], _: &()) -> garde::Result {
    if !(1..=MAXIMUM_BULK_APPROVAL_COUNT).contains(&approvals.len()) {
        let message = format!("Select 1 to {MAXIMUM_BULK_APPROVAL_COUNT} approvals.");
        return Err(garde::Error::new(message));
    }
    Ok(())
}

/// Passes an approval to another approver.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct TransferInput {
    #[garde(dive)]
    pub client_id: ClientId,
    #[garde(skip)]
    pub version: i64,
    #[garde(skip)]
    pub target_user_id: Uuid,
    #[garde(dive)]
    pub reason: Reason,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct WithdrawalInput {
    #[garde(dive)]
    pub client_id: ClientId,
    #[garde(skip)]
    pub version: i64,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct ApprovalCommentInput {
    #[garde(dive)]
    pub client_id: ClientId,
    #[garde(dive)]
    pub comment: Comment,
}
