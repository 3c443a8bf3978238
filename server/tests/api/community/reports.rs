use serde_json::{Value, json};
use uuid::Uuid;

use super::{AREA, fetch_page, format_past_date, get_report_ids};
use crate::support::{TestApp, TestUser, get_id};

/// Returns the records in the order of `ages_in_days`.
async fn create_dated_records(user: &TestUser, ages_in_days: &[u64]) -> Vec<Value> {
    let mut records = Vec::new();
    for age_days in ages_in_days {
        let observed_at = format!("{}T12:00:00Z", format_past_date(*age_days));
        records.push(user.create_record(json!({"observedAt": observed_at})).await);
    }
    records
}

async fn fetch_next_page(app: &TestApp, page: &Value) -> Value {
    let cursor = page["nextCursor"].as_str().unwrap();
    fetch_page(&app.anonymous, &format!("&limit=2&cursor={cursor}")).await
}

#[tokio::test]
async fn pages_by_descending_date_and_order_of_arrival() {
    let app = TestApp::start().await;
    let records = create_dated_records(&app.sign_in().await, &[3, 2, 3, 4, 3]).await;
    let select_ids = |indexes: &[usize]| -> Vec<Uuid> {
        indexes
            .iter()
            .map(|index| get_id(&records[*index]))
            .collect()
    };

    let first_page = fetch_page(&app.anonymous, "&limit=2").await;
    let second_page = fetch_next_page(&app, &first_page).await;
    let last_page = fetch_next_page(&app, &second_page).await;

    assert_eq!(get_report_ids(&first_page), select_ids(&[1, 4]));
    assert_eq!(get_report_ids(&second_page), select_ids(&[2, 0]));
    assert_eq!(get_report_ids(&last_page), select_ids(&[3]));
    assert_eq!(last_page["nextCursor"], Value::Null);
    assert_eq!(last_page["totalCount"], 5);
}

#[tokio::test]
async fn a_page_continues_from_recent_reports_into_old_ones() {
    let app = TestApp::start().await;
    let records = create_dated_records(&app.sign_in().await, &[2, 200, 900]).await;
    let expected_ids: Vec<Uuid> = records.iter().map(get_id).collect();

    let first_page = fetch_page(&app.anonymous, "&limit=2").await;
    let last_page = fetch_next_page(&app, &first_page).await;

    assert_eq!(get_report_ids(&first_page), expected_ids[..2]);
    assert_eq!(get_report_ids(&last_page), expected_ids[2..]);
}

#[tokio::test]
async fn a_full_last_page_has_no_cursor() {
    let app = TestApp::start().await;
    create_dated_records(&app.sign_in().await, &[2, 3]).await;

    let page = fetch_page(&app.anonymous, "&limit=2").await;

    assert_eq!(page["nextCursor"], Value::Null);
}

#[tokio::test]
async fn deleting_the_report_of_a_cursor_skips_nothing() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let records = create_dated_records(&user, &[4, 3, 3, 2]).await;
    let first_page = fetch_page(&app.anonymous, "&limit=2").await;

    user.delete_record(&records[2]).await.assert_status(204);

    let second_page = fetch_next_page(&app, &first_page).await;
    assert_eq!(
        get_report_ids(&second_page),
        [get_id(&records[1]), get_id(&records[0])]
    );
}

#[tokio::test]
async fn selects_the_reports_of_one_pin() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let egg_case = user
        .create_record(json!({"lat": 50.3012, "lng": -5.1049}))
        .await;
    user.create_record(json!({"lat": 50.3012, "lng": -5.1051}))
        .await;
    user.create_record(json!({"lat": 50.3, "lng": -5.1, "projectId": "angling"}))
        .await;

    let page = fetch_page(&app.anonymous, "&pinLat=50.3&pinLng=-5.1").await;

    assert_eq!(get_report_ids(&page), [get_id(&egg_case)]);
    assert_eq!(page["totalCount"], 1);
}

#[tokio::test]
async fn names_the_invalid_paging_parameter() {
    let app = TestApp::start().await;

    for (parameter, expected_field, expected_code) in [
        ("limit=201", "limit", "out_of_range"),
        ("cursor=17", "cursor", "invalid"),
        (
            &format!("cursor=-9999-01-01_{}", Uuid::nil()),
            "cursor",
            "invalid",
        ),
        ("pinLat=50.3", "pinLng", "required"),
        ("pinLat=1e300&pinLng=0", "pinLat", "out_of_range"),
    ] {
        let path = format!("/community/reports?{AREA}&{parameter}");
        app.anonymous
            .get(&path)
            .await
            .assert_field_error(expected_field, expected_code);
    }
}
