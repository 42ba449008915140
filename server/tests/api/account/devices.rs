use reqwest::Method;
use serde_json::json;

use crate::auth::build_client;
use crate::auth::workspaces::{create_second_workspace, switch_workspace};
use crate::support::{DOMAIN, PASSWORD, TestApp, TestClient, TestResponse, get_id, pluck_field};

/// Signs the member in on a "Pixel 9", and returns its client and device id.
pub async fn add_member_device(app: &TestApp) -> (TestClient, String) {
    let credentials = json!({ "domain": DOMAIN, "email": "member@acme.example", "password": PASSWORD, "deviceName": "Pixel 9" });
    let tokens = app.anonymous.post("/auth/login", credentials).await.expect_success();
    let client = build_client(app, &tokens);
    let device_id = get_id(&client.list("/account/devices").await[0]).to_owned();
    (client, device_id)
}

pub async fn sign_out_device(client: &TestClient, device_id: &str) -> TestResponse {
    client.send_json(Method::DELETE, &format!("/account/devices/{device_id}"), json!({})).await
}

#[tokio::test]
async fn list_has_one_row_per_sign_in_and_marks_the_caller() {
    let app = TestApp::start().await;
    let (client, _) = add_member_device(&app).await;
    switch_workspace(&client, create_second_workspace(&app, json!({})).await)
        .await
        .expect_success();
    let devices = app.member.list_all_pages("/account/devices?limit=1").await;
    assert_eq!(pluck_field(&devices, "name"), [json!("Pixel 9"), json!(null)]);
    assert_eq!(pluck_field(&devices, "isCurrent"), [false, true]);
}

#[tokio::test]
async fn remote_sign_out_ends_the_next_request_and_the_socket() {
    let app = TestApp::start().await;
    let (client, device_id) = add_member_device(&app).await;
    let mut socket = client.connect_socket().await.unwrap();
    sign_out_device(&app.member, &device_id).await.expect_success();
    client.get("/me").await.assert_error(401, "unauthorized");
    socket.assert_disconnected().await;
}
