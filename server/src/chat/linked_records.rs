//! The tasks, requests and approvals that were created from messages.

use std::collections::HashMap;

use serde::Serialize;
use sqlx::SqliteConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::approvals::ApprovalStatus;
use crate::auth::Actor;
use crate::records::{RecordReference, RecordType};
use crate::requests::RequestStatus;
use crate::tasks::TaskStatus;
use crate::timestamp::Timestamp;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LinkedRecord {
    pub id: Uuid,
    #[serde(flatten)]
    pub status: LinkedRecordStatus,
    pub number: i64,
    pub title: String,
    /// Who has to act on the record; null while a request is unassigned.
    #[schema(required)]
    pub holder_name: Option<String>,
    /// Null once the record is closed.
    #[schema(required)]
    pub due_at: Option<Timestamp>,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum LinkedRecordStatus {
    Task { status: TaskStatus },
    Request { status: RequestStatus },
    Approval { status: ApprovalStatus },
}

/// Returns the records that the actor may read, by the id of their message.
pub async fn list_linked_records(
    connection: &mut SqliteConnection,
    actor: &Actor,
    message_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Vec<LinkedRecord>>> {
    let message_ids = Json(message_ids);
    let mut records_by_message: HashMap<Uuid, Vec<LinkedRecord>> = HashMap::new();

    /// Runs `$query`, whose parameters are `message_ids` and the viewer, and collects its rows.
    macro_rules! collect_records {
        ($variant:ident, $query:literal) => {
            for row in
                sqlx::query!($query, message_ids, actor.user_id).fetch_all(&mut *connection).await?
            {
                records_by_message.entry(row.message_id).or_default().push(LinkedRecord {
                    id: row.id,
                    status: LinkedRecordStatus::$variant { status: row.status },
                    number: row.number,
                    title: row.title,
                    holder_name: row.holder_name,
                    due_at: row.due_at,
                });
            }
        };
    }
    collect_records!(
        Task,
        r#"SELECT source_message_id AS "message_id!: Uuid", id AS "id: Uuid", status AS "status: TaskStatus",
            number, title, (SELECT name FROM users WHERE users.id = assignee_id) AS "holder_name?",
            iif(completed_at IS NULL, due_at, NULL) AS "due_at?: Timestamp"
        FROM tasks WHERE source_message_id IN (SELECT unhex(value, '-') FROM json_each(?1))
            AND EXISTS (SELECT 1 FROM visible_tasks WHERE task_id = tasks.id AND viewer_id = ?2)"#
    );
    collect_records!(
        Request,
        r#"SELECT source_message_id AS "message_id!: Uuid", id AS "id: Uuid", status AS "status: RequestStatus",
            number, title, (SELECT name FROM users WHERE users.id = assignee_id) AS "holder_name?",
            iif(closed_at IS NULL, sla_due_at, NULL) AS "due_at?: Timestamp"
        FROM requests WHERE source_message_id IN (SELECT unhex(value, '-') FROM json_each(?1))
            AND EXISTS (SELECT 1 FROM visible_requests WHERE request_id = requests.id AND viewer_id = ?2)"#
    );
    collect_records!(
        Approval,
        r#"SELECT source_message_id AS "message_id!: Uuid", id AS "id: Uuid", status AS "status: ApprovalStatus",
            number, subject AS title,
            (SELECT name FROM users WHERE users.id = coalesce(escalated_to_id, owner_id)) AS "holder_name?",
            iif(decided_at IS NULL, deadline, NULL) AS "due_at?: Timestamp"
        FROM approvals WHERE source_message_id IN (SELECT unhex(value, '-') FROM json_each(?1))
            AND EXISTS (SELECT 1 FROM visible_approvals WHERE approval_id = approvals.id AND viewer_id = ?2)"#
    );
    Ok(records_by_message)
}

/// Returns the message that `record` was created from, if any.
pub async fn find_source_message_id(
    connection: &mut SqliteConnection,
    record: RecordReference,
) -> sqlx::Result<Option<Uuid>> {
    if !matches!(record.record_type, RecordType::Task | RecordType::Request | RecordType::Approval)
    {
        return Ok(None);
    }
    sqlx::query_scalar!(
        r#"SELECT coalesce(
            (SELECT source_message_id FROM tasks WHERE id = ?1),
            (SELECT source_message_id FROM requests WHERE id = ?1),
            (SELECT source_message_id FROM approvals WHERE id = ?1)
        ) AS "message_id?: Uuid""#,
        record.id
    )
    .fetch_one(connection)
    .await
}
