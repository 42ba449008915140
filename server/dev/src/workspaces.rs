//! Creates a populated workspace in one call, through the server's own commands.

use std::collections::HashMap;

use chrono_tz::Tz;
use countersign::auth::passwords::hash_password;
use countersign::database::{Origin, WriteTransaction};
use countersign::error::{ApiError, ApiResult};
use countersign::members::Role;
use countersign::members::commands::{NewMembership, NewUser, add_member, find_or_create_user};
use countersign::state::AppState;
use countersign::workspaces::commands::{self, NewWorkspace};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::account_fixture::AccountFixture;
use crate::request_fixture::RequestFixture;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct WorkspaceFixture {
    domain: String,
    name: String,
    mobile_enabled: Option<bool>,
    time_zone: Option<Tz>,
    members: Vec<MemberFixture>,
    #[serde(flatten)]
    account: AccountFixture,
    #[serde(flatten)]
    requests: RequestFixture,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct MemberFixture {
    email: String,
    name: String,
    password: String,
    role: Role,
    title: Option<String>,
    team: Option<String>,
    manager_email: Option<String>,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct CreatedWorkspace {
    pub id: Uuid,
    pub members: Vec<CreatedMember>,
    pub request_types: Vec<serde_json::Value>,
}

#[derive(Serialize)]
pub struct CreatedMember {
    pub id: Uuid,
    pub email: String,
}

pub async fn create_workspace(
    state: &AppState,
    fixture: WorkspaceFixture,
) -> ApiResult<CreatedWorkspace> {
    let new_workspace = NewWorkspace {
        domain: fixture.domain,
        name: fixture.name,
        plan: "Development".to_owned(),
        time_zone: fixture.time_zone.unwrap_or(Tz::UTC),
        currency: "USD".to_owned(),
    };
    let id = commands::create_workspace(state, new_workspace).await?.id;
    let origin = Origin::system(id);
    let members = add_members(state, origin, fixture.members).await?;
    if fixture.mobile_enabled.unwrap_or(true) {
        commands::set_mobile_access(state, origin, true).await?;
    }
    fixture.account.apply(state, origin).await?;
    let request_types = fixture.requests.apply(state, origin).await?;
    Ok(CreatedWorkspace { id, members, request_types })
}

async fn add_members(
    state: &AppState,
    origin: Origin,
    fixtures: Vec<MemberFixture>,
) -> ApiResult<Vec<CreatedMember>> {
    let mut hashes_by_password = HashMap::new();
    for fixture in &fixtures {
        if !hashes_by_password.contains_key(&fixture.password) {
            hashes_by_password
                .insert(&fixture.password, hash_password(fixture.password.clone()).await?);
        }
    }

    let mut transaction = WriteTransaction::begin(state, origin).await?;
    let mut members = Vec::new();
    for fixture in &fixtures {
        let user = NewUser {
            email: fixture.email.clone(),
            name: fixture.name.clone(),
            title: fixture.title.clone(),
            password_hash: hashes_by_password.get(&fixture.password).cloned(),
            is_email_verified: true,
        };
        let id = find_or_create_user(&mut transaction, user).await?;
        members.push(CreatedMember { id, email: fixture.email.clone() });
    }
    for (fixture, member) in fixtures.iter().zip(&members) {
        let manager_id = fixture
            .manager_email
            .as_deref()
            .map(|email| get_member_id(&members, email))
            .transpose()?;
        let team = fixture.team.clone().filter(|team| !team.is_empty());
        add_member(
            &mut transaction,
            NewMembership { user_id: member.id, role: fixture.role, team, manager_id },
        )
        .await?;
    }
    transaction.commit_without_audit_entry().await?;
    Ok(members)
}

fn get_member_id(members: &[CreatedMember], email: &str) -> ApiResult<Uuid> {
    let member = members.iter().find(|member| member.email == email);
    member.map(|member| member.id).ok_or_else(|| {
        ApiError::invalid_field("managerEmail", format!("{email} is not in members"))
    })
}
