use chrono::{TimeDelta, Utc};
use serde::Deserialize;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, build_record, merge};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ValidationCase {
    name: String,
    project_id: String,
    overrides: Value,
    #[serde(default)]
    observed_at_offset_minutes: i64,
    expected_errors: Vec<ExpectedError>,
}

#[derive(Deserialize)]
struct ExpectedError {
    field: String,
    code: String,
}

#[tokio::test]
async fn server_agrees_with_the_validation_table_that_the_app_uses() {
    let table = include_str!("../../../catalog/validation-cases.json");
    let cases: Vec<ValidationCase> = serde_json::from_str(table).unwrap();
    let app = TestApp::start().await;
    let user = app.sign_in().await;

    for case in &cases {
        let observed_at = Utc::now() + TimeDelta::minutes(case.observed_at_offset_minutes);
        let fields = json!({"projectId": case.project_id, "observedAt": observed_at});
        let response = user
            .post_record(merge(fields, case.overrides.clone()))
            .await;

        let mut actual = response.get_field_errors();
        let mut expected: Vec<(&str, &str)> = case
            .expected_errors
            .iter()
            .map(|error| (&*error.field, &*error.code))
            .collect();
        actual.sort();
        expected.sort();
        assert_eq!(actual, expected, "{}", case.name);
    }

    let valid_cases = cases.iter().filter(|case| case.expected_errors.is_empty());
    assert_eq!(app.count_rows("records").await, valid_cases.count() as i64);
}

#[tokio::test]
async fn malformed_value_gets_an_error_for_its_field() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let photo_id = Uuid::new_v4();
    let date = (Utc::now() - TimeDelta::days(3)).date_naive();

    for (overrides, field, code) in [
        (json!({"id": "1"}), "id", "invalid"),
        (
            json!({"projectId": "whales"}),
            "projectId",
            "unknown_choice",
        ),
        (json!({"count": "3"}), "count", "invalid"),
        (json!({"count": 1.5}), "count", "invalid"),
        (json!({"count": 9_000_000_000_i64}), "count", "out_of_range"),
        (json!({"lat": null}), "lat", "required"),
        (
            json!({"observedAt": format!("{date}T10:00:00")}),
            "observedAt",
            "invalid",
        ),
        (
            json!({"observedAt": format!("{date}T10:00:00+23:00")}),
            "observedAt",
            "invalid",
        ),
        (json!({"notes": "a\0b"}), "notes", "invalid"),
        (
            json!({"details": {"setting": "\0"}}),
            "details.setting",
            "invalid",
        ),
        (
            json!({"details": {"weightKg": 3}}),
            "details.weightKg",
            "invalid",
        ),
        (json!({"photoIds": [photo_id, 7]}), "photoIds.1", "invalid"),
        (
            json!({"photoIds": [photo_id, photo_id]}),
            "photoIds.1",
            "invalid",
        ),
    ] {
        user.post_record(overrides)
            .await
            .assert_field_error(field, code);
    }
}

#[tokio::test]
async fn missing_field_is_named() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let mut input = build_record(json!({}));
    input.as_object_mut().unwrap().remove("observedAt");

    user.post("/records", &input)
        .await
        .assert_field_error("observedAt", "required");
}

#[tokio::test]
async fn null_detail_and_blank_species_name_are_treated_as_absent() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;

    let record = user
        .create_record(json!({"details": {"setting": null}, "unlistedSpeciesName": " "}))
        .await;

    assert_eq!(record["details"], json!({}));
    assert_eq!(record["unlistedSpeciesName"], json!(null));
}
