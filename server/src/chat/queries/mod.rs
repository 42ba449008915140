mod conversations;
mod members;
mod messages;

pub use conversations::*;
pub use members::*;
pub use messages::*;
