use countersign::approvals::{hand_over_open_work, list_open_work_titles};
use countersign::database::{Origin, WriteTransaction};
use serde_json::json;

use super::{
    build_approval_input, create_approval, escalate_approval, list_events, reload_approval,
};
use crate::support::{TestApp, TestClient, pluck_field};

async fn hand_over_approvals(app: &TestApp, member: &TestClient, successor: &TestClient) {
    let origin = Origin::system(app.workspace_id);
    let mut transaction = WriteTransaction::begin(app.get_state(), origin).await.unwrap();
    hand_over_open_work(&mut transaction, member.user_id, successor.user_id).await.unwrap();
    transaction.commit_without_audit_entry().await.unwrap();
}

#[tokio::test]
async fn case_10_request_of_the_successor_goes_to_another_approver() {
    let app = TestApp::start().await;
    let other = create_approval(&app, json!({})).await;
    let own =
        app.second_approver.post("/approvals", build_approval_input(&app, json!({}))).await.body;
    hand_over_approvals(&app, &app.approver, &app.second_approver).await;
    for (approval, expected_owner) in [(other, "second_approver"), (own, "manager")] {
        assert_eq!(reload_approval(&app, &approval).await["ownerName"], expected_owner);
        let events = list_events(&app.admin, &approval).await;
        assert_eq!(pluck_field(&events, "action"), ["created", "reassigned"]);
    }
}

#[tokio::test]
async fn successor_who_is_not_an_approver_is_skipped() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    hand_over_approvals(&app, &app.approver, &app.member).await;
    assert_eq!(reload_approval(&app, &approval).await["ownerName"], "manager");
}

#[tokio::test]
async fn later_step_goes_to_someone_without_another_step() {
    let app = TestApp::start().await;
    let approver_ids = [app.second_approver.user_id, app.approver.user_id];
    let approval = create_approval(&app, json!({ "approverIds": approver_ids })).await;
    hand_over_approvals(&app, &app.approver, &app.second_approver).await;
    let steps = reload_approval(&app, &approval).await["steps"].take();
    assert_eq!(
        pluck_field(steps.as_array().unwrap(), "approverName"),
        ["second_approver", "manager"]
    );
}

#[tokio::test]
async fn escalation_moves_to_the_successor() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    escalate_approval(&app.approver, &approval, &app.second_approver).await.expect_success();
    hand_over_approvals(&app, &app.second_approver, &app.admin).await;
    let approval = reload_approval(&app, &approval).await;
    assert_eq!(
        json!([approval["ownerName"], approval["escalatedToName"]]),
        json!(["approver", "admin"])
    );
}

#[tokio::test]
async fn open_work_includes_later_steps() {
    let app = TestApp::start().await;
    let approver_ids = [app.second_approver.user_id, app.approver.user_id];
    create_approval(&app, json!({ "approverIds": approver_ids })).await;
    let mut reader = app.get_state().database.acquire_reader().await.unwrap();
    let titles = list_open_work_titles(&mut reader, app.workspace_id, app.approver.user_id).await;
    assert_eq!(titles.unwrap(), ["APR-1 Replace dock leveller"]);
}
