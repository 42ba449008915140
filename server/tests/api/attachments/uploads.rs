use std::time::Duration;

use chrono::TimeDelta;
use countersign::keys::hash_sha256;
use reqwest::multipart::Form;
use serde_json::json;
use tokio::io::AsyncWriteExt;
use tokio::net::TcpStream;

use super::{
    JPEG, PDF, VOICE_NOTE, build_form, build_part, list_files, post_form, upload_file,
    upload_image, upload_pdf, upload_voice_note,
};
use crate::support::TestApp;

const MAXIMUM_FILE_BYTES: usize = 25 * 1024 * 1024;
const EXECUTABLE: &[u8] = b"\x7fELF\x02\x01\x01\0\0\0\0\0\0\0\0\0\x03\0\x3e\0";

fn build_padded_pdf(byte_count: usize) -> Vec<u8> {
    let mut content = PDF.to_vec();
    content.resize(byte_count, b' ');
    content
}

async fn wait_until(condition: impl Fn() -> bool) {
    let poll_condition = async {
        while !condition() {
            tokio::task::yield_now().await;
        }
    };
    tokio::time::timeout(Duration::from_secs(30), poll_condition).await.unwrap();
}

#[tokio::test]
async fn upload_returns_name_type_size_and_hash() {
    let app = TestApp::start().await;
    let attachment = upload_pdf(&app.member).await;
    let expected = json!({
        "id": attachment["id"], "kind": "file", "fileName": "Quote.pdf", "mime": "application/pdf",
        "bytes": PDF.len(), "durationSec": null, "sha256": hash_sha256(PDF),
    });
    assert_eq!(attachment, expected);
}

#[tokio::test]
async fn repeated_client_id_returns_the_first_attachment_and_keeps_one_file() {
    let app = TestApp::start().await;
    let upload = async || {
        post_form(&app.member, build_form("retry", "file", build_part("a.pdf", PDF)))
            .await
            .expect_success()
    };
    let (first, second) = tokio::join!(upload(), upload());
    assert_eq!(first, second);
    assert_eq!(list_files(&app).len(), 1);
}

#[tokio::test]
async fn parts_are_accepted_in_any_order() {
    let app = TestApp::start().await;
    let form = Form::new()
        .part("file", build_part("a.pdf", PDF))
        .text("kind", "file")
        .text("clientId", "1");
    post_form(&app.member, form).await.expect_success();
}

#[tokio::test]
async fn file_of_exactly_25_mb_is_accepted() {
    let app = TestApp::start().await;
    let response =
        upload_file(&app.member, "file", "a.pdf", &build_padded_pdf(MAXIMUM_FILE_BYTES)).await;
    assert_eq!(response.expect_success()["bytes"], MAXIMUM_FILE_BYTES);
}

#[tokio::test]
async fn file_over_25_mb_gets_413_and_leaves_no_file() {
    let app = TestApp::start().await;
    for byte_count in [MAXIMUM_FILE_BYTES + 1, MAXIMUM_FILE_BYTES * 3 / 2] {
        let response =
            upload_file(&app.member, "file", "a.pdf", &build_padded_pdf(byte_count)).await;
        response.assert_error(413, "payload_too_large");
    }
    assert!(list_files(&app).is_empty());
}

#[tokio::test]
async fn large_upload_with_an_expired_token_gets_401_and_not_a_connection_reset() {
    let app = TestApp::start().await;
    app.advance_clock(TimeDelta::days(30)).await;
    let response =
        upload_file(&app.member, "file", "a.pdf", &build_padded_pdf(MAXIMUM_FILE_BYTES)).await;
    response.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn executable_gets_415_under_any_name_and_leaves_no_file() {
    let app = TestApp::start().await;
    for file_name in ["invoice.pdf", "a.docx", "a.xls", "a.txt", "a.png", "a.m4a", "a.exe", "pdf"] {
        upload_file(&app.member, "file", file_name, EXECUTABLE)
            .await
            .assert_error(415, "unsupported_media_type");
    }
    assert!(list_files(&app).is_empty());
}

#[tokio::test]
async fn markup_that_a_browser_would_run_gets_415() {
    let app = TestApp::start().await;
    for file_name in ["a.html", "a.svg"] {
        upload_file(&app.member, "file", file_name, b"<svg/>")
            .await
            .assert_error(415, "unsupported_media_type");
    }
}

#[tokio::test]
async fn office_text_and_archive_files_are_accepted() {
    let app = TestApp::start().await;
    let zip = b"PK\x03\x04\x14\0\0\0";
    let files: [(&str, &[u8], &str); 7] = [
        ("a.ZIP", zip, "application/zip"),
        ("a.ods", zip, "application/vnd.oasis.opendocument.spreadsheet"),
        ("a.xlsx", zip, "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"),
        ("a.doc", b"\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1\0", "application/msword"),
        ("windows-1252.csv", b"MZ-100;caf\xE9\r\n", "text/csv"),
        ("utf-16.txt", b"\xFF\xFEa\0b\0", "text/plain"),
        ("long.m4a", include_bytes!("fixtures/121-seconds.m4a"), "audio/mp4"),
    ];
    for (file_name, content, expected_mime) in files {
        let attachment =
            upload_file(&app.member, "file", file_name, content).await.expect_success();
        assert_eq!(attachment["mime"], expected_mime);
    }
}

#[tokio::test]
async fn image_and_voice_kinds_need_matching_content() {
    let app = TestApp::start().await;
    assert_eq!(upload_image(&app.member).await["mime"], "image/jpeg");
    upload_file(&app.member, "image", "a.pdf", PDF)
        .await
        .assert_error(415, "unsupported_media_type");
    upload_file(&app.member, "voice", "a.jpg", JPEG)
        .await
        .assert_error(415, "unsupported_media_type");
}

#[tokio::test]
async fn case_19_heic_photo_that_was_not_re_encoded_gets_415() {
    let app = TestApp::start().await;
    for file_name in ["IMG_0001.heic", "IMG_0001.jpg"] {
        let response =
            upload_file(&app.member, "image", file_name, b"\0\0\0\x18ftypheic\0\0\0\0mif1heic")
                .await;
        response.assert_error(415, "unsupported_media_type");
    }
}

#[tokio::test]
async fn case_20_aac_is_a_voice_note_with_either_brand_and_any_declared_type() {
    let app = TestApp::start().await;
    for (content, brand) in
        [(VOICE_NOTE, "M4A "), (include_bytes!("fixtures/brand-mp42.m4a"), "mp42")]
    {
        assert_eq!(&content[8..12], brand.as_bytes());
        for declared_type in ["audio/m4a", "audio/x-m4a", "audio/mp4"] {
            let part = build_part("note.m4a", content).mime_str(declared_type).unwrap();
            let form = build_form(&format!("{brand}{declared_type}"), "voice", part);
            let attachment = post_form(&app.member, form).await.expect_success();
            assert_eq!(
                (&attachment["kind"], &attachment["mime"]),
                (&json!("voice"), &json!("audio/mp4"))
            );
        }
    }
}

#[tokio::test]
async fn voice_note_duration_is_read_from_the_file() {
    let app = TestApp::start().await;
    assert_eq!(upload_voice_note(&app.member).await["durationSec"], 10);
}

#[tokio::test]
async fn voice_note_of_120_seconds_is_accepted_and_of_121_gets_422() {
    let app = TestApp::start().await;
    upload_file(&app.member, "voice", "a.m4a", include_bytes!("fixtures/120-seconds.m4a"))
        .await
        .expect_success();
    upload_file(&app.member, "voice", "a.m4a", include_bytes!("fixtures/121-seconds.m4a"))
        .await
        .assert_invalid_field("file");
}

#[tokio::test]
async fn truncated_voice_note_gets_415() {
    let app = TestApp::start().await;
    upload_file(&app.member, "voice", "a.m4a", &VOICE_NOTE[..200])
        .await
        .assert_error(415, "unsupported_media_type");
}

#[tokio::test]
async fn invalid_part_gets_422_naming_it() {
    let app = TestApp::start().await;
    let build_pdf_part = || build_part("a.pdf", PDF);
    for (form, expected_field) in [
        (build_form("", "file", build_pdf_part()), "clientId"),
        (build_form(&"x".repeat(5000), "file", build_pdf_part()), "clientId"),
        (build_form("1", "video", build_pdf_part()), "kind"),
        (build_form("1", "file", build_part("a.txt", b"")), "file"),
        (build_form("1", "file", build_pdf_part()).part("file", build_pdf_part()), "file"),
        (build_form("1", "file", build_part(&format!("{}.pdf", "x".repeat(252)), PDF)), "fileName"),
        (Form::new().text("clientId", "1").text("kind", "file"), "file"),
    ] {
        post_form(&app.member, form).await.assert_invalid_field(expected_field);
    }
    app.member.post("/attachments", json!({})).await.assert_invalid_field("body");
    assert!(list_files(&app).is_empty());
}

#[tokio::test]
async fn file_name_loses_directories_and_hidden_characters() {
    let app = TestApp::start().await;
    let form = build_form("1", "file", build_part("blob", PDF))
        .text("fileName", "../..\\Re\u{202E}çu\r\n.pdf");
    assert_eq!(post_form(&app.member, form).await.expect_success()["fileName"], "Reçu.pdf");
}

#[tokio::test]
async fn aborted_upload_leaves_no_file() {
    let app = TestApp::start().await;
    let request = format!(
        "POST /attachments HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {}\r\n\
         Content-Type: multipart/form-data; boundary=b\r\nContent-Length: 1000000\r\n\r\n\
         --b\r\nContent-Disposition: form-data; name=\"file\"; filename=\"a.pdf\"\r\n\r\n%PDF-1.4",
        app.member.access_token.as_ref().unwrap()
    );
    let mut stream = TcpStream::connect(app.member.get_address()).await.unwrap();
    stream.write_all(request.as_bytes()).await.unwrap();
    wait_until(|| list_files(&app).len() == 1).await;
    drop(stream);
    wait_until(|| list_files(&app).is_empty()).await;
}

#[tokio::test]
async fn audit_entry_of_an_upload_does_not_name_the_file() {
    let app = TestApp::start().await;
    upload_pdf(&app.member).await;
    let entries = app.auditor.list("/audit?objectType=attachment").await;
    assert_eq!(entries[0]["action"], "uploaded");
    assert!(!entries[0].to_string().contains("Quote"));
}
