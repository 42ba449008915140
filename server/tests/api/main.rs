//! API tests: the real router on loopback, a temporary SQLite file and a frozen clock.

mod approvals;
mod audit;
mod auth;
mod authorization;
mod inbox;
mod input;
mod members;
mod realtime;
mod support;
mod write_transaction;
