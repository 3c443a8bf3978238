use serde_json::json;

use super::list_report_ids;
use crate::support::get_id;
use crate::verification::start_review;

#[tokio::test]
async fn queue_shows_one_reason_per_reporter() {
    let (app, recorder, verifier) = &start_review().await;
    let record = recorder.create_record(json!({})).await;
    let (first, second) = (app.sign_in().await, app.sign_in().await);

    for (reporter, reason) in [(&first, "spam"), (&first, "offensive"), (&second, "other")] {
        reporter
            .report_abuse(&record, reason)
            .await
            .assert_status(204);
    }

    let queued = &verifier.get_queue("").await["records"][0];
    assert_eq!(queued["abuseReasons"], json!(["offensive", "other"]));
}

#[tokio::test]
async fn unknown_reason_is_refused() {
    let (_, recorder, verifier) = &start_review().await;
    let record = recorder.create_record(json!({})).await;

    let response = verifier.report_abuse(&record, "boring").await;

    response.assert_field_error("reason", "unknown_choice");
}

#[tokio::test]
async fn reported_record_stays_in_the_queue_from_verification_until_dismissal() {
    let (app, recorder, verifier) = &start_review().await;
    let record = recorder.create_record(json!({})).await;
    verifier
        .report_abuse(&record, "spam")
        .await
        .assert_status(204);
    let verified = verifier.verify_record(&record).await;
    assert_eq!(verifier.get_queue_ids("").await, [get_id(&record)]);

    verifier
        .moderate_record(&verified, "dismiss")
        .await
        .assert_status(204);

    assert!(verifier.get_queue_ids("").await.is_empty());
    assert_eq!(list_report_ids(&app.anonymous).await, [get_id(&record)]);
}

#[tokio::test]
async fn edit_during_review_refuses_a_dismissal() {
    let (_, recorder, verifier) = &start_review().await;
    let record = recorder.create_record(json!({})).await;
    verifier
        .report_abuse(&record, "spam")
        .await
        .assert_status(204);
    recorder
        .edit_record(&record, json!({"count": 2}))
        .await
        .assert_status(200);

    let response = verifier.moderate_record(&record, "dismiss").await;

    response.assert_error(409, "version_conflict");
}

#[tokio::test]
async fn abuse_report_outlives_the_reporters_account() {
    let (app, recorder, verifier) = &start_review().await;
    let record = recorder.create_record(json!({})).await;
    let reporter = app.sign_in().await;
    reporter
        .report_abuse(&record, "spam")
        .await
        .assert_status(204);

    reporter.delete("/me").await.assert_status(204);

    let queued = &verifier.get_queue("").await["records"][0];
    assert_eq!(queued["abuseReasons"], json!(["spam"]));
}
