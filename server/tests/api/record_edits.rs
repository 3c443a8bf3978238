use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use crate::support::{TestApp, build_record, get_id};

#[tokio::test]
async fn edit_replaces_values_and_increments_the_version() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let record = user.create_record(json!({"accuracyM": 5})).await;

    let response = user
        .edit_record(&record, json!({"count": 7, "accuracyM": null}))
        .await;

    let edited = &response.assert_status(200)["record"];
    assert_eq!(edited["count"], 7);
    assert_eq!(edited["accuracyM"], json!(null));
    assert_eq!(edited["version"], 2);
}

#[tokio::test]
async fn repeated_mutation_returns_the_current_record_without_applying_it_again() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let record = user.create_record(json!({})).await;
    let edit = json!({"count": 7, "mutationId": Uuid::new_v4()});
    user.edit_record(&record, edit.clone())
        .await
        .assert_status(200);
    app.change_record(get_id(&record), "state = 'verified'")
        .await;

    let result = user.edit_record(&record, edit).await.assert_status(200);

    assert_eq!(result["record"]["state"], "verified");
    assert_eq!(result["record"]["version"], 3);
}

#[tokio::test]
async fn stale_edit_gets_a_conflict_with_the_current_record() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let record = user.create_record(json!({})).await;
    let first_result = user
        .edit_record(&record, json!({"count": 2}))
        .await
        .assert_status(200);

    let response = user.edit_record(&record, json!({"count": 3})).await;

    let error = response.assert_error(409, "version_conflict");
    assert_eq!(error["currentRecord"], first_result["record"]);
}

#[tokio::test]
async fn exactly_one_of_several_concurrent_edits_succeeds() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let record = user.create_record(json!({})).await;

    let edits = (2..6).map(|count| user.edit_record(&record, json!({"count": count})));
    let mut statuses: Vec<u16> = join_all(edits)
        .await
        .iter()
        .map(|response| response.status)
        .collect();

    statuses.sort();
    assert_eq!(statuses, [200, 409, 409, 409]);
}

#[tokio::test]
async fn editing_a_verified_record_returns_it_to_submitted() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let record = user.create_record(json!({})).await;
    app.change_record(get_id(&record), "state = 'verified'")
        .await;

    let result = user
        .edit_record(&record, json!({"version": 2}))
        .await
        .assert_status(200);

    assert_eq!(result["record"]["state"], "submitted");
    assert_ne!(result["record"]["submittedAt"], record["submittedAt"]);
}

#[tokio::test]
async fn rejected_record_cannot_be_edited_at_any_version() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let record = user.create_record(json!({})).await;
    app.change_record(
        get_id(&record),
        "state = 'rejected', reject_reason = 'Seaweed'",
    )
    .await;

    for version in [1, 2] {
        let response = user.edit_record(&record, json!({"version": version})).await;
        let error = response.assert_error(409, "record_rejected");
        assert_eq!(error["currentRecord"]["rejectReason"], "Seaweed");
    }
}

#[tokio::test]
async fn id_and_project_cannot_be_changed() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let record = user.create_record(json!({})).await;

    for (field, value) in [
        ("projectId", json!("sighting")),
        ("id", json!(Uuid::new_v4())),
    ] {
        user.edit_record(&record, json!({field: value}))
            .await
            .assert_field_error(field, "immutable");
    }
}

#[tokio::test]
async fn edit_of_an_unknown_record_is_not_found() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;

    let response = user
        .edit_record(&build_record(json!({})), json!({"version": 1}))
        .await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn original_species_changes_only_when_the_recorder_changes_the_species() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let record = user
        .create_record(json!({"speciesId": "thornback-ray"}))
        .await;
    app.change_record(get_id(&record), "species_id = 'blonde-ray'")
        .await;

    for (version, species_id, expected) in [
        (2, "blonde-ray", "thornback-ray"),
        (3, "spotted-ray", "spotted-ray"),
    ] {
        let edit = json!({"version": version, "speciesId": species_id});
        let result = user.edit_record(&record, edit).await.assert_status(200);
        assert_eq!(result["record"]["originalSpeciesId"], expected);
    }
}

#[tokio::test]
async fn record_that_has_passed_the_age_limit_can_still_be_edited() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let record = user.create_record(json!({})).await;
    app.change_record(get_id(&record), "observed_at = now() - interval '6 years'")
        .await;
    let old_record = &user.get_changes().await["records"][0];

    user.edit_record(old_record, json!({"notes": "Edited"}))
        .await
        .assert_status(200);
}
