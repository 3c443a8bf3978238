use serde_json::{Value, json};
use uuid::Uuid;

use super::list_report_ids;
use crate::support::{TestResponse, TestUser, get_id};
use crate::verification::start_review;

async fn block_alias(viewer: &TestUser, record: &Value) -> TestResponse {
    viewer
        .post("/me/blocks", &json!({"reportId": record["id"]}))
        .await
}

async fn hide_report(viewer: &TestUser, record: &Value) -> TestResponse {
    viewer
        .put(
            &format!("/me/hidden-reports/{}", get_id(record)),
            &json!({}),
        )
        .await
}

async fn list_blocks(viewer: &TestUser) -> Value {
    viewer.get("/me/blocks").await.assert_status(200)
}

#[tokio::test]
async fn hidden_report_disappears_for_the_caller_until_shown_again() {
    let (app, recorder, _) = &start_review().await;
    let viewer = app.sign_in().await;
    let record = recorder.create_record(json!({})).await;

    hide_report(&viewer, &record).await.assert_status(204);
    hide_report(&viewer, &record).await.assert_status(204);

    assert!(list_report_ids(&viewer).await.is_empty());
    assert_eq!(list_report_ids(recorder).await, [get_id(&record)]);
    assert_eq!(list_blocks(&viewer).await["hiddenReportCount"], 1);
    viewer.delete("/me/hidden-reports").await.assert_status(204);
    assert_eq!(list_report_ids(&viewer).await, [get_id(&record)]);
}

#[tokio::test]
async fn blocked_alias_disappears_until_its_blocker_unblocks_it() {
    let (app, recorder, _) = &start_review().await;
    let viewer = app.sign_in().await;
    let record = recorder.create_record(json!({})).await;
    recorder.create_record(json!({})).await;

    block_alias(&viewer, &record).await.assert_status(204);

    let block_path = format!(
        "/me/blocks/{}",
        get_id(&list_blocks(&viewer).await["blocks"][0])
    );
    recorder.delete(&block_path).await.assert_status(204);
    assert!(list_report_ids(&viewer).await.is_empty());
    viewer.delete(&block_path).await.assert_status(204);
    assert_eq!(list_report_ids(&viewer).await.len(), 2);
}

#[tokio::test]
async fn block_list_discloses_neither_a_user_id_nor_a_later_alias() {
    let (app, recorder, _) = &start_review().await;
    let viewer = app.sign_in().await;
    block_alias(&viewer, &recorder.create_record(json!({})).await)
        .await
        .assert_status(204);

    recorder
        .put_profile(json!({"alias": "Private"}))
        .await
        .assert_status(200);

    let list = list_blocks(&viewer).await;
    assert_eq!(list["blocks"][0]["alias"], "Jo");
    assert!(!list.to_string().contains(&recorder.id.to_string()));
}

#[tokio::test]
async fn anonymous_report_cannot_be_blocked() {
    let (app, recorder, _) = &start_review().await;
    let viewer = app.sign_in().await;
    recorder
        .put_profile(json!({"showAlias": false}))
        .await
        .assert_status(200);
    let record = recorder.create_record(json!({})).await;

    block_alias(&viewer, &record)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn own_alias_cannot_be_blocked() {
    let (_, recorder, _) = &start_review().await;
    let record = recorder.create_record(json!({})).await;

    block_alias(recorder, &record)
        .await
        .assert_error(403, "forbidden");
}

#[tokio::test]
async fn record_that_is_not_public_is_answered_like_an_unknown_id() {
    let (app, recorder, verifier) = &start_review().await;
    let viewer = app.sign_in().await;
    let count_only = recorder
        .create_record(json!({"projectId": "angling"}))
        .await;
    let rejected = verifier
        .reject_record(&recorder.create_record(json!({})).await, "Seaweed")
        .await;
    let removed = recorder.create_record(json!({})).await;
    verifier
        .moderate_record(&removed, "remove")
        .await
        .assert_status(204);
    let fetch_errors = async |record: &Value| {
        [
            viewer.report_abuse(record, "spam").await,
            hide_report(&viewer, record).await,
            block_alias(&viewer, record).await,
        ]
        .map(|response| response.assert_status(404))
    };

    let expected_errors = fetch_errors(&json!({"id": Uuid::new_v4()})).await;

    for record in [count_only, rejected, removed] {
        assert_eq!(fetch_errors(&record).await, expected_errors);
    }
}

#[tokio::test]
async fn hidden_report_count_treats_an_obscured_record_like_a_deleted_one() {
    let (app, recorder, verifier) = &start_review().await;
    let viewer = app.sign_in().await;
    let record = recorder
        .create_record(json!({"projectId": "sighting"}))
        .await;
    hide_report(&viewer, &record).await.assert_status(204);

    verifier.change_species(&record, Some("angelshark")).await;

    assert_eq!(list_blocks(&viewer).await["hiddenReportCount"], 0);
}
