use chrono::TimeDelta;
use countersign::delivery::Mail;
use serde_json::json;

use super::create_escalation;
use crate::approvals::{create_approval, decide_approval};
use crate::support::{TestApp, assert_uses_index_without_sort, get_id};

async fn list_mail_after(app: &TestApp, minutes: i64) -> Vec<Mail> {
    app.advance_clock(TimeDelta::minutes(minutes)).await;
    app.server.mailer.list_mail()
}

#[tokio::test]
async fn urgent_item_unread_for_15_minutes_is_mailed_with_a_link() {
    let app = TestApp::start().await;
    let approval = create_escalation(&app, json!({})).await;
    assert!(list_mail_after(&app, 14).await.is_empty());
    let mail = &list_mail_after(&app, 1).await[0];
    assert_eq!(
        (&*mail.to, &*mail.subject),
        ("manager@acme.example", "Escalated to you: Replace dock leveller")
    );
    let link = format!(
        "countersign://open?workspaceId={}&targetType=approval&targetId={}",
        app.workspace_id,
        get_id(&approval)
    );
    assert!(mail.body.ends_with(&link), "{}", mail.body);
}

#[tokio::test]
async fn item_is_mailed_once_although_it_becomes_more_urgent() {
    let app = TestApp::start().await;
    create_escalation(&app, json!({})).await;
    for minutes in [15, 9 * 60, 15, 60] {
        app.advance_clock(TimeDelta::minutes(minutes)).await;
    }
    let mail = list_mail_after(&app, 15).await;
    assert_eq!(mail.iter().filter(|mail| mail.to == "manager@acme.example").count(), 1);
}

#[tokio::test]
async fn read_item_is_not_mailed() {
    let app = TestApp::start().await;
    create_escalation(&app, json!({})).await;
    app.manager.post("/inbox/read-all", json!({})).await.expect_success();
    assert!(list_mail_after(&app, 15).await.is_empty());
}

#[tokio::test]
async fn resolved_item_is_not_mailed() {
    let app = TestApp::start().await;
    let approval = create_escalation(&app, json!({})).await;
    decide_approval(&app.approver, &approval, "approved").await.expect_success();
    assert!(list_mail_after(&app, 15).await.is_empty());
}

#[tokio::test]
async fn item_that_is_not_urgent_is_not_mailed() {
    let app = TestApp::start().await;
    create_approval(&app, json!({})).await;
    assert!(list_mail_after(&app, 15).await.is_empty());
}

#[tokio::test]
async fn due_items_are_found_by_index() {
    assert_uses_index_without_sort(&TestApp::start().await, "mail_due_at <= ?").await;
}
