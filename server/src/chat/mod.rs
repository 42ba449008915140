//! Chat: channels and direct conversations, their messages and read state.

mod commands;
mod detail;
mod input;
mod mentions;
mod model;
mod queries;
mod routes;

pub use detail::require_visible_message;
pub use queries::{list_member_ids, list_message_viewer_ids};
pub use routes::build_router;
