use serde_json::json;

use super::start_review;

#[tokio::test]
async fn verification_reaches_the_recorders_change_feed() {
    let (_, recorder, verifier) = &start_review().await;
    let record = recorder.create_record(json!({})).await;
    let cursor = recorder.get_changes().await["nextCursor"].take();

    verifier.verify_record(&record).await;

    let path = format!("/records?cursor={}", cursor.as_str().unwrap());
    let changed = &recorder.get(&path).await.assert_status(200)["records"][0];
    assert_eq!(changed["state"], "verified");
    assert_eq!(changed["history"][0]["action"], "verified");
}

#[tokio::test]
async fn rejection_stores_its_trimmed_reason_and_keeps_the_card() {
    let (_, recorder, verifier) = &start_review().await;
    let record = recorder.create_record(json!({})).await;

    let rejected = verifier.reject_record(&record, " Whelk eggs\n").await;

    assert_eq!(rejected["state"], "rejected");
    assert_eq!(rejected["rejectReason"], "Whelk eggs");
    assert_eq!(rejected["history"][0]["reason"], "Whelk eggs");
    let cards = recorder.get("/cards").await.assert_status(200);
    assert_eq!(cards["unlockedCards"][0]["cardId"], "card-01");
}

#[tokio::test]
async fn reason_must_have_1_to_200_characters() {
    let (_, recorder, verifier) = &start_review().await;
    let record = recorder.create_record(json!({})).await;

    for (reason, code) in [
        ("  ".to_owned(), "required"),
        ("🦈".repeat(201), "too_long"),
    ] {
        let response = verifier
            .post_decision(&record, "reject", json!({"reason": reason}))
            .await;
        response.assert_field_error("reason", code);
    }
    verifier.reject_record(&record, &"🦈".repeat(200)).await;
}

#[tokio::test]
async fn verifier_cannot_decide_their_own_record() {
    let (_, _, verifier) = &start_review().await;
    let record = verifier.create_record(json!({})).await;

    for action in ["verify", "reject", "species", "undo"] {
        let fields = json!({"reason": "Seaweed", "speciesId": "spotted-ray"});
        verifier
            .post_decision(&record, action, fields)
            .await
            .assert_error(403, "forbidden");
    }
}

#[tokio::test]
async fn concurrent_decisions_have_one_winner() {
    let (app, recorder, verifier) = &start_review().await;
    let other_verifier = app.sign_in_verifier().await;
    let record = recorder.create_record(json!({})).await;

    let mut responses: [_; 2] = tokio::join!(
        verifier.post_decision(&record, "verify", json!({})),
        other_verifier.post_decision(&record, "reject", json!({"reason": "Seaweed"})),
    )
    .into();

    responses.sort_by_key(|response| response.status);
    let decided = &responses[0].assert_status(200)["record"];
    assert_eq!(
        &responses[1].assert_error(409, "version_conflict")["currentRecord"],
        decided
    );
    assert_eq!(app.count_rows("record_history").await, 1);
}

#[tokio::test]
async fn edit_during_review_refuses_the_decision() {
    let (_, recorder, verifier) = &start_review().await;
    let record = recorder.create_record(json!({})).await;
    recorder
        .edit_record(&record, json!({"count": 9}))
        .await
        .assert_status(200);

    let response = verifier.post_decision(&record, "verify", json!({})).await;

    let current = &response.assert_error(409, "version_conflict")["currentRecord"];
    assert_eq!(current["count"], 9);
    assert_eq!(current["state"], "submitted");
}

#[tokio::test]
async fn rejected_record_accepts_no_further_decision() {
    let (_, recorder, verifier) = &start_review().await;
    let record = recorder.create_record(json!({})).await;
    let rejected = verifier.reject_record(&record, "Seaweed").await;

    for action in ["verify", "reject", "species"] {
        let fields = json!({"reason": "Again", "speciesId": "spotted-ray"});
        verifier
            .post_decision(&rejected, action, fields)
            .await
            .assert_error(409, "version_conflict");
    }
}

#[tokio::test]
async fn batch_verifies_current_records_and_skips_the_others() {
    let (app, recorder, verifier) = &start_review().await;
    let edited = recorder.create_record(json!({})).await;
    let deleted = recorder.create_record(json!({})).await;
    let own = verifier.create_record(json!({})).await;
    let current = recorder.create_record(json!({})).await;
    recorder
        .edit_record(&edited, json!({"count": 2}))
        .await
        .assert_status(200);
    recorder.delete_record(&deleted).await.assert_status(204);

    let body = json!({"records": [edited, deleted, own, current]});
    let result = verifier
        .post("/verification/verify", &body)
        .await
        .assert_status(200);

    assert_eq!(result["verifiedIds"], json!([current["id"]]));
    assert_eq!(
        result["skippedIds"],
        json!([edited["id"], deleted["id"], own["id"]])
    );
    assert_eq!(app.count_rows("records WHERE state = 'verified'").await, 1);
}

#[tokio::test]
async fn batch_is_limited_to_200_records() {
    let (_, _, verifier) = &start_review().await;
    let body = json!({"records": vec![json!({"id": verifier.id, "version": 1}); 201]});

    let response = verifier.post("/verification/verify", &body).await;

    response.assert_field_error("records", "too_many");
}
