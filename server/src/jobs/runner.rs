//! Runs jobs on apalis so that they outlast errors, crashes and database outages, which its
//! defaults do not.

use std::time::Duration;

use actix_web::web::Data;
use anyhow::{Context, anyhow};
use apalis::prelude::{
    Attempt, BoxDynError, TaskBuilder, TaskId, WorkerBuilder, WorkerBuilderExt, WorkerError,
};
use apalis_postgres::{Config, PostgresStorage, queries};
use serde::Serialize;
use serde::de::DeserializeOwned;
use serde_json::Value;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// Also the interval at which an idle worker polls for jobs.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(1);
/// After this many, another worker takes over the jobs of a silent one.
const MAX_MISSED_HEARTBEATS: usize = 60;
const HEARTBEAT_CHECK_INTERVAL: Duration = Duration::from_secs(10);
const WORKER_RESTART_DELAY: Duration = Duration::from_secs(1);
const MAX_RETRY_DELAY_SECONDS: u32 = 3600;

/// A job's fields are stored as JSON and outlive it by a day, so they should be ids only.
pub trait Job: Serialize + DeserializeOwned + Send + Sync + 'static {
    const QUEUE: &'static str;
    /// The delay between attempts doubles from 2 seconds to 1 hour. The default never gives up.
    const MAX_ATTEMPTS: usize = i32::MAX as usize;

    /// Must be idempotent: a crash after the work and before its acknowledgement repeats it.
    fn run(self, state: &AppState) -> impl Future<Output = anyhow::Result<()>> + Send;
}

/// The job exists only if the transaction of `connection` commits.
pub async fn enqueue_job<J: Job>(
    connection: &mut PgConnection,
    job: &J,
    delay: Duration,
) -> ApiResult<()> {
    let arguments = serde_json::to_vec(job).context("cannot serialise a job")?;
    let task = TaskBuilder::new(arguments)
        .run_after(delay)
        .max_attempts(J::MAX_ATTEMPTS)
        .build();
    queries::push_tasks(connection, J::QUEUE, vec![task])
        .await
        .map_err(|error| match error {
            apalis_postgres::Error::Database(error) => error.into(),
            _ => ApiError::Internal(error.into()),
        })
}

/// Runs jobs of one type until shutdown. A database outage ends an apalis worker, hence the loop.
pub async fn run_worker<J: Job>(state: Data<AppState>) {
    while !state.shutdown.is_cancelled() {
        // Under a reused name, the new heartbeat would keep a crashed worker's job locked for ever.
        let worker_name = format!("{}-{}", J::QUEUE, Uuid::new_v4());
        let result = tokio::select! {
            result = run_worker_once::<J>(state.clone(), worker_name.clone()) => {
                result.map_err(anyhow::Error::from)
            }
            () = wait_until_heartbeat_stops(&state.pool, &worker_name) => {
                Err(anyhow!("the worker missed {MAX_MISSED_HEARTBEATS} heartbeats"))
            }
        };
        if let Err(error) = result {
            tracing::warn!(queue = J::QUEUE, cause = %error, "job worker stopped");
            state
                .shutdown
                .run_until_cancelled(tokio::time::sleep(WORKER_RESTART_DELAY))
                .await;
        }
    }
}

/// The statements of apalis have no timeout, so a half-open connection blocks its worker for ever.
async fn wait_until_heartbeat_stops(pool: &PgPool, worker_name: &str) {
    loop {
        tokio::time::sleep(HEARTBEAT_CHECK_INTERVAL).await;
        let live_worker = sqlx::query!(
            "SELECT id FROM apalis.workers
             WHERE id = $1 AND last_seen > now() - make_interval(secs => $2)",
            worker_name,
            HEARTBEAT_INTERVAL.as_secs_f64() * MAX_MISSED_HEARTBEATS as f64
        )
        .fetch_optional(pool);
        if let Ok(Ok(None)) = tokio::time::timeout(HEARTBEAT_CHECK_INTERVAL, live_worker).await {
            return;
        }
    }
}

async fn run_worker_once<J: Job>(
    state: Data<AppState>,
    worker_name: String,
) -> Result<(), WorkerError> {
    // A buffered job would stop the heartbeat while another runs, and then run twice.
    let config = Config::default()
        .queue(J::QUEUE)
        .batch_size(1)
        .heartbeat_interval(HEARTBEAT_INTERVAL)
        .missed_heartbeats(MAX_MISSED_HEARTBEATS);
    // Arguments that the backend cannot decode would stop the worker, so `run_job` decodes them.
    let backend = PostgresStorage::<Value>::new(&state.pool).with_config(config);
    let shutdown = state.shutdown.clone();
    WorkerBuilder::new(worker_name)
        .backend(backend)
        .concurrency(1)
        .build(move |arguments: Value, id: TaskId, attempt: Attempt| {
            handle_task::<J>(state.clone(), arguments, id, attempt.current())
        })
        .run_until(async move {
            shutdown.cancelled().await;
            Ok::<(), WorkerError>(())
        })
        .await
}

async fn handle_task<J: Job>(
    state: Data<AppState>,
    arguments: Value,
    id: TaskId,
    attempt: usize,
) -> Result<(), BoxDynError> {
    let Err(error) = run_job::<J>(state.clone(), arguments).await else {
        return Ok(());
    };
    let cause = format!("{error:#}");
    tracing::warn!(queue = J::QUEUE, job_id = %id, attempt, cause, "job failed");
    schedule_retry(&state.pool, &id, attempt).await?;
    Err(cause.into())
}

/// The separate task turns a panic into an error, which would otherwise end the worker.
async fn run_job<J: Job>(state: Data<AppState>, arguments: Value) -> anyhow::Result<()> {
    let job: J = serde_json::from_value(arguments).context("cannot decode the job's arguments")?;
    tokio::spawn(async move { job.run(&state).await }).await?
}

/// apalis fetches a failed job again as soon as `run_at` has passed, and never moves it.
async fn schedule_retry(pool: &PgPool, id: &TaskId, attempt: usize) -> sqlx::Result<()> {
    let delay_seconds = 2_u32
        .saturating_pow(attempt as u32)
        .min(MAX_RETRY_DELAY_SECONDS);
    sqlx::query!(
        "UPDATE apalis.jobs SET run_at = now() + make_interval(secs => $2) WHERE id = $1",
        id.to_string(),
        f64::from(delay_seconds)
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn delete_finished_jobs(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM apalis.jobs
         WHERE done_at < now() - interval '1 day'
             AND (status IN ('Done', 'Killed') OR (status = 'Failed' AND attempts >= max_attempts))"
    )
    .execute(pool)
    .await?;
    sqlx::query!(
        "DELETE FROM apalis.workers
         WHERE last_seen < now() - interval '1 day'
             AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id)"
    )
    .execute(pool)
    .await?;
    Ok(())
}
