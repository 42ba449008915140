use super::{log_in, log_in_as_member, log_out, refresh_tokens};
use crate::authorization::Rule;
use crate::support::PASSWORD;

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
    ]
}
