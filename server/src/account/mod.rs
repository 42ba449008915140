// SCAFFOLD
pub fn build_router() -> utoipa_axum::router::OpenApiRouter<crate::state::AppState> {
    Default::default()
}
// SCAFFOLD
pub fn build_page_router() -> axum::Router<crate::state::AppState> {
    axum::Router::new()
}
