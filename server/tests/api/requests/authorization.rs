//! Each request here is from `requester`, in `manager`'s team, and is handled by `member`'s team.

use serde_json::json;

use super::{
    build_request_path, create_request, create_type, post_action, post_comment, post_transition,
    submit_request,
};
use crate::authorization::Rule;

const READERS: [u16; 6] = [200, 403, 200, 200, 200, 404];
const HANDLERS: [u16; 6] = [200, 403, 403, 403, 200, 404];
const COMMENTERS: [u16; 6] = [200, 403, 200, 403, 200, 404];

pub fn list_authorization_rules() -> Vec<Rule> {
    vec![
        Rule::for_list("GET /request-types", [200; 6]),
        Rule::for_list("GET /requests", [200; 6]),
        Rule::for_list("GET /requests/counts", [200; 6]),
        Rule::new("POST /requests", [201, 201, 201, 201, 201, 422], async |app, caller| {
            submit_request(caller, create_type(app, json!({})).await, json!({})).await
        }),
        Rule::new("GET /requests/{id}", READERS, async |app, caller| {
            caller.get(&build_request_path(&create_request(app, json!({})).await, "")).await
        }),
        Rule::new("GET /requests/{id}/events", READERS, async |app, caller| {
            caller.get(&build_request_path(&create_request(app, json!({})).await, "/events")).await
        }),
        Rule::new("POST /requests/{id}/transitions", HANDLERS, async |app, caller| {
            post_transition(caller, &create_request(app, json!({})).await, "take").await
        }),
        Rule::new("POST /requests/{id}/assignment", HANDLERS, async |app, caller| {
            let fields = json!({ "assigneeId": app.second_approver.user_id });
            post_action(caller, &create_request(app, json!({})).await, "/assignment", fields).await
        }),
        Rule::new("POST /requests/{id}/comments", COMMENTERS, async |app, caller| {
            post_comment(caller, &create_request(app, json!({})).await).await
        }),
    ]
}
