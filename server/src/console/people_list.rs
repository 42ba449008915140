use askama::Template;
use axum::Router;
use axum::extract::State;
use axum::routing::get;
use serde::{Deserialize, Serialize};

use super::labels;
use super::session::ConsoleSession;
use crate::error::ApiResult;
use crate::extract::QueryParameters;
use crate::invitations;
use crate::pages::{PageResult, render_page};
use crate::people::{Person, PersonStatus, Roster, get_variant_name};
use crate::state::AppState;

pub const INVITED_LIST_PATH: &str = "/console/people?status=invited";

const PAGE_SIZE: usize = 50;
const TABS: [(PersonStatus, &str); 3] = [
    (PersonStatus::Active, "Active"),
    (PersonStatus::Invited, "Invited"),
    (PersonStatus::Deactivated, "Deactivated"),
];

pub fn build_router() -> Router<AppState> {
    Router::new().route("/console/people", get(show_people))
}

#[derive(Clone, Default, Deserialize, Serialize)]
#[serde(default)]
struct ListParameters {
    status: PersonStatus,
    query: String,
    offset: usize,
}

impl ListParameters {
    fn build_path(&self, status: PersonStatus, offset: usize) -> String {
        let parameters = Self { status, offset, ..self.clone() };
        format!("/console/people?{}", serde_urlencoded::to_string(parameters).unwrap_or_default())
    }
}

struct Tab {
    label: &'static str,
    path: String,
    person_count: usize,
    is_current: bool,
}

#[derive(Template)]
#[template(path = "console/people.html")]
struct PeoplePage<'a> {
    session: ConsoleSession,
    roster: &'a Roster,
    parameters: &'a ListParameters,
    status_name: String,
    tabs: Vec<Tab>,
    people: Vec<&'a Person>,
    previous_path: Option<String>,
    next_path: Option<String>,
    can_export_links: bool,
    expired_invitation_count: usize,
}

async fn show_people(
    State(state): State<AppState>,
    session: ConsoleSession,
    parameters: ApiResult<QueryParameters<ListParameters>>,
) -> PageResult {
    let QueryParameters(parameters) = parameters?;
    let ListParameters { status, offset, .. } = parameters;
    let mut reader = state.database.acquire_reader().await?;
    let roster = Roster::load(&mut reader, session.workspace.id).await?;
    let invitations = match status {
        PersonStatus::Invited => {
            invitations::list_invitations(&mut reader, session.workspace.id).await?
        }
        _ => Vec::new(),
    };
    drop(reader);
    let now = state.clock.now();
    let query = parameters.query.trim().to_lowercase();
    let matches = roster.list_people(|person| {
        [Some(&person.name), Some(&person.email), person.position.team.as_ref()]
            .into_iter()
            .flatten()
            .any(|text| text.to_lowercase().contains(&query))
    });
    let select_matches =
        |status| matches.iter().copied().filter(move |person| person.status == status);

    let tabs = TABS.map(|(tab_status, label)| Tab {
        label,
        path: parameters.build_path(tab_status, 0),
        person_count: select_matches(tab_status).count(),
        is_current: tab_status == status,
    });
    let next_offset = offset.saturating_add(PAGE_SIZE);
    render_page(&PeoplePage {
        session,
        roster: &roster,
        parameters: &parameters,
        status_name: get_variant_name(&status),
        tabs: tabs.into(),
        people: select_matches(status).skip(offset).take(PAGE_SIZE).collect(),
        previous_path: (offset > 0)
            .then(|| parameters.build_path(status, offset.saturating_sub(PAGE_SIZE))),
        next_path: select_matches(status)
            .nth(next_offset)
            .map(|_| parameters.build_path(status, next_offset)),
        can_export_links: status == PersonStatus::Invited && !state.senders.can_send_mail(),
        expired_invitation_count: invitations
            .iter()
            .filter(|invitation| invitation.is_expired(now))
            .count(),
    })
}
