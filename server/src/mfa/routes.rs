use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::enrollment::{self, MfaEnrollment, RecoveryCodes};
use crate::auth::{Actor, confirm_current_password};
use crate::error::ApiResult;
use crate::extract::ValidJson;
use crate::json::Json;
use crate::state::AppState;
use crate::text::Title;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(start_mfa_enrollment))
        .routes(routes!(confirm_mfa_enrollment))
        .routes(routes!(regenerate_recovery_codes))
        .routes(routes!(disable_mfa))
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
struct PasswordConfirmation {
    /// Required where the account has a password.
    #[garde(skip)]
    current_password: Option<String>,
}

#[derive(Deserialize, ToSchema, Validate)]
struct MfaConfirmationInput {
    #[garde(dive)]
    code: Title,
}

/// Creates the secret for an authenticator. MFA stays off until a code confirms it.
#[utoipa::path(post, path = "/account/mfa/enrollment", request_body = PasswordConfirmation, responses((status = OK, body = MfaEnrollment)))]
async fn start_mfa_enrollment(
    State(state): State<AppState>,
    actor: Actor,
    ValidJson(input): ValidJson<PasswordConfirmation>,
) -> ApiResult<Json<MfaEnrollment>> {
    let account = confirm_current_password(&state, actor.user_id, input.current_password).await?;
    enrollment::start_enrollment(&state, &actor, &account.email).await.map(Json)
}

/// Turns MFA on with a code of the enrolled secret.
#[utoipa::path(post, path = "/account/mfa/confirmation", request_body = MfaConfirmationInput, responses((status = OK, body = RecoveryCodes)))]
async fn confirm_mfa_enrollment(
    State(state): State<AppState>,
    actor: Actor,
    ValidJson(input): ValidJson<MfaConfirmationInput>,
) -> ApiResult<Json<RecoveryCodes>> {
    enrollment::confirm_enrollment(&state, &actor, &input.code).await.map(Json)
}

/// Replaces every recovery code.
#[utoipa::path(post, path = "/account/mfa/recovery-codes", request_body = PasswordConfirmation, responses((status = OK, body = RecoveryCodes)))]
async fn regenerate_recovery_codes(
    State(state): State<AppState>,
    actor: Actor,
    ValidJson(input): ValidJson<PasswordConfirmation>,
) -> ApiResult<Json<RecoveryCodes>> {
    confirm_current_password(&state, actor.user_id, input.current_password).await?;
    enrollment::regenerate_recovery_codes(&state, &actor).await.map(Json)
}

/// Turns MFA off.
#[utoipa::path(post, path = "/account/mfa/removal", request_body = PasswordConfirmation, responses((status = NO_CONTENT)))]
async fn disable_mfa(
    State(state): State<AppState>,
    actor: Actor,
    ValidJson(input): ValidJson<PasswordConfirmation>,
) -> ApiResult<StatusCode> {
    confirm_current_password(&state, actor.user_id, input.current_password).await?;
    enrollment::disable_mfa(&state, &actor).await?;
    Ok(StatusCode::NO_CONTENT)
}
