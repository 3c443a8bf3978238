use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use crate::support::images::build_jpeg;
use crate::support::{TestApp, get_id};

#[tokio::test]
async fn record_keeps_its_photos_in_the_order_of_photo_ids() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let id = Uuid::new_v4();
    let mut photo_ids = Vec::new();
    for _ in 0..5 {
        photo_ids.insert(0, user.upload_photo(id).await);
    }

    user.create_record(json!({"id": id, "photoIds": photo_ids}))
        .await;

    assert_eq!(
        user.get_changes().await["records"][0]["photoIds"],
        json!(photo_ids)
    );
}

#[tokio::test]
async fn record_is_refused_until_all_of_its_photos_are_uploaded() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let (id, missing_photo_id) = (Uuid::new_v4(), Uuid::new_v4());
    let fields = json!({"id": id, "photoIds": [user.upload_photo(id).await, missing_photo_id]});

    user.post_record(fields.clone())
        .await
        .assert_field_error("photoIds.1", "photo_missing");
    assert_eq!(app.count_rows("records").await, 0);

    user.post_photo(id, missing_photo_id, &build_jpeg(8, 8))
        .await
        .assert_status(201);
    user.post_record(fields).await.assert_status(201);
}

#[tokio::test]
async fn repeated_upload_keeps_the_first_photo() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let (record_id, photo_id) = (Uuid::new_v4(), Uuid::new_v4());
    let photo = user
        .post_photo(record_id, photo_id, &build_jpeg(64, 48))
        .await
        .assert_status(201);

    let response = user
        .post_photo(record_id, photo_id, &build_jpeg(8, 8))
        .await;

    assert_eq!(response.assert_status(200), photo);
    assert_eq!(app.store.count_files().await, 2);
}

#[tokio::test]
async fn concurrent_uploads_of_one_photo_leave_one_copy() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let (record_id, photo_id, jpeg) = (Uuid::new_v4(), Uuid::new_v4(), build_jpeg(640, 480));

    let responses = join_all((0..4).map(|_| user.post_photo(record_id, photo_id, &jpeg))).await;

    assert!(
        responses
            .iter()
            .all(|response| response.json["id"] == json!(photo_id))
    );
    app.store.wait_for_file_count(2).await;
    user.get(&format!("/photos/{photo_id}"))
        .await
        .assert_status(200);
}

#[tokio::test]
async fn photo_of_one_record_cannot_be_moved_to_another() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let (record, _) = user.create_record_with_photo(json!({})).await;

    let response = user
        .post_record(json!({"photoIds": record["photoIds"]}))
        .await;

    response.assert_field_error("photoIds.0", "photo_missing");
}

#[tokio::test]
async fn photo_of_a_listed_record_needs_no_valid_token() {
    let app = TestApp::start().await;
    let (_, path) = app
        .sign_in()
        .await
        .create_record_with_photo(json!({}))
        .await;

    for client in [app.anonymous.clone(), app.anonymous.with_token("expired")] {
        let response = client.get(&path).await;
        response.assert_status(200);
        assert_eq!(response.headers["content-type"], "image/jpeg");
        assert_eq!(response.headers["cache-control"], "private, max-age=3600");
    }
}

#[tokio::test]
async fn photo_of_an_unlisted_record_is_readable_only_by_its_owner_and_verifiers() {
    let app = TestApp::start().await;
    let (owner, other_user) = (app.sign_in().await, app.sign_in().await);
    let verifier = app.sign_in_verifier().await;

    for assignment in [
        "state = 'rejected'",
        "is_count_only = true",
        "is_removed_from_public = true",
        "is_author_suspended = true",
    ] {
        let (record, path) = owner.create_record_with_photo(json!({})).await;
        app.change_record(get_id(&record), assignment).await;

        app.anonymous
            .get(&path)
            .await
            .assert_error(404, "not_found");
        other_user.get(&path).await.assert_error(404, "not_found");
        owner.get(&path).await.assert_status(200);
        verifier.get(&path).await.assert_status(200);
    }
}

#[tokio::test]
async fn edit_deletes_the_photos_that_it_leaves_out() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let (record, removed_path) = user.create_record_with_photo(json!({})).await;
    let new_photo_id = user.upload_photo(get_id(&record)).await;

    user.edit_record(&record, json!({"photoIds": [new_photo_id]}))
        .await
        .assert_status(200);

    app.store.wait_for_file_count(2).await;
    user.get(&removed_path).await.assert_error(404, "not_found");
    user.get(&format!("/photos/{new_photo_id}"))
        .await
        .assert_status(200);
}

#[tokio::test]
async fn deleting_a_record_deletes_its_claimed_and_unclaimed_photos() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let (record, path) = user.create_record_with_photo(json!({})).await;
    user.upload_photo(get_id(&record)).await;

    user.delete_record(&record).await.assert_status(204);

    user.get(&path).await.assert_error(404, "not_found");
    app.store.wait_for_file_count(0).await;
}

#[tokio::test]
async fn deleting_an_unclaimed_photo_is_idempotent() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let path = format!("/photos/{}", user.upload_photo(Uuid::new_v4()).await);

    user.delete(&path).await.assert_status(204);
    user.delete(&path).await.assert_status(204);

    app.store.wait_for_file_count(0).await;
}

#[tokio::test]
async fn claimed_photo_cannot_be_deleted_directly() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let (_, path) = user.create_record_with_photo(json!({})).await;

    user.delete(&path).await.assert_error(403, "forbidden");
}

#[tokio::test]
async fn deletion_job_does_not_remove_a_later_upload_with_the_same_id() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let record_id = Uuid::new_v4();
    let photo_id = user.upload_photo(record_id).await;
    let path = format!("/photos/{photo_id}");
    user.delete(&path).await.assert_status(204);

    user.post_photo(record_id, photo_id, &build_jpeg(8, 8))
        .await
        .assert_status(201);

    app.wait_for_rows("apalis.jobs WHERE status = 'Done'").await;
    user.get(&path).await.assert_status(200);
}

#[tokio::test]
async fn malformed_form_names_the_field() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let (id, jpeg) = (Uuid::new_v4().to_string(), build_jpeg(8, 8));
    let (record_id, photo_id, file) = (
        ("recordId", id.as_bytes()),
        ("photoId", id.as_bytes()),
        ("file", &jpeg[..]),
    );

    user.post_photo_form(&[record_id, photo_id])
        .await
        .assert_field_error("file", "required");
    let response = user
        .post_photo_form(&[record_id, ("photoId", b"1"), file])
        .await;
    response.assert_field_error("photoId", "invalid");
    user.post_photo_form(&[record_id, photo_id, file, file])
        .await
        .assert_error(400, "bad_request");
}

#[tokio::test]
async fn unnamed_part_or_non_multipart_body_is_a_bad_request() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;

    user.post_photo_form(&[("", b"1")])
        .await
        .assert_error(400, "bad_request");
    user.post("/photos", &json!({}))
        .await
        .assert_error(400, "bad_request");
}

#[tokio::test]
async fn large_upload_with_a_revoked_token_receives_its_401() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    user.delete("/auth/session").await.assert_status(204);

    let response = user
        .post_photo(Uuid::new_v4(), Uuid::new_v4(), &vec![0; 8_000_000])
        .await;

    response.assert_error(401, "unauthorized");
}
