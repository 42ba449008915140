//! The workspace's mobile access, details and automatic escalation delay.

use askama::Template;
use axum::Router;
use axum::extract::State;
use axum::routing::{get, post};
use chrono_tz::TZ_VARIANTS;
use serde::Deserialize;

use super::labels::Choice;
use super::session::{ConsoleSession, Notice};
use crate::approvals;
use crate::error::ApiResult;
use crate::pages::{FormErrors, PageForm, PageResult, render_page};
use crate::state::AppState;
use crate::workspaces::commands::{self, WorkspaceDetails};

const PAGE_PATH: &str = "/console/workspace";

pub fn build_router() -> Router<AppState> {
    Router::new()
        .route(PAGE_PATH, get(show_workspace).post(submit_details))
        .route("/console/workspace/mobile-access", post(submit_mobile_access))
        .route("/console/workspace/escalation", post(submit_escalation_delay))
}

#[derive(Template)]
#[template(path = "console/workspace.html")]
struct WorkspacePage {
    session: ConsoleSession,
    details: WorkspaceDetails,
    escalation_delay_hours: String,
    errors: FormErrors,
}

impl WorkspacePage {
    fn list_time_zones(&self) -> Vec<Choice> {
        let names = TZ_VARIANTS.iter().map(|time_zone| time_zone.name());
        names
            .map(|name| Choice::new(name, name.replace('_', " "), name == self.details.time_zone))
            .collect()
    }
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct MobileAccessForm {
    mobile_enabled: bool,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct EscalationForm {
    escalation_delay_hours: String,
}

async fn load_page(state: &AppState, session: ConsoleSession) -> ApiResult<WorkspacePage> {
    let workspace = session.workspace.clone();
    let mut reader = state.database.acquire_reader().await?;
    let delay_hours = approvals::get_escalation_delay_hours(&mut reader, workspace.id).await?;
    Ok(WorkspacePage {
        session,
        details: WorkspaceDetails {
            name: workspace.name,
            time_zone: workspace.time_zone,
            currency: workspace.currency,
        },
        escalation_delay_hours: delay_hours.to_string(),
        errors: FormErrors::default(),
    })
}

async fn show_workspace(State(state): State<AppState>, session: ConsoleSession) -> PageResult {
    render_page(&load_page(&state, session).await?)
}

async fn submit_mobile_access(
    State(state): State<AppState>,
    session: ConsoleSession,
    PageForm(form): PageForm<MobileAccessForm>,
) -> PageResult {
    commands::set_mobile_access(&state, session.to_origin(), form.mobile_enabled).await?;
    Notice::Saved.redirect_to(PAGE_PATH)
}

async fn submit_details(
    State(state): State<AppState>,
    session: ConsoleSession,
    PageForm(details): PageForm<WorkspaceDetails>,
) -> PageResult {
    let Err(error) = commands::update_details(&state, session.to_origin(), &details).await else {
        return Notice::Saved.redirect_to(PAGE_PATH);
    };
    let page = WorkspacePage { details, errors: error.into(), ..load_page(&state, session).await? };
    page.errors.render_page(&page)
}

async fn submit_escalation_delay(
    State(state): State<AppState>,
    session: ConsoleSession,
    PageForm(EscalationForm { escalation_delay_hours }): PageForm<EscalationForm>,
) -> PageResult {
    // Text that is no whole number becomes 0, which the command refuses with the valid range.
    let hours = escalation_delay_hours.trim().parse().unwrap_or(0);
    let Err(error) =
        approvals::set_escalation_delay_hours(&state, session.to_origin(), hours).await
    else {
        return Notice::Saved.redirect_to(PAGE_PATH);
    };
    let page = load_page(&state, session).await?;
    let page = WorkspacePage { escalation_delay_hours, errors: error.into(), ..page };
    page.errors.render_page(&page)
}
