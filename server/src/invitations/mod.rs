//! Single-use, expiring links through which people join a workspace.

mod acceptance;
mod commands;
mod links;
mod model;
mod page;
mod queries;

pub use acceptance::accept_invitation_by_sso;
pub use commands::{
    create_invitation, export_links, renew_expired_invitations, renew_invitation, revoke_invitation,
};
pub use links::{LinkChannel, build_link};
pub use model::Invitation;
pub use page::build_page_router;
pub use queries::{get_invitation, list_invitations, update_position};
