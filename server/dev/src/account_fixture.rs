// SCAFFOLD
#[derive(serde::Deserialize)]
pub struct AccountFixture {}
impl AccountFixture {
    pub async fn apply(
        self,
        _: &countersign::state::AppState,
        _: countersign::database::Origin,
    ) -> countersign::error::ApiResult<()> {
        Ok(())
    }
}
