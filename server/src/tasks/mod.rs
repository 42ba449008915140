//! Tasks: work with one assignee and an optional due time, its comments and its history.

mod commands;
mod detail;
mod history;
mod input;
mod model;
mod policy;
mod queries;
mod routes;

pub use commands::{RoutineTask, create_routine_task, hand_over_open_work};
pub use model::{TaskPriority, TaskStatus};
pub use queries::{list_open_work_titles, list_viewer_ids};
pub use routes::build_router;
