use sqlx::SqliteConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::select_approvals;
use crate::approvals::model::{Approval, ApprovalDetail, ApprovalStep};
use crate::attachments;
use crate::records::define_visibility_queries;

pub async fn get_approval(connection: &mut SqliteConnection, id: Uuid) -> sqlx::Result<Approval> {
    select_approvals!("number", "FROM approvals WHERE id = ?", id).fetch_one(connection).await
}

/// Leaves empty the fields that `policy` computes.
pub async fn get_detail(
    connection: &mut SqliteConnection,
    id: Uuid,
) -> sqlx::Result<ApprovalDetail> {
    let approval = get_approval(connection, id).await?;
    let attachments = attachments::list_for_record(connection, id).await?;
    let row = sqlx::query!(
        r#"SELECT summary, previous_approval_id AS "previous_approval_id: Uuid",
            source_message_id AS "source_message_id: Uuid",
            (SELECT id FROM approvals WHERE previous_approval_id = ?1) AS "next_approval_id?: Uuid",
            (
                SELECT json_group_array(json_object(
                    'stepNumber', step.step_number, 'approverId', hex(approver_id), 'approverName', name
                ) ORDER BY step.step_number)
                FROM approval_steps AS step JOIN users ON users.id = approver_id WHERE approval_id = ?1
            ) AS "steps!: Json<Vec<ApprovalStep>>"
        FROM approvals WHERE id = ?1"#,
        id
    )
    .fetch_one(connection)
    .await?;
    Ok(ApprovalDetail {
        approval,
        summary: row.summary,
        steps: row.steps.0,
        attachments,
        previous_approval_id: row.previous_approval_id,
        next_approval_id: row.next_approval_id,
        source_message_id: row.source_message_id,
        allowed_actions: Vec::new(),
        excluded_escalation_ids: Vec::new(),
        excluded_reassignment_ids: Vec::new(),
    })
}

define_visibility_queries!("approvals", "approval_id");
