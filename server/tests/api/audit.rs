use chrono::TimeDelta;
use countersign::database::{Origin, WriteTransaction};
use countersign::keys::hash_sha256;
use serde_json::json;

use crate::approvals::{create_approval, decide_approval};
use crate::authorization::Rule;
use crate::support::{TestApp, get_id, pluck_field};

pub fn list_authorization_rules() -> Vec<Rule> {
    vec![
        Rule::for_list("GET /audit", [403, 403, 403, 200, 200, 200]),
        Rule::for_list("GET /audit/export", [403, 403, 403, 200, 200, 200]),
        Rule::new("GET /audit/{id}", [403, 403, 403, 200, 200, 404], async |app, caller| {
            caller.get(&format!("/audit/{}", get_id(&app.auditor.list("/audit").await[0]))).await
        }),
    ]
}

#[tokio::test]
async fn check_12_decision_is_audited_with_device_mobile() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    decide_approval(&app.approver, &approval, "approved").await.expect_success();
    let entry = &app.auditor.list("/audit").await[0];
    assert_eq!(
        json!([entry["objectId"], entry["action"], entry["actorId"], entry["device"]]),
        json!([approval["id"], "approved", app.approver.user_id, "mobile"])
    );
}

#[tokio::test]
async fn decision_entry_holds_the_amount() {
    let app = TestApp::start().await;
    let amount = json!({ "minorUnits": 1_890_000, "currency": "USD" });
    decide_approval(
        &app.approver,
        &create_approval(&app, json!({ "amount": amount })).await,
        "approved",
    )
    .await
    .expect_success();
    assert_eq!(app.auditor.list("/audit").await[0]["changes"]["amount"]["after"], amount);
}

#[tokio::test]
async fn each_entry_holds_the_hash_of_the_previous_one() {
    let app = TestApp::start().await;
    let entries = app.auditor.list_all_pages("/audit?limit=5").await;
    let mut expected_hashes = pluck_field(&entries[1..], "hash");
    expected_hashes.push(json!(""));
    assert_eq!(pluck_field(&entries, "previousHash"), expected_hashes);
}

#[tokio::test]
async fn filters_narrow_by_actor_and_object_type() {
    let app = TestApp::start().await;
    decide_approval(&app.approver, &create_approval(&app, json!({})).await, "approved")
        .await
        .expect_success();
    let path = format!("/audit?objectType=approval&actorId={}", app.requester.user_id);
    assert_eq!(pluck_field(&app.auditor.list(&path).await, "action"), ["created"]);
}

#[tokio::test]
async fn audit_entries_and_decision_events_are_append_only() {
    let app = TestApp::start().await;
    create_approval(&app, json!({})).await;
    for statement in [
        "UPDATE audit_entries SET action = 'edited'",
        "DELETE FROM audit_entries",
        "INSERT OR REPLACE INTO audit_entries SELECT * FROM audit_entries",
        "UPDATE decision_events SET comment = 'edited'",
        "DELETE FROM decision_events",
    ] {
        let mut transaction =
            WriteTransaction::begin(app.get_state(), Origin::maintenance()).await.unwrap();
        let error = sqlx::query(statement).execute(&mut *transaction).await.unwrap_err();
        assert!(error.to_string().contains("append-only"), "{statement}: {error}");
    }
}

#[tokio::test]
async fn time_filter_includes_its_start_and_excludes_its_end() {
    let app = TestApp::start().await;
    let mut times = Vec::new();
    for _ in 0..2 {
        app.advance_clock(TimeDelta::minutes(1)).await;
        times.push(app.get_time());
        create_approval(&app, json!({})).await;
    }
    let path = format!("/audit?startTime={}&endTime={}", times[0], times[1]);
    assert_eq!(pluck_field(&app.auditor.list(&path).await, "at"), [json!(times[0])]);
}

#[tokio::test]
async fn export_is_audited() {
    let app = TestApp::start().await;
    let last_row = app.auditor.download_csv("/audit/export").await.pop().unwrap();
    assert_eq!([&last_row["Actor"], &last_row["Action"]], ["auditor", "exported"]);
}

#[tokio::test]
async fn exported_row_is_enough_to_recompute_its_hash() {
    let app = TestApp::start().await;
    create_approval(&app, json!({})).await;
    let row = &app.auditor.download_csv("/audit/export?objectType=approval").await[0];
    let sequence: i64 = row["Sequence"].parse().unwrap();
    let fields = json!([
        row["Previous hash"],
        row["Entry id"],
        row["Workspace id"],
        sequence,
        row["Actor id"],
        row["Object type"],
        row["Object id"],
        row["Object"],
        row["Action"],
        row["Changes"],
        row["Time"],
        row["Device"]
    ]);
    assert_eq!(hash_sha256(fields.to_string()), row["Hash"]);
}
