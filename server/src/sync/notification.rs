use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

/// The `LISTEN` channel. Each payload is a `Change` as JSON.
pub const CHANGE_CHANNEL: &str = "strandline_changes";

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Change {
    /// The user whose data changed. `None` for an anonymised record.
    pub user_id: Option<Uuid>,
    /// Whether a community response may have changed.
    pub is_public: bool,
}

impl Change {
    pub fn private(user_id: Uuid) -> Self {
        Self {
            user_id: Some(user_id),
            is_public: false,
        }
    }
}

/// PostgreSQL delivers the notification to every instance when the transaction commits, and
/// delivers equal notifications of one transaction once.
pub async fn publish_change(connection: &mut PgConnection, change: Change) -> sqlx::Result<()> {
    let payload = serde_json::to_string(&change).expect("Change serialises to JSON");
    sqlx::query!("SELECT pg_notify($1, $2)", CHANGE_CHANNEL, payload)
        .execute(connection)
        .await?;
    Ok(())
}
