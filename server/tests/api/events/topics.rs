use serde_json::json;
use strandline_server::sync::{Change, publish_change};
use uuid::Uuid;

use super::socket::{TestSocket, wait_for_listeners};
use crate::support::TestApp;

#[tokio::test]
async fn the_first_message_lists_every_topic_of_the_subscriber() {
    let app = TestApp::start().await;
    let (recorder, verifier) = (app.sign_in().await, app.sign_in_verifier().await);

    for (access_token, expected_topics) in [
        (None, vec!["community"]),
        (
            Some(&recorder.access_token),
            vec!["community", "profile", "records"],
        ),
        (
            Some(&verifier.access_token),
            vec!["community", "profile", "records", "verification"],
        ),
    ] {
        let mut socket = TestSocket::connect(&app).await;
        socket.send_token(access_token.map(String::as_str)).await;
        assert_eq!(socket.receive_topics().await, expected_topics);
    }
}

#[tokio::test]
async fn a_new_record_reaches_each_subscriber_of_another_instance_as_their_own_topics() {
    let app = TestApp::start().await;
    let other_instance = TestApp::start_on(app.database.clone(), &[]).await;
    wait_for_listeners(&app, 2).await;
    let (owner, recorder, verifier) = (
        app.sign_in().await,
        app.sign_in().await,
        app.sign_in_verifier().await,
    );
    let mut owner_socket = TestSocket::subscribe(&other_instance, Some(&owner)).await;
    let mut recorder_socket = TestSocket::subscribe(&other_instance, Some(&recorder)).await;
    let mut verifier_socket = TestSocket::subscribe(&other_instance, Some(&verifier)).await;
    let mut anonymous_socket = TestSocket::subscribe(&other_instance, None).await;

    owner.create_record(json!({})).await;

    assert_eq!(
        owner_socket.receive_topics().await,
        ["community", "records"]
    );
    assert_eq!(recorder_socket.receive_topics().await, ["community"]);
    assert_eq!(
        verifier_socket.receive_topics().await,
        ["community", "verification"]
    );
    assert_eq!(anonymous_socket.receive_topics().await, ["community"]);
}

#[tokio::test]
async fn a_private_profile_change_is_not_announced_to_the_community() {
    let app = TestApp::start().await;
    let (user, verifier) = (app.sign_in().await, app.sign_in_verifier().await);
    let mut user_socket = TestSocket::subscribe(&app, Some(&user)).await;
    let mut verifier_socket = TestSocket::subscribe(&app, Some(&verifier)).await;

    user.put_profile(json!({"showAlias": false}))
        .await
        .assert_status(200);

    assert_eq!(user_socket.receive_topics().await, ["profile", "records"]);
    assert_eq!(verifier_socket.receive_topics().await, ["verification"]);
}

#[tokio::test]
async fn a_burst_of_changes_is_one_message() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let mut socket = TestSocket::subscribe(&app, Some(&user)).await;
    // The burst starts directly after an announcement, so that it cannot span the next one.
    app.sign_in().await.create_record(json!({})).await;
    socket.receive_topics().await;

    let mut transaction = app.pool.begin().await.unwrap();
    for _ in 0..100 {
        let change = Change {
            user_id: Some(Uuid::new_v4()),
            is_public: true,
        };
        publish_change(&mut transaction, change).await.unwrap();
    }
    transaction.commit().await.unwrap();

    assert_eq!(socket.receive_topics().await, ["community"]);
    user.create_survey(json!({})).await;
    assert_eq!(socket.receive_topics().await, ["records"]);
}
