use serde_json::{Value, json};

use super::create_verified_record;
use super::reader::{assert_cells, export_archive};
use crate::support::{TestApp, TestUser, get_id, merge};

/// Returns the survey's owner, and the fields that make a record part of the survey.
async fn start_with_survey(overrides: Value) -> (TestApp, TestUser, Value) {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let survey = user.create_survey(overrides).await;
    (app, user, json!({"surveyId": survey["id"]}))
}

#[tokio::test]
async fn a_survey_is_one_event_with_its_effort_and_records() {
    let (app, user, member_fields) = start_with_survey(json!({})).await;
    create_verified_record(&app, &user, member_fields.clone()).await;
    create_verified_record(&app, &user, member_fields).await;

    let archive = export_archive(&app).await;

    assert_eq!((archive.events.len(), archive.occurrences.len()), (1, 2));
    assert_cells(
        &archive.events[0],
        &[
            ("samplingProtocol", "timed egg case search"),
            ("sampleSizeValue", "45"),
            ("sampleSizeUnit", "minute"),
            ("samplingEffort", "90 observer-minutes"),
            ("eventRemarks", ""),
        ],
    );
    assert_eq!(
        archive.describe_measurements(),
        ["search duration: 45 minute", "number of searchers: 2"]
    );
}

#[tokio::test]
async fn a_survey_that_found_nothing_is_an_event_without_occurrences() {
    let (app, ..) = start_with_survey(json!({"foundNothing": true})).await;

    let archive = export_archive(&app).await;

    assert_eq!((archive.events.len(), archive.occurrences.len()), (1, 0));
    assert_eq!(archive.events[0]["samplingEffort"], "90 observer-minutes");
    archive.assert_lacks("notDetected");
}

#[tokio::test]
async fn a_survey_whose_records_are_still_on_the_phone_is_not_exported() {
    let (app, ..) = start_with_survey(json!({})).await;

    export_archive(&app).await.assert_empty();
}

#[tokio::test]
async fn a_survey_whose_records_are_pending_rejected_or_removed_is_not_exported() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    for found_nothing in [false, true] {
        for assignments in [
            "state = 'submitted'",
            "state = 'rejected'",
            "state = 'verified', is_removed_from_public = true",
        ] {
            let survey = user
                .create_survey(json!({"foundNothing": found_nothing}))
                .await;
            let record = user.create_record(json!({"surveyId": survey["id"]})).await;
            app.change_record(get_id(&record), assignments).await;
        }
    }

    export_archive(&app).await.assert_empty();
}

#[tokio::test]
async fn a_survey_whose_records_were_deleted_is_not_exported() {
    let (app, user, member_fields) = start_with_survey(json!({})).await;
    let record = create_verified_record(&app, &user, member_fields).await;

    user.delete_record(&record).await.assert_status(204);

    export_archive(&app).await.assert_empty();
}

#[tokio::test]
async fn a_survey_with_a_count_only_record_is_not_exported() {
    let (app, user, member_fields) = start_with_survey(json!({})).await;
    create_verified_record(&app, &user, member_fields.clone()).await;
    let sensitive_fields =
        json!({"speciesId": "white-skate", "details": {"setting": "underwater"}});

    user.create_record(merge(member_fields, sensitive_fields))
        .await;

    export_archive(&app).await.assert_empty();
}

#[tokio::test]
async fn a_survey_is_marked_incomplete_until_all_its_records_are_published() {
    let (app, user, member_fields) = start_with_survey(json!({})).await;
    create_verified_record(&app, &user, member_fields.clone()).await;
    let pending_record = user.create_record(member_fields).await;

    let partial_event = export_archive(&app).await.events.remove(0);
    app.change_record(get_id(&pending_record), "state = 'verified'")
        .await;
    let complete_event = export_archive(&app).await.events.remove(0);

    assert!(partial_event["eventRemarks"].starts_with("Incomplete"));
    assert_cells(
        &complete_event,
        &[("eventRemarks", ""), ("eventID", &partial_event["eventID"])],
    );
}

#[tokio::test]
async fn a_survey_with_finds_shows_only_the_positions_of_its_published_records() {
    let (app, user, member_fields) = start_with_survey(json!({"lat": 57.77})).await;
    let moved_fields = merge(member_fields.clone(), json!({"lat": 50.37}));
    let first = create_verified_record(&app, &user, member_fields).await;
    let second = create_verified_record(&app, &user, moved_fields).await;

    let archive = export_archive(&app).await;

    archive.assert_lacks("57.77");
    assert_eq!(archive.find_occurrence(&first)["decimalLatitude"], "50.35");
    assert_eq!(archive.find_occurrence(&second)["decimalLatitude"], "50.37");
}

#[tokio::test]
async fn a_record_does_not_join_another_users_survey() {
    let (app, _, member_fields) = start_with_survey(json!({})).await;
    create_verified_record(&app, &app.sign_in().await, member_fields).await;

    let archive = export_archive(&app).await;

    assert_eq!(archive.events.len(), 1);
    assert_cells(
        &archive.events[0],
        &[("eventType", "Observation"), ("samplingEffort", "")],
    );
}

#[tokio::test]
async fn a_survey_kept_after_account_deletion_keeps_its_records() {
    let (app, user, member_fields) = start_with_survey(json!({})).await;
    create_verified_record(&app, &user, member_fields).await;

    user.delete("/me?keepRecords=true").await.assert_status(204);
    let archive = export_archive(&app).await;

    assert_eq!((archive.events.len(), archive.occurrences.len()), (1, 1));
    assert_eq!(archive.events[0]["eventType"], "Survey");
}

#[tokio::test]
async fn a_suspended_users_survey_stays_out_even_after_account_deletion() {
    let (app, user, _) = start_with_survey(json!({"foundNothing": true})).await;

    app.execute_sql("UPDATE users SET is_suspended = true")
        .await;
    export_archive(&app).await.assert_empty();

    user.delete("/me?keepRecords=true").await.assert_status(204);
    export_archive(&app).await.assert_empty();
}
