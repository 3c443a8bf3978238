//! Runs the server's binary, for what only a process shows: commands, signals and logs.

use std::fs;
use std::path::PathBuf;
use std::process::{ExitStatus, Output};

use serde_json::Value;
use tokio::process::{Child, Command};
use uuid::Uuid;

use super::app::build_serve_arguments;
use super::{TestClient, TestDatabase, wait_until};

/// The environment is empty, apart from the PostgreSQL client's settings.
pub fn build_command(arguments: &[&str]) -> Command {
    let postgres_variables = std::env::vars().filter(|(name, _)| name.starts_with("PG"));
    let mut command = Command::new(env!("CARGO_BIN_EXE_strandline-server"));
    command
        .args(arguments)
        .env_clear()
        .envs(postgres_variables)
        .kill_on_drop(true);
    command
}

/// Runs a command that needs only `DATABASE_URL`.
pub async fn run_command(database: &TestDatabase, arguments: &[&str]) -> Output {
    build_command(arguments)
        .env("DATABASE_URL", database.url.as_str())
        .output()
        .await
        .unwrap()
}

/// A directory that is deleted with this value.
pub struct TemporaryDirectory(pub PathBuf);

impl TemporaryDirectory {
    pub fn create() -> Self {
        let path = PathBuf::from(env!("CARGO_TARGET_TMPDIR")).join(Uuid::new_v4().to_string());
        fs::create_dir_all(&path).unwrap();
        Self(path)
    }
}

impl Drop for TemporaryDirectory {
    fn drop(&mut self) {
        fs::remove_dir_all(&self.0).ok();
    }
}

/// `serve` in a temporary working directory, which also holds its default photo storage.
pub struct ServerProcess {
    child: Child,
    directory: TemporaryDirectory,
}

impl ServerProcess {
    pub fn spawn(
        database: &TestDatabase,
        overrides: &[&str],
        environment: &[(&str, &str)],
    ) -> Self {
        let directory = TemporaryDirectory::create();
        let child = build_command(&["serve"])
            .args(build_serve_arguments(database, overrides))
            .envs(environment.iter().copied())
            .current_dir(&directory.0)
            .stderr(fs::File::create(directory.0.join("server.log")).unwrap())
            .spawn()
            .unwrap();
        Self { child, directory }
    }

    /// Waits until the server listens, and returns an anonymous client.
    pub async fn connect(&self) -> TestClient {
        let find_address = || {
            self.read_log().lines().find_map(|line| {
                let entry: Value = serde_json::from_str(line).ok()?;
                Some(entry["address"].as_str()?.to_owned())
            })
        };
        wait_until("the server listens", async || find_address().is_some()).await;
        TestClient::new(format!("http://{}", find_address().unwrap()))
    }

    pub fn read_log(&self) -> String {
        fs::read_to_string(self.directory.0.join("server.log")).unwrap()
    }

    /// `signal` is a name such as `TERM`.
    pub async fn send_signal(&self, signal: &str) {
        let script = format!("kill -s {signal} {}", self.child.id().unwrap());
        assert!(
            Command::new("sh")
                .args(["-c", &script])
                .status()
                .await
                .unwrap()
                .success()
        );
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        self.child.wait().await.unwrap()
    }
}
