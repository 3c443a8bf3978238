use serde_json::json;

use super::start_review;

const AREA: &str = "lat=50.35&lng=-5.15&radiusKm=25";

#[tokio::test]
async fn species_change_keeps_the_state_and_the_original_identification() {
    let (_, recorder, verifier) = &start_review().await;
    let record = recorder
        .create_record(json!({"speciesId": "spotted-ray"}))
        .await;

    let changed = verifier
        .change_species(&record, Some("thornback-ray"))
        .await;

    assert_eq!(changed["state"], "submitted");
    assert_eq!(changed["speciesId"], "thornback-ray");
    assert_eq!(changed["originalSpeciesId"], "spotted-ray");
    assert_eq!(changed["history"][0]["action"], "species_changed");
    assert_eq!(changed["history"][0]["previousSpeciesId"], "spotted-ray");
}

#[tokio::test]
async fn change_to_the_same_species_has_no_effect() {
    let (_, recorder, verifier) = &start_review().await;
    let record = recorder
        .create_record(json!({"speciesId": "spotted-ray"}))
        .await;

    assert_eq!(
        verifier.change_species(&record, Some("spotted-ray")).await,
        record
    );
}

#[tokio::test]
async fn species_must_be_stated_and_belong_to_the_project() {
    let (_, recorder, verifier) = &start_review().await;
    let record = recorder
        .create_record(json!({"speciesId": "spotted-ray"}))
        .await;

    for (fields, code) in [
        (json!({}), "required"),
        (json!({"speciesId": "basking-shark"}), "unknown_choice"),
    ] {
        let response = verifier.post_decision(&record, "species", fields).await;
        response.assert_field_error("speciesId", code);
    }
}

#[tokio::test]
async fn species_change_does_not_remove_obscuring() {
    let (app, recorder, verifier) = &start_review().await;
    let fields = json!({"projectId": "sighting", "speciesId": "angelshark"});
    let (record, photo_path) = recorder.create_record_with_photo(fields).await;

    verifier
        .verify_record(&verifier.change_species(&record, None).await)
        .await;

    let map = app
        .anonymous
        .get(&format!("/community?{AREA}"))
        .await
        .assert_status(200);
    assert_eq!(map["pins"], json!([]));
    assert_eq!(map["gridCells"][0]["reportCount"], 1);
    app.anonymous.get(&photo_path).await.assert_status(404);
    // The public archive selects its records by this column.
    assert_eq!(app.count_rows("records WHERE is_publicly_listed").await, 0);
}

#[tokio::test]
async fn change_to_a_sensitive_species_obscures_the_record_even_after_an_undo() {
    let (_, recorder, verifier) = &start_review().await;
    let record = recorder
        .create_record(json!({"projectId": "sighting"}))
        .await;

    let changed = verifier.change_species(&record, Some("angelshark")).await;

    assert_eq!(changed["isCountOnly"], true);
    assert_eq!(verifier.undo_decision(&changed).await["isCountOnly"], true);
}
