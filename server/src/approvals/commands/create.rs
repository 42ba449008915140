use uuid::Uuid;

use super::delegation::delegate_absent_deciders;
use super::guards::require_approver;
use super::history::{build_audit_entry, list_hashes};
use super::transition::assign_deciders;
use crate::approvals::detail::{load_detail, load_visible_detail};
use crate::approvals::escalation_delay::compute_escalation_time;
use crate::approvals::input::NewApproval;
use crate::approvals::model::{Approval, ApprovalAction, ApprovalDetail};
use crate::approvals::queries;
use crate::approvals::trail::{DecisionEventAction, NewDecisionEvent};
use crate::attachments::{self, Attachment};
use crate::auth::Actor;
use crate::database::{IdempotentWrite, StoredResponse, WriteTransaction};
use crate::error::{ApiError, ApiResult};
use crate::records::{self, RecordType};
use crate::state::AppState;
use crate::{audit, chat, inbox, search};

pub async fn create_approval(
    state: &AppState,
    actor: &Actor,
    mut input: NewApproval,
) -> ApiResult<StoredResponse> {
    let mut transaction =
        match IdempotentWrite::begin(state, actor, &input.client_id, "create approval".to_owned())
            .await?
        {
            IdempotentWrite::Replayed(response) => return Ok(response),
            IdempotentWrite::Started(transaction) => transaction,
        };
    let (id, now) = (Uuid::now_v7(), transaction.now);
    if input.deadline <= now {
        return Err(ApiError::invalid_field("deadline", "Choose a deadline in the future."));
    }
    if input.approver_ids.contains(&actor.user_id) {
        return Err(ApiError::invalid_field("approverIds", "You can’t approve your own request."));
    }
    for &approver_id in &input.approver_ids {
        require_approver(&mut transaction, actor.workspace_id, approver_id, "approverIds").await?;
    }
    if let Some(message_id) = input.source_message_id {
        chat::require_visible_message(&mut transaction, actor, message_id, "sourceMessageId")
            .await?;
    }
    if let Some(previous_id) = input.previous_approval_id {
        let previous =
            supersede_approval(&mut transaction, actor, previous_id, &input.approver_ids).await?;
        input.source_message_id = input.source_message_id.or(previous.source_message_id);
        input.attachment_ids.get_or_insert_with(|| {
            previous.attachments.iter().map(|attachment| attachment.id).collect()
        });
    }

    let number = records::allocate_number(&mut transaction, RecordType::Approval).await?;
    let escalates_at = compute_escalation_time(&mut transaction, input.deadline).await?;
    queries::insert_approval(&mut transaction, actor, id, number, &input, escalates_at, now)
        .await?;
    queries::add_participant(&mut transaction, id, actor.user_id).await?;
    for (step_number, &approver_id) in (1..).zip(&input.approver_ids) {
        queries::upsert_step(&mut transaction, id, step_number, approver_id).await?;
        queries::add_participant(&mut transaction, id, approver_id).await?;
    }
    let approval = queries::get_approval(&mut transaction, id).await?;
    let texts = [&format!("APR-{number}"), &*input.subject, &*input.summary];
    search::index_record(&mut transaction, approval.to_reference(), &texts).await?;
    let attachment_ids = input.attachment_ids.as_deref().unwrap_or_default();
    let attachments = attachments::attach_to_record(
        &mut transaction,
        actor,
        approval.to_reference(),
        attachment_ids,
        "attachmentIds",
    )
    .await?;
    record_creation(&mut transaction, &approval, &input, &attachments).await?;

    let approval = delegate_absent_deciders(&mut transaction, approval).await?;
    assign_deciders(&mut transaction, &approval, &[], None).await?;
    transaction.emit_record_changed(approval.to_reference(), Vec::new());

    let detail = load_detail(&mut transaction, actor, id).await?;
    transaction.commit_without_audit_entry(&detail).await
}

async fn record_creation(
    transaction: &mut WriteTransaction,
    approval: &Approval,
    input: &NewApproval,
    attachments: &[Attachment],
) -> sqlx::Result<()> {
    let event = NewDecisionEvent::new(approval, DecisionEventAction::Created);
    queries::insert_event(transaction, approval.id, &event).await?;
    let audit_entry = build_audit_entry(approval, &event)
        .with_value("subject", &input.subject)
        .with_value("summary", &input.summary)
        .with_value("deadline", input.deadline)
        .with_value("approverIds", &input.approver_ids)
        .with_value("attachmentHashes", list_hashes(attachments))
        .with_value("previousApprovalId", input.previous_approval_id)
        .with_value("sourceMessageId", input.source_message_id);
    audit::append_entry(transaction, audit_entry).await
}

/// Checks that the actor may revise `previous_id`, and lets the new approvers read its trail.
async fn supersede_approval(
    transaction: &mut WriteTransaction,
    actor: &Actor,
    previous_id: Uuid,
    approver_ids: &[Uuid],
) -> ApiResult<ApprovalDetail> {
    let previous = load_visible_detail(transaction, actor, previous_id).await?;
    if !previous.allowed_actions.contains(&ApprovalAction::Resubmit) {
        return Err(ApiError::invalid_field(
            "previousApprovalId",
            "This approval can’t be resubmitted.",
        ));
    }
    for &approver_id in approver_ids {
        queries::add_participant(transaction, previous_id, approver_id).await?;
    }
    inbox::resolve_target(transaction, previous_id).await?;
    transaction.emit_record_changed(previous.approval.to_reference(), Vec::new());
    Ok(previous)
}
