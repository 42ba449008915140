use chrono::TimeDelta;
use uuid::Uuid;

use super::model::{Absence, AbsenceInput};
use super::queries::{self, StartedAbsence};
use crate::audit::NewAuditEntry;
use crate::auth::Actor;
use crate::database::{Origin, WriteTransaction};
use crate::error::{ApiError, ApiResult};
use crate::records::RecordType;
use crate::state::AppState;
use crate::timestamp::Timestamp;
use crate::{approvals, members};

const MAXIMUM_DURATION: TimeDelta = TimeDelta::days(366);

/// Replaces the actor's absence. If it has begun, their open approvals move before this returns.
pub async fn set_absence(
    state: &AppState,
    actor: &Actor,
    input: AbsenceInput,
) -> ApiResult<Absence> {
    let mut transaction = WriteTransaction::begin(state, actor.to_origin()).await?;
    let (workspace_id, user_id, now) = (actor.workspace_id, actor.user_id, transaction.now);
    validate_absence(actor, &input, now)?;
    approvals::require_approver(&mut transaction, workspace_id, input.delegate_id, "delegateId")
        .await?;

    let id = Uuid::now_v7();
    let before = queries::find_absence(&mut transaction, workspace_id, user_id, now).await?;
    queries::upsert_absence(&mut transaction, actor, id, &input).await?;
    let after = queries::find_absence(&mut transaction, workspace_id, user_id, now).await?;
    let after = after.ok_or(sqlx::Error::RowNotFound)?;
    commit_change(transaction, actor, "absence_set", before.as_ref(), Some(&after)).await?;

    if after.starts_at <= now {
        delegate_started_absence(state, &StartedAbsence { id, workspace_id, user_id }).await?;
    }
    Ok(after)
}

fn validate_absence(actor: &Actor, input: &AbsenceInput, now: Timestamp) -> ApiResult<()> {
    if input.delegate_id == actor.user_id {
        return Err(ApiError::invalid_field("delegateId", "Choose someone else to cover for you."));
    }
    if input.ends_at <= input.starts_at {
        return Err(ApiError::invalid_field("endsAt", "The last day can’t be before the first."));
    }
    if input.ends_at <= now {
        return Err(ApiError::invalid_field("endsAt", "The last day can’t be in the past."));
    }
    if input.ends_at - input.starts_at > MAXIMUM_DURATION {
        return Err(ApiError::invalid_field("endsAt", "Time away can last a year at most."));
    }
    Ok(())
}

/// Approvals that were delegated stay with the delegate.
pub async fn end_absence(state: &AppState, actor: &Actor) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state, actor.to_origin()).await?;
    let now = transaction.now;
    let before =
        queries::find_absence(&mut transaction, actor.workspace_id, actor.user_id, now).await?;
    queries::delete_absence(&mut transaction, actor).await?;
    match before {
        Some(before) => {
            commit_change(transaction, actor, "absence_ended", Some(&before), None).await
        }
        None => transaction.commit_without_audit_entry().await,
    }
}

async fn commit_change(
    mut transaction: WriteTransaction,
    actor: &Actor,
    action: &'static str,
    before: Option<&Absence>,
    after: Option<&Absence>,
) -> ApiResult<()> {
    let member = members::find_member(&mut transaction, actor.workspace_id, actor.user_id).await?;
    let audit_entry = NewAuditEntry::new(RecordType::User.with_id(actor.user_id), action)
        .with_label(member.map(|member| member.name).unwrap_or_default())
        .with_change("absence", before, after);
    transaction.commit(audit_entry).await
}

/// Returns who covers for `user_id` now, following delegates who are absent themselves. `None`
/// when `user_id` is present, or when the delegates form a cycle.
pub async fn find_present_delegate(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    let (workspace_id, now) = (transaction.origin.workspace_id, transaction.now);
    let mut absent_ids = Vec::new();
    let mut candidate_id = user_id;
    while !absent_ids.contains(&candidate_id) {
        let absence = queries::find_absence(transaction, workspace_id, candidate_id, now).await?;
        let Some(absence) = absence.filter(|absence| absence.starts_at <= now) else {
            return Ok((candidate_id != user_id).then_some(candidate_id));
        };
        absent_ids.push(candidate_id);
        candidate_id = absence.delegate_id;
    }
    Ok(None)
}

pub async fn run_due_jobs(state: &AppState) -> ApiResult<()> {
    let mut reader = state.database.acquire_reader().await?;
    let absences = queries::list_undelegated_absences(&mut reader, state.clock.now()).await?;
    drop(reader);
    for absence in &absences {
        delegate_started_absence(state, absence).await?;
    }
    Ok(())
}

/// Marks `absence` last, so that a restart in between repeats the delegation.
async fn delegate_started_absence(state: &AppState, absence: &StartedAbsence) -> ApiResult<()> {
    approvals::delegate_open_approvals(state, absence.workspace_id, absence.user_id).await?;
    let mut transaction =
        WriteTransaction::begin(state, Origin::system(absence.workspace_id)).await?;
    queries::mark_delegated(&mut transaction, absence).await?;
    transaction.commit_without_audit_entry().await
}
