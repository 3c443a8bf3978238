use std::collections::HashSet;

use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::{TestApp, TestUser, get_id, wait_until};

async fn get_page(user: &TestUser, cursor: &Value, limit: usize) -> Value {
    let cursor = cursor.as_str().unwrap_or_default();
    user.get(&format!("/records?mine=1&cursor={cursor}&limit={limit}"))
        .await
        .assert_status(200)
}

#[tokio::test]
async fn pages_hold_records_surveys_and_deletions_in_order_of_change() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let deleted_record = user.create_record(json!({})).await;
    let first_record = user.create_record(json!({})).await;
    let survey = user.create_survey(json!({})).await;
    user.delete_record(&deleted_record).await.assert_status(204);
    let last_record = user.create_record(json!({})).await;

    let first_page = get_page(&user, &Value::Null, 2).await;
    let last_page = get_page(&user, &first_page["nextCursor"], 2).await;

    let summarise_page = |page: &Value| {
        json!([
            page["records"],
            page["surveys"],
            page["deletedIds"],
            page["hasMore"]
        ])
    };
    assert_eq!(
        summarise_page(&first_page),
        json!([[first_record], [survey], [], true])
    );
    assert_eq!(
        summarise_page(&last_page),
        json!([[last_record], [], [deleted_record["id"]], false])
    );
}

#[tokio::test]
async fn cursor_stays_the_same_when_nothing_changed() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    user.create_record(json!({})).await;
    let cursor = &user.get_changes().await["nextCursor"];

    let page = get_page(&user, cursor, 200).await;

    assert_eq!(page["records"], json!([]));
    assert_eq!(page["nextCursor"], *cursor);
}

#[tokio::test]
async fn change_by_staff_appears_after_the_cursor() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let record = user.create_record(json!({})).await;
    user.create_record(json!({})).await;
    let cursor = &user.get_changes().await["nextCursor"];

    app.change_record(get_id(&record), "state = 'verified'")
        .await;

    let page = get_page(&user, cursor, 200).await;
    assert_eq!(page["records"].as_array().unwrap().len(), 1);
    assert_eq!(page["records"][0]["state"], "verified");
}

#[tokio::test]
async fn reader_skips_nothing_during_concurrent_writes() {
    const WRITER_COUNT: usize = 3;
    const RECORDS_PER_WRITER: usize = 15;
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let mut seen_ids = HashSet::new();
    let mut cursor = Value::Null;

    let writers = join_all((0..WRITER_COUNT).map(async |_| {
        for _ in 0..RECORDS_PER_WRITER {
            user.create_record(json!({})).await;
        }
    }));
    let reader = wait_until("the feed has delivered every record", async || {
        let mut page = get_page(&user, &cursor, 200).await;
        seen_ids.extend(page["records"].as_array().unwrap().iter().map(get_id));
        cursor = page["nextCursor"].take();
        seen_ids.len() == WRITER_COUNT * RECORDS_PER_WRITER
    });
    tokio::join!(writers, reader);

    assert_eq!(seen_ids.len() as i64, app.count_rows("records").await);
}

#[tokio::test]
async fn feed_holds_nothing_of_another_user() {
    let app = TestApp::start().await;
    let (user, other_user) = (app.sign_in().await, app.sign_in().await);
    let empty_page = user.get_changes().await;

    other_user.create_record(json!({})).await;
    other_user.create_survey(json!({})).await;
    other_user
        .delete_record(&other_user.create_record(json!({})).await)
        .await
        .assert_status(204);

    assert_eq!(user.get_changes().await, empty_page);
}

#[tokio::test]
async fn invalid_cursor_or_page_size_is_refused() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;

    user.get("/records?cursor=abc")
        .await
        .assert_field_error("cursor", "invalid");
    user.get("/records?limit=0")
        .await
        .assert_field_error("limit", "out_of_range");
    user.get("/records?limit=201")
        .await
        .assert_field_error("limit", "out_of_range");
    user.get("/records?limit=many")
        .await
        .assert_error(400, "bad_request");
}
