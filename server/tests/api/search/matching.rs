use serde_json::json;

use super::search_group;
use crate::chat::{create_channel, send_message};
use crate::support::{TestApp, pluck_field};
use crate::tasks::create_task;

/// Asserts that, among tasks with all of the titles, each query finds only its own.
async fn assert_queries_find_titles(queries_and_titles: &[(&str, &str)]) {
    let app = TestApp::start().await;
    for (_, title) in queries_and_titles {
        create_task(&app.member, json!({ "title": title })).await;
    }
    for (query, title) in queries_and_titles {
        assert_eq!(
            pluck_field(&search_group(&app.member, query, "tasks").await, "title"),
            [*title],
            "query {query}"
        );
    }
}

#[tokio::test]
async fn prefixes_match_in_any_case_and_order() {
    assert_queries_find_titles(&[("INVO", "Send invoice"), ("sto col", "Count cold store")]).await;
}

#[tokio::test]
async fn case_17_accents_are_optional() {
    assert_queries_find_titles(&[
        ("recu", "Reçu du café"),
        ("entrepôt", "Entrepot 2"),
        ("lodz", "Truck to Łódź"),
    ])
    .await;
}

#[tokio::test]
async fn case_17_word_is_found_in_text_without_spaces() {
    let app = TestApp::start().await;
    let message =
        send_message(&app.requester, &create_channel(&app).await, "请把发票寄到仓库").await;
    assert_eq!(search_group(&app.member, "发票", "messages").await[0]["id"], message["id"]);
}

#[tokio::test]
async fn case_18_operators_and_punctuation_are_literal_text() {
    let cases = [
        ("PO-1042", "Close PO-1042"),
        ("O'Neil", "Call O’Neil"),
        ("50%", "Fill to 50%"),
        ("AND", "Pick and pack"),
    ];
    assert_queries_find_titles(&cases).await;
}

#[tokio::test]
async fn case_18_query_without_words_finds_nothing() {
    let app = TestApp::start().await;
    create_task(&app.member, json!({})).await;
    for query in ["\"", "", "*", "scope: ("] {
        assert!(search_group(&app.member, query, "tasks").await.is_empty(), "query {query}");
    }
}

#[tokio::test]
async fn record_number_matches_exactly() {
    let app = TestApp::start().await;
    for _ in 0..10 {
        create_task(&app.member, json!({})).await;
    }
    assert_eq!(pluck_field(&search_group(&app.member, "tsk-1", "tasks").await, "label"), ["TSK-1"]);
}

#[tokio::test]
async fn match_is_highlighted_in_its_original_spelling() {
    let app = TestApp::start().await;
    create_task(&app.member, json!({ "title": "Reçu du café" })).await;
    let expected =
        json!([{ "text": "Reçu du ", "isMatch": false }, { "text": "café", "isMatch": true }]);
    assert_eq!(search_group(&app.member, "caf", "tasks").await[0]["titleSegments"], expected);
}

#[tokio::test]
async fn excerpt_includes_a_match_deep_in_the_text() {
    let app = TestApp::start().await;
    create_task(
        &app.member,
        json!({ "description": format!("{} invoice", "filler ".repeat(100)) }),
    )
    .await;
    assert_eq!(
        search_group(&app.member, "invoice", "tasks").await[0]["excerptSegments"][1]["text"],
        "invoice"
    );
}

#[tokio::test]
async fn people_are_found_by_team_and_paged_by_name() {
    let app = TestApp::start().await;
    let people =
        app.member.list_all_pages("/search/results?group=users&query=operat&limit=2").await;
    assert_eq!(pluck_field(&people, "title"), ["approver", "manager", "requester"]);
}

#[tokio::test]
async fn group_pages_from_the_newest_match() {
    let app = TestApp::start().await;
    for _ in 0..3 {
        create_task(&app.member, json!({})).await;
    }
    let results =
        app.member.list_all_pages("/search/results?group=tasks&query=stock&limit=2").await;
    assert_eq!(pluck_field(&results, "label"), ["TSK-3", "TSK-2", "TSK-1"]);
}

#[tokio::test]
async fn query_over_200_characters_is_refused() {
    TestApp::start()
        .await
        .member
        .get(&format!("/search?query={}", "x".repeat(201)))
        .await
        .assert_invalid_field("query");
}

#[tokio::test]
async fn prefix_finds_every_word_however_many_share_it() {
    let app = TestApp::start().await;
    for word_count in 1..=20 {
        create_task(&app.member, json!({ "title": format!("pallet{word_count}") })).await;
        assert_eq!(
            app.member.list("/search/results?group=tasks&query=pallet").await.len(),
            word_count
        );
    }
}
