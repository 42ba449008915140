//! The signed-in admin behind a console request, and what every page shows about them.

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum::response::{IntoResponse, Redirect, Response};
use axum_extra::extract::CookieJar;
use axum_extra::extract::cookie::{Cookie, SameSite};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};

use crate::auth::{Actor, web_sessions};
use crate::database::Origin;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::QueryParameters;
use crate::members::{self, Permission};
use crate::pages::{PageError, PageResult};
use crate::people::get_variant_name;
use crate::state::AppState;
use crate::timestamp::Timestamp;
use crate::workspaces::{self, Workspace};

pub const SESSION_COOKIE_NAME: &str = "countersign_session";

/// The outcome that the page after a redirect confirms.
#[derive(Clone, Copy, Deserialize, Serialize)]
#[serde(rename_all = "snake_case")]
pub enum Notice {
    Saved,
    Invited,
    Renewed,
    Revoked,
    Imported,
    Deactivated,
    Reactivated,
    MfaReset,
}

impl Notice {
    pub fn get_message(&self) -> &'static str {
        match self {
            Self::Saved => "Saved.",
            Self::Invited => "Invitation created.",
            Self::Renewed => "Renewed. Earlier links no longer work.",
            Self::Revoked => "Invitation revoked.",
            Self::Imported => "Import complete.",
            Self::Deactivated => "Deactivated. Their open work was handed over.",
            Self::Reactivated => "Reactivated. They can sign in again.",
            Self::MfaReset => "Two-step verification is off. They can set it up again in the app.",
        }
    }

    pub fn redirect_to(self, path: &str) -> PageResult {
        let separator = if path.contains('?') { '&' } else { '?' };
        let location = format!("{path}{separator}notice={}", get_variant_name(&self));
        Ok(Redirect::to(&location).into_response())
    }
}

#[derive(Deserialize)]
struct NoticeParameters {
    notice: Notice,
}

pub struct ConsoleSession {
    pub actor: Actor,
    pub user_name: String,
    pub workspace: Workspace,
    pub notice: Option<Notice>,
}

impl ConsoleSession {
    pub fn to_origin(&self) -> Origin {
        self.actor.to_origin()
    }

    /// Formats `time` in the workspace's time zone.
    pub fn format_time(&self, time: &Timestamp) -> String {
        let time_zone = self.workspace.time_zone.parse().unwrap_or(Tz::UTC);
        time.to_date_time().with_timezone(&time_zone).format("%-d %b %Y, %H:%M %Z").to_string()
    }
}

impl FromRequestParts<AppState> for ConsoleSession {
    type Rejection = Response;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, Response> {
        load_session(parts, state).await.map_err(|error| match error.0.code {
            ErrorCode::Unauthorized => Redirect::to("/console/sign-in").into_response(),
            ErrorCode::NotPermitted => {
                Redirect::to("/console/sign-in?error=not_admin").into_response()
            }
            _ => PageError::from(error).into_response(),
        })
    }
}

async fn load_session(parts: &mut Parts, state: &AppState) -> ApiResult<ConsoleSession> {
    let cookies = CookieJar::from_headers(&parts.headers);
    let token = cookies.get(SESSION_COOKIE_NAME).map(Cookie::value).unwrap_or_default();
    let actor = web_sessions::authenticate_web_token(state, token).await?;
    actor.require_permission(Permission::UseConsole)?;
    let parameters = QueryParameters::<NoticeParameters>::from_request_parts(parts, state).await;

    let mut reader = state.database.acquire_reader().await?;
    let member = members::find_member(&mut reader, actor.workspace_id, actor.user_id).await?;
    Ok(ConsoleSession {
        user_name: member.ok_or_else(|| ApiError::unauthorized("membership has ended"))?.name,
        workspace: workspaces::get_workspace(&mut reader, actor.workspace_id).await?,
        notice: parameters.ok().map(|QueryParameters(parameters)| parameters.notice),
        actor,
    })
}

/// `SameSite::Lax`, because the SSO provider returns the browser from another site.
pub fn build_cookie(state: &AppState, name: &'static str, value: String) -> Cookie<'static> {
    let is_https = state.settings.public_url.as_ref().is_some_and(|url| url.scheme() == "https");
    let builder = Cookie::build((name, value)).path("/console").same_site(SameSite::Lax);
    builder.http_only(true).secure(is_https).build()
}
