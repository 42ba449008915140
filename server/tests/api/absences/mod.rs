mod delegation;

use chrono::TimeDelta;
use reqwest::Method;
use serde_json::json;

use crate::authorization::Rule;
use crate::support::{TestApp, TestClient, TestResponse, pluck_field};

pub fn list_authorization_rules() -> Vec<Rule> {
    vec![
        Rule::for_list("GET /absences", [200; 6]),
        Rule::new("PUT /me/absence", [403, 200, 200, 403, 200, 422], async |app, caller| {
            set_absence(app, caller, &app.second_approver, (0, 2)).await
        }),
        Rule::new("DELETE /me/absence", [204; 6], async |_, caller| end_absence(caller).await),
    ]
}

/// The absence starts and ends the given numbers of hours from now.
async fn set_absence(
    app: &TestApp,
    client: &TestClient,
    delegate: &TestClient,
    (start_hours, end_hours): (i64, i64),
) -> TestResponse {
    let input = json!({
        "delegateId": delegate.user_id,
        "startsAt": app.get_time() + TimeDelta::hours(start_hours),
        "endsAt": app.get_time() + TimeDelta::hours(end_hours),
    });
    client.send_json(Method::PUT, "/me/absence", input).await
}

async fn end_absence(client: &TestClient) -> TestResponse {
    TestResponse::receive(client.build_request(Method::DELETE, "/me/absence")).await
}

#[tokio::test]
async fn absence_is_listed_in_its_workspace_until_it_ends() {
    let app = TestApp::start().await;
    set_absence(&app, &app.approver, &app.manager, (1, 2)).await.expect_success();
    assert_eq!(pluck_field(&app.member.list("/absences").await, "delegateName"), ["manager"]);
    assert!(app.outsider.list("/absences").await.is_empty());
    app.advance_clock(TimeDelta::hours(2)).await;
    assert!(app.member.list("/absences").await.is_empty());
}

#[tokio::test]
async fn new_absence_replaces_the_earlier_one() {
    let app = TestApp::start().await;
    set_absence(&app, &app.approver, &app.manager, (1, 2)).await.expect_success();
    set_absence(&app, &app.approver, &app.admin, (3, 4)).await.expect_success();
    assert_eq!(pluck_field(&app.member.list("/absences").await, "delegateName"), ["admin"]);
}

#[tokio::test]
async fn delegate_must_be_another_approver_of_the_workspace() {
    let app = TestApp::start().await;
    for delegate in [&app.approver, &app.member, &app.outsider] {
        set_absence(&app, &app.approver, delegate, (0, 2)).await.assert_invalid_field("delegateId");
    }
}

#[tokio::test]
async fn reversed_past_and_overlong_periods_are_refused() {
    let app = TestApp::start().await;
    for hours in [(3, 2), (-2, -1), (0, 367 * 24)] {
        set_absence(&app, &app.approver, &app.manager, hours).await.assert_invalid_field("endsAt");
    }
}

#[tokio::test]
async fn setting_and_ending_an_absence_are_audited() {
    let app = TestApp::start().await;
    set_absence(&app, &app.approver, &app.manager, (0, 2)).await.expect_success();
    end_absence(&app.approver).await.expect_success();
    let entries = app.auditor.list("/audit?limit=2").await;
    assert_eq!(pluck_field(&entries, "action"), ["absence_ended", "absence_set"]);
}
