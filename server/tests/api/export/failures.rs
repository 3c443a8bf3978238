use std::fs;
use std::path::Path;
use std::process::{Output, Stdio};

use serde_json::json;
use tokio::process::{Child, Command};

use super::create_verified_record;
use super::reader::build_export_command;
use crate::support::TestApp;
use crate::support::process::TemporaryDirectory;

const COMMAND_NAMES: [&str; 2] = ["export-archive", "export-records"];
const BLOCKED_EXPORTS: &str = "pg_stat_activity
    WHERE datname = current_database() AND application_name = 'export' AND wait_event_type = 'Lock'";

fn spawn_export(app: &TestApp, command_name: &str, output_path: &Path) -> Child {
    build_export_command(app, command_name, output_path)
        .env("PGAPPNAME", "export")
        .stderr(Stdio::piped())
        .spawn()
        .unwrap()
}

async fn assert_one_line_error(export: Child, expected_text: &str) {
    let Output { status, stderr, .. } = export.wait_with_output().await.unwrap();
    let message = String::from_utf8(stderr).unwrap();
    assert_eq!(status.code(), Some(1), "{message}");
    assert_eq!(message.lines().count(), 1, "{message}");
    assert!(message.contains(expected_text), "{message}");
}

/// Calls `interrupt` while each export waits for its first row, with its files already open.
async fn assert_interruption_leaves_no_file(
    expected_text: &str,
    interrupt: impl AsyncFn(&TestApp, &Child),
) {
    for command_name in COMMAND_NAMES {
        let app = TestApp::start().await;
        let directory = TemporaryDirectory::create();
        let lock = app
            .pool
            .begin_with("BEGIN; LOCK TABLE surveys")
            .await
            .unwrap();
        let export = spawn_export(&app, command_name, &directory.0.join("output"));
        app.wait_for_rows(BLOCKED_EXPORTS).await;

        interrupt(&app, &export).await;

        assert_one_line_error(export, expected_text).await;
        assert_eq!(fs::read_dir(&directory.0).unwrap().count(), 0);
        lock.rollback().await.unwrap();
    }
}

#[tokio::test]
async fn a_lost_database_connection_leaves_no_file() {
    assert_interruption_leaves_no_file("cannot export to", async |app, _| {
        app.execute_sql(&format!(
            "SELECT pg_terminate_backend(pid) FROM {BLOCKED_EXPORTS}"
        ))
        .await;
    })
    .await;
}

#[tokio::test]
async fn an_interrupt_signal_leaves_no_file() {
    assert_interruption_leaves_no_file("was interrupted", async |_, export| {
        let script = format!("kill -s INT {}", export.id().unwrap());
        Command::new("sh")
            .args(["-c", &script])
            .status()
            .await
            .unwrap();
    })
    .await;
}

#[tokio::test]
async fn a_species_missing_from_the_catalog_fails_and_keeps_the_earlier_archive() {
    let app = TestApp::start().await;
    create_verified_record(&app, &app.sign_in().await, json!({})).await;
    app.execute_sql("UPDATE records SET species_id = 'megalodon'")
        .await;
    let directory = TemporaryDirectory::create();
    let path = directory.0.join("archive.zip");
    fs::write(&path, "earlier export").unwrap();

    let export = spawn_export(&app, "export-archive", &path);

    assert_one_line_error(export, "\"megalodon\", which is not in the catalog").await;
    assert_eq!(fs::read_to_string(&path).unwrap(), "earlier export");
    assert_eq!(fs::read_dir(&directory.0).unwrap().count(), 1);
}

#[tokio::test]
async fn an_unusable_output_path_is_named_in_the_error() {
    let app = TestApp::start().await;
    let directory = TemporaryDirectory::create();
    let link_path = directory.0.join("link");
    std::os::unix::fs::symlink("target", &link_path).unwrap();

    for (path, cause) in [
        (
            directory.0.join("missing/records.csv"),
            "No such file or directory",
        ),
        (
            directory.0.clone(),
            "the path exists and is not a regular file",
        ),
        (link_path, "the path exists and is not a regular file"),
    ] {
        let export = spawn_export(&app, "export-records", &path);

        assert_one_line_error(export, &format!("{}: {cause}", path.display())).await;
    }
}
