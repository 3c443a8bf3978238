use reqwest::Method;
use serde_json::json;

use super::start_review;
use crate::support::{OPENAPI_DOCUMENT, get_id};

#[tokio::test]
async fn every_staff_route_requires_the_verifier_role() {
    let (app, recorder, _) = &start_review().await;
    let record = app.sign_in().await.create_record(json!({})).await;
    let paths = OPENAPI_DOCUMENT["paths"].as_object().unwrap();
    let staff_paths: Vec<_> = paths
        .iter()
        .filter(|(path, _)| path.starts_with("/verification") || path.starts_with("/moderation"))
        .collect();
    assert!(!staff_paths.is_empty());

    for (template, operations) in staff_paths {
        let path = template
            .replace("restrictions/{id}", "restrictions/1")
            .replace("{id}", &get_id(&record).to_string());
        for method_name in operations.as_object().unwrap().keys() {
            let method: Method = method_name.to_uppercase().parse().unwrap();
            for (client, expected_status) in [(&app.anonymous, 401), (recorder, 403)] {
                let request =
                    client.send_body(method.clone(), &path, "application/json", b"{}".into());
                request.await.assert_status(expected_status);
            }
        }
    }
}

#[tokio::test]
async fn queue_lists_submitted_records_oldest_first() {
    let (_, recorder, verifier) = &start_review().await;
    let first = recorder.create_record(json!({})).await;
    verifier
        .verify_record(&recorder.create_record(json!({})).await)
        .await;
    verifier
        .reject_record(&recorder.create_record(json!({})).await, "Seaweed")
        .await;
    let last = recorder
        .create_record(json!({"projectId": "angling"}))
        .await;

    assert_eq!(
        verifier.get_queue_ids("").await,
        [&first, &last].map(get_id)
    );
}

#[tokio::test]
async fn queue_shows_the_exact_position_and_the_contact_address() {
    let (_, recorder, verifier) = &start_review().await;
    let record = recorder.create_record(json!({"lat": 50.123456})).await;

    let queued = &verifier.get_queue("").await["records"][0];

    assert_eq!(queued["lat"], 50.123456);
    assert_eq!(
        queued["recorder"],
        json!({"alias": "Jo", "contactEmail": "jo@example.org", "isSuspended": false})
    );
    let path = format!("/verification/records/{}", get_id(&record));
    assert_eq!(&verifier.get(&path).await.assert_status(200), queued);
}

#[tokio::test]
async fn queue_filters_by_project_and_species() {
    let (_, recorder, verifier) = &start_review().await;
    let ray_id = get_id(
        &recorder
            .create_record(json!({"speciesId": "spotted-ray"}))
            .await,
    );
    let unidentified_id = get_id(&recorder.create_record(json!({})).await);
    let sighting_id = get_id(
        &recorder
            .create_record(json!({"projectId": "sighting"}))
            .await,
    );

    for (query, expected_ids) in [
        ("project=sighting", vec![sighting_id]),
        ("species=spotted-ray", vec![ray_id]),
        (
            "project=eggcase&species=unidentified",
            vec![unidentified_id],
        ),
        (
            "project=&species=&cursor=",
            vec![ray_id, unidentified_id, sighting_id],
        ),
    ] {
        assert_eq!(verifier.get_queue_ids(query).await, expected_ids, "{query}");
    }
}

#[tokio::test]
async fn queue_and_counts_leave_out_the_verifiers_own_records() {
    let (_, recorder, verifier) = &start_review().await;
    verifier
        .create_record(json!({"speciesId": "spotted-ray"}))
        .await;
    let record = recorder
        .create_record(json!({"speciesId": "spotted-ray"}))
        .await;

    assert_eq!(verifier.get_queue_ids("").await, [get_id(&record)]);
    assert_eq!(
        verifier
            .get("/verification/counts")
            .await
            .assert_status(200)["groups"],
        json!([{"projectId": "eggcase", "speciesId": "spotted-ray", "recordCount": 1}])
    );
}

#[tokio::test]
async fn record_of_a_deleted_account_can_still_be_verified() {
    let (_, recorder, verifier) = &start_review().await;
    recorder.create_record(json!({})).await;
    recorder
        .delete("/me?keepRecords=true")
        .await
        .assert_status(204);

    let queued = &verifier.get_queue("").await["records"][0];

    assert_eq!(queued["recorder"], json!(null));
    assert_eq!(verifier.verify_record(queued).await["state"], "verified");
}

#[tokio::test]
async fn pages_list_reported_records_and_then_the_others_once_each() {
    let (_, recorder, verifier) = &start_review().await;
    let mut records = Vec::new();
    for _ in 0..5 {
        records.push(recorder.create_record(json!({})).await);
    }
    verifier.verify_record(&records[3]).await;
    for index in [3, 1] {
        verifier
            .report_abuse(&records[index], "spam")
            .await
            .assert_status(204);
    }

    let mut listed_ids = Vec::new();
    let mut next_cursor = json!("");
    while let Some(cursor) = next_cursor.as_str() {
        let mut page = verifier
            .get_queue(&format!("limit=1&cursor={cursor}"))
            .await;
        listed_ids.push(get_id(&page["records"][0]));
        next_cursor = page["nextCursor"].take();
    }

    assert_eq!(
        listed_ids,
        [1, 3, 0, 2, 4].map(|index| get_id(&records[index]))
    );
    let counts = verifier
        .get("/verification/counts")
        .await
        .assert_status(200);
    assert_eq!(counts["groups"][0]["recordCount"], 5);
}

#[tokio::test]
async fn invalid_query_parameters_are_named() {
    let (_, _, verifier) = &start_review().await;
    let negative_cursor = format!("cursor=false_-8000000000000000000_{}", verifier.id);

    for (query, field, code) in [
        ("species=%00", "species", "unknown_choice"),
        ("limit=201", "limit", "out_of_range"),
        ("cursor=next", "cursor", "invalid"),
        (&negative_cursor, "cursor", "invalid"),
    ] {
        let response = verifier.get(&format!("/verification/queue?{query}")).await;
        response.assert_field_error(field, code);
    }
}
