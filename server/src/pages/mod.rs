//! What the server-rendered pages share: rendering, security headers, forms and static assets.

mod assets;
mod forms;
mod responses;
mod security;

pub use assets::build_page_router;
pub use forms::{FormErrors, PageForm, PageId};
pub use responses::{PageError, PageResult, render_page};
pub use security::protect_pages;
