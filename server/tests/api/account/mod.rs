mod devices;
mod mfa;
mod password;
mod profile;

use reqwest::Method;
use serde_json::json;

use crate::authorization::Rule;
use crate::support::{PASSWORD, TestClient, TestResponse};

const NEW_PASSWORD: &str = "a much longer phrase";

pub async fn change_password(client: &TestClient, current_password: &str) -> TestResponse {
    let body = json!({ "currentPassword": current_password, "newPassword": NEW_PASSWORD });
    client.send_json(Method::PUT, "/account/password", body).await
}

pub fn list_authorization_rules() -> Vec<Rule> {
    vec![
        Rule::for_list("GET /account/security", [200; 6]),
        Rule::for_list("GET /account/devices", [200; 6]),
        Rule::new("PUT /account/profile", [200; 6], async |_, caller| {
            profile::update_profile(caller, json!({})).await
        }),
        Rule::new("PUT /account/password", [204; 6], async |_, caller| {
            change_password(caller, PASSWORD).await
        }),
        Rule::new("POST /auth/password-reset", [204; 6], async |app, caller| {
            password::request_reset(app, &format!("{}@acme.example", caller.user_id)).await
        }),
        Rule::new(
            "DELETE /account/devices/{id}",
            [204, 404, 404, 404, 404, 404],
            async |app, caller| {
                let (_, device_id) = devices::add_member_device(app).await;
                devices::sign_out_device(caller, &device_id).await
            },
        ),
        Rule::new("POST /account/mfa/enrollment", [200; 6], async |_, caller| {
            mfa::post_with_password(caller, "enrollment", PASSWORD).await
        }),
        Rule::new("POST /account/mfa/confirmation", [200; 6], mfa::enroll),
        Rule::new("POST /account/mfa/recovery-codes", [200; 6], async |app, caller| {
            mfa::enroll(app, caller).await;
            mfa::post_with_password(caller, "recovery-codes", PASSWORD).await
        }),
        Rule::new("POST /account/mfa/removal", [204; 6], async |_, caller| {
            mfa::post_with_password(caller, "removal", PASSWORD).await
        }),
    ]
}
