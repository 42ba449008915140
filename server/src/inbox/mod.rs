//! What needs a person now: one item per target, showing its most urgent unresolved cause.

mod commands;
mod model;
mod notifications;
mod queries;
mod routes;
mod urgent_mail;

pub use commands::{mark_target_read, run_due_jobs};
pub use model::{InboxCause, InboxReason, InboxTarget};
pub use notifications::{
    notify_users, notify_users_including_actor, resolve_causes, resolve_target, update_target,
};
pub use routes::build_router;
