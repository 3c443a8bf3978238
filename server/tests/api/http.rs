use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{OPENAPI_DOCUMENT, TestApp, TestResponse};

#[test]
fn committed_openapi_document_matches_the_handlers() {
    let path = concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json");
    let committed: Value = serde_json::from_slice(&std::fs::read(path).unwrap()).unwrap();

    assert!(
        committed == *OPENAPI_DOCUMENT,
        "openapi.json is stale; run `npm run generate:api`"
    );
}

#[tokio::test]
async fn every_route_that_declares_a_token_refuses_a_request_without_one() {
    let app = TestApp::start().await;

    for (template, item) in OPENAPI_DOCUMENT["paths"].as_object().unwrap() {
        let path = template.replace("{id}", &Uuid::new_v4().to_string());
        for (method, operation) in item.as_object().unwrap() {
            if operation["security"] == json!([{"bearer": []}]) {
                let method: Method = method.to_uppercase().parse().unwrap();
                let request =
                    app.anonymous
                        .send_body(method.clone(), &path, "application/json", "{}".into());
                assert_eq!(request.await.status, 401, "{method} {template}");
            }
        }
    }
}

#[tokio::test]
async fn health_and_operator_need_no_token() {
    let app = TestApp::start().await;

    let health = app.anonymous.get("/health").await.assert_status(200);
    let operator = app.anonymous.get("/operator").await.assert_status(200);

    assert_eq!(health, json!({"status": "ok"}));
    assert_eq!(
        operator,
        json!({"name": "Test Operator", "contactEmail": "operator@example.org"})
    );
}

#[tokio::test]
async fn unknown_route_or_malformed_id_is_a_json_404() {
    let app = TestApp::start().await;

    for path in ["/unknown", "/photos/not-a-uuid"] {
        app.anonymous.get(path).await.assert_error(404, "not_found");
    }
}

#[tokio::test]
async fn body_that_is_not_a_json_object_is_a_bad_request() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;

    for (content_type, body) in [
        ("application/json", "{"),
        ("application/json", ""),
        ("application/json", "[]"),
        ("text/plain", "{}"),
    ] {
        let response = user
            .send_body(Method::POST, "/records", content_type, body.into())
            .await;
        response.assert_error(400, "bad_request");
    }
}

#[tokio::test]
async fn json_body_over_the_limit_is_refused_with_the_limit() {
    let app = TestApp::start().await;

    let response = app
        .sign_in()
        .await
        .post_record(json!({"notes": "a".repeat(65_536)}))
        .await;

    let error = response.assert_error(413, "payload_too_large");
    assert_eq!(error["message"], "the JSON body exceeds 64 KiB");
}

#[tokio::test]
async fn internal_error_reveals_no_detail() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    app.execute_sql("DROP TABLE user_cards").await;

    let error = user.get("/cards").await.assert_status(500);

    assert_eq!(
        error,
        json!({"code": "internal_error", "message": "internal server error"})
    );
}

#[tokio::test]
async fn json_is_compressed_on_request_and_photos_are_not() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let (_, photo_path) = user.create_record_with_photo(json!({})).await;
    let get_compressed = |path| {
        TestResponse::fetch(
            user.build_request(Method::GET, path)
                .header("accept-encoding", "gzip"),
        )
    };

    let cards = get_compressed("/cards").await;

    assert_eq!(cards.headers["content-encoding"], "gzip");
    assert!(cards.bytes.len() < user.get("/cards").await.bytes.len() / 2);
    assert!(
        !get_compressed(&photo_path)
            .await
            .headers
            .contains_key("content-encoding")
    );
}

#[tokio::test]
async fn json_response_is_not_cacheable() {
    let app = TestApp::start().await;

    assert_eq!(
        app.sign_in().await.get("/me").await.headers["cache-control"],
        "no-store"
    );
}
