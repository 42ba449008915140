use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::model::{
    AccountSecurity, PasswordChangeInput, PasswordResetInput, ProfileInput, SignedInDevice,
};
use super::{password, profile, queries};
use crate::auth::passwords::MINIMUM_PASSWORD_LENGTH;
use crate::auth::{self, Actor, sessions};
use crate::database::WriteTransaction;
use crate::error::{ApiError, ApiResult};
use crate::extract::{PathParameters, ValidJson};
use crate::json::Json;
use crate::members::Member;
use crate::mfa;
use crate::pagination::{Page, Pagination};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_account_security))
        .routes(routes!(update_profile))
        .routes(routes!(change_password))
        .routes(routes!(request_password_reset))
        .routes(routes!(list_devices))
        .routes(routes!(sign_out_device))
}

/// Returns how the caller's account is protected.
#[utoipa::path(get, path = "/account/security", responses((status = OK, body = AccountSecurity)))]
async fn get_account_security(
    State(state): State<AppState>,
    actor: Actor,
) -> ApiResult<Json<AccountSecurity>> {
    let mut reader = state.database.acquire_reader().await?;
    Ok(Json(AccountSecurity {
        has_password: auth::get_account(&mut reader, actor.user_id).await?.password_hash.is_some(),
        minimum_password_length: MINIMUM_PASSWORD_LENGTH,
        is_mfa_enabled: mfa::is_enabled(&mut reader, actor.user_id).await?,
        recovery_code_count: mfa::count_recovery_codes(&mut reader, actor.user_id).await?,
    }))
}

/// Replaces the caller's name, title and photo.
#[utoipa::path(put, path = "/account/profile", request_body = ProfileInput, responses((status = OK, body = Member)))]
async fn update_profile(
    State(state): State<AppState>,
    actor: Actor,
    ValidJson(input): ValidJson<ProfileInput>,
) -> ApiResult<Json<Member>> {
    profile::update_profile(&state, &actor, input).await.map(Json)
}

/// Changes the caller's password, and signs out their other devices.
#[utoipa::path(put, path = "/account/password", request_body = PasswordChangeInput, responses((status = NO_CONTENT)))]
async fn change_password(
    State(state): State<AppState>,
    actor: Actor,
    ValidJson(input): ValidJson<PasswordChangeInput>,
) -> ApiResult<StatusCode> {
    password::change_password(&state, &actor, input).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Mails a link that sets a new password. The answer is the same for an unknown email.
#[utoipa::path(post, path = "/auth/password-reset", security(()), request_body = PasswordResetInput, responses((status = NO_CONTENT)))]
async fn request_password_reset(
    State(state): State<AppState>,
    ValidJson(input): ValidJson<PasswordResetInput>,
) -> ApiResult<StatusCode> {
    password::request_password_reset(&state, &input.email).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Lists the devices on which the caller is signed in, newest first.
#[utoipa::path(get, path = "/account/devices", params(Pagination), responses((status = OK, body = Page<SignedInDevice>)))]
async fn list_devices(
    State(state): State<AppState>,
    actor: Actor,
    pagination: Pagination,
) -> ApiResult<Json<Page<SignedInDevice>>> {
    let before_id = pagination.decode_cursor()?.unwrap_or(Uuid::max());
    let mut reader = state.database.acquire_reader().await?;
    let devices =
        queries::list_devices(&mut reader, &actor, before_id, pagination.get_row_limit()).await?;
    Ok(Json(pagination.build_page(devices, |device| device.id)))
}

/// Signs out one of the caller's devices.
#[utoipa::path(delete, path = "/account/devices/{id}", params(("id" = Uuid, Path)), responses((status = NO_CONTENT)))]
async fn sign_out_device(
    State(state): State<AppState>,
    actor: Actor,
    PathParameters(id): PathParameters<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = WriteTransaction::begin(&state, actor.to_origin()).await?;
    if !sessions::end_sign_in(&mut transaction, actor.user_id, id, "revoked").await? {
        return Err(ApiError::not_found(format!("the caller has no device with id {id}")));
    }
    transaction.commit_without_audit_entry().await?;
    Ok(StatusCode::NO_CONTENT)
}
