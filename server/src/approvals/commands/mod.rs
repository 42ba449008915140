mod comment;
mod create;
mod decide;
mod escalate;
mod guards;
mod transition;
mod withdraw;

pub use comment::add_comment;
pub use create::create_approval;
pub use decide::decide_approval;
pub use escalate::escalate_approval;
pub use withdraw::withdraw_approval;
