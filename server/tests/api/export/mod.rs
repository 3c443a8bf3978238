//! The export commands.

mod archive_content;
mod archive_format;
mod archive_privacy;
mod archive_surveys;
mod failures;
mod formulas;
mod reader;
mod records_csv;

use chrono::{Datelike, Utc};
use serde_json::Value;

use crate::support::{TestApp, TestUser, get_id};

async fn create_verified_record(app: &TestApp, user: &TestUser, overrides: Value) -> Value {
    let record = user.create_record(overrides).await;
    app.change_record(get_id(&record), "state = 'verified'")
        .await;
    record
}

/// `rest` starts at the month, such as `03-02T07:30:00+11:00`. A fixed year would become too old.
fn prepend_last_year(rest: &str) -> String {
    format!("{}-{rest}", Utc::now().year() - 1)
}
