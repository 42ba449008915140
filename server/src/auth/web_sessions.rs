//! Cookie sessions of the web console. Their tokens have an audience that the API refuses.

use chrono::TimeDelta;

use super::actor::authenticate_token;
use super::tokens::WEB_AUDIENCE;
use super::{Actor, SignIn, sessions};
use crate::database::{Device, WriteTransaction};
use crate::error::ApiResult;
use crate::state::AppState;

const WEB_SESSION_LIFETIME: TimeDelta = TimeDelta::hours(12);

/// Returns the value of the session cookie.
pub async fn start_web_session(state: &AppState, sign_in: &SignIn) -> ApiResult<String> {
    let mut transaction = WriteTransaction::begin(state, sign_in.to_origin()).await?;
    let expires_at = transaction.now + WEB_SESSION_LIFETIME;
    let session_id = sessions::record_sign_in(&mut transaction, sign_in, expires_at).await?;
    transaction.commit_without_audit_entry().await?;
    state.token_signer.sign_token(WEB_AUDIENCE, session_id, expires_at)
}

pub async fn authenticate_web_token(state: &AppState, cookie_value: &str) -> ApiResult<Actor> {
    authenticate_token(state, WEB_AUDIENCE, cookie_value, Device::Web).await
}

pub async fn end_web_session(state: &AppState, actor: &Actor) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state, actor.to_origin()).await?;
    // A web sign-in has one session, which has the sign-in's id.
    sessions::end_sign_in(&mut transaction, actor.user_id, actor.session_id, "signed_out").await?;
    transaction.commit_without_audit_entry().await
}
