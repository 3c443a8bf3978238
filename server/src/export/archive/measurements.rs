//! The ExtendedMeasurementOrFact extension: survey effort and the published details.

use uuid::Uuid;

use super::events::Effort;
use super::occurrences::Occurrence;
use super::table::{DWC, OBIS, Table};
use crate::export::{format_detail, format_optional};

pub struct Measurement {
    event_id: Uuid,
    /// Absent for a measurement of the event.
    occurrence_id: Option<Uuid>,
    kind: &'static MeasurementKind,
    value: String,
}

/// An empty `type_id` or `unit_id` means that no NERC vocabulary code is confirmed.
struct MeasurementKind {
    /// The name of the survey's field or the record's detail. It is part of `measurementID`.
    field_name: &'static str,
    type_name: &'static str,
    type_id: &'static str,
    unit: &'static str,
    unit_id: &'static str,
}

impl MeasurementKind {
    const fn new(field_name: &'static str, type_name: &'static str, unit: &'static str) -> Self {
        Self {
            field_name,
            type_name,
            type_id: "",
            unit,
            unit_id: "",
        }
    }
}

const DURATION: MeasurementKind = MeasurementKind {
    type_id: "http://vocab.nerc.ac.uk/collection/P01/current/AZDRZZ01/",
    ..MeasurementKind::new("durationMinutes", "search duration", "minute")
};
const SEARCHER_COUNT: MeasurementKind =
    MeasurementKind::new("searcherCount", "number of searchers", "");
const DISC_WIDTH: MeasurementKind = MeasurementKind {
    unit_id: "http://vocab.nerc.ac.uk/collection/P06/current/ULCM/",
    ..MeasurementKind::new("lengthCm", "estimated disc width", "cm")
};
const TOTAL_LENGTH: MeasurementKind = MeasurementKind {
    type_name: "estimated total length",
    type_id: "http://vocab.nerc.ac.uk/collection/P01/current/OBSINDLX/",
    ..DISC_WIDTH
};

/// With the size, these are the details that the terms of use name under "Open data". A detail
/// must be in the terms before it is added here.
const PUBLISHED_DETAILS: &[MeasurementKind] = &[
    MeasurementKind::new("hatchState", "egg case hatch state", ""),
    MeasurementKind::new("contents", "egg case contents", ""),
    MeasurementKind::new("setting", "egg case setting", ""),
    MeasurementKind::new("behaviour", "behaviour", ""),
    MeasurementKind::new("groupSize", "largest group size", "individuals"),
    MeasurementKind::new("direction", "direction of travel", ""),
];

#[rustfmt::skip]
pub const MEASUREMENT_TABLE: Table<Measurement> = Table {
    file_name: "extendedmeasurementorfact.txt",
    row_type: "http://rs.iobis.org/obis/terms/ExtendedMeasurementOrFact",
    columns: &[
        (DWC, "eventID", |row| row.event_id.urn().to_string()),
        (DWC, "measurementID", |row| {
            format!("{}:{}", row.occurrence_id.unwrap_or(row.event_id), row.kind.field_name)
        }),
        (DWC, "occurrenceID", |row| format_optional(row.occurrence_id.map(Uuid::urn))),
        (DWC, "measurementType", |row| row.kind.type_name.into()),
        (OBIS, "measurementTypeID", |row| row.kind.type_id.into()),
        (DWC, "measurementValue", |row| row.value.clone()),
        (DWC, "measurementUnit", |row| row.kind.unit.into()),
        (OBIS, "measurementUnitID", |row| row.kind.unit_id.into()),
    ],
};

pub fn list_effort_measurements(event_id: Uuid, effort: Effort) -> [Measurement; 2] {
    [
        (&DURATION, effort.duration_minutes),
        (&SEARCHER_COUNT, effort.searcher_count),
    ]
    .map(|(kind, value)| Measurement {
        event_id,
        occurrence_id: None,
        kind,
        value: value.to_string(),
    })
}

pub fn list_detail_measurements(occurrence: &Occurrence) -> impl Iterator<Item = Measurement> {
    let kinds = PUBLISHED_DETAILS.iter().chain([get_size_kind(occurrence)]);
    kinds.filter_map(|kind| {
        let value = occurrence.details.0.get(kind.field_name)?;
        // The form accepts a size of 0, which is not a measurement.
        (value.as_f64() != Some(0.0)).then(|| Measurement {
            event_id: occurrence.event_id,
            occurrence_id: Some(occurrence.id),
            kind,
            value: format_detail(value),
        })
    })
}

/// The form asks for a wingspan if the recorder chose a ray or a skate, and otherwise for a length.
/// A verifier's correction does not change what was estimated.
fn get_size_kind(occurrence: &Occurrence) -> &'static MeasurementKind {
    match occurrence.original_species {
        Some(species) if matches!(species.group.as_str(), "ray" | "skate") => &DISC_WIDTH,
        _ => &TOTAL_LENGTH,
    }
}
