//! Approvals: a request for a decision by one to five approvers in order, and its trail.

mod commands;
mod detail;
mod escalation_delay;
mod input;
mod jobs;
mod model;
mod policy;
mod queries;
mod routes;
mod sla_alerts;
mod trail;

pub use commands::{delegate_open_approvals, hand_over_open_work, require_approver};
pub use escalation_delay::set_escalation_delay_hours;
pub use jobs::run_due_jobs;
pub use model::ApprovalStatus;
pub use queries::{
    get_escalation_delay_hours, list_open_work_titles, list_unactionable_titles, list_viewer_ids,
};
pub use routes::build_router;

/// How many approvals a job changes in one transaction, during which other writes wait.
const BATCH_SIZE: u16 = 50;
