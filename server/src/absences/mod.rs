//! An approver's time away, during which a delegate receives their approvals.

mod commands;
mod model;
mod queries;
mod routes;

pub use commands::{find_present_delegate, run_due_jobs};
pub use routes::build_router;
