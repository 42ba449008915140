// SCAFFOLD
pub fn build_page_router() -> axum::Router<crate::state::AppState> {
    axum::Router::new()
}
// SCAFFOLD
#[derive(Clone, clap::Args)]
pub struct ConsoleSettings {}
