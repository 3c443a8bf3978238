use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use crate::support::{TestApp, TestUser};

const RECEIVE_TIMEOUT: Duration = Duration::from_secs(60);

pub struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl TestSocket {
    pub async fn connect(app: &TestApp) -> Self {
        wait_for_listeners(app, 1).await;
        let url = format!("{}/events", app.anonymous.base_url.replace("http", "ws"));
        Self(connect_async(url).await.unwrap().0)
    }

    /// Returns after the server's first message.
    pub async fn subscribe(app: &TestApp, user: Option<&TestUser>) -> Self {
        let mut socket = Self::connect(app).await;
        socket
            .send_token(user.map(|user| user.access_token.as_str()))
            .await;
        socket.receive_topics().await;
        socket
    }

    pub async fn send_token(&mut self, access_token: Option<&str>) {
        self.send_text(&json!({"accessToken": access_token}).to_string())
            .await;
    }

    pub async fn send_text(&mut self, text: &str) {
        self.0.send(Message::text(text)).await.unwrap();
    }

    /// Panics if the message holds anything but topics.
    pub async fn receive_topics(&mut self) -> Vec<String> {
        let text = self.receive_message().await.into_text().unwrap();
        let message: Value = serde_json::from_str(&text).unwrap();
        assert_eq!(message, json!({"topics": message["topics"]}));
        serde_json::from_value(message["topics"].clone()).unwrap()
    }

    pub async fn receive_close_code(&mut self) -> u16 {
        match self.receive_message().await {
            Message::Close(Some(frame)) => frame.code.into(),
            message => panic!("expected a close frame, not {message:?}"),
        }
    }

    /// Skips heartbeats.
    async fn receive_message(&mut self) -> Message {
        let reception = async {
            loop {
                let message = self.0.next().await.unwrap().unwrap();
                if !message.is_ping() && message != Message::text(r#"{"topics":[]}"#) {
                    return message;
                }
            }
        };
        timeout(RECEIVE_TIMEOUT, reception).await.unwrap()
    }
}

/// A listener that connects after a socket sends it every topic.
pub async fn wait_for_listeners(app: &TestApp, listener_count: usize) {
    app.wait_for_rows(&format!(
        "(SELECT FROM pg_stat_activity
          WHERE datname = current_database() AND state = 'idle' AND query ~ '^(LISTEN|SELECT 1$)'
          HAVING count(*) >= {listener_count}) AS listeners"
    ))
    .await;
}
