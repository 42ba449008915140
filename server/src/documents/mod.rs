// SCAFFOLD
pub fn build_router() -> utoipa_axum::router::OpenApiRouter<crate::state::AppState> {
    Default::default()
}
// SCAFFOLD
pub async fn list_viewer_ids(
    _: &mut sqlx::SqliteConnection,
    _: uuid::Uuid,
) -> sqlx::Result<Vec<uuid::Uuid>> {
    Ok(Vec::new())
}
