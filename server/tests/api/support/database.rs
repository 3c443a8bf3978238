use std::sync::Arc;

use sqlx::{AssertSqlSafe, Connection, PgConnection};
use url::Url;
use uuid::Uuid;

/// An empty database that is dropped with the last clone of this value.
#[derive(Clone)]
pub struct TestDatabase {
    pub url: Url,
    _guard: Arc<DropGuard>,
}

struct DropGuard {
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let name = format!("strandline_test_{}", Uuid::new_v4().simple());
        run_maintenance_statement(format!(
            "CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"
        ))
        .await;
        let mut url = get_maintenance_url();
        url.set_path(&name);
        Self {
            url,
            _guard: Arc::new(DropGuard { name }),
        }
    }
}

impl Drop for DropGuard {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // A runtime cannot block on a future inside the test's own runtime.
        let thread = std::thread::spawn(|| {
            actix_web::rt::System::new().block_on(run_maintenance_statement(statement));
        });
        thread.join().ok();
    }
}

fn get_maintenance_url() -> Url {
    let url = std::env::var("DATABASE_URL").unwrap_or("postgres://localhost/postgres".to_owned());
    url.parse().expect("DATABASE_URL is a URL")
}

async fn run_maintenance_statement(statement: String) {
    let mut connection = PgConnection::connect(get_maintenance_url().as_str())
        .await
        .expect("PostgreSQL is reachable at DATABASE_URL");
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(&mut connection)
        .await
        .unwrap();
    connection.close().await.unwrap();
}
