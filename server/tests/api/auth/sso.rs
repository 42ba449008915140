use chrono::TimeDelta;
use countersign::database::Origin;
use countersign::members::Role;
use countersign::people::{PersonInput, Position, invite_person};
use countersign::sso::{ProviderInput, find_provider, remove_provider, set_provider};
use reqwest::Method;
use serde_json::{Value, json};

use super::identity_provider::{
    CLIENT_SECRET, CODE_VERIFIER, TestProvider, redeem_code, start_sso,
};
use super::mfa::enable_mfa;
use super::workspaces::{SECOND_DOMAIN, create_second_workspace, switch_workspace};
use super::{build_client, log_in_as_member};
use crate::support::{DOMAIN, TestApp};

/// Returns the `error` with which the browser returns to the app.
async fn get_refusal(overrides: Value) -> Option<String> {
    let app = TestApp::start().await;
    let authorization = TestProvider::start(&app).await.authorize(&app, DOMAIN).await;
    authorization.finish(&app, overrides).await.remove("error")
}

async fn obtain_code(app: &TestApp) -> String {
    let authorization = TestProvider::start(app).await.authorize(app, DOMAIN).await;
    authorization.finish(app, json!({})).await.remove("code").unwrap()
}

#[tokio::test]
async fn member_signs_in_with_the_email_that_the_provider_asserts() {
    let app = TestApp::start().await;
    let tokens = TestProvider::start(&app).await.sign_in(&app, DOMAIN, json!({})).await;
    let identity = build_client(&app, &tokens).get("/me").await.expect_success();
    assert_eq!(identity["user"]["email"], "member@acme.example");
}

#[tokio::test]
async fn invited_person_joins_with_an_account_that_has_no_password() {
    let app = TestApp::start().await;
    let person = PersonInput::new("Noor", "noor@acme.example", Position::new(Role::Member, "", ""));
    invite_person(app.get_state(), Origin::system(app.workspace_id), person).await.unwrap();
    let claims = json!({ "email": "Noor@acme.example" });
    let tokens = TestProvider::start(&app).await.sign_in(&app, DOMAIN, claims).await;
    let security = build_client(&app, &tokens).get("/account/security").await.expect_success();
    assert_eq!(security["hasPassword"], false);
}

#[tokio::test]
async fn wrong_nonce_is_refused() {
    assert_eq!(get_refusal(json!({ "nonce": "another" })).await.unwrap(), "failed");
}

#[tokio::test]
async fn wrong_issuer_is_refused() {
    assert_eq!(get_refusal(json!({ "iss": "https://other.example" })).await.unwrap(), "failed");
}

#[tokio::test]
async fn wrong_audience_is_refused() {
    assert_eq!(get_refusal(json!({ "aud": "another-client" })).await.unwrap(), "failed");
}

#[tokio::test]
async fn wrong_signature_is_refused() {
    let overrides = json!({ "signingSecret": "another secret of at least 32 bytes" });
    assert_eq!(get_refusal(overrides).await.unwrap(), "failed");
}

#[tokio::test]
async fn expired_id_token_is_refused() {
    assert_eq!(get_refusal(json!({ "exp": 1 })).await.unwrap(), "failed");
}

#[tokio::test]
async fn unverified_email_links_nobody() {
    assert_eq!(get_refusal(json!({ "email_verified": false })).await.unwrap(), "not_member");
}

#[tokio::test]
async fn provider_cannot_sign_in_a_member_of_another_workspace() {
    let overrides = json!({ "email": "outsider@acme.example" });
    assert_eq!(get_refusal(overrides).await.unwrap(), "not_member");
}

#[tokio::test]
async fn state_works_once() {
    let app = TestApp::start().await;
    let authorization = TestProvider::start(&app).await.authorize(&app, DOMAIN).await;
    authorization.finish(&app, json!({})).await;
    assert_eq!(authorization.send_callback(&app, json!({})).await.status(), 401);
}

#[tokio::test]
async fn state_expires_after_ten_minutes() {
    let app = TestApp::start().await;
    let authorization = TestProvider::start(&app).await.authorize(&app, DOMAIN).await;
    app.server.clock.advance(TimeDelta::minutes(10));
    assert_eq!(authorization.send_callback(&app, json!({})).await.status(), 401);
}

#[tokio::test]
async fn code_works_once() {
    let app = TestApp::start().await;
    let code = obtain_code(&app).await;
    redeem_code(&app, &code, CODE_VERIFIER).await.expect_success();
    redeem_code(&app, &code, CODE_VERIFIER).await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn wrong_verifier_is_refused_and_spends_the_code() {
    let app = TestApp::start().await;
    let code = obtain_code(&app).await;
    redeem_code(&app, &code, "another-verifier").await.assert_error(401, "unauthorized");
    redeem_code(&app, &code, CODE_VERIFIER).await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn linked_subject_keeps_its_account_when_its_email_changes() {
    let app = TestApp::start().await;
    let provider = TestProvider::start(&app).await;
    provider.sign_in(&app, DOMAIN, json!({})).await;
    let tokens = provider.sign_in(&app, DOMAIN, json!({ "email": "admin@acme.example" })).await;
    assert_eq!(build_client(&app, &tokens).get("/me").await.body["role"], "member");
}

#[tokio::test]
async fn second_subject_cannot_take_over_a_linked_email() {
    let app = TestApp::start().await;
    let provider = TestProvider::start(&app).await;
    provider.sign_in(&app, DOMAIN, json!({})).await;
    let authorization = provider.authorize(&app, DOMAIN).await;
    let query = authorization.finish(&app, json!({ "sub": "subject-2" })).await;
    assert_eq!(query["error"], "not_member");
}

#[tokio::test]
async fn mfa_follows_sso() {
    let app = TestApp::start().await;
    enable_mfa(&app).await;
    let result = TestProvider::start(&app).await.sign_in(&app, DOMAIN, json!({})).await;
    assert!(result["mfaToken"].is_string() && result["accessToken"].is_null());
}

#[tokio::test]
async fn token_of_one_workspace_provider_does_not_enter_another() {
    let app = TestApp::start().await;
    let first_provider = TestProvider::start(&app).await;
    let second_id = create_second_workspace(&app, json!({})).await;
    TestProvider::start_unconfigured().await.configure_workspace(&app, second_id).await;
    let authorization = first_provider.authorize(&app, SECOND_DOMAIN).await;
    assert_eq!(authorization.finish(&app, json!({})).await["error"], "failed");
}

#[tokio::test]
async fn sso_session_does_not_switch_to_a_workspace_with_another_provider() {
    let app = TestApp::start().await;
    let second_id = create_second_workspace(&app, json!({})).await;
    TestProvider::start_unconfigured().await.configure_workspace(&app, second_id).await;
    let tokens = TestProvider::start(&app).await.sign_in(&app, DOMAIN, json!({})).await;
    let client = build_client(&app, &tokens);
    switch_workspace(&client, second_id).await.assert_error(403, "not_permitted");
    assert_eq!(client.list("/workspaces").await[1]["requiresSignIn"], true);
}

#[tokio::test]
async fn sso_session_switches_to_a_workspace_with_the_same_provider() {
    let app = TestApp::start().await;
    let provider = TestProvider::start(&app).await;
    let second_id = create_second_workspace(&app, json!({})).await;
    provider.configure_workspace(&app, second_id).await;
    let client = build_client(&app, &provider.sign_in(&app, DOMAIN, json!({})).await);
    assert_eq!(switch_workspace(&client, second_id).await.status, 200);
}

#[tokio::test]
async fn sso_session_cannot_set_a_first_password_that_opens_other_workspaces() {
    let app = TestApp::start().await;
    create_second_workspace(&app, json!({})).await;
    super::execute_statement(&app, "UPDATE users SET password_hash = NULL").await;
    let tokens = TestProvider::start(&app).await.sign_in(&app, DOMAIN, json!({})).await;
    let body = json!({ "newPassword": "a much longer phrase" });
    let response =
        build_client(&app, &tokens).send_json(Method::PUT, "/account/password", body).await;
    response.assert_invalid_field("newPassword");
}

#[tokio::test]
async fn removing_the_provider_ends_only_its_sessions() {
    let app = TestApp::start().await;
    let sso_tokens = TestProvider::start(&app).await.sign_in(&app, DOMAIN, json!({})).await;
    let password_tokens = log_in_as_member(&app).await;
    remove_provider(app.get_state(), Origin::system(app.workspace_id)).await.unwrap();
    assert_eq!(build_client(&app, &sso_tokens).get("/me").await.status, 401);
    assert_eq!(build_client(&app, &password_tokens).get("/me").await.status, 200);
}

#[tokio::test]
async fn workspace_without_a_provider_is_not_found() {
    let app = TestApp::start().await;
    start_sso(&app, DOMAIN).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn malformed_code_challenge_is_refused() {
    let app = TestApp::start().await;
    let body = json!({ "domain": DOMAIN, "codeChallenge": "plain" });
    app.anonymous.post("/auth/sso", body).await.assert_invalid_field("codeChallenge");
}

#[tokio::test]
async fn server_on_https_refuses_an_http_issuer() {
    let app = TestApp::start_with_flags(&["--public-url=https://countersign.example"]).await;
    let input = ProviderInput {
        issuer: TestProvider::start_unconfigured().await.issuer,
        client_id: "countersign".to_owned(),
        client_secret: CLIENT_SECRET.to_owned(),
    };
    let result = set_provider(app.get_state(), Origin::system(app.workspace_id), input).await;
    assert!(result.unwrap_err().0.field_errors["issuer"].contains("https://"));
}

#[tokio::test]
async fn client_secret_is_stored_encrypted() {
    let app = TestApp::start().await;
    TestProvider::start(&app).await;
    let mut reader = app.get_state().database.acquire_reader().await.unwrap();
    let provider = find_provider(&mut reader, app.workspace_id).await.unwrap().unwrap();
    assert!(!String::from_utf8_lossy(&provider.encrypted_client_secret).contains(CLIENT_SECRET));
}
