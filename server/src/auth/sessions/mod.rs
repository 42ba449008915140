//! Sessions. A sign-in has one for each workspace that it opened, and they end together.

mod issuance;
mod revocation;

pub use issuance::{TokenPair, start_session};
pub(super) use issuance::{
    record_sign_in, refresh_session, start_mobile_session, switch_workspace,
};
pub(super) use revocation::sign_out;
pub use revocation::{
    end_member_sessions, end_other_sessions, end_outdated_sso_sessions, end_sign_in, run_due_jobs,
};
