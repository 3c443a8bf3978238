use serde_json::{Value, json};

use super::reader::{Archive, assert_cells, export_archive};
use super::{create_verified_record, prepend_last_year};
use crate::support::{TestApp, get_id};

async fn export_one_record(overrides: Value) -> Archive {
    let app = TestApp::start().await;
    create_verified_record(&app, &app.sign_in().await, overrides).await;
    export_archive(&app).await
}

#[tokio::test]
async fn a_species_has_its_worms_identifier() {
    let overrides = json!({"speciesId": "spotted-ray", "speciesConfidence": "probable"});

    let archive = export_one_record(overrides).await;

    assert_cells(
        &archive.occurrences[0],
        &[
            ("scientificName", "Raja montagui"),
            (
                "scientificNameID",
                "urn:lsid:marinespecies.org:taxname:105887",
            ),
            ("genus", "Raja"),
            ("family", "Rajidae"),
            ("identificationRemarks", "Recorder's confidence: probable."),
        ],
    );
}

#[tokio::test]
async fn an_unidentified_record_is_a_cartilaginous_fish() {
    let archive = export_one_record(json!({})).await;

    assert_cells(
        &archive.occurrences[0],
        &[
            ("scientificName", "Chondrichthyes"),
            (
                "scientificNameID",
                "urn:lsid:marinespecies.org:taxname:1517375",
            ),
            ("genus", ""),
            ("identificationRemarks", ""),
        ],
    );
}

#[tokio::test]
async fn the_date_is_the_observers_local_date() {
    let observed_at = prepend_last_year("03-02T07:30:00+11:00");

    let archive = export_one_record(json!({"observedAt": observed_at})).await;

    let date = prepend_last_year("03-02");
    assert_cells(
        &archive.events[0],
        &[("eventDate", &date), ("month", "3"), ("day", "2")],
    );
    assert_eq!(archive.occurrences[0]["eventDate"], date);
}

#[tokio::test]
async fn the_uncertainty_adds_the_accuracy_to_the_cell_radius() {
    // At this latitude a cell's corner is 660 m from its centre.
    for (accuracy_m, expected_uncertainty) in [(json!(15), "700"), (json!(null), "1200")] {
        let archive = export_one_record(json!({"accuracyM": accuracy_m})).await;

        assert_eq!(
            archive.events[0]["coordinateUncertaintyInMeters"],
            expected_uncertainty
        );
    }
}

#[tokio::test]
async fn empty_egg_cases_are_not_counted_as_individuals() {
    let details = json!({"hatchState": "hatched", "contents": "empty", "setting": "stranded"});

    let archive = export_one_record(json!({"count": 12, "details": details})).await;

    assert_cells(
        &archive.occurrences[0],
        &[
            ("organismQuantity", "12"),
            ("organismQuantityType", "egg cases"),
            ("individualCount", ""),
            ("lifeStage", ""),
            ("vitality", ""),
            (
                "dynamicProperties",
                r#"{"evidenceOfPresence":"empty egg case"}"#,
            ),
        ],
    );
    assert_eq!(
        archive.describe_measurements(),
        [
            "egg case hatch state: hatched",
            "egg case contents: empty",
            "egg case setting: stranded"
        ]
    );
}

#[tokio::test]
async fn an_egg_case_with_an_embryo_has_a_life_stage() {
    let archive = export_one_record(json!({"details": {"contents": "embryo"}})).await;

    assert_cells(
        &archive.occurrences[0],
        &[("lifeStage", "embryo"), ("vitality", "uncertain")],
    );
}

#[tokio::test]
async fn a_sighting_has_its_individuals_behaviour_and_length() {
    let details = json!({"lengthCm": 182.5, "behaviour": "feeding"});

    let archive =
        export_one_record(json!({"projectId": "sighting", "count": 2, "details": details})).await;

    assert_cells(
        &archive.occurrences[0],
        &[
            ("individualCount", "2"),
            ("organismQuantityType", "individuals"),
            ("behavior", "feeding"),
            ("dynamicProperties", ""),
        ],
    );
    assert_eq!(
        archive.describe_measurements(),
        ["behaviour: feeding", "estimated total length: 182.5 cm"]
    );
}

#[tokio::test]
async fn the_size_of_a_skate_is_a_disc_width() {
    let overrides = json!({
        "projectId": "sighting",
        "speciesId": "thornback-ray",
        "details": {"lengthCm": 60},
    });

    assert_eq!(
        export_one_record(overrides).await.describe_measurements(),
        ["estimated disc width: 60 cm"]
    );
}

#[tokio::test]
async fn the_default_confidence_is_not_published_as_the_recorders_answer() {
    let overrides = json!({"speciesId": "spotted-ray", "speciesConfidence": "unsure"});

    assert_eq!(
        export_one_record(overrides).await.occurrences[0]["identificationRemarks"],
        "Recorder's confidence: unsure or not stated."
    );
}

#[tokio::test]
async fn a_length_of_zero_is_not_a_measurement() {
    let overrides = json!({"projectId": "sighting", "details": {"lengthCm": 0}});

    assert_eq!(export_one_record(overrides).await.measurements, []);
}

#[tokio::test]
async fn a_detail_that_the_terms_do_not_list_is_left_out() {
    let details = json!({"groupSize": 3, "direction": "north", "distanceOffshoreM": 250});

    let archive =
        export_one_record(json!({"projectId": "basking", "count": 4, "details": details})).await;

    assert_eq!(
        archive.describe_measurements(),
        [
            "largest group size: 3 individuals",
            "direction of travel: north"
        ]
    );
}

#[tokio::test]
async fn a_corrected_record_has_the_verifiers_species_and_the_recorders_kind_of_size() {
    let app = TestApp::start().await;
    let overrides = json!({
        "projectId": "sighting",
        "speciesId": "common-stingray",
        "details": {"lengthCm": 60},
    });
    let record = create_verified_record(&app, &app.sign_in().await, overrides).await;
    app.change_record(get_id(&record), "species_id = 'nursehound'")
        .await;

    let archive = export_archive(&app).await;

    assert_cells(
        &archive.occurrences[0],
        &[
            ("scientificName", "Scyliorhinus stellaris"),
            (
                "identificationRemarks",
                "Identification changed by a verifier.",
            ),
        ],
    );
    assert_eq!(
        archive.describe_measurements(),
        ["estimated disc width: 60 cm"]
    );
}
