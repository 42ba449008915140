mod comment;
mod create;
mod delete;
mod guards;
mod notifications;
mod transition;
mod update;

pub use comment::add_comment;
pub use create::{RoutineTask, create_routine_task, create_task};
pub use delete::delete_task;
pub use update::{hand_over_open_work, update_task};
