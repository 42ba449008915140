//! Administration of a workspace's people: their positions, import and deactivation.

mod commands;
mod deactivation;
pub mod import;
mod model;
mod plan;
mod queries;
mod roster;

pub use commands::{invite_person, move_direct_reports, reset_member_mfa, update_member};
pub use deactivation::{OpenWork, deactivate_member, list_open_work, reactivate_member};
pub use model::{Person, PersonInput, PersonStatus, Position, get_variant_name};
pub use plan::{Change, Plan, describe_last_admin};
pub use queries::{get_permissions, has_other_workspace, link_reports_to_manager, update_position};
pub use roster::Roster;
