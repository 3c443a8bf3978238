use serde_json::json;
use uuid::Uuid;

use crate::support::{TestApp, TestUser, get_id};

/// Creates a profile, a survey, a record with a photo and an unclaimed photo. Returns the path of
/// the record's photo.
async fn create_account_data(user: &TestUser) -> String {
    user.put_profile(json!({"contactEmail": "jo@example.org"}))
        .await
        .assert_status(200);
    user.upload_photo(Uuid::new_v4()).await;
    let survey = user
        .create_survey(json!({"notes": "With my daughter"}))
        .await;
    let fields = json!({"surveyId": survey["id"], "notes": "Behind my house"});
    user.create_record_with_photo(fields).await.1
}

#[tokio::test]
async fn either_choice_deletes_the_profile_sessions_cards_and_photos() {
    let app = TestApp::start().await;

    for keep_records in [true, false] {
        let user = app.sign_in().await;
        let photo_path = create_account_data(&user).await;

        user.delete(&format!("/me?keepRecords={keep_records}"))
            .await
            .assert_status(204);

        for table in [
            "users",
            "sessions",
            "refresh_tokens",
            "user_cards",
            "photos",
        ] {
            assert_eq!(app.count_rows(table).await, 0, "{table}");
        }
        app.anonymous
            .get(&photo_path)
            .await
            .assert_error(404, "not_found");
        app.store.wait_for_file_count(0).await;
    }
}

#[tokio::test]
async fn records_and_surveys_are_kept_by_default_without_owner_and_notes() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    create_account_data(&user).await;

    user.delete("/me").await.assert_status(204);

    assert_eq!(
        app.count_rows("records WHERE user_id IS NULL AND notes = ''")
            .await,
        1
    );
    assert_eq!(
        app.count_rows("surveys WHERE user_id IS NULL AND notes = ''")
            .await,
        1
    );
    assert_eq!(
        app.count_rows("records JOIN surveys ON surveys.id = survey_id")
            .await,
        1
    );
}

#[tokio::test]
async fn deleting_records_too_leaves_only_other_users_data() {
    let app = TestApp::start().await;
    let (user, other_user) = (app.sign_in().await, app.sign_in().await);
    create_account_data(&user).await;
    let other_photo_path = create_account_data(&other_user).await;
    let other_changes = other_user.get_changes().await;

    user.delete("/me?keepRecords=false")
        .await
        .assert_status(204);

    app.store.wait_for_file_count(4).await;
    assert_eq!(app.count_rows("records").await, 1);
    assert_eq!(app.count_rows("surveys").await, 1);
    assert_eq!(other_user.get_changes().await, other_changes);
    other_user.get(&other_photo_path).await.assert_status(200);
}

#[tokio::test]
async fn kept_record_loses_a_survey_id_that_belongs_to_another_user() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let other_survey = app.sign_in().await.create_survey(json!({})).await;
    user.create_record(json!({"surveyId": other_survey["id"]}))
        .await;

    user.delete("/me").await.assert_status(204);

    let survey_members = "records JOIN surveys ON surveys.id = survey_id";
    assert_eq!(app.count_rows(survey_members).await, 0);
}

#[tokio::test]
async fn count_only_extends_to_the_kept_records_of_one_search() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let member_fields = json!({"surveyId": Uuid::new_v4()});
    let record = user.create_record(member_fields.clone()).await;
    user.create_record(member_fields).await;
    user.create_record(json!({"surveyId": Uuid::new_v4()}))
        .await;
    user.delete("/me").await.assert_status(204);

    app.change_record(get_id(&record), "species_id = 'white-skate'")
        .await;

    assert_eq!(app.count_rows("records WHERE is_count_only").await, 2);
}

#[tokio::test]
async fn every_device_is_refused_and_learns_that_the_account_was_deleted() {
    let app = TestApp::start().await;
    let devices = [
        app.sign_in_as("subject").await,
        app.sign_in_as("subject").await,
    ];

    devices[0].delete("/me").await.assert_status(204);

    for device in devices {
        device.get("/me").await.assert_status(401);
        device
            .refresh_session()
            .await
            .assert_error(401, "account_deleted");
    }
}

#[tokio::test]
async fn signing_in_again_creates_an_empty_account() {
    let app = TestApp::start().await;
    let user = app.sign_in_as("subject").await;
    create_account_data(&user).await;
    user.delete("/me").await.assert_status(204);

    let new_user = app.sign_in_as("subject").await;

    assert_ne!(new_user.id, user.id);
    assert_eq!(new_user.get_changes().await["records"], json!([]));
}

#[tokio::test]
async fn ambiguous_choice_deletes_nothing() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;

    for query in ["keepRecords=no", "keepRecords=", "keep_records=false"] {
        user.delete(&format!("/me?{query}"))
            .await
            .assert_error(400, "bad_request");
    }

    user.get("/me").await.assert_status(200);
}
