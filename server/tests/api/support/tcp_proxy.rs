use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;
use url::Url;

/// Forwards connections to the test's PostgreSQL server, and simulates an outage by closing them.
pub struct TcpProxy {
    /// The database's URL through the proxy.
    pub url: Url,
    is_connected: watch::Sender<bool>,
}

impl TcpProxy {
    pub async fn start(database_url: &Url) -> Self {
        let upstream = format!(
            "{}:{}",
            database_url.host_str().unwrap(),
            database_url.port().unwrap_or(5432)
        );
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mut url = database_url.clone();
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port()))
            .unwrap();

        let (is_connected, receiver) = watch::channel(true);
        tokio::spawn(async move {
            while let Ok((socket, _)) = listener.accept().await {
                tokio::spawn(forward_connection(
                    socket,
                    upstream.clone(),
                    receiver.clone(),
                ));
            }
        });
        Self { url, is_connected }
    }

    pub fn set_connected(&self, is_connected: bool) {
        self.is_connected.send_replace(is_connected);
    }
}

async fn forward_connection(
    mut socket: TcpStream,
    upstream: String,
    mut is_connected: watch::Receiver<bool>,
) {
    let forwarding = async {
        let mut upstream_socket = TcpStream::connect(upstream).await?;
        socket.set_nodelay(true)?;
        upstream_socket.set_nodelay(true)?;
        copy_bidirectional(&mut socket, &mut upstream_socket).await
    };
    tokio::select! {
        biased;
        _ = is_connected.wait_for(|is_connected| !is_connected) => {}
        _ = forwarding => {}
    }
}
