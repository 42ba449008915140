use sqlx::SqliteConnection;
use uuid::Uuid;

use crate::database::WriteTransaction;
use crate::requests::model::{NewRequestEvent, RequestEvent, ServiceRequest};

/// `request` is the state after the event.
pub async fn insert_event(
    transaction: &mut WriteTransaction,
    request: &ServiceRequest,
    event: &NewRequestEvent<'_>,
) -> sqlx::Result<()> {
    let (id, actor_id, now) = (Uuid::now_v7(), transaction.origin.user_id, transaction.now);
    sqlx::query!(
        "INSERT INTO request_events (id, request_id, actor_id, action, status, assignee_id, comment, at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)",
        id,
        request.id,
        actor_id,
        event.action,
        request.status,
        request.assignee_id,
        event.comment,
        now
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

pub async fn list_events(
    connection: &mut SqliteConnection,
    request_id: Uuid,
    after_sequence: i64,
    row_limit: i64,
) -> sqlx::Result<Vec<RequestEvent>> {
    sqlx::query_as!(
        RequestEvent,
        r#"SELECT event.id AS "id: _", action AS "action: _", actor_id AS "actor_id: _", actor.name AS "actor_name?",
            status AS "status: _", assignee.name AS "assignee_name?", comment, at AS "at: _", sequence AS "sequence!"
        FROM request_events AS event
        LEFT JOIN users AS actor ON actor.id = actor_id
        LEFT JOIN users AS assignee ON assignee.id = assignee_id
        WHERE request_id = ? AND sequence > ? ORDER BY sequence LIMIT ?"#,
        request_id,
        after_sequence,
        row_limit
    )
    .fetch_all(connection)
    .await
}
