use serde_json::json;

use super::reader::{assert_cells, export_archive};
use super::{create_verified_record, prepend_last_year};
use crate::support::{TestApp, get_id, merge};

#[tokio::test]
async fn no_file_contains_a_private_value() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    user.put_profile(json!({"alias": "PrivateAlias", "contactEmail": "private@example.com"}))
        .await
        .assert_status(200);
    let observation = json!({
        "observedAt": prepend_last_year("03-02T07:31:47+05:45"),
        "lat": 50.351234,
        "lng": -5.154321,
        "accuracyM": 17.25,
        "notes": "PrivateNotes",
    });
    let survey = user.create_survey(observation.clone()).await;
    user.create_survey(merge(observation.clone(), json!({"foundNothing": true})))
        .await;
    let record_fields = json!({"surveyId": survey["id"], "unlistedSpeciesName": "PrivateName"});
    create_verified_record(&app, &user, merge(observation, record_fields)).await;

    let archive = export_archive(&app).await;

    assert_eq!((archive.events.len(), archive.occurrences.len()), (2, 1));
    for row in archive.events.iter().chain(&archive.occurrences) {
        assert_cells(
            row,
            &[("decimalLatitude", "50.35"), ("decimalLongitude", "-5.15")],
        );
    }
    let user_id = user.id.to_string();
    let time_prefix = prepend_last_year("03-02T");
    for value in [
        "Private",
        "private@",
        "50.351",
        "5.154",
        "17.25",
        "+05:45",
        &time_prefix,
        &user_id,
    ] {
        archive.assert_lacks(value);
    }
}

#[tokio::test]
async fn the_tables_do_not_depend_on_exact_position_time_of_day_or_order_of_arrival() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    for hour in 10..16 {
        let fields = json!({"observedAt": prepend_last_year(&format!("06-01T{hour}:00:00Z"))});
        user.create_survey(merge(fields.clone(), json!({"foundNothing": true})))
            .await;
        create_verified_record(&app, &user, fields).await;
    }
    let first = export_archive(&app).await;

    let assignments = "lat = lat + 0.0049 * random(), lng = lng - 0.0049 * random(),
        observed_at = observed_at + interval '8 hours' * random()";
    app.execute_sql(&format!(
        "UPDATE surveys SET {assignments};
         UPDATE records SET {assignments};
         UPDATE records SET sequence_number = DEFAULT WHERE sequence_number % 2 = 1"
    ))
    .await;

    assert_eq!(first.events.len(), 12);
    assert_eq!(export_archive(&app).await.get_tables(), first.get_tables());
}

#[tokio::test]
async fn the_alias_appears_only_while_its_owner_consents() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    create_verified_record(&app, &user, json!({})).await;

    for (show_alias, expected_name) in [(true, "Zoë O'Neill"), (false, "")] {
        let profile = json!({"alias": "Zoë O'Neill", "showAlias": show_alias});
        user.put_profile(profile).await.assert_status(200);

        assert_eq!(
            export_archive(&app).await.occurrences[0]["recordedBy"],
            expected_name
        );
    }
}

#[tokio::test]
async fn only_verified_and_publicly_listed_records_are_published() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    for assignments in [
        "state = 'submitted'",
        "state = 'rejected'",
        "is_removed_from_public = true",
        "is_author_suspended = true",
    ] {
        let record = create_verified_record(&app, &user, json!({})).await;
        app.change_record(get_id(&record), assignments).await;
    }
    for project_id in ["angling", "entanglement"] {
        create_verified_record(&app, &user, json!({"projectId": project_id})).await;
    }

    export_archive(&app).await.assert_empty();
}

#[tokio::test]
async fn a_sensitive_record_stays_out_after_a_change_to_unidentified() {
    let app = TestApp::start().await;
    let overrides = json!({"projectId": "sighting", "speciesId": "angelshark"});
    let record = create_verified_record(&app, &app.sign_in().await, overrides).await;

    app.change_record(get_id(&record), "species_id = NULL")
        .await;

    export_archive(&app).await.assert_empty();
}
