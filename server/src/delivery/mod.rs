// SCAFFOLD
pub fn build_router() -> utoipa_axum::router::OpenApiRouter<crate::state::AppState> {
    Default::default()
}
// SCAFFOLD
#[derive(Clone, clap::Args)]
pub struct DeliverySettings {}
// SCAFFOLD
#[derive(Default)]
pub struct Senders {}
impl Senders {
    pub fn from_settings(_: &DeliverySettings) -> anyhow::Result<Self> {
        Ok(Self {})
    }
}
pub async fn deliver_due_pushes(_: &crate::state::AppState) -> crate::error::ApiResult<()> {
    Ok(())
}
pub async fn deliver_due_mail(_: &crate::state::AppState) -> crate::error::ApiResult<()> {
    Ok(())
}
