use serde_json::json;

use super::create_verified_record;
use super::reader::{export_archive, export_records, export_records_text};
use crate::support::TestApp;

const FORMULAS: [&str; 8] = [
    "=1+1", "+1+1", "-1+1", "@SUM(A1)", " =1+1", "\"=1+1\"", "＝1+1", "-5",
];

/// Bypasses validation, so that the export's own escaping is what the tests observe.
async fn store_user_text(app: &TestApp, text: &str) {
    for statement in [
        "UPDATE users SET alias = $1, contact_email = $1, show_alias = true",
        "UPDATE records SET notes = $1, unlisted_species_name = $1, reject_reason = $1",
    ] {
        sqlx::query(statement)
            .bind(text)
            .execute(&app.pool)
            .await
            .unwrap();
    }
}

async fn start_with_record() -> TestApp {
    let app = TestApp::start().await;
    create_verified_record(&app, &app.sign_in().await, json!({})).await;
    app
}

#[tokio::test]
async fn no_user_text_in_the_csv_starts_a_formula() {
    let app = start_with_record().await;
    for formula in FORMULAS {
        store_user_text(&app, formula).await;

        let row = &export_records(&app).await[0];

        for column in [
            "notes",
            "alias",
            "unlistedSpeciesName",
            "contactEmail",
            "rejectReason",
        ] {
            assert_eq!(row[column], format!("'{formula}"), "{column}");
        }
    }
}

#[tokio::test]
async fn splitting_the_csv_at_semicolons_tabs_or_line_breaks_exposes_no_formula() {
    let app = start_with_record().await;
    store_user_text(&app, "\t=1;=2; \"=3\r\n=4").await;

    let text = export_records_text(&app).await;

    assert_eq!(text.matches("\"'\t'=1;'=2;' \"\"=3\r\n'=4\"").count(), 5);
}

#[tokio::test]
async fn the_alias_in_the_archive_does_not_start_a_formula() {
    let app = start_with_record().await;
    for formula in FORMULAS {
        store_user_text(&app, formula).await;

        let archive = export_archive(&app).await;

        assert_eq!(archive.occurrences[0]["recordedBy"], format!("'{formula}"));
    }
}

#[tokio::test]
async fn separators_in_an_alias_add_no_column_row_or_formula_to_the_archive() {
    let app = start_with_record().await;
    store_user_text(&app, "a\tb\nc\u{2028}d|e,=1").await;

    let archive = export_archive(&app).await;

    assert_eq!(archive.occurrences.len(), 1);
    assert_eq!(archive.occurrences[0]["recordedBy"], "a b c d e,'=1");
}
