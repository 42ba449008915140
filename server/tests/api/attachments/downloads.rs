use chrono::TimeDelta;
use reqwest::Method;

use super::{
    PDF, build_form, build_part, get_content_path, post_form, request_download_link, upload_pdf,
};
use crate::support::{TestApp, get_id};

#[tokio::test]
async fn url_serves_the_content_without_an_access_token() {
    let app = TestApp::start().await;
    let link =
        request_download_link(&app.member, &upload_pdf(&app.member).await).await.expect_success();
    let path = link["path"].as_str().unwrap();
    assert_eq!(link["url"], format!("http://{}{path}", app.member.get_address()));
    assert_eq!(app.anonymous.get(path).await.expect_success(), str::from_utf8(PDF).unwrap());
}

#[tokio::test]
async fn content_is_served_with_nosniff_its_type_and_its_name() {
    let app = TestApp::start().await;
    let form = build_form("1", "file", build_part("blob", PDF)).text("fileName", "Reçu \"7\".pdf");
    let attachment = post_form(&app.member, form).await.expect_success();
    let path = get_content_path(&app.member, &attachment).await;
    let response = app.anonymous.build_request(Method::GET, &path).send().await.unwrap();
    let headers = response.headers();
    assert_eq!(headers["x-content-type-options"], "nosniff");
    assert_eq!(headers["content-type"], "application/pdf");
    assert_eq!(
        headers["content-disposition"],
        "attachment; filename=\"Re_u _7_.pdf\"; filename*=UTF-8''Re%C3%A7u%20%227%22.pdf"
    );
}

#[tokio::test]
async fn range_request_returns_those_bytes() {
    let app = TestApp::start().await;
    let path = get_content_path(&app.member, &upload_pdf(&app.member).await).await;
    let request = app.anonymous.build_request(Method::GET, &path).header("range", "bytes=1-3");
    let response = request.send().await.unwrap();
    assert_eq!(response.status(), 206);
    assert_eq!(response.headers()["content-range"], format!("bytes 1-3/{}", PDF.len()));
    assert_eq!(response.text().await.unwrap(), "PDF");
}

#[tokio::test]
async fn range_past_the_end_gets_416() {
    let app = TestApp::start().await;
    let path = get_content_path(&app.member, &upload_pdf(&app.member).await).await;
    let request = app.anonymous.build_request(Method::GET, &path).header("range", "bytes=9000-");
    assert_eq!(request.send().await.unwrap().status(), 416);
}

#[tokio::test]
async fn link_expires_after_five_minutes() {
    let app = TestApp::start().await;
    let path = get_content_path(&app.member, &upload_pdf(&app.member).await).await;
    app.advance_clock(TimeDelta::seconds(299)).await;
    app.anonymous.get(&path).await.expect_success();
    app.advance_clock(TimeDelta::seconds(1)).await;
    app.anonymous.get(&path).await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn link_opens_only_its_own_attachment() {
    let app = TestApp::start().await;
    let (own, other) = (upload_pdf(&app.member).await, upload_pdf(&app.admin).await);
    let path = get_content_path(&app.member, &own).await.replace(get_id(&own), get_id(&other));
    app.anonymous.get(&path).await.assert_error(401, "unauthorized");
}
