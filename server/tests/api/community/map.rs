use serde_json::json;

use super::{AREA, fetch_map, fetch_page};
use crate::support::{TestApp, get_id};

#[tokio::test]
async fn counts_reports_by_project_at_their_rounded_position() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    user.create_record(json!({"lat": 50.3612, "lng": -5.1549}))
        .await;
    user.create_record(json!({"lat": 50.3551, "lng": -5.1451}))
        .await;
    user.create_record(json!({"lat": 50.36, "lng": -5.15, "projectId": "sighting"}))
        .await;

    let map = fetch_map(&app.anonymous, "").await;

    let expected_pins = json!([
        {"lat": 50.36, "lng": -5.15, "projectId": "eggcase", "reportCount": 2},
        {"lat": 50.36, "lng": -5.15, "projectId": "sighting", "reportCount": 1},
    ]);
    assert_eq!(map, json!({"pins": expected_pins, "gridCells": []}));
}

#[tokio::test]
async fn applies_the_radius_to_the_public_position() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    // The exact positions are 9.6 km and 10.4 km away, and the public ones 10.1 km and 9.9 km.
    user.create_record(json!({"lat": 50.4351, "lng": -5.15}))
        .await;
    user.create_record(json!({"lat": 50.2551, "lng": -5.15}))
        .await;

    let response = app
        .anonymous
        .get("/community?lat=50.349&lng=-5.15&radiusKm=10")
        .await;

    let expected_pins =
        json!([{"lat": 50.26, "lng": -5.15, "projectId": "eggcase", "reportCount": 1}]);
    assert_eq!(response.assert_status(200)["pins"], expected_pins);
}

#[tokio::test]
async fn searches_across_the_antimeridian() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    for lng in [179.96, 180.0, -179.97] {
        user.create_record(json!({"lat": -16.8, "lng": lng})).await;
    }

    let response = app
        .anonymous
        .get("/community?lat=-16.8&lng=179.99&radiusKm=10")
        .await;

    let map = response.assert_status(200);
    let longitudes: Vec<_> = map["pins"]
        .as_array()
        .unwrap()
        .iter()
        .map(|pin| pin["lng"].as_f64().unwrap())
        .collect();
    assert_eq!(longitudes, [-180.0, -179.97, 179.96]);
}

#[tokio::test]
async fn filters_by_project_and_species() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    user.create_record(json!({"speciesId": "spotted-ray", "lat": 50.31}))
        .await;
    user.create_record(json!({"speciesId": "blonde-ray", "lat": 50.32}))
        .await;
    user.create_record(json!({"speciesId": "spotted-ray", "lat": 50.33, "projectId": "sighting"}))
        .await;

    for (parameters, expected_latitudes) in [
        ("&project=eggcase", vec![50.31, 50.32]),
        ("&species=spotted-ray", vec![50.31, 50.33]),
        ("&project=sighting&species=spotted-ray", vec![50.33]),
        ("&project=&species=", vec![50.31, 50.32, 50.33]),
    ] {
        let map = fetch_map(&app.anonymous, parameters).await;
        let latitudes: Vec<_> = map["pins"]
            .as_array()
            .unwrap()
            .iter()
            .map(|pin| pin["lat"].as_f64().unwrap())
            .collect();
        assert_eq!(latitudes, expected_latitudes, "{parameters}");
        let page = fetch_page(&app.anonymous, parameters).await;
        assert_eq!(page["totalCount"], expected_latitudes.len(), "{parameters}");
    }
}

#[tokio::test]
async fn omits_rejected_removed_suspended_and_deleted_records() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    for project_id in ["eggcase", "angling"] {
        for assignment in [
            "state = 'rejected'",
            "is_removed_from_public = true",
            "is_author_suspended = true",
        ] {
            let record = user.create_record(json!({"projectId": project_id})).await;
            app.change_record(get_id(&record), assignment).await;
        }
        let record = user.create_record(json!({"projectId": project_id})).await;
        user.delete_record(&record).await.assert_status(204);
    }

    assert_eq!(
        fetch_map(&user, "").await,
        json!({"pins": [], "gridCells": []})
    );
    assert_eq!(fetch_page(&user, "").await["reports"], json!([]));
}

#[tokio::test]
async fn names_the_invalid_parameter() {
    let app = TestApp::start().await;

    for (query, expected_field, expected_code) in [
        ("lat=91&lng=0&radiusKm=10", "lat", "out_of_range"),
        ("lat=NaN&lng=0&radiusKm=10", "lat", "out_of_range"),
        ("lat=50&lng=-181&radiusKm=10", "lng", "out_of_range"),
        ("lat=50&lng=0&radiusKm=0", "radiusKm", "out_of_range"),
        ("lat=50&lng=0&radiusKm=51", "radiusKm", "out_of_range"),
        (
            &format!("{AREA}&species=a%00b"),
            "species",
            "unknown_choice",
        ),
    ] {
        for route in ["/community", "/community/reports"] {
            let response = app.anonymous.get(&format!("{route}?{query}")).await;
            response.assert_field_error(expected_field, expected_code);
        }
    }
}
