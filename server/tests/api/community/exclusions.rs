use serde_json::{Value, json};

use super::{fetch_map, fetch_page, get_report_ids};
use crate::support::{TestApp, TestUser, get_id};

async fn hide_record(app: &TestApp, viewer: &TestUser, record: &Value) {
    let (viewer_id, record_id) = (viewer.id, get_id(record));
    app.execute_sql(&format!(
        "INSERT INTO hidden_reports VALUES ('{viewer_id}', '{record_id}')"
    ))
    .await;
}

/// Returns a viewer and the author, with a public alias, whom that viewer has blocked.
async fn create_block(app: &TestApp) -> (TestUser, TestUser) {
    let (viewer, author) = (app.sign_in().await, app.sign_in().await);
    author
        .put_profile(json!({"showAlias": true}))
        .await
        .assert_status(200);
    app.execute_sql(&format!(
        "INSERT INTO user_blocks (user_id, blocked_user_id, alias) VALUES ('{}', '{}', 'Author')",
        viewer.id, author.id
    ))
    .await;
    (viewer, author)
}

#[tokio::test]
async fn a_hidden_report_is_omitted_for_its_viewer_only() {
    let app = TestApp::start().await;
    let (viewer, author) = (app.sign_in().await, app.sign_in().await);
    let kept_record = author.create_record(json!({})).await;

    hide_record(&app, &viewer, &author.create_record(json!({})).await).await;

    let page = fetch_page(&viewer, "").await;
    assert_eq!(get_report_ids(&page), [get_id(&kept_record)]);
    assert_eq!(page["totalCount"], 1);
    assert_eq!(fetch_map(&viewer, "").await["pins"][0]["reportCount"], 1);
    assert_eq!(fetch_map(&author, "").await["pins"][0]["reportCount"], 2);
}

#[tokio::test]
async fn a_block_omits_the_authors_reports_for_its_viewer_only() {
    let app = TestApp::start().await;
    let (viewer, author) = create_block(&app).await;

    author.create_record(json!({})).await;

    assert_eq!(fetch_page(&viewer, "").await["reports"], json!([]));
    assert_eq!(fetch_map(&viewer, "").await["pins"], json!([]));
    assert_eq!(fetch_page(&author, "").await["totalCount"], 1);
}

#[tokio::test]
async fn a_block_does_not_identify_anonymous_reports() {
    let app = TestApp::start().await;
    let (viewer, author) = create_block(&app).await;
    let record = author.create_record(json!({})).await;

    author
        .put_profile(json!({"showAlias": false}))
        .await
        .assert_status(200);

    assert_eq!(
        get_report_ids(&fetch_page(&viewer, "").await),
        [get_id(&record)]
    );
    assert_eq!(
        fetch_map(&viewer, "").await,
        fetch_map(&app.anonymous, "").await
    );
}

#[tokio::test]
async fn hiding_and_blocking_never_change_a_grid_cell() {
    let app = TestApp::start().await;
    let (viewer, author) = create_block(&app).await;

    let record = author.create_record(json!({"projectId": "angling"})).await;
    hide_record(&app, &viewer, &record).await;

    assert_eq!(
        fetch_map(&viewer, "").await["gridCells"][0]["reportCount"],
        1
    );
}

#[tokio::test]
async fn a_report_that_is_hidden_and_blocked_is_subtracted_once() {
    let app = TestApp::start().await;
    let (viewer, author) = create_block(&app).await;
    viewer.create_record(json!({})).await;

    hide_record(&app, &viewer, &author.create_record(json!({})).await).await;

    assert_eq!(fetch_map(&viewer, "").await["pins"][0]["reportCount"], 1);
}

#[tokio::test]
async fn a_blocked_authors_rejected_record_is_not_subtracted() {
    let app = TestApp::start().await;
    let (viewer, author) = create_block(&app).await;
    viewer.create_record(json!({})).await;
    let record = author.create_record(json!({})).await;

    app.change_record(get_id(&record), "state = 'rejected'")
        .await;

    assert_eq!(fetch_map(&viewer, "").await["pins"][0]["reportCount"], 1);
}
