//! The Countersign server: JSON API, realtime events and scheduled jobs over one SQLite database.

pub mod approvals;
pub mod audit;
pub mod auth;
pub mod clock;
pub mod config;
pub mod database;
pub mod error;
pub mod extract;
pub mod inbox;
pub mod jobs;
pub mod keys;
pub mod members;
pub mod money;
pub mod openapi;
pub mod pagination;
pub mod realtime;
pub mod records;
pub mod router;
pub mod server;
pub mod state;
pub mod text;
pub mod timestamp;
pub mod workspaces;
