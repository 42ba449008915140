// SCAFFOLD
#[derive(serde::Deserialize)]
pub struct RequestFixture {}
impl RequestFixture {
    pub async fn apply(
        self,
        _: &countersign::state::AppState,
        _: countersign::database::Origin,
    ) -> countersign::error::ApiResult<Vec<serde_json::Value>> {
        Ok(Vec::new())
    }
}
