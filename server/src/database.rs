use std::num::NonZeroU32;
use std::time::Duration;

use anyhow::Context;
use apalis_postgres::PostgresStorage;
use sqlx::postgres::PgPoolOptions;
use sqlx::{Connection, Executor, PgConnection, PgPool, PgTransaction};

use crate::http::middleware::REQUEST_TIMEOUT;

/// Bounds how long a request waits before it answers 503 during an outage.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(3);
const RELEASE_TIMEOUT: Duration = Duration::from_secs(3);

#[derive(Clone, clap::Args)]
pub struct DatabaseConfig {
    /// PostgreSQL connection URL
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Maximum number of database connections of this process
    #[arg(long, env, default_value = "16")]
    pub database_pool_size: NonZeroU32,
}

impl DatabaseConfig {
    /// Statements have no time limit, as a migration needs.
    pub async fn connect(&self) -> anyhow::Result<PgPool> {
        self.open_pool(PgPoolOptions::new()).await
    }

    /// Both ends give up on a connection that a failover or a network partition left half-open.
    pub async fn connect_with_timeouts(&self) -> anyhow::Result<PgPool> {
        let options = PgPoolOptions::new()
            .after_connect(|connection, _| Box::pin(configure_session(connection)))
            .after_release(|connection, _| Box::pin(check_released_connection(connection)));
        self.open_pool(options).await
    }

    async fn open_pool(&self, options: PgPoolOptions) -> anyhow::Result<PgPool> {
        options
            .max_connections(self.database_pool_size.get())
            .acquire_timeout(ACQUIRE_TIMEOUT)
            .connect(&self.database_url)
            .await
            .context("cannot connect to PostgreSQL at DATABASE_URL")
    }
}

async fn configure_session(connection: &mut PgConnection) -> sqlx::Result<()> {
    // The estimated cost of a community query grows with the table and not with the area. Above
    // jit_above_cost, compiling it takes several times as long as running it.
    connection.execute("SET jit = off").await?;
    set_session_timeouts(connection).await
}

/// Without them, the transaction of a vanished instance keeps its user's row locked for hours.
async fn set_session_timeouts(connection: &mut PgConnection) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT set_config(name, $1, false)
         FROM unnest(ARRAY['statement_timeout', 'idle_in_transaction_session_timeout']) AS name",
        REQUEST_TIMEOUT.as_millis().to_string()
    )
    .fetch_all(connection)
    .await?;
    Ok(())
}

/// The pool's own check has no timeout, so a half-open connection would never free its slot.
async fn check_released_connection(connection: &mut PgConnection) -> sqlx::Result<bool> {
    tokio::time::timeout(RELEASE_TIMEOUT, connection.ping())
        .await
        .map_err(std::io::Error::from)??;
    Ok(true)
}

pub async fn run_migrations(config: &DatabaseConfig) -> anyhow::Result<()> {
    let pool = config.connect().await?;
    PostgresStorage::setup(&pool)
        .await
        .context("cannot migrate the job queue")?;
    sqlx::migrate!()
        .run(&pool)
        .await
        .context("cannot migrate the database")?;
    pool.close().await;
    Ok(())
}

/// One snapshot serves all statements of a page, so the loaded rows are the listed ones.
pub async fn begin_snapshot(pool: &PgPool) -> sqlx::Result<PgTransaction<'static>> {
    pool.begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
        .await
}

/// Whether the same statement can succeed later without any change to it.
pub fn is_transient_error(error: &sqlx::Error) -> bool {
    // Connection exception, transaction rollback, insufficient resources, operator intervention.
    const TRANSIENT_SQLSTATE_CLASSES: [&str; 4] = ["08", "40", "53", "57"];
    match error {
        sqlx::Error::Database(error) => error.code().is_some_and(|code| {
            TRANSIENT_SQLSTATE_CLASSES
                .iter()
                .any(|class| code.starts_with(class))
        }),
        sqlx::Error::Io(_)
        | sqlx::Error::Tls(_)
        | sqlx::Error::Protocol(_)
        | sqlx::Error::PoolTimedOut
        | sqlx::Error::PoolClosed => true,
        _ => false,
    }
}
