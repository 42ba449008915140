//! Service requests: a form of a workspace-defined type, handled by a team within an SLA.

mod commands;
mod detail;
mod input;
mod lists;
mod model;
mod notifications;
mod policy;
mod queries;
mod routes;
mod sla_alerts;
mod types;

pub use commands::hand_over_open_work;
pub use model::RequestStatus;
pub use queries::{list_open_work_titles, list_unactionable_titles, list_viewer_ids};
pub use routes::build_router;
pub use sla_alerts::run_due_jobs;
pub use types::{
    FieldDefinition, FieldType, RequestType, RequestTypeInput, create_request_type,
    get_request_type, list_request_types, update_request_type,
};
