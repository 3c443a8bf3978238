use std::convert::Infallible;
use std::time::Duration;

use actix_web::web::Data;
use anyhow::Context;
use sqlx::Executor;
use sqlx::postgres::PgListener;
use tokio::time::{sleep, timeout};

use super::hub::ChangeBatch;
use crate::state::AppState;
use crate::sync::CHANGE_CHANNEL;

const RECONNECT_DELAY: Duration = Duration::from_secs(1);
const IDLE_TIMEOUT: Duration = Duration::from_secs(20);
const RESPONSE_TIMEOUT: Duration = Duration::from_secs(5);

/// Forwards every instance's changes to this instance's sockets until shutdown.
pub async fn run_change_listener(state: Data<AppState>) {
    tokio::select! {
        () = state.shutdown.cancelled() => {}
        () = state.events.broadcast_periodically() => {}
        () = listen_with_retries(&state) => {}
    }
}

async fn listen_with_retries(state: &AppState) {
    loop {
        let Err(error) = receive_changes(state).await;
        tracing::warn!(cause = format!("{error:#}"), "the change listener failed");
        sleep(RECONNECT_DELAY).await;
    }
}

async fn receive_changes(state: &AppState) -> anyhow::Result<Infallible> {
    let database_url = &state.config.database.database_url;
    let mut listener = timeout(RESPONSE_TIMEOUT, connect_listener(database_url)).await??;
    // This follows LISTEN, so a change is either in the clients' next fetch or notified later.
    state.events.broadcast_batch(ChangeBatch::with_gap());
    loop {
        if let Ok(result) = timeout(IDLE_TIMEOUT, listener.try_recv()).await {
            let notification = result?.context("the connection was lost")?;
            let change = serde_json::from_str(notification.payload())?;
            state.events.add_change(change);
        } else {
            // Without traffic, a connection that a failover dropped looks like an idle one.
            timeout(RESPONSE_TIMEOUT, listener.execute("SELECT 1")).await??;
        }
    }
}

/// The connection is outside the pool, because it is never released.
async fn connect_listener(database_url: &str) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect(database_url).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANGE_CHANNEL).await?;
    Ok(listener)
}
