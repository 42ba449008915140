mod events;
mod reads;
mod writes;

pub use events::*;
pub use reads::*;
pub use writes::*;
