//! Workspaces and their settings.

pub mod commands;
mod model;
mod queries;

pub use model::Workspace;
pub use queries::{get_workspace, get_workspace_by_domain, list_workspaces};
