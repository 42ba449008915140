//! Multi-factor authentication: an authenticator app (TOTP) and single-use recovery codes.

mod codes;
mod enrollment;
mod queries;
mod routes;
mod verification;

pub use enrollment::{enable_with_secret, reset_mfa};
pub use queries::{count_recovery_codes, is_enabled};
pub use routes::build_router;
pub use verification::consume_code;
