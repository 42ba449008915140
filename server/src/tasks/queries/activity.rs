//! A task's history and comments.

use sqlx::SqliteConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::database::WriteTransaction;
use crate::tasks::history::{TaskEvent, TaskEventAction, TaskFieldChange};
use crate::tasks::input::TaskCommentInput;
use crate::tasks::model::TaskComment;

pub async fn insert_event(
    transaction: &mut WriteTransaction,
    task_id: Uuid,
    action: TaskEventAction,
    changes: &[TaskFieldChange],
) -> sqlx::Result<()> {
    let (id, actor_id, now) = (Uuid::now_v7(), transaction.origin.user_id, transaction.now);
    let changes = Json(changes);
    sqlx::query!(
        "INSERT INTO task_events (id, task_id, actor_id, action, changes, at) VALUES (?, ?, ?, ?, ?, ?)",
        id,
        task_id,
        actor_id,
        action,
        changes,
        now
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

pub async fn list_events(
    connection: &mut SqliteConnection,
    task_id: Uuid,
    before_sequence: i64,
    row_limit: i64,
) -> sqlx::Result<Vec<TaskEvent>> {
    sqlx::query_as!(
        TaskEvent,
        r#"SELECT task_events.id AS "id: _", action AS "action: _", actor_id AS "actor_id: _",
            name AS "actor_name?", changes AS "changes: _", at AS "at: _", sequence AS "sequence!"
        FROM task_events LEFT JOIN users ON users.id = actor_id
        WHERE task_id = ? AND sequence < ? ORDER BY sequence DESC LIMIT ?"#,
        task_id,
        before_sequence,
        row_limit
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_comment(
    transaction: &mut WriteTransaction,
    task_id: Uuid,
    input: &TaskCommentInput,
) -> sqlx::Result<TaskComment> {
    let (id, author_id, now) = (Uuid::now_v7(), transaction.origin.user_id, transaction.now);
    sqlx::query_as!(
        TaskComment,
        r#"INSERT INTO task_comments (id, task_id, author_id, client_id, comment, created_at)
        VALUES (?, ?, ?, ?, ?, ?)
        RETURNING id AS "id: _", client_id, author_id AS "author_id: _",
            (SELECT name FROM users WHERE users.id = author_id) AS "author_name!: String",
            comment, created_at AS "created_at: _", sequence AS "sequence!""#,
        id,
        task_id,
        author_id,
        input.client_id,
        input.comment,
        now
    )
    .fetch_one(&mut **transaction)
    .await
}

pub async fn list_comments(
    connection: &mut SqliteConnection,
    task_id: Uuid,
    before_sequence: i64,
    row_limit: i64,
) -> sqlx::Result<Vec<TaskComment>> {
    sqlx::query_as!(
        TaskComment,
        r#"SELECT task_comments.id AS "id: _", client_id, author_id AS "author_id: _", name AS author_name,
            comment, task_comments.created_at AS "created_at: _", sequence AS "sequence!"
        FROM task_comments JOIN users ON users.id = author_id
        WHERE task_id = ? AND sequence < ? ORDER BY sequence DESC LIMIT ?"#,
        task_id,
        before_sequence,
        row_limit
    )
    .fetch_all(connection)
    .await
}
