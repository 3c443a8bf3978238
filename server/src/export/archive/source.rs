//! Reads the publishable values from the database.

use anyhow::Context;
use chrono::NaiveDate;
use futures_util::{Stream, StreamExt};
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::events::{Effort, Event};
use super::location::Location;
use super::occurrences::Occurrence;
use crate::catalog::{ProjectId, find_species};
use crate::export::flatten_database_error;
use crate::records::{Details, SpeciesConfidence};

/// A record with its survey's effort or, without `record_id`, a survey that found nothing.
struct SourceRow {
    /// The survey's id, or the id of a record without a survey.
    source_id: Uuid,
    observed_date: NaiveDate,
    cell_id: i32,
    accuracy_m: Option<f64>,
    duration_minutes: Option<i32>,
    searcher_count: Option<i32>,
    is_complete: bool,
    record_id: Option<Uuid>,
    project_id: ProjectId,
    species_id: Option<String>,
    original_species_id: Option<String>,
    species_confidence: SpeciesConfidence,
    count: i32,
    details: Json<Details>,
    alias: Option<String>,
}

/// Yields an event once for each of its occurrences, consecutively, or once if it has none.
pub fn stream_entries(
    connection: &mut PgConnection,
) -> impl Stream<Item = anyhow::Result<(Event, Option<Occurrence>)>> + Unpin {
    sqlx::query_file_as!(SourceRow, "src/export/archive/select_rows.sql")
        .fetch(connection)
        .map(|row| {
            let row = row.map_err(flatten_database_error)?;
            let event = build_event(&row);
            let occurrence = row
                .record_id
                .map(|record_id| build_occurrence(record_id, row, &event))
                .transpose()?;
            Ok((event, occurrence))
        })
}

fn build_event(row: &SourceRow) -> Event {
    let effort =
        row.duration_minutes
            .zip(row.searcher_count)
            .map(|(duration_minutes, searcher_count)| Effort {
                duration_minutes,
                searcher_count,
            });
    // Clients choose both kinds of id, so only a derived id is certain to be unique. Published
    // identifiers depend on these names, which must never change.
    let id_name = if effort.is_some() { "survey" } else { "record" };
    Event {
        id: Uuid::new_v5(&row.source_id, id_name.as_bytes()),
        date: row.observed_date,
        location: Location::from_cell(row.cell_id, row.accuracy_m),
        project_id: row.project_id,
        effort,
        has_occurrences: row.record_id.is_some(),
        is_complete: row.is_complete,
    }
}

fn build_occurrence(id: Uuid, row: SourceRow, event: &Event) -> anyhow::Result<Occurrence> {
    let species = row.species_id.as_deref().map(|species_id| {
        find_species(species_id).with_context(|| {
            format!("record {id} has the species_id \"{species_id}\", which is not in the catalog")
        })
    });
    Ok(Occurrence {
        id,
        event_id: event.id,
        date: event.date,
        location: event.location,
        project_id: row.project_id,
        species: species.transpose()?,
        original_species: row.original_species_id.as_deref().and_then(find_species),
        is_species_changed: row.species_id != row.original_species_id,
        species_confidence: row.species_confidence,
        count: row.count,
        details: row.details.0,
        alias: row.alias,
    })
}
