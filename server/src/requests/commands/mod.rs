mod assign;
mod change;
mod comment;
mod create;
mod guards;
mod transition;

pub use assign::{assign_request, hand_over_open_work};
pub use comment::add_comment;
pub use create::create_request;
pub use transition::transition_request;
