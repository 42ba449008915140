use super::identity_provider::{TestProvider, start_sso};
use super::mfa::{SECRET, enable_mfa, generate_code, submit_code};
use super::workspaces::switch_workspace;
use super::{log_in, log_in_as_member, log_out, refresh_tokens};
use crate::authorization::Rule;
use crate::support::{DOMAIN, PASSWORD};

pub fn list_rules() -> Vec<Rule> {
    vec![
        Rule::new("POST /auth/login", [200, 200, 200, 200, 200, 401], async |app, caller| {
            let identity = caller.get("/me").await.expect_success();
            log_in(app, identity["user"]["email"].as_str().unwrap(), PASSWORD).await
        }),
        Rule::new("POST /auth/refresh", [200; 6], async |app, _| {
            refresh_tokens(app, &log_in_as_member(app).await).await
        }),
        Rule::new("POST /auth/logout", [204; 6], async |app, _| {
            log_out(app, &log_in_as_member(app).await).await
        }),
        Rule::new("POST /auth/mfa", [200; 6], async |app, _| {
            enable_mfa(app).await;
            submit_code(app, &log_in_as_member(app).await, &generate_code(app, SECRET)).await
        }),
        Rule::new("POST /auth/sso", [200; 6], async |app, _| {
            TestProvider::start(app).await;
            start_sso(app, DOMAIN).await
        }),
        Rule::new("POST /auth/workspace", [200, 200, 200, 200, 200, 404], async |app, caller| {
            switch_workspace(caller, app.workspace_id).await
        }),
        Rule::for_list("GET /workspaces", [200; 6]),
    ]
}
