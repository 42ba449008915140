//! The real mailer, against an SMTP server on a loopback port.

use std::sync::{Arc, Mutex};

use chrono::TimeDelta;
use serde_json::json;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

use super::{create_escalation, list_failures};
use crate::support::TestApp;

#[derive(Default)]
struct SmtpState {
    is_failing: bool,
    messages: Vec<String>,
}

async fn serve_connection(stream: TcpStream, state: Arc<Mutex<SmtpState>>) -> std::io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if command.starts_with("RCPT") && state.lock().unwrap().is_failing {
            writer.write_all(b"451 try again later\r\n").await?;
            continue;
        }
        if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            let mut message = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                message += &format!("{line}\n");
            }
            state.lock().unwrap().messages.push(message);
        }
        writer.write_all(b"250 ok\r\n").await?;
    }
    Ok(())
}

async fn start_with_smtp_server() -> (TestApp, Arc<Mutex<SmtpState>>) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let url = format!("smtp://{}", listener.local_addr().unwrap());
    let state = Arc::<Mutex<SmtpState>>::default();
    let server_state = state.clone();
    tokio::spawn(async move {
        while let Ok((stream, _)) = listener.accept().await {
            tokio::spawn(serve_connection(stream, server_state.clone()));
        }
    });
    (
        TestApp::start_with_flags(&["--smtp-url", &url, "--mail-from", "alerts@acme.example"])
            .await,
        state,
    )
}

#[tokio::test]
async fn refused_mail_is_delivered_on_a_retry() {
    let (app, smtp) = start_with_smtp_server().await;
    smtp.lock().unwrap().is_failing = true;
    create_escalation(&app, json!({})).await;
    app.advance_clock(TimeDelta::minutes(15)).await;
    assert!(list_failures(&app).await[0].last_error.contains("451"));

    smtp.lock().unwrap().is_failing = false;
    app.advance_clock(TimeDelta::seconds(10)).await;
    let messages = &smtp.lock().unwrap().messages;
    assert_eq!(messages.len(), 1);
    assert!(messages[0].contains("To: manager@acme.example\n"), "{}", messages[0]);
}

#[tokio::test]
async fn line_break_in_a_title_adds_no_header() {
    let (app, smtp) = start_with_smtp_server().await;
    create_escalation(&app, json!({ "subject": "Dock\r\nBcc: x@acme.example" })).await;
    app.advance_clock(TimeDelta::minutes(15)).await;
    let messages = &smtp.lock().unwrap().messages;
    let (headers, _) = messages[0].split_once("\n\n").unwrap();
    assert!(!headers.lines().any(|line| line.starts_with("Bcc")), "{headers}");
}
