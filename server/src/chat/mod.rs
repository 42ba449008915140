//! Chat: channels and direct conversations, their messages and read state.

mod commands;
mod detail;
mod input;
mod linked_records;
mod mentions;
mod model;
mod queries;
mod routes;

pub use detail::require_visible_message;
pub use linked_records::find_source_message_id;
pub use queries::{list_member_ids, list_message_viewer_ids};
pub use routes::build_router;
