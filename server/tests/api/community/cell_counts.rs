use futures_util::future::join_all;
use serde_json::{Value, json};

use super::fetch_map;
use crate::support::TestApp;

fn build_pin(lat: f64, report_count: usize) -> Value {
    json!({"lat": lat, "lng": -5.15, "projectId": "eggcase", "reportCount": report_count})
}

#[tokio::test]
async fn an_edit_moves_one_count_to_the_new_cell() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    user.create_record(json!({"lat": 50.31})).await;
    let record = user.create_record(json!({"lat": 50.31})).await;

    let response = user.edit_record(&record, json!({"lat": 50.32})).await;

    response.assert_status(200);
    let expected_pins = json!([build_pin(50.31, 1), build_pin(50.32, 1)]);
    assert_eq!(fetch_map(&app.anonymous, "").await["pins"], expected_pins);
}

#[tokio::test]
async fn account_deletion_leaves_no_row_for_its_cells() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    for lat in [50.31, 50.31, 50.32] {
        user.create_record(json!({"lat": lat})).await;
    }

    let response = user.delete("/me?keepRecords=false").await;

    response.assert_status(204);
    assert_eq!(app.count_rows("cell_counts").await, 0);
}

#[tokio::test]
async fn concurrent_moves_in_opposite_directions_are_all_counted() {
    let app = TestApp::start().await;
    let mut moves = Vec::new();
    for (old_lat, new_lat) in [(50.31, 50.32), (50.32, 50.31), (50.32, 50.31)] {
        let user = app.sign_in().await;
        let record = user.create_record(json!({"lat": old_lat})).await;
        moves.push((user, record, new_lat));
    }
    // The delay after each write to cell_counts makes the transactions overlap.
    app.execute_sql(
        "CREATE FUNCTION delay_write() RETURNS trigger LANGUAGE plpgsql
         AS 'BEGIN PERFORM pg_sleep(0.2); RETURN NULL; END'",
    )
    .await;
    app.execute_sql(
        "CREATE TRIGGER delay_write AFTER UPDATE OR DELETE ON cell_counts
         FOR EACH ROW EXECUTE FUNCTION delay_write()",
    )
    .await;

    join_all(moves.iter().map(async |(user, record, new_lat)| {
        let response = user.edit_record(record, json!({"lat": new_lat})).await;
        response.assert_status(200);
    }))
    .await;

    let expected_pins = json!([build_pin(50.31, 2), build_pin(50.32, 1)]);
    assert_eq!(fetch_map(&app.anonymous, "").await["pins"], expected_pins);
}
