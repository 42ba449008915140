//! The append-only, hash-chained record of every change.

pub mod chain;
mod export;
mod model;
mod queries;
mod routes;

pub use chain::append_entry;
pub use model::NewAuditEntry;
pub use routes::build_router;
