//! The people of a workspace: roles, permissions and the directory.

pub mod commands;
mod model;
mod permissions;
mod queries;
mod routes;

pub use model::Member;
pub use permissions::{Permission, PermissionSet, Role};
pub use queries::{find_member, is_team_member, list_responsible_manager_ids, list_workspace_ids};
pub use routes::build_router;
