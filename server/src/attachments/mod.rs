// SCAFFOLD
pub fn build_router() -> utoipa_axum::router::OpenApiRouter<crate::state::AppState> {
    Default::default()
}
// SCAFFOLD
pub async fn run_due_jobs(_: &crate::state::AppState) -> crate::error::ApiResult<()> {
    Ok(())
}
