//! Each task here is created by `requester` and assigned to `approver`, both in `manager`'s team.

use serde_json::json;

use super::{
    add_comment, build_task_input, build_task_path, create_delegated_task, delete_task, update_task,
};
use crate::authorization::Rule;

const READERS: [u16; 6] = [403, 200, 200, 200, 200, 404];

pub fn list_authorization_rules() -> Vec<Rule> {
    let build_read_rule = |operation, suffix: &'static str| {
        Rule::new(operation, READERS, async move |app, caller| {
            caller.get(&build_task_path(&create_delegated_task(app).await, suffix)).await
        })
    };
    vec![
        Rule::for_list("GET /tasks", [200; 6]),
        Rule::new("GET /tasks/counts", [200; 6], async |app, caller| {
            let now = app.get_time();
            caller.get(&format!("/tasks/counts?now={now}&endOfDay={now}")).await
        }),
        Rule::new("POST /tasks", [201; 6], async |_, caller| {
            caller.post("/tasks", build_task_input(caller, json!({}))).await
        }),
        build_read_rule("GET /tasks/{id}", ""),
        build_read_rule("GET /tasks/{id}/events", "/events"),
        build_read_rule("GET /tasks/{id}/comments", "/comments"),
        Rule::new("PATCH /tasks/{id}", [403, 200, 200, 403, 200, 404], async |app, caller| {
            let task = create_delegated_task(app).await;
            update_task(caller, &task, json!({ "priority": "high" })).await
        }),
        Rule::new("DELETE /tasks/{id}", [403, 403, 200, 403, 200, 404], async |app, caller| {
            delete_task(caller, &create_delegated_task(app).await).await
        }),
        Rule::new(
            "POST /tasks/{id}/comments",
            [403, 201, 201, 403, 201, 404],
            async |app, caller| {
                add_comment(caller, &create_delegated_task(app).await, "Why?").await
            },
        ),
    ]
}
