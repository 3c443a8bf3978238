use serde_json::{Value, json};

use super::start_review;
use crate::support::{TestUser, get_id};

async fn list_decisions(verifier: &TestUser, query: &str) -> Value {
    verifier
        .get(&format!("/verification/decisions?{query}"))
        .await
        .assert_status(200)
}

#[tokio::test]
async fn undo_returns_a_record_to_its_position_in_the_queue() {
    let (_, recorder, verifier) = &start_review().await;
    let first = recorder.create_record(json!({})).await;
    let second = recorder.create_record(json!({})).await;
    let rejected = verifier.reject_record(&first, "Seaweed").await;

    let restored = verifier.undo_decision(&rejected).await;

    assert_eq!(restored["rejectReason"], json!(null));
    assert_eq!(restored["history"][1]["action"], "undone");
    assert_eq!(
        verifier.get_queue_ids("").await,
        [&first, &second].map(get_id)
    );
    assert_eq!(list_decisions(verifier, "").await["decisions"], json!([]));
}

#[tokio::test]
async fn decisions_are_undone_in_reverse_order() {
    let (_, recorder, verifier) = &start_review().await;
    let record = recorder
        .create_record(json!({"speciesId": "spotted-ray"}))
        .await;
    let changed = verifier
        .change_species(&record, Some("thornback-ray"))
        .await;
    let verified = verifier.verify_record(&changed).await;

    let unverified = verifier.undo_decision(&verified).await;
    let restored = verifier.undo_decision(&unverified).await;

    assert_eq!(unverified["state"], "submitted");
    assert_eq!(unverified["speciesId"], "thornback-ray");
    assert_eq!(restored["speciesId"], "spotted-ray");
    verifier
        .post_decision(&restored, "undo", json!({}))
        .await
        .assert_status(409);
}

#[tokio::test]
async fn undo_never_overwrites_a_later_edit() {
    let (_, recorder, verifier) = &start_review().await;
    let record = recorder.create_record(json!({})).await;
    let changed = verifier
        .change_species(&record, Some("thornback-ray"))
        .await;
    let edit = recorder
        .edit_record(&changed, json!({"speciesId": "blonde-ray"}))
        .await;

    let response = verifier
        .post_decision(&edit.assert_status(200)["record"], "undo", json!({}))
        .await;

    response.assert_error(409, "version_conflict");
    assert_eq!(
        list_decisions(verifier, "").await["decisions"][0]["canUndo"],
        false
    );
}

#[tokio::test]
async fn account_deletion_does_not_make_a_decision_before_an_edit_undoable() {
    let (_, recorder, verifier) = &start_review().await;
    let record = recorder.create_record(json!({})).await;
    let changed = verifier.change_species(&record, Some("cuckoo-ray")).await;
    recorder
        .edit_record(&changed, json!({"speciesId": "blonde-ray"}))
        .await
        .assert_status(200);

    recorder.delete("/me").await.assert_status(204);

    assert_eq!(
        list_decisions(verifier, "").await["decisions"][0]["canUndo"],
        false
    );
}

#[tokio::test]
async fn recent_decisions_are_the_callers_own_newest_first() {
    let (app, recorder, verifier) = &start_review().await;
    let record = recorder.create_record(json!({})).await;
    let changed = verifier
        .change_species(&record, Some("thornback-ray"))
        .await;
    let verified = verifier.verify_record(&changed).await;
    let other_verifier = app.sign_in_verifier().await;
    other_verifier
        .verify_record(&recorder.create_record(json!({})).await)
        .await;

    let first_page = list_decisions(verifier, "limit=1").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = list_decisions(verifier, &format!("limit=1&cursor={cursor}")).await;

    assert_eq!(first_page["decisions"][0]["record"], verified);
    assert_eq!(first_page["decisions"][0]["canUndo"], true);
    assert_eq!(
        second_page["decisions"][0]["entry"]["action"],
        "species_changed"
    );
    assert_eq!(second_page["decisions"][0]["canUndo"], false);
    assert_eq!(second_page["nextCursor"], json!(null));
}
