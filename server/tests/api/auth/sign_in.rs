use chrono::TimeDelta;
use countersign::database::Origin;
use countersign::workspaces::commands::set_mobile_access;
use futures_util::future::join_all;
use serde_json::json;

use super::{build_client, log_in, log_in_as_member};
use crate::support::{PASSWORD, TestApp, TestResponse};

const EMAIL: &str = "member@acme.example";

async fn fail_sign_ins(app: &TestApp, count: usize) -> Vec<TestResponse> {
    join_all((0..count).map(|_| log_in(app, EMAIL, "wrong"))).await
}

#[tokio::test]
async fn valid_credentials_open_the_workspace() {
    let app = TestApp::start().await;
    let identity =
        build_client(&app, &log_in_as_member(&app).await).get("/me").await.expect_success();
    assert_eq!(identity["user"]["email"], EMAIL);
}

#[tokio::test]
async fn domain_and_email_are_read_as_people_type_them() {
    let app = TestApp::start().await;
    let credentials = json!({ "domain": " https://ACME.example/ ", "email": " Member@Acme.Example ", "password": PASSWORD });
    assert_eq!(app.anonymous.post("/auth/login", credentials).await.status, 200);
}

#[tokio::test]
async fn unknown_email_and_wrong_password_get_the_same_answer() {
    let app = TestApp::start().await;
    let wrong_password = log_in(&app, EMAIL, "wrong").await;
    wrong_password.assert_error(401, "unauthorized");
    assert_eq!(log_in(&app, "nobody@acme.example", PASSWORD).await.body, wrong_password.body);
}

#[tokio::test]
async fn unknown_domain_is_workspace_not_found() {
    let app = TestApp::start().await;
    let credentials = json!({ "domain": "missing.example", "email": EMAIL, "password": PASSWORD });
    app.anonymous.post("/auth/login", credentials).await.assert_error(404, "workspace_not_found");
}

#[tokio::test]
async fn disabled_mobile_access_is_revealed_only_after_valid_credentials() {
    let app = TestApp::start().await;
    set_mobile_access(app.get_state(), Origin::system(app.workspace_id), false).await.unwrap();
    log_in(&app, EMAIL, "wrong").await.assert_error(401, "unauthorized");
    log_in(&app, EMAIL, PASSWORD).await.assert_error(403, "mobile_access_disabled");
}

#[tokio::test]
async fn parallel_guesses_stop_at_ten() {
    let app = TestApp::start().await;
    let responses = fail_sign_ins(&app, 15).await;
    assert_eq!(responses.iter().filter(|response| response.status == 401).count(), 10);
}

#[tokio::test]
async fn rate_limit_refuses_the_right_password_across_a_restart() {
    let mut app = TestApp::start().await;
    fail_sign_ins(&app, 10).await;
    app.restart().await;
    log_in(&app, EMAIL, PASSWORD).await.assert_error(429, "rate_limited");
}

#[tokio::test]
async fn rate_limit_ends_after_fifteen_minutes() {
    let app = TestApp::start().await;
    fail_sign_ins(&app, 10).await;
    app.advance_clock(TimeDelta::minutes(15)).await;
    assert_eq!(log_in(&app, EMAIL, PASSWORD).await.status, 200);
}

#[tokio::test]
async fn unknown_email_is_rate_limited_like_a_known_one() {
    let app = TestApp::start().await;
    join_all((0..10).map(|_| log_in(&app, "nobody@acme.example", "wrong"))).await;
    log_in(&app, "nobody@acme.example", "wrong").await.assert_error(429, "rate_limited");
}
