use serde_json::json;

use crate::support::oidc_provider::{CLIENT_ID, OidcProvider};
use crate::support::{TestApp, TestUser, merge};

async fn start_with_provider() -> (TestApp, OidcProvider) {
    let provider = OidcProvider::start();
    (
        TestApp::start_with(&[&provider.get_serve_option()]).await,
        provider,
    )
}

#[tokio::test]
async fn auth_config_names_the_discovered_endpoints() {
    let (app, provider) = start_with_provider().await;

    let config = app.anonymous.get("/auth/config").await.assert_status(200);

    let issuer = &provider.issuer;
    let expected = json!({
        "issuer": issuer,
        "authorizationEndpoint": format!("{issuer}/authorize"),
        "tokenEndpoint": format!("{issuer}/token"),
        "clientId": CLIENT_ID,
        "scopes": ["openid"],
    });
    assert_eq!(config, expected);
}

#[tokio::test]
async fn first_sign_in_creates_a_recorder_with_a_hidden_empty_profile() {
    let (app, provider) = start_with_provider().await;
    let grant = provider.authorize(json!({"email": "person@example.org"}));

    let session = app
        .anonymous
        .post("/auth/session", &grant)
        .await
        .assert_status(200);

    let user = TestUser::from_session(&app.anonymous, &session);
    let profile = user.get("/me").await.assert_status(200);
    assert_eq!(profile, session["user"]);
    assert_eq!(profile["role"], "recorder");
    assert_eq!(profile["showAlias"], false);
    assert_eq!(profile.get("alias"), Some(&json!(null)));
    assert_eq!(profile.get("contactEmail"), Some(&json!(null)));
}

#[tokio::test]
async fn user_is_identified_by_subject_and_not_by_email() {
    let (app, provider) = start_with_provider().await;
    let sign_in = async |subject| {
        let grant = provider.authorize(json!({"sub": subject, "email": "shared@example.org"}));
        app.anonymous
            .post("/auth/session", &grant)
            .await
            .assert_status(200)["user"]["id"]
            .take()
    };

    let first_id = sign_in("first").await;

    assert_eq!(sign_in("first").await, first_id);
    assert_ne!(sign_in("second").await, first_id);
}

#[tokio::test]
async fn wrong_code_verifier_or_nonce_is_refused() {
    let (app, provider) = start_with_provider().await;

    for field in ["code", "codeVerifier", "nonce"] {
        let grant = merge(provider.authorize(json!({})), json!({field: "wrong"}));
        app.anonymous
            .post("/auth/session", &grant)
            .await
            .assert_error(401, "invalid_grant");
    }

    assert_eq!(app.count_rows("users").await, 0);
}

#[tokio::test]
async fn replayed_code_is_refused() {
    let (app, provider) = start_with_provider().await;
    let grant = provider.authorize(json!({}));
    app.anonymous
        .post("/auth/session", &grant)
        .await
        .assert_status(200);

    let response = app.anonymous.post("/auth/session", &grant).await;

    response.assert_error(401, "invalid_grant");
}

#[tokio::test]
async fn id_token_with_a_wrong_audience_issuer_or_expiry_is_refused() {
    let (app, provider) = start_with_provider().await;

    for claims in [
        json!({"aud": "another-client"}),
        json!({"iss": "https://other.invalid"}),
        json!({"exp": 1}),
    ] {
        let response = app
            .anonymous
            .post("/auth/session", &provider.authorize(claims))
            .await;
        response.assert_error(401, "invalid_grant");
    }
}

#[tokio::test]
async fn unlisted_redirect_uri_is_refused() {
    let (app, provider) = start_with_provider().await;
    let grant = merge(
        provider.authorize(json!({})),
        json!({"redirectUri": "other.app:/redirect"}),
    );

    let response = app.anonymous.post("/auth/session", &grant).await;

    response.assert_field_error("redirectUri", "unknown_choice");
}

#[tokio::test]
async fn sign_in_works_after_the_provider_rotates_its_key() {
    let (app, provider) = start_with_provider().await;
    app.anonymous.get("/auth/config").await.assert_status(200);
    provider.rotate_signing_key();

    let response = app
        .anonymous
        .post("/auth/session", &provider.authorize(json!({})))
        .await;

    response.assert_status(200);
}

#[tokio::test]
async fn discovery_is_retried_after_a_provider_outage() {
    let (app, provider) = start_with_provider().await;

    provider.set_failing(true);
    app.anonymous
        .get("/auth/config")
        .await
        .assert_error(503, "service_unavailable");

    provider.set_failing(false);
    app.anonymous.get("/auth/config").await.assert_status(200);
}

#[tokio::test]
async fn token_endpoint_outage_is_not_reported_as_a_refusal() {
    let (app, provider) = start_with_provider().await;
    app.anonymous.get("/auth/config").await.assert_status(200);
    provider.set_failing(true);

    let response = app
        .anonymous
        .post("/auth/session", &provider.authorize(json!({})))
        .await;

    response.assert_error(503, "service_unavailable");
}
