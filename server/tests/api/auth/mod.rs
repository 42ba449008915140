pub mod authorization;
mod identity_provider;
pub mod mfa;
mod sessions;
mod sign_in;
mod sso;
pub mod workspaces;

use countersign::database::{Origin, WriteTransaction};
use serde_json::{Value, json};

use crate::support::{DOMAIN, PASSWORD, TestApp, TestClient, TestResponse};

pub async fn log_in(app: &TestApp, email: &str, password: &str) -> TestResponse {
    app.anonymous
        .post("/auth/login", json!({ "domain": DOMAIN, "email": email, "password": password }))
        .await
}

pub async fn log_in_as_member(app: &TestApp) -> Value {
    log_in(app, "member@acme.example", PASSWORD).await.expect_success()
}

pub async fn refresh_tokens(app: &TestApp, tokens: &Value) -> TestResponse {
    app.anonymous.post("/auth/refresh", json!({ "refreshToken": tokens["refreshToken"] })).await
}

pub async fn log_out(app: &TestApp, tokens: &Value) -> TestResponse {
    app.anonymous.post("/auth/logout", json!({ "refreshToken": tokens["refreshToken"] })).await
}

pub fn build_client(app: &TestApp, tokens: &Value) -> TestClient {
    app.anonymous.with_access_token(tokens["accessToken"].as_str().unwrap())
}

/// Puts the database in a state that would take many requests to reach.
pub async fn execute_statement(app: &TestApp, statement: &'static str) {
    let mut transaction =
        WriteTransaction::begin(app.get_state(), Origin::maintenance()).await.unwrap();
    sqlx::query(statement).execute(&mut *transaction).await.unwrap();
    transaction.commit_without_audit_entry().await.unwrap();
}
