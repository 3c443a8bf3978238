mod cell_counts;
mod cell_ranges;
mod exclusions;
mod map;
mod privacy;
mod reports;

use chrono::{Days, Utc};
use serde_json::Value;
use uuid::Uuid;

use crate::support::{TestClient, get_id};

/// Contains the default position of a test record.
const AREA: &str = "lat=50.35&lng=-5.15&radiusKm=25";

/// `parameters` is empty or starts with `&`.
async fn fetch_map(client: &TestClient, parameters: &str) -> Value {
    let path = format!("/community?{AREA}{parameters}");
    client.get(&path).await.assert_status(200)
}

async fn fetch_page(client: &TestClient, parameters: &str) -> Value {
    let path = format!("/community/reports?{AREA}{parameters}");
    client.get(&path).await.assert_status(200)
}

fn get_report_ids(page: &Value) -> Vec<Uuid> {
    page["reports"]
        .as_array()
        .unwrap()
        .iter()
        .map(get_id)
        .collect()
}

fn format_past_date(age_days: u64) -> String {
    (Utc::now().date_naive() - Days::new(age_days)).to_string()
}
