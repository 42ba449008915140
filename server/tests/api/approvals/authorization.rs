//! Each approval here is requested by `requester` and owned by `approver`, both in `manager`'s team.

use serde_json::json;

use super::bulk_approval::approve_in_bulk;
use super::{
    build_approval_input, build_approval_path, create_approval, decide_approval, escalate_approval,
    post_action, reassign_approval,
};
use crate::authorization::Rule;

const DECIDERS: [u16; 6] = [403, 200, 200, 403, 200, 200];
const READERS: [u16; 6] = [403, 200, 200, 200, 200, 404];
const OWNER_ONLY: [u16; 6] = [403, 200, 403, 403, 403, 404];

pub fn list_rules() -> Vec<Rule> {
    vec![
        Rule::for_list("GET /approvals", DECIDERS),
        Rule::for_list("GET /approvals/counts", DECIDERS),
        Rule::for_list("GET /approvals/requested", [200; 6]),
        Rule::new("POST /approvals", [201, 201, 201, 201, 201, 422], async |app, caller| {
            caller
                .post(
                    "/approvals",
                    build_approval_input(
                        app,
                        json!({ "approverIds": [app.second_approver.user_id] }),
                    ),
                )
                .await
        }),
        Rule::new("GET /approvals/{id}", READERS, async |app, caller| {
            caller.get(&build_approval_path(&create_approval(app, json!({})).await, "")).await
        }),
        Rule::new("GET /approvals/{id}/events", READERS, async |app, caller| {
            caller
                .get(&build_approval_path(&create_approval(app, json!({})).await, "/events"))
                .await
        }),
        Rule::new("POST /approvals/{id}/decision", OWNER_ONLY, async |app, caller| {
            decide_approval(caller, &create_approval(app, json!({})).await, "approved").await
        }),
        Rule::new("POST /approvals/{id}/escalation", OWNER_ONLY, async |app, caller| {
            escalate_approval(caller, &create_approval(app, json!({})).await, &app.second_approver)
                .await
        }),
        Rule::new(
            "POST /approvals/{id}/reassignment",
            [403, 403, 200, 403, 200, 404],
            async |app, caller| {
                reassign_approval(
                    caller,
                    &create_approval(app, json!({})).await,
                    &app.second_approver,
                )
                .await
            },
        ),
        Rule::new("POST /approvals/bulk-approval", DECIDERS, async |app, caller| {
            approve_in_bulk(caller, &[create_approval(app, json!({})).await]).await
        }),
        Rule::new(
            "POST /approvals/{id}/withdrawal",
            [403, 403, 403, 403, 403, 404],
            async |app, caller| {
                post_action(
                    caller,
                    &create_approval(app, json!({})).await,
                    "/withdrawal",
                    json!({}),
                )
                .await
            },
        ),
        Rule::new(
            "POST /approvals/{id}/comments",
            [403, 200, 200, 403, 200, 404],
            async |app, caller| {
                post_action(
                    caller,
                    &create_approval(app, json!({})).await,
                    "/comments",
                    json!({ "comment": "Why?" }),
                )
                .await
            },
        ),
    ]
}
