//! Full-text search over FTS5.

mod index;
mod normalization;

pub use index::{index_message, index_record, remove_record};
// SCAFFOLD
pub fn build_router() -> utoipa_axum::router::OpenApiRouter<crate::state::AppState> {
    Default::default()
}
