mod app;
mod client;
mod query_plan;
mod socket;

pub use app::{DOMAIN, PASSWORD, TestApp};
pub use client::{TestClient, TestResponse};
pub use query_plan::assert_uses_index_without_sort;
use serde_json::Value;

pub fn generate_client_id() -> String {
    uuid::Uuid::new_v4().to_string()
}

/// Returns the object `base` with the fields of `overrides` added or replaced.
pub fn merge_json(mut base: Value, overrides: Value) -> Value {
    base.as_object_mut().unwrap().extend(overrides.as_object().unwrap().clone());
    base
}

/// Returns `field` of each item.
pub fn pluck_field(items: &[Value], field: &str) -> Vec<Value> {
    items.iter().map(|item| item[field].clone()).collect()
}

pub fn get_id(record: &Value) -> &str {
    record["id"].as_str().unwrap()
}
