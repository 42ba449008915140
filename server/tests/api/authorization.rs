//! The authorization table: every operation, called by every role and from another workspace.

use std::collections::BTreeSet;
use std::rc::Rc;

use countersign::database::Origin;
use countersign::openapi::build_document;
use countersign::workspaces::commands::set_mobile_access;
use futures_util::future::LocalBoxFuture;
use serde_json::json;
use uuid::Uuid;

use crate::support::{TestApp, TestClient, TestResponse};

type Call = Box<dyn for<'a> Fn(&'a TestApp, &'a TestClient) -> LocalBoxFuture<'a, TestResponse>>;

const CALLER_NAMES: [&str; 6] = ["member", "approver", "manager", "auditor", "admin", "outsider"];

pub struct Rule {
    operation: &'static str,
    expected_statuses: [u16; 6],
    call: Call,
}

impl Rule {
    /// `expected_statuses` follow `CALLER_NAMES`. `call` creates its own records, once per caller.
    pub fn new(
        operation: &'static str,
        expected_statuses: [u16; 6],
        call: impl AsyncFn(&TestApp, &TestClient) -> TestResponse + 'static,
    ) -> Self {
        let call = Rc::new(call);
        let call: Call = Box::new(move |app, caller| {
            let call = call.clone();
            Box::pin(async move { call(app, caller).await })
        });
        Self { operation, expected_statuses, call }
    }

    /// A rule for a GET operation that needs no record.
    pub fn for_list(operation: &'static str, expected_statuses: [u16; 6]) -> Self {
        Self::new(operation, expected_statuses, async |_, caller| {
            caller.get(operation.trim_start_matches("GET ")).await
        })
    }
}

fn list_rules() -> Vec<Rule> {
    [
        vec![Rule::for_list("GET /health", [204; 6])],
        crate::approvals::authorization::list_rules(),
        crate::audit::list_authorization_rules(),
        crate::auth::authorization::list_rules(),
        crate::inbox::list_authorization_rules(),
        crate::members::list_authorization_rules(),
        crate::absences::list_authorization_rules(),
        crate::account::list_authorization_rules(),
        crate::attachments::list_authorization_rules(),
        crate::chat::list_authorization_rules(),
        crate::delivery::list_authorization_rules(),
        crate::documents::list_authorization_rules(),
        crate::projects::list_authorization_rules(),
        crate::reports::list_authorization_rules(),
        crate::requests::list_authorization_rules(),
        crate::routines::list_authorization_rules(),
        crate::search::list_authorization_rules(),
        crate::tasks::list_authorization_rules(),
    ]
    .into_iter()
    .flatten()
    .collect()
}

struct Operation {
    method: String,
    path: String,
    requires_token: bool,
}

fn list_operations() -> Vec<Operation> {
    let document = json!(build_document());
    let mut operations = Vec::new();
    for (path, item) in document["paths"].as_object().unwrap() {
        for (method, operation) in item.as_object().unwrap() {
            let requires_token = operation.get("security").is_none();
            operations.push(Operation {
                method: method.to_uppercase(),
                path: path.clone(),
                requires_token,
            });
        }
    }
    operations
}

async fn assert_token_operations_fail(client: &TestClient, status: u16, code: &str) {
    for operation in list_operations().iter().filter(|operation| operation.requires_token) {
        let path = operation.path.replace("{id}", &Uuid::nil().to_string());
        let response = client.send_json(operation.method.parse().unwrap(), &path, json!({})).await;
        assert_eq!(
            (response.status, &response.body["code"]),
            (status, &json!(code)),
            "{} {path}",
            operation.method
        );
    }
}

#[test]
fn every_operation_has_a_rule() {
    let operations: BTreeSet<String> = list_operations()
        .iter()
        .map(|operation| format!("{} {}", operation.method, operation.path))
        .collect();
    let ruled_operations: BTreeSet<String> =
        list_rules().iter().map(|rule| rule.operation.to_owned()).collect();
    assert_eq!(operations.symmetric_difference(&ruled_operations).collect::<Vec<_>>(), [""; 0]);
}

#[tokio::test]
async fn each_caller_gets_the_status_of_the_rule() {
    let mut mismatches = Vec::new();
    for rule in list_rules() {
        let app = TestApp::start().await;
        let callers =
            [&app.member, &app.approver, &app.manager, &app.auditor, &app.admin, &app.outsider];
        for ((caller, name), expected) in
            callers.into_iter().zip(CALLER_NAMES).zip(rule.expected_statuses)
        {
            let response = (rule.call)(&app, caller).await;
            if response.status != expected {
                mismatches.push(format!(
                    "{} as {name}: expected {expected}, got {response:?}",
                    rule.operation
                ));
            }
        }
    }
    assert!(mismatches.is_empty(), "{mismatches:#?}");
}

#[tokio::test]
async fn operations_refuse_a_caller_without_a_token() {
    let app = TestApp::start().await;
    assert_token_operations_fail(&app.anonymous, 401, "unauthorized").await;
}

#[tokio::test]
async fn operations_refuse_a_workspace_with_mobile_access_off() {
    let app = TestApp::start().await;
    set_mobile_access(app.get_state(), Origin::system(app.workspace_id), false).await.unwrap();
    assert_token_operations_fail(&app.admin, 403, "mobile_access_disabled").await;
}
