mod cleanup;
mod downloads;
mod links;
mod uploads;

use std::fs;
use std::path::PathBuf;

use reqwest::Method;
use reqwest::multipart::{Form, Part};
use serde_json::Value;

use crate::authorization::Rule;
use crate::support::{TestApp, TestClient, TestResponse, generate_client_id, get_id};

const PDF: &[u8] = b"%PDF-1.4\n1 0 obj <<>> endobj\n%%EOF\n";
const JPEG: &[u8] = include_bytes!("../../../../dev/sample-files/dock-door.jpg");
/// Ten seconds, with the brand `M4A `.
const VOICE_NOTE: &[u8] = include_bytes!("../../../../dev/sample-files/voice-note.m4a");

pub async fn upload_pdf(client: &TestClient) -> Value {
    upload_file(client, "file", "Quote.pdf", PDF).await.expect_success()
}

pub async fn upload_image(client: &TestClient) -> Value {
    upload_file(client, "image", "Dock door.jpg", JPEG).await.expect_success()
}

pub async fn upload_voice_note(client: &TestClient) -> Value {
    upload_file(client, "voice", "Voice note.m4a", VOICE_NOTE).await.expect_success()
}

pub async fn request_download_link(client: &TestClient, attachment: &Value) -> TestResponse {
    client.get(&format!("/attachments/{}/download", get_id(attachment))).await
}

async fn upload_file(
    client: &TestClient,
    kind: &str,
    file_name: &str,
    content: &[u8],
) -> TestResponse {
    post_form(client, build_form(&generate_client_id(), kind, build_part(file_name, content))).await
}

fn build_part(file_name: &str, content: &[u8]) -> Part {
    Part::bytes(content.to_vec()).file_name(file_name.to_owned())
}

fn build_form(client_id: &str, kind: &str, file: Part) -> Form {
    Form::new()
        .text("clientId", client_id.to_owned())
        .text("kind", kind.to_owned())
        .part("file", file)
}

async fn post_form(client: &TestClient, form: Form) -> TestResponse {
    TestResponse::receive(client.build_request(Method::POST, "/attachments").multipart(form)).await
}

async fn get_content_path(client: &TestClient, attachment: &Value) -> String {
    let link = request_download_link(client, attachment).await.expect_success();
    link["path"].as_str().unwrap().to_owned()
}

/// Lists both stored and temporary files.
fn list_files(app: &TestApp) -> Vec<PathBuf> {
    let data_directory = &app.get_state().settings.data_directory;
    ["attachments", "uploads"]
        .into_iter()
        .filter_map(|name| fs::read_dir(data_directory.join(name)).ok())
        .flatten()
        .map(|entry| entry.unwrap().path())
        .collect()
}

pub fn list_authorization_rules() -> Vec<Rule> {
    vec![
        Rule::new("POST /attachments", [201; 6], async |_, caller| {
            upload_file(caller, "file", "Quote.pdf", PDF).await
        }),
        Rule::new(
            "GET /attachments/{id}/download",
            [200, 403, 403, 403, 403, 404],
            async |app, caller| request_download_link(caller, &upload_pdf(&app.member).await).await,
        ),
        // The link is the credential.
        Rule::new("GET /attachments/{id}/content", [200; 6], async |app, caller| {
            caller.get(&get_content_path(&app.member, &upload_pdf(&app.member).await).await).await
        }),
    ]
}
