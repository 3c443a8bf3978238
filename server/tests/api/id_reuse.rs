//! Record and photo ids are public, so knowing one must give another user no access.

use serde_json::json;
use uuid::Uuid;

use crate::support::images::build_jpeg;
use crate::support::{TestApp, TestUser, build_record, build_update, get_id};

async fn start_with_two_users() -> (TestApp, TestUser, TestUser) {
    let app = TestApp::start().await;
    let (owner, other_user) = (app.sign_in().await, app.sign_in().await);
    (app, owner, other_user)
}

#[tokio::test]
async fn another_users_record_cannot_be_read_edited_or_deleted() {
    let (_app, owner, other_user) = start_with_two_users().await;
    let (record, _) = owner.create_record_with_photo(json!({})).await;
    let owner_changes = owner.get_changes().await;

    let errors = [
        other_user
            .post("/records", &record)
            .await
            .assert_error(409, "id_conflict"),
        other_user
            .edit_record(&record, json!({}))
            .await
            .assert_error(404, "not_found"),
        other_user
            .edit_record(&record, json!({"version": 9}))
            .await
            .assert_error(404, "not_found"),
        other_user
            .delete_record(&record)
            .await
            .assert_error(404, "not_found"),
    ];

    assert!(
        errors
            .iter()
            .all(|error| error.get("currentRecord").is_none())
    );
    assert_eq!(owner.get_changes().await, owner_changes);
}

#[tokio::test]
async fn another_users_survey_cannot_be_read_edited_or_deleted() {
    let (_app, owner, other_user) = start_with_two_users().await;
    let survey = owner.create_survey(json!({})).await;
    let path = format!("/surveys/{}", get_id(&survey));

    other_user
        .post("/surveys", &survey)
        .await
        .assert_error(409, "id_conflict");
    other_user
        .put(&path, &build_update(&survey, json!({})))
        .await
        .assert_error(404, "not_found");
    other_user
        .delete(&path)
        .await
        .assert_error(404, "not_found");

    assert_eq!(owner.get_changes().await["surveys"], json!([survey]));
}

#[tokio::test]
async fn concurrent_posts_of_one_id_by_two_users_create_one_record() {
    let (app, owner, other_user) = start_with_two_users().await;
    let input = build_record(json!({}));

    let (first, second) = tokio::join!(
        owner.post("/records", &input),
        other_user.post("/records", &input)
    );

    assert!(matches!(
        (first.status, second.status),
        (201, 409) | (409, 201)
    ));
    assert_eq!(app.count_rows("user_cards").await, 1);
}

#[tokio::test]
async fn tombstone_does_not_affect_another_users_upload() {
    let (_app, owner, other_user) = start_with_two_users().await;
    let id = Uuid::new_v4();
    let photo_id = owner.upload_photo(id).await;

    other_user
        .delete(&format!("/records/{id}"))
        .await
        .assert_status(204);

    owner
        .post_record(json!({"id": id, "photoIds": [photo_id]}))
        .await
        .assert_status(201);
    assert_eq!(owner.get_changes().await["deletedIds"], json!([]));
}

#[tokio::test]
async fn another_users_photo_cannot_be_read_replaced_attached_or_deleted() {
    let (_app, owner, other_user) = start_with_two_users().await;
    let record_id = Uuid::new_v4();
    let photo_id = owner.upload_photo(record_id).await;
    let path = format!("/photos/{photo_id}");
    let original_bytes = owner.get(&path).await.bytes;

    other_user.get(&path).await.assert_error(404, "not_found");
    let upload = other_user
        .post_photo(record_id, photo_id, &build_jpeg(8, 8))
        .await;
    upload.assert_error(409, "id_conflict");
    let attachment = other_user
        .post_record(json!({"id": record_id, "photoIds": [photo_id]}))
        .await;
    attachment.assert_field_error("photoIds.0", "photo_missing");
    other_user
        .delete(&path)
        .await
        .assert_error(404, "not_found");

    assert_eq!(owner.get(&path).await.bytes, original_bytes);
}

#[tokio::test]
async fn photo_uploaded_for_another_users_record_is_not_attached_or_public() {
    let (app, owner, other_user) = start_with_two_users().await;
    let record = owner.create_record(json!({})).await;

    let photo_id = other_user.upload_photo(get_id(&record)).await;

    assert_eq!(
        owner.get_changes().await["records"][0]["photoIds"],
        json!([])
    );
    app.anonymous
        .get(&format!("/photos/{photo_id}"))
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn count_only_does_not_extend_to_another_users_records_with_the_same_survey_id() {
    let (_app, owner, other_user) = start_with_two_users().await;
    let survey_id = Uuid::new_v4();
    let record = owner.create_record(json!({"surveyId": survey_id})).await;

    other_user
        .create_record(json!({"surveyId": survey_id, "speciesId": "white-skate"}))
        .await;

    assert_eq!(owner.get_changes().await["records"], json!([record]));
}

#[tokio::test]
async fn anonymised_record_cannot_be_taken_over() {
    let (_app, owner, other_user) = start_with_two_users().await;
    let record = owner.create_record(json!({})).await;

    owner.delete("/me").await.assert_status(204);

    other_user
        .post("/records", &record)
        .await
        .assert_error(409, "id_conflict");
    other_user
        .delete_record(&record)
        .await
        .assert_error(404, "not_found");
}
