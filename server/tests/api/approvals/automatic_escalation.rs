//! Each approval here is due in 10 hours, so the default delay ends at hour 34.

use chrono::TimeDelta;
use countersign::approvals::set_escalation_delay_hours;
use countersign::database::Origin;
use serde_json::json;

use super::{build_approval_input, create_approval, decide_approval, list_events, reload_approval};
use crate::support::{TestApp, assert_uses_index_without_sort, pluck_field};

#[tokio::test]
async fn system_escalates_to_the_owners_manager_at_the_announced_time() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    assert_eq!(approval["escalatesAt"], json!(app.get_time() + TimeDelta::hours(34)));
    app.advance_clock(TimeDelta::hours(34) - TimeDelta::seconds(1)).await;
    assert_eq!(reload_approval(&app, &approval).await["status"], "pending");
    app.advance_clock(TimeDelta::seconds(1)).await;
    let event = &list_events(&app.requester, &approval).await[1];
    assert_eq!(
        json!([event["actorId"], event["targetUserName"], event["transferCause"]]),
        json!([null, "manager", "overdue"])
    );
    assert_eq!(pluck_field(&app.manager.list("/inbox").await, "reason"), ["escalated"]);
}

#[tokio::test]
async fn step_is_escalated_only_once() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    for _ in 0..3 {
        app.advance_clock(TimeDelta::hours(34)).await;
    }
    let events = list_events(&app.requester, &approval).await;
    assert_eq!(pluck_field(&events, "action"), ["created", "escalated"]);
}

#[tokio::test]
async fn manager_who_requested_the_approval_is_skipped() {
    let app = TestApp::start().await;
    let approval = app.manager.post("/approvals", build_approval_input(&app, json!({}))).await.body;
    app.advance_clock(TimeDelta::hours(34)).await;
    assert_eq!(reload_approval(&app, &approval).await["escalatedToName"], "admin");
}

#[tokio::test]
async fn owner_without_a_manager_is_escalated_to_an_admin() {
    let app = TestApp::start().await;
    let approval =
        create_approval(&app, json!({ "approverIds": [app.second_approver.user_id] })).await;
    app.advance_clock(TimeDelta::hours(34)).await;
    assert_eq!(reload_approval(&app, &approval).await["escalatedToName"], "admin");
}

#[tokio::test]
async fn approval_stays_pending_when_nobody_is_eligible() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({ "approverIds": [app.admin.user_id] })).await;
    app.advance_clock(TimeDelta::hours(34)).await;
    let approval = reload_approval(&app, &approval).await;
    assert_eq!(json!([approval["status"], approval["escalatesAt"]]), json!(["pending", null]));
}

#[tokio::test]
async fn step_that_starts_late_gets_the_whole_delay() {
    let app = TestApp::start().await;
    let approver_ids = [app.approver.user_id, app.second_approver.user_id];
    let approval = create_approval(&app, json!({ "approverIds": approver_ids })).await;
    app.advance_clock(TimeDelta::hours(40)).await;
    let escalated = reload_approval(&app, &approval).await;
    let second_step = decide_approval(&app.manager, &escalated, "approved").await.expect_success();
    assert_eq!(second_step["escalatesAt"], json!(app.get_time() + TimeDelta::hours(24)));
}

#[tokio::test]
async fn changed_delay_applies_to_open_approvals() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    set_escalation_delay_hours(app.get_state(), Origin::system(app.workspace_id), 2).await.unwrap();
    app.advance_clock(TimeDelta::hours(12)).await;
    assert_eq!(reload_approval(&app, &approval).await["status"], "escalated");
}

#[tokio::test]
async fn due_query_uses_an_index_without_a_sort() {
    assert_uses_index_without_sort(&TestApp::start().await, "ORDER BY escalates_at").await;
}
