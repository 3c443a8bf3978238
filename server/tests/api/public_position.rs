//! The stored columns from which every public response is built.

use serde_json::json;
use uuid::Uuid;

use crate::support::{TestApp, get_id};

#[tokio::test]
async fn cell_id_is_the_rounded_position() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;

    for (project_id, lat, lng, (expected_row, expected_column)) in [
        ("sighting", 50.3549, -5.1451, (14035, 17485)),
        ("angling", 50.3449, -5.1649, (14030, 17480)),
        ("sighting", -90.0, -180.0, (0, 0)),
        ("sighting", 90.0, 179.999, (18000, 0)),
    ] {
        let record = user
            .create_record(json!({"projectId": project_id, "lat": lat, "lng": lng}))
            .await;

        let query = sqlx::query_scalar("SELECT cell_id FROM records WHERE id = $1");
        let cell_id: i32 = query
            .bind(get_id(&record))
            .fetch_one(&app.pool)
            .await
            .unwrap();
        assert_eq!(
            (cell_id / 36000, cell_id % 36000),
            (expected_row, expected_column)
        );
    }
}

#[tokio::test]
async fn count_only_depends_on_project_species_and_setting() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;

    for (fields, expected) in [
        (json!({"projectId": "angling"}), true),
        (json!({"projectId": "entanglement"}), true),
        (json!({"projectId": "basking"}), false),
        (
            json!({"projectId": "sighting", "speciesId": "nursehound"}),
            false,
        ),
        (
            json!({"projectId": "sighting", "speciesId": "angelshark"}),
            true,
        ),
        (json!({"speciesId": "white-skate"}), true),
        (
            json!({"speciesId": "white-skate", "details": {"setting": "underwater"}}),
            true,
        ),
        (
            json!({"speciesId": "white-skate", "details": {"setting": "stranded"}}),
            false,
        ),
    ] {
        assert_eq!(
            user.create_record(fields.clone()).await["isCountOnly"],
            expected,
            "{fields}"
        );
    }
}

#[tokio::test]
async fn species_change_never_clears_count_only() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let edited_record = user
        .create_record(json!({"speciesId": "white-skate"}))
        .await;
    let corrected_record = user
        .create_record(json!({"speciesId": "white-skate"}))
        .await;

    user.edit_record(&edited_record, json!({"speciesId": null}))
        .await
        .assert_status(200);
    app.change_record(get_id(&corrected_record), "species_id = NULL")
        .await;

    assert_eq!(
        app.count_rows("records WHERE is_visible AND NOT is_publicly_listed")
            .await,
        2
    );
}

#[tokio::test]
async fn change_to_a_sensitive_species_moves_the_record_to_the_coarse_grid() {
    let app = TestApp::start().await;
    let record = app
        .sign_in()
        .await
        .create_record(json!({"lng": -5.13}))
        .await;

    app.change_record(get_id(&record), "species_id = 'white-skate'")
        .await;

    assert_eq!(
        app.count_rows("records WHERE is_count_only AND cell_id % 10 = 0")
            .await,
        1
    );
}

#[tokio::test]
async fn count_only_extends_to_earlier_and_later_records_of_the_survey() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let survey_id = Uuid::new_v4();
    let earlier = user.create_record(json!({"surveyId": survey_id})).await;
    user.create_record(json!({"surveyId": Uuid::new_v4()}))
        .await;

    user.create_record(json!({"surveyId": survey_id, "speciesId": "white-skate"}))
        .await;

    let latest_change = &user.get_changes().await["records"][2];
    assert_eq!(latest_change["id"], earlier["id"]);
    assert_eq!(latest_change["isCountOnly"], true);
    assert_eq!(
        user.create_record(json!({"surveyId": survey_id})).await["isCountOnly"],
        true
    );
    assert_eq!(app.count_rows("records WHERE is_publicly_listed").await, 1);
}

#[tokio::test]
async fn startup_obscures_records_stored_before_their_species_became_sensitive() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    for setting in ["underwater", "stranded"] {
        user.create_record(json!({"details": {"setting": setting}}))
            .await;
    }
    app.execute_sql("UPDATE records SET species_id = 'white-skate'")
        .await;

    TestApp::start_on(app.database.clone(), &[]).await;

    let changes = user.get_changes().await;
    assert_eq!(changes["records"][0]["isCountOnly"], false);
    assert_eq!(changes["records"][1]["details"]["setting"], "underwater");
    assert_eq!(changes["records"][1]["isCountOnly"], true);
}

#[tokio::test]
async fn suspended_user_can_record_but_the_record_is_not_visible() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    app.execute_sql("UPDATE users SET is_suspended = true")
        .await;

    user.create_record(json!({})).await;

    assert_eq!(app.count_rows("records WHERE NOT is_visible").await, 1);
}
