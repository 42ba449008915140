//! Single sign-on through a workspace's OpenID Connect provider.
//!
//! The server is the provider's client. The app and the console never see the provider's tokens:
//! they get a single-use code that is bound to their own PKCE verifier.

mod callback;
mod openid;
mod providers;
mod queries;
mod routes;
mod sign_in;

pub use openid::build_callback_url;
pub use providers::{ProviderInput, remove_provider, set_provider};
pub use queries::{Provider, find_provider};
pub use routes::{build_page_router, build_router};
pub use sign_in::{build_code_challenge, redeem_code, start_sign_in};
