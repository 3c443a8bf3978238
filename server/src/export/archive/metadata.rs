//! `eml.xml`, the dataset's description in the GBIF metadata profile 1.3.

use chrono::{DateTime, Datelike, SecondsFormat, Utc};
use quick_xml::escape::escape;
use uuid::Uuid;

use super::coverage::Coverage;
use super::location::MANUAL_ACCURACY_M;
use crate::operator::Operator;

/// The licence that the terms of use state, in the form that GBIF recognises.
pub const LICENSE_URL: &str = "http://creativecommons.org/licenses/by/4.0/legalcode";
const TITLE: &str = "Strandline: public records of shark, ray and chimaera egg cases and sightings";

pub fn render_metadata(operator: &Operator, coverage: &Coverage, now: DateTime<Utc>) -> String {
    format!(
        include_str!("eml.template.xml"),
        dataset_id = Uuid::new_v5(&Uuid::nil(), operator.name.as_bytes()),
        version = now.timestamp(),
        title = TITLE,
        organization = escape(&operator.name),
        email = escape(&operator.contact_email),
        date = now.date_naive(),
        year = now.year(),
        timestamp = now.to_rfc3339_opts(SecondsFormat::Secs, true),
        license_url = LICENSE_URL,
        coverage = coverage.render_element().unwrap_or_default(),
        manual_accuracy_m = MANUAL_ACCURACY_M,
    )
}
