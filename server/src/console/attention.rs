//! The home page: what only an admin can put right.

use askama::Template;
use axum::Router;
use axum::extract::State;
use axum::routing::get;

use super::labels;
use super::session::ConsoleSession;
use crate::delivery::{self, Channel, FailingDeliveries};
use crate::members::Role;
use crate::pages::{PageResult, render_page};
use crate::people::{Person, PersonStatus, Roster};
use crate::state::AppState;
use crate::{approvals, requests};

const VISIBLE_ROW_COUNT: usize = 25;

pub fn build_router() -> Router<AppState> {
    Router::new().route("/console", get(show_attention))
}

#[derive(Template)]
#[template(path = "console/attention.html")]
struct AttentionPage<'a> {
    session: ConsoleSession,
    is_only_person: bool,
    approval_titles: Vec<String>,
    request_titles: Vec<String>,
    people_without_manager: Vec<&'a Person>,
    failing_deliveries: Vec<FailingDeliveries>,
}

impl AttentionPage<'_> {
    fn count_failing_deliveries(&self) -> i64 {
        self.failing_deliveries.iter().map(|failure| failure.delivery_count).sum()
    }
}

async fn show_attention(State(state): State<AppState>, session: ConsoleSession) -> PageResult {
    let workspace_id = session.workspace.id;
    let mut reader = state.database.acquire_reader().await?;
    let roster = Roster::load(&mut reader, workspace_id).await?;
    render_page(&AttentionPage {
        session,
        is_only_person: roster.list_people(|_| true).len() == 1,
        approval_titles: approvals::list_unactionable_titles(&mut reader, workspace_id).await?,
        request_titles: requests::list_unactionable_titles(&mut reader, workspace_id).await?,
        // Alerts for a person without a manager go to the admins, so an admin needs none.
        people_without_manager: roster.list_people(|person| {
            person.status == PersonStatus::Active
                && person.position.role != Role::Admin
                && person.position.manager_email.is_none()
        }),
        failing_deliveries: delivery::list_failing_deliveries(&mut reader, workspace_id).await?,
    })
}
