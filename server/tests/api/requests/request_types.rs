use countersign::database::Origin;
use countersign::requests::{create_request_type, list_unactionable_titles, update_request_type};
use serde_json::{Value, json};

use super::{build_type_input, create_request, create_type, reload_request, submit_request};
use crate::support::{TestApp, merge_json, pluck_field};

fn build_field(overrides: Value) -> Value {
    let field = json!({ "key": "location", "label": "Location", "type": "text", "required": true });
    merge_json(field, overrides)
}

async fn update_type_of(app: &TestApp, request: &Value, overrides: Value) {
    let (origin, type_id) = (Origin::system(app.workspace_id), request["typeId"].as_str().unwrap());
    let input = build_type_input(overrides);
    update_request_type(app.get_state(), origin, type_id.parse().unwrap(), input).await.unwrap();
}

#[tokio::test]
async fn editing_a_type_leaves_earlier_requests_readable() {
    let app = TestApp::start().await;
    let type_id = create_type(&app, json!({ "fieldSchema": [build_field(json!({}))] })).await;
    let input = json!({ "fields": { "location": "Gate B" } });
    let before = submit_request(&app.requester, type_id, input).await.expect_success();
    let new_field = build_field(json!({ "label": "Bay number", "type": "number" }));
    update_type_of(&app, &before, json!({ "slaHours": 1, "fieldSchema": [new_field] })).await;
    let after = reload_request(&app.requester, &before).await;
    for field in ["fieldSchema", "fields", "slaHours", "slaDueAt"] {
        assert_eq!(after[field], before[field]);
    }
}

#[tokio::test]
async fn open_requests_follow_the_type_to_its_new_team() {
    let app = TestApp::start().await;
    let request = create_request(&app, json!({})).await;
    update_type_of(&app, &request, json!({ "assignedTeam": "Operations" })).await;
    assert_eq!(app.approver.list("/requests?scope=to_handle").await.len(), 1);
    assert!(app.member.list("/requests?scope=to_handle").await.is_empty());
}

#[tokio::test]
async fn archived_type_is_not_listed_and_takes_no_request() {
    let app = TestApp::start().await;
    let type_id = create_type(&app, json!({ "isArchived": true })).await;
    assert!(app.requester.list("/request-types").await.is_empty());
    submit_request(&app.requester, type_id, json!({})).await.assert_invalid_field("typeId");
}

#[tokio::test]
async fn types_page_by_name_ignoring_case() {
    let app = TestApp::start().await;
    for name in ["Repair", "access", "Supplies"] {
        create_type(&app, json!({ "name": name })).await;
    }
    let request_types = app.requester.list_all_pages("/request-types?limit=1").await;
    assert_eq!(pluck_field(&request_types, "name"), ["access", "Repair", "Supplies"]);
}

#[tokio::test]
async fn invalid_type_is_refused_by_field() {
    let app = TestApp::start().await;
    create_type(&app, json!({ "name": "Repair" })).await;
    for (field, value) in [
        ("name", json!("repair")),
        ("slaHours", json!(0)),
        ("slaHours", json!(i64::MAX)),
        ("fieldSchema", json!([build_field(json!({})), build_field(json!({}))])),
        ("fieldSchema", json!([build_field(json!({ "key": "a.b" }))])),
        ("fieldSchema", json!([build_field(json!({ "label": " " }))])),
        ("fieldSchema", json!([build_field(json!({ "type": "choice" }))])),
    ] {
        let (origin, input) =
            (Origin::system(app.workspace_id), build_type_input(json!({ field: value })));
        let error = create_request_type(app.get_state(), origin, input).await.err().unwrap();
        assert_eq!(error.0.field_errors.keys().collect::<Vec<_>>(), [field]);
    }
}

#[tokio::test]
async fn request_for_a_team_without_members_is_unactionable() {
    let app = TestApp::start().await;
    for team in [json!("Finance"), json!(null), json!("Legal")] {
        create_request(&app, json!({ "assignedTeam": team })).await;
    }
    let mut reader = app.get_state().database.acquire_reader().await.unwrap();
    let titles = list_unactionable_titles(&mut reader, app.workspace_id).await.unwrap();
    assert_eq!(titles, ["REQ-3 Scanner down at gate B"]);
}
