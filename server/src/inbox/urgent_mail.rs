//! Mails an urgent item, once, when it stays unread.

use chrono::TimeDelta;
use serde::Serialize;
use uuid::Uuid;

use super::queries::{self, MailDueItem};
use crate::database::{Origin, WriteTransaction};
use crate::delivery::{self, Mail};
use crate::error::{ApiError, ApiResult};
use crate::records::RecordType;
use crate::state::AppState;

pub const URGENT_MAIL_DELAY: TimeDelta = TimeDelta::minutes(15);

const BATCH_SIZE: i64 = 100;

/// The query of the app's `/open` route.
#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct LinkParameters {
    workspace_id: Uuid,
    target_type: RecordType,
    target_id: Uuid,
}

pub async fn enqueue_due_mail(state: &AppState) -> ApiResult<()> {
    loop {
        let mut transaction = WriteTransaction::begin(state, Origin::maintenance()).await?;
        let now = transaction.now;
        let items = queries::list_mail_due_items(&mut transaction, now, BATCH_SIZE).await?;
        if items.is_empty() {
            return Ok(());
        }
        for item in items {
            let is_mailed = item.needs_mail && state.senders.can_send_mail();
            if is_mailed {
                transaction.origin = Origin::system(item.workspace_id);
                delivery::enqueue_mail(&mut transaction, build_mail(&item)?).await?;
            }
            queries::clear_mail_due_time(&mut transaction, item.id, is_mailed).await?;
        }
        transaction.commit_without_audit_entry().await?;
    }
}

fn build_mail(item: &MailDueItem) -> ApiResult<Mail> {
    let &MailDueItem { workspace_id, target_type, target_id, .. } = item;
    let query =
        serde_urlencoded::to_string(LinkParameters { workspace_id, target_type, target_id })
            .map_err(ApiError::internal)?;
    let subject = format!("{}: {}", item.reason.get_alert_title(), item.title);
    let paragraphs = [
        Some(subject.clone()),
        item.context.clone(),
        Some(format!("This is urgent, and still unread in your {} inbox.", item.workspace_name)),
        Some(format!("Open it in Countersign on your phone:\ncountersign://open?{query}")),
    ];
    let body = paragraphs.into_iter().flatten().collect::<Vec<_>>().join("\n\n");
    Ok(Mail { to: item.email.clone(), subject, body })
}
