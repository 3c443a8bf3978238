use reqwest::Method;
use serde_json::json;
use uuid::Uuid;

use crate::support::images::build_jpeg;
use crate::support::{TestApp, TestResponse};

const ONE_REQUEST_PER_MINUTE: &str = "--anonymous-requests-per-minute=1";

async fn get_status_as_forwarded(app: &TestApp, forwarded_for: &str) -> u16 {
    let request = app.anonymous.build_request(Method::GET, "/operator");
    TestResponse::fetch(request.header("x-forwarded-for", forwarded_for))
        .await
        .status
}

#[tokio::test]
async fn anonymous_limit_names_itself_and_does_not_apply_to_signed_in_users() {
    let app = TestApp::start_with(&[ONE_REQUEST_PER_MINUTE]).await;
    app.anonymous.get("/operator").await.assert_status(200);

    let response = app.anonymous.with_token("invalid").get("/operator").await;

    let error = response.assert_error(429, "rate_limited");
    assert_eq!(
        error["message"],
        "the limit of 1 anonymous requests a minute is exceeded"
    );
    assert!(response.headers.contains_key("retry-after"));
    app.sign_in()
        .await
        .get("/operator")
        .await
        .assert_status(200);
}

#[tokio::test]
async fn forwarded_address_is_ignored_without_a_trusted_proxy() {
    let app = TestApp::start_with(&[ONE_REQUEST_PER_MINUTE]).await;

    assert_eq!(get_status_as_forwarded(&app, "192.0.2.1").await, 200);
    assert_eq!(get_status_as_forwarded(&app, "192.0.2.2").await, 429);
}

#[tokio::test]
async fn only_the_address_that_a_trusted_proxy_appended_is_counted() {
    let app = TestApp::start_with(&[ONE_REQUEST_PER_MINUTE, "--trusted-proxy-count=1"]).await;

    assert_eq!(get_status_as_forwarded(&app, "192.0.2.1").await, 200);
    assert_eq!(get_status_as_forwarded(&app, "192.0.2.2").await, 200);
    assert_eq!(
        get_status_as_forwarded(&app, "192.0.2.3, 192.0.2.1").await,
        429
    );
}

#[tokio::test]
async fn addresses_of_one_ipv6_network_share_a_limit() {
    let app = TestApp::start_with(&[ONE_REQUEST_PER_MINUTE, "--trusted-proxy-count=1"]).await;

    assert_eq!(get_status_as_forwarded(&app, "2001:db8:0:1::1").await, 200);
    assert_eq!(get_status_as_forwarded(&app, "2001:db8:0:2::1").await, 200);
    assert_eq!(get_status_as_forwarded(&app, "2001:db8:0:1::2").await, 429);
}

#[tokio::test]
async fn write_limit_applies_per_user_and_not_to_reads() {
    let app = TestApp::start_with(&["--user-writes-per-minute=1"]).await;
    let user = app.sign_in().await;
    user.create_record(json!({})).await;

    user.post_record(json!({}))
        .await
        .assert_error(429, "rate_limited");

    user.get("/me").await.assert_status(200);
    app.sign_in()
        .await
        .post_record(json!({}))
        .await
        .assert_status(201);
}

#[tokio::test]
async fn default_write_limit_admits_a_burst_of_1200_requests() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;

    for _ in 0..1200 {
        user.post("/records", &json!({})).await.assert_status(422);
    }
}

#[tokio::test]
async fn upload_beyond_500_unclaimed_photos_waits_until_a_record_claims_one() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    app.execute_sql(
        "INSERT INTO photos (id, user_id, upload_record_id, storage_key, width, height)
         SELECT gen_random_uuid(), id, gen_random_uuid(), gen_random_uuid(), 1, 1
         FROM users, generate_series(1, 499)",
    )
    .await;
    let record_id = Uuid::new_v4();
    let last_photo_id = user.upload_photo(record_id).await;
    let upload_photo = async || {
        user.post_photo(record_id, Uuid::new_v4(), &build_jpeg(8, 8))
            .await
    };

    let error = upload_photo().await.assert_error(429, "rate_limited");
    assert_eq!(
        error["message"],
        "the limit of 500 photos without a record is exceeded"
    );

    user.create_record(json!({"id": record_id, "photoIds": [last_photo_id]}))
        .await;
    upload_photo().await.assert_status(201);
}
