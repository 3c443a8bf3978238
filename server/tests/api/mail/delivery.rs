use serde_json::json;

use super::{run_mail_jobs, skip_mail_delay, start_review_with_smtp};

#[tokio::test]
async fn mail_waits_ten_minutes_by_default() {
    let (app, recorder, verifier, _) = &start_review_with_smtp().await;

    verifier
        .reject_record(&recorder.create_record(json!({})).await, "Seaweed")
        .await;

    let delayed_jobs = "apalis.jobs, record_history
        WHERE run_at - created_at BETWEEN interval '9 minutes' AND interval '11 minutes'";
    assert_eq!(app.count_rows(delayed_jobs).await, 1);
}

#[tokio::test]
async fn undo_cancels_the_mail_of_that_decision_only() {
    let (app, recorder, verifier, smtp) = &start_review_with_smtp().await;
    let rejected = verifier
        .reject_record(&recorder.create_record(json!({})).await, "Mistake")
        .await;

    verifier
        .reject_record(&verifier.undo_decision(&rejected).await, "Seaweed")
        .await;
    run_mail_jobs(app).await;

    let messages = smtp.get_messages();
    assert_eq!(messages.len(), 1);
    assert!(
        messages[0]
            .body_text(0)
            .unwrap()
            .contains("Reason: Seaweed")
    );
}

#[tokio::test]
async fn verification_and_refused_decisions_enqueue_no_mail() {
    let (app, recorder, verifier, _) = &start_review_with_smtp().await;
    let record = recorder.create_record(json!({})).await;

    verifier.verify_record(&record).await;
    verifier
        .post_decision(&record, "reject", json!({"reason": "Late"}))
        .await
        .assert_status(409);

    assert_eq!(app.count_rows("apalis.jobs").await, 0);
}

#[tokio::test]
async fn removing_the_contact_address_cancels_the_mail() {
    let (app, recorder, verifier, smtp) = &start_review_with_smtp().await;
    verifier
        .reject_record(&recorder.create_record(json!({})).await, "Seaweed")
        .await;

    recorder
        .put_profile(json!({"contactEmail": null}))
        .await
        .assert_status(200);
    run_mail_jobs(app).await;

    assert!(smtp.get_messages().is_empty());
}

#[tokio::test]
async fn mail_is_sent_once_after_an_smtp_outage() {
    let (app, recorder, verifier, smtp) = &start_review_with_smtp().await;
    smtp.set_failing(true);
    verifier
        .reject_record(&recorder.create_record(json!({})).await, "Seaweed")
        .await;
    skip_mail_delay(app).await;
    app.wait_for_rows("apalis.jobs WHERE last_result::text LIKE '%code 451%'")
        .await;
    assert_eq!(
        app.count_rows("apalis.jobs WHERE last_result::text LIKE '%jo@%'")
            .await,
        0
    );

    smtp.set_failing(false);
    run_mail_jobs(app).await;

    assert_eq!(smtp.get_messages().len(), 1);
}

#[tokio::test]
async fn repeated_job_does_not_send_again() {
    let (app, recorder, verifier, smtp) = &start_review_with_smtp().await;
    verifier
        .reject_record(&recorder.create_record(json!({})).await, "Seaweed")
        .await;
    run_mail_jobs(app).await;

    app.execute_sql("UPDATE apalis.jobs SET status = 'Pending'")
        .await;
    run_mail_jobs(app).await;

    assert_eq!(smtp.get_messages().len(), 1);
}
