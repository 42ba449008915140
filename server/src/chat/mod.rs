// SCAFFOLD
pub fn build_router() -> utoipa_axum::router::OpenApiRouter<crate::state::AppState> {
    Default::default()
}
// SCAFFOLD
pub async fn list_member_ids(
    _: &mut sqlx::SqliteConnection,
    _: uuid::Uuid,
) -> sqlx::Result<Vec<uuid::Uuid>> {
    Ok(Vec::new())
}
// SCAFFOLD
pub async fn list_message_viewer_ids(
    _: &mut sqlx::SqliteConnection,
    _: uuid::Uuid,
) -> sqlx::Result<Vec<uuid::Uuid>> {
    Ok(Vec::new())
}
