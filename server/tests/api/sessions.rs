use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use chrono::Utc;
use futures_util::future::join_all;
use jsonwebtoken::{EncodingKey, Header};
use serde_json::{Value, json};

use crate::support::{JWT_SECRET, TestApp, TestUser, merge};

async fn rotate_tokens(user: &TestUser) -> TestUser {
    TestUser::from_session(user, &user.refresh_session().await.assert_status(200))
}

/// Signs the claims of the user's access token again, with changes.
fn sign_claims(user: &TestUser, overrides: Value, secret: &str) -> String {
    let payload = URL_SAFE_NO_PAD
        .decode(user.access_token.split('.').nth(1).unwrap())
        .unwrap();
    let claims = merge(serde_json::from_slice(&payload).unwrap(), overrides);
    let key = EncodingKey::from_secret(secret.as_bytes()).unwrap();
    jsonwebtoken::encode(&Header::default(), &claims, &key).unwrap()
}

#[tokio::test]
async fn missing_or_malformed_access_token_is_refused() {
    let app = TestApp::start().await;

    app.anonymous
        .get("/me")
        .await
        .assert_error(401, "unauthorized");
    app.anonymous
        .with_token("nonsense")
        .get("/me")
        .await
        .assert_error(401, "unauthorized");
}

#[tokio::test]
async fn access_token_is_accepted_only_before_its_expiry() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let now = Utc::now().timestamp();

    for (expiry, expected_status) in [(now + 300, 200), (now - 300, 401)] {
        let token = sign_claims(&user, json!({"exp": expiry}), JWT_SECRET);
        user.with_token(&token)
            .get("/me")
            .await
            .assert_status(expected_status);
    }
}

#[tokio::test]
async fn access_token_signed_with_another_secret_is_refused() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;

    let token = sign_claims(&user, json!({}), "the secret of another installation");

    user.with_token(&token)
        .get("/me")
        .await
        .assert_error(401, "unauthorized");
}

#[tokio::test]
async fn refresh_issues_new_tokens_for_the_same_user() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;

    let successor = rotate_tokens(&user).await;

    assert_ne!(successor.refresh_token, user.refresh_token);
    assert_eq!(
        successor.get("/me").await.assert_status(200)["id"],
        json!(user.id)
    );
}

#[tokio::test]
async fn successor_from_a_delayed_response_stays_valid_after_a_retry() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let delayed_successor = rotate_tokens(&user).await;

    user.refresh_session().await.assert_status(200);

    delayed_successor.refresh_session().await.assert_status(200);
}

#[tokio::test]
async fn using_a_successor_revokes_its_predecessor_and_the_other_successors() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let unused_successor = rotate_tokens(&user).await;

    rotate_tokens(&rotate_tokens(&user).await).await;

    user.refresh_session()
        .await
        .assert_error(401, "invalid_refresh_token");
    unused_successor
        .refresh_session()
        .await
        .assert_error(401, "invalid_refresh_token");
}

#[tokio::test]
async fn concurrent_refreshes_with_one_token_all_succeed() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;

    for response in join_all((0..4).map(|_| user.refresh_session())).await {
        response.assert_status(200);
    }
}

#[tokio::test]
async fn refresh_token_is_stored_only_as_a_hash() {
    let app = TestApp::start().await;
    let token = app.sign_in().await.refresh_token;

    let hashed_rows = format!("refresh_tokens WHERE token_hash = sha256('{token}')");
    assert_eq!(app.count_rows(&hashed_rows).await, 1);
    assert_eq!(app.count_rows("refresh_tokens").await, 1);
}

#[tokio::test]
async fn refresh_extends_the_session_by_a_year() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    app.execute_sql("UPDATE sessions SET expires_at = now() + interval '1 day'")
        .await;

    rotate_tokens(&user).await;

    assert_eq!(
        app.count_rows("sessions WHERE expires_at > now() + interval '364 days'")
            .await,
        1
    );
}

#[tokio::test]
async fn expired_session_cannot_be_refreshed() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;

    app.execute_sql("UPDATE sessions SET expires_at = now() - interval '1 second'")
        .await;

    user.refresh_session()
        .await
        .assert_error(401, "invalid_refresh_token");
}

#[tokio::test]
async fn sign_out_revokes_the_tokens_of_that_device_only() {
    let app = TestApp::start().await;
    let (phone, tablet) = (
        app.sign_in_as("subject").await,
        app.sign_in_as("subject").await,
    );

    phone.delete("/auth/session").await.assert_status(204);

    phone.get("/me").await.assert_error(401, "unauthorized");
    phone
        .refresh_session()
        .await
        .assert_error(401, "invalid_refresh_token");
    tablet.get("/me").await.assert_status(200);
}
