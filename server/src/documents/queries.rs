use sqlx::SqliteConnection;
use uuid::Uuid;

use super::model::{Document, DocumentInput};
use crate::auth::Actor;
use crate::records::define_visibility_queries;
use crate::timestamp::Timestamp;

macro_rules! select_documents {
    ($clauses:literal, $($argument:expr),*) => {
        sqlx::query_as!(
            Document,
            r#"SELECT documents.id AS "id: _", title, attachment_id AS "attachment_id: _", file_name, bytes,
                project_id AS "project_id: _", creator_id AS "creator_id: _",
                (SELECT name FROM projects WHERE id = project_id) AS "project_name?",
                (SELECT owner_id FROM projects WHERE id = project_id) AS "project_owner_id?: Uuid",
                (SELECT name FROM users WHERE id = creator_id) AS "creator_name!",
                version, documents.created_at AS "created_at: _", updated_at AS "updated_at: _"
            FROM documents CROSS JOIN attachments ON attachments.id = attachment_id "# + $clauses,
            $($argument),*
        )
    };
}

pub async fn list_documents(
    connection: &mut SqliteConnection,
    actor: &Actor,
    (before_time, before_id): (i64, Uuid),
    row_limit: i64,
) -> sqlx::Result<Vec<Document>> {
    select_documents!(
        "WHERE documents.workspace_id = ? AND (documents.created_at, documents.id) < (?, ?)
            AND EXISTS (SELECT 1 FROM visible_documents WHERE document_id = documents.id AND viewer_id = ?)
        ORDER BY documents.created_at DESC, documents.id DESC LIMIT ?",
        actor.workspace_id, before_time, before_id, actor.user_id, row_limit
    )
    .fetch_all(connection)
    .await
}

pub async fn list_project_documents(
    connection: &mut SqliteConnection,
    actor: &Actor,
    project_id: Uuid,
    (before_time, before_id): (i64, Uuid),
    row_limit: i64,
) -> sqlx::Result<Vec<Document>> {
    select_documents!(
        "WHERE documents.workspace_id = ? AND project_id = ? AND (documents.created_at, documents.id) < (?, ?)
            AND EXISTS (SELECT 1 FROM visible_documents WHERE document_id = documents.id AND viewer_id = ?)
        ORDER BY documents.created_at DESC, documents.id DESC LIMIT ?",
        actor.workspace_id, project_id, before_time, before_id, actor.user_id, row_limit
    )
    .fetch_all(connection)
    .await
}

pub async fn get_document(connection: &mut SqliteConnection, id: Uuid) -> sqlx::Result<Document> {
    select_documents!("WHERE documents.id = ?", id).fetch_one(connection).await
}

define_visibility_queries!("documents", "document_id");

pub async fn upsert_document(
    connection: &mut SqliteConnection,
    actor: &Actor,
    id: Uuid,
    input: &DocumentInput,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO documents (id, workspace_id, title, attachment_id, project_id, creator_id, version, created_at, updated_at)
         VALUES (?1, ?2, ?3, ?4, ?5, ?6, 1, ?7, ?7)
         ON CONFLICT (id) DO UPDATE SET title = ?3, attachment_id = ?4, project_id = ?5, version = version + 1, updated_at = ?7",
        id, actor.workspace_id, input.title, input.attachment_id, input.project_id, actor.user_id, now
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_document(connection: &mut SqliteConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM documents WHERE id = ?", id).execute(connection).await?;
    Ok(())
}
