use countersign::database::Origin;
use countersign::members::Role;
use countersign::people::{Position, update_member};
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

#[tokio::test]
async fn role_change_takes_effect_on_the_next_request_and_the_socket() {
    let app = TestApp::start().await;
    let mut socket = app.auditor.connect_socket().await.unwrap();
    let (origin, position) =
        (Origin::system(app.workspace_id), Position::new(Role::Member, "", ""));
    update_member(app.get_state(), origin, app.auditor.user_id, position, &[]).await.unwrap();
    app.auditor.get("/audit").await.assert_error(403, "not_permitted");
    socket.assert_disconnected().await;
}
