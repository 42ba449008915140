//! API tests: the real router on loopback, a temporary SQLite file and a frozen clock.

mod absences;
mod account;
mod approvals;
mod attachments;
mod audit;
mod auth;
mod authorization;
mod chat;
mod console;
mod delivery;
mod documents;
mod inbox;
mod input;
mod members;
mod projects;
mod realtime;
mod reports;
mod requests;
mod routines;
mod search;
mod storage;
mod support;
mod tasks;
mod write_transaction;
