use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum_extra::headers::authorization::Bearer;
use axum_extra::headers::{Authorization, HeaderMapExt};
use serde_json::json;
use uuid::Uuid;

use super::queries;
use super::tokens::ACCESS_AUDIENCE;
use crate::database::{Device, Origin};
use crate::error::{ApiError, ApiResult};
use crate::members::{Permission, PermissionSet};
use crate::state::AppState;
use crate::timestamp::Timestamp;

/// The signed-in member behind a request, as the database has them now.
#[derive(Clone)]
pub struct Actor {
    pub workspace_id: Uuid,
    pub user_id: Uuid,
    pub session_id: Uuid,
    pub device: Device,
    pub permissions: PermissionSet,
    pub credential_expires_at: Timestamp,
}

impl Actor {
    pub fn has_permission(&self, permission: Permission) -> bool {
        self.permissions.contains(permission)
    }

    pub fn require_permission(&self, permission: Permission) -> ApiResult<()> {
        if !self.has_permission(permission) {
            return Err(ApiError::not_permitted(format!(
                "permission {} is required",
                json!(permission)
            )));
        }
        Ok(())
    }

    pub fn to_origin(&self) -> Origin {
        Origin { workspace_id: self.workspace_id, user_id: Some(self.user_id), device: self.device }
    }
}

impl FromRequestParts<AppState> for Actor {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let header = parts.headers.typed_get::<Authorization<Bearer>>();
        let header = header
            .ok_or_else(|| ApiError::unauthorized("Authorization header has no bearer token"))?;
        authenticate_access_token(state, header.token()).await
    }
}

pub async fn authenticate_access_token(state: &AppState, access_token: &str) -> ApiResult<Actor> {
    authenticate_token(state, ACCESS_AUDIENCE, access_token, Device::Mobile).await
}

/// Returns the actor of a `token` whose subject is a session on `device`.
pub(super) async fn authenticate_token(
    state: &AppState,
    audience: &str,
    token: &str,
    device: Device,
) -> ApiResult<Actor> {
    let token = state.token_signer.verify_token::<Uuid>(audience, token, state.clock.now())?;
    let mut reader = state.database.acquire_reader().await?;
    let session = queries::find_session(&mut reader, token.subject, device).await?;
    let session = session.ok_or_else(|| ApiError::unauthorized("session has ended"))?;
    if device == Device::Mobile && !session.mobile_enabled {
        return Err(ApiError::mobile_access_disabled());
    }
    Ok(Actor {
        workspace_id: session.workspace_id,
        user_id: session.user_id,
        session_id: token.subject,
        device,
        permissions: PermissionSet::parse(&session.permissions),
        credential_expires_at: token.expires_at,
    })
}
