use std::collections::BTreeSet;

use chrono::{Datelike, NaiveDate, Utc};
use quick_xml::events::Event;
use serde_json::json;

use super::reader::{Row, export_archive};
use super::{create_verified_record, prepend_last_year};
use crate::support::TestApp;

/// Four events: a survey with two records, two sightings and a survey that found nothing.
async fn start_with_sample_data() -> TestApp {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let survey = user.create_survey(json!({})).await;
    let observed_at = prepend_last_year("01-15T10:00:00Z");
    user.create_survey(json!({"foundNothing": true, "observedAt": observed_at}))
        .await;
    for overrides in [
        json!({"surveyId": survey["id"], "speciesId": "spotted-ray"}),
        json!({"surveyId": survey["id"], "details": {"hatchState": "hatched", "contents": "empty"}}),
        json!({"projectId": "sighting", "lat": -16.8, "lng": 179.999, "accuracyM": 0}),
        json!({"projectId": "basking", "lat": 90, "lng": 0, "details": {"groupSize": 1}}),
    ] {
        create_verified_record(&app, &user, overrides).await;
    }
    app
}

fn collect_values<'a>(rows: &'a [Row], column: &str) -> BTreeSet<&'a str> {
    let values = rows.iter().map(|row| row[column].as_str());
    values.filter(|value| !value.is_empty()).collect()
}

#[tokio::test]
async fn an_empty_database_gives_all_five_files_and_no_rows() {
    let archive = export_archive(&TestApp::start().await).await;

    assert_eq!(
        Vec::from_iter(archive.files.keys()),
        [
            "eml.xml",
            "event.txt",
            "extendedmeasurementorfact.txt",
            "meta.xml",
            "occurrence.txt"
        ]
    );
    archive.assert_empty();
}

#[tokio::test]
async fn the_descriptor_maps_every_column_to_its_term() {
    let archive = export_archive(&TestApp::start().await).await;

    let sections: Vec<_> = archive.files["meta.xml"]
        .split("<location>")
        .skip(1)
        .collect();
    assert_eq!(sections.len(), 3);
    for (section, id_element) in sections.iter().zip(["id", "coreid", "coreid"]) {
        assert!(section.contains(&format!(r#"<{id_element} index="0"/>"#)));
        let (file_name, _) = section.split_once('<').unwrap();
        let header = archive.files[file_name].lines().next().unwrap();
        for (index, name) in header.split('\t').enumerate().skip(1) {
            let namespace = match name {
                "type" => "http://purl.org/dc/elements/1.1/",
                "license" => "http://purl.org/dc/terms/",
                "measurementTypeID" | "measurementUnitID" => "http://rs.iobis.org/obis/terms/",
                _ => "http://rs.tdwg.org/dwc/terms/",
            };
            let field = format!(r#"<field index="{index}" term="{namespace}{name}"/>"#);
            assert!(section.contains(&field), "{file_name} lacks {field}");
        }
    }
}

#[tokio::test]
async fn every_row_has_the_terms_that_gbif_and_obis_require() {
    let archive = export_archive(&start_with_sample_data().await).await;

    assert_eq!(archive.get_tables().map(<[Row]>::len), [4, 4, 7]);
    let required_terms = [
        "eventID type eventDate decimalLatitude decimalLongitude geodeticDatum samplingProtocol",
        "eventID occurrenceID basisOfRecord occurrenceStatus scientificName scientificNameID
         taxonRank kingdom organismQuantity organismQuantityType",
        "eventID measurementID measurementType measurementValue",
    ];
    for (rows, terms) in archive.get_tables().iter().zip(required_terms) {
        for term in terms.split_whitespace() {
            assert!(
                rows.iter().all(|row| !row[term].is_empty()),
                "{term} is empty"
            );
        }
    }
}

#[tokio::test]
async fn ids_are_unique() {
    let archive = export_archive(&start_with_sample_data().await).await;

    let id_columns = ["eventID", "occurrenceID", "measurementID"];
    for (rows, column) in archive.get_tables().iter().zip(id_columns) {
        assert_eq!(collect_values(rows, column).len(), rows.len(), "{column}");
    }
}

#[tokio::test]
async fn extension_rows_refer_to_existing_rows() {
    let archive = export_archive(&start_with_sample_data().await).await;

    for (children, parents, column) in [
        (&archive.occurrences, &archive.events, "eventID"),
        (&archive.measurements, &archive.events, "eventID"),
        (&archive.measurements, &archive.occurrences, "occurrenceID"),
    ] {
        assert!(collect_values(children, column).is_subset(&collect_values(parents, column)));
    }
}

#[tokio::test]
async fn ids_are_unchanged_after_edits() {
    let app = start_with_sample_data().await;
    let first = export_archive(&app).await;

    app.execute_sql("UPDATE records SET lat = 51, count = 3; UPDATE surveys SET lat = 51")
        .await;
    let second = export_archive(&app).await;

    assert_ne!(first.events, second.events);
    for (index, column) in ["eventID", "occurrenceID", "measurementID"]
        .iter()
        .enumerate()
    {
        assert_eq!(
            collect_values(first.get_tables()[index], column),
            collect_values(second.get_tables()[index], column)
        );
    }
}

#[tokio::test]
async fn coordinates_and_dates_are_in_range_at_the_pole_and_the_antimeridian() {
    let archive = export_archive(&start_with_sample_data().await).await;

    for row in archive.events.iter().chain(&archive.occurrences) {
        let parse_number = |column: &str| row[column].parse::<f64>().unwrap();
        assert!(parse_number("decimalLatitude").abs() <= 90.0);
        assert!(parse_number("decimalLongitude").abs() <= 180.0);
        assert!(parse_number("coordinateUncertaintyInMeters") >= 556.0);
        assert!(row["eventDate"].parse::<NaiveDate>().unwrap() <= Utc::now().date_naive());
    }
}

#[tokio::test]
async fn controlled_terms_use_their_vocabularies() {
    let archive = export_archive(&start_with_sample_data().await).await;

    for (rows, column, expected_values) in [
        (&archive.events, "type", vec!["Event"]),
        (&archive.events, "eventType", vec!["Observation", "Survey"]),
        (&archive.events, "geodeticDatum", vec!["EPSG:4326"]),
        (
            &archive.occurrences,
            "basisOfRecord",
            vec!["HumanObservation"],
        ),
        (&archive.occurrences, "occurrenceStatus", vec!["present"]),
        (
            &archive.occurrences,
            "taxonRank",
            vec!["parvphylum", "species"],
        ),
    ] {
        assert_eq!(
            Vec::from_iter(collect_values(rows, column)),
            expected_values
        );
    }
}

#[tokio::test]
async fn the_metadata_states_the_licence_citation_and_contact() {
    let archive = export_archive(&TestApp::start().await).await;

    let year = Utc::now().year();
    for expected_text in [
        r#"<ulink url="http://creativecommons.org/licenses/by/4.0/legalcode">"#,
        &format!("<citation>Sharks &amp; &lt;Rays&gt; Trust ({year}). Strandline"),
        "<electronicMailAddress>data@example.org<",
    ] {
        assert!(
            archive.files["eml.xml"].contains(expected_text),
            "{expected_text}"
        );
    }
}

#[tokio::test]
async fn the_metadata_covers_the_published_rows() {
    let archive = export_archive(&start_with_sample_data().await).await;

    for expected_text in [
        "<southBoundingCoordinate>-16.8<",
        "<northBoundingCoordinate>90<",
        &format!("<beginDate><calendarDate>{}<", prepend_last_year("01-15")),
        "<taxonRankValue>Raja montagui<",
    ] {
        assert!(
            archive.files["eml.xml"].contains(expected_text),
            "{expected_text}"
        );
    }
}

#[tokio::test]
async fn both_xml_files_are_well_formed() {
    let archive = export_archive(&start_with_sample_data().await).await;

    for file_name in ["meta.xml", "eml.xml"] {
        let mut reader = quick_xml::Reader::from_str(&archive.files[file_name]);
        let mut depth = 0;
        loop {
            match reader.read_event().unwrap() {
                Event::Start(_) => depth += 1,
                Event::End(_) => depth -= 1,
                Event::Eof => break,
                _ => {}
            }
        }
        assert_eq!(depth, 0, "{file_name}");
    }
}
