use std::fs;

use serde_json::Value;
use sqlx::{AssertSqlSafe, Row};

use super::TestApp;

/// Explains the one query in `.sqlx/` whose text contains `sql_fragment`.
pub async fn assert_uses_index_without_sort(app: &TestApp, sql_fragment: &str) {
    let read_query = |entry: std::io::Result<fs::DirEntry>| {
        let metadata: Value =
            serde_json::from_slice(&fs::read(entry.unwrap().path()).unwrap()).unwrap();
        metadata["query"].as_str().unwrap().to_owned()
    };
    let queries =
        fs::read_dir(concat!(env!("CARGO_MANIFEST_DIR"), "/.sqlx")).unwrap().map(read_query);
    let matches: Vec<String> = queries.filter(|query| query.contains(sql_fragment)).collect();
    assert_eq!(matches.len(), 1, "sql_fragment {sql_fragment:?} must match exactly one query");

    let mut reader = app.get_state().database.acquire_reader().await.unwrap();
    let statement = AssertSqlSafe(format!("EXPLAIN QUERY PLAN {}", matches[0]));
    let rows = sqlx::raw_sql(statement).fetch_all(&mut *reader).await.unwrap();
    let plan: Vec<String> = rows.iter().map(|row| row.get("detail")).collect();
    assert!(
        !plan.iter().any(|step| step.starts_with("SCAN") || step.contains("TEMP B-TREE")),
        "{plan:#?}"
    );
}
