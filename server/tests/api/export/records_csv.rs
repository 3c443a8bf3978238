use std::fs;
use std::os::unix::fs::PermissionsExt;

use serde_json::json;

use super::prepend_last_year;
use super::reader::{assert_cells, export_records, find_row, run_export};
use crate::support::process::TemporaryDirectory;
use crate::support::{TestApp, get_id};

#[tokio::test]
async fn every_project_is_exported_with_its_details() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let cases = [
        ("eggcase", "hatchState", json!("hatched"), "hatched"),
        ("sighting", "lengthCm", json!(182.5), "182.5"),
        ("basking", "distanceOffshoreM", json!(250), "250"),
        ("angling", "released", json!(false), "false"),
        ("entanglement", "material", json!("net"), "net"),
    ];
    for (project_id, name, value, _) in &cases {
        user.create_record(json!({"projectId": project_id, "details": {*name: value}}))
            .await;
    }

    let rows = export_records(&app).await;

    assert_eq!(rows.len(), cases.len());
    for (project_id, name, _, expected_value) in cases {
        let row = find_row(&rows, "projectId", project_id);
        assert_cells(row, &[(name, expected_value), ("weightKg", "")]);
    }
}

#[tokio::test]
async fn coordinates_are_exact_numbers_even_when_negative() {
    let app = TestApp::start().await;
    let position = json!({"lat": -33.891234567891, "lng": -0.0000001, "accuracyM": 4.5});
    app.sign_in().await.create_record(position).await;

    assert_cells(
        &export_records(&app).await[0],
        &[
            ("lat", "-33.891234567891"),
            ("lng", "-0.0000001"),
            ("accuracyM", "4.5"),
        ],
    );
}

#[tokio::test]
async fn the_observation_time_keeps_its_offset_after_an_edit() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let observed_at = prepend_last_year("03-02T07:30:00+11:00");
    let record = user.create_record(json!({"observedAt": observed_at})).await;

    user.edit_record(&record, json!({"notes": "Edited in London"}))
        .await
        .assert_status(200);

    assert_eq!(export_records(&app).await[0]["observedAt"], observed_at);
}

#[tokio::test]
async fn a_row_has_the_state_and_both_identifications() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let record = user
        .create_record(json!({"speciesId": "spotted-ray"}))
        .await;
    app.change_record(
        get_id(&record),
        "state = 'verified', species_id = 'thornback-ray'",
    )
    .await;

    assert_cells(
        &export_records(&app).await[0],
        &[
            ("state", "verified"),
            ("speciesId", "thornback-ray"),
            ("scientificName", "Raja clavata"),
            ("aphiaId", "105883"),
            ("originalSpeciesId", "spotted-ray"),
            ("originalScientificName", "Raja montagui"),
        ],
    );
}

#[tokio::test]
async fn only_the_owners_records_have_a_surveys_effort() {
    let app = TestApp::start().await;
    let (owner, other_user) = (app.sign_in().await, app.sign_in().await);
    let survey = owner.create_survey(json!({})).await;
    for user in [&owner, &other_user] {
        user.create_record(json!({"surveyId": survey["id"]})).await;
    }

    let rows = export_records(&app).await;

    for (user, duration, searcher_count) in [(owner, "45", "2"), (other_user, "", "")] {
        assert_cells(
            find_row(&rows, "userId", &user.id.to_string()),
            &[
                ("surveyDurationMinutes", duration),
                ("surveySearcherCount", searcher_count),
            ],
        );
    }
}

#[tokio::test]
async fn a_record_kept_after_account_deletion_is_exported_without_its_owner() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    user.create_record(json!({"count": 7})).await;

    user.delete("/me?keepRecords=true").await.assert_status(204);

    assert_cells(
        &export_records(&app).await[0],
        &[("count", "7"), ("userId", "")],
    );
}

#[tokio::test]
async fn ordinary_text_is_unchanged() {
    let app = TestApp::start().await;
    let notes = "Marée basse, \"très\" fraîche; 2+2 = 4 🦈\nAt 50.1, -5.2";
    app.sign_in()
        .await
        .create_record(json!({"notes": notes}))
        .await;

    assert_eq!(export_records(&app).await[0]["notes"], notes);
}

#[tokio::test]
async fn the_export_replaces_an_earlier_file_with_one_that_only_its_owner_can_read() {
    let app = TestApp::start().await;
    let directory = TemporaryDirectory::create();
    let path = directory.0.join("records.csv");
    fs::write(&path, "earlier export").unwrap();

    let message = run_export(&app, "export-records", &path).await;

    assert_eq!(message, format!("Wrote {} (records: 0).\n", path.display()));
    assert!(
        fs::read_to_string(&path)
            .unwrap()
            .starts_with("\u{feff}id,projectId,")
    );
    assert_eq!(
        fs::metadata(&path).unwrap().permissions().mode() & 0o777,
        0o600
    );
    assert_eq!(fs::read_dir(&directory.0).unwrap().count(), 1);
}
