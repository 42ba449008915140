mod access;
mod events;
mod reads;
mod writes;

pub use access::*;
pub use events::*;
pub use reads::*;
pub use writes::*;
