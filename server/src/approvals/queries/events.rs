use sqlx::SqliteConnection;
use uuid::Uuid;

use crate::approvals::trail::{DecisionEvent, NewDecisionEvent};
use crate::database::WriteTransaction;

pub async fn insert_event(
    transaction: &mut WriteTransaction,
    approval_id: Uuid,
    event: &NewDecisionEvent<'_>,
) -> sqlx::Result<()> {
    let (id, actor_id, now) = (Uuid::now_v7(), transaction.origin.user_id, transaction.now);
    let source_user_id = event.transfer.map(|transfer| transfer.source_user_id);
    let target_user_id = event.transfer.map(|transfer| transfer.target_user_id);
    let transfer_cause = event.transfer.and_then(|transfer| transfer.cause);
    sqlx::query!(
        "INSERT INTO decision_events (id, approval_id, actor_id, action, step_number, source_user_id,
            target_user_id, transfer_cause, comment, at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)",
        id,
        approval_id,
        actor_id,
        event.action,
        event.step_number,
        source_user_id,
        target_user_id,
        transfer_cause,
        event.comment,
        now
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

pub async fn list_events(
    connection: &mut SqliteConnection,
    approval_id: Uuid,
    after_sequence: i64,
    row_limit: i64,
) -> sqlx::Result<Vec<DecisionEvent>> {
    sqlx::query_as!(
        DecisionEvent,
        r#"SELECT event.id AS "id: _", action AS "action: _", actor_id AS "actor_id: _", actor.name AS "actor_name?",
            source_user_id AS "source_user_id: _", source.name AS "source_user_name?",
            target_user_id AS "target_user_id: _", target.name AS "target_user_name?", step_number, comment,
            transfer_cause AS "transfer_cause: _", at AS "at: _", sequence AS "sequence!"
        FROM decision_events AS event
        LEFT JOIN users AS actor ON actor.id = actor_id
        LEFT JOIN users AS source ON source.id = source_user_id
        LEFT JOIN users AS target ON target.id = target_user_id
        WHERE approval_id = ? AND sequence > ? ORDER BY sequence LIMIT ?"#,
        approval_id,
        after_sequence,
        row_limit
    )
    .fetch_all(connection)
    .await
}

/// Returns who last changed the approval; `None` when the system did.
pub async fn find_last_actor_name(
    connection: &mut SqliteConnection,
    approval_id: Uuid,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        r#"SELECT name AS "name?" FROM decision_events LEFT JOIN users ON users.id = actor_id
        WHERE approval_id = ? AND action <> 'commented' ORDER BY sequence DESC LIMIT 1"#,
        approval_id
    )
    .fetch_one(connection)
    .await
}
