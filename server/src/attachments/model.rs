use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::timestamp::Timestamp;

/// How long an upload that no record holds is kept.
pub const UNATTACHED_LIFETIME: TimeDelta = TimeDelta::weeks(1);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum AttachmentKind {
    File,
    Image,
    Voice,
}

#[derive(Clone, Debug, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Attachment {
    pub id: Uuid,
    pub kind: AttachmentKind,
    pub file_name: String,
    /// Determined by the server from the extension and the content.
    pub mime: String,
    pub bytes: i64,
    /// Set for a voice note.
    #[schema(required)]
    pub duration_sec: Option<i64>,
    /// Of the content, in hexadecimal.
    pub sha256: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DownloadLink {
    /// Needs no `Authorization` header.
    pub url: String,
    /// `url` without the server's public URL.
    pub path: String,
    pub expires_at: Timestamp,
}
