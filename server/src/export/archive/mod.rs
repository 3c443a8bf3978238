//! The public export: a Darwin Core Archive with an event core.

mod coverage;
mod descriptor;
mod events;
mod location;
mod measurements;
mod metadata;
mod occurrences;
mod source;
mod table;

use std::fs::File;
use std::io::Write;
use std::mem::ManuallyDrop;
use std::path::Path;

use chrono::Utc;
use futures_util::TryStreamExt;
use sqlx::PgConnection;
use zip::ZipWriter;
use zip::write::SimpleFileOptions;

use crate::operator::Operator;
use coverage::Coverage;
use events::{EVENT_TABLE, Event};
use measurements::{
    MEASUREMENT_TABLE, Measurement, list_detail_measurements, list_effort_measurements,
};
use occurrences::{OCCURRENCE_TABLE, Occurrence};
use table::TableWriter;

pub struct RowCounts {
    pub event_count: u64,
    pub occurrence_count: u64,
    pub measurement_count: u64,
}

/// Leaves temporary files beside `path`, for the caller to delete.
pub async fn write_archive(
    connection: &mut PgConnection,
    operator: &Operator,
    path: &Path,
) -> anyhow::Result<RowCounts> {
    let mut tables = TableWriters::create(path)?;
    let coverage = write_entries(connection, &mut tables).await?;

    // Not dropped after an error, for the reason given in `TableWriter`.
    let mut archive = ManuallyDrop::new(ZipWriter::new(File::create_new(path)?));
    archive.start_file("meta.xml", SimpleFileOptions::default())?;
    archive.write_all(descriptor::render_descriptor().as_bytes())?;
    archive.start_file("eml.xml", SimpleFileOptions::default())?;
    archive.write_all(metadata::render_metadata(operator, &coverage, Utc::now()).as_bytes())?;
    let row_counts = tables.append_to(&mut archive)?;
    ManuallyDrop::into_inner(archive).finish()?;
    Ok(row_counts)
}

/// A survey with finds takes the date and location of its first published record, so that it
/// discloses no position that the community map does not show.
async fn write_entries(
    connection: &mut PgConnection,
    tables: &mut TableWriters,
) -> anyhow::Result<Coverage> {
    let mut coverage = Coverage::default();
    let mut previous_event_id = None;
    let mut entries = source::stream_entries(connection);
    while let Some((event, occurrence)) = entries.try_next().await? {
        coverage.add_entry(&event, occurrence.as_ref());
        if previous_event_id != Some(event.id) {
            tables.write_event(&event)?;
            previous_event_id = Some(event.id);
        }
        if let Some(occurrence) = occurrence {
            tables.write_occurrence(&occurrence)?;
        }
    }
    Ok(coverage)
}

struct TableWriters {
    events: TableWriter<Event>,
    occurrences: TableWriter<Occurrence>,
    measurements: TableWriter<Measurement>,
}

impl TableWriters {
    fn create(archive_path: &Path) -> anyhow::Result<Self> {
        Ok(Self {
            events: TableWriter::create(&EVENT_TABLE, archive_path)?,
            occurrences: TableWriter::create(&OCCURRENCE_TABLE, archive_path)?,
            measurements: TableWriter::create(&MEASUREMENT_TABLE, archive_path)?,
        })
    }

    fn write_event(&mut self, event: &Event) -> csv::Result<()> {
        if let Some(effort) = event.effort {
            for measurement in list_effort_measurements(event.id, effort) {
                self.measurements.write_row(&measurement)?;
            }
        }
        self.events.write_row(event)
    }

    fn write_occurrence(&mut self, occurrence: &Occurrence) -> csv::Result<()> {
        for measurement in list_detail_measurements(occurrence) {
            self.measurements.write_row(&measurement)?;
        }
        self.occurrences.write_row(occurrence)
    }

    fn append_to(self, archive: &mut ZipWriter<File>) -> anyhow::Result<RowCounts> {
        Ok(RowCounts {
            event_count: self.events.append_to(archive)?,
            occurrence_count: self.occurrences.append_to(archive)?,
            measurement_count: self.measurements.append_to(archive)?,
        })
    }
}
