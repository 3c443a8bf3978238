mod abuse_reports;
mod blocks;
mod restrictions;

use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestClient, TestResponse, TestUser, get_id};

impl TestUser {
    pub async fn report_abuse(&self, record: &Value, reason: &str) -> TestResponse {
        let path = format!("/community/reports/{}/abuse-reports", get_id(record));
        self.post(&path, &json!({"reason": reason})).await
    }

    /// `action` is the last segment of the route.
    async fn moderate_record(&self, record: &Value, action: &str) -> TestResponse {
        let path = format!("/moderation/records/{}/{action}", get_id(record));
        self.post(&path, &json!({"version": record["version"]}))
            .await
    }
}

async fn list_report_ids(viewer: &TestClient) -> Vec<Uuid> {
    let response = viewer
        .get("/community/reports?lat=50.35&lng=-5.15&radiusKm=10")
        .await;
    let page = response.assert_status(200);
    page["reports"]
        .as_array()
        .unwrap()
        .iter()
        .map(get_id)
        .collect()
}
