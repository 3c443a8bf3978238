use serde_json::json;

use super::socket::TestSocket;
use crate::support::TestApp;

#[tokio::test]
async fn a_request_without_a_handshake_is_a_bad_request() {
    let app = TestApp::start().await;

    app.anonymous
        .get("/events")
        .await
        .assert_error(400, "bad_request");
}

#[tokio::test]
async fn an_invalid_token_closes_the_socket() {
    let app = TestApp::start().await;
    let mut socket = TestSocket::connect(&app).await;

    socket.send_token(Some("not a token")).await;

    assert_eq!(socket.receive_topics().await, ["profile"]);
    assert_eq!(socket.receive_close_code().await, 1008);
}

#[tokio::test]
async fn a_malformed_or_oversized_message_closes_the_socket() {
    let app = TestApp::start().await;

    for (text, expected_code) in [("hello".to_owned(), 1007), ("x".repeat(5000), 1002)] {
        let mut socket = TestSocket::connect(&app).await;
        socket.send_text(&text).await;
        assert_eq!(socket.receive_close_code().await, expected_code);
    }
}

#[tokio::test]
async fn a_signed_out_session_receives_no_private_topic() {
    let app = TestApp::start().await;
    let (first_session, second_session) =
        (app.sign_in_as("ada").await, app.sign_in_as("ada").await);
    let mut socket = TestSocket::subscribe(&app, Some(&first_session)).await;

    first_session
        .delete("/auth/session")
        .await
        .assert_status(204);
    second_session.create_survey(json!({})).await;

    assert_eq!(socket.receive_topics().await, ["profile"]);
    assert_eq!(socket.receive_close_code().await, 1008);
}

#[tokio::test]
async fn account_deletion_makes_other_devices_fetch_the_profile() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let mut socket = TestSocket::subscribe(&app, Some(&user)).await;

    user.delete("/me").await.assert_status(204);

    assert_eq!(socket.receive_topics().await, ["profile"]);
}

#[tokio::test]
async fn updates_resume_after_a_database_outage() {
    let (app, proxy) = TestApp::start_with_database_proxy().await;
    let user = app.sign_in().await;
    let mut socket = TestSocket::subscribe(&app, Some(&user)).await;

    proxy.set_connected(false);
    app.anonymous.get("/health").await.assert_status(503);
    proxy.set_connected(true);

    assert_eq!(socket.receive_topics().await, ["community", "records"]);
    user.create_survey(json!({})).await;
    assert_eq!(socket.receive_topics().await, ["records"]);
}

#[tokio::test]
async fn shutdown_closes_open_sockets() {
    let app = TestApp::start_with(&["--shutdown-timeout-seconds=600"]).await;
    let mut socket = TestSocket::subscribe(&app, None).await;

    let shutdown = tokio::task::spawn_blocking(|| drop(app));

    assert_eq!(socket.receive_close_code().await, 1012);
    shutdown.await.unwrap();
}
