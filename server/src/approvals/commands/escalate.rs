use uuid::Uuid;

use super::guards::{load_for_action, require_transfer_target};
use super::transition::apply_transition;
use crate::approvals::detail::load_detail;
use crate::approvals::input::TransferInput;
use crate::approvals::model::{Approval, ApprovalAction, ApprovalStatus};
use crate::approvals::trail::{DecisionEventAction, NewDecisionEvent, Transfer, TransferCause};
use crate::approvals::{policy, queries};
use crate::auth::Actor;
use crate::database::{IdempotentWrite, StoredResponse, WriteTransaction};
use crate::error::ApiResult;
use crate::state::AppState;

pub async fn escalate_approval(
    state: &AppState,
    actor: &Actor,
    id: Uuid,
    input: TransferInput,
) -> ApiResult<StoredResponse> {
    let mut transaction =
        match IdempotentWrite::begin(state, actor, &input.client_id, format!("escalate {id}"))
            .await?
        {
            IdempotentWrite::Replayed(response) => return Ok(response),
            IdempotentWrite::Started(transaction) => transaction,
        };
    let before =
        load_for_action(&mut transaction, actor, id, ApprovalAction::Escalate, Some(input.version))
            .await?;
    let excluded_ids = &before.excluded_escalation_ids;
    require_transfer_target(
        &mut transaction,
        actor.workspace_id,
        input.target_user_id,
        excluded_ids,
    )
    .await?;

    let (after, event) = build_escalation(&before.approval, input.target_user_id, None);
    let event = event.with_comment(&input.reason);
    apply_transition(&mut transaction, &before.approval, after, event).await?;

    let detail = load_detail(&mut transaction, actor, id).await?;
    transaction.commit_without_audit_entry(&detail).await
}

/// Escalates to the owner's nearest eligible manager, else an admin. Without either, the approval
/// stays where it is. In both cases the system does not escalate this step again.
pub async fn escalate_overdue_approval(
    transaction: &mut WriteTransaction,
    id: Uuid,
) -> sqlx::Result<()> {
    let detail = queries::get_detail(transaction, id).await?;
    let excluded_ids = policy::list_excluded_target_ids(&detail);
    let before = Approval { escalates_at: None, ..detail.approval };
    let workspace_id = transaction.origin.workspace_id;
    let superior_ids =
        queries::list_superior_ids(transaction, workspace_id, before.owner_id).await?;
    let Some(target_user_id) = superior_ids.into_iter().find(|id| !excluded_ids.contains(id))
    else {
        transaction.emit_record_changed(before.to_reference(), Vec::new());
        return queries::clear_escalation_time(transaction, id).await;
    };
    let (after, event) = build_escalation(&before, target_user_id, Some(TransferCause::Overdue));
    apply_transition(transaction, &before, after, event).await?;
    Ok(())
}

fn build_escalation(
    approval: &Approval,
    target_user_id: Uuid,
    cause: Option<TransferCause>,
) -> (Approval, NewDecisionEvent<'static>) {
    let after = Approval {
        status: ApprovalStatus::Escalated,
        escalated_to_id: Some(target_user_id),
        ..approval.clone()
    };
    let transfer = Transfer { source_user_id: approval.get_holder_id(), target_user_id, cause };
    (after, NewDecisionEvent::new(approval, DecisionEventAction::Escalated).with_transfer(transfer))
}
