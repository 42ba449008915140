//! What people change about their own account: profile, password and signed-in devices.

mod model;
mod pages;
mod password;
mod profile;
mod queries;
mod routes;

pub use pages::build_page_router;
pub use password::{create_password_reset_link, request_password_reset};
pub use routes::build_router;
