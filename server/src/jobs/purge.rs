use std::time::Duration;

use actix_web::web::Data;
use sqlx::PgPool;

use super::runner::delete_finished_jobs;
use crate::auth::sessions::delete_expired_sessions;
use crate::photos::delete_abandoned_photos;
use crate::state::AppState;

const PURGE_INTERVAL: Duration = Duration::from_secs(600);

/// Every instance runs the purge. Its statements are idempotent, so it needs no coordination.
pub async fn run_periodic_purge(state: Data<AppState>) {
    let purge_loop = async {
        loop {
            state.rate_limits.remove_idle_keys();
            if let Err(error) = purge_with_timeout(&state.pool).await {
                tracing::warn!(cause = format!("{error:#}"), "purge failed");
            }
            tokio::time::sleep(PURGE_INTERVAL).await;
        }
    };
    state.shutdown.run_until_cancelled(purge_loop).await;
}

/// A half-open connection would otherwise end the purge loop.
async fn purge_with_timeout(pool: &PgPool) -> anyhow::Result<()> {
    tokio::time::timeout(PURGE_INTERVAL, purge_expired_data(pool)).await?
}

pub async fn purge_expired_data(pool: &PgPool) -> anyhow::Result<()> {
    delete_abandoned_photos(pool).await?;
    delete_expired_sessions(pool).await?;
    delete_finished_jobs(pool).await?;
    Ok(())
}
