use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{Arc, Mutex};

use mail_parser::{Message, MessageParser};
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

/// Receives mail on a loopback port, and simulates an outage by refusing recipients.
pub struct SmtpServer {
    pub url: String,
    is_failing: AtomicBool,
    messages: Mutex<Vec<Message<'static>>>,
}

impl SmtpServer {
    pub async fn start() -> Arc<Self> {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let server = Arc::new(Self {
            url: format!("smtp://{}", listener.local_addr().unwrap()),
            is_failing: AtomicBool::default(),
            messages: Mutex::default(),
        });
        let listening_server = server.clone();
        tokio::spawn(async move {
            while let Ok((socket, _)) = listener.accept().await {
                tokio::spawn(listening_server.clone().handle_session(socket));
            }
        });
        server
    }

    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::SeqCst);
    }

    pub fn get_messages(&self) -> Vec<Message<'static>> {
        self.messages.lock().unwrap().clone()
    }

    async fn handle_session(self: Arc<Self>, socket: TcpStream) -> std::io::Result<()> {
        let (reader, mut writer) = socket.into_split();
        let mut lines = BufReader::new(reader).lines();
        writer.write_all(b"220 ready\r\n").await?;
        while let Some(command) = lines.next_line().await? {
            if command.starts_with("RCPT") && self.is_failing.load(Ordering::SeqCst) {
                writer
                    .write_all(format!("451 {command} failed\r\n").as_bytes())
                    .await?;
                continue;
            }
            if command == "DATA" {
                writer.write_all(b"354 continue\r\n").await?;
                let mut content = String::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    content += line.strip_prefix('.').unwrap_or(&line);
                    content += "\r\n";
                }
                let message = MessageParser::default().parse(&content).unwrap();
                self.messages.lock().unwrap().push(message.into_owned());
            }
            writer.write_all(b"250 ok\r\n").await?;
        }
        Ok(())
    }
}
