use serde_json::json;
use uuid::Uuid;

use crate::support::images::build_jpeg;
use crate::support::{TestApp, build_record};

#[tokio::test]
async fn requests_answer_503_during_a_database_outage_and_succeed_after_it() {
    let (app, proxy) = TestApp::start_with_database_proxy().await;
    let user = app.sign_in().await;
    let input = build_record(json!({}));

    proxy.set_connected(false);
    let (health, submission, refresh) = tokio::join!(
        app.anonymous.get("/health"),
        user.post("/records", &input),
        user.refresh_session()
    );
    for response in [health, submission, refresh] {
        response.assert_error(503, "service_unavailable");
    }

    proxy.set_connected(true);
    user.post("/records", &input).await.assert_status(201);
}

#[tokio::test]
async fn jobs_resume_after_a_database_outage() {
    let (app, proxy) = TestApp::start_with_database_proxy().await;
    let user = app.sign_in().await;
    let (record, _) = user.create_record_with_photo(json!({})).await;

    proxy.set_connected(false);
    // The worker has failed once its heartbeat is older than the pool's acquire timeout.
    app.wait_for_rows("apalis.workers WHERE last_seen < now() - interval '6 seconds'")
        .await;
    proxy.set_connected(true);

    user.delete_record(&record).await.assert_status(204);
    app.store.wait_for_file_count(0).await;
}

#[tokio::test]
async fn upload_answers_503_during_a_store_outage_and_succeeds_after_it() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let (record_id, photo_id, jpeg) = (Uuid::new_v4(), Uuid::new_v4(), build_jpeg(8, 8));

    app.store.set_failing(true);
    user.post_photo(record_id, photo_id, &jpeg)
        .await
        .assert_error(503, "service_unavailable");

    app.store.set_failing(false);
    user.post_photo(record_id, photo_id, &jpeg)
        .await
        .assert_status(201);
    user.get(&format!("/photos/{photo_id}"))
        .await
        .assert_status(200);
}

#[tokio::test]
async fn store_outage_affects_photo_downloads_and_not_records() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let (_, photo_path) = user.create_record_with_photo(json!({})).await;

    app.store.set_failing(true);

    user.get(&photo_path)
        .await
        .assert_error(503, "service_unavailable");
    user.post_record(json!({})).await.assert_status(201);
}
