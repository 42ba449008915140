//! What the record types share: references, numbers and the dispatch of their visibility rules.

use serde::{Deserialize, Serialize};
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::WriteTransaction;
use crate::error::{ApiError, ApiResult};
use crate::{approvals, chat, documents, projects, requests, routines, tasks};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum RecordType {
    Approval,
    Attachment,
    Conversation,
    Document,
    InboxItem,
    Invitation,
    Message,
    Project,
    Report,
    Request,
    RequestType,
    Routine,
    Session,
    Task,
    User,
    Workspace,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, ToSchema)]
pub struct RecordReference {
    #[serde(rename = "type")]
    pub record_type: RecordType,
    pub id: Uuid,
}

impl RecordType {
    pub fn with_id(self, id: Uuid) -> RecordReference {
        RecordReference { record_type: self, id }
    }
}

/// Returns the next number of `record_type` in the transaction's workspace, starting at 1.
pub async fn allocate_number(
    transaction: &mut WriteTransaction,
    record_type: RecordType,
) -> sqlx::Result<i64> {
    let workspace_id = transaction.origin.workspace_id;
    sqlx::query_scalar!(
        "INSERT INTO record_counters (workspace_id, record_type, last_number) VALUES (?, ?, 1)
         ON CONFLICT DO UPDATE SET last_number = last_number + 1 RETURNING last_number",
        workspace_id,
        record_type
    )
    .fetch_one(&mut **transaction)
    .await
}

/// Returns the active members who may read `record`; none for a type without a visibility rule.
pub async fn list_viewer_ids(
    connection: &mut SqliteConnection,
    record: RecordReference,
) -> sqlx::Result<Vec<Uuid>> {
    match record.record_type {
        RecordType::Approval => approvals::list_viewer_ids(connection, record.id).await,
        RecordType::Conversation => chat::list_member_ids(connection, record.id).await,
        RecordType::Document => documents::list_viewer_ids(connection, record.id).await,
        RecordType::Message => chat::list_message_viewer_ids(connection, record.id).await,
        RecordType::Project => projects::list_viewer_ids(connection, record.id).await,
        RecordType::Request => requests::list_viewer_ids(connection, record.id).await,
        RecordType::Routine => routines::list_viewer_ids(connection, record.id).await,
        RecordType::Task => tasks::list_viewer_ids(connection, record.id).await,
        _ => Ok(Vec::new()),
    }
}

/// Turns the result of a visibility query into the API's answer: `None` (not in the caller's
/// workspace) is 404, and `Some(false)` is 403.
pub fn require_visibility(record: RecordReference, visibility: Option<bool>) -> ApiResult<()> {
    let RecordReference { record_type, id } = record;
    match visibility {
        Some(true) => Ok(()),
        Some(false) => Err(ApiError::not_permitted(format!(
            "{record_type:?} {id} is not visible to the caller"
        ))),
        None => Err(ApiError::not_found(format!("{record_type:?} {id} does not exist"))),
    }
}

/// Defines the two queries on the view `visible_<$table>`, whose record column is `$id_column`.
macro_rules! define_visibility_queries {
    ($table:literal, $id_column:literal $(, $existence_condition:literal)?) => {
        /// Returns `None` when the actor's workspace has no such record.
        pub async fn find_visibility(
            connection: &mut sqlx::SqliteConnection,
            actor: &$crate::auth::Actor,
            id: uuid::Uuid,
        ) -> sqlx::Result<Option<bool>> {
            sqlx::query_scalar!(
                "SELECT EXISTS (SELECT 1 FROM visible_" + $table + " WHERE " + $id_column + r#" = ?1 AND viewer_id = ?2)
                    AS "is_visible!: bool"
                FROM "# + $table + " WHERE id = ?1 AND workspace_id = ?3" $(+ $existence_condition)?,
                id,
                actor.user_id,
                actor.workspace_id
            )
            .fetch_optional(connection)
            .await
        }

        pub async fn list_viewer_ids(
            connection: &mut sqlx::SqliteConnection,
            id: uuid::Uuid,
        ) -> sqlx::Result<Vec<uuid::Uuid>> {
            sqlx::query_scalar!(
                r#"SELECT viewer_id AS "viewer_id!: uuid::Uuid" FROM visible_"# + $table + " WHERE " + $id_column + " = ?",
                id
            )
            .fetch_all(connection)
            .await
        }
    };
}
pub(crate) use define_visibility_queries;
