//! Routines: recurring work. Each run of a routine's schedule creates one task.

mod commands;
mod detail;
mod handover;
mod model;
mod queries;
mod routes;
mod runs;
mod schedule;

pub use handover::{hand_over_open_work, list_open_work_titles};
pub use queries::list_viewer_ids;
pub use routes::build_router;
pub use runs::{reschedule_routines, run_due_jobs};
