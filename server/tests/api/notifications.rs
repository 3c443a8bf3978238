use serde_json::json;
use sqlx::postgres::PgListener;
use strandline_server::sync::{CHANGE_CHANNEL, Change};

use crate::support::{TestApp, TestUser, get_id};

async fn start_listener(app: &TestApp) -> PgListener {
    let mut listener = PgListener::connect(app.database.url.as_str())
        .await
        .unwrap();
    listener.listen(CHANGE_CHANNEL).await.unwrap();
    listener
}

async fn assert_next_change(listener: &mut PgListener, user: &TestUser, is_public: bool) {
    let change: Change = serde_json::from_str(listener.recv().await.unwrap().payload()).unwrap();
    assert_eq!(
        (change.user_id, change.is_public),
        (Some(user.id), is_public)
    );
}

#[tokio::test]
async fn each_write_to_a_visible_record_publishes_a_public_change() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let mut listener = start_listener(&app).await;

    let record = user.create_record(json!({})).await;
    user.edit_record(&record, json!({}))
        .await
        .assert_status(200);
    user.delete_record(&record).await.assert_status(204);

    for _ in 0..3 {
        assert_next_change(&mut listener, &user, true).await;
    }
}

#[tokio::test]
async fn rejection_is_a_public_change_and_deleting_the_rejected_record_is_private() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let record = user.create_record(json!({})).await;
    let mut listener = start_listener(&app).await;

    app.change_record(get_id(&record), "state = 'rejected'")
        .await;
    user.delete_record(&record).await.assert_status(204);

    assert_next_change(&mut listener, &user, true).await;
    assert_next_change(&mut listener, &user, false).await;
}

#[tokio::test]
async fn profile_change_is_public_only_when_the_public_alias_changes() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let mut listener = start_listener(&app).await;

    for show_alias in [false, true] {
        user.put_profile(json!({"showAlias": show_alias}))
            .await
            .assert_status(200);
        assert_next_change(&mut listener, &user, show_alias).await;
    }
}
