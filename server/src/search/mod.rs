//! Full-text search over FTS5.

mod highlight;
mod index;
mod model;
mod normalization;
mod queries;
mod results;
mod routes;
mod search_query;

pub use index::{index_message, index_record, remove_record};
pub use routes::build_router;
