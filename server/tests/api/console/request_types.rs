use serde_json::{Value, json};

use super::Browser;
use crate::support::{TestApp, generate_client_id, get_id};

const NEW_TYPE_PATH: &str = "/console/request-types/new";
const DETAILS: [(&str, &str); 3] =
    [("name", "Repair"), ("slaHours", "10"), ("assignedTeam", "Finance")];

fn build_field<'a>(
    label: &'a str,
    field_type: &'a str,
    options: &'a str,
) -> [(&'a str, &'a str); 4] {
    [
        ("fieldKeys", ""),
        ("fieldLabels", label),
        ("fieldTypes", field_type),
        ("fieldOptions", options),
    ]
}

async fn create_type(app: &TestApp, browser: &Browser) -> Value {
    let fields = [
        &DETAILS[..],
        &build_field("Dock number", "text", ""),
        &build_field("Größe", "choice", "Small\r\n\r\n Large "),
        &[("requiredIndexes", "0")],
    ];
    browser.post(NEW_TYPE_PATH, &fields.concat()).await.assert_saved();
    app.member.list("/request-types").await.remove(0)
}

#[tokio::test]
async fn new_type_is_offered_in_the_app_with_its_fields() {
    let app = TestApp::start().await;
    let request_type = create_type(&app, &Browser::sign_in_as_admin(&app).await).await;
    let fields = &request_type["fieldSchema"];
    assert_eq!(request_type["slaHours"], 10);
    assert_eq!(json!([fields[0]["key"], fields[0]["required"]]), json!(["dock_number", true]));
    assert_eq!(fields[1]["options"], json!(["Small", "Large"]));
}

#[tokio::test]
async fn editing_a_type_leaves_earlier_requests_readable() {
    let app = TestApp::start().await;
    let browser = Browser::sign_in_as_admin(&app).await;
    let request_type = create_type(&app, &browser).await;
    let input = json!({
        "clientId": generate_client_id(),
        "typeId": request_type["id"],
        "title": "Door sticks",
        "fields": { "dock_number": "3" },
    });
    let request = app.requester.post("/requests", input).await.expect_success();

    let path = format!("/console/request-types/{}", get_id(&request_type));
    browser
        .post(&path, &[&DETAILS[..], &build_field("Cost", "number", "")].concat())
        .await
        .assert_saved();

    let detail =
        app.requester.get(&format!("/requests/{}", get_id(&request))).await.expect_success();
    assert_eq!(detail["fields"]["dock_number"], "3");
    assert_eq!(detail["fieldSchema"][0]["label"], "Dock number");
}

#[tokio::test]
async fn removing_a_field_keeps_the_draft_and_saves_nothing() {
    let app = TestApp::start().await;
    let fields = [
        &DETAILS[..],
        &build_field("First", "text", ""),
        &build_field("Second", "date", ""),
        &[("removeIndex", "0")],
    ];
    let page = Browser::sign_in_as_admin(&app).await.post(NEW_TYPE_PATH, &fields.concat()).await;
    page.assert_page(200, r#"value="Second""#);
    assert!(!page.html.contains(r#"value="First""#));
    assert!(app.member.list("/request-types").await.is_empty());
}

#[tokio::test]
async fn choice_without_options_is_refused_and_the_draft_is_kept() {
    let app = TestApp::start().await;
    let fields = [&DETAILS[..], &build_field("Size", "choice", "")].concat();
    let page = Browser::sign_in_as_admin(&app).await.post(NEW_TYPE_PATH, &fields).await;
    page.assert_page(422, r#"value="Size""#);
}
