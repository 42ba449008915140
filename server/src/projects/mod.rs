//! Projects: a named group of tasks and documents, with an owner and a status.

mod commands;
mod detail;
mod model;
mod policy;
mod queries;
mod routes;

pub use policy::{can_manage_owner, require_manageable_owner, require_selectable_project};
pub use queries::list_viewer_ids;
pub use routes::build_router;
