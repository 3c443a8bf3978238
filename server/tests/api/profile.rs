use serde_json::json;

use crate::support::{TestApp, merge};

#[tokio::test]
async fn saved_profile_is_returned() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let input = json!({
        "alias": "Maré Alta",
        "showAlias": true,
        "contactEmail": "mare+sharks@example.org",
        "homeRegionId": "sw_europe",
        "language": "pt",
    });

    let saved = user.put("/me", &input).await.assert_status(200);

    assert_eq!(saved, merge(saved.clone(), input));
    assert_eq!(user.get("/me").await.json, saved);
}

#[tokio::test]
async fn profile_setup_records_acceptance_of_the_terms() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    assert_eq!(
        app.count_rows("users WHERE terms_accepted_at IS NULL")
            .await,
        1
    );

    user.put_profile(json!({"homeRegionId": "elsewhere"}))
        .await
        .assert_status(200);

    assert_eq!(
        app.count_rows("users WHERE terms_accepted_at IS NULL")
            .await,
        0
    );
}

#[tokio::test]
async fn surrounding_white_space_is_removed() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    let longest_alias = "🦈".repeat(30);

    for (field, input, expected) in [
        ("alias", format!(" {longest_alias}\n"), json!(longest_alias)),
        (
            "contactEmail",
            " jo@example.org ".to_owned(),
            json!("jo@example.org"),
        ),
        ("contactEmail", " ".to_owned(), json!(null)),
    ] {
        assert_eq!(
            user.put_profile(json!({field: input}))
                .await
                .assert_status(200)[field],
            expected
        );
    }
}

#[tokio::test]
async fn absent_language_keeps_the_stored_one() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    user.put_profile(json!({"language": "nl"}))
        .await
        .assert_status(200);

    assert_eq!(user.put_profile(json!({})).await.json["language"], "nl");
}

#[tokio::test]
async fn invalid_value_gets_a_field_error() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;

    for (field, value, expected_code) in [
        ("alias", "  ", "required"),
        ("alias", " J ", "too_short"),
        ("alias", &"a".repeat(31), "too_long"),
        ("alias", "two\nlines", "invalid"),
        ("contactEmail", "jo", "invalid"),
        ("contactEmail", "jo@example", "invalid"),
        (
            "contactEmail",
            "jo@example.org\r\nBcc: al@example.org",
            "invalid",
        ),
        (
            "contactEmail",
            &format!("{}@example.org", "a".repeat(250)),
            "too_long",
        ),
        ("homeRegionId", "atlantis", "unknown_choice"),
        ("language", "xx", "unknown_choice"),
        ("showAlias", "yes", "invalid"),
    ] {
        user.put_profile(json!({field: value}))
            .await
            .assert_field_error(field, expected_code);
    }
}

#[tokio::test]
async fn role_and_suspension_cannot_be_set_through_the_profile() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;
    app.execute_sql("UPDATE users SET is_suspended = true")
        .await;

    let response = user
        .put_profile(json!({"role": "verifier", "isSuspended": false}))
        .await;

    assert_eq!(response.json["role"], "recorder");
    assert_eq!(response.json["isSuspended"], true);
}
