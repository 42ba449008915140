use sqlx::SqliteConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::approvals::input::NewApproval;
use crate::approvals::model::{Approval, ApprovalQueue};
use crate::auth::Actor;
use crate::sla::SlaDeadlines;
use crate::timestamp::Timestamp;

pub async fn insert_approval(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
    number: i64,
    input: &NewApproval,
    escalates_at: Timestamp,
    now: Timestamp,
) -> sqlx::Result<()> {
    let (owner_id, step_count) = (input.approver_ids[0], input.approver_ids.len() as i64);
    let amount = input.amount.as_ref().map(Json);
    let sla_alert_at = SlaDeadlines::from_deadline(now, input.deadline).find_next_alert_time(None);
    sqlx::query!(
        "INSERT INTO approvals (id, workspace_id, number, subject, summary, amount, status, requester_id,
            owner_id, step_number, step_count, deadline, previous_approval_id, source_message_id, sla_alert_at,
            escalates_at, version, created_at)
         VALUES (?, ?, ?, ?, ?, ?, 'pending', ?, ?, 1, ?, ?, ?, ?, ?, ?, 1, ?)",
        id,
        actor.workspace_id,
        number,
        input.subject,
        input.summary,
        amount,
        actor.user_id,
        owner_id,
        step_count,
        input.deadline,
        input.previous_approval_id,
        input.source_message_id,
        sla_alert_at,
        escalates_at,
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Stores the fields that change after creation.
pub async fn update_approval(
    connection: &mut SqliteConnection,
    approval: &Approval,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE approvals SET status = ?1, owner_id = ?2, escalated_to_id = ?3, step_number = ?4, decided_at = ?5,
            escalates_at = ?6, sla_alert_at = iif(?5 IS NULL, sla_alert_at, NULL), version = version + 1
         WHERE id = ?7",
        approval.status,
        approval.owner_id,
        approval.escalated_to_id,
        approval.step_number,
        approval.decided_at,
        approval.escalates_at,
        approval.id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn upsert_step(
    connection: &mut SqliteConnection,
    approval_id: Uuid,
    step_number: i64,
    approver_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO approval_steps (approval_id, step_number, approver_id) VALUES (?, ?, ?)
         ON CONFLICT DO UPDATE SET approver_id = excluded.approver_id",
        approval_id,
        step_number,
        approver_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Lets `user_id` read the approval, without changing their queues.
pub async fn add_participant(
    connection: &mut SqliteConnection,
    approval_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO approval_participants (approval_id, user_id, workspace_id, sort_key)
         SELECT id, ?, workspace_id, 0 FROM approvals WHERE id = ? ON CONFLICT DO NOTHING",
        user_id,
        approval_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Lets `user_id` read the approval, and moves it to their `queue`, or out of their queues.
pub async fn set_participant_queue(
    connection: &mut SqliteConnection,
    approval_id: Uuid,
    user_id: Uuid,
    queue: Option<ApprovalQueue>,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO approval_participants (approval_id, user_id, workspace_id, queue, sort_key)
         SELECT id, ?2, workspace_id, ?3, iif(?3 = 'decided', -?4, deadline) FROM approvals WHERE id = ?1
         ON CONFLICT DO UPDATE SET queue = excluded.queue, sort_key = excluded.sort_key",
        approval_id,
        user_id,
        queue,
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}
