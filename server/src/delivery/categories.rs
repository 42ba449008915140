//! The kinds of push that a user can mute, in all their workspaces. Inbox items arrive regardless.

use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::audit::NewAuditEntry;
use crate::auth::Actor;
use crate::database::WriteTransaction;
use crate::error::ApiResult;
use crate::inbox::InboxReason;
use crate::records::RecordType;
use crate::state::AppState;

#[derive(Clone, Copy, PartialEq, Eq, Deserialize, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum NotificationCategory {
    Blockers,
    SlaRisk,
    Mentions,
    Approvals,
    Assignments,
}

impl NotificationCategory {
    pub fn from_reason(reason: InboxReason, target_type: RecordType) -> Self {
        match (reason, target_type) {
            (InboxReason::Blocker, _) => Self::Blockers,
            (InboxReason::SlaRisk | InboxReason::SlaBreached, _) => Self::SlaRisk,
            (InboxReason::Mention, _) => Self::Mentions,
            (_, RecordType::Approval) => Self::Approvals,
            _ => Self::Assignments,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationSettings {
    pub muted_categories: Vec<NotificationCategory>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct NotificationSettingsPatch {
    category: NotificationCategory,
    is_muted: bool,
}

pub async fn update_settings(
    state: &AppState,
    actor: &Actor,
    patch: NotificationSettingsPatch,
) -> ApiResult<NotificationSettings> {
    let mut transaction = WriteTransaction::begin(state, actor.to_origin()).await?;
    let user_id = actor.user_id;
    let before = list_muted_categories(&mut transaction, user_id).await?;
    if before.contains(&patch.category) == patch.is_muted {
        return Ok(NotificationSettings { muted_categories: before });
    }
    if patch.is_muted {
        sqlx::query!(
            "INSERT INTO muted_notification_categories (user_id, category) VALUES (?, ?)",
            user_id,
            patch.category
        )
        .execute(&mut *transaction)
        .await?;
    } else {
        sqlx::query!(
            "DELETE FROM muted_notification_categories WHERE user_id = ? AND category = ?",
            user_id,
            patch.category
        )
        .execute(&mut *transaction)
        .await?;
    }
    let after = list_muted_categories(&mut transaction, user_id).await?;
    let audit_entry = NewAuditEntry::new(RecordType::User.with_id(user_id), "updated")
        .with_label("Notification settings")
        .with_change("mutedCategories", &before, &after);
    transaction.commit(audit_entry).await?;
    Ok(NotificationSettings { muted_categories: after })
}

pub async fn list_muted_categories(
    connection: &mut SqliteConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<NotificationCategory>> {
    sqlx::query_scalar!(
        r#"SELECT category AS "category: NotificationCategory" FROM muted_notification_categories
        WHERE user_id = ? ORDER BY category"#,
        user_id
    )
    .fetch_all(connection)
    .await
}
