use chrono::{Datelike, Utc};
use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use crate::support::{TestApp, build_record, merge};

#[tokio::test]
async fn created_record_has_the_submitted_values() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let input = build_record(json!({
        "projectId": "angling",
        "speciesId": "thornback-ray",
        "speciesConfidence": "probable",
        "observedAt": format!("{}-06-30T21:15:00-03:30", Utc::now().year() - 1),
        "lat": 50.123456789012345,
        "accuracyM": 7.5,
        "count": 2,
        "notes": "Près de la jetée\n'); -- 🦈",
        "details": {"method": "shore", "released": true, "weightKg": 12.5},
    }));

    let record = user.post("/records", &input).await.assert_status(201)["record"].take();

    assert_eq!(record, merge(record.clone(), input));
    assert_eq!(record["state"], "submitted");
    assert_eq!(record["version"], 1);
    assert_eq!(record["originalSpeciesId"], "thornback-ray");
    assert_eq!(user.get_changes().await["records"], json!([record]));
}

#[tokio::test]
async fn retry_after_a_lost_response_returns_the_same_record_and_card() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let input = build_record(json!({}));
    let lost_result = user.post("/records", &input).await.assert_status(201);

    let result = user.post("/records", &input).await.assert_status(200);

    assert_eq!(result, lost_result);
    assert_eq!(result["unlockedCards"][0]["cardId"], "card-01");
    assert_eq!(app.count_rows("records").await, 1);
    assert_eq!(app.count_rows("user_cards").await, 1);
}

#[tokio::test]
async fn twenty_concurrent_posts_yield_one_record_and_one_card() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let input = build_record(json!({}));

    let responses = join_all((0..20).map(|_| user.post("/records", &input))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 201)
            .count(),
        1
    );
    for response in &responses {
        assert_eq!(response.json, responses[0].json);
    }
    assert_eq!(app.count_rows("records").await, 1);
    assert_eq!(app.count_rows("user_cards").await, 1);
}

#[tokio::test]
async fn delayed_post_does_not_overwrite_a_later_edit() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let record = user.create_record(json!({"count": 1})).await;
    user.edit_record(&record, json!({"count": 2}))
        .await
        .assert_status(200);

    let result = user.post("/records", &record).await.assert_status(200);

    assert_eq!(result["record"]["count"], 2);
}

#[tokio::test]
async fn observation_time_keeps_the_observers_offset_and_date_after_an_edit() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let year = Utc::now().year() - 1;
    let observed_at = format!("{year}-03-02T07:30:00+11:00");
    let record = user.create_record(json!({"observedAt": observed_at})).await;

    let result = user
        .edit_record(&record, json!({"notes": "Edited"}))
        .await
        .assert_status(200);

    assert_eq!(result["record"]["observedAt"], observed_at);
    let matching_rows = format!(
        "records WHERE observed_at = '{year}-03-01T20:30Z' AND observed_date = '{year}-03-02'"
    );
    assert_eq!(app.count_rows(&matching_rows).await, 1);
}

#[tokio::test]
async fn history_is_returned_oldest_first() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    user.create_record(json!({})).await;
    app.execute_sql(
        "INSERT INTO record_history (record_id, action, species_id)
             SELECT id, 'species_changed', 'nursehound' FROM records;
         INSERT INTO record_history (record_id, action, reason)
             SELECT id, 'rejected', 'Duplicate' FROM records",
    )
    .await;

    let history = &user.get_changes().await["records"][0]["history"];

    assert_eq!(history[0]["action"], "species_changed");
    assert_eq!(history[0]["speciesId"], "nursehound");
    assert_eq!(history[1]["reason"], "Duplicate");
}

#[tokio::test]
async fn deletion_is_idempotent() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let record = user.create_record(json!({})).await;

    user.delete_record(&record).await.assert_status(204);
    user.delete_record(&record).await.assert_status(204);

    let changes = user.get_changes().await;
    assert_eq!(changes["records"], json!([]));
    assert_eq!(changes["deletedIds"], json!([record["id"]]));
}

#[tokio::test]
async fn deleted_record_cannot_be_posted_or_edited_again() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let record = user.create_record(json!({})).await;

    user.delete_record(&record).await.assert_status(204);

    user.post("/records", &record)
        .await
        .assert_error(410, "record_deleted");
    user.edit_record(&record, json!({}))
        .await
        .assert_error(410, "record_deleted");
}

#[tokio::test]
async fn deletion_that_arrives_before_the_creation_prevents_it() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let id = Uuid::new_v4();

    user.delete(&format!("/records/{id}"))
        .await
        .assert_status(204);

    user.post_record(json!({"id": id}))
        .await
        .assert_error(410, "record_deleted");
}
