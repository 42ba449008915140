use chrono::TimeDelta;
use countersign::database::Origin;
use countersign::mfa::enable_with_secret;
use futures_util::future::join_all;
use serde_json::{Value, json};
use totp_rs::{Builder, Secret};

use super::{build_client, log_in_as_member};
use crate::account::change_password;
use crate::support::{PASSWORD, TestApp, TestResponse};

pub const SECRET: &str = "JBSWY3DPEHPK3PXPJBSWY3DPEHPK3PXP";
const WRONG_CODE: &str = "000000";

/// Turns MFA on for the member, and returns their recovery codes.
pub async fn enable_mfa(app: &TestApp) -> Value {
    let origin = Origin::system(app.workspace_id);
    let codes = enable_with_secret(app.get_state(), origin, app.member.user_id, SECRET).await;
    json!(codes.unwrap())["recoveryCodes"].clone()
}

pub fn generate_code(app: &TestApp, base32_secret: &str) -> String {
    let secret = Secret::try_from_base32(base32_secret).unwrap();
    let seconds = app.get_time().as_milliseconds() as u64 / 1000;
    Builder::new().with_secret(secret).build_noncompliant().generate(seconds).to_string()
}

pub async fn submit_code(app: &TestApp, challenge: &Value, code: &str) -> TestResponse {
    app.anonymous
        .post("/auth/mfa", json!({ "mfaToken": challenge["mfaToken"], "code": code }))
        .await
}

async fn start_with_challenge() -> (TestApp, Value) {
    let app = TestApp::start().await;
    enable_mfa(&app).await;
    let challenge = log_in_as_member(&app).await;
    (app, challenge)
}

async fn submit_wrong_codes(app: &TestApp, challenge: &Value, count: usize) -> Vec<u16> {
    let responses = join_all((0..count).map(|_| submit_code(app, challenge, WRONG_CODE))).await;
    responses.iter().map(|response| response.status).collect()
}

#[tokio::test]
async fn correct_code_opens_the_workspace() {
    let (app, challenge) = start_with_challenge().await;
    let tokens = submit_code(&app, &challenge, &generate_code(&app, SECRET)).await.expect_success();
    assert_eq!(build_client(&app, &tokens).get("/me").await.status, 200);
}

#[tokio::test]
async fn mfa_token_opens_no_data_and_no_socket() {
    let (app, challenge) = start_with_challenge().await;
    assert_eq!(challenge.as_object().unwrap().keys().collect::<Vec<_>>(), ["mfaToken"]);
    let client = app.anonymous.with_access_token(challenge["mfaToken"].as_str().unwrap());
    client.get("/me").await.assert_error(401, "unauthorized");
    assert!(client.connect_socket().await.is_none());
}

#[tokio::test]
async fn code_works_once_even_in_parallel() {
    let (app, challenge) = start_with_challenge().await;
    let code = generate_code(&app, SECRET);
    let responses = join_all((0..3).map(|_| submit_code(&app, &challenge, &code))).await;
    assert_eq!(responses.iter().filter(|response| response.status == 200).count(), 1);
}

#[tokio::test]
async fn code_of_the_previous_step_is_accepted() {
    let (app, challenge) = start_with_challenge().await;
    let code = generate_code(&app, SECRET);
    app.advance_clock(TimeDelta::seconds(30)).await;
    assert_eq!(submit_code(&app, &challenge, &code).await.status, 200);
}

#[tokio::test]
async fn parallel_guesses_lock_at_the_fifth() {
    let (app, challenge) = start_with_challenge().await;
    let mut statuses = submit_wrong_codes(&app, &challenge, 8).await;
    statuses.sort();
    assert_eq!(statuses, [401, 401, 401, 401, 423, 423, 423, 423]);
}

#[tokio::test]
async fn restart_and_new_sign_in_keep_the_failure_count() {
    let (mut app, challenge) = start_with_challenge().await;
    submit_wrong_codes(&app, &challenge, 4).await;
    app.restart().await;
    let new_challenge = log_in_as_member(&app).await;
    submit_code(&app, &new_challenge, WRONG_CODE).await.assert_error(423, "account_locked");
}

#[tokio::test]
async fn lock_refuses_the_correct_code_and_says_for_how_long() {
    let (app, challenge) = start_with_challenge().await;
    submit_wrong_codes(&app, &challenge, 5).await;
    app.advance_clock(TimeDelta::minutes(4)).await;
    let response = submit_code(&app, &challenge, &generate_code(&app, SECRET)).await;
    response.assert_error(423, "account_locked");
    assert_eq!(response.body["retryAfterSeconds"], 60);
}

#[tokio::test]
async fn lock_ends_after_five_minutes() {
    let (app, challenge) = start_with_challenge().await;
    submit_wrong_codes(&app, &challenge, 5).await;
    app.advance_clock(TimeDelta::minutes(5)).await;
    assert_eq!(submit_code(&app, &challenge, &generate_code(&app, SECRET)).await.status, 200);
}

#[tokio::test]
async fn mfa_token_expires_after_fifteen_minutes() {
    let (app, challenge) = start_with_challenge().await;
    app.advance_clock(TimeDelta::minutes(15)).await;
    assert_eq!(submit_code(&app, &challenge, &generate_code(&app, SECRET)).await.status, 401);
}

#[tokio::test]
async fn password_change_invalidates_the_mfa_token() {
    let (app, challenge) = start_with_challenge().await;
    change_password(&app.member, PASSWORD).await.expect_success();
    assert_eq!(submit_code(&app, &challenge, &generate_code(&app, SECRET)).await.status, 401);
}

#[tokio::test]
async fn recovery_code_works_once_however_it_is_typed() {
    let app = TestApp::start().await;
    let code = enable_mfa(&app).await[0].as_str().unwrap().to_owned();
    let challenge = log_in_as_member(&app).await;
    submit_code(&app, &challenge, &code.to_uppercase().replace('-', " ")).await.expect_success();
    submit_code(&app, &challenge, &code).await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn secret_is_stored_encrypted() {
    let (app, _) = start_with_challenge().await;
    let mut reader = app.get_state().database.acquire_reader().await.unwrap();
    let query = sqlx::query_scalar("SELECT encrypted_secret FROM mfa_factors");
    let stored: Vec<u8> = query.fetch_one(&mut *reader).await.unwrap();
    for plaintext in [Secret::try_from_base32(SECRET).unwrap().as_bytes(), SECRET.as_bytes()] {
        assert!(!stored.windows(plaintext.len()).any(|window| window == plaintext));
    }
}
