//! The push token of each session. Like token rotation, a change of it writes no audit entry.

use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::SqliteConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::Actor;
use crate::database::WriteTransaction;
use crate::error::ApiResult;
use crate::state::AppState;

#[derive(Clone, Copy, Debug, Deserialize, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum DevicePlatform {
    Ios,
    Android,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct DeviceToken {
    #[garde(length(min = 1, max = 4096))]
    #[schema(min_length = 1, max_length = 4096)]
    pub token: String,
    #[garde(skip)]
    pub platform: DevicePlatform,
}

/// Replaces the token of the actor's session, and takes it from any other session that has it.
pub async fn register_token(state: &AppState, actor: &Actor, input: DeviceToken) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state, actor.to_origin()).await?;
    sqlx::query!(
        "INSERT OR REPLACE INTO device_tokens (token, session_id, platform) SELECT ?, id, ? FROM sessions WHERE id = ?",
        input.token,
        input.platform,
        actor.session_id
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit_without_audit_entry().await
}

pub async fn delete_tokens(
    connection: &mut SqliteConnection,
    tokens: &[String],
) -> sqlx::Result<()> {
    let tokens = Json(tokens);
    sqlx::query!(
        "DELETE FROM device_tokens WHERE token IN (SELECT value FROM json_each(?))",
        tokens
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Lists the user's devices that can open `workspace_id`, whichever workspace each has open; none
/// while its mobile access is off.
pub async fn list_devices(
    connection: &mut SqliteConnection,
    workspace_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Vec<DeviceToken>> {
    sqlx::query_as!(
        DeviceToken,
        r#"SELECT token, platform AS "platform: _"
        FROM sessions
        JOIN device_tokens ON device_tokens.session_id = sessions.id
        JOIN openable_workspaces AS openable ON openable.session_id = sessions.id
        JOIN workspaces ON workspaces.id = openable.workspace_id
        WHERE openable.workspace_id = ? AND sessions.user_id = ? AND mobile_enabled"#,
        workspace_id,
        user_id
    )
    .fetch_all(connection)
    .await
}
