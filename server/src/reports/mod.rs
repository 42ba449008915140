// SCAFFOLD
pub fn build_router() -> utoipa_axum::router::OpenApiRouter<crate::state::AppState> {
    Default::default()
}
