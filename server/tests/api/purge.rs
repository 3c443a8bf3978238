use serde_json::json;
use strandline_server::jobs::purge_expired_data;
use strandline_server::sync::begin_user_transaction;
use uuid::Uuid;

use crate::support::TestApp;
use crate::support::images::build_jpeg;

#[tokio::test]
async fn photo_is_purged_only_when_unclaimed_for_seven_days() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let (_, claimed_path) = user.create_record_with_photo(json!({})).await;
    let old_id = user.upload_photo(Uuid::new_v4()).await;
    app.execute_sql("UPDATE photos SET created_at = created_at - interval '2 days'")
        .await;
    let recent_id = user.upload_photo(Uuid::new_v4()).await;
    app.execute_sql("UPDATE photos SET created_at = created_at - interval '6 days'")
        .await;

    purge_expired_data(&app.pool).await.unwrap();

    app.store.wait_for_file_count(4).await;
    user.get(&format!("/photos/{old_id}"))
        .await
        .assert_status(404);
    user.get(&format!("/photos/{recent_id}"))
        .await
        .assert_status(200);
    user.get(&claimed_path).await.assert_status(200);
}

#[tokio::test]
async fn files_of_an_upload_that_failed_before_its_commit_are_purged() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let stored_id = user.upload_photo(Uuid::new_v4()).await;
    app.execute_sql("ALTER TABLE photos ADD CHECK (false) NOT VALID")
        .await;
    user.post_photo(Uuid::new_v4(), Uuid::new_v4(), &build_jpeg(8, 8))
        .await
        .assert_status(500);
    assert_eq!(app.store.count_files().await, 4);
    app.execute_sql("UPDATE pending_uploads SET created_at = now() - interval '1 hour'")
        .await;

    purge_expired_data(&app.pool).await.unwrap();

    app.store.wait_for_file_count(2).await;
    user.get(&format!("/photos/{stored_id}"))
        .await
        .assert_status(200);
}

#[tokio::test]
async fn upload_that_was_purged_before_its_commit_is_not_acknowledged() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let user_lock = begin_user_transaction(&app.pool, user.id).await.unwrap();
    let jpeg = build_jpeg(8, 8);

    let (response, ()) = tokio::join!(
        user.post_photo(Uuid::new_v4(), Uuid::new_v4(), &jpeg),
        async {
            app.wait_for_rows("pending_uploads").await;
            app.execute_sql("UPDATE pending_uploads SET created_at = now() - interval '1 hour'")
                .await;
            purge_expired_data(&app.pool).await.unwrap();
            user_lock.rollback().await.unwrap();
        }
    );

    response.assert_error(503, "service_unavailable");
    assert_eq!(app.count_rows("photos").await, 0);
}

#[tokio::test]
async fn only_expired_sessions_and_tokens_are_purged() {
    let app = TestApp::start().await;
    app.sign_in().await;
    app.sign_in().await.delete("/me").await.assert_status(204);
    for table in ["sessions", "deleted_account_tokens"] {
        app.execute_sql(&format!(
            "UPDATE {table} SET expires_at = now() - interval '1 day'"
        ))
        .await;
    }
    let active_user = app.sign_in().await;

    purge_expired_data(&app.pool).await.unwrap();

    assert_eq!(app.count_rows("refresh_tokens").await, 1);
    assert_eq!(app.count_rows("deleted_account_tokens").await, 0);
    active_user.refresh_session().await.assert_status(200);
}

#[tokio::test]
async fn finished_job_is_purged_and_a_job_that_awaits_a_retry_is_kept() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let (first_record, _) = user.create_record_with_photo(json!({})).await;
    let (second_record, _) = user.create_record_with_photo(json!({})).await;
    user.delete_record(&first_record).await.assert_status(204);
    app.wait_for_rows("apalis.jobs WHERE status = 'Done'").await;
    app.store.set_failing(true);
    user.delete_record(&second_record).await.assert_status(204);
    app.wait_for_rows("apalis.jobs WHERE status = 'Failed'")
        .await;
    app.execute_sql("UPDATE apalis.jobs SET done_at = now() - interval '2 days'")
        .await;

    purge_expired_data(&app.pool).await.unwrap();

    assert_eq!(app.count_rows("apalis.jobs WHERE status = 'Done'").await, 0);
    assert_eq!(app.count_rows("apalis.jobs").await, 1);
}
