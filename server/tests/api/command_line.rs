use std::process::Output;

use reqwest::Method;
use serde_json::{Value, json};
use sqlx::Executor;
use uuid::Uuid;

use crate::support::oidc_provider::OidcProvider;
use crate::support::process::{ServerProcess, build_command, run_command};
use crate::support::{OPENAPI_DOCUMENT, TestApp, TestDatabase, TestUser, build_record, wait_until};

#[track_caller]
fn assert_failure(output: &Output, expected_text: &str) {
    let message = String::from_utf8_lossy(&output.stderr);
    assert!(
        !output.status.success() && message.contains(expected_text),
        "{message}"
    );
}

#[tokio::test]
async fn print_openapi_needs_no_settings() {
    let output = build_command(&["print-openapi"]).output().await.unwrap();

    assert_eq!(
        serde_json::from_slice::<Value>(&output.stdout).unwrap(),
        *OPENAPI_DOCUMENT
    );
}

#[tokio::test]
async fn default_command_names_the_missing_settings() {
    let output = build_command(&[]).output().await.unwrap();

    for variable in [
        "DATABASE_URL",
        "JWT_SECRET",
        "OIDC_ISSUER",
        "OPERATOR_CONTACT_EMAIL",
    ] {
        assert_failure(&output, variable);
    }
}

#[tokio::test]
async fn invalid_setting_stops_startup_and_is_named() {
    let database = TestDatabase::create().await;

    for (option, variable) in [
        ("--jwt-secret=short", "JWT_SECRET"),
        ("--storage-url=ftp://storage.invalid/photos", "STORAGE_URL"),
        ("--database-url=nonsense", "DATABASE_URL"),
        ("--oidc-issuer=nonsense", "OIDC_ISSUER"),
        ("--operator-contact-email=nobody", "OPERATOR_CONTACT_EMAIL"),
    ] {
        let mut server = ServerProcess::spawn(&database, &[option], &[]);

        assert!(!server.wait_for_exit().await.success());
        assert!(
            server.read_log().contains(variable),
            "{}",
            server.read_log()
        );
    }
}

#[tokio::test]
async fn role_commands_apply_to_an_existing_session() {
    let app = TestApp::start().await;
    let user = app.sign_in().await;

    for (command, expected_role) in [("grant-role", "verifier"), ("revoke-role", "recorder")] {
        let output = run_command(&app.database, &[command, &user.id.to_string()]).await;

        assert!(output.status.success());
        assert_eq!(user.get("/me").await.json["role"], expected_role);
    }
}

#[tokio::test]
async fn grant_role_fails_for_an_unknown_user() {
    let app = TestApp::start().await;
    let user_id = Uuid::new_v4().to_string();

    let output = run_command(&app.database, &["grant-role", &user_id]).await;

    assert_failure(&output, &format!("no user has the id {user_id}"));
}

#[tokio::test]
async fn sigterm_lets_a_running_request_finish() {
    let app = TestApp::start().await;
    let mut server = ServerProcess::spawn(&app.database, &["--shutdown-timeout-seconds=30"], &[]);
    let client = server
        .connect()
        .await
        .with_token(&app.sign_in().await.access_token);
    let mut blocking_transaction = app.pool.begin().await.unwrap();
    blocking_transaction
        .execute("SELECT FROM users FOR UPDATE")
        .await
        .unwrap();
    let input = build_record(json!({}));

    let (response, ()) = tokio::join!(client.post("/records", &input), async {
        app.wait_for_rows(
            "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
        )
        .await;
        server.send_signal("TERM").await;
        wait_until("shutdown begins", async || {
            server.read_log().contains("shutting down")
        })
        .await;
        blocking_transaction.rollback().await.unwrap();
    });

    response.assert_status(201);
    assert!(server.wait_for_exit().await.success());
}

#[tokio::test]
async fn debug_log_is_json_without_tokens_email_addresses_or_coordinates() {
    let (database, provider) = (TestDatabase::create().await, OidcProvider::start());
    let server = ServerProcess::spawn(
        &database,
        &[&provider.get_serve_option()],
        &[("RUST_LOG", "debug")],
    );
    let client = server.connect().await;
    let grant = provider.authorize(json!({"email": "jo@private.example"}));
    let session = client
        .post("/auth/session", &grant)
        .await
        .assert_status(200);
    let user = TestUser::from_session(&client, &session);

    client
        .post("/auth/session", &grant)
        .await
        .assert_status(401);
    user.refresh_session().await.assert_status(200);
    user.put_profile(json!({"contactEmail": "jo@private.example"}))
        .await
        .assert_status(200);
    user.put_profile(json!({"showAlias": "jo@private.example"}))
        .await
        .assert_status(422);
    let (record, _) = user
        .create_record_with_photo(json!({"lat": 61.98765432}))
        .await;
    user.edit_record(&record, json!({"version": 9}))
        .await
        .assert_status(409);
    user.post_record(json!({"lat": "61.98765432"}))
        .await
        .assert_status(422);
    user.send_body(
        Method::POST,
        "/records",
        "application/json",
        "61.98765432".into(),
    )
    .await
    .assert_status(400);
    client
        .get("/community?lat=61.98765432&lng=-5.1&radiusKm=10")
        .await;

    let log = server.read_log();
    let code = grant["code"].as_str().unwrap();
    for secret in [
        &user.access_token,
        &user.refresh_token,
        code,
        "private.example",
        "61.98765432",
    ] {
        assert_eq!(log.lines().find(|line| line.contains(secret)), None);
    }
    let entries: Vec<Value> = log
        .lines()
        .map(|line| serde_json::from_str(line).unwrap())
        .collect();
    assert!(
        entries
            .iter()
            .any(|entry| entry["route"] == "/records/{id}" && entry["status"] == 409)
    );
}
