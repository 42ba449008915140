//! Sign-in, sessions, and the `Actor` of a request.

mod actor;
mod credentials;
mod encryption;
pub mod passwords;
mod queries;
mod resources;
mod routes;
pub mod sessions;
mod sign_in;
pub mod tokens;
pub mod web_sessions;

pub use actor::{Actor, authenticate_access_token};
pub use credentials::{
    Credentials, confirm_current_password, verify_account_password, verify_credentials,
};
pub use queries::{
    Account, delete_sign_in_failures, find_account_by_email, find_member_account, get_account,
    list_memberships,
};
pub use resources::AuthResources;
pub use routes::build_router;
pub use sessions::run_due_jobs;
pub use sign_in::{
    SignIn, SignInResult, SignInStep, finish_mobile_sign_in, get_next_step, verify_mfa_code,
};
