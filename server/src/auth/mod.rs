//! Sign-in, sessions, and the `Actor` of a request.

mod actor;
pub mod passwords;
mod queries;
mod routes;
pub mod sessions;
pub mod sign_in;
pub mod tokens;

pub use actor::{Actor, authenticate_access_token};
pub use routes::build_router;
pub use sessions::run_due_jobs;
// SCAFFOLD
pub struct AuthResources {}
impl AuthResources {
    pub fn load(_: &crate::config::Settings) -> anyhow::Result<Self> {
        Ok(Self {})
    }
}
