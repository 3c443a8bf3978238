use futures_util::{StreamExt, stream};
use serde_json::{Value, json};
use strandline_server::catalog::PROJECTS;

use crate::support::{TestApp, TestUser, get_id};

const FIRST_RECORD_CARD: &str = "card-01";
const ONE_BASKING_RECORD_CARD: &str = "card-02";
const TWO_RECORDS_CARD: &str = "card-03";
const THORNBACK_RAY_CARD: &str = "card-04";
const THREE_EGG_CASES_CARD: &str = "card-07";

fn get_card_ids(body: &Value) -> Vec<String> {
    let cards = body["unlockedCards"].as_array().unwrap();
    cards
        .iter()
        .map(|card| card["cardId"].as_str().unwrap().to_owned())
        .collect()
}

/// Returns the ids of the cards that the record unlocked.
async fn submit_record(user: &TestUser, overrides: Value) -> Vec<String> {
    get_card_ids(&user.post_record(overrides).await.assert_status(201))
}

#[tokio::test]
async fn every_project_and_species_unlocks_exactly_one_card_on_a_first_record() {
    let app = TestApp::start().await;
    let first_records = PROJECTS.iter().flat_map(|project| {
        let species_ids = project.species_ids.iter().map(Some).chain([None]);
        species_ids.map(|species_id| json!({"projectId": project.id, "speciesId": species_id}))
    });

    stream::iter(first_records)
        .for_each_concurrent(2, async |fields| {
            let card_ids = submit_record(&app.sign_in().await, fields.clone()).await;
            assert_eq!(card_ids, [FIRST_RECORD_CARD], "{fields}");
        })
        .await;
}

#[tokio::test]
async fn total_count_rule_counts_records_and_not_animals() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    submit_record(&user, json!({"count": 500})).await;

    assert_eq!(
        submit_record(&user, json!({"count": 500})).await,
        [TWO_RECORDS_CARD]
    );
}

#[tokio::test]
async fn project_count_rule_counts_only_its_project() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let unlocks_card = async |project_id| {
        let card_ids = submit_record(&user, json!({"projectId": project_id})).await;
        card_ids.iter().any(|id| id == THREE_EGG_CASES_CARD)
    };

    for project_id in ["eggcase", "sighting", "eggcase"] {
        assert!(!unlocks_card(project_id).await);
    }
    assert!(unlocks_card("eggcase").await);
}

#[tokio::test]
async fn species_rule_unlocks_together_with_other_rules() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    submit_record(&user, json!({})).await;

    let card_ids = submit_record(&user, json!({"speciesId": "thornback-ray"})).await;

    assert_eq!(card_ids, [TWO_RECORDS_CARD, THORNBACK_RAY_CARD]);
}

#[tokio::test]
async fn card_earned_by_the_first_record_unlocks_with_the_next() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    submit_record(&user, json!({"projectId": "basking"})).await;

    assert_eq!(
        submit_record(&user, json!({})).await,
        [ONE_BASKING_RECORD_CARD, TWO_RECORDS_CARD]
    );
}

#[tokio::test]
async fn deleting_and_resubmitting_gains_nothing() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    user.delete_record(&user.create_record(json!({})).await)
        .await
        .assert_status(204);

    assert!(submit_record(&user, json!({})).await.is_empty());
}

#[tokio::test]
async fn cards_stay_unlocked_after_their_records_are_rejected_or_deleted() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let rejected_record = user.create_record(json!({})).await;
    let deleted_record = user.create_record(json!({})).await;

    app.change_record(get_id(&rejected_record), "state = 'rejected'")
        .await;
    user.delete_record(&deleted_record).await.assert_status(204);

    let collection = user.get("/cards").await.assert_status(200);
    assert_eq!(
        get_card_ids(&collection),
        [FIRST_RECORD_CARD, TWO_RECORDS_CARD]
    );
    assert_eq!(
        collection["unlockedCards"][1]["triggeringRecordId"],
        deleted_record["id"]
    );
}

#[tokio::test]
async fn edits_and_surveys_unlock_nothing() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let record = user.create_record(json!({})).await;

    let response = user
        .edit_record(&record, json!({"speciesId": "thornback-ray"}))
        .await;
    user.create_survey(json!({})).await;

    assert_eq!(response.assert_status(200)["unlockedCards"], json!([]));
    assert_eq!(
        get_card_ids(&user.get("/cards").await.json),
        [FIRST_RECORD_CARD]
    );
}

#[tokio::test]
async fn progress_covers_every_card_and_stops_at_the_threshold() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    submit_record(&user, json!({})).await;
    submit_record(&user, json!({})).await;

    let collection = user.get("/cards").await.assert_status(200);

    let progress = collection["progress"].as_array().unwrap();
    assert_eq!(progress.len(), 50);
    assert!(progress.contains(&json!({"cardId": FIRST_RECORD_CARD, "current": 1, "threshold": 1})));
    assert!(
        progress.contains(&json!({"cardId": THREE_EGG_CASES_CARD, "current": 2, "threshold": 3}))
    );
}
