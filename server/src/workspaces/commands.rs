use chrono_tz::Tz;
use uuid::Uuid;

use super::model::Workspace;
use super::queries;
use crate::audit::NewAuditEntry;
use crate::database::{Origin, WriteTransaction};
use crate::error::{ApiError, ApiResult};
use crate::realtime::Room;
use crate::records::RecordType;
use crate::state::AppState;
use crate::text::normalize_domain;

pub struct NewWorkspace {
    pub domain: String,
    pub name: String,
    pub plan: String,
    pub time_zone: Tz,
    pub currency: String,
}

/// Creates a workspace with no members, and mobile access off.
pub async fn create_workspace(state: &AppState, input: NewWorkspace) -> ApiResult<Workspace> {
    let workspace = Workspace {
        id: Uuid::now_v7(),
        domain: normalize_domain(&input.domain),
        name: input.name,
        plan: input.plan,
        mobile_enabled: false,
        time_zone: input.time_zone.name().to_owned(),
        currency: input.currency,
    };
    let mut transaction = WriteTransaction::begin(state, Origin::system(workspace.id)).await?;
    if queries::find_workspace_by_domain(&mut transaction, &workspace.domain).await?.is_some() {
        return Err(ApiError::invalid_field("domain", "A workspace already has this domain."));
    }
    let now = transaction.now;
    queries::insert_workspace(&mut transaction, &workspace, now).await?;
    let audit_entry = NewAuditEntry::new(RecordType::Workspace.with_id(workspace.id), "created")
        .with_label(&workspace.name)
        .with_value("domain", &workspace.domain);
    transaction.commit(audit_entry).await?;
    Ok(workspace)
}

pub async fn set_mobile_access(
    state: &AppState,
    origin: Origin,
    mobile_enabled: bool,
) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state, origin).await?;
    let workspace = queries::get_workspace(&mut transaction, origin.workspace_id).await?;
    queries::update_mobile_enabled(&mut transaction, workspace.id, mobile_enabled).await?;
    if !mobile_enabled {
        transaction.disconnect_sockets(Room::Workspace(workspace.id));
    }
    let audit_entry = NewAuditEntry::new(RecordType::Workspace.with_id(workspace.id), "updated")
        .with_label(workspace.name)
        .with_change("mobileEnabled", workspace.mobile_enabled, mobile_enabled);
    transaction.commit(audit_entry).await
}
