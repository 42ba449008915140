use std::cell::Cell;
use std::collections::BTreeSet;

use chrono::TimeDelta;
use countersign::database::{Origin, WriteTransaction};
use countersign::requests;
use serde_json::json;

use super::{
    apply_transition, create_request, create_taken_request, create_type, list_inbox_reasons,
    list_sla_push_types, register_device, reload_request, submit_request,
};
use crate::support::{TestApp, assert_uses_index_without_sort};

#[tokio::test]
async fn check_8_manager_gets_a_risk_push_for_a_request_that_they_can_open() {
    let app = TestApp::start().await;
    register_device(&app.manager).await;
    let request = create_request(&app, json!({ "slaHours": 10 })).await;
    app.advance_clock(TimeDelta::hours(9)).await;

    let [push] = app.server.push_sender.list_pushes().try_into().unwrap();
    let payload = json!(push.payload);
    assert_eq!(push.user_id, app.manager.user_id);
    assert_eq!(
        [&payload["type"], &payload["targetType"], &payload["targetId"]],
        [&json!("sla_risk"), &json!("request"), &request["id"]]
    );
    reload_request(&app.manager, &request).await;
}

#[tokio::test]
async fn case_15_each_stage_alerts_each_recipient_once_across_a_restart() {
    let mut app = TestApp::start().await;
    let recipients = [app.manager.clone(), app.member.clone()];
    for recipient in &recipients {
        register_device(recipient).await;
    }
    create_taken_request(&app).await;
    app.advance_clock(TimeDelta::hours(7)).await;

    let mut push_types_before_restart = [vec![], vec![]];
    for minute in 7 * 60 + 1..=12 * 60 {
        if minute == 9 * 60 {
            push_types_before_restart = recipients.each_ref().map(|r| list_sla_push_types(&app, r));
            app.restart().await;
        }
        app.advance_clock(TimeDelta::minutes(1)).await;
        let expected_types = match minute {
            ..=480 => vec![],
            481..=600 => vec!["sla_risk"],
            601.. => vec!["sla_risk", "sla_breached"],
        };
        for (recipient, earlier_types) in recipients.iter().zip(&push_types_before_restart) {
            let push_types = [earlier_types.clone(), list_sla_push_types(&app, recipient)].concat();
            assert_eq!(push_types, expected_types, "minute {minute}");
        }
    }
}

#[tokio::test]
async fn stages_missed_while_the_server_was_down_alert_when_it_is_back() {
    let mut app = TestApp::start().await;
    register_device(&app.manager).await;
    create_request(&app, json!({})).await;
    app.server.clock.advance(TimeDelta::hours(30));
    app.restart().await;
    app.server.run_due_jobs().await;
    assert_eq!(list_sla_push_types(&app, &app.manager), ["sla_risk", "sla_breached"]);
    assert_eq!(list_inbox_reasons(&app.manager).await, ["sla_breached"]);
}

#[tokio::test]
async fn unassigned_request_alerts_the_whole_team() {
    let app = TestApp::start().await;
    create_request(&app, json!({})).await;
    app.advance_clock(TimeDelta::hours(9)).await;
    for client in [&app.member, &app.second_approver] {
        assert_eq!(list_inbox_reasons(client).await, ["sla_risk"]);
    }
}

#[tokio::test]
async fn assigned_request_does_not_alert_the_rest_of_the_team() {
    let app = TestApp::start().await;
    create_taken_request(&app).await;
    app.advance_clock(TimeDelta::hours(9)).await;
    assert!(list_inbox_reasons(&app.second_approver).await.is_empty());
}

#[tokio::test]
async fn taking_an_alerted_request_resolves_the_alert_for_colleagues_only() {
    let app = TestApp::start().await;
    let request = create_request(&app, json!({})).await;
    app.advance_clock(TimeDelta::hours(9)).await;
    apply_transition(&app.member, &request, "take").await;
    assert!(list_inbox_reasons(&app.second_approver).await.is_empty());
    for client in [&app.member, &app.manager] {
        assert_eq!(list_inbox_reasons(client).await, ["sla_risk"]);
    }
}

#[tokio::test]
async fn admins_are_alerted_for_a_requester_without_a_manager() {
    let app = TestApp::start().await;
    submit_request(&app.member, create_type(&app, json!({})).await, json!({}))
        .await
        .expect_success();
    app.advance_clock(TimeDelta::hours(9)).await;
    assert_eq!(list_inbox_reasons(&app.admin).await, ["sla_risk"]);
}

#[tokio::test]
async fn alerted_manager_reads_the_request_whatever_their_role() {
    let app = TestApp::start().await;
    let mut transaction =
        WriteTransaction::begin(app.get_state(), Origin::maintenance()).await.unwrap();
    let demotion = sqlx::query("UPDATE memberships SET role = 'member' WHERE user_id = ?");
    demotion.bind(app.manager.user_id).execute(&mut *transaction).await.unwrap();
    transaction.commit_without_audit_entry().await.unwrap();
    let request = create_request(&app, json!({})).await;
    app.advance_clock(TimeDelta::hours(9)).await;
    reload_request(&app.manager, &request).await;
}

#[tokio::test]
async fn closing_resolves_the_alert_and_prevents_the_next() {
    let app = TestApp::start().await;
    let request = create_taken_request(&app).await;
    app.advance_clock(TimeDelta::hours(9)).await;
    apply_transition(&app.member, &request, "resolve").await;
    app.advance_clock(TimeDelta::hours(9)).await;
    assert!(list_inbox_reasons(&app.manager).await.is_empty());
}

#[tokio::test]
async fn other_writes_run_between_batches_of_alerts() {
    const REQUEST_COUNT: i64 = 120;
    let app = TestApp::start().await;
    let type_id = create_type(&app, json!({})).await;
    for _ in 0..REQUEST_COUNT {
        submit_request(&app.requester, type_id, json!({})).await.expect_success();
    }
    app.server.clock.advance(TimeDelta::hours(9));

    let is_job_finished = Cell::new(false);
    let job = async {
        let result = requests::run_due_jobs(app.get_state()).await;
        is_job_finished.set(true);
        result.unwrap();
    };
    let competing_writer = async {
        let mut observed_counts = BTreeSet::new();
        while !is_job_finished.get() {
            observed_counts.insert(count_alerted_requests(&app).await);
        }
        observed_counts
    };
    let ((), observed_counts) = tokio::join!(job, competing_writer);

    assert!(observed_counts.range(1..REQUEST_COUNT).count() >= 2, "{observed_counts:?}");
    assert_eq!(count_alerted_requests(&app).await, REQUEST_COUNT);
}

/// Counts on the write connection, so that it returns only when a write could have run.
async fn count_alerted_requests(app: &TestApp) -> i64 {
    let mut transaction =
        WriteTransaction::begin(app.get_state(), Origin::maintenance()).await.unwrap();
    let query = sqlx::query_scalar("SELECT count(sla_alerted_stage) FROM requests");
    query.fetch_one(&mut *transaction).await.unwrap()
}

#[tokio::test]
async fn due_alert_query_uses_an_index_without_a_sort() {
    assert_uses_index_without_sort(&TestApp::start().await, "requests.sla_next_alert_at < ?").await;
}
