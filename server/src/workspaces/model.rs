use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Workspace {
    pub id: Uuid,
    pub domain: String,
    pub name: String,
    pub plan: String,
    pub mobile_enabled: bool,
    /// IANA name.
    pub time_zone: String,
    /// ISO 4217 code; the default for new amounts.
    pub currency: String,
}
