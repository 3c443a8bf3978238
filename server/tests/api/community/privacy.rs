use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use rand::{Rng, SeedableRng};
use serde_json::{Value, json};

use super::{fetch_map, fetch_page, format_past_date};
use crate::support::{TestApp, get_id, merge};

#[tokio::test]
async fn a_report_has_only_public_fields() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let profile =
        json!({"alias": "tidewatcher", "showAlias": true, "contactEmail": "a@example.org"});
    user.put_profile(profile).await.assert_status(200);
    let local_date = format_past_date(2);
    let fields = json!({
        "speciesId": "spotted-ray",
        "observedAt": format!("{local_date}T07:30:00+11:00"),
        "lat": 50.361_234,
        "lng": -5.154_321,
        "notes": "Below our house",
        "details": {"hatchState": "hatched"},
    });
    let (record, _) = user.create_record_with_photo(fields).await;

    let page = fetch_page(&app.anonymous, "").await;

    let expected_report = json!({
        "id": record["id"],
        "projectId": "eggcase",
        "speciesId": "spotted-ray",
        "observedDate": local_date,
        "lat": 50.36,
        "lng": -5.15,
        "alias": "tidewatcher",
        "photoId": record["photoIds"][0],
        "state": "submitted",
    });
    assert_eq!(
        page,
        json!({"reports": [expected_report], "nextCursor": null, "totalCount": 1})
    );
}

#[tokio::test]
async fn turning_show_alias_off_anonymises_earlier_reports() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    user.put_profile(json!({"showAlias": true}))
        .await
        .assert_status(200);
    user.create_record(json!({})).await;

    user.put_profile(json!({"showAlias": false}))
        .await
        .assert_status(200);

    let page = fetch_page(&app.anonymous, "").await;
    assert_eq!(page["reports"][0].get("alias"), Some(&Value::Null));
}

#[tokio::test]
async fn a_cursor_holds_only_values_of_its_page() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    user.create_record(json!({})).await;
    user.create_record(json!({})).await;

    let page = fetch_page(&app.anonymous, "&limit=1").await;

    let report = &page["reports"][0];
    let expected_cursor = format!(
        "{}_{}",
        report["observedDate"].as_str().unwrap(),
        get_id(report)
    );
    assert_eq!(page["nextCursor"], expected_cursor);
}

#[tokio::test]
async fn count_only_records_appear_only_as_counts_on_the_coarse_grid() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    for fields in [
        json!({"projectId": "sighting", "speciesId": "angelshark", "lat": 50.449, "lng": -5.051}),
        json!({"projectId": "angling", "lat": 50.351, "lng": -5.149}),
        json!({"projectId": "angling", "lat": 50.42, "lng": -5.08}),
        json!({"projectId": "entanglement", "lat": 50.37, "lng": -5.13}),
    ] {
        user.create_record(fields).await;
    }

    let expected_cells = json!([
        {"lat": 50.4, "lng": -5.1, "projectId": "sighting", "reportCount": 1},
        {"lat": 50.4, "lng": -5.1, "projectId": "angling", "reportCount": 2},
        {"lat": 50.4, "lng": -5.1, "projectId": "entanglement", "reportCount": 1},
    ]);
    assert_eq!(
        fetch_map(&user, "").await,
        json!({"pins": [], "gridCells": expected_cells})
    );
    assert_eq!(
        fetch_page(&user, "").await,
        json!({"reports": [], "nextCursor": null, "totalCount": 0})
    );
}

#[tokio::test]
async fn the_species_filter_never_matches_a_count_only_record() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    for project_id in ["sighting", "angling"] {
        user.create_record(json!({"projectId": project_id, "speciesId": "angelshark"}))
            .await;
    }

    let map = fetch_map(&app.anonymous, "&species=angelshark").await;

    assert_eq!(map, json!({"pins": [], "gridCells": []}));
}

#[tokio::test]
async fn a_species_change_does_not_publish_a_count_only_record() {
    let app = TestApp::start().await;
    let fields = json!({"projectId": "sighting", "speciesId": "angelshark"});
    let record = app.sign_in().await.create_record(fields).await;
    let expected_map = fetch_map(&app.anonymous, "").await;

    app.change_record(get_id(&record), "species_id = NULL")
        .await;

    assert_eq!(fetch_map(&app.anonymous, "").await, expected_map);
    assert_eq!(fetch_page(&app.anonymous, "").await["totalCount"], 0);
}

fn generate_record_fields(rng: &mut StdRng) -> Value {
    let kinds = [
        json!({"projectId": "eggcase", "speciesId": "spotted-ray"}),
        json!({"projectId": "eggcase"}),
        json!({"projectId": "sighting", "speciesId": "spotted-ray"}),
        json!({"projectId": "sighting", "speciesId": "angelshark"}),
        json!({"projectId": "basking"}),
        json!({"projectId": "angling", "speciesId": "spotted-ray"}),
        json!({"projectId": "entanglement"}),
    ];
    let fields = json!({
        "lat": rng.random_range(50.2..50.5),
        "lng": rng.random_range(-5.4..-4.9),
        "observedAt": format!("{}T12:00:00Z", format_past_date(rng.random_range(2..5))),
    });
    merge(kinds.choose(rng).unwrap().clone(), fields)
}

/// Another position in the record's public cell, and another time on its local date.
fn generate_private_edit(rng: &mut StdRng, record: &Value) -> Value {
    let cell_size = if record["isCountOnly"] == true {
        0.1
    } else {
        0.01
    };
    let mut move_coordinate = |field: &str| {
        let index = (record[field].as_f64().unwrap() / cell_size).round();
        (index + rng.random_range(-0.499..0.499)) * cell_size
    };
    let (lat, lng) = (move_coordinate("lat"), move_coordinate("lng"));
    let (date, _) = record["observedAt"]
        .as_str()
        .unwrap()
        .split_once('T')
        .unwrap();
    let observed_at = format!("{date}T{:02}:15:00+02:00", rng.random_range(0..24));
    json!({"lat": lat, "lng": lng, "observedAt": observed_at})
}

fn generate_query(rng: &mut StdRng) -> String {
    let filters = [
        "",
        "",
        "&project=eggcase",
        "&project=angling",
        "&species=spotted-ray",
    ];
    format!(
        "lat={}&lng={}&radiusKm={}{}",
        rng.random_range(50.1..50.6),
        rng.random_range(-5.5..-4.8),
        rng.random_range(5.0..30.0),
        filters.choose(rng).unwrap()
    )
}

/// The map and every page of reports for each query.
async fn fetch_public_responses(app: &TestApp, queries: &[String]) -> Vec<Value> {
    let mut responses = Vec::new();
    for query in queries {
        responses.push(
            app.anonymous
                .get(&format!("/community?{query}"))
                .await
                .assert_status(200),
        );
        let mut next_cursor = Some(String::new());
        while let Some(cursor) = next_cursor {
            let path = format!("/community/reports?{query}&limit=5&cursor={cursor}");
            let page = app.anonymous.get(&path).await.assert_status(200);
            next_cursor = page["nextCursor"].as_str().map(str::to_owned);
            responses.push(page);
        }
    }
    responses
}

#[tokio::test]
async fn moving_records_within_their_cells_and_dates_changes_no_public_response() {
    let mut rng = StdRng::seed_from_u64(1);
    let app = TestApp::start_with(&["--anonymous-requests-per-minute=100000"]).await;
    let user = app.sign_in().await;
    let mut records = Vec::new();
    for _ in 0..40 {
        records.push(user.create_record(generate_record_fields(&mut rng)).await);
    }
    let queries: Vec<String> = (0..50).map(|_| generate_query(&mut rng)).collect();
    let expected_responses = fetch_public_responses(&app, &queries).await;
    for pointer in ["/pins/0", "/gridCells/0", "/reports/4"] {
        assert!(
            expected_responses
                .iter()
                .any(|response| response.pointer(pointer).is_some())
        );
    }

    for _ in 0..3 {
        for record in &mut records {
            let response = user
                .edit_record(record, generate_private_edit(&mut rng, record))
                .await;
            *record = response.assert_status(200)["record"].take();
        }

        assert_eq!(
            fetch_public_responses(&app, &queries).await,
            expected_responses
        );
    }
}
