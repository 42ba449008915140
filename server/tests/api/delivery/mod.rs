mod pushes;
mod relay;
mod settings;
mod smtp;
mod urgent_mail;

use countersign::delivery::{FailingDeliveries, list_failing_deliveries};
use reqwest::Method;
use serde_json::{Value, json};

use crate::approvals::{create_approval, escalate_approval};
use crate::authorization::Rule;
use crate::support::{TestApp, TestClient, TestResponse};

pub fn list_authorization_rules() -> Vec<Rule> {
    vec![
        Rule::new("PUT /device-token", [204; 6], async |_, caller| {
            register_token(caller, "token").await
        }),
        Rule::for_list("GET /notification-settings", [200; 6]),
        Rule::new("PATCH /notification-settings", [200; 6], async |_, caller| {
            set_category_muted(caller, "mentions", true).await
        }),
    ]
}

async fn register_token(client: &TestClient, token: &str) -> TestResponse {
    client
        .send_json(Method::PUT, "/device-token", json!({ "token": token, "platform": "ios" }))
        .await
}

async fn set_category_muted(client: &TestClient, category: &str, is_muted: bool) -> TestResponse {
    client
        .patch("/notification-settings", json!({ "category": category, "isMuted": is_muted }))
        .await
}

/// Gives `app.manager` an urgent inbox item.
async fn create_escalation(app: &TestApp, overrides: Value) -> Value {
    let approval = create_approval(app, overrides).await;
    escalate_approval(&app.approver, &approval, &app.manager).await.expect_success()
}

async fn list_failures(app: &TestApp) -> Vec<FailingDeliveries> {
    let mut reader = app.get_state().database.acquire_reader().await.unwrap();
    list_failing_deliveries(&mut reader, app.workspace_id).await.unwrap()
}
