//! The table of unsent pushes and mail, and its retry schedule.

use chrono::TimeDelta;
use serde::Serialize;
use serde::de::DeserializeOwned;
use sqlx::SqliteConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::database::WriteTransaction;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::timestamp::Timestamp;

const FIRST_RETRY_DELAY: TimeDelta = TimeDelta::seconds(10);
const MAXIMUM_RETRY_DELAY: TimeDelta = TimeDelta::minutes(15);
const RETRY_PERIOD: TimeDelta = TimeDelta::hours(24);

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(rename_all = "snake_case")]
pub enum Channel {
    Push,
    Mail,
}

pub struct Delivery<T> {
    pub id: Uuid,
    pub content: T,
    attempt_count: i64,
    created_at: Timestamp,
}

/// The deliveries of one channel whose last attempt failed.
#[derive(Debug)]
pub struct FailingDeliveries {
    pub channel: Channel,
    pub delivery_count: i64,
    pub oldest_created_at: Timestamp,
    /// That of the oldest delivery.
    pub last_error: String,
}

pub async fn insert_delivery(
    transaction: &mut WriteTransaction,
    channel: Channel,
    content: &(impl Serialize + Sync),
) -> sqlx::Result<()> {
    let (id, workspace_id, now) =
        (Uuid::now_v7(), transaction.origin.workspace_id, transaction.now);
    let content = Json(content);
    sqlx::query!(
        "INSERT INTO deliveries (id, channel, workspace_id, content, attempt_count, next_attempt_at, created_at)
         VALUES (?1, ?2, ?3, ?4, 0, ?5, ?5)",
        id,
        channel,
        workspace_id,
        content,
        now
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

pub async fn list_due_deliveries<T: DeserializeOwned>(
    state: &AppState,
    channel: Channel,
    row_limit: i64,
) -> ApiResult<Vec<Delivery<T>>> {
    let now = state.clock.now();
    let rows = sqlx::query!(
        r#"SELECT id AS "id: Uuid", content, attempt_count, created_at AS "created_at: Timestamp"
        FROM deliveries WHERE channel = ? AND next_attempt_at <= ? ORDER BY next_attempt_at LIMIT ?"#,
        channel,
        now,
        row_limit
    )
    .fetch_all(&mut *state.database.acquire_reader().await?)
    .await?;
    rows.into_iter()
        .map(|row| {
            let content = serde_json::from_str(&row.content).map_err(ApiError::internal)?;
            Ok(Delivery {
                id: row.id,
                content,
                attempt_count: row.attempt_count,
                created_at: row.created_at,
            })
        })
        .collect()
}

/// Deletes `delivery` when it was sent or has failed for too long; otherwise schedules a retry.
pub async fn record_attempt<T: Sync>(
    transaction: &mut WriteTransaction,
    delivery: &Delivery<T>,
    error: Option<&anyhow::Error>,
) -> sqlx::Result<()> {
    let Some(error) = error.map(|error| format!("{error:#}")) else {
        return delete_delivery(transaction, delivery.id).await;
    };
    if transaction.now - delivery.created_at >= RETRY_PERIOD {
        tracing::error!(delivery_id = %delivery.id, error, "delivery expired");
        return delete_delivery(transaction, delivery.id).await;
    }
    let next_attempt_at = transaction.now + compute_retry_delay(delivery.attempt_count);
    sqlx::query!(
        "UPDATE deliveries SET attempt_count = attempt_count + 1, next_attempt_at = ?, last_error = ? WHERE id = ?",
        next_attempt_at,
        error,
        delivery.id
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

/// Doubles with each earlier attempt, up to `MAXIMUM_RETRY_DELAY`.
fn compute_retry_delay(earlier_attempt_count: i64) -> TimeDelta {
    (FIRST_RETRY_DELAY * (1 << earlier_attempt_count.min(16))).min(MAXIMUM_RETRY_DELAY)
}

async fn delete_delivery(connection: &mut SqliteConnection, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM deliveries WHERE id = ?", id).execute(connection).await?;
    Ok(())
}

/// Returns one summary for each channel that is failing in the workspace.
pub async fn list_failing_deliveries(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
) -> sqlx::Result<Vec<FailingDeliveries>> {
    sqlx::query_as!(
        FailingDeliveries,
        r#"SELECT channel AS "channel!: _", count(*) AS "delivery_count!: _",
            min(created_at) AS "oldest_created_at!: _", last_error AS "last_error!"
        FROM deliveries WHERE workspace_id = ? AND last_error IS NOT NULL GROUP BY channel"#,
        workspace_id
    )
    .fetch_all(connection)
    .await
}
