use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, build_survey, build_update, get_id};

fn get_path(survey: &Value) -> String {
    format!("/surveys/{}", get_id(survey))
}

#[tokio::test]
async fn repeated_post_returns_the_stored_survey() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let input = build_survey(json!({"foundNothing": true}));
    let first_result = user.post("/surveys", &input).await.assert_status(201);

    let result = user.post("/surveys", &input).await.assert_status(200);

    assert_eq!(result, first_result);
    assert_eq!(result["survey"]["foundNothing"], true);
    assert_eq!(
        user.get_changes().await["surveys"],
        json!([result["survey"]])
    );
}

#[tokio::test]
async fn invalid_value_gets_a_field_error() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;

    for (overrides, field, code) in [
        (
            json!({"durationMinutes": 0}),
            "durationMinutes",
            "out_of_range",
        ),
        (
            json!({"durationMinutes": 1441}),
            "durationMinutes",
            "out_of_range",
        ),
        (
            json!({"searcherCount": 501}),
            "searcherCount",
            "out_of_range",
        ),
        (json!({"lat": 0, "lng": 0}), "location", "zero_coordinates"),
        (
            json!({"observedAt": Utc::now() + TimeDelta::hours(1)}),
            "observedAt",
            "in_future",
        ),
        (json!({"notes": "a".repeat(1001)}), "notes", "too_long"),
    ] {
        user.post("/surveys", &build_survey(overrides))
            .await
            .assert_field_error(field, code);
    }
}

#[tokio::test]
async fn repeated_edit_is_applied_once() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let survey = user.create_survey(json!({})).await;
    let update = build_update(&survey, json!({"durationMinutes": 90}));

    for _ in 0..2 {
        let result = user
            .put(&get_path(&survey), &update)
            .await
            .assert_status(200);
        assert_eq!(result["survey"]["durationMinutes"], 90);
        assert_eq!(result["survey"]["version"], 2);
    }
}

#[tokio::test]
async fn stale_edit_gets_a_conflict_with_the_current_survey() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let survey = user.create_survey(json!({})).await;
    let path = get_path(&survey);
    let first_result = user
        .put(&path, &build_update(&survey, json!({})))
        .await
        .assert_status(200);

    let response = user.put(&path, &build_update(&survey, json!({}))).await;

    let error = response.assert_error(409, "version_conflict");
    assert_eq!(error["currentSurvey"], first_result["survey"]);
}

#[tokio::test]
async fn deleted_survey_cannot_be_posted_or_edited_again() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let survey = user.create_survey(json!({})).await;
    let path = get_path(&survey);

    user.delete(&path).await.assert_status(204);

    user.post("/surveys", &survey)
        .await
        .assert_error(410, "record_deleted");
    user.put(&path, &build_update(&survey, json!({})))
        .await
        .assert_error(410, "record_deleted");
}

#[tokio::test]
async fn record_can_precede_its_survey_and_outlives_it() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let survey_id = Uuid::new_v4();
    let record = user.create_record(json!({"surveyId": survey_id})).await;
    let survey = user.create_survey(json!({"id": survey_id})).await;

    user.delete(&get_path(&survey)).await.assert_status(204);

    let changes = user.get_changes().await;
    assert_eq!(changes["records"], json!([record]));
    assert_eq!(changes["deletedIds"], json!([survey_id]));
}

#[tokio::test]
async fn survey_routes_refuse_the_id_of_a_record() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let record = user.create_record(json!({})).await;
    let survey = build_survey(json!({"id": record["id"]}));

    user.post("/surveys", &survey)
        .await
        .assert_error(409, "id_conflict");
    user.delete(&get_path(&survey))
        .await
        .assert_error(404, "not_found");

    assert_eq!(user.get_changes().await["deletedIds"], json!([]));
}
