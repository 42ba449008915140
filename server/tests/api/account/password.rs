use chrono::TimeDelta;
use countersign::account::create_password_reset_link;
use futures_util::future::join_all;
use reqwest::{Method, Url};
use serde_json::json;

use super::{NEW_PASSWORD, change_password};
use crate::auth::mfa::enable_mfa;
use crate::auth::{build_client, execute_statement, log_in, log_in_as_member};
use crate::support::{PASSWORD, TestApp, TestResponse};

const EMAIL: &str = "member@acme.example";

pub async fn request_reset(app: &TestApp, email: &str) -> TestResponse {
    app.anonymous.post("/auth/password-reset", json!({ "email": email })).await
}

async fn receive_reset_link(app: &TestApp) -> String {
    request_reset(app, EMAIL).await.expect_success();
    app.server.run_due_jobs().await;
    let mail = app.server.mailer.list_mail().pop().unwrap();
    mail.body.split_whitespace().find(|word| word.starts_with("http")).unwrap().to_owned()
}

async fn submit_reset_form(app: &TestApp, link: &str, password: &str) -> u16 {
    let request = app.anonymous.build_request(Method::POST, Url::parse(link).unwrap().path());
    TestResponse::receive(request.form(&[("password", password)])).await.status
}

async fn is_email_verified(app: &TestApp) -> bool {
    let mut reader = app.get_state().database.acquire_reader().await.unwrap();
    let query =
        sqlx::query_scalar("SELECT email_verified_at IS NOT NULL FROM users WHERE email = ?");
    query.bind(EMAIL).fetch_one(&mut *reader).await.unwrap()
}

#[tokio::test]
async fn change_replaces_the_password() {
    let app = TestApp::start().await;
    change_password(&app.member, PASSWORD).await.expect_success();
    assert_eq!(log_in(&app, EMAIL, PASSWORD).await.status, 401);
    assert_eq!(log_in(&app, EMAIL, NEW_PASSWORD).await.status, 200);
}

#[tokio::test]
async fn change_ends_the_requests_and_sockets_of_other_devices_only() {
    let app = TestApp::start().await;
    let other_device = build_client(&app, &log_in_as_member(&app).await);
    let mut socket = other_device.connect_socket().await.unwrap();
    change_password(&app.member, PASSWORD).await.expect_success();
    other_device.get("/me").await.assert_error(401, "unauthorized");
    socket.assert_disconnected().await;
    assert_eq!(app.member.get("/me").await.status, 200);
}

#[tokio::test]
async fn change_needs_the_current_password() {
    let app = TestApp::start().await;
    change_password(&app.member, "wrong").await.assert_invalid_field("currentPassword");
}

#[tokio::test]
async fn guesses_of_the_current_password_are_rate_limited() {
    let app = TestApp::start().await;
    join_all((0..10).map(|_| change_password(&app.member, "wrong"))).await;
    change_password(&app.member, PASSWORD).await.assert_error(429, "rate_limited");
}

#[tokio::test]
async fn account_without_a_password_sets_its_first() {
    let app = TestApp::start().await;
    execute_statement(&app, "UPDATE users SET password_hash = NULL").await;
    change_password(&app.member, "").await.expect_success();
    assert_eq!(log_in(&app, EMAIL, NEW_PASSWORD).await.status, 200);
}

#[tokio::test]
async fn short_password_is_refused() {
    let app = TestApp::start().await;
    let body = json!({ "currentPassword": PASSWORD, "newPassword": "eleven char" });
    let response = app.member.send_json(Method::PUT, "/account/password", body).await;
    response.assert_invalid_field("newPassword");
}

#[tokio::test]
async fn reset_answers_the_same_for_known_and_unknown_emails_up_to_its_limit() {
    let app = TestApp::start().await;
    for expected_status in [204, 204, 204, 204, 204, 429] {
        let known = request_reset(&app, EMAIL).await;
        let unknown = request_reset(&app, "nobody@acme.example").await;
        assert_eq!((known.status, unknown.status), (expected_status, expected_status));
        assert_eq!(known.body, unknown.body);
    }
}

#[tokio::test]
async fn unknown_email_gets_no_mail() {
    let app = TestApp::start().await;
    request_reset(&app, "nobody@acme.example").await.expect_success();
    app.server.run_due_jobs().await;
    assert!(app.server.mailer.list_mail().is_empty());
}

#[tokio::test]
async fn reset_sets_the_password_and_ends_every_session() {
    let app = TestApp::start().await;
    let link = receive_reset_link(&app).await;
    assert_eq!(submit_reset_form(&app, &link, NEW_PASSWORD).await, 200);
    assert_eq!(app.member.get("/me").await.status, 401);
    assert_eq!(log_in(&app, EMAIL, NEW_PASSWORD).await.status, 200);
}

#[tokio::test]
async fn reset_link_works_once_even_in_parallel() {
    let app = TestApp::start().await;
    let link = receive_reset_link(&app).await;
    let statuses = join_all((0..3).map(|_| submit_reset_form(&app, &link, NEW_PASSWORD))).await;
    assert_eq!(statuses.iter().filter(|&&status| status == 200).count(), 1);
    assert_eq!(submit_reset_form(&app, &link, NEW_PASSWORD).await, 404);
}

#[tokio::test]
async fn opening_the_link_or_a_refused_password_does_not_spend_it() {
    let app = TestApp::start().await;
    let link = receive_reset_link(&app).await;
    assert_eq!(app.anonymous.get(Url::parse(&link).unwrap().path()).await.status, 200);
    assert_eq!(submit_reset_form(&app, &link, "short").await, 422);
    assert_eq!(submit_reset_form(&app, &link, NEW_PASSWORD).await, 200);
}

#[tokio::test]
async fn reset_link_expires_after_an_hour() {
    let app = TestApp::start().await;
    let link = receive_reset_link(&app).await;
    app.server.clock.advance(TimeDelta::hours(1));
    assert_eq!(submit_reset_form(&app, &link, NEW_PASSWORD).await, 404);
}

#[tokio::test]
async fn reset_keeps_mfa() {
    let app = TestApp::start().await;
    enable_mfa(&app).await;
    submit_reset_form(&app, &receive_reset_link(&app).await, NEW_PASSWORD).await;
    assert!(log_in(&app, EMAIL, NEW_PASSWORD).await.body["mfaToken"].is_string());
}

#[tokio::test]
async fn only_a_mailed_link_proves_the_email() {
    let app = TestApp::start().await;
    execute_statement(&app, "UPDATE users SET email_verified_at = NULL").await;
    let copied_link = create_password_reset_link(app.get_state(), EMAIL).await.unwrap();
    assert_eq!(submit_reset_form(&app, &copied_link, NEW_PASSWORD).await, 200);
    assert!(!is_email_verified(&app).await);
    submit_reset_form(&app, &receive_reset_link(&app).await, NEW_PASSWORD).await;
    assert!(is_email_verified(&app).await);
}
