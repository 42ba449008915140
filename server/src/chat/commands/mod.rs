//! An audit entry of these commands holds only ids and the action: auditors are not members.

mod create;
mod membership;
mod read;
mod send;

pub use create::create_conversation;
pub use membership::{add_members, leave_channel};
pub use read::mark_read;
pub use send::send_message;
