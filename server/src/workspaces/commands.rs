use std::collections::BTreeMap;

use chrono_tz::Tz;
use serde::Deserialize;
use uuid::Uuid;

use super::model::Workspace;
use super::queries;
use crate::audit::NewAuditEntry;
use crate::database::{Origin, WriteTransaction};
use crate::error::{ApiError, ApiResult};
use crate::money::validate_currency;
use crate::realtime::Room;
use crate::records::RecordType;
use crate::routines;
use crate::state::AppState;
use crate::text::{describe_length_violation, normalize_domain};

pub struct NewWorkspace {
    pub domain: String,
    pub name: String,
    pub plan: String,
    pub time_zone: Tz,
    pub currency: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct WorkspaceDetails {
    pub name: String,
    pub time_zone: String,
    pub currency: String,
}

/// Creates a workspace with no members, and mobile access off.
pub async fn create_workspace(state: &AppState, input: NewWorkspace) -> ApiResult<Workspace> {
    let workspace = Workspace {
        id: Uuid::now_v7(),
        domain: normalize_domain(&input.domain),
        name: input.name.trim().to_owned(),
        plan: input.plan,
        mobile_enabled: false,
        time_zone: input.time_zone.name().to_owned(),
        currency: input.currency.trim().to_uppercase(),
    };
    validate_workspace(&workspace)?;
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

pub async fn update_details(
    state: &AppState,
    origin: Origin,
    details: &WorkspaceDetails,
) -> ApiResult<()> {
    let mut transaction = WriteTransaction::begin(state, origin).await?;
    let before = queries::get_workspace(&mut transaction, origin.workspace_id).await?;
    let after = Workspace {
        name: details.name.trim().to_owned(),
        time_zone: details.time_zone.clone(),
        currency: details.currency.trim().to_uppercase(),
        ..before.clone()
    };
    validate_workspace(&after)?;
    queries::update_details(&mut transaction, &after).await?;
    if after.time_zone != before.time_zone {
        routines::reschedule_routines(&mut transaction).await?;
    }
    let audit_entry = NewAuditEntry::new(RecordType::Workspace.with_id(after.id), "updated")
        .with_label(&after.name)
        .with_change("name", before.name, after.name)
        .with_change("timeZone", before.time_zone, after.time_zone)
        .with_change("currency", before.currency, after.currency);
    transaction.commit(audit_entry).await
}

fn validate_workspace(workspace: &Workspace) -> ApiResult<()> {
    let is_domain_character =
        |character: char| character.is_alphanumeric() || ".-_".contains(character);
    let domain_error = match workspace.domain.chars().all(is_domain_character) {
        true => describe_length_violation(&workspace.domain, 1..=200),
        false => Some("Use letters, digits, dots and hyphens, such as acme.example.".to_owned()),
    };
    let field_errors: BTreeMap<String, String> = [
        ("domain", domain_error),
        ("name", describe_length_violation(&workspace.name, 1..=200)),
        ("timeZone", workspace.time_zone.parse::<Tz>().err().map(|_| "Choose a time zone.".into())),
        (
            "currency",
            validate_currency(&workspace.currency, &()).err().map(|error| error.to_string()),
        ),
    ]
    .into_iter()
    .filter_map(|(field, message)| Some((field.to_owned(), message?)))
    .collect();
    if !field_errors.is_empty() {
        return Err(ApiError::invalid_fields(field_errors));
    }
    Ok(())
}
