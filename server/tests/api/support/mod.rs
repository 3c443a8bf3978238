mod app;
mod client;
mod database;
mod fixtures;
pub mod images;
pub mod oidc_provider;
pub mod process;
mod store;
mod tcp_proxy;
mod user;

use std::time::{Duration, Instant};

pub use app::{JWT_SECRET, TestApp};
pub use client::{OPENAPI_DOCUMENT, TestClient, TestResponse};
pub use database::TestDatabase;
pub use fixtures::{build_record, build_survey, build_update, get_id, merge};
pub use tcp_proxy::TcpProxy;
pub use user::TestUser;

/// Polls `condition`, and panics if it is still false after a generous timeout.
pub async fn wait_until(description: &str, mut condition: impl AsyncFnMut() -> bool) {
    let deadline = Instant::now() + Duration::from_secs(60);
    while !condition().await {
        assert!(
            Instant::now() < deadline,
            "timed out waiting until {description}"
        );
        tokio::time::sleep(Duration::from_millis(50)).await;
    }
}
