use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::Device;
use crate::text::Title;
use crate::timestamp::Timestamp;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccountSecurity {
    /// False for an account that has only signed in through SSO.
    pub has_password: bool,
    pub minimum_password_length: usize,
    pub is_mfa_enabled: bool,
    /// The number of unused recovery codes.
    pub recovery_code_count: i64,
}

/// One sign-in, with every workspace that it opened.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignedInDevice {
    pub id: Uuid,
    pub device: Device,
    #[schema(required)]
    pub name: Option<String>,
    /// The caller's own sign-in.
    pub is_current: bool,
    pub signed_in_at: Timestamp,
    /// When the device last refreshed its tokens, which it does every 15 minutes while in use.
    pub last_used_at: Timestamp,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct ProfileInput {
    #[garde(dive)]
    pub name: Title,
    /// Null removes the title.
    #[garde(dive)]
    pub title: Option<Title>,
    /// An image that the caller uploaded, or the current photo. Null removes the photo.
    #[garde(skip)]
    pub photo_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct PasswordChangeInput {
    /// Required where the account has a password.
    pub current_password: Option<String>,
    pub new_password: String,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct PasswordResetInput {
    #[garde(dive)]
    pub email: Title,
}
