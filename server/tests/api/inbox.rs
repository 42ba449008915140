use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::approvals::{
    build_approval_input, create_approval, decide_approval, escalate_approval, post_action,
};
use crate::authorization::Rule;
use crate::support::{
    TestApp, TestClient, TestResponse, assert_uses_index_without_sort, get_id, pluck_field,
};

pub fn list_authorization_rules() -> Vec<Rule> {
    vec![
        Rule::for_list("GET /inbox", [200; 6]),
        Rule::for_list("GET /inbox/counts", [200; 6]),
        Rule::new("POST /inbox/read-all", [204; 6], async |_, caller| {
            caller.post("/inbox/read-all", json!({})).await
        }),
        Rule::new("POST /inbox/targets/{id}/read", [204; 6], async |app, caller| {
            mark_target_read(caller, &create_approval(app, json!({})).await).await
        }),
        Rule::new("PATCH /inbox/{id}", [404, 200, 404, 404, 404, 404], async |app, caller| {
            create_approval(app, json!({})).await;
            caller.patch(&get_first_item_path(&app.approver).await, json!({ "read": true })).await
        }),
    ]
}

async fn mark_target_read(client: &TestClient, target: &Value) -> TestResponse {
    client.post(&format!("/inbox/targets/{}/read", get_id(target)), json!({})).await
}

async fn get_first_item_path(client: &TestClient) -> String {
    format!("/inbox/{}", get_id(&client.list("/inbox").await[0]))
}

async fn update_first_item(client: &TestClient, patch: Value) {
    client.patch(&get_first_item_path(client).await, patch).await.expect_success();
}

#[tokio::test]
async fn new_approval_reaches_only_its_owners_inbox() {
    let app = TestApp::start().await;
    create_approval(&app, json!({})).await;
    assert_eq!(pluck_field(&app.approver.list("/inbox").await, "reason"), ["approval_needed"]);
    assert!(app.requester.list("/inbox").await.is_empty());
}

#[tokio::test]
async fn item_resolves_when_someone_else_decides() {
    let app = TestApp::start().await;
    let escalated =
        escalate_approval(&app.approver, &create_approval(&app, json!({})).await, &app.manager)
            .await
            .body;
    decide_approval(&app.manager, &escalated, "approved").await.expect_success();
    assert!(app.approver.list("/inbox?filter=to_decide").await.is_empty());
}

#[tokio::test]
async fn target_has_one_row_with_its_most_urgent_reason() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    post_action(&app.requester, &approval, "/comments", json!({ "comment": "Any news?" }))
        .await
        .expect_success();
    assert_eq!(pluck_field(&app.approver.list("/inbox").await, "reason"), ["approval_needed"]);
}

#[tokio::test]
async fn urgent_items_sort_before_newer_ones() {
    let app = TestApp::start().await;
    escalate_approval(&app.approver, &create_approval(&app, json!({})).await, &app.manager)
        .await
        .expect_success();
    app.advance_clock(TimeDelta::minutes(1)).await;
    app.member
        .post(
            "/approvals",
            build_approval_input(&app, json!({ "approverIds": [app.manager.user_id] })),
        )
        .await
        .expect_success();
    assert_eq!(
        pluck_field(&app.manager.list_all_pages("/inbox?limit=1").await, "reason"),
        ["escalated", "approval_needed"]
    );
}

#[tokio::test]
async fn read_item_leaves_only_the_unread_filter() {
    let app = TestApp::start().await;
    create_approval(&app, json!({})).await;
    update_first_item(&app.approver, json!({ "read": true })).await;
    assert_eq!(
        (
            app.approver.list("/inbox").await.len(),
            app.approver.list("/inbox?filter=unread").await.len()
        ),
        (1, 0)
    );
}

#[tokio::test]
async fn mark_all_read_zeroes_the_unread_count() {
    let app = TestApp::start().await;
    create_approval(&app, json!({})).await;
    create_approval(&app, json!({})).await;
    app.approver.post("/inbox/read-all", json!({})).await.expect_success();
    let counts = app.approver.get("/inbox/counts").await.body;
    assert_eq!((&counts["unreadCount"], &counts["toDecideCount"]), (&json!(0), &json!(2)));
}

#[tokio::test]
async fn snoozed_item_moves_to_the_snoozed_filter() {
    let app = TestApp::start().await;
    create_approval(&app, json!({})).await;
    update_first_item(
        &app.approver,
        json!({ "snoozedUntil": app.get_time() + TimeDelta::hours(1) }),
    )
    .await;
    assert_eq!(
        (
            app.approver.list("/inbox").await.len(),
            app.approver.list("/inbox?filter=snoozed").await.len()
        ),
        (0, 1)
    );
}

#[tokio::test]
async fn snoozed_item_returns_unread() {
    let app = TestApp::start().await;
    create_approval(&app, json!({})).await;
    update_first_item(
        &app.approver,
        json!({ "read": true, "snoozedUntil": app.get_time() + TimeDelta::hours(1) }),
    )
    .await;
    app.advance_clock(TimeDelta::hours(1)).await;
    assert_eq!(app.approver.list("/inbox?filter=unread").await.len(), 1);
}

#[tokio::test]
async fn snooze_into_the_past_is_refused() {
    let app = TestApp::start().await;
    create_approval(&app, json!({})).await;
    let path = get_first_item_path(&app.approver).await;
    app.approver
        .patch(&path, json!({ "snoozedUntil": app.get_time() }))
        .await
        .assert_invalid_field("snoozedUntil");
}

#[tokio::test]
async fn informational_item_leaves_seven_days_after_being_read() {
    let app = TestApp::start().await;
    decide_approval(&app.approver, &create_approval(&app, json!({})).await, "approved")
        .await
        .expect_success();
    update_first_item(&app.requester, json!({ "read": true })).await;
    app.advance_clock(TimeDelta::days(6)).await;
    assert_eq!(app.requester.list("/inbox").await.len(), 1);
    app.advance_clock(TimeDelta::days(1)).await;
    assert!(app.requester.list("/inbox").await.is_empty());
}

#[tokio::test]
async fn inbox_query_uses_an_index_without_a_sort() {
    assert_uses_index_without_sort(&TestApp::start().await, "ORDER BY is_urgent DESC").await;
}

#[tokio::test]
async fn marking_a_target_read_changes_only_the_callers_item() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    mark_target_read(&app.manager, &approval).await.expect_success();
    assert_eq!(pluck_field(&app.approver.list("/inbox").await, "read"), [false]);
    mark_target_read(&app.approver, &approval).await.expect_success();
    assert_eq!(pluck_field(&app.approver.list("/inbox").await, "read"), [true]);
}
