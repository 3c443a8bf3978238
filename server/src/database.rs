use std::num::NonZeroU32;
use std::time::Duration;

use anyhow::Context;
use apalis_postgres::PostgresStorage;
use sqlx::postgres::PgPoolOptions;
use sqlx::{PgPool, PgTransaction};

/// Bounds how long a request waits before it answers 503 during an outage.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(3);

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
    pub async fn connect(&self) -> anyhow::Result<PgPool> {
        PgPoolOptions::new()
            .max_connections(self.database_pool_size.get())
            .acquire_timeout(ACQUIRE_TIMEOUT)
            .connect(&self.database_url)
            .await
            .context("cannot connect to PostgreSQL at DATABASE_URL")
    }
}

pub async fn run_migrations(pool: &PgPool) -> anyhow::Result<()> {
    PostgresStorage::setup(pool)
        .await
        .context("cannot migrate the job queue")?;
    sqlx::migrate!()
        .run(pool)
        .await
        .context("cannot migrate the database")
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
