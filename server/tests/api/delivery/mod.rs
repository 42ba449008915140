use reqwest::Method;
use serde_json::json;

use crate::authorization::Rule;
use crate::support::{TestClient, TestResponse};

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
