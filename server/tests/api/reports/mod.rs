mod exports;
mod figures;

use crate::authorization::Rule;

const READERS: [u16; 6] = [403, 403, 200, 200, 200, 200];

pub fn list_authorization_rules() -> Vec<Rule> {
    vec![
        Rule::for_list("GET /reports", READERS),
        Rule::new("GET /reports/{id}", READERS, async |_, caller| {
            caller.get("/reports/task_load").await
        }),
        Rule::new("GET /reports/{id}/export", READERS, async |_, caller| {
            caller.get("/reports/task_load/export").await
        }),
    ]
}
