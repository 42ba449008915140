use serde_json::json;

use crate::authorization::Rule;
use crate::support::{TestApp, pluck_field};

pub fn list_authorization_rules() -> Vec<Rule> {
    vec![Rule::for_list("GET /me", [200; 6]), Rule::for_list("GET /directory", [200; 6])]
}

#[tokio::test]
async fn identity_lists_the_permissions_of_the_role() {
    let app = TestApp::start().await;
    assert_eq!(app.approver.get("/me").await.body["permissions"], json!(["decide_approvals"]));
}

#[tokio::test]
async fn directory_pages_through_one_workspace_by_name() {
    let app = TestApp::start().await;
    let names = pluck_field(&app.member.list_all_pages("/directory?limit=3").await, "name");
    assert_eq!(
        names,
        ["admin", "approver", "auditor", "manager", "member", "requester", "second_approver"]
    );
}
