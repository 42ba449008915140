use countersign::members::Role;
use countersign::people::import::{MAXIMUM_FILE_BYTES, MAXIMUM_ROW_COUNT};
use countersign::people::{PersonStatus, Position};
use reqwest::multipart::{Form, Part};
use serde_json::json;

use super::{
    Browser, PageResponse, build_email, find_person, get_latest_audit_entry, get_profile,
    load_roster,
};
use crate::approvals::{build_approval_path, create_approval};
use crate::support::TestApp;

const HEADER: &str = "name,email,role,team,manager's email";

async fn preview_file(browser: &Browser, content: impl Into<Vec<u8>>) -> PageResponse {
    let form = Form::new().part("file", Part::bytes(content.into()).file_name("people.csv"));
    browser.post_multipart("/console/people/import", form).await
}

async fn confirm_preview(browser: &Browser, preview: &PageResponse) -> PageResponse {
    preview.assert_page(200, "encodedFile");
    let form = Form::new().text("encodedFile", preview.get_hidden_value("encodedFile").to_owned());
    browser.post_multipart("/console/people/import/confirmation", form).await
}

async fn import_file(browser: &Browser, content: impl Into<Vec<u8>>) {
    confirm_preview(browser, &preview_file(browser, content).await).await.assert_saved();
}

/// Each person reports to the next one.
fn build_chain_file(row_count: usize) -> String {
    let rows = (1..row_count).map(|number| {
        format!("Person {number},p{number}@example.com,member,Yard,p{}@example.com\n", number + 1)
    });
    format!("{HEADER}\n{}Head,p{row_count}@example.com,manager,,\n", rows.collect::<String>())
}

#[tokio::test]
async fn reads_files_as_spreadsheets_save_them() {
    let app = TestApp::start().await;
    let browser = Browser::sign_in_as_admin(&app).await;
    let files = [
        "name,email,role,team,manager's email\nZoë Müller,EMAIL,approver,Équipe,admin@acme.example",
        "\u{feff}Name,Email,Role,Team,Manager\r\nZoë Müller,EMAIL,Approver,Équipe,admin@acme.example\r\n",
        "name;email;role;team;manager_email\nZoë Müller;EMAIL;approver;Équipe;admin@acme.example",
        "name\temail\trole\tteam\tmanagerEmail\nZoë Müller\tEMAIL\tapprover\tÉquipe\tadmin@acme.example",
        "MANAGER’S EMAIL,TEAM,ROLE,E-MAIL,NAME\nADMIN@acme.example,Équipe,APPROVER,EMAIL,Zoë Müller",
        "\n\nname,email,role,team,manager\n,,,,\n\n Zoë Müller ,EMAIL,approver,Équipe,admin@acme.example\n\n",
        "Staff, March 2027;;;;\nname;email;role;team;manager\nZoë Müller;EMAIL;approver;Équipe;admin@acme.example",
        "name,email,role,team,manager,phone\rZoe\u{308} Müller,EMAIL,approver,Équipe,admin@acme.example,12",
    ];
    for (index, file) in files.into_iter().enumerate() {
        let email = format!("zoe{index}@example.com");
        let (header, row) = file.rsplit_once("EMAIL").unwrap();
        import_file(&browser, format!("{header}{email}{row}")).await;
        let person = find_person(&app, &email).await.unwrap();
        let expected_position = Position::new(Role::Approver, "Équipe", &build_email("admin"));
        assert_eq!((&*person.name, person.position), ("Zoë Müller", expected_position), "{file:?}");
    }
}

#[tokio::test]
async fn text_that_is_not_utf8_gets_a_message_saying_how_to_save_it() {
    let app = TestApp::start().await;
    let browser = Browser::sign_in_as_admin(&app).await;
    let windows_1252 = b"name,email\nZo\xeb,zoe@example.com".to_vec();
    let utf16 =
        "name,email\nZoe,zoe@example.com".encode_utf16().flat_map(u16::to_le_bytes).collect();
    for content in [windows_1252, utf16] {
        preview_file(&browser, content)
            .await
            .assert_page(422, "Save As and the format “CSV UTF-8”");
    }
}

#[tokio::test]
async fn preview_changes_nothing() {
    let app = TestApp::start().await;
    let browser = Browser::sign_in_as_admin(&app).await;
    preview_file(&browser, "name,email\nAna,ana@example.com")
        .await
        .assert_page(200, "Import 1 person");
    assert!(find_person(&app, "ana@example.com").await.is_none());
}

#[tokio::test]
async fn errors_name_the_spreadsheet_row_and_the_reason() {
    let app = TestApp::start().await;
    let browser = Browser::sign_in_as_admin(&app).await;
    let cases = [
        ("Bo,not-an-address,,,", "Use an address like"),
        (",bo@example.com,,,", "can’t be empty"),
        ("Bo,bo@example.com,boss,,", "Role: boss"),
        ("Bo,ANA@example.com,,,", "also in an earlier row"),
        ("Bo,bo@example.com,,,nobody@example.com", "Nobody in this workspace"),
        ("Bo,bo@example.com,,,bo@example.com", "their own manager"),
        ("Bo,bo@example.com,,,,Yard", "more cells than the header"),
        ("Bo,bo@example.com,,\"Yard,\r\nCy,cy@example.com,,,", "missing quote"),
        ("Admin,admin@acme.example,member,,", "is the last admin"),
        ("Admin,admin@acme.example,,,requester@acme.example", "requester reports to admin"),
    ];
    for (row, reason) in cases {
        let file = format!("Title\r\n{HEADER}\r\n\"Ana\r\nRuiz\",ana@example.com,,,\r\n\r\n{row}");
        let page = preview_file(&browser, file).await;
        page.assert_page(422, reason);
        page.assert_page(422, "Row 5<");
    }
}

#[tokio::test]
async fn row_that_became_invalid_after_the_preview_stops_every_row() {
    let app = TestApp::start().await;
    let browser = Browser::sign_in_as_admin(&app).await;
    let file =
        format!("{HEADER}\nAna,ana@example.com,,,\nM,member@acme.example,,,auditor@acme.example");
    let preview = preview_file(&browser, file).await;
    import_file(&browser, format!("{HEADER}\nA,auditor@acme.example,,,member@acme.example")).await;
    confirm_preview(&browser, &preview).await.assert_page(422, "Nothing was imported");
    assert!(find_person(&app, "ana@example.com").await.is_none());
}

#[tokio::test]
async fn importing_twice_changes_nothing() {
    let app = TestApp::start().await;
    let browser = Browser::sign_in_as_admin(&app).await;
    let file = format!(
        "{HEADER}\nAna,ana@example.com,manager,Yard,\nM,member@acme.example,,Yard,ana@example.com"
    );
    let preview = preview_file(&browser, file.clone()).await;
    confirm_preview(&browser, &preview).await.assert_saved();
    let audit_entry = get_latest_audit_entry(&app).await;

    confirm_preview(&browser, &preview).await.assert_saved();

    preview_file(&browser, file).await.assert_page(200, "Nothing to change");
    app.server.run_due_jobs().await;
    assert_eq!(app.server.mailer.list_mail().len(), 1);
    assert_eq!(get_latest_audit_entry(&app).await, audit_entry);
}

#[tokio::test]
async fn member_keeps_their_name_and_the_columns_that_the_file_lacks() {
    let app = TestApp::start().await;
    let browser = Browser::sign_in_as_admin(&app).await;
    import_file(&browser, "name,email,team\nRenamed,approver@acme.example,Yard").await;
    let profile = get_profile(&app.approver).await;
    assert_eq!(
        json!([profile["name"], profile["role"], profile["team"], profile["managerId"]]),
        json!(["approver", "approver", "Yard", app.manager.user_id])
    );
}

#[tokio::test]
async fn approvals_skip_a_manager_who_is_demoted_by_the_same_file() {
    let app = TestApp::start().await;
    let approval = create_approval(&app, json!({})).await;
    let file = "name,email,role\nA,approver@acme.example,member\nM,manager@acme.example,member";
    import_file(&Browser::sign_in_as_admin(&app).await, file).await;
    let approval = app.requester.get(&build_approval_path(&approval, "")).await.expect_success();
    assert_eq!(approval["ownerId"], json!(app.admin.user_id));
}

#[tokio::test]
async fn imports_ten_thousand_rows() {
    let app = TestApp::start().await;
    import_file(&Browser::sign_in_as_admin(&app).await, build_chain_file(MAXIMUM_ROW_COUNT)).await;
    let roster = load_roster(&app).await;
    assert_eq!(roster.list_people(|person| person.status == PersonStatus::Invited).len(), 10_000);
}

#[tokio::test]
async fn file_past_a_limit_is_refused_with_the_limit() {
    let app = TestApp::start().await;
    let browser = Browser::sign_in_as_admin(&app).await;
    preview_file(&browser, build_chain_file(MAXIMUM_ROW_COUNT + 1))
        .await
        .assert_page(422, "more than 10000");
    preview_file(&browser, "a".repeat(MAXIMUM_FILE_BYTES + 1))
        .await
        .assert_page(422, "larger than 5 MB");
}
