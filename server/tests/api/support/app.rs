use std::sync::Arc;
use std::thread::JoinHandle;

use clap::Parser;
use sqlx::postgres::PgPoolOptions;
use sqlx::{AssertSqlSafe, PgPool};
use strandline_server::auth::sessions::create_session;
use strandline_server::auth::{AccessTokenCodec, Identity};
use strandline_server::config::ServeConfig;
use strandline_server::records::{finish_record_update, lock_record};
use strandline_server::startup::Application;
use tokio::sync::oneshot;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use super::store::TestStore;
use super::{TcpProxy, TestClient, TestDatabase, TestUser, wait_until};

pub const JWT_SECRET: &str = "a secret that only these tests use";
/// A reserved name: a test that signs in through a provider sets its own issuer.
const OIDC_ISSUER: &str = "https://issuer.invalid";

/// The options of `serve` in every test. A later option overrides an earlier one.
pub fn build_serve_arguments(database: &TestDatabase, overrides: &[&str]) -> Vec<String> {
    let defaults = [
        ("bind-address", "127.0.0.1:0"),
        ("database-url", database.url.as_str()),
        ("database-pool-size", "5"),
        ("jwt-secret", JWT_SECRET),
        ("mail-from", "Strandline <records@example.org>"),
        ("oidc-client-id", super::oidc_provider::CLIENT_ID),
        ("oidc-issuer", OIDC_ISSUER),
        ("operator-contact-email", "operator@example.org"),
        ("operator-name", "Test Operator"),
        ("shutdown-timeout-seconds", "0"),
        // Never contacted: a test that shortens the mail delay sets its own server.
        ("smtp-url", "smtp://mail.invalid"),
        ("worker-count", "1"),
    ];
    let defaults = defaults
        .iter()
        .map(|(name, value)| format!("--{name}={value}"));
    defaults
        .chain(overrides.iter().map(ToString::to_string))
        .collect()
}

/// The server in this process, with its own database and an in-memory object store.
pub struct TestApp {
    /// Sends requests without a token.
    pub anonymous: TestClient,
    /// The test's own connections, apart from the server's.
    pub pool: PgPool,
    pub store: Arc<TestStore>,
    pub database: TestDatabase,
    shutdown: CancellationToken,
    server_thread: Option<JoinHandle<()>>,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(&[]).await
    }

    /// `overrides` are options of `serve`, such as `--trusted-proxy-count=1`.
    pub async fn start_with(overrides: &[&str]) -> Self {
        Self::start_on(TestDatabase::create().await, overrides).await
    }

    /// The server reaches its database through the proxy. `pool` does not.
    pub async fn start_with_database_proxy() -> (Self, TcpProxy) {
        let database = TestDatabase::create().await;
        let proxy = TcpProxy::start(&database.url).await;
        let app = Self::start_on(database, &[&format!("--database-url={}", proxy.url)]).await;
        (app, proxy)
    }

    /// With a clone of another app's `database`, this starts a second instance.
    pub async fn start_on(database: TestDatabase, overrides: &[&str]) -> Self {
        let arguments = [
            vec!["serve".to_owned()],
            build_serve_arguments(&database, overrides),
        ];
        let config = ServeConfig::try_parse_from(arguments.concat()).unwrap();
        let store = Arc::new(TestStore::default());
        let shutdown = CancellationToken::new();
        let (base_url, server_thread) = spawn_server(config, store.clone(), shutdown.clone()).await;
        let pool_options = PgPoolOptions::new().max_connections(2);
        Self {
            anonymous: TestClient::new(base_url),
            pool: pool_options.connect_lazy(database.url.as_str()).unwrap(),
            store,
            database,
            shutdown,
            server_thread: Some(server_thread),
        }
    }

    /// Creates a recorder who has not completed Profile setup.
    pub async fn sign_in(&self) -> TestUser {
        self.sign_in_as(&Uuid::new_v4().to_string()).await
    }

    /// Starts a session without a provider. The same `subject` gives the same user.
    pub async fn sign_in_as(&self, subject: &str) -> TestUser {
        let identity = Identity {
            issuer: OIDC_ISSUER.to_owned(),
            subject: subject.to_owned(),
        };
        let access_tokens = AccessTokenCodec::new(JWT_SECRET).unwrap();
        let session = create_session(&self.pool, &access_tokens, &identity)
            .await
            .unwrap();
        TestUser::from_session(&self.anonymous, &serde_json::to_value(session).unwrap())
    }

    pub async fn sign_in_verifier(&self) -> TestUser {
        let user = self.sign_in().await;
        self.execute_sql(&format!(
            "UPDATE users SET role = 'verifier' WHERE id = '{}'",
            user.id
        ))
        .await;
        user
    }

    pub async fn execute_sql(&self, statement: &str) {
        sqlx::raw_sql(AssertSqlSafe(statement))
            .execute(&self.pool)
            .await
            .unwrap();
    }

    /// `source` is what follows FROM, such as `records WHERE is_visible`.
    pub async fn count_rows(&self, source: &str) -> i64 {
        let statement = AssertSqlSafe(format!("SELECT count(*) FROM {source}"));
        sqlx::query_scalar(statement)
            .fetch_one(&self.pool)
            .await
            .unwrap()
    }

    pub async fn wait_for_rows(&self, source: &str) {
        let description = format!("there is a row in {source}");
        wait_until(&description, async || self.count_rows(source).await > 0).await;
    }

    /// Changes a record as staff routes do. `assignments` is SQL, such as `state = 'verified'`.
    pub async fn change_record(&self, id: Uuid, assignments: &str) {
        let mut transaction = self.pool.begin().await.unwrap();
        let previous = lock_record(&mut transaction, id).await.unwrap();
        let statement = format!("UPDATE records SET {assignments} WHERE id = '{id}'");
        sqlx::raw_sql(AssertSqlSafe(statement))
            .execute(&mut *transaction)
            .await
            .unwrap();
        finish_record_update(&mut transaction, &previous)
            .await
            .unwrap();
        transaction.commit().await.unwrap();
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        self.shutdown.cancel();
        if let Some(thread) = self.server_thread.take() {
            thread.join().ok();
        }
    }
}

/// The server has its own thread, so that `drop` can wait for it to stop. Returns its base URL.
async fn spawn_server(
    config: ServeConfig,
    store: Arc<TestStore>,
    shutdown: CancellationToken,
) -> (String, JoinHandle<()>) {
    let (address_sender, address_receiver) = oneshot::channel();
    let thread = std::thread::spawn(move || {
        let runtime = tokio::runtime::Builder::new_current_thread()
            .enable_all()
            .build()
            .unwrap();
        runtime.block_on(async {
            let application = Application::build(config, store).await.unwrap();
            address_sender.send(application.address).unwrap();
            application.run_until(shutdown.cancelled()).await.unwrap();
        });
    });
    (
        format!("http://{}", address_receiver.await.unwrap()),
        thread,
    )
}
