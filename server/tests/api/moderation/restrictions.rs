use serde_json::{Value, json};

use super::list_report_ids;
use crate::support::{TestResponse, TestUser, get_id};
use crate::verification::start_review;

async fn list_restrictions(verifier: &TestUser) -> Value {
    verifier
        .get("/moderation/restrictions")
        .await
        .assert_status(200)["restrictions"]
        .take()
}

async fn delete_restriction(verifier: &TestUser, restriction: &Value) -> TestResponse {
    verifier
        .delete(&format!("/moderation/restrictions/{}", restriction["id"]))
        .await
}

#[tokio::test]
async fn removal_hides_the_record_and_its_photo_even_after_an_edit() {
    let (app, recorder, verifier) = &start_review().await;
    let (record, photo_path) = recorder.create_record_with_photo(json!({})).await;

    verifier
        .moderate_record(&record, "remove")
        .await
        .assert_status(204);

    let removed = &recorder.get_changes().await["records"][0];
    assert_eq!(removed["isRemovedFromPublic"], true);
    recorder
        .edit_record(removed, json!({"count": 2}))
        .await
        .assert_status(200);
    assert!(list_report_ids(&app.anonymous).await.is_empty());
    app.anonymous.get(&photo_path).await.assert_status(404);
}

#[tokio::test]
async fn reversing_a_removal_restores_the_record_and_its_abuse_reports() {
    let (app, recorder, verifier) = &start_review().await;
    let record = verifier
        .verify_record(&recorder.create_record(json!({})).await)
        .await;
    verifier
        .report_abuse(&record, "spam")
        .await
        .assert_status(204);
    verifier
        .moderate_record(&record, "remove")
        .await
        .assert_status(204);
    assert!(verifier.get_queue_ids("").await.is_empty());
    let removal = &list_restrictions(verifier).await[0];

    delete_restriction(verifier, removal)
        .await
        .assert_status(204);

    assert_eq!(removal["record"]["id"], record["id"]);
    assert_eq!(list_report_ids(&app.anonymous).await, [get_id(&record)]);
    assert_eq!(verifier.get_queue_ids("").await, [get_id(&record)]);
    assert_eq!(list_restrictions(verifier).await, json!([]));
}

#[tokio::test]
async fn suspension_hides_earlier_and_later_records() {
    let (app, recorder, verifier) = &start_review().await;
    let record = recorder.create_record(json!({})).await;

    verifier
        .moderate_record(&record, "suspend-author")
        .await
        .assert_status(204);
    recorder.create_record(json!({})).await;

    assert!(list_report_ids(&app.anonymous).await.is_empty());
    assert_eq!(
        recorder.get("/me").await.assert_status(200)["isSuspended"],
        true
    );
}

#[tokio::test]
async fn reversing_a_suspension_leaves_a_removal_in_force() {
    let (app, recorder, verifier) = &start_review().await;
    let removed = recorder.create_record(json!({})).await;
    let other = recorder.create_record(json!({})).await;
    for action in ["remove", "suspend-author"] {
        verifier
            .moderate_record(&removed, action)
            .await
            .assert_status(204);
    }
    let suspension = &list_restrictions(verifier).await[0];

    delete_restriction(verifier, suspension)
        .await
        .assert_status(204);

    assert_eq!(suspension["recorder"]["alias"], "Jo");
    assert_eq!(list_report_ids(&app.anonymous).await, [get_id(&other)]);
}

#[tokio::test]
async fn repeated_requests_create_one_restriction_each() {
    let (app, recorder, verifier) = &start_review().await;
    let record = recorder.create_record(json!({})).await;

    for action in ["remove", "remove", "suspend-author", "suspend-author"] {
        verifier
            .moderate_record(&record, action)
            .await
            .assert_status(204);
    }

    assert_eq!(app.count_rows("restrictions").await, 2);
}

#[tokio::test]
async fn verifier_cannot_reverse_restrictions_on_themselves() {
    let (app, _, verifier) = &start_review().await;
    let author = app.sign_in_verifier().await;
    let record = author.create_record(json!({})).await;

    for action in ["remove", "suspend-author"] {
        verifier
            .moderate_record(&record, action)
            .await
            .assert_status(204);
        let restriction = &list_restrictions(verifier).await[0];
        delete_restriction(&author, restriction)
            .await
            .assert_error(403, "forbidden");
    }
}

#[tokio::test]
async fn records_of_a_suspended_user_stay_hidden_after_account_deletion() {
    let (app, recorder, verifier) = &start_review().await;
    let record = recorder.create_record(json!({})).await;
    verifier
        .moderate_record(&record, "suspend-author")
        .await
        .assert_status(204);

    verifier.delete("/me").await.assert_status(204);
    recorder
        .delete("/me?keepRecords=true")
        .await
        .assert_status(204);

    assert!(list_report_ids(&app.anonymous).await.is_empty());
}
