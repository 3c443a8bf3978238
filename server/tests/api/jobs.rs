use std::time::Duration;

use serde_json::json;
use sqlx::{Connection, PgConnection};
use strandline_server::jobs::{DeletePhotoFiles, enqueue_job};
use tokio::net::TcpListener;
use uuid::Uuid;

use crate::support::process::ServerProcess;
use crate::support::{TestApp, TestDatabase};

async fn enqueue_deletion(connection: &mut PgConnection) {
    let job = DeletePhotoFiles {
        storage_keys: vec![Uuid::new_v4()],
    };
    enqueue_job(connection, &job, Duration::ZERO).await.unwrap();
}

/// Returns once the deletion of a photo's files has failed.
async fn start_with_failing_job() -> TestApp {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let (record, _) = user.create_record_with_photo(json!({})).await;
    app.store.set_failing(true);
    user.delete_record(&record).await.assert_status(204);
    app.wait_for_rows("apalis.jobs WHERE status = 'Failed'")
        .await;
    app
}

#[tokio::test]
async fn job_is_retried_until_the_store_recovers() {
    let app = start_with_failing_job().await;
    assert_eq!(app.store.count_files().await, 2);

    app.store.set_failing(false);

    app.store.wait_for_file_count(0).await;
}

#[tokio::test]
async fn failed_job_stores_the_underlying_cause() {
    let app = start_with_failing_job().await;

    let jobs_with_cause = "apalis.jobs WHERE last_result->>'Err' LIKE '%simulated outage%'";
    assert_eq!(app.count_rows(jobs_with_cause).await, 1);
}

#[tokio::test]
async fn job_is_retried_hourly_after_a_thousand_failures() {
    let app = start_with_failing_job().await;

    app.execute_sql("UPDATE apalis.jobs SET attempts = 1000, run_at = now()")
        .await;

    app.wait_for_rows("apalis.jobs WHERE attempts > 1000").await;
    let hourly_retries = "apalis.jobs WHERE status = 'Failed' AND attempts < max_attempts
        AND run_at - now() BETWEEN interval '50 minutes' AND interval '1 hour'";
    assert_eq!(app.count_rows(hourly_retries).await, 1);
}

#[tokio::test]
async fn job_of_a_rolled_back_transaction_does_not_exist() {
    let app = TestApp::start().await;
    let mut transaction = app.pool.begin().await.unwrap();

    enqueue_deletion(&mut transaction).await;
    transaction.rollback().await.unwrap();

    assert_eq!(app.count_rows("apalis.jobs").await, 0);
}

#[tokio::test]
async fn job_with_undecodable_arguments_does_not_block_later_jobs() {
    let app = TestApp::start().await;
    let mut transaction = app.pool.begin().await.unwrap();
    enqueue_deletion(&mut transaction).await;
    sqlx::query("UPDATE apalis.jobs SET job = '{}'")
        .execute(&mut *transaction)
        .await
        .unwrap();
    transaction.commit().await.unwrap();
    app.wait_for_rows("apalis.jobs WHERE status = 'Failed'")
        .await;

    enqueue_deletion(&mut app.pool.acquire().await.unwrap()).await;

    app.wait_for_rows("apalis.jobs WHERE status = 'Done'").await;
    assert_eq!(
        app.count_rows("apalis.jobs WHERE status <> 'Done'").await,
        1
    );
}

#[tokio::test]
async fn job_of_a_killed_server_is_finished_by_another_instance() {
    let database = TestDatabase::create().await;
    let unresponsive_store = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let endpoint = format!("http://{}", unresponsive_store.local_addr().unwrap());
    let environment = [
        ("STORAGE_URL", "s3://photos"),
        ("AWS_ENDPOINT", &endpoint),
        ("AWS_ALLOW_HTTP", "true"),
        ("AWS_ACCESS_KEY_ID", "test"),
        ("AWS_SECRET_ACCESS_KEY", "test"),
    ];
    let mut server = ServerProcess::spawn(&database, &[], &environment);
    server.connect().await;
    enqueue_deletion(&mut PgConnection::connect(database.url.as_str()).await.unwrap()).await;
    let _running_request = unresponsive_store.accept().await.unwrap();

    server.send_signal("KILL").await;
    server.wait_for_exit().await;

    let app = TestApp::start_on(database, &[]).await;
    assert_eq!(
        app.count_rows("apalis.jobs WHERE status IN ('Queued', 'Running')")
            .await,
        1
    );
    // Skips the minute after which a worker without a heartbeat is considered dead.
    app.execute_sql(
        "UPDATE apalis.workers SET last_seen = now() - interval '61 seconds'
         WHERE id IN (SELECT lock_by FROM apalis.jobs)",
    )
    .await;
    app.wait_for_rows("apalis.jobs WHERE status = 'Done'").await;
}
