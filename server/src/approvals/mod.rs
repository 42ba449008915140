//! Approvals: a request for a decision by one to five approvers in order, and its trail.

mod commands;
mod detail;
mod input;
mod model;
mod policy;
mod queries;
mod routes;

pub use queries::list_viewer_ids;
pub use routes::build_router;
// SCAFFOLD
pub async fn run_due_jobs(_: &crate::state::AppState) -> crate::error::ApiResult<()> {
    Ok(())
}
