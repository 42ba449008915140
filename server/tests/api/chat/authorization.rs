//! Of the callers, only `member` is in each conversation here.

use serde_json::json;

use super::{
    add_member, build_conversation_path, create_channel, leave_conversation, mark_read,
    post_message, send_message,
};
use crate::authorization::Rule;
use crate::support::get_id;

const fn allow_only_member(status: u16) -> [u16; 6] {
    [status, 403, 403, 403, 403, 404]
}

pub fn list_authorization_rules() -> Vec<Rule> {
    vec![
        Rule::for_list("GET /presence", [200; 6]),
        Rule::for_list("GET /conversations", [200; 6]),
        Rule::for_list("GET /conversations/counts", [200; 6]),
        Rule::new("POST /conversations", [201, 201, 201, 201, 201, 422], async |app, caller| {
            let input = json!({ "kind": "direct", "memberIds": [app.requester.user_id] });
            caller.post("/conversations", input).await
        }),
        Rule::new("GET /conversations/{id}", allow_only_member(200), async |app, caller| {
            caller.get(&build_conversation_path(&create_channel(app).await, "")).await
        }),
        Rule::new(
            "POST /conversations/{id}/members",
            allow_only_member(200),
            async |app, caller| add_member(caller, &create_channel(app).await, caller).await,
        ),
        Rule::new(
            "DELETE /conversations/{id}/membership",
            allow_only_member(204),
            async |app, caller| leave_conversation(caller, &create_channel(app).await).await,
        ),
        Rule::new(
            "GET /conversations/{id}/messages",
            allow_only_member(200),
            async |app, caller| {
                caller.get(&build_conversation_path(&create_channel(app).await, "/messages")).await
            },
        ),
        Rule::new(
            "POST /conversations/{id}/messages",
            allow_only_member(201),
            async |app, caller| {
                post_message(caller, &create_channel(app).await, json!({ "body": "Hello" })).await
            },
        ),
        Rule::new(
            "PUT /conversations/{id}/read-marker",
            allow_only_member(200),
            async |app, caller| mark_read(caller, &create_channel(app).await, 0).await,
        ),
        Rule::new("GET /messages/{id}", allow_only_member(200), async |app, caller| {
            let message = send_message(&app.requester, &create_channel(app).await, "Hello").await;
            caller.get(&format!("/messages/{}", get_id(&message))).await
        }),
    ]
}
