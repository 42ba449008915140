//! Reports, computed on request from live records.

mod compute;
mod exports;
mod model;
mod queries;
mod routes;
mod scope;

pub use routes::build_router;
