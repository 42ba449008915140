mod backup;
mod browser;
mod command_line;
mod deactivation;
mod import;
mod invitations;
mod mfa;
mod people;
mod request_types;
mod settings;
mod sign_in;

use countersign::people::{Person, Roster};
use serde_json::Value;

use self::browser::{Browser, PageResponse};
use crate::support::{DOMAIN, TestApp, TestClient};

async fn load_roster(app: &TestApp) -> Roster {
    let mut reader = app.get_state().database.acquire_reader().await.unwrap();
    Roster::load(&mut reader, app.workspace_id).await.unwrap()
}

async fn find_person(app: &TestApp, email: &str) -> Option<Person> {
    load_roster(app).await.find_person(email).cloned()
}

fn build_email(name: &str) -> String {
    format!("{name}@{DOMAIN}")
}

fn build_member_path(member: &TestClient, suffix: &str) -> String {
    format!("/console/people/{}{suffix}", member.user_id)
}

async fn get_profile(member: &TestClient) -> Value {
    member.get("/me").await.expect_success()["user"].clone()
}

async fn get_latest_audit_entry(app: &TestApp) -> Value {
    app.auditor.list("/audit?limit=1").await.remove(0)
}
