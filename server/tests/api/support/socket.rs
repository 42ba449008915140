//! A minimal Socket.IO client: "40" connects, "41" disconnects, "42" is an event, "44" a refusal.

use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::TestClient;

const PACKET_TIMEOUT: Duration = Duration::from_secs(20);

pub struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl TestClient {
    /// Returns `None` when the server refuses the connection.
    pub async fn connect_socket(&self) -> Option<TestSocket> {
        let url = format!("ws://{}/socket.io/?EIO=4&transport=websocket", self.get_address());
        let mut socket = TestSocket(connect_async(url).await.unwrap().0);
        socket
            .0
            .send(Message::text(format!("40{}", json!({ "token": self.access_token }))))
            .await
            .unwrap();
        let answer = socket
            .receive_packet(|packet| packet.starts_with("40") || packet.starts_with("44"))
            .await?;
        answer.starts_with("40").then_some(socket)
    }
}

impl TestSocket {
    /// Returns the payload of the next event called `name` for which `is_expected` holds.
    pub async fn receive_event(
        &mut self,
        name: &str,
        is_expected: impl Fn(&Value) -> bool,
    ) -> Value {
        loop {
            let (event_name, payload) = self.receive_any_event().await;
            if event_name == name && is_expected(&payload) {
                return payload;
            }
        }
    }

    /// Returns the name and payload of the next event other than `presence`.
    pub async fn receive_any_event(&mut self) -> (String, Value) {
        let is_event =
            |packet: &str| packet.starts_with("42") && !packet.starts_with(r#"42["presence""#);
        let packet =
            self.receive_packet(is_event).await.expect("socket closed before an event arrived");
        serde_json::from_str(&packet[2..]).unwrap()
    }

    /// Waits for the `presence` event that reports `client` as online or offline.
    pub async fn receive_presence(&mut self, client: &TestClient, is_online: bool) {
        let expected = json!(["presence", { "userId": client.user_id, "isOnline": is_online }]);
        let is_expected = |packet: &str| {
            let event = packet.strip_prefix("42").and_then(|text| serde_json::from_str(text).ok());
            event.is_some_and(|event: Value| event == expected)
        };
        self.receive_packet(is_expected).await.expect("socket closed before presence arrived");
    }

    /// Panics unless the server disconnects the socket.
    pub async fn assert_disconnected(&mut self) {
        self.receive_packet(|packet| packet.starts_with("41")).await;
    }

    async fn receive_packet(&mut self, is_expected: impl Fn(&str) -> bool) -> Option<String> {
        let receive = async {
            loop {
                let packet = self.0.next().await?.ok()?.into_text().ok()?;
                if is_expected(&packet) {
                    return Some(packet.to_string());
                }
            }
        };
        tokio::time::timeout(PACKET_TIMEOUT, receive)
            .await
            .expect("no matching packet within PACKET_TIMEOUT")
    }
}
