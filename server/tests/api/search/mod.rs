mod matching;
mod visibility;

use serde_json::Value;

use crate::authorization::Rule;
use crate::support::TestClient;

pub fn list_authorization_rules() -> Vec<Rule> {
    vec![
        Rule::new("GET /search", [200; 6], async |_, caller| caller.get("/search?query=a").await),
        Rule::new("GET /search/results", [200; 6], async |_, caller| {
            caller.get("/search/results?query=a&group=tasks").await
        }),
    ]
}

async fn search_group(client: &TestClient, query: &str, group: &str) -> Vec<Value> {
    let path = format!("/search?{}", serde_urlencoded::to_string([("query", query)]).unwrap());
    client.get(&path).await.expect_success()[group].as_array().unwrap().clone()
}
