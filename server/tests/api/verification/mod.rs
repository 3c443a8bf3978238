mod decisions;
mod queue;
mod species_changes;
mod undo;

use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, TestResponse, TestUser, get_id, merge};

/// Returns the app, a recorder and a verifier.
pub async fn start_review() -> (TestApp, TestUser, TestUser) {
    start_review_with(&[]).await
}

/// The recorder has a public alias and a contact address.
pub async fn start_review_with(serve_options: &[&str]) -> (TestApp, TestUser, TestUser) {
    let app = TestApp::start_with(serve_options).await;
    let (recorder, verifier) = (app.sign_in().await, app.sign_in_verifier().await);
    let profile = json!({"alias": "Jo", "showAlias": true, "contactEmail": "jo@example.org"});
    recorder.put_profile(profile).await.assert_status(200);
    (app, recorder, verifier)
}

impl TestUser {
    /// `action` is the last segment of the route. The request carries the version of `record`.
    pub async fn post_decision(&self, record: &Value, action: &str, fields: Value) -> TestResponse {
        let path = format!("/verification/{}/{action}", get_id(record));
        self.post(&path, &merge(json!({"version": record["version"]}), fields))
            .await
    }

    /// Returns the resulting record.
    pub async fn apply_decision(&self, record: &Value, action: &str, fields: Value) -> Value {
        self.post_decision(record, action, fields)
            .await
            .assert_status(200)["record"]
            .take()
    }

    pub async fn verify_record(&self, record: &Value) -> Value {
        self.apply_decision(record, "verify", json!({})).await
    }

    pub async fn reject_record(&self, record: &Value, reason: &str) -> Value {
        self.apply_decision(record, "reject", json!({"reason": reason}))
            .await
    }

    pub async fn change_species(&self, record: &Value, species_id: Option<&str>) -> Value {
        self.apply_decision(record, "species", json!({"speciesId": species_id}))
            .await
    }

    pub async fn undo_decision(&self, record: &Value) -> Value {
        self.apply_decision(record, "undo", json!({})).await
    }

    pub async fn get_queue(&self, query: &str) -> Value {
        self.get(&format!("/verification/queue?{query}"))
            .await
            .assert_status(200)
    }

    pub async fn get_queue_ids(&self, query: &str) -> Vec<Uuid> {
        let page = self.get_queue(query).await;
        page["records"]
            .as_array()
            .unwrap()
            .iter()
            .map(get_id)
            .collect()
    }
}
