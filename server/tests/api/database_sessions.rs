use std::num::NonZeroU32;

use strandline_server::database::DatabaseConfig;

use crate::support::TestDatabase;

const SETTINGS_QUERY: &str = "SELECT ARRAY[
    current_setting('statement_timeout'),
    current_setting('idle_in_transaction_session_timeout'),
    current_setting('jit')
]";

#[tokio::test]
async fn request_connection_has_timeouts_and_no_jit_compilation() {
    let database = TestDatabase::create().await;
    let config = DatabaseConfig {
        database_url: database.url.to_string(),
        database_pool_size: NonZeroU32::MIN,
    };
    let pool = config.connect_with_timeouts().await.unwrap();

    let settings: Vec<String> = sqlx::query_scalar(SETTINGS_QUERY)
        .fetch_one(&pool)
        .await
        .unwrap();

    assert_eq!(settings, ["20s", "20s", "off"]);
}
