use countersign::database::{Device, Origin};
use countersign::people::reset_member_mfa;
use serde_json::json;

use crate::auth::log_in_as_member;
use crate::auth::mfa::{enable_mfa, generate_code, submit_code};
use crate::auth::workspaces::create_second_workspace;
use crate::support::{PASSWORD, TestApp, TestClient, TestResponse};

pub async fn post_with_password(client: &TestClient, path: &str, password: &str) -> TestResponse {
    client.post(&format!("/account/mfa/{path}"), json!({ "currentPassword": password })).await
}

pub async fn enroll(app: &TestApp, client: &TestClient) -> TestResponse {
    let enrollment = post_with_password(client, "enrollment", PASSWORD).await.expect_success();
    let code = generate_code(app, enrollment["secret"].as_str().unwrap());
    client.post("/account/mfa/confirmation", json!({ "code": code })).await
}

async fn is_mfa_required(app: &TestApp) -> bool {
    log_in_as_member(app).await["mfaToken"].is_string()
}

fn get_admin_origin(app: &TestApp) -> Origin {
    Origin { workspace_id: app.workspace_id, user_id: Some(app.admin.user_id), device: Device::Web }
}

#[tokio::test]
async fn confirmed_enrollment_turns_mfa_on_with_ten_recovery_codes() {
    let app = TestApp::start().await;
    let result = enroll(&app, &app.member).await.expect_success();
    assert_eq!(result["recoveryCodes"].as_array().unwrap().len(), 10);
    assert!(is_mfa_required(&app).await);
}

#[tokio::test]
async fn wrong_confirmation_code_leaves_mfa_off() {
    let app = TestApp::start().await;
    post_with_password(&app.member, "enrollment", PASSWORD).await.expect_success();
    let response = app.member.post("/account/mfa/confirmation", json!({ "code": "abc" })).await;
    response.assert_invalid_field("code");
    assert!(!is_mfa_required(&app).await);
}

#[tokio::test]
async fn every_mfa_change_needs_the_current_password() {
    let app = TestApp::start().await;
    for path in ["enrollment", "recovery-codes", "removal"] {
        post_with_password(&app.member, path, "wrong")
            .await
            .assert_invalid_field("currentPassword");
    }
}

#[tokio::test]
async fn new_enrollment_does_not_replace_an_active_secret() {
    let app = TestApp::start().await;
    enable_mfa(&app).await;
    assert_eq!(post_with_password(&app.member, "enrollment", PASSWORD).await.status, 409);
}

#[tokio::test]
async fn new_recovery_codes_replace_the_old_ones() {
    let app = TestApp::start().await;
    let old_codes = enable_mfa(&app).await;
    post_with_password(&app.member, "recovery-codes", PASSWORD).await.expect_success();
    let challenge = log_in_as_member(&app).await;
    assert_eq!(submit_code(&app, &challenge, old_codes[0].as_str().unwrap()).await.status, 401);
}

#[tokio::test]
async fn removal_turns_mfa_off() {
    let app = TestApp::start().await;
    enable_mfa(&app).await;
    post_with_password(&app.member, "removal", PASSWORD).await.expect_success();
    assert!(!is_mfa_required(&app).await);
}

#[tokio::test]
async fn admin_resets_the_mfa_of_a_member() {
    let app = TestApp::start().await;
    enable_mfa(&app).await;
    reset_member_mfa(app.get_state(), get_admin_origin(&app), app.member.user_id).await.unwrap();
    assert!(!is_mfa_required(&app).await);
}

#[tokio::test]
async fn admin_cannot_reset_mfa_that_protects_another_workspace() {
    let app = TestApp::start().await;
    enable_mfa(&app).await;
    create_second_workspace(&app, json!({})).await;
    assert!(
        reset_member_mfa(app.get_state(), get_admin_origin(&app), app.member.user_id)
            .await
            .is_err()
    );
}
