//! The admins' web console: server-rendered pages over the same commands as the API.

mod attention;
mod deactivation;
mod import;
mod invitation;
mod labels;
mod member;
mod people_list;
mod position_form;
mod request_type_form;
mod request_types;
mod session;
mod sign_in;
mod sign_in_limit;
mod single_sign_on;
mod working_hours;
mod workspace;

use axum::Router;
use axum::response::Redirect;
use axum::routing::{any, get};
use ipnet::IpNet;

pub use sign_in_limit::limit_sign_ins_by_address;

use crate::error::ApiError;
use crate::pages::{PageError, protect_pages};
use crate::state::AppState;

#[derive(Clone, clap::Args)]
pub struct ConsoleSettings {
    /// Comma-separated addresses or networks of the proxies whose X-Forwarded-For is believed.
    #[arg(
        long,
        global = true,
        env = "COUNTERSIGN_TRUSTED_PROXIES",
        value_delimiter = ',',
        value_parser = sign_in_limit::parse_network,
        default_value = "127.0.0.1,::1"
    )]
    pub trusted_proxies: Vec<IpNet>,
}

pub fn build_page_router() -> Router<AppState> {
    let router = Router::new()
        .route("/", get(redirect_to_console))
        .route("/console/", get(redirect_to_console))
        .route("/console/{*path}", any(reject_unknown_page))
        .merge(attention::build_router())
        .merge(deactivation::build_router())
        .merge(import::build_router())
        .merge(invitation::build_router())
        .merge(member::build_router())
        .merge(people_list::build_router())
        .merge(request_types::build_router())
        .merge(sign_in::build_router())
        .merge(single_sign_on::build_router())
        .merge(working_hours::build_router())
        .merge(workspace::build_router());
    protect_pages(router)
}

async fn redirect_to_console() -> Redirect {
    Redirect::to("/console")
}

async fn reject_unknown_page() -> PageError {
    ApiError::not_found("no console page has this path").into()
}
