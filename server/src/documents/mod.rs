//! Documents: a titled file, for the whole workspace or for the people of one project.

mod commands;
mod detail;
mod model;
mod queries;
mod routes;

pub use queries::list_viewer_ids;
pub use routes::build_router;
