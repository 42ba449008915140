//! A link holds a signed token, so the database stores no secret.

use serde::{Deserialize, Serialize};
use sqlx::SqliteConnection;
use uuid::Uuid;

use super::model::Invitation;
use super::queries;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

const INVITATION_AUDIENCE: &str = "invitation";

/// Opening a mailed link proves the email. A copied link proves nothing, since an admin had it.
#[derive(Clone, Copy, PartialEq, Eq, Deserialize, Serialize)]
#[serde(rename_all = "snake_case")]
pub enum LinkChannel {
    Mailed,
    Copied,
}

pub fn build_link(
    state: &AppState,
    invitation: &Invitation,
    channel: LinkChannel,
) -> ApiResult<String> {
    let subject = (invitation.id, invitation.link_version, channel);
    let token =
        state.token_signer.sign_token(INVITATION_AUDIENCE, subject, invitation.expires_at)?;
    Ok(state.settings.build_public_url(&format!("/invitations/{token}")))
}

pub async fn get_invitation_by_token(
    state: &AppState,
    connection: &mut SqliteConnection,
    token: &str,
) -> ApiResult<(Invitation, LinkChannel)> {
    let build_error = || {
        let message = "This invitation was already used, or has expired. Sign in, or ask your admin for a new link.";
        ApiError::new(ErrorCode::NotFound, message)
    };
    let (id, link_version, channel) = state
        .token_signer
        .verify_token::<(Uuid, i64, LinkChannel)>(INVITATION_AUDIENCE, token, state.clock.now())
        .map_err(|_| build_error())?
        .subject;
    let invitation = queries::find_invitation(connection, id).await?;
    let invitation = invitation.filter(|invitation| invitation.link_version == link_version);
    Ok((invitation.ok_or_else(build_error)?, channel))
}
