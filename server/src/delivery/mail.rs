use async_trait::async_trait;
use futures_util::future::join_all;
use serde::{Deserialize, Serialize};

use super::outbox::{self, Channel};
use crate::database::{Origin, WriteTransaction};
use crate::error::ApiResult;
use crate::state::AppState;

/// Also the number of concurrent connections to the mail server.
const BATCH_SIZE: i64 = 5;

#[derive(Clone, Debug, Deserialize, Serialize)]
pub struct Mail {
    pub to: String,
    pub subject: String,
    /// Plain text.
    pub body: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send_mail(&self, mail: &Mail) -> anyhow::Result<()>;
}

/// Sends `mail` after the commit. Call it only when `Senders::can_send_mail` holds.
pub async fn enqueue_mail(transaction: &mut WriteTransaction, mail: Mail) -> sqlx::Result<()> {
    outbox::insert_delivery(transaction, Channel::Mail, &mail).await
}

/// Sends the due mail, until none is left or a whole batch fails.
pub async fn deliver_due_mail(state: &AppState) -> ApiResult<()> {
    let Some(mailer) = &state.senders.mailer else {
        return Ok(());
    };
    let _guard = state.senders.mail_lock.lock().await;
    loop {
        let deliveries = outbox::list_due_deliveries(state, Channel::Mail, BATCH_SIZE).await?;
        if deliveries.is_empty() {
            return Ok(());
        }
        let results =
            join_all(deliveries.iter().map(|delivery| mailer.send_mail(&delivery.content))).await;

        let mut transaction = WriteTransaction::begin(state, Origin::maintenance()).await?;
        for (delivery, result) in deliveries.iter().zip(&results) {
            if let Err(error) = result {
                tracing::warn!(error = format!("{error:#}"), "cannot send mail");
            }
            outbox::record_attempt(&mut transaction, delivery, result.as_ref().err()).await?;
        }
        transaction.commit_without_audit_entry().await?;
        if results.iter().all(Result::is_err) {
            return Ok(());
        }
    }
}
