use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::categories::{self, NotificationCategory};
use super::device_tokens::{self, DevicePlatform};
use super::outbox::{self, Channel, Delivery};
use crate::database::{Origin, WriteTransaction};
use crate::error::ApiResult;
use crate::inbox::InboxReason;
use crate::records::{RecordReference, RecordType};
use crate::state::AppState;
use crate::timestamp::Timestamp;

const BATCH_SIZE: i64 = 100;

/// Holds no text of the record, because it passes through the relay and shows on a locked phone.
#[derive(Clone, Debug, Deserialize, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct PushPayload {
    #[serde(rename = "type")]
    pub reason: InboxReason,
    pub workspace_id: Uuid,
    pub target_type: RecordType,
    pub target_id: Uuid,
    pub title: String,
}

/// A payload addressed to one device.
#[derive(Clone, Debug, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct Push {
    /// The same for each of the user's devices, and on each retry.
    pub id: Uuid,
    pub user_id: Uuid,
    pub token: String,
    pub platform: DevicePlatform,
    pub payload: PushPayload,
}

#[derive(Default, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct PushReceipt {
    /// Tokens that the provider no longer accepts.
    pub invalid_tokens: Vec<String>,
}

#[async_trait]
pub trait PushSender: Send + Sync {
    async fn send_pushes(&self, pushes: &[Push], now: Timestamp) -> anyhow::Result<PushReceipt>;
}

/// Devices are looked up when it is sent, so it never follows a token to another user.
#[derive(Deserialize, Serialize)]
#[serde(rename_all = "camelCase")]
struct QueuedPush {
    user_id: Uuid,
    payload: PushPayload,
}

/// Alerts `user_id` after the commit, and returns the payload; `None` when they caused the change
/// or muted its category.
pub async fn enqueue_push(
    transaction: &mut WriteTransaction,
    user_id: Uuid,
    reason: InboxReason,
    target: RecordReference,
) -> sqlx::Result<Option<PushPayload>> {
    let origin = transaction.origin;
    if origin.user_id == Some(user_id) {
        return Ok(None);
    }
    let category = NotificationCategory::from_reason(reason, target.record_type);
    if categories::list_muted_categories(transaction, user_id).await?.contains(&category) {
        return Ok(None);
    }
    let payload = PushPayload {
        reason,
        workspace_id: origin.workspace_id,
        target_type: target.record_type,
        target_id: target.id,
        title: reason.get_alert_title().to_owned(),
    };
    let push = QueuedPush { user_id, payload };
    if !device_tokens::list_devices(transaction, origin.workspace_id, user_id).await?.is_empty() {
        outbox::insert_delivery(transaction, Channel::Push, &push).await?;
    }
    Ok(Some(push.payload))
}

/// Sends the due pushes, until none is left or a batch fails. Without a sender they are discarded.
pub async fn deliver_due_pushes(state: &AppState) -> ApiResult<()> {
    let _guard = state.senders.push_lock.lock().await;
    loop {
        let deliveries = outbox::list_due_deliveries(state, Channel::Push, BATCH_SIZE).await?;
        if deliveries.is_empty() {
            return Ok(());
        }
        let pushes = address_pushes(state, &deliveries).await?;
        let result = match &state.senders.push_sender {
            Some(sender) if !pushes.is_empty() => {
                sender.send_pushes(&pushes, state.clock.now()).await
            }
            _ => Ok(PushReceipt::default()),
        };

        let mut transaction = WriteTransaction::begin(state, Origin::maintenance()).await?;
        for delivery in &deliveries {
            outbox::record_attempt(&mut transaction, delivery, result.as_ref().err()).await?;
        }
        if let Ok(receipt) = &result {
            device_tokens::delete_tokens(&mut transaction, &receipt.invalid_tokens).await?;
        }
        transaction.commit_without_audit_entry().await?;
        if let Err(error) = result {
            tracing::warn!(error = format!("{error:#}"), "cannot send pushes");
            return Ok(());
        }
    }
}

async fn address_pushes(
    state: &AppState,
    deliveries: &[Delivery<QueuedPush>],
) -> sqlx::Result<Vec<Push>> {
    let mut reader = state.database.acquire_reader().await?;
    let mut pushes = Vec::new();
    for delivery in deliveries {
        let QueuedPush { user_id, payload } = &delivery.content;
        let devices =
            device_tokens::list_devices(&mut reader, payload.workspace_id, *user_id).await?;
        pushes.extend(devices.into_iter().map(|device| Push {
            id: delivery.id,
            user_id: *user_id,
            token: device.token,
            platform: device.platform,
            payload: payload.clone(),
        }));
    }
    Ok(pushes)
}
