use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::attachments::Attachment;
use crate::text::{ClientId, Title};
use crate::timestamp::Timestamp;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Document {
    pub id: Uuid,
    pub title: String,
    pub attachment_id: Uuid,
    pub file_name: String,
    pub bytes: i64,
    /// Null for a document of the whole workspace.
    #[schema(required)]
    pub project_id: Option<Uuid>,
    #[schema(required)]
    pub project_name: Option<String>,
    #[serde(skip)]
    pub project_owner_id: Option<Uuid>,
    pub creator_id: Uuid,
    pub creator_name: String,
    pub version: i64,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
}

#[derive(Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DocumentAction {
    Edit,
    Delete,
    OpenProject,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DocumentDetail {
    #[serde(flatten)]
    pub document: Document,
    pub attachment: Attachment,
    pub allowed_actions: Vec<DocumentAction>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct DocumentInput {
    #[garde(dive)]
    pub client_id: ClientId,
    /// Required to update.
    pub version: Option<i64>,
    #[garde(dive)]
    pub title: Title,
    /// An upload of the caller, or the document's current attachment.
    pub attachment_id: Uuid,
    /// Without one, the whole workspace may read the document.
    pub project_id: Option<Uuid>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct DocumentFilter {
    pub project_id: Option<Uuid>,
}
