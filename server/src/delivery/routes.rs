use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::categories::{self, NotificationSettings, NotificationSettingsPatch};
use super::device_tokens::{self, DeviceToken};
use crate::auth::Actor;
use crate::error::ApiResult;
use crate::extract::ValidJson;
use crate::json::Json;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(register_device_token))
        .routes(routes!(get_notification_settings, update_notification_settings))
}

/// Binds a push token to the caller's session, until that session ends.
#[utoipa::path(put, path = "/device-token", request_body = DeviceToken, responses((status = NO_CONTENT)))]
async fn register_device_token(
    State(state): State<AppState>,
    actor: Actor,
    ValidJson(input): ValidJson<DeviceToken>,
) -> ApiResult<StatusCode> {
    device_tokens::register_token(&state, &actor, input).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Returns the categories of push that the caller muted.
#[utoipa::path(get, path = "/notification-settings", responses((status = OK, body = NotificationSettings)))]
async fn get_notification_settings(
    State(state): State<AppState>,
    actor: Actor,
) -> ApiResult<Json<NotificationSettings>> {
    let mut reader = state.database.acquire_reader().await?;
    let muted_categories = categories::list_muted_categories(&mut reader, actor.user_id).await?;
    Ok(Json(NotificationSettings { muted_categories }))
}

/// Mutes or unmutes one category, in all the caller's workspaces.
#[utoipa::path(
    patch, path = "/notification-settings",
    request_body = NotificationSettingsPatch, responses((status = OK, body = NotificationSettings))
)]
async fn update_notification_settings(
    State(state): State<AppState>,
    actor: Actor,
    ValidJson(patch): ValidJson<NotificationSettingsPatch>,
) -> ApiResult<Json<NotificationSettings>> {
    categories::update_settings(&state, &actor, patch).await.map(Json)
}
