//! The core table: a survey, or the observation of a record without one.

use chrono::{Datelike, NaiveDate};
use uuid::Uuid;

use super::location::{GEODETIC_DATUM, Location, PRECISION_DEGREES};
use super::metadata::LICENSE_URL;
use super::table::{DC, DCTERMS, DWC, Table};
use crate::catalog::ProjectId;
use crate::export::format_optional;

const GENERALIZATIONS: &str =
    "Coordinates rounded to 0.01 degrees; time reduced to the local date.";
const WITHHELD_INFORMATION: &str = "Exact position, time of day, notes and recorder identity.";

pub struct Event {
    pub id: Uuid,
    pub date: NaiveDate,
    pub location: Location,
    pub project_id: ProjectId,
    /// Present for a survey.
    pub effort: Option<Effort>,
    pub has_occurrences: bool,
    /// Every stored record of the event is published.
    pub is_complete: bool,
}

#[derive(Clone, Copy)]
pub struct Effort {
    pub duration_minutes: i32,
    pub searcher_count: i32,
}

#[rustfmt::skip]
pub const EVENT_TABLE: Table<Event> = Table {
    file_name: "event.txt",
    row_type: "http://rs.tdwg.org/dwc/terms/Event",
    columns: &[
        (DWC, "eventID", |row| row.id.urn().to_string()),
        (DC, "type", |_| "Event".into()),
        (DWC, "eventType", |row| row.effort.map_or("Observation", |_| "Survey").into()),
        (DWC, "eventDate", |row| row.date.to_string()),
        (DWC, "year", |row| row.date.year().to_string()),
        (DWC, "month", |row| row.date.month().to_string()),
        (DWC, "day", |row| row.date.day().to_string()),
        (DWC, "decimalLatitude", |row| row.location.lat.to_string()),
        (DWC, "decimalLongitude", |row| row.location.lng.to_string()),
        (DWC, "geodeticDatum", |_| GEODETIC_DATUM.into()),
        (DWC, "coordinateUncertaintyInMeters", |row| row.location.uncertainty_m.to_string()),
        (DWC, "coordinatePrecision", |_| PRECISION_DEGREES.to_string()),
        (DWC, "samplingProtocol", |row| row.get_protocol().into()),
        (DWC, "sampleSizeValue", |row| {
            format_optional(row.effort.map(|effort| effort.duration_minutes))
        }),
        (DWC, "sampleSizeUnit", |row| format_optional(row.effort.and(Some("minute")))),
        (DWC, "samplingEffort", |row| format_optional(row.effort.map(format_effort))),
        (DWC, "eventRemarks", |row| row.get_remarks().into()),
        (DWC, "dataGeneralizations", |_| GENERALIZATIONS.into()),
        (DWC, "informationWithheld", |_| WITHHELD_INFORMATION.into()),
        (DCTERMS, "license", |_| LICENSE_URL.into()),
    ],
};

impl Event {
    fn get_protocol(&self) -> &'static str {
        match (self.effort, self.project_id) {
            (Some(_), _) => "timed egg case search",
            (None, ProjectId::Eggcase) => "opportunistic egg case find",
            (None, _) => "opportunistic sighting",
        }
    }

    fn get_remarks(&self) -> &'static str {
        if !self.has_occurrences {
            "The recorder searched and found no egg cases."
        } else if !self.is_complete {
            "Incomplete: some records of this search are not published. Do not infer non-detection."
        } else {
            ""
        }
    }
}

fn format_effort(effort: Effort) -> String {
    let observer_minutes = effort.duration_minutes * effort.searcher_count;
    format!("{observer_minutes} observer-minutes")
}
